import { randomUUID } from 'node:crypto';
import { correction } from '@lerem/core/api/corrections';
import { decision, MAX_COMMENT } from '@lerem/core/api/decisions';
import {
  date,
  id,
  requiredText,
  text,
  type Language,
} from '@lerem/core/api/fields';
import { z } from 'zod';
import { beginRequest } from '../approvals/submission';
import { reviewPunch } from '../attendance/review';
import { checkCorrection, proposeCorrection } from '../corrections/service';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { decideLeaveRequest, undoApprovedLeave } from '../leave/decide';
import { decideGeneralRequest } from '../requests/decide';
import { filledIn } from '../requests/open';
import { readTypedPunches } from './typed-punches';

/** An action runs in a transaction that holds the employee's lock. */
interface Context {
  stores: Stores;
  employee: Employee;
  /** The database user who asked. */
  by: string;
  now: number;
}

/** Resolves with the outcome, in words for HR. */
type Action = (context: Context, args: unknown) => Promise<string>;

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
    await reviewPunch(
      stores,
      punchId,
      outcome,
      { by, note: note || null },
      now,
    );
    return `${employee.name}'s punch is ${outcome.replace('_', ' ')}.`;
  };
}

const CORRECTION_TITLE: Record<Language, string> = {
  en: 'Corrected by HR',
  ar: 'تصحيح من الموارد البشرية',
  ckb: 'ڕاستکردنەوە لەلایەن سەرچاوە مرۆییەکانەوە',
};

const dayCorrection = z.object({
  day: date,
  reason: requiredText(MAX_COMMENT),
  add: z.string().default(''),
  remove: z.array(id).default([]),
});

/** Made as a request and approved at once, so that the employee sees it and why. */
const correctDay: Action = async ({ stores, employee, now }, args) => {
  const { day, reason, add, remove } = dayCorrection.parse(args);
  const form = {
    id: randomUUID(),
    type: 'attendance_correction' as const,
    title: CORRECTION_TITLE[employee.language],
    details: '',
    forDate: day,
    correction: correction.parse({
      add: readTypedPunches(add, day, employee.timezone),
      setAside: remove,
    }),
  };
  await checkCorrection(stores, employee, form.correction, now);
  await stores.requests.add({
    ...filledIn(form),
    ...(await beginRequest(stores, employee, form, now)),
  });
  await proposeCorrection(
    stores,
    employee,
    { requestId: form.id, correction: form.correction },
    now,
  );
  await decideGeneralRequest(
    stores,
    form.id,
    'hr',
    { status: 'approved', comment: reason },
    now,
  );
  return `${employee.name}'s ${day} is corrected, and they have been told.`;
};

/** By the name of the procedure that HR calls. */
export const ACTIONS = new Map<string, Action>([
  ['decide_request', decideRequest],
  ['undo_leave', undoLeave],
  ['accept_punch', review('accepted')],
  ['set_aside_punch', review('set_aside')],
  ['correct_day', correctDay],
]);
