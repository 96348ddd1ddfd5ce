import type { Calendar, Shift } from '../api/calendar';
import { LONG_SEGMENT_MS } from '../attendance/days';
import type { Segment } from '../attendance/model';
import { minutesBetween, toMs } from '../time/units';

const LATE_AFTER_MINUTES = 5;

export interface Turnout {
  shift: Shift;
  /**
   * - `attended`: a counted or running segment overlaps the shift.
   * - `excused`: not attended, on a holiday or approved leave.
   * - `upcoming`: there is still time to arrive without being late.
   * - `overdue`: under way, with no punch yet.
   * - `absent`: over, and not attended.
   */
  outcome: 'attended' | 'excused' | 'upcoming' | 'overdue' | 'absent';
  /** From the shift's start to the arrival; 0 unless late. */
  lateMinutes: number;
}

/** Nobody is late or absent on a holiday or on leave, half days included. */
export function isExcused(calendar: Calendar, date: string): boolean {
  return (
    calendar.holidays.some(holiday => holiday.date === date) ||
    calendar.leave.some(leave => leave.date === date)
  );
}

/** With half a day of leave, the other half is still to be worked. */
export function shiftsToWork(calendar: Calendar): Shift[] {
  return calendar.shifts.filter(
    ({ date }) =>
      !isExcused(calendar, date) ||
      calendar.leave.some(leave => leave.date === date && leave.halfDay),
  );
}

/**
 * How each shift of a calendar was kept. Instants are compared, not dates, so
 * pass the segments of the neighbouring days too.
 */
export function turnoutOf(
  calendar: Calendar,
  segments: readonly Segment[],
  now: number,
): Turnout[] {
  return calendar.shifts.map(shift => {
    const excused = isExcused(calendar, shift.date);
    const arrivals = segments
      .filter(segment => attends(segment, shift, now))
      .map(segment => toMs(segment.start));
    if (arrivals.length === 0) {
      const outcome = excused ? 'excused' : unattended(shift, now);
      return { shift, outcome, lateMinutes: 0 };
    }
    const delay = minutesBetween(shift.startsAt, Math.min(...arrivals));
    const late = !excused && delay > LATE_AFTER_MINUTES;
    return { shift, outcome: 'attended', lateMinutes: late ? delay : 0 };
  });
}

/** A forgotten segment stops running, or it would attend every later shift. */
function attends(segment: Segment, shift: Shift, now: number): boolean {
  const start = toMs(segment.start);
  const end = toMs(segment.end ?? Math.min(now + 1, start + LONG_SEGMENT_MS));
  return (
    (segment.status === 'counted' || segment.status === 'open') &&
    start < toMs(shift.endsAt) &&
    end > toMs(shift.startsAt)
  );
}

function unattended(shift: Shift, now: number): Turnout['outcome'] {
  if (now >= toMs(shift.endsAt)) {
    return 'absent';
  }
  return minutesBetween(shift.startsAt, now) > LATE_AFTER_MINUTES
    ? 'overdue'
    : 'upcoming';
}
