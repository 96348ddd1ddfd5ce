import { useMemo } from 'react';
import { reaches } from '@lerem/core/history/segment-state';
import { attentionFirst } from '@lerem/core/team/attention';
import { dateInZone } from '@lerem/core/time/zones';
import { teamApi } from '../redux/endpoints/team';
import { useRefreshWhileShown } from './useRefreshWhileShown';
import { useRefetchAll, useRemote, useRemoteOfBoth } from './useRemote';

export function useTeam() {
  const boardQuery = teamApi.useTeamBoardQuery();
  const locationsQuery = teamApi.useTeamLocationsQuery();
  const now = useRefreshWhileShown(useRefetchAll(boardQuery, locationsQuery));
  const board = boardQuery.currentData;
  const located = locationsQuery.currentData?.members;
  const team = useMemo(
    () =>
      board &&
      located && {
        members: attentionFirst(board.members),
        sites: board.sites,
        located,
      },
    [board, located],
  );
  return { remote: useRemoteOfBoth(team, boardQuery, locationsQuery), now };
}

/** A report's day, after the earlier one of a segment that ran into it. */
export function useMemberToday(id: string, timezone: string) {
  const query = teamApi.useMemberTodayQuery(id);
  const today = dateInZone(useRefreshWhileShown(query.refetch), timezone);
  const days = query.currentData?.days.filter(day => reaches(day, today));
  return useRemote({ ...query, currentData: days });
}
