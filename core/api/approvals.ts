import { z } from 'zod';
import { endpoint } from './endpoint';
import { nextCursor, pageQuery } from './fields';
import { leaveRequest } from './leave';
import { generalRequest } from './requests';

const approval = z.discriminatedUnion('kind', [
  leaveRequest.extend({ kind: z.literal('leave') }),
  generalRequest.extend({ kind: z.literal('request') }),
]);
export type Approval = z.infer<typeof approval>;

/** Requests of both kinds from the caller's present reports. */
export const listApprovals = endpoint({
  method: 'GET',
  path: '/approvals',
  access: 'manager',
  query: pageQuery,
  response: z.object({
    /** The one that has waited longest comes first. */
    pending: z.array(approval),
    pendingCount: z.number(),
    nextCursor,
    /** On the last page: the caller's latest decisions, newest first. */
    decided: z.array(approval),
  }),
});
