import type { PunchResult } from '@lerem/core/api/attendance';
import { isFaceMatch } from '@lerem/core/api/face';
import type { Punch } from '@lerem/core/attendance/model';
import {
  isProposed,
  placeVerdict,
  queuedPunch,
  type SentPunch,
} from '@lerem/core/attendance/sent';
import { trustFlags, type Sighting } from '@lerem/core/attendance/trust';
import { toIso, toMs } from '@lerem/core/time/units';
import type { Employee } from '../employees/store';
import type { Context, NewPunch } from './store';

/** What the server knows for itself, since it trusts no phone. */
interface Facts extends Pick<Context, 'around' | 'sites' | 'faces'> {
  employee: Employee;
  now: number;
}

/** Oldest first, so that each punch is held against those before it. */
export function judgePunches(sent: SentPunch[], facts: Facts): NewPunch[] {
  const others = [...facts.around];
  return sent
    .toSorted((a, b) => toMs(a.deviceTime) - toMs(b.deviceTime))
    .map(punch => {
      const judged = judge(punch, facts, others);
      others.push(judged);
      return judged;
    });
}

export function resultOf({
  id,
  faceStatus,
  placeFault,
}: Pick<Punch, 'id' | 'faceStatus' | 'placeFault'>): PunchResult {
  return placeFault
    ? { id, status: 'failed', faceStatus, code: placeFault }
    : { id, status: 'done', faceStatus };
}

/** For an item that never became a punch. */
export function refusal(id: string, code: PunchResult['code']): PunchResult {
  return { id, status: 'failed', faceStatus: 'pending', code };
}

function judge(
  sent: SentPunch,
  { employee, sites, faces, now }: Facts,
  others: Sighting[],
): NewPunch {
  const punch: Punch = {
    ...queuedPunch(sent, employee.timezone, sites),
    syncStatus: 'synced',
    receivedAt: toIso(now),
  };
  if (isProposed(sent)) {
    return { employeeId: employee.id, punch, place: null };
  }
  const face = faces.find(({ punchId }) => punchId === sent.id);
  const photoReused = face?.reused ?? false;
  return {
    employeeId: employee.id,
    punch: {
      ...punch,
      ...placeVerdict(sent, sites),
      faceStatus: face && isFaceMatch(face.score) ? 'matched' : 'rejected',
      flags: trustFlags(sent, { now, photoReused, others }),
    },
    place: { lat: sent.lat, lng: sent.lng, accuracyM: sent.accuracyM },
    evidence: sent.evidence,
  };
}
