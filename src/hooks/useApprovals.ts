import { approvalsApi } from '../redux/endpoints/approvals';
import { usePages } from './usePages';

export function useApprovals() {
  const query = approvalsApi.useApprovalsInfiniteQuery();
  const { pages, ...list } = usePages(query);
  return {
    ...list,
    pending: pages.flatMap(page => page.pending),
    decided: pages.flatMap(page => page.decided),
  };
}
