import type { Decidable, RequestStatus } from '@lerem/core/api/decisions';

/** How a request ended. */
export interface Outcome {
  status: Exclude<RequestStatus, 'pending'>;
  deciderId: string | null;
  comment: string | null;
  decidedAt: string;
}

/** A request's place in time order. */
type Place = Pick<Decidable, 'id' | 'createdAt'>;

export function oldestFirst(one: Place, other: Place): number {
  return (
    one.createdAt.localeCompare(other.createdAt) ||
    one.id.localeCompare(other.id)
  );
}

/**
 * What the stores of leave and of general requests have in common. A stored
 * request has a `deciderName` only once it is decided.
 */
export interface DecidableStore<Request extends Decidable> {
  /** Stores a pending request. False if its id is taken. */
  add(request: Request): Promise<boolean>;
  byId(id: string): Promise<Request | null>;
  /** Newest first, from after the employee's request `cursor`. */
  listOf(
    employeeId: string,
    cursor: string | undefined,
    limit: number,
  ): Promise<Request[]>;
  /** From the manager's present reports, oldest first. */
  pendingFor(
    managerId: string,
    after: Place | null,
    limit: number,
  ): Promise<Request[]>;
  countPendingFor(managerId: string): Promise<number>;
  /** For the manager's present reports, the latest decision first. */
  decidedBy(
    managerId: string,
    since: string,
    limit: number,
  ): Promise<Request[]>;
  close(id: string, outcome: Outcome): Promise<void>;
}
