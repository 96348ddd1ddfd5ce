import { toIso } from '@lerem/core/time/units';
import { ApiError } from '../http/api-error';
import { isSamePicture } from './fingerprint';
import type { FaceDeps } from './reference';

export async function enroll(
  { db, faceMatcher, now }: FaceDeps,
  employeeId: string,
  upload: Uint8Array,
): Promise<void> {
  const { embedding, photo } = await faceMatcher.readEnrollment(upload);
  await db.forEmployee(employeeId, async ({ faces }) => {
    const present = await faces.reference(employeeId);
    // A resend after a lost reply succeeds, and uses up nothing more.
    if (isSamePicture(photo.fingerprint, present?.fingerprint)) {
      return;
    }
    if (present && !(await faces.enrollment(employeeId)).canReenroll) {
      throw new ApiError(
        'already_enrolled',
        'Your face is already enrolled. Enrolling again needs an approved request.',
      );
    }
    const enrolledAt = toIso(now());
    await faces.spendReenrollment(employeeId, enrolledAt);
    await faces.setReference(employeeId, {
      photo,
      embedding,
      modelHash: faceMatcher.modelHash,
      enrolledAt,
    });
  });
}
