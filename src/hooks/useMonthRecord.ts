import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Day } from '@lerem/core/attendance/model';
import {
  monthRecord,
  neighboursNeeded,
  type MonthRecord,
} from '@lerem/core/history/month';
import { MINUTE } from '@lerem/core/time/units';
import { useHistoryQuery } from '../redux/endpoints/attendance';
import { teamApi } from '../redux/endpoints/team';
import type { MonthView } from '../types/attendance';
import type { Remote } from '../types/remote';
import { useMonth } from './useMonth';
import { useNow } from './useNow';
import { useProfile } from './useProfile';
import { useRemote } from './useRemote';

export function useOwnRecord(month: string): Remote<MonthRecord> {
  return useRecordOf(useMonth(month), month);
}

export function useMemberRecord(
  id: string,
  month: string,
): Remote<MonthRecord> {
  const query = teamApi.useMemberMonthQuery({ id, month });
  return useRecordOf(useRemote(query), month, id);
}

function useRecordOf(
  remote: Remote<MonthView>,
  month: string,
  memberId?: string,
): Remote<MonthRecord> {
  const now = useNow(MINUTE);
  const { timezone } = useProfile();
  const view = remote.data;
  const [before, after] = view ? neighboursNeeded({ ...view, month }, now) : [];
  const earlier = useDaysOf(before, memberId);
  const later = useDaysOf(after, memberId);
  const data = useMemo(
    () =>
      view &&
      monthRecord(
        { ...view, month },
        [...(earlier ?? []), ...(later ?? [])],
        timezone,
        now,
      ),
    [view, month, earlier, later, timezone, now],
  );
  return { ...remote, data };
}

function useDaysOf(
  month: string | null | undefined,
  memberId?: string,
): Day[] | undefined {
  const own = useHistoryQuery(month && !memberId ? month : skipToken);
  const theirs = teamApi.useMemberMonthQuery(
    month && memberId ? { id: memberId, month } : skipToken,
  );
  return (memberId ? theirs : own).currentData?.days;
}
