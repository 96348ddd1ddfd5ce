import { getAttachment, uploadAttachment } from '@lerem/core/api/attachments';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { toDataUri } from '../face/photo';
import { route } from '../http/route';
import { attachedPhoto, storeAttachment } from './service';

export function attachmentRoutes(app: FastifyInstance, deps: Deps): void {
  const { db, now } = deps;

  route(
    app,
    uploadAttachment,
    async ({ employee, photoForm: { id }, photo }) => {
      await storeAttachment(db, employee.id, { id, photo }, now());
      return { id };
    },
  );

  route(app, getAttachment, async ({ employee, params }) => ({
    photo: toDataUri(await attachedPhoto(db, employee, params.id)),
  }));
}
