import { getAttachment } from '@lerem/core/api/attachments';
import type { Decision } from '@lerem/core/api/decisions';
import {
  cancelRequest,
  createRequest,
  decideRequest,
  getRequest,
  listRequests,
  type RequestForm,
} from '@lerem/core/api/requests';
import type { Account } from '../../services/account';
import { uploadPhotoOf } from '../../services/attachments/attachments';
import { api, calls, changes, keptOffline, runs } from '../api';
import { atCursor, pagedByCursor } from './paging';

/** A correction alters the days as soon as it is proposed or withdrawn. */
const OWN_CHANGES = changes('Requests', 'Today', 'History');

export const requestsApi = api.injectEndpoints({
  endpoints: build => ({
    requestList: build.infiniteQuery({
      queryFn: calls(listRequests, atCursor),
      providesTags: ['Requests'],
      ...pagedByCursor,
      ...keptOffline,
    }),
    requestDetail: build.query({
      queryFn: calls(getRequest, (id: string) => ({ params: { id } })),
      providesTags: ['Requests'],
    }),
    attachment: build.query({
      queryFn: calls(getAttachment, (id: string) => ({ params: { id } })),
      keepUnusedDataFor: 0,
    }),
    sendRequest: build.mutation({
      queryFn: runs(async (account: Account, body: RequestForm) => {
        await uploadPhotoOf(account, body);
        return account.client.call(createRequest, { body });
      }),
      invalidatesTags: OWN_CHANGES,
    }),
    cancelRequest: build.mutation({
      queryFn: calls(cancelRequest, (id: string) => ({
        params: { id },
        body: {},
      })),
      invalidatesTags: OWN_CHANGES,
    }),
    decideRequest: build.mutation({
      queryFn: calls(
        decideRequest,
        ({ id, ...body }: Decision & { id: string }) => ({
          params: { id },
          body,
        }),
      ),
      invalidatesTags: changes(
        'Requests',
        'Approvals',
        'Team',
        'Notifications',
      ),
    }),
  }),
});
