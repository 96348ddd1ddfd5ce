import type { Calendar } from '../api/calendar';
import { deriveDays } from '../attendance/days';
import type { Day, Punch } from '../attendance/model';
import { isWithin, type DateRange } from '../time/dates';
import { toMs } from '../time/units';

/**
 * The server's days with the phone's own punches added. The server's copy of
 * a punch wins, and days that no added punch can reach stay as they are.
 */
export function mergePunches(days: Day[], local: readonly Punch[]): Day[] {
  const known = new Set(punchesOf(days).map(punch => punch.id));
  const added = local.filter(punch => !known.has(punch.id));
  if (added.length === 0) {
    return days;
  }
  const earliest = Math.min(...added.map(punch => toMs(punch.deviceTime)));
  const startsBefore = days.map(day =>
    day.segments.some(segment => toMs(segment.start) < earliest),
  );
  const first = Math.max(0, startsBefore.lastIndexOf(true));
  return [
    ...days.slice(0, first),
    ...deriveDays([...punchesOf(days.slice(first)), ...added]),
  ];
}

/** Two answers as one list. Where both hold a date, the newer one wins. */
export function overlayDays(
  older: readonly Day[],
  newer: readonly Day[],
): Day[] {
  const byDate = new Map([...older, ...newer].map(day => [day.date, day]));
  return Array.from(byDate.values()).sort((a, b) => (a.date < b.date ? -1 : 1));
}

export function punchesOf(days: readonly Day[]): Punch[] {
  return days.flatMap(day => day.punches);
}

/** The part of consecutive calendars that lies in a range. */
export function calendarWithin(
  calendars: readonly Calendar[],
  range: DateRange,
): Calendar {
  const within = ({ date }: { date: string }) => isWithin(date, range);
  return {
    shifts: calendars.flatMap(({ shifts }) => shifts.filter(within)),
    holidays: calendars.flatMap(({ holidays }) => holidays.filter(within)),
    leave: calendars.flatMap(({ leave }) => leave.filter(within)),
  };
}
