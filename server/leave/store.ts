import type { LocalName } from '@lerem/core/api/fields';
import type { LeaveRequest } from '@lerem/core/api/leave';
import type { Charge, Entitlement, YearShare } from '@lerem/core/leave/balance';
import type { DateRange } from '@lerem/core/time/dates';
import type { DecidableStore } from '../approvals/store';

export type StoredLeave = LeaveRequest & Charge;

export interface LeaveType {
  name: LocalName;
  allowHalfDay: boolean;
}

export interface LeaveStore extends DecidableStore<StoredLeave> {
  pendingOf(employeeId: string): Promise<StoredLeave[]>;
  /** The employee's pending and approved requests that touch the range. */
  takenBy(employeeId: string, range: DateRange): Promise<StoredLeave[]>;
  /** The same for all of a manager's active reports, the earliest first. */
  takenInTeam(managerId: string, range: DateRange): Promise<StoredLeave[]>;
  type(id: string): Promise<LeaveType | null>;
  /** By year, then the largest first. */
  entitlements(employeeId: string, fromYear: number): Promise<Entitlement[]>;
  /** Negative days give them back, down to none used. */
  addUsedDays(
    employeeId: string,
    leaveTypeId: string,
    share: YearShare,
  ): Promise<void>;
  /** The employee's last distinct dates with a shift. */
  latestShiftDates(employeeId: string, limit: number): Promise<string[]>;
}
