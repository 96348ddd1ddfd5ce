import { isDeepStrictEqual } from 'node:util';
import type { Decidable } from '@lerem/core/api/decisions';
import type { News } from '@lerem/core/api/notifications';
import { toIso } from '@lerem/core/time/units';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import { shownTo } from './authority';

// The steps that sending a request of either kind goes through.

type Form = { id: string; attachmentId?: string };
type Subject = Pick<
  Extract<News, { kind: 'new_request_to_approve' }>,
  'leave' | 'request'
>;

export function refuseTakenId(): never {
  throw new ApiError(
    'id_taken',
    'A different request was already sent with this id.',
  );
}

/**
 * Answers a form that arrived before with the request it made. A form that has
 * changed since is refused, so that the change is not dropped unseen.
 */
export function answerResend<Request extends Decidable>(
  stores: Stores,
  employee: Employee,
  form: Partial<Request>,
  earlier: Request,
): Promise<Request> {
  const sent = { ...earlier, ...form, employeeId: employee.id };
  return isDeepStrictEqual(sent, earlier)
    ? shownTo(stores, employee, earlier)
    : refuseTakenId();
}

/** Claims the form's photo, and gives the fields that every request starts with. */
export async function beginRequest(
  stores: Stores,
  employee: Employee,
  { id, attachmentId }: Form,
  now: number,
): Promise<Decidable> {
  if (
    attachmentId &&
    !(await stores.attachments.claim(employee.id, attachmentId))
  ) {
    throw new ApiError('not_found', 'Upload the photo before the request.');
  }
  return {
    id,
    employeeId: employee.id,
    employeeName: employee.name,
    status: 'pending',
    deciderId: null,
    deciderName: null,
    comment: null,
    attachmentId: attachmentId ?? null,
    createdAt: toIso(now),
    decidedAt: null,
  };
}

/** Tells the manager, if there is one, and names them on the request. */
export async function askDecider<Request extends Decidable>(
  stores: Stores,
  request: Request,
  subject: Subject,
): Promise<Request> {
  const decider = await stores.employees.deciderOf(request.employeeId);
  if (!decider) {
    return request;
  }
  await stores.notifications.add({
    employeeId: decider.id,
    refId: request.id,
    news: {
      kind: 'new_request_to_approve',
      employeeName: request.employeeName,
      ...subject,
    },
    createdAt: request.createdAt,
  });
  return { ...request, deciderName: decider.name };
}
