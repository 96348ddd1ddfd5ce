import type { GeneralRequest } from '@lerem/core/api/requests';
import type { DecidableStore } from '../approvals/store';

export interface RequestStore extends DecidableStore<GeneralRequest> {
  /** The employee's requests that HR approved or rejected. */
  decidedByHr(employeeId: string): Promise<GeneralRequest[]>;
}
