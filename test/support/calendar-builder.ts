import type { Calendar, Shift } from '@lerem/core/api/calendar';
import { shiftInstants } from '@lerem/core/schedule/shifts';

/** A shift in Baghdad, by default on the day of the punch builder's times. */
export function shift(
  startTime: string,
  endTime: string,
  date = '2027-01-10',
): Shift {
  const times = { date, startTime, endTime };
  const names = { id: 'shift', siteId: 'site', siteName: 'Gate' };
  return { ...names, ...times, ...shiftInstants(times, 'Asia/Baghdad') };
}

export function calendarOf(parts: Partial<Calendar>): Calendar {
  return { shifts: [], holidays: [], leave: [], ...parts };
}
