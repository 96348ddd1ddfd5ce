import type { Decidable } from '@lerem/core/api/decisions';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';

// Who may see a request of either kind, and who is to decide it.

export type Decider = Employee | 'hr';

export function noSuchRequest(): never {
  throw new ApiError('not_found', 'There is no such request.');
}

/** Leave and general requests share one set of ids, since HR names only the id. */
export async function requestOfAnyKind(
  { leave, requests }: Stores,
  id: string,
): Promise<Decidable | null> {
  return (await leave.byId(id)) ?? requests.byId(id);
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
