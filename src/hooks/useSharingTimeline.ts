import type { Day } from '@lerem/core/attendance/model';
import {
  sharingTimeline,
  type Stretch,
} from '@lerem/core/history/sharing-timeline';
import { monthOf } from '@lerem/core/time/dates';
import { useHistoryQuery } from '../redux/endpoints/attendance';
import { useSharingQuery } from '../redux/endpoints/sharing';
import type { Remote } from '../types/remote';
import { useRefreshWhileShown } from './useRefreshWhileShown';
import { useRemoteOfBoth } from './useRemote';
import { useTodayDate } from './useTodayDate';

/** A day by what the server holds, which is all that a manager could see. */
export function useSharingTimeline(
  date: string,
): Remote<{ stretches: Stretch[]; expired: boolean }> {
  const sharing = useSharingQuery(date);
  const history = useHistoryQuery(monthOf(date));
  const shared = sharing.currentData;
  const days: Day[] | undefined = history.currentData?.days;
  const segments = days?.find(day => day.date === date)?.segments ?? [];
  const isToday = date === useTodayDate();
  const now = useRefreshWhileShown(
    sharing.refetch,
    isToday || segments.some(({ status }) => status === 'open'),
  );
  return useRemoteOfBoth(
    shared &&
      days && {
        expired: shared.expired && shared.spans.length === 0,
        stretches: sharingTimeline(shared.spans, segments, now),
      },
    sharing,
    history,
  );
}
