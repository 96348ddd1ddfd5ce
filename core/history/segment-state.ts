import type { Day, Segment } from '../attendance/model';
import { dateInZone } from '../time/zones';

/** A segment's status, or else what it still waits for. */
export function segmentState(
  { status, held, inPunchId, outPunchId }: Segment,
  { punches }: Day,
): Segment['status'] | 'held' | 'unverified' {
  if (held) {
    return 'held';
  }
  if (status !== 'open' && status !== 'counted') {
    return status;
  }
  const ends = punches.filter(
    ({ id }) => id === inPunchId || id === outPunchId,
  );
  if (ends.some(({ proposal }) => proposal?.status === 'pending')) {
    return 'awaiting_approval';
  }
  return ends.some(
    ({ faceStatus, proposal }) => faceStatus === 'pending' && !proposal,
  )
    ? 'unverified'
    : status;
}

/** Whether a day has a segment that is running, or that began or ended on the date. */
export function reaches(day: Day, date: string): boolean {
  return day.segments.some(
    ({ status, end }) =>
      day.date === date ||
      status === 'open' ||
      (end && dateInZone(end, day.timezone) === date),
  );
}
