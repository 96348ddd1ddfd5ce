import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { android, emitter, freshState } from './fake';

const EVENT = 'app.notifee.notification-event';
const PRESS = 1;

export const tray = freshState(() => ({
  channels: new Map<string, string>(),
  shown: new Map<string, object>(),
  scheduled: new Map<string, number>(),
  launchedBy: null as object | null,
}));

export function tap(notification: object, from: 'foreground' | 'background') {
  const event = { type: PRESS, detail: { notification } };
  if (from === 'foreground') {
    DeviceEventEmitter.emit(EVENT, event);
  } else if (android) {
    AppRegistry.startHeadlessTask(1, EVENT, event);
  } else {
    DeviceEventEmitter.emit(`${EVENT}-background`, event);
  }
}

function cancel(id: string) {
  tray.shown.delete(id);
  tray.scheduled.delete(id);
}

NativeModules.NotifeeApiModule = {
  ...emitter,
  ANDROID_API_LEVEL: 36,
  createChannel: async ({ id, name }) => tray.channels.set(id, name),
  async displayNotification(notification) {
    // Android drops a notification whose channel does not exist.
    if (!android || tray.channels.has(notification.android.channelId)) {
      tray.shown.set(notification.id, notification);
    }
  },
  createTriggerNotification: async ({ id }, { timestamp }) =>
    tray.scheduled.set(id, timestamp),
  getTriggerNotificationIds: async () => [...tray.scheduled.keys()],
  getInitialNotification: async () =>
    tray.launchedBy && { notification: tray.launchedBy },
  cancelNotification: async id => cancel(id),
  cancelAllNotificationsWithIds: async ids => ids.forEach(cancel),
  cancelAllNotifications: async () =>
    [...tray.shown.keys(), ...tray.scheduled.keys()].forEach(cancel),
};
