import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useHistoryQuery } from '../redux/endpoints/attendance';
import { useCalendarQuery } from '../redux/endpoints/calendar';
import { selectMonthDays } from '../redux/month-days';
import type { StoreState } from '../redux/store';
import type { MonthView } from '../types/attendance';
import type { Remote } from '../types/remote';
import { useAccount } from './useAccount';
import { useRemoteOfBoth } from './useRemote';
import { useWatched } from './useWatched';

/** A month of the employee's own days, unsent punches included. */
export function useMonth(month: string): Remote<MonthView> {
  const history = useHistoryQuery(month);
  const plan = useCalendarQuery(month);
  const local = useWatched(useAccount().ledger.localPunches);
  const days = useSelector((state: StoreState) =>
    selectMonthDays(state, month, local),
  );
  const calendar = plan.currentData;
  const view = useMemo(
    () => days && calendar && { days, calendar },
    [days, calendar],
  );
  return useRemoteOfBoth(view, history, plan);
}
