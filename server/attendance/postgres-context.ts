import { toIso } from '@lerem/core/time/units';
import { bearerStatement } from '../auth/postgres-bearer';
import { jsonRows } from '../database/json';
import { statement, type Sql } from '../database/sql';
import { fromRows, punchRows, type PunchRow } from './punch-rows';
import {
  FIRST_MARGIN,
  LATEST_FACES,
  type AttendanceStore,
  type Context,
  type LatestContext,
  type Timeline,
} from './store';

// A value in a subquery is hidden from the planner, which then keeps one plan.
const [FROM, TO] = ['(select $2::timestamptz)', '(select $3::timestamptz)'];
const IDS = 'any((select $5::uuid[])::uuid[])';
const OWN = 'select * from punches where employee_id = $1 and device_time';

const versionOf = (employee: string) => `
  coalesce((select version from private.punch_versions where employee_id = ${employee}), 0)`;
const statesOf = (employee: string) => `
  select since, state, in_at as "inAt", date from private.shift_states
  where employee_id = ${employee}`;
const sitesOf = (employee: string) => `
  select id, name, lat, lng, radius_m as "radiusM"
  from employee_sites join sites on id = site_id where employee_id = ${employee}`;
const facesOf = (employee: string) => `
  select punch_id as "punchId", score, reused from private.face_checks
  where employee_id = ${employee}`;

export const AROUND = punchRows(`(
  (${OWN} < ${FROM} order by device_time desc limit (select $4::integer))
  union all (${OWN} between ${FROM} and ${TO})
  union all (${OWN} > ${TO} order by device_time limit (select $4::integer))
) p`);

type WithRows<T> = Omit<T, 'around'> & { around: PunchRow[] };

const readContext = statement<{ context: WithRows<Context> }>(`
  select row_to_json(context) as context from (
    select ${AROUND} as around,
      ${jsonRows(`
        select id, employee_id as "employeeId", face_status as "faceStatus",
          place_fault as "placeFault"
        from punches where id = ${IDS}`)} as known,
      ${jsonRows(sitesOf('$1'))} as sites,
      ${jsonRows(`${facesOf('$1')} and punch_id = ${IDS}`)} as faces,
      ${versionOf('$1')} as version
  ) context`);

const readLatestContext = bearerStatement<WithRows<LatestContext>>(`
  ${punchRows(`
    punches p where employee_id = caller.id
    order by device_time desc limit ${FIRST_MARGIN}`)} as around,
  ${jsonRows(sitesOf('caller.id'))} as sites,
  ${jsonRows(`${facesOf('caller.id')} order by checked_at desc limit ${LATEST_FACES}`)} as faces,
  ${versionOf('caller.id')} as version`);

const readTimeline = statement<Timeline>(`
  select ${versionOf('$1')} as version, ${jsonRows(`
    (${statesOf('$1')} and since <= ${FROM} order by since desc limit 1)
    union all (${statesOf('$1')} and since > ${FROM} and since <= ${TO})
    order by since`)} as states`);

const readLatestTimeline = bearerStatement<Timeline>(`
  ${versionOf('caller.id')} as version,
  ${jsonRows(`${statesOf('caller.id')} order by since desc limit 1`)} as states`);

function inUtc({ version, states }: Timeline): Timeline {
  return {
    version,
    states: states.map(state => ({
      ...state,
      since: toIso(state.since),
      inAt: toIso(state.inAt),
    })),
  };
}

/** What arriving punches and points are judged by, each in one round trip. */
export function contextReads(sql: Sql) {
  return {
    async contextOf(employeeId, { from, to }, margin, punchIds) {
      const parameters = [employeeId, from, to, margin, punchIds];
      const { context } = (await readContext(sql, parameters))[0]!;
      return { ...context, around: fromRows(context.around) };
    },

    async bearerWithContext(accessHash) {
      const bearer = await readLatestContext(sql, accessHash);
      return (
        bearer && {
          ...bearer,
          atHand: { ...bearer.atHand, around: fromRows(bearer.atHand.around) },
        }
      );
    },

    timeline: async (employeeId, { from, to }) =>
      inUtc((await readTimeline(sql, [employeeId, from, to]))[0]!),

    async bearerWithTimeline(accessHash) {
      const bearer = await readLatestTimeline(sql, accessHash);
      return bearer && { ...bearer, atHand: inUtc(bearer.atHand) };
    },
  } satisfies Partial<AttendanceStore>;
}
