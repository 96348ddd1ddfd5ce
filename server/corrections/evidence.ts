import {
  MAX_CORRECTED_PUNCHES,
  type RequestEvidence,
} from '@lerem/core/api/corrections';
import type { GeneralRequest } from '@lerem/core/api/requests';
import { disputes } from '@lerem/core/attendance/correction';
import type { Stores } from '../database/database';
import { toDataUri } from '../face/photo';
import { daysAlteredBy, type RequestedCorrection } from './service';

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
  const { correction } = requested;
  const { before, after } = await daysAlteredBy(stores, employeeId, requested);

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
