import type { LeaveDetail } from '@lerem/core/api/leave';
import { leaveApi } from '../redux/endpoints/leave';
import type { Remote } from '../types/remote';
import { usePages } from './usePages';
import { useRemote } from './useRemote';

export function useBalances() {
  return useRemote(leaveApi.useBalancesQuery());
}

/** Balances and requests, which load, fail and refresh as one. */
export function useLeave() {
  const balances = useBalances();
  const query = leaveApi.useLeaveListInfiniteQuery();
  const { remote: list, pages, loadMore } = usePages(query);
  const remote: typeof balances = {
    ...balances,
    failure: balances.failure ?? list.failure,
    async refresh() {
      await Promise.all([balances.refresh(), list.refresh()]);
    },
  };
  return {
    remote,
    list,
    requests: pages.flatMap(page => page.requests),
    loadMore,
  };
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
