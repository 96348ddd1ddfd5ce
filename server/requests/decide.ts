import type { Decision } from '@lerem/core/api/decisions';
import type { GeneralRequest } from '@lerem/core/api/requests';
import {
  ended,
  noSuchRequest,
  outcomeOfCancelling,
  outcomeOfDecision,
  visibleTo,
  type Decider,
} from '../approvals/authority';
import type { Outcome } from '../approvals/store';
import { stopAskingDecider } from '../approvals/submission';
import { settleCorrection } from '../corrections/service';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { requestSummary } from './summary';

// Each of these runs in a transaction that holds the requester's lock.

export async function decideGeneralRequest(
  stores: Stores,
  requestId: string,
  decider: Decider,
  decision: Decision,
  now: number,
): Promise<GeneralRequest> {
  const request = await requestVisibleTo(stores, decider, requestId);
  const outcome = outcomeOfDecision(request, decider, decision, now);
  await close(stores, request, outcome);
  if (request.type === 'face_reenroll' && outcome.status === 'approved') {
    await stores.faces.allowReenrollment(request.employeeId, request.id);
  }
  await stores.notifications.add({
    employeeId: request.employeeId,
    refId: request.id,
    news: {
      kind: 'request_decided',
      status: decision.status,
      request: requestSummary(request),
    },
    createdAt: outcome.decidedAt,
  });
  return ended(request, outcome, decider);
}

export async function cancelGeneralRequest(
  stores: Stores,
  requestId: string,
  employee: Employee,
  now: number,
): Promise<GeneralRequest> {
  const request = await requestVisibleTo(stores, employee, requestId);
  const outcome = outcomeOfCancelling(request, employee, now);
  await close(stores, request, outcome);
  return ended(request, outcome);
}

export async function requestVisibleTo(
  stores: Stores,
  viewer: Decider,
  requestId: string,
): Promise<GeneralRequest> {
  return visibleTo(stores, viewer, await stores.requests.byId(requestId));
}

async function close(
  stores: Stores,
  request: GeneralRequest,
  outcome: Outcome,
) {
  const { id: requestId, employeeId, correction } = request;
  await stores.requests.close(requestId, outcome);
  await stopAskingDecider(stores, request, outcome);
  if (correction) {
    const owner = (await stores.employees.byId(employeeId)) ?? noSuchRequest();
    await settleCorrection(stores, owner, { requestId, correction });
  }
}
