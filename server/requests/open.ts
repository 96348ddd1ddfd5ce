import type { GeneralRequest, RequestForm } from '@lerem/core/api/requests';
import {
  askDecider,
  beginRequest,
  refuseTakenId,
} from '../approvals/submission';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { requestSummary } from './summary';

/** The form as it is stored, with null for what was left out. */
export function filledIn(form: RequestForm) {
  const { forDate, correction, attachmentId } = form;
  return {
    ...form,
    forDate: forDate ?? null,
    correction: correction ?? null,
    attachmentId: attachmentId ?? null,
  };
}

/** Stores a request and tells its decider. Its correction is the caller's job. */
export async function openRequest(
  stores: Stores,
  employee: Employee,
  form: RequestForm,
  now: number,
): Promise<GeneralRequest> {
  const request = {
    ...filledIn(form),
    ...(await beginRequest(stores, employee, form, now)),
  };
  if (!(await stores.requests.add(request))) {
    refuseTakenId();
  }
  return askDecider(stores, request, {
    leave: null,
    request: requestSummary(request),
  });
}
