import { randomUUID } from 'node:crypto';
import type { EventEmitter } from 'node:events';
import {
  NOTIFICATION_CHANNEL,
  type NotificationStore,
  type StoredNotification,
} from '@lerem/server/notifications/store';
import { rowsAfter } from './rows-after';

export function memoryNotificationStore(
  channels: EventEmitter,
): NotificationStore {
  const newestFirst: StoredNotification[] = [];
  const of = (employeeId: string) =>
    newestFirst.filter(row => row.employeeId === employeeId);
  const unreadOf = (employeeId: string) =>
    of(employeeId).filter(row => !row.readAt);

  return {
    async add(notification) {
      newestFirst.unshift({ ...notification, id: randomUUID(), readAt: null });
      channels.emit(NOTIFICATION_CHANNEL, notification.employeeId);
    },

    page: async (employeeId, { cursor, limit }) =>
      rowsAfter(of(employeeId), cursor, limit),

    unread: async (employeeId, limit) => unreadOf(employeeId).slice(0, limit),

    unreadCount: async employeeId => unreadOf(employeeId).length,

    async markRead(employeeId, id, readAt) {
      const notification = of(employeeId).find(row => row.id === id);
      if (notification) {
        notification.readAt ??= readAt;
      }
      return Boolean(notification);
    },

    async markReadAbout(employeeId, refId, readAt) {
      for (const notification of of(employeeId).filter(
        row => row.refId === refId,
      )) {
        notification.readAt ??= readAt;
      }
    },

    async markAllRead(employeeId, readAt) {
      for (const notification of of(employeeId)) {
        notification.readAt ??= readAt;
      }
    },
  };
}
