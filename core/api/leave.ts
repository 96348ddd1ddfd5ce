import { z } from 'zod';
import { decidable, decision } from './decisions';
import { endpoint } from './endpoint';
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
