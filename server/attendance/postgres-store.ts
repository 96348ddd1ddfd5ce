import type { StateChange } from '@lerem/core/attendance/timeline';
import { sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import { savePunches } from './postgres-save';
import { fromRow, PUNCH_COLUMNS, type PunchRow } from './punch-rows';
import type { AttendanceStore } from './store';

const DAYS_AS_JSON = raw.raw(
  `concat('[', string_agg(answer, ',' order by date), ']')`,
);

export function postgresAttendanceStore(sql: Sql): AttendanceStore {
  return {
    async punches(ids) {
      // The subquery hides the list's length, so that one plan serves all.
      const { rows } = await raw<PunchRow>`
        select ${PUNCH_COLUMNS} from punches p
        where p.id = any((select ${ids}::uuid[])::uuid[])
      `.execute(sql);
      return rows.map(fromRow);
    },

    async proposedBy(requestId) {
      const { rows } = await raw<PunchRow>`
        select ${PUNCH_COLUMNS} from punches p where p.request_id = ${requestId}
      `.execute(sql);
      return rows.map(fromRow);
    },

    async punchesAround(employeeId, { from, to }, margin) {
      const own = raw`select * from punches where employee_id = ${employeeId}`;
      const { rows } = await raw<PunchRow>`
        select ${PUNCH_COLUMNS} from (
          (${own} and device_time < ${from}
            order by device_time desc limit ${raw.lit(margin)})
          union all (${own} and device_time between ${from} and ${to})
          union all (${own} and device_time > ${to}
            order by device_time limit ${raw.lit(margin)})
        ) p
        order by p.device_time
      `.execute(sql);
      return rows.map(fromRow);
    },

    save: (employeeId, punches, revision) =>
      savePunches(sql, employeeId, punches, revision),

    async setReview(punchId, { outcome, by, note, at }) {
      const review = { outcome, reviewed_by: by, note, reviewed_at: at };
      await sql
        .insertInto('punch_reviews')
        .values({ punch_id: punchId, ...review })
        .onConflict(conflict => conflict.column('punch_id').doUpdateSet(review))
        .execute();
    },

    async withdraw(punchIds, requestId) {
      await raw`
        insert into withdrawn_punches (punch_id, request_id)
        select unnest(${punchIds}::uuid[]), ${requestId}
        on conflict do nothing
      `.execute(sql);
    },

    async withdrawnBy(requestId) {
      const rows = await sql
        .selectFrom('withdrawn_punches')
        .select('punch_id')
        .where('request_id', '=', requestId)
        .execute();
      return rows.map(row => row.punch_id);
    },

    async days(employeeId, { from, to }) {
      const { rows } = await raw<{ days: string }>`
        select ${DAYS_AS_JSON} as days from private.days
        where employee_id = ${employeeId} and date between ${from} and ${to}
      `.execute(sql);
      return rows[0]?.days ?? '[]';
    },

    async recentDays(employees, at) {
      const { rows } = await raw<{ days: string }>`
        select (
          select ${DAYS_AS_JSON} from (
            select date, answer from private.days
            where employee_id = e.id and date >= e.first
            union all
            select date, answer from private.days
            where employee_id = e.id and date < e.first and date = (
              select date from private.shift_states
              where employee_id = e.id and since <= ${at}
              order by since desc limit 1
            )
          ) recent
        ) as days
        from rows from (
          json_to_recordset(${JSON.stringify(employees)}) as (id uuid, "from" date)
        ) with ordinality e (id, first, place)
        order by e.place
      `.execute(sql);
      return rows.map(row => row.days);
    },

    async states(employeeId, { from, to }) {
      const own = raw`
        select since, state, in_at as "inAt", date from private.shift_states
        where employee_id = ${employeeId}`;
      const { rows } = await raw<StateChange>`
        (${own} and since <= ${from} order by since desc limit 1)
        union all (${own} and since > ${from} and since <= ${to})
        order by since
      `.execute(sql);
      return rows;
    },
  };
}
