import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, photoDataUri } from './fields';

/** Enough to read the small print of a receipt. */
export const ATTACHMENT_LIMITS = { longEdgePx: 1600, maxBytes: 300_000 };

/** Stores a photo, which a request then names as its `attachmentId`. */
export const uploadAttachment = endpoint({
  method: 'POST',
  path: '/attachments',
  access: 'employee',
  photoForm: byId,
  response: byId,
});

/** For its owner and, once a request carries it, their manager. */
export const getAttachment = endpoint({
  method: 'GET',
  path: '/attachments/:id',
  access: 'employee',
  params: byId,
  response: z.object({ photo: photoDataUri }),
});
