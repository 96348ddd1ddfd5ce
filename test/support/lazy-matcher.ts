import type { FaceMatcher } from '@lerem/server/face/matcher';
import { DEFAULT_MODEL_DIR, hashModels } from '@lerem/server/face/model-files';
import { createOnnxMatcher } from '@lerem/server/face/onnx-matcher';

/** The real matcher, started by the first photo, since most suites send none. */
export async function createLazyMatcher(): Promise<FaceMatcher> {
  let started: Promise<FaceMatcher> | undefined;
  const matcher = () => (started ??= createOnnxMatcher({ workers: 1 }));
  return {
    modelHash: await hashModels(DEFAULT_MODEL_DIR),
    readEnrollment: async photo => (await matcher()).readEnrollment(photo),
    readPunch: async photo => (await matcher()).readPunch(photo),
    close: async () => (await started)?.close(),
  };
}
