import type { Calendar, Shift } from '@lerem/core/api/calendar';
import { emptyDay } from '@lerem/core/attendance/days';
import type { ShiftStatus } from '@lerem/core/attendance/status';
import { reaches } from '@lerem/core/history/segment-state';
import { outlastedShift } from '@lerem/core/reminders/forgotten';
import { calendarWithin } from '@lerem/core/sync/merge';
import { addDays } from '@lerem/core/time/dates';
import { toMs } from '@lerem/core/time/units';
import type { TodayView } from '../../types/attendance';

/** Cuts what the phone knows of the days around today down to what Today shows. */
export function todayView(
  known: Omit<TodayView, 'workDate' | 'overdue'>,
  timezone: string,
  now: number,
): TodayView {
  const { date, status, days, calendar } = known;
  return {
    date,
    workDate: status.state === 'off' ? date : status.in.date,
    status,
    days: [
      ...days.filter(day => day.date !== date && reaches(day, date)),
      days.find(day => day.date === date) ?? emptyDay(date, timezone),
    ],
    calendar: planFor(calendar, date, now),
    overdue: overdueClockOut(status, calendar.shifts, now),
  };
}

function overdueClockOut(
  status: ShiftStatus,
  shifts: readonly Shift[],
  now: number,
): TodayView['overdue'] {
  if (status.state === 'off') {
    return null;
  }
  if (status.forgotten) {
    return { shiftEndTime: null };
  }
  const outlasted = outlastedShift(status.since, shifts, now);
  return outlasted ? { shiftEndTime: outlasted.endTime } : null;
}

function planFor(calendar: Calendar, date: string, now: number): Calendar {
  const yesterday = addDays(date, -1);
  const overnight = calendar.shifts.filter(
    shift => shift.date === yesterday && toMs(shift.endsAt) > now,
  );
  const plan = calendarWithin([calendar], { from: date, to: date });
  return { ...plan, shifts: [...overnight, ...plan.shifts] };
}
