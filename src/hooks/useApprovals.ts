import { approvalsApi } from '../redux/endpoints/approvals';
import { usePages } from './usePages';

export function useApprovals() {
  const { pages, ...list } = usePages(approvalsApi.useApprovalsInfiniteQuery());
  return {
    ...list,
    pending: pages.flatMap(page => page.pending),
    decided: pages.flatMap(page => page.decided),
  };
}
