import { v4 as uuid } from 'uuid';
import { putDeviceToken } from '@lerem/core/api/me';
import {
  notification as notificationSchema,
  type Notification,
} from '@lerem/core/api/notifications';
import { i18n } from '../../i18n/i18n';
import type { SignedIn } from '../session/signed-in';
import { cacheKey } from '../storage/cache';
import { slot } from '../storage/slot';
import { stopAll, watched, whenOn } from '../watched';
import { wordNews } from './word-news';

const REMEMBERED_IDS = 200;

/** Raises each of the employee's notifications on the phone, once. */
export function startPush(employee: SignedIn) {
  const { device, storage, client, online, drawn, report } = employee;
  const ownSlot = <T>(name: string) =>
    slot<T>(storage, cacheKey(employee.employeeId, name));
  const shownIds = ownSlot<string[]>('shown-news');
  const tokenSaved = ownSlot<true>('device-token-saved');
  const latest = watched<Notification | null>(null);
  const token = deviceToken(employee);

  const gateway = device.createPushGateway({
    apiUrl: device.info.apiUrl,
    accessToken: () => client.tokens().accessToken,
    renew: refused => client.renew(refused).catch(report),
    after: (ms, callback) => device.clock.after(ms, callback),
    heardUntil: ownSlot<string>('heard-until'),
  });

  function raise(notification: Notification) {
    const shown = shownIds.read() ?? [];
    if (shown.includes(notification.id)) {
      return;
    }
    shownIds.write([...shown, notification.id].slice(-REMEMBERED_IDS));
    latest.set(notification);
    device.notifier
      .show({
        id: notification.id,
        ...wordNews(
          notification.news,
          employee.language.get(),
          employee.profile.get().timezone,
        ),
        channel: { id: 'news', name: i18n.t('notices.channels.news') },
        data: { notification: JSON.stringify(notification) },
      })
      .catch(report);
  }

  // A socket can die unnoticed while the phone sleeps, so each return renews it.
  async function connect() {
    if (!online.get() || !drawn.get()) {
      return gateway.unregister();
    }
    await gateway.register(token);
    if (!tokenSaved.read()) {
      await client.call(putDeviceToken, {
        body: { token, platform: device.info.platform },
      });
      tokenSaved.write(true);
    }
  }

  const update = () => connect().catch(report);
  const stop = stopAll([
    gateway.onMessage(raise),
    online.subscribe(update),
    drawn.subscribe(update),
    whenOn(employee.foreground, update),
    () => gateway.unregister().catch(report),
  ]);
  void update();
  return { latest, stop };
}

/** The notification behind a tapped notice, or null if it was a reminder. */
export function tappedNotification(
  data: Record<string, string>,
): Notification | null {
  return (
    notificationSchema.safeParse(JSON.parse(data.notification ?? 'null'))
      .data ?? null
  );
}

function deviceToken({ storage }: SignedIn): string {
  const saved = slot<string>(storage, 'device-token');
  const token = saved.read() ?? uuid();
  saved.write(token);
  return token;
}
