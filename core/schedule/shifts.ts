import type { Shift } from '../api/calendar';
import { addDays } from '../time/dates';
import { minutesBetween, toIso } from '../time/units';
import { instantInZone } from '../time/zones';

type ShiftInstants = Pick<Shift, 'startsAt' | 'endsAt'>;

type WallTimes = Pick<Shift, 'startTime' | 'endTime'>;

export function endsNextDay({ startTime, endTime }: WallTimes): boolean {
  return endTime <= startTime;
}

export function shiftInstants(
  shift: WallTimes & Pick<Shift, 'date'>,
  timezone: string,
): ShiftInstants {
  const endDate = endsNextDay(shift) ? addDays(shift.date, 1) : shift.date;
  return {
    startsAt: toIso(instantInZone(shift.date, shift.startTime, timezone)),
    endsAt: toIso(instantInZone(endDate, shift.endTime, timezone)),
  };
}

/** Elapsed time, so a night on which the clocks change is longer or shorter. */
export function scheduledMinutes(shifts: readonly ShiftInstants[]): number {
  return shifts.reduce(
    (total, { startsAt, endsAt }) =>
      total + Math.max(0, minutesBetween(startsAt, endsAt)),
    0,
  );
}
