import { z } from 'zod';
import { punchKind } from '../attendance/model';
import { endpoint } from './endpoint';
import {
  byId,
  date,
  id,
  instant,
  localName,
  month,
  nextCursor,
  nothing,
  pageQuery,
} from './fields';
import { requestType } from './requests';

const leaveSummary = z.object({
  typeName: localName,
  startDate: date,
  endDate: date,
});
const requestSummary = z.object({
  type: requestType,
  title: z.string(),
  forDate: date.nullable(),
});

/** The facts of a notification, which the app words in the reader's language. */
const news = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('leave_decided'),
    /** `cancelled` means that HR undid approved leave. */
    status: z.enum(['approved', 'rejected', 'cancelled']),
    leave: leaveSummary,
  }),
  z.object({
    kind: z.literal('request_decided'),
    status: z.enum(['approved', 'rejected']),
    request: requestSummary,
  }),
  z.object({
    kind: z.literal('payslip_published'),
    periodMonth: month,
    replaced: z.boolean(),
  }),
  z.object({
    kind: z.literal('new_request_to_approve'),
    employeeName: z.string(),
    /** Exactly one of these two is set. */
    leave: leaveSummary.nullable(),
    request: requestSummary.nullable(),
  }),
  z.object({
    kind: z.literal('punch_rejected'),
    punchKind,
    deviceTime: instant,
    /** The day that shows the punch. */
    date,
    reason: z.enum(['face_mismatch', 'outside_site', 'location_imprecise']),
  }),
]);
export type News = z.infer<typeof news>;

export const notification = z.object({
  id,
  kind: z.enum(news.options.map(option => option.shape.kind.value)),
  refId: id,
  /** In the profile's language, for clients that do not word `news` themselves. */
  title: z.string(),
  news,
  readAt: instant.nullable(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

/** Newest first. */
export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  access: 'employee',
  query: pageQuery,
  response: z.object({
    notifications: z.array(notification),
    unreadCount: z.number(),
    nextCursor,
  }),
});

export const markRead = endpoint({
  method: 'POST',
  path: '/notifications/:id/read',
  access: 'employee',
  params: byId,
  body: nothing,
  response: nothing,
});

export const markAllRead = endpoint({
  method: 'POST',
  path: '/notifications/read',
  access: 'employee',
  body: nothing,
  response: nothing,
});

/**
 * The WebSocket that carries notifications. The phone sends one `pushHello`.
 * The server answers `ready`, then sends the unread notifications made after
 * `since`, oldest first, then each new one. It closes with
 * `PUSH_UNAUTHORIZED` when the token is, or becomes, invalid.
 */
export const PUSH_PATH = '/push';
export const PUSH_UNAUTHORIZED = 4401;

export const pushHello = z.object({
  accessToken: z.string().max(512),
  since: instant.optional(),
});

export const pushMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready'), serverTime: instant }),
  z.object({ type: z.literal('notification'), notification }),
]);
export type PushMessage = z.infer<typeof pushMessage>;
