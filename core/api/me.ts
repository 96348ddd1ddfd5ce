import { z } from 'zod';
import type { Site } from '../geo/geofence';
import { endpoint } from './endpoint';
import { id, language, nothing, requiredText } from './fields';

export const site = z.object({
  id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
}) satisfies z.ZodType<Site>;

const profile = z.object({
  id,
  name: z.string(),
  email: z.string(),
  managerId: id.nullable(),
  /** Null when no manager can act, so that requests go to HR. */
  managerName: z.string().nullable(),
  isManager: z.boolean(),
  siteIds: z.array(id),
  sites: z.array(site),
  language,
  timezone: z.string(),
  faceEnrolled: z.boolean(),
  /** An approved `face_reenroll` request is still unused. */
  canReenroll: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  access: 'employee',
  response: profile,
});

export const setLanguage = endpoint({
  method: 'PATCH',
  path: '/me',
  access: 'employee',
  body: z.object({ language }),
  response: profile,
});

export const putDeviceToken = endpoint({
  method: 'PUT',
  path: '/me/device-token',
  access: 'employee',
  body: z.object({ token: requiredText(512), platform: requiredText(40) }),
  response: nothing,
});
