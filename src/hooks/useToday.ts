import { monthOf } from '@lerem/core/time/dates';
import { useTodayQuery } from '../redux/endpoints/attendance';
import { useCalendarQuery } from '../redux/endpoints/calendar';
import type { TodayView } from '../types/attendance';
import type { Remote } from '../types/remote';
import { useAccount } from './useAccount';
import { useRefetchAll, useRemote } from './useRemote';
import { useTodayDate } from './useTodayDate';
import { useWatched } from './useWatched';

/** Both are fetched ahead, so one more reader is no reason to ask again. */
const AS_CACHED = { refetchOnMountOrArgChange: false };

/** It has no `data` until the server has been heard once, and it does not tick. */
export function useToday(): Remote<TodayView> {
  const view = useWatched(useAccount().ledger.today);
  const today = useTodayQuery(undefined, AS_CACHED);
  const calendar = useCalendarQuery(monthOf(useTodayDate()), AS_CACHED);
  return useRemote({
    ...today,
    currentData: view ?? undefined,
    refetch: useRefetchAll(today, calendar),
  });
}
