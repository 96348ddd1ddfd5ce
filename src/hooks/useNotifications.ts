import {
  useMarkAllReadMutation,
  useMarkReadMutation,
  useNotificationsInfiniteQuery,
} from '../redux/endpoints/notifications';
import { usePages } from './usePages';
import { outcomeOf } from './useRemote';

export function useNotifications() {
  const query = useNotificationsInfiniteQuery();
  const { pages, ...list } = usePages(query);
  const [markRead] = useMarkReadMutation();
  const [markAllRead] = useMarkAllReadMutation();
  return {
    ...list,
    notifications: pages.flatMap(page => page.notifications),
    unreadCount: pages[0]?.unreadCount ?? 0,
    markRead: (id: string) => outcomeOf(markRead(id)),
    markAllRead: () => outcomeOf(markAllRead(undefined)),
  };
}
