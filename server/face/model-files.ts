import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export const DEFAULT_MODEL_DIR = dirname(
  createRequire(import.meta.url).resolve(
    'faceplugin-face-recognition-js/model/fr_feature.onnx',
  ),
);

export function modelFiles(modelDir: string) {
  return {
    detect: join(modelDir, 'fr_detect.onnx'),
    landmark: join(modelDir, 'fr_landmark.onnx'),
    feature: join(modelDir, 'fr_feature.onnx'),
  };
}

/** Covers all three files, since each of them shapes an embedding. */
export async function hashModels(modelDir: string): Promise<string> {
  const hash = createHash('sha256');
  for (const file of Object.values(modelFiles(modelDir))) {
    hash.update(await readFile(file));
  }
  return hash.digest('hex');
}
