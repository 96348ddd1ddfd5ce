import type { Decision } from '@lerem/core/api/decisions';
import {
  cancelLeave,
  createLeave,
  decideLeave,
  getBalances,
  getLeave,
  getLeaveQuote,
  listLeave,
  type LeaveForm,
} from '@lerem/core/api/leave';
import type { LeaveChoice } from '@lerem/core/leave/quote';
import type { Account } from '../../services/account';
import { uploadPhotoOf } from '../../services/attachments/attachments';
import { api, calls, changes, keptOffline, runs } from '../api';
import { atCursor, pagedByCursor } from './paging';

export const leaveApi = api.injectEndpoints({
  endpoints: build => ({
    balances: build.query({
      queryFn: calls(getBalances, () => ({})),
      providesTags: ['Balances'],
      ...keptOffline,
    }),
    leaveList: build.infiniteQuery({
      queryFn: calls(listLeave, atCursor),
      providesTags: ['Leave'],
      ...pagedByCursor,
      ...keptOffline,
    }),
    leaveDetail: build.query({
      queryFn: calls(getLeave, (id: string) => ({ params: { id } })),
      providesTags: ['Leave'],
    }),
    leaveQuote: build.query({
      queryFn: calls(getLeaveQuote, (body: LeaveChoice & { id: string }) => ({
        body,
      })),
      providesTags: ['Leave'],
    }),
    sendLeave: build.mutation({
      queryFn: runs(async (account: Account, body: LeaveForm) => {
        await uploadPhotoOf(account, body);
        return account.client.call(createLeave, { body });
      }),
      invalidatesTags: changes('Leave', 'Balances'),
    }),
    cancelLeave: build.mutation({
      queryFn: calls(cancelLeave, (id: string) => ({
        params: { id },
        body: {},
      })),
      invalidatesTags: changes('Leave', 'Balances'),
    }),
    decideLeave: build.mutation({
      queryFn: calls(
        decideLeave,
        ({ id, ...body }: Decision & { id: string }) => ({
          params: { id },
          body,
        }),
      ),
      invalidatesTags: changes('Leave', 'Approvals', 'Team', 'Notifications'),
    }),
  }),
});
