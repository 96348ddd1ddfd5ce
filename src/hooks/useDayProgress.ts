import { liveTotal } from '@lerem/core/attendance/days';
import { dueMinutes, planOn } from '@lerem/core/history/month';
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
    due: dueMinutes(planOn(calendar, workDate)),
  };
}
