import { useNotificationsInfiniteQuery } from '../redux/endpoints/notifications';

export function useUnreadCount(): number {
  const { count } = useNotificationsInfiniteQuery(undefined, {
    selectFromResult: ({ currentData }) => ({
      count: currentData?.pages[0]?.unreadCount ?? 0,
    }),
  });
  return count;
}
