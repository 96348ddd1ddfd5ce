import type { GeneralRequest } from '@lerem/core/api/requests';
import { requestsApi } from '../redux/endpoints/requests';
import type { Remote } from '../types/remote';
import { usePages } from './usePages';
import { useRemote } from './useRemote';

export function useRequests() {
  const query = requestsApi.useRequestListInfiniteQuery();
  const { pages, ...list } = usePages(query);
  return { ...list, requests: pages.flatMap(page => page.requests) };
}

/** Until the server answers, one's own request shows as the list has it. */
export function useRequestDetail(id: string): Remote<GeneralRequest> {
  const detail = requestsApi.useRequestDetailQuery(id);
  const list = requestsApi.endpoints.requestList.useInfiniteQueryState();
  const listed = list.data?.pages
    .flatMap(page => page.requests)
    .find(request => request.id === id);
  return useRemote({
    ...detail,
    currentData: detail.currentData ?? listed,
    fulfilledTimeStamp: detail.fulfilledTimeStamp ?? list.fulfilledTimeStamp,
  });
}
