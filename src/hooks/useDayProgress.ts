import { liveTotal } from '@lerem/core/attendance/days';
import { scheduledMinutes } from '@lerem/core/schedule/shifts';
import { isExcused } from '@lerem/core/schedule/turnout';
import { MINUTE } from '@lerem/core/time/units';
import type { TodayView } from '../types/attendance';
import { useNow } from './useNow';

/** Minutes worked and due. After midnight, they are those of the running shift's day. */
export function useDayProgress({ date, status, days, calendar }: TodayView) {
  const now = useNow(MINUTE);
  const workDate = status.state === 'off' ? date : status.in.date;
  const day = days.find(candidate => candidate.date === workDate);
  return {
    worked: day ? liveTotal(day, now) : 0,
    due: isExcused(calendar, workDate)
      ? 0
      : scheduledMinutes(
          calendar.shifts.filter(shift => shift.date === workDate),
        ),
  };
}
