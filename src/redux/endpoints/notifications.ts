import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import {
  listNotifications,
  markAllRead,
  markRead,
} from '@lerem/core/api/notifications';
import { toIso } from '@lerem/core/time/units';
import { api, calls, keptOffline, servicesIn } from '../api';
import type { StoreState } from '../store';
import { atCursor, pagedByCursor } from './paging';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    notifications: build.infiniteQuery({
      queryFn: calls(listNotifications, atCursor),
      ...pagedByCursor,
      providesTags: ['Notifications'],
      ...keptOffline,
    }),
  }),
});

const readMarksApi = api.injectEndpoints({
  endpoints: build => ({
    markRead: build.mutation({
      queryFn: calls(markRead, (id: string) => ({ params: { id }, body: {} })),
      onQueryStarted: (id, lifecycle) => showAsRead(id, lifecycle),
      invalidatesTags: ['Notifications'],
    }),
    markAllRead: build.mutation({
      queryFn: calls(markAllRead, () => ({ body: {} })),
      onQueryStarted: (_, lifecycle) => showAsRead(null, lifecycle),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

interface Lifecycle {
  dispatch: ThunkDispatch<StoreState, unknown, UnknownAction>;
  extra: unknown;
  queryFulfilled: Promise<unknown>;
}

/** Shows one notification, or with null all, as read until the server objects. */
async function showAsRead(
  id: string | null,
  { dispatch, extra, queryFulfilled }: Lifecycle,
) {
  const now = toIso(servicesIn(extra).device.clock.now());
  const patch = dispatch(
    notificationsApi.util.updateQueryData(
      'notifications',
      undefined,
      ({ pages }) => {
        const marked = pages
          .flatMap(page => page.notifications)
          .filter(item => !item.readAt && (id === null || item.id === id));
        for (const item of marked) {
          item.readAt = now;
        }
        for (const page of pages) {
          page.unreadCount = id === null ? 0 : page.unreadCount - marked.length;
        }
      },
    ),
  );
  await queryFulfilled.catch(patch.undo);
}

export const { useNotificationsInfiniteQuery } = notificationsApi;
export const { useMarkReadMutation, useMarkAllReadMutation } = readMarksApi;
