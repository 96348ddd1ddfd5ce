import { randomUUID } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import {
  NOTIFICATION_CHANNEL,
  type NotificationStore,
  type StoredNotification,
} from '@lerem/server/notifications/store';

export function memoryNotificationStore(
  channels: EventEmitter,
): NotificationStore {
  const newestFirst: StoredNotification[] = [];
  const of = (employeeId: string) =>
    newestFirst.filter(row => row.employeeId === employeeId);

  return {
    async add(notification) {
      const id = randomUUID();
      newestFirst.unshift({ ...notification, id, readAt: null });
      channels.emit(NOTIFICATION_CHANNEL, `${notification.employeeId} ${id}`);
    },

    byId: async id => newestFirst.find(row => row.id === id) ?? null,

    async page(employeeId, { cursor, limit }) {
      const own = of(employeeId);
      const start = own.findIndex(row => row.id === cursor) + 1;
      return cursor && start === 0 ? [] : own.slice(start, start + limit);
    },

    unreadCount: async employeeId =>
      of(employeeId).filter(row => !row.readAt).length,

    async markRead(employeeId, id, readAt) {
      const notification = of(employeeId).find(row => row.id === id);
      if (notification) {
        notification.readAt ??= readAt;
      }
      return Boolean(notification);
    },

    async markAllRead(employeeId, readAt) {
      for (const notification of of(employeeId)) {
        notification.readAt ??= readAt;
      }
    },
  };
}
