import type { Shift } from '../api/calendar';
import { HOUR, MINUTE, toMs } from '../time/units';
import { dateInZone, instantInZone, timeInZone } from '../time/zones';

const USUAL_SHIFT_MS = 8 * HOUR;

/** Beyond this, a forgotten clock-out is likelier than overtime. */
const LIKELY_OVERTIME_MS = 2 * HOUR;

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

export function proposedTimeFault(
  at: number,
  { earliest }: ClockOutRange,
  now: number,
): 'too_early' | 'in_future' | null {
  if (at < earliest) {
    return 'too_early';
  }
  return at > now ? 'in_future' : null;
}

/** A wall time comes twice when the clocks go back, so an unchanged one stays as suggested. */
export function chosenInstant(
  { date, time }: { date: string; time: string },
  suggested: number,
  timezone: string,
): number {
  const isUnchanged =
    date === dateInZone(suggested, timezone) &&
    time === timeInZone(suggested, timezone);
  return isUnchanged
    ? wholeMinute(suggested)
    : instantInZone(date, time, timezone);
}

/** A shift that ended long ago, with no punch since and no shift soon after it. */
export function outlastedShift(
  lastPunchAt: string,
  shifts: readonly Shift[],
  now: number,
): Shift | undefined {
  return shifts.find(({ endsAt }) => {
    const end = toMs(endsAt);
    const limit = end + LIKELY_OVERTIME_MS;
    const goesOn = shifts.some(
      next => toMs(next.endsAt) > end && toMs(next.startsAt) < limit,
    );
    return end > toMs(lastPunchAt) && now >= limit && !goesOn;
  });
}

function wholeMinute(ms: number): number {
  return ms - (ms % MINUTE);
}
