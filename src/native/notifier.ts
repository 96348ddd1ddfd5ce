import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotice, Notifier } from '../types/device';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON } from './notification-look';

type TapData = LocalNotice['data'];

export function createNotifier(): Notifier {
  const listeners = new Set<(data: TapData) => void>();
  // Android reports the tap that launched the app in two ways.
  const tappedIds = new Set<string | undefined>();
  let unheardTap: TapData | undefined;

  function reportTap(notification?: Notification) {
    if (!notification || tappedIds.has(notification.id)) {
      return;
    }
    tappedIds.add(notification.id);
    const data = (notification.data ?? {}) as TapData;
    unheardTap = listeners.size === 0 ? data : undefined;
    listeners.forEach(listener => listener(data));
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(launch => reportTap(launch?.notification));
  }

  return {
    async show(notice) {
      await notifee.displayNotification(await prepare(notice));
      tappedIds.delete(notice.id);
    },
    async schedule(notice, at) {
      await notifee.createTriggerNotification(await prepare(notice), {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
      });
      tappedIds.delete(notice.id);
    },
    scheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onTap(listener) {
      listeners.add(listener);
      const data = unheardTap;
      unheardTap = undefined;
      if (data) {
        listener(data);
      }
      return () => listeners.delete(listener);
    },
  };
}

async function prepare(notice: LocalNotice): Promise<Notification> {
  // Creating a channel again renames it, so it follows the app's language.
  await notifee.createChannel({
    ...notice.channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = asPlainText(notice.body);
  return {
    id: notice.id,
    title: asPlainText(notice.title),
    body,
    data: notice.data,
    android: {
      channelId: notice.channel.id,
      smallIcon: NOTIFICATION_ICON,
      color: NOTIFICATION_COLOR,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default' },
  };
}

/** Android reads a notification as HTML, and a request's title is anyone's. */
function asPlainText(text: string) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
