import type { Sql } from '../database/sql';
import type { AttachmentStore } from './store';

const TABLE = 'private.attachments';

export function postgresAttachmentStore(sql: Sql): AttachmentStore {
  return {
    async add({ id, employeeId, claimed, createdAt }, photo) {
      await sql
        .insertInto(TABLE)
        .values({
          id,
          employee_id: employeeId,
          photo,
          claimed,
          created_at: createdAt,
        })
        .onConflict(conflict => conflict.column('id').doNothing())
        .execute();
    },

    byId: async id =>
      (await sql
        .selectFrom(TABLE)
        .select([
          'id',
          'employee_id as employeeId',
          'claimed',
          'created_at as createdAt',
        ])
        .where('id', '=', id)
        .executeTakeFirst()) ?? null,

    async photo(id) {
      const row = await sql
        .selectFrom(TABLE)
        .select('photo')
        .where('id', '=', id)
        .executeTakeFirst();
      return row?.photo ?? null;
    },

    async claim(employeeId, id) {
      const { numUpdatedRows } = await sql
        .updateTable(TABLE)
        .set({ claimed: true })
        .where('id', '=', id)
        .where('employee_id', '=', employeeId)
        .executeTakeFirst();
      return numUpdatedRows > 0;
    },

    async deleteUnclaimed(before) {
      await sql
        .deleteFrom(TABLE)
        .where(({ not, ref }) => not(ref('claimed')))
        .where('created_at', '<', before)
        .execute();
    },
  };
}
