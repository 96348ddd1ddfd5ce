import {
  lacksComment,
  type Decidable,
  type Decision,
} from '@lerem/core/api/decisions';
import type { News } from '@lerem/core/api/notifications';
import { toIso } from '@lerem/core/time/units';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import { noSuchRequest, visibleTo, type Decider } from './authority';
import type { DecidableStore, Outcome } from './store';

/** What sets one kind of request apart when it ends. */
interface RequestKind<Request extends Decidable> {
  storeIn(stores: Stores): DecidableStore<Request>;
  /** Gives what was asked for, or refuses the approval. */
  grant(stores: Stores, request: Request, decider: Decider): Promise<void>;
  /** Runs however the request ended, once that is stored. */
  settle?(stores: Stores, ended: Request): Promise<void>;
  news(request: Request, status: Decision['status']): News;
}

/** All but `find` run in a transaction that holds the requester's lock. */
export function decisionsOn<Request extends Decidable>(
  kind: RequestKind<Request>,
) {
  async function find(stores: Stores, viewer: Decider, id: string) {
    return visibleTo(stores, viewer, await kind.storeIn(stores).byId(id));
  }

  async function end(stores: Stores, request: Request, outcome: Outcome) {
    const { id, employeeId } = request;
    const ended: Request = { ...request, ...outcome, deciderName: null };
    await kind.storeIn(stores).close(id, outcome);
    await kind.settle?.(stores, ended);
    // It no longer counts among the manager's unread news.
    const asked = await stores.employees.deciderOf(employeeId);
    if (asked) {
      await stores.notifications.markReadAbout(asked.id, id, outcome.decidedAt);
    }
    return ended;
  }

  async function decide(
    stores: Stores,
    id: string,
    decider: Decider,
    decision: Decision,
    now: number,
  ): Promise<Request> {
    const request = await find(stores, decider, id);
    const manager = decider === 'hr' ? null : decider;
    if (manager?.id === request.employeeId) {
      throw new ApiError('own_request', 'Nobody decides their own request.');
    }
    checkPending(request);
    if (lacksComment(decision)) {
      throw new ApiError('comment_required', 'A rejection needs a comment.');
    }
    if (decision.status === 'approved') {
      await kind.grant(stores, request, decider);
    }
    const ended = await end(stores, request, {
      status: decision.status,
      deciderId: manager?.id ?? null,
      comment: decision.comment || null,
      decidedAt: toIso(now),
    });
    await tellOwner(stores, request, kind.news(request, decision.status), now);
    return { ...ended, deciderName: manager?.name ?? null };
  }

  async function cancel(
    stores: Stores,
    id: string,
    employee: Employee,
    now: number,
  ): Promise<Request> {
    const request = await find(stores, employee, id);
    if (request.employeeId !== employee.id) {
      noSuchRequest();
    }
    checkPending(request);
    return end(stores, request, cancellation(now));
  }

  return { find, decide, cancel, end };
}

export function cancellation(now: number, comment?: string): Outcome {
  return {
    status: 'cancelled',
    deciderId: null,
    comment: comment || null,
    decidedAt: toIso(now),
  };
}

export function tellOwner(
  { notifications }: Stores,
  { id: refId, employeeId }: Decidable,
  news: News,
  now: number,
): Promise<void> {
  return notifications.add({ employeeId, refId, news, createdAt: toIso(now) });
}

function checkPending({ status }: Decidable): void {
  if (status !== 'pending') {
    throw new ApiError('not_pending', `The request is already ${status}.`);
  }
}
