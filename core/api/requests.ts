import { z } from 'zod';
import { correction } from './corrections';
import { decidable, decision } from './decisions';
import { endpoint } from './endpoint';
import {
  byId,
  date,
  id,
  nextCursor,
  nothing,
  pageQuery,
  requiredText,
  text,
} from './fields';

export const MAX_TITLE = 80;
export const MAX_DETAILS = 1000;

export const requestType = z.enum([
  'document',
  'expense',
  'equipment',
  'attendance_correction',
  'face_reenroll',
  'other',
]);
export type RequestType = z.infer<typeof requestType>;

export const requestForm = z.object({
  id,
  type: requestType,
  title: requiredText(MAX_TITLE),
  details: text(MAX_DETAILS).default(''),
  forDate: date.nullish(),
  correction: correction.nullish(),
  attachmentId: id.optional(),
});
export type RequestForm = z.infer<typeof requestForm>;

export function takesPhoto(type: RequestType): boolean {
  return type === 'expense';
}

export const generalRequest = decidable.extend({
  type: requestType,
  title: z.string(),
  details: z.string(),
  forDate: date.nullable(),
  correction: correction.nullable(),
});
export type GeneralRequest = z.infer<typeof generalRequest>;

export const listRequests = endpoint({
  method: 'GET',
  path: '/requests',
  access: 'employee',
  query: pageQuery,
  response: z.object({ requests: z.array(generalRequest), nextCursor }),
});

/** For the request's owner and their manager. */
export const getRequest = endpoint({
  method: 'GET',
  path: '/requests/:id',
  access: 'employee',
  params: byId,
  response: generalRequest,
});

/** The same form again gives the same request; a changed one, `id_taken`. */
export const createRequest = endpoint({
  method: 'POST',
  path: '/requests',
  access: 'employee',
  body: requestForm,
  response: generalRequest,
});

export const decideRequest = endpoint({
  method: 'POST',
  path: '/requests/:id/decision',
  access: 'manager',
  params: byId,
  body: decision,
  response: generalRequest,
});

export const cancelRequest = endpoint({
  method: 'POST',
  path: '/requests/:id/cancel',
  access: 'employee',
  params: byId,
  body: nothing,
  response: generalRequest,
});
