import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Message } from '../../components/feedback/Message';
import { Screen } from '../../components/layout/Screen';
import { List } from '../../components/lists/List';
import { useNotifications } from '../../hooks/useNotifications';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useToast } from '../../hooks/useToast';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const open = useOpenNotification();
  const inbox = useNotifications();
  const hasUnread = inbox.unreadCount > 0;

  async function markRead(id: string) {
    const failure = await inbox.markRead(id);
    if (failure) {
      toast.failure(failure);
    }
  }

  async function markAllRead() {
    toast.outcome(await inbox.markAllRead(), t('notifications.allRead'));
  }

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={
        hasUnread
          ? t('notifications.unread', { number: String(inbox.unreadCount) })
          : undefined
      }
      actions={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.markAll')}
            onPress={markAllRead}
          />
        )
      }
    >
      <List
        remote={inbox.remote}
        items={inbox.notifications}
        keyOf={({ id }) => id}
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onOpen={() => open(notification)}
            onMarkRead={() => markRead(notification.id)}
          />
        )}
        empty={
          <Message
            icon={Bell}
            title={t('notifications.empty')}
            body={t('notifications.emptyHelp')}
          />
        }
        onEndReached={inbox.loadMore}
      />
    </Screen>
  );
}
