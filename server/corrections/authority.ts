import { isWithHr } from '@lerem/core/history/findings';
import type { Stores } from '../database/database';
import { ApiError } from '../http/api-error';
import { daysAlteredBy, type RequestedCorrection } from './service';

/** A manager's approval must not pay what HR holds, or undo what HR decided. */
export async function checkManagerMayApprove(
  stores: Stores,
  employeeId: string,
  requested: RequestedCorrection,
): Promise<void> {
  const { before } = await daysAlteredBy(stores, employeeId, requested);
  const rulings = await stores.requests.decidedByHr(employeeId);
  if (before.some(day => isWithHr(day, rulings))) {
    throw new ApiError(
      'correction_with_hr',
      'HR is reviewing that day or has ruled on it, so only HR can approve this.',
    );
  }
}
