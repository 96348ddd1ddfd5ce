import {
  takesPhoto,
  type GeneralRequest,
  type RequestForm,
} from '@lerem/core/api/requests';
import { answerResend, refuseTakenId } from '../approvals/submission';
import {
  employeeOn,
  previewCorrection,
  proposeCorrection,
} from '../corrections/service';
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
    const sent = filledIn(dated(form, earlier.forDate));
    return answerResend(stores, employee, sent, earlier);
  }
  if (await stores.leave.byId(form.id)) {
    refuseTakenId();
  }
  const { id: requestId, correction } = form;
  if (!correction) {
    return openRequest(stores, employee, form, now);
  }
  const owner = await employeeOn(stores, employee, form.forDate);
  const { firstDate } = await previewCorrection(stores, owner, correction, now);
  const request = await openRequest(
    stores,
    employee,
    dated(form, firstDate),
    now,
  );
  await proposeCorrection(stores, owner, { requestId, correction }, now);
  return request;
}

/** A correction sent with no date is filed under the first day that it alters. */
function dated(form: RequestForm, firstDate: string | null): RequestForm {
  return form.correction
    ? { ...form, forDate: form.forDate ?? firstDate }
    : form;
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
