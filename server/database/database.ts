import type { AttachmentStore } from '../attachments/store';
import type { AttendanceStore } from '../attendance/store';
import type { AuthStore } from '../auth/store';
import type { CalendarStore } from '../calendar/store';
import type { EmployeeStore } from '../employees/store';
import type { FaceStore } from '../face/store';
import type { LeaveStore } from '../leave/store';
import type { LimitStore } from '../limits/store';
import type { LocationStore } from '../locations/store';
import type { NotificationStore } from '../notifications/store';
import type { PasskeyStore } from '../passkeys/store';
import type { PayslipStore } from '../payslips/store';
import type { RequestStore } from '../requests/store';
import type { TeamStore } from '../team/store';

export interface Stores {
  auth: AuthStore;
  limits: LimitStore;
  passkeys: PasskeyStore;
  employees: EmployeeStore;
  notifications: NotificationStore;
  faces: FaceStore;
  attendance: AttendanceStore;
  locations: LocationStore;
  calendar: CalendarStore;
  team: TeamStore;
  leave: LeaveStore;
  requests: RequestStore;
  attachments: AttachmentStore;
  payslips: PayslipStore;
}

export interface Subscriber {
  onMessage(payload: string): void;
  /** Listening began, or began again after a gap in which messages were lost. */
  onListening(): void;
}

export interface Database extends Stores {
  /** One transaction that holds the employee's lock. */
  forEmployee<T>(
    employeeId: string,
    work: (stores: Stores) => Promise<T>,
  ): Promise<T>;
  /** Hears messages from every server, until the returned function is called. */
  listen(
    channels: string | string[],
    subscriber: Subscriber,
  ): () => Promise<void>;
  /** Rejects when the database cannot work. */
  check(): Promise<void>;
}
