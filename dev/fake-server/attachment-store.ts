import type {
  Attachment,
  AttachmentStore,
} from '@lerem/server/attachments/store';

export function memoryAttachmentStore(): AttachmentStore {
  let rows: (Attachment & { photo: Buffer })[] = [];
  const find = (id: string) => rows.find(row => row.id === id);

  return {
    async add(attachment, photo) {
      if (!find(attachment.id)) {
        rows.push({ ...attachment, photo });
      }
    },

    byId: async id => find(id) ?? null,

    photo: async id => find(id)?.photo ?? null,

    async claim(employeeId, id) {
      const row = find(id);
      if (row?.employeeId !== employeeId) {
        return false;
      }
      row.claimed = true;
      return true;
    },

    async deleteUnclaimed(before) {
      rows = rows.filter(row => row.claimed || row.createdAt >= before);
    },
  };
}
