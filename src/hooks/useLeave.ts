import type { LeaveDetail } from '@lerem/core/api/leave';
import { leaveApi } from '../redux/endpoints/leave';
import type { Remote } from '../types/remote';
import { usePages } from './usePages';
import { useRemote, useRemoteOfBoth } from './useRemote';

export function useBalances() {
  return useRemote(leaveApi.useBalancesQuery());
}

/** Balances and requests, which load, fail and refresh as one. */
export function useLeave() {
  const balances = leaveApi.useBalancesQuery();
  const list = leaveApi.useLeaveListInfiniteQuery();
  const { pages, loadMore } = usePages(list);
  const both = list.currentData &&
    balances.currentData && {
      balances: balances.currentData.balances,
      requests: pages.flatMap(page => page.requests),
    };
  return { remote: useRemoteOfBoth(both, balances, list), loadMore };
}

/** Until the server answers, one's own request shows as the list has it. */
export function useLeaveDetail(id: string): Remote<LeaveDetail> {
  const detail = leaveApi.useLeaveDetailQuery(id);
  const list = leaveApi.endpoints.leaveList.useInfiniteQueryState();
  const listed = list.data?.pages
    .flatMap(page => page.requests)
    .find(request => request.id === id);
  return useRemote({
    ...detail,
    currentData:
      detail.currentData ??
      (listed && { ...listed, balances: [], othersOff: [] }),
    fulfilledTimeStamp: detail.fulfilledTimeStamp ?? list.fulfilledTimeStamp,
  });
}
