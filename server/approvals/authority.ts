import {
  lacksComment,
  type Decidable,
  type Decision,
} from '@lerem/core/api/decisions';
import { toIso } from '@lerem/core/time/units';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import type { Outcome } from './store';

// Who may see, decide and cancel a request of either kind.

export type Decider = Employee | 'hr';

export function noSuchRequest(): never {
  throw new ApiError('not_found', 'There is no such request.');
}

export async function isOwnerOrManager(
  stores: Stores,
  viewer: Employee,
  ownerId: string,
): Promise<boolean> {
  return (
    viewer.id === ownerId ||
    (await stores.employees.deciderOf(ownerId))?.id === viewer.id
  );
}

export async function visibleTo<Request extends Decidable>(
  stores: Stores,
  viewer: Decider,
  request: Request | null,
): Promise<Request> {
  return request &&
    (viewer === 'hr' ||
      (await isOwnerOrManager(stores, viewer, request.employeeId)))
    ? request
    : noSuchRequest();
}

/** Names who will decide those of one employee's requests that are pending. */
export async function namingDecider<Request extends Decidable>(
  stores: Stores,
  requests: Request[],
): Promise<Request[]> {
  const waiting = requests.find(({ status }) => status === 'pending');
  const decider =
    waiting && (await stores.employees.deciderOf(waiting.employeeId));
  return requests.map(request =>
    decider && request.status === 'pending'
      ? { ...request, deciderName: decider.name }
      : request,
  );
}

export async function shownTo<Request extends Decidable>(
  stores: Stores,
  viewer: Employee,
  request: Request | null,
): Promise<Request> {
  const visible = await visibleTo(stores, viewer, request);
  const [named = visible] = await namingDecider(stores, [visible]);
  return named;
}

export function outcomeOfDecision(
  request: Decidable,
  decider: Decider,
  decision: Decision,
  now: number,
): Outcome {
  const deciderId = decider === 'hr' ? null : decider.id;
  if (deciderId === request.employeeId) {
    throw new ApiError('own_request', 'Nobody decides their own request.');
  }
  checkPending(request);
  if (lacksComment(decision)) {
    throw new ApiError('comment_required', 'A rejection needs a comment.');
  }
  return {
    status: decision.status,
    deciderId,
    comment: decision.comment || null,
    decidedAt: toIso(now),
  };
}

export function outcomeOfCancelling(
  request: Decidable,
  employee: Employee,
  now: number,
): Outcome {
  if (request.employeeId !== employee.id) {
    noSuchRequest();
  }
  checkPending(request);
  return {
    status: 'cancelled',
    deciderId: null,
    comment: null,
    decidedAt: toIso(now),
  };
}

/** The request as it reads once it has ended. */
export function ended<Request extends Decidable>(
  request: Request,
  outcome: Outcome,
  decider?: Decider,
): Request {
  const deciderName = typeof decider === 'object' ? decider.name : null;
  return { ...request, ...outcome, deciderName };
}

function checkPending({ status }: Decidable): void {
  if (status !== 'pending') {
    throw new ApiError('not_pending', `The request is already ${status}.`);
  }
}
