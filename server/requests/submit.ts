import {
  takesPhoto,
  type GeneralRequest,
  type RequestForm,
} from '@lerem/core/api/requests';
import { answerResend } from '../approvals/submission';
import { checkCorrection, proposeCorrection } from '../corrections/service';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import { filledIn, openRequest } from './open';

export async function submitRequest(
  stores: Stores,
  employee: Employee,
  form: RequestForm,
  now: number,
): Promise<GeneralRequest> {
  checkExtras(form);
  const earlier = await stores.requests.byId(form.id);
  if (earlier) {
    return answerResend(stores, employee, filledIn(form), earlier);
  }
  const { id: requestId, correction } = form;
  if (!correction) {
    return openRequest(stores, employee, form, now);
  }
  await checkCorrection(stores, employee, correction, now);
  const request = await openRequest(stores, employee, form, now);
  await proposeCorrection(stores, employee, { requestId, correction }, now);
  return request;
}

function checkExtras({ type, correction, attachmentId }: RequestForm): void {
  if (correction && type !== 'attendance_correction') {
    throw new ApiError(
      'invalid_input',
      'correction: only an attendance_correction request can carry one.',
    );
  }
  if (attachmentId && !takesPhoto(type)) {
    throw new ApiError(
      'invalid_input',
      'attachmentId: only a leave or expense request can carry a photo.',
    );
  }
}
