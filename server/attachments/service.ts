import { ATTACHMENT_LIMITS } from '@lerem/core/api/attachments';
import { DAY, toIso } from '@lerem/core/time/units';
import { isOwnerOrManager } from '../approvals/authority';
import type { Database, Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { cleanPhoto } from '../face/photo';
import { ApiError } from '../http/api-error';
import { spendOn } from '../limits/shared';

export const MAX_UPLOADS_A_DAY = 30;

/** A resend keeps the first photo, so one that a manager saw cannot change. */
export async function storeAttachment(
  db: Database,
  employeeId: string,
  { id, photo }: { id: string; photo: Buffer },
  now: number,
): Promise<void> {
  if (!(await db.attachments.byId(id))) {
    const limit = {
      key: `attachments ${employeeId}`,
      max: MAX_UPLOADS_A_DAY,
      windowMs: DAY,
    };
    await spendOn({ db, now: () => now }, [limit], async () =>
      db.attachments.add(
        { id, employeeId, claimed: false, createdAt: toIso(now) },
        await cleanPhoto(photo, ATTACHMENT_LIMITS.longEdgePx),
      ),
    );
  }
  if ((await db.attachments.byId(id))?.employeeId !== employeeId) {
    throw new ApiError('id_taken', 'Another photo already has this id.');
  }
}

export async function attachedPhoto(
  stores: Stores,
  viewer: Employee,
  id: string,
): Promise<Buffer> {
  const attachment = await stores.attachments.byId(id);
  const visible = attachment?.claimed
    ? await isOwnerOrManager(stores, viewer, attachment.employeeId)
    : attachment?.employeeId === viewer.id;
  const photo = visible && (await stores.attachments.photo(id));
  if (!photo) {
    throw new ApiError('not_found', 'There is no such photo.');
  }
  return photo;
}
