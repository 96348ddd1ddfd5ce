import { toIso } from '@lerem/core/time/units';
import { CompiledQuery, sql as raw } from 'kysely';
import { jsonRows } from '../database/json';
import { statement, type Sql } from '../database/sql';
import { savePunches } from './postgres-save';
import { fromRows, punchRows, type PunchRow } from './punch-rows';
import type { AttendanceStore, Context, Timeline } from './store';

const DAYS_AS_JSON = raw.raw(
  `concat('[', string_agg(answer, ',' order by date), ']')`,
);

// A value in a subquery is hidden from the planner, which then keeps one plan.
const [FROM, TO] = ['(select $2::timestamptz)', '(select $3::timestamptz)'];
const IDS = 'any((select $5::uuid[])::uuid[])';
const OWN = 'select * from punches where employee_id = $1 and device_time';

const VERSION =
  'coalesce((select version from private.punch_versions where employee_id = $1), 0)';
const STATES = `
  select since, state, in_at as "inAt", date from private.shift_states
  where employee_id = $1`;

const AROUND = punchRows(`(
  (${OWN} < ${FROM} order by device_time desc limit (select $4::integer))
  union all (${OWN} between ${FROM} and ${TO})
  union all (${OWN} > ${TO} order by device_time limit (select $4::integer))
) p`);

const readContext = statement<{
  context: Omit<Context, 'around'> & { around: PunchRow[] };
}>(`
  select row_to_json(context) as context from (
    select ${AROUND} as around,
      ${jsonRows(`
        select id, employee_id as "employeeId", face_status as "faceStatus",
          place_fault as "placeFault"
        from punches where id = ${IDS}`)} as known,
      ${jsonRows(`
        select id, name, lat, lng, radius_m as "radiusM"
        from employee_sites join sites on id = site_id where employee_id = $1`)} as sites,
      ${jsonRows(`
        select punch_id as "punchId", score, reused from private.face_checks
        where employee_id = $1 and punch_id = ${IDS}`)} as faces,
      ${VERSION} as version
  ) context`);

const readTimeline = statement<Timeline>(`
  select ${VERSION} as version, ${jsonRows(`
    (${STATES} and since <= ${FROM} order by since desc limit 1)
    union all (${STATES} and since > ${FROM} and since <= ${TO})
    order by since`)} as states`);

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

    async contextOf(employeeId, { from, to }, margin, punchIds) {
      const parameters = [employeeId, from, to, margin, punchIds];
      const { context } = (await readContext(sql, parameters))[0]!;
      return { ...context, around: fromRows(context.around) };
    },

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

    async timeline(employeeId, { from, to }) {
      const { states, version } = (
        await readTimeline(sql, [employeeId, from, to])
      )[0]!;
      return {
        version,
        states: states.map(state => ({
          ...state,
          since: toIso(state.since),
          inAt: toIso(state.inAt),
        })),
      };
    },
  };
}
