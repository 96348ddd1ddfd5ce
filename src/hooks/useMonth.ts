import { useMemo } from 'react';
import { mergePunches, overlayDays } from '@lerem/core/sync/merge';
import { monthOf } from '@lerem/core/time/dates';
import { attendanceApi, useHistoryQuery } from '../redux/endpoints/attendance';
import { useCalendarQuery } from '../redux/endpoints/calendar';
import type { MonthView } from '../types/attendance';
import type { Remote } from '../types/remote';
import { useAccount } from './useAccount';
import { useRemoteOfBoth } from './useRemote';
import { useWatched } from './useWatched';

/** A month of the employee's own days, unsent punches included. */
export function useMonth(month: string): Remote<MonthView> {
  const history = useHistoryQuery(month);
  const plan = useCalendarQuery(month);
  const today = attendanceApi.endpoints.today.useQueryState();
  const local = useWatched(useAccount().ledger.localPunches);

  const stored = history.currentData?.days;
  const recent = today.data?.days;
  const calendar = plan.currentData;
  const recentIsNewer =
    (today.fulfilledTimeStamp ?? 0) >= (history.fulfilledTimeStamp ?? 0);

  const view = useMemo(() => {
    if (!stored || !calendar) {
      return undefined;
    }
    const known = recentIsNewer
      ? overlayDays(stored, recent ?? [])
      : overlayDays(recent ?? [], stored);
    const days = mergePunches(known, local).filter(
      day => monthOf(day.date) === month,
    );
    return { days, calendar };
  }, [stored, recent, recentIsNewer, local, calendar, month]);

  return useRemoteOfBoth(view, history, plan);
}
