import type { LocationPoint } from '@lerem/core/api/attendance';
import type { SharedPoint } from '@lerem/core/attendance/sharing';
import type { Period } from '../attendance/store';

export interface LocationStore {
  /**
   * Notes with each point the manager who can see it now. A resend adds nothing.
   * False, with nothing added, if the punches are no longer at `version`.
   */
  add(
    employeeId: string,
    points: LocationPoint[],
    version: number,
  ): Promise<boolean>;
  /** Oldest first. */
  shared(employeeId: string, period: Period): Promise<SharedPoint[]>;
  /**
   * Deletes the old points of a few employees, from after the id `cursor`.
   * Answers the next cursor, or null when no employee is left.
   */
  deleteBefore(instant: string, cursor: string | null): Promise<string | null>;
}
