import type { Calendar } from '@lerem/core/api/calendar';
import { emptyDay } from '@lerem/core/attendance/days';
import { calendarWithin } from '@lerem/core/sync/merge';
import { addDays } from '@lerem/core/time/dates';
import { toMs } from '@lerem/core/time/units';
import type { TodayView } from '../../types/attendance';

/** Cuts what the phone knows of the days around today down to what Today shows. */
export function todayView(
  known: TodayView,
  timezone: string,
  now: number,
): TodayView {
  const { date, status, days, calendar } = known;
  const runningSince = status.state === 'off' ? date : status.in.date;
  return {
    date,
    status,
    days: [
      ...days.filter(day => day.date === runningSince && day.date !== date),
      days.find(day => day.date === date) ?? emptyDay(date, timezone),
    ],
    calendar: planFor(calendar, date, now),
  };
}

function planFor(calendar: Calendar, date: string, now: number): Calendar {
  const yesterday = addDays(date, -1);
  const overnight = calendar.shifts.filter(
    shift => shift.date === yesterday && toMs(shift.endsAt) > now,
  );
  const plan = calendarWithin([calendar], { from: date, to: date });
  return { ...plan, shifts: [...overnight, ...plan.shifts] };
}
