import { z } from 'zod';
import { day, punchKind } from '../attendance/model';
import { endpoint } from './endpoint';
import { byId, id, instant, photoDataUri } from './fields';

export const MAX_CORRECTED_PUNCHES = 20;

export const correction = z.object({
  add: z
    .array(z.object({ kind: punchKind, time: instant }))
    .max(MAX_CORRECTED_PUNCHES)
    .default([]),
  setAside: z.array(id).max(MAX_CORRECTED_PUNCHES).default([]),
  /** An attempt that the face check refused, and whose photo the decider may see. */
  refusedPunchId: id.optional(),
});
export type Correction = z.infer<typeof correction>;

const requestEvidence = z.object({
  /** The days that a correction touches, without it and with it approved. */
  before: z.array(day),
  after: z.array(day),
  /** Photos of the rejected punches, and the refused attempt, that it disputes. */
  photos: z.array(z.object({ punchId: id, photo: photoDataUri })),
  /** Beside disputed photos; or the new one, once a re-enrollment is used. */
  reference: photoDataUri.nullable(),
});
export type RequestEvidence = z.infer<typeof requestEvidence>;

/** For the request's owner and their manager. */
export const getRequestEvidence = endpoint({
  method: 'GET',
  path: '/requests/:id/evidence',
  access: 'employee',
  params: byId,
  response: requestEvidence,
});
