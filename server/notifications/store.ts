import type { News } from '@lerem/core/api/notifications';

/** Carries the id of each employee who gets a notification. */
export const NOTIFICATION_CHANNEL = 'notifications';

interface NewNotification {
  employeeId: string;
  refId: string;
  news: News;
  createdAt: string;
}

export interface StoredNotification extends NewNotification {
  id: string;
  readAt: string | null;
}

export interface NotificationStore {
  add(notification: NewNotification): Promise<void>;
  /** Newest first, from after the notification whose id is `cursor`. */
  page(
    employeeId: string,
    page: { cursor?: string; limit: number },
  ): Promise<StoredNotification[]>;
  /** Newest first. */
  unread(employeeId: string, limit: number): Promise<StoredNotification[]>;
  unreadCount(employeeId: string): Promise<number>;
  /** False when the employee has no such notification. */
  markRead(employeeId: string, id: string, readAt: string): Promise<boolean>;
  markReadAbout(
    employeeId: string,
    refId: string,
    readAt: string,
  ): Promise<void>;
  markAllRead(employeeId: string, readAt: string): Promise<void>;
}
