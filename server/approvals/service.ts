import type { Approval, listApprovals } from '@lerem/core/api/approvals';
import type { Decidable } from '@lerem/core/api/decisions';
import type { Answer } from '@lerem/core/api/endpoint';
import { DAY, toIso, toMs } from '@lerem/core/time/units';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { PAGE_LIMIT, pageOf } from '../http/page';
import { requestOfAnyKind, visibleTo } from './authority';
import { oldestFirst, type DecidableStore } from './store';

const DECIDED_SHOWN = 30;
const DECIDED_SHOWN_MS = 30 * DAY;

export async function approvalsOf(
  stores: Stores,
  manager: Employee,
  cursor: string | undefined,
  now: number,
): Promise<Answer<typeof listApprovals>> {
  const after = cursor ? await placeOf(stores, manager, cursor) : null;
  const waiting = await ofBothKinds(stores, store =>
    store.pendingFor(manager.id, after, PAGE_LIMIT),
  );
  const { rows, nextCursor } = pageOf(waiting.sort(oldestFirst));
  return {
    pending: rows,
    pendingCount:
      cursor || nextCursor ? await countPending(stores, manager) : rows.length,
    nextCursor,
    decided: nextCursor ? [] : await latestDecided(stores, manager, now),
  };
}

async function ofBothKinds(
  stores: Stores,
  read: <Request extends Decidable>(
    store: DecidableStore<Request>,
  ) => Promise<Request[]>,
): Promise<Approval[]> {
  const [leave, requests] = await Promise.all([
    read(stores.leave),
    read(stores.requests),
  ]);
  return [
    ...leave.map(request => ({ ...request, kind: 'leave' as const })),
    ...requests.map(request => ({ ...request, kind: 'request' as const })),
  ];
}

async function placeOf(stores: Stores, manager: Employee, id: string) {
  return visibleTo(stores, manager, await requestOfAnyKind(stores, id));
}

async function countPending({ leave, requests }: Stores, { id }: Employee) {
  return (
    (await leave.countPendingFor(id)) + (await requests.countPendingFor(id))
  );
}

async function latestDecided(stores: Stores, manager: Employee, now: number) {
  const decided = await ofBothKinds(stores, store =>
    store.decidedBy(manager.id, toIso(now - DECIDED_SHOWN_MS), DECIDED_SHOWN),
  );
  const decidedMs = ({ decidedAt }: Approval) => toMs(decidedAt ?? 0);
  return decided
    .sort((one, other) => decidedMs(other) - decidedMs(one))
    .slice(0, DECIDED_SHOWN);
}
