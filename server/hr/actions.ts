import { decision, MAX_COMMENT } from '@lerem/core/api/decisions';
import { id, text } from '@lerem/core/api/fields';
import { z } from 'zod';
import { reviewPunch } from '../attendance/review';
import { decideLeaveRequest, undoApprovedLeave } from '../leave/decide';
import { decideGeneralRequest } from '../requests/decide';
import { describeDays, type Action } from './action';
import { correctDay } from './correct-day';

const comment = text(MAX_COMMENT).optional();

const typedDecision = z
  .string()
  .transform(word =>
    word
      .trim()
      .toLowerCase()
      .replace(/^approve$/, 'approved')
      .replace(/^reject$/, 'rejected'),
  )
  .pipe(decision.shape.status);

const decideRequest: Action = async ({ stores, employee, now }, args) => {
  const given = z
    .object({ requestId: id, decision: typedDecision, comment })
    .parse(args);
  const decide = (await stores.leave.byId(given.requestId))
    ? decideLeaveRequest
    : decideGeneralRequest;
  await decide(
    stores,
    given.requestId,
    'hr',
    { status: given.decision, comment: given.comment },
    now,
  );
  return `${employee.name}'s request is ${given.decision}, and they have been told.`;
};

const undoLeave: Action = async ({ stores, employee, now }, args) => {
  const given = z.object({ requestId: id, comment }).parse(args);
  const leave = await undoApprovedLeave(
    stores,
    given.requestId,
    given.comment,
    now,
  );
  return `${employee.name}'s leave is cancelled. Days given back: ${leave.days}.`;
};

function review(outcome: 'accepted' | 'set_aside'): Action {
  return async ({ stores, employee, by, now }, args) => {
    const { punchId, note } = z
      .object({ punchId: id, note: comment })
      .parse(args);
    const days = await reviewPunch(
      stores,
      punchId,
      outcome,
      { by, note: note || null },
      now,
    );
    return `${employee.name}'s punch is ${outcome.replace('_', ' ')}. ${describeDays(days)}`;
  };
}

/** By the name of the procedure that HR calls. */
export const ACTIONS = new Map<string, Action>([
  ['decide_request', decideRequest],
  ['undo_leave', undoLeave],
  ['accept_punch', review('accepted')],
  ['set_aside_punch', review('set_aside')],
  ['correct_day', correctDay],
]);
