import { z } from 'zod';
import { decidable, decision } from './decisions';
import { endpoint } from './endpoint';
import type { ErrorCode } from './errors';
import {
  byId,
  date,
  id,
  localName,
  nextCursor,
  nothing,
  pageQuery,
  text,
} from './fields';

export const MAX_REASON = 500;

const balance = z.object({
  leaveTypeId: id,
  typeName: localName,
  allowHalfDay: z.boolean(),
  year: z.number(),
  entitledDays: z.number(),
  usedDays: z.number(),
  pendingDays: z.number(),
  /** Entitled less used; pending days are not taken off. */
  remainingDays: z.number(),
});
export type Balance = z.infer<typeof balance>;

export const leaveForm = z.object({
  id,
  leaveTypeId: id,
  startDate: date,
  endDate: date,
  halfDay: z.boolean().default(false),
  reason: text(MAX_REASON).default(''),
  attachmentId: id.optional(),
});
export type LeaveForm = z.infer<typeof leaveForm>;

export const leaveRequest = decidable.extend({
  leaveTypeId: id,
  typeName: localName,
  startDate: date,
  endDate: date,
  halfDay: z.boolean(),
  days: z.number(),
  reason: z.string(),
});
export type LeaveRequest = z.infer<typeof leaveRequest>;

const leaveProblem = z.enum([
  'date_order',
  'range_too_long',
  'half_day_not_allowed',
  'half_day_range',
  'no_working_day',
  'leave_overlap',
  'insufficient_balance',
] satisfies ErrorCode[]);
export type LeaveProblem = z.infer<typeof leaveProblem>;

const leaveQuote = z.object({
  days: z.number(),
  /** The working days that the request would charge. */
  dates: z.array(date),
  /** Some dates lie past the schedule, so its recent weekdays were repeated. */
  projected: z.boolean(),
  years: z.array(
    z.object({
      year: z.number(),
      days: z.number(),
      /** Remaining less pending, before this request. */
      availableDays: z.number(),
      /** Below zero when the request does not fit. */
      daysAfter: z.number(),
    }),
  ),
  problem: leaveProblem.nullable(),
});
export type LeaveQuote = z.infer<typeof leaveQuote>;

const leaveDetail = leaveRequest.extend({
  /** The requester's balances of this type, in the years that it touches. */
  balances: z.array(balance),
  /** For the manager only: other reports' pending and approved leave then. */
  othersOff: z.array(
    leaveRequest.pick({
      id: true,
      employeeName: true,
      startDate: true,
      endDate: true,
      status: true,
    }),
  ),
});
export type LeaveDetail = z.infer<typeof leaveDetail>;

export const getBalances = endpoint({
  method: 'GET',
  path: '/balances',
  access: 'employee',
  response: z.object({ balances: z.array(balance) }),
});

export const listLeave = endpoint({
  method: 'GET',
  path: '/leave',
  access: 'employee',
  query: pageQuery,
  response: z.object({ requests: z.array(leaveRequest), nextCursor }),
});

/** For the request's owner and their manager. */
export const getLeave = endpoint({
  method: 'GET',
  path: '/leave/:id',
  access: 'employee',
  params: byId,
  response: leaveDetail,
});

/**
 * What a form would cost; nothing is stored. With the form's `id`, a copy of
 * it that already arrived does not count against it.
 */
export const getLeaveQuote = endpoint({
  method: 'POST',
  path: '/leave/quote',
  access: 'employee',
  body: leaveForm
    .omit({ reason: true, attachmentId: true })
    .partial({ id: true }),
  response: leaveQuote,
});

/** The same form again gives the same request; a changed one, `id_taken`. */
export const createLeave = endpoint({
  method: 'POST',
  path: '/leave',
  access: 'employee',
  body: leaveForm,
  response: leaveRequest,
});

export const decideLeave = endpoint({
  method: 'POST',
  path: '/leave/:id/decision',
  access: 'manager',
  params: byId,
  body: decision,
  response: leaveRequest,
});

export const cancelLeave = endpoint({
  method: 'POST',
  path: '/leave/:id/cancel',
  access: 'employee',
  params: byId,
  body: nothing,
  response: leaveRequest,
});
