import { datesIn, daysBetween, weekdayOf, type DateRange } from '../time/dates';

const WEEK = 7;
const PATTERN_WEEKS = 4;

/** This many of an employee's latest shift dates always hold their pattern. */
export const PATTERN_DATES = PATTERN_WEEKS * WEEK;

export interface Roster {
  /** Those in the range asked about, and the employee's latest `PATTERN_DATES`. */
  shiftDates: string[];
  holidays: string[];
}

interface WorkingDays {
  dates: string[];
  /** The range runs past the schedule, so its last weekdays were repeated. */
  projected: boolean;
}

/** The distinct dates with a shift, less holidays. */
export function workingDays(range: DateRange, roster: Roster): WorkingDays {
  const scheduled = new Set(roster.shiftDates);
  const latestFirst = [...scheduled].sort().reverse();
  const [last] = latestFirst;
  if (last === undefined) {
    return { dates: [], projected: false };
  }
  const usual = usualWeekdays(latestFirst, last);
  return {
    dates: datesIn(range).filter(
      date =>
        (date > last ? usual.has(weekdayOf(date)) : scheduled.has(date)) &&
        !roster.holidays.includes(date),
    ),
    projected: range.to > last,
  };
}

/** Weeks are counted back from the last shift, and empty ones are skipped. */
function usualWeekdays(latestFirst: string[], last: string): Set<number> {
  const weekOf = (date: string) => Math.floor(daysBetween(date, last) / WEEK);
  const weeks = [...new Set(latestFirst.map(weekOf))].slice(0, PATTERN_WEEKS);
  return new Set(
    latestFirst.filter(date => weeks.includes(weekOf(date))).map(weekdayOf),
  );
}
