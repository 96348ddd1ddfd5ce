import { listApprovals } from '@lerem/core/api/approvals';
import { api, calls } from '../api';
import { atCursor, pagedByCursor } from './paging';

export const approvalsApi = api.injectEndpoints({
  endpoints: build => ({
    approvals: build.infiniteQuery({
      queryFn: calls(listApprovals, atCursor),
      providesTags: ['Approvals'],
      ...pagedByCursor,
    }),
  }),
});
