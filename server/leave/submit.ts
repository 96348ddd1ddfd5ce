import type {
  LeaveForm,
  LeaveProblem,
  LeaveRequest,
} from '@lerem/core/api/leave';
import { MAX_LEAVE_SPAN_DAYS } from '@lerem/core/leave/quote';
import {
  answerResend,
  askDecider,
  beginRequest,
  refuseTakenId,
} from '../approvals/submission';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import { quoteFor } from './quote';
import { leaveSummary } from './summary';

const REFUSALS: Record<LeaveProblem, string> = {
  date_order: 'The end date is before the start date.',
  range_too_long: `One request covers at most ${MAX_LEAVE_SPAN_DAYS} days.`,
  half_day_not_allowed: 'This type of leave is taken in whole days.',
  half_day_range: 'A half day starts and ends on the same date.',
  no_working_day: 'None of these dates is a working day.',
  leave_overlap: 'These dates overlap a pending or approved request.',
  insufficient_balance: 'The balance, less pending days, does not cover this.',
};

export async function submitLeave(
  stores: Stores,
  employee: Employee,
  form: LeaveForm,
  now: number,
): Promise<LeaveRequest> {
  const earlier = await stores.leave.byId(form.id);
  if (earlier) {
    const sent = { ...form, attachmentId: form.attachmentId ?? null };
    return answerResend(stores, employee, sent, earlier);
  }
  if (await stores.requests.byId(form.id)) {
    refuseTakenId();
  }
  const { problem, days, dates, type } = await quoteFor(stores, employee, form);
  if (problem) {
    throw new ApiError(problem, REFUSALS[problem]);
  }
  const request = {
    ...form,
    ...(await beginRequest(stores, employee, form, now)),
    typeName: type.name,
    days,
    chargedDates: dates,
  };
  if (!(await stores.leave.add(request))) {
    refuseTakenId();
  }
  return askDecider(stores, request, {
    leave: leaveSummary(request),
    request: null,
  });
}
