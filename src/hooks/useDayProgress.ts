import { liveTotal } from '@lerem/core/attendance/days';
import { dueMinutes, planOn } from '@lerem/core/history/month';
import { MINUTE } from '@lerem/core/time/units';
import type { TodayView } from '../types/attendance';
import { useNow } from './useNow';

/** Minutes worked and due. After midnight, they are those of the running shift's day. */
export function useDayProgress({ workDate, days, calendar }: TodayView) {
  const now = useNow(MINUTE);
  const day = days.find(candidate => candidate.date === workDate);
  return {
    worked: day ? liveTotal(day, now) : 0,
    due: dueMinutes(planOn(calendar, workDate)),
  };
}
