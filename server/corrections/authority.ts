import type { GeneralRequest } from '@lerem/core/api/requests';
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
  if (await needsHr(stores, employeeId, requested)) {
    throw new ApiError(
      'correction_with_hr',
      'HR is reviewing that day or has ruled on it, so only HR can approve this.',
    );
  }
}

/** Names HR in the manager's place, on a pending correction that only HR can approve. */
export async function namingHr(
  stores: Stores,
  request: GeneralRequest,
): Promise<GeneralRequest> {
  const { id: requestId, employeeId, status, correction } = request;
  return status === 'pending' &&
    correction &&
    (await needsHr(stores, employeeId, { requestId, correction }))
    ? { ...request, deciderName: null }
    : request;
}

async function needsHr(
  stores: Stores,
  employeeId: string,
  requested: RequestedCorrection,
): Promise<boolean> {
  const { before } = await daysAlteredBy(stores, employeeId, requested);
  const rulings = await stores.requests.decidedByHr(employeeId);
  return before.some(day => isWithHr(day, rulings));
}
