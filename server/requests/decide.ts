import { decisionsOn } from '../approvals/decide';
import { checkManagerMayApprove } from '../corrections/authority';
import { settleCorrection } from '../corrections/service';
import { requestSummary } from './summary';

export const {
  find: requestVisibleTo,
  decide: decideGeneralRequest,
  cancel: cancelGeneralRequest,
} = decisionsOn({
  storeIn: stores => stores.requests,

  async grant(stores, request, decider) {
    const { id: requestId, employeeId, type, correction } = request;
    if (correction && decider !== 'hr') {
      await checkManagerMayApprove(stores, employeeId, {
        requestId,
        correction,
      });
    }
    if (type === 'face_reenroll') {
      await stores.faces.allowReenrollment(employeeId, requestId);
    }
  },

  async settle(stores, { id: requestId, employeeId, correction, status }) {
    if (correction) {
      const requested = { requestId, correction };
      await settleCorrection(
        stores,
        employeeId,
        requested,
        status === 'approved',
      );
    }
  },

  news: (request, status) => ({
    kind: 'request_decided',
    status,
    request: requestSummary(request),
  }),
});
