import { toIso } from '@lerem/core/time/units';
import { ApiError } from '../http/api-error';
import { BRIGHTNESS_TOLERANCE, brightness, isSamePicture } from './fingerprint';
import { currentEmbedding, type FaceDeps } from './reference';
import { cosine, toScore } from './score';
import type { FaceStore, Reference, Verdict } from './store';

/** Refuses, and so leaves no verdict, when there is nothing to compare with. */
async function enrolledFace(deps: FaceDeps, employeeId: string) {
  const reference = await deps.db.faces.reference(employeeId);
  if (!reference) {
    throw new ApiError('not_enrolled', 'Enroll your face first.');
  }
  const embedding = await currentEmbedding(deps, reference);
  if (!embedding) {
    throw new ApiError(
      'unavailable',
      'The new face models cannot read your reference photo. Ask HR to reset your face.',
    );
  }
  return { ...reference, embedding };
}

async function wasSentBefore(
  faces: FaceStore,
  reference: Reference,
  fingerprint: Uint8Array,
): Promise<boolean> {
  const level = brightness(fingerprint);
  const earlier = await faces.fingerprints(reference.employeeId, {
    min: level - BRIGHTNESS_TOLERANCE,
    max: level + BRIGHTNESS_TOLERANCE,
  });
  return [reference.fingerprint, ...earlier].some(other =>
    isSamePicture(fingerprint, other),
  );
}

/** Judges the photo of a punch. The first verdict on a punch id is final. */
export async function verify(
  deps: FaceDeps,
  employeeId: string,
  punchId: string,
  upload: Uint8Array,
): Promise<Verdict> {
  const [known] = await deps.db.faces.verdicts(employeeId, [punchId]);
  if (known) {
    return known;
  }
  const reference = await enrolledFace(deps, employeeId);
  // No connection or lock is held while the photo waits for the models.
  const { embedding, photo } = await deps.faceMatcher.readPunch(upload);

  return deps.db.forEmployee(employeeId, async ({ faces }) => {
    const [raced] = await faces.verdicts(employeeId, [punchId]);
    if (raced) {
      return raced;
    }
    const verdict = embedding
      ? {
          punchId,
          score: toScore(cosine(embedding, reference.embedding)),
          clearFace: true,
          reused: await wasSentBefore(faces, reference, photo.fingerprint),
        }
      : { punchId, score: 0, clearFace: false, reused: false };
    await faces.addCheck(employeeId, {
      ...verdict,
      checkedAt: toIso(deps.now()),
      photo: { ...photo, brightness: brightness(photo.fingerprint) },
    });
    return verdict;
  });
}
