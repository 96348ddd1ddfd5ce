import type { LeaveRequest } from '@lerem/core/api/leave';
import type { News } from '@lerem/core/api/notifications';
import { canApprove, sharesOf } from '@lerem/core/leave/balance';
import { yearOf } from '@lerem/core/time/dates';
import { cancellation, decisionsOn, tellOwner } from '../approvals/decide';
import type { Outcome } from '../approvals/store';
import type { Stores } from '../database/database';
import { ApiError } from '../http/api-error';
import { balancesOf } from './quote';
import type { StoredLeave } from './store';
import { leaveSummary } from './summary';

const decisions = decisionsOn({ storeIn: stores => stores.leave, grant, news });

export const {
  find: leaveVisibleTo,
  decide: decideLeaveRequest,
  cancel: cancelLeaveRequest,
} = decisions;

/** HR's alone: cancels approved leave and gives its days back. */
export async function undoApprovedLeave(
  stores: Stores,
  requestId: string,
  comment: string | undefined,
  now: number,
): Promise<LeaveRequest> {
  const request = await decisions.find(stores, 'hr', requestId);
  if (request.status !== 'approved') {
    throw new ApiError(
      'invalid_input',
      `Only approved leave can be undone, and this request is ${request.status}.`,
    );
  }
  await moveDays(stores, request, -1);
  await tellOwner(stores, request, news(request, 'cancelled'), now);
  return decisions.end(stores, request, cancellation(now, comment));
}

async function grant(stores: Stores, request: StoredLeave) {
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

async function moveDays(stores: Stores, request: StoredLeave, sign: 1 | -1) {
  for (const { year, days } of sharesOf(request)) {
    await stores.leave.addUsedDays(request.employeeId, request.leaveTypeId, {
      year,
      days: sign * days,
    });
  }
}

function news(request: StoredLeave, status: Outcome['status']): News {
  return { kind: 'leave_decided', status, leave: leaveSummary(request) };
}
