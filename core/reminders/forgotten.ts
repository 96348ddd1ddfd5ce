import type { Shift } from '../api/calendar';
import { HOUR, MINUTE, toMs } from '../time/units';

const USUAL_SHIFT_MS = 8 * HOUR;

export interface ClockOutRange {
  earliest: number;
  suggested: number;
}

/**
 * When a forgotten segment can have ended, in whole minutes: not before its
 * last punch, and most likely with the shift that was under way.
 */
export function clockOutRange(
  segment: { start: string; lastPunchAt: string },
  shifts: readonly Shift[],
  now: number,
): ClockOutRange {
  const earliest = wholeMinute(toMs(segment.lastPunchAt));
  const usualEnd = toMs(segment.start) + USUAL_SHIFT_MS;
  const shift = shifts.find(
    ({ startsAt, endsAt }) =>
      toMs(endsAt) > earliest && toMs(startsAt) < usualEnd,
  );
  const likely = Math.min(shift ? toMs(shift.endsAt) : usualEnd, now);
  return { earliest, suggested: Math.max(earliest, wholeMinute(likely)) };
}

export function clockOutFault(
  at: number,
  { earliest }: ClockOutRange,
  now: number,
): 'too_early' | 'in_future' | null {
  if (at < earliest) {
    return 'too_early';
  }
  return at > now ? 'in_future' : null;
}

function wholeMinute(ms: number): number {
  return ms - (ms % MINUTE);
}
