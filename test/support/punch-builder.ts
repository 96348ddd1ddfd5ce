import { randomUUID } from 'node:crypto';
import type { Punch, PunchKind } from '@lerem/core/attendance/model';
import { dateInZone } from '@lerem/core/time/zones';

/** A Baghdad wall time in 2027: `08:00` on 10 January, or `01-31 22:00`. */
export function baghdad(time: string): string {
  const wall = time.includes(' ') ? time.replace(' ', 'T') : `01-10T${time}`;
  return new Date(`2027-${wall}+03:00`).toISOString();
}

/** A matched and synced punch at an instant. */
export function punchAt(
  kind: PunchKind,
  deviceTime: string,
  more: Partial<Punch> = {},
): Punch {
  const timezone = more.timezone ?? 'Asia/Baghdad';
  return {
    id: randomUUID(),
    kind,
    deviceTime,
    timezone,
    date: dateInZone(deviceTime, timezone),
    siteId: null,
    faceStatus: 'matched',
    syncStatus: 'synced',
    placeFault: null,
    createdOffline: false,
    receivedAt: deviceTime,
    flags: [],
    proposal: null,
    review: null,
    withdrawn: false,
    ...more,
  };
}

export function punch(
  kind: PunchKind,
  time: string,
  more: Partial<Punch> = {},
): Punch {
  return punchAt(kind, baghdad(time), more);
}

export const REJECTED = { faceStatus: 'rejected' } as const;

export function proposed(
  at: string,
  status: 'pending' | 'approved' | 'declined',
): Partial<Punch> {
  return {
    faceStatus: 'pending',
    proposal: { requestId: randomUUID(), proposedAt: baghdad(at), status },
  };
}
