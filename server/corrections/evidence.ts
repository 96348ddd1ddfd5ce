import {
  MAX_CORRECTED_PUNCHES,
  type RequestEvidence,
} from '@lerem/core/api/corrections';
import type { GeneralRequest } from '@lerem/core/api/requests';
import {
  asApproved,
  disputes,
  withoutCorrection,
} from '@lerem/core/attendance/correction';
import { changedDays } from '@lerem/core/attendance/revision';
import type { Stores } from '../database/database';
import { toDataUri } from '../face/photo';
import { punchesNear, type RequestedCorrection } from './service';

/** What a decider looks at. The reference is shown only where it is needed. */
export async function evidenceFor(
  stores: Stores,
  { id: requestId, employeeId, type, correction }: GeneralRequest,
): Promise<RequestEvidence> {
  const evidence = correction
    ? await correctionEvidence(stores, employeeId, { requestId, correction })
    : { before: [], after: [], photos: [] };
  const needsReference =
    type === 'face_reenroll'
      ? await stores.faces.reenrollmentUsed(requestId)
      : evidence.photos.length > 0;
  const reference = needsReference
    ? await stores.faces.referencePhoto(employeeId)
    : null;
  return { ...evidence, reference: reference && toDataUri(reference) };
}

async function correctionEvidence(
  stores: Stores,
  employeeId: string,
  requested: RequestedCorrection,
): Promise<Omit<RequestEvidence, 'reference'>> {
  const { requestId, correction } = requested;
  const punches = await punchesNear(stores, employeeId, requested);
  const withdrawn = await stores.attendance.withdrawnBy(requestId);
  const { before, after } = changedDays(
    withoutCorrection(punches, requestId, withdrawn),
    asApproved(punches, requestId, correction),
  );

  const disputed = before
    .flatMap(day => day.punches)
    .filter(punch => disputes(correction, punch))
    .slice(0, MAX_CORRECTED_PUNCHES)
    .map(punch => punch.id)
    .concat(correction.refusedPunchId ?? []);
  const photos: RequestEvidence['photos'] = [];
  for (const punchId of new Set(disputed)) {
    const photo = await stores.faces.punchPhoto(employeeId, punchId);
    if (photo) {
      photos.push({ punchId, photo: toDataUri(photo) });
    }
  }
  return { before, after, photos };
}
