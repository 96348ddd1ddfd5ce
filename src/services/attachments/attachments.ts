import { uploadAttachment } from '@lerem/core/api/attachments';
import type { Account } from '../account';

export function attachmentFile(id: string): string {
  return `attachment-${id}.jpg`;
}

/** Sends a form's photo ahead of it. The server ignores a second copy. */
export async function uploadPhotoOf(
  { client }: Account,
  { attachmentId }: { attachmentId?: string },
): Promise<void> {
  if (attachmentId) {
    await client.call(uploadAttachment, {
      photoForm: { id: attachmentId },
      photo: attachmentFile(attachmentId),
    });
  }
}
