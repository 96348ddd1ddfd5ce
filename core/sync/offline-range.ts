import { addDays, addMonths, monthOf, type DateRange } from '../time/dates';

const OFFLINE_HISTORY_DAYS = 60;
const OFFLINE_SCHEDULE_DAYS = 28;

/** The dates that a phone can show with no connection. */
export function offlineRange(today: string): DateRange {
  return {
    from: addDays(today, -OFFLINE_HISTORY_DAYS),
    to: addDays(today, OFFLINE_SCHEDULE_DAYS),
  };
}

export function monthsIn({ from, to }: DateRange): string[] {
  const months: string[] = [];
  for (
    let month = monthOf(from);
    month <= monthOf(to);
    month = addMonths(month, 1)
  ) {
    months.push(month);
  }
  return months;
}
