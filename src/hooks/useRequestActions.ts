import type { Approval } from '@lerem/core/api/approvals';
import type { Decision } from '@lerem/core/api/decisions';
import { leaveApi } from '../redux/endpoints/leave';
import { requestsApi } from '../redux/endpoints/requests';
import { outcomeOf } from './useRemote';

export type RequestKind = Approval['kind'];

const MUTATIONS = {
  leave: {
    useCancel: leaveApi.useCancelLeaveMutation,
    useDecide: leaveApi.useDecideLeaveMutation,
  },
  request: {
    useCancel: requestsApi.useCancelRequestMutation,
    useDecide: requestsApi.useDecideRequestMutation,
  },
};

/** The two ways in which a pending request ends. */
export function useRequestActions(kind: RequestKind, id: string) {
  const { useCancel, useDecide } = MUTATIONS[kind];
  const [cancel] = useCancel();
  const [decide] = useDecide();
  return {
    cancel: () => outcomeOf(cancel(id)),
    decide: (decision: Decision) => outcomeOf(decide({ id, ...decision })),
  };
}
