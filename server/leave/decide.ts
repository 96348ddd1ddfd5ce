import type { Decision } from '@lerem/core/api/decisions';
import type { LeaveRequest } from '@lerem/core/api/leave';
import { canApprove, sharesOf } from '@lerem/core/leave/balance';
import { yearOf } from '@lerem/core/time/dates';
import { toIso } from '@lerem/core/time/units';
import {
  ended,
  outcomeOfCancelling,
  outcomeOfDecision,
  visibleTo,
  type Decider,
} from '../approvals/authority';
import type { Outcome } from '../approvals/store';
import { stopAskingDecider } from '../approvals/submission';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import { balancesOf } from './quote';
import type { StoredLeave } from './store';
import { leaveSummary } from './summary';

// Each of these runs in a transaction that holds the requester's lock.

export async function decideLeaveRequest(
  stores: Stores,
  requestId: string,
  decider: Decider,
  decision: Decision,
  now: number,
): Promise<LeaveRequest> {
  const request = await leaveVisibleTo(stores, decider, requestId);
  const outcome = outcomeOfDecision(request, decider, decision, now);
  if (outcome.status === 'approved') {
    const { employeeId, startDate } = request;
    const balances = await balancesOf(stores, employeeId, yearOf(startDate));
    if (!canApprove(request, balances)) {
      throw new ApiError(
        'insufficient_balance',
        'The balance no longer covers this request.',
      );
    }
    await moveDays(stores, request, 1);
  }
  await closeAndTell(stores, request, outcome);
  return ended(request, outcome, decider);
}

export async function cancelLeaveRequest(
  stores: Stores,
  requestId: string,
  employee: Employee,
  now: number,
): Promise<LeaveRequest> {
  const request = await leaveVisibleTo(stores, employee, requestId);
  const outcome = outcomeOfCancelling(request, employee, now);
  await close(stores, request, outcome);
  return ended(request, outcome);
}

/** HR's alone: cancels approved leave and gives its days back. */
export async function undoApprovedLeave(
  stores: Stores,
  requestId: string,
  comment: string | null | undefined,
  now: number,
): Promise<LeaveRequest> {
  const request = await leaveVisibleTo(stores, 'hr', requestId);
  if (request.status !== 'approved') {
    throw new ApiError(
      'invalid_input',
      `Only approved leave can be undone, and this request is ${request.status}.`,
    );
  }
  const outcome: Outcome = {
    status: 'cancelled',
    deciderId: null,
    comment: comment || null,
    decidedAt: toIso(now),
  };
  await moveDays(stores, request, -1);
  await closeAndTell(stores, request, outcome);
  return ended(request, outcome);
}

export async function leaveVisibleTo(
  stores: Stores,
  viewer: Decider,
  requestId: string,
): Promise<StoredLeave> {
  return visibleTo(stores, viewer, await stores.leave.byId(requestId));
}

async function moveDays(stores: Stores, request: StoredLeave, sign: 1 | -1) {
  for (const { year, days } of sharesOf(request)) {
    await stores.leave.addUsedDays(request.employeeId, request.leaveTypeId, {
      year,
      days: sign * days,
    });
  }
}

async function close(stores: Stores, request: StoredLeave, outcome: Outcome) {
  await stores.leave.close(request.id, outcome);
  await stopAskingDecider(stores, request, outcome);
}

async function closeAndTell(
  stores: Stores,
  request: StoredLeave,
  outcome: Outcome,
) {
  await close(stores, request, outcome);
  await stores.notifications.add({
    employeeId: request.employeeId,
    refId: request.id,
    news: {
      kind: 'leave_decided',
      status: outcome.status,
      leave: leaveSummary(request),
    },
    createdAt: outcome.decidedAt,
  });
}
