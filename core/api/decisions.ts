import { z } from 'zod';
import { id, instant, text } from './fields';

export const MAX_COMMENT = 500;

const requestStatus = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
export type RequestStatus = z.infer<typeof requestStatus>;

export const decision = z.object({
  status: z.enum(['approved', 'rejected']),
  comment: text(MAX_COMMENT).nullish(),
});
export type Decision = z.infer<typeof decision>;

export function lacksComment({ status, comment }: Decision): boolean {
  return status === 'rejected' && !comment;
}

/** What leave and general requests have in common. */
export const decidable = z.object({
  id,
  employeeId: id,
  employeeName: z.string(),
  status: requestStatus,
  deciderId: id.nullable(),
  /** Who decided, or while pending who will. Null means HR. */
  deciderName: z.string().nullable(),
  comment: z.string().nullable(),
  attachmentId: id.nullable(),
  createdAt: instant,
  /** When it was decided or cancelled. */
  decidedAt: instant.nullable(),
});
export type Decidable = z.infer<typeof decidable>;
