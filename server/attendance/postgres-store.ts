import { CompiledQuery, sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import { AROUND, contextReads } from './postgres-context';
import { savePunches } from './postgres-save';
import { fromRows, punchRows, type PunchRow } from './punch-rows';
import type { AttendanceStore } from './store';

const DAYS_AS_JSON = raw.raw(
  `concat('[', string_agg(answer, ',' order by date), ']')`,
);

export function postgresAttendanceStore(sql: Sql): AttendanceStore {
  async function readPunches(json: string, parameters: unknown[]) {
    const { rows } = await sql.executeQuery<{ punches: PunchRow[] }>(
      CompiledQuery.raw(`select ${json} as punches`, parameters),
    );
    return rows.flatMap(({ punches }) => fromRows(punches));
  }

  return {
    punches: ids =>
      readPunches(punchRows('punches p where id = any($1)'), [ids]),

    proposedBy: requestId =>
      readPunches(punchRows('punches p where request_id = $1'), [requestId]),

    punchesAround: (employeeId, { from, to }, margin) =>
      readPunches(AROUND, [employeeId, from, to, margin]),

    ...contextReads(sql),

    save: (...change) => savePunches(sql, ...change),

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
  };
}
