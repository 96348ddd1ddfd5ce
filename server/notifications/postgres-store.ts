import type { Sql } from '../database/sql';
import type { NotificationStore, StoredNotification } from './store';

export function postgresNotificationStore(sql: Sql): NotificationStore {
  const of = (employeeId: string) =>
    sql
      .selectFrom('private.notifications')
      .select([
        'id',
        'employee_id as employeeId',
        'ref_id as refId',
        'news',
        'read_at as readAt',
        'created_at as createdAt',
      ])
      .where('employee_id', '=', employeeId)
      .$castTo<StoredNotification>();
  const reading = (employeeId: string, readAt: string) =>
    sql
      .updateTable('private.notifications')
      .set({ read_at: readAt })
      .where('employee_id', '=', employeeId)
      .where('read_at', 'is', null);

  return {
    async add({ employeeId, refId, news, createdAt }) {
      await sql
        .insertInto('private.notifications')
        .values({
          employee_id: employeeId,
          ref_id: refId,
          news: JSON.stringify(news),
          created_at: createdAt,
        })
        .execute();
    },

    page(employeeId, { cursor, limit }) {
      const own = of(employeeId);
      const rest = cursor
        ? own.where(
            'position',
            '<',
            own.clearSelect().select('position').where('id', '=', cursor),
          )
        : own;
      return rest.orderBy('position', 'desc').limit(limit).execute();
    },

    unread: (employeeId, limit) =>
      of(employeeId)
        .where('read_at', 'is', null)
        .orderBy('position', 'desc')
        .limit(limit)
        .execute(),

    async unreadCount(employeeId) {
      const { count } = await sql
        .selectFrom('private.notifications')
        .select(sql.fn.countAll<number>().as('count'))
        .where('employee_id', '=', employeeId)
        .where('read_at', 'is', null)
        .executeTakeFirstOrThrow();
      return count;
    },

    async markRead(employeeId, id, readAt) {
      const { numUpdatedRows } = await sql
        .updateTable('private.notifications')
        .set(({ fn, val }) => ({
          read_at: fn.coalesce('read_at', val(readAt)),
        }))
        .where('employee_id', '=', employeeId)
        .where('id', '=', id)
        .executeTakeFirst();
      return numUpdatedRows > 0;
    },

    async markReadAbout(employeeId, refId, readAt) {
      await reading(employeeId, readAt).where('ref_id', '=', refId).execute();
    },

    async markAllRead(employeeId, readAt) {
      await reading(employeeId, readAt).execute();
    },
  };
}
