import { useMemo } from 'react';
import type { Calendar } from '@lerem/core/api/calendar';
import { calendarWithin } from '@lerem/core/sync/merge';
import { addDays, monthOf } from '@lerem/core/time/dates';
import { useCalendarQuery } from '../redux/endpoints/calendar';
import type { Remote } from '../types/remote';
import { useRemoteOfBoth } from './useRemote';

/** Seven days of the schedule, cut from the months that the phone keeps. */
export function useWeek(from: string): Remote<Calendar> {
  const to = addDays(from, 6);
  const first = useCalendarQuery(monthOf(from));
  const last = useCalendarQuery(monthOf(to));
  const start = first.currentData;
  const end = last.currentData;

  const week = useMemo(
    () =>
      start &&
      end &&
      calendarWithin(monthOf(from) === monthOf(to) ? [start] : [start, end], {
        from,
        to,
      }),
    [start, end, from, to],
  );
  return useRemoteOfBoth(week, first, last);
}
