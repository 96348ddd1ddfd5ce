import type { Decidable } from '@lerem/core/api/decisions';
import { sql as raw, type RawBuilder } from 'kysely';
import type { Sql } from '../database/sql';
import type { DecidableStore } from './store';

type Fragment = RawBuilder<unknown>;

export interface RequestTable {
  name: 'leave_requests' | 'general_requests';
  /** The fields that only this kind has, from its row `r`. */
  columns: Fragment;
}

/** `clauses` follow `from`; in them, `r` is the request and `e` its employee. */
export async function selectRequests<Request extends Decidable>(
  sql: Sql,
  { name, columns }: RequestTable,
  clauses: Fragment,
): Promise<Request[]> {
  const { rows } = await raw<Request>`
    select r.id, r.employee_id as "employeeId", e.name as "employeeName",
      r.status, r.decider_id as "deciderId",
      (select name from employees where id = r.decider_id) as "deciderName",
      r.comment, r.attachment_id as "attachmentId",
      r.created_at as "createdAt", r.decided_at as "decidedAt", ${columns}
    from ${raw.table(name)} r join employees e on e.id = r.employee_id
    ${clauses}`.execute(sql);
  return rows;
}

export function reportsTo(managerId: string): Fragment {
  return raw`e.manager_id = ${managerId} and e.id <> e.manager_id`;
}

export function postgresDecidableStore<Request extends Decidable>(
  sql: Sql,
  table: RequestTable,
): Omit<DecidableStore<Request>, 'add'> {
  const select = (clauses: Fragment) =>
    selectRequests<Request>(sql, table, clauses);

  return {
    byId: async id => (await select(raw`where r.id = ${id}`))[0] ?? null,

    listOf(employeeId, cursor, limit) {
      const older = raw`and (r.created_at, r.id) < (
        select created_at, id from ${raw.table(table.name)}
        where id = ${cursor} and employee_id = ${employeeId})`;
      return select(raw`
        where r.employee_id = ${employeeId} ${cursor ? older : raw``}
        order by r.created_at desc, r.id desc limit ${raw.lit(limit)}`);
    },

    pendingFor(managerId, after, limit) {
      const newer = after
        ? raw`and (r.created_at, r.id) > (${after.createdAt}, ${after.id})`
        : raw``;
      return select(raw`
        where ${reportsTo(managerId)} and r.status = 'pending' ${newer}
        order by r.created_at, r.id limit ${raw.lit(limit)}`);
    },

    async countPendingFor(managerId) {
      const { rows } = await raw<{ count: number }>`
        select count(*)
        from ${raw.table(table.name)} r join employees e on e.id = r.employee_id
        where ${reportsTo(managerId)} and r.status = 'pending'`.execute(sql);
      return rows[0]?.count ?? 0;
    },

    decidedBy: (managerId, since, limit) =>
      select(raw`
        where r.decider_id = ${managerId} and r.decided_at >= ${since}
          and ${reportsTo(managerId)}
        order by r.decided_at desc limit ${raw.lit(limit)}`),

    async close(id, { status, deciderId, comment, decidedAt }) {
      await sql
        .updateTable(table.name)
        .set({ status, decider_id: deciderId, comment, decided_at: decidedAt })
        .where('id', '=', id)
        .execute();
    },
  };
}
