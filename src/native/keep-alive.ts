import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { inTurn, withDeadline } from '../services/timing';
import type { KeepAlive } from '../types/device';
import { clock } from './clock';
import { NOTIFICATION_COLOR, NOTIFICATION_ICON } from './notification-look';

const START_DEADLINE_MS = 10_000;

export function createKeepAlive(): KeepAlive {
  if (Platform.OS === 'ios') {
    // There the running location watch is what keeps the app awake.
    return { start: async () => {}, stop: async () => {} };
  }
  // Android crashes an app that stops a foreground service before it is up.
  const turn = inTurn();
  return {
    start: notice => turn(() => startService(notice)),
    stop: () => turn(() => BackgroundService.stop()),
  };
}

/** A refused start is silent: only the task's running shows that it worked. */
const startService: KeepAlive['start'] = async ({ title, body }) => {
  // The library can end only its latest task, so end any earlier one now.
  await BackgroundService.stop();
  const running = new Promise<void>((resolve, reject) => {
    const task = () => {
      resolve();
      // Any task that ends stops the service, even a later one.
      return new Promise<void>(() => {});
    };
    BackgroundService.start(task, {
      taskName: 'LiveSharing',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
      color: NOTIFICATION_COLOR,
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
  return withDeadline(clock, START_DEADLINE_MS, () => running);
};
