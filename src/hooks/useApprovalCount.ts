import { approvalsApi } from '../redux/endpoints/approvals';
import { useProfile } from './useProfile';

/** How many requests wait for this manager; 0 for anyone else. */
export function useApprovalCount(): number {
  const { isManager } = useProfile();
  const { count } = approvalsApi.useApprovalsInfiniteQuery(undefined, {
    skip: !isManager,
    selectFromResult: ({ currentData }) => ({
      count: currentData?.pages.at(-1)?.pendingCount ?? 0,
    }),
  });
  return count;
}
