import { isoText } from '../database/json';
import { statement, type Sql } from '../database/sql';
import type { TeamMember, TeamStore } from './store';

/** A probe compares every match on its index page, so a narrow one goes first. */
function latest(rows: string, time: string, likelyWithin: string): string {
  const recent = `${time} > (select $2::timestamptz - interval '${likelyWithin}')`;
  return `(
    (${rows} and ${recent} order by ${time} desc limit 1)
    union all (${rows} order by ${time} desc limit 1)
    limit 1)`;
}

const STATES = `
  select state, in_at from private.shift_states
  where employee_id = e.id and since <= (select $2::timestamptz)`;
const POINTS = `
  select lat, lng, accuracy_m, recorded_at from private.location_points
  where employee_id = e.id and state <> 'off'`;

/** Each report `e` of $1, with their state at $2 and its segment's latest point. */
const FROM_REPORTS = `
  from employees e
  left join lateral ${latest(STATES, 'since', '1 day')} present on true
  left join lateral ${latest(POINTS, 'recorded_at', '10 minutes')} point on recorded_at >= in_at
  where e.manager_id = $1 and e.id <> e.manager_id and e.active`;

const readMembers = statement<TeamMember>(`
  select e.id, e.name, e.timezone, (
    select json_build_object(
      'lat', lat, 'lng', lng, 'accuracyM', accuracy_m, 'recordedAt', ${isoText('recorded_at')})
    where recorded_at is not null
  ) as point, (
    select coalesce(json_agg(site), '[]') from (
      select id, name, lat, lng, radius_m as "radiusM" from sites
      where id = any(array(select site_id from employee_sites where employee_id = e.id))
    ) site
  ) as sites
  ${FROM_REPORTS} order by e.name, e.id`);

// Every open map asks again and again, and `json_agg` would cost a quarter more.
const readLocated = statement<{ members: string }>(`
  select concat('[', string_agg(
    '{"employeeId":"' || e.id || '","name":' || to_json(e.name) || ',"state":"' || state || '","point":'
    || coalesce('{"lat":' || lat || ',"lng":' || lng || ',"recordedAt":"' || ${isoText('recorded_at')} || '"}', 'null')
    || '}', ',' order by e.name, e.id
  ), ']') as members
  ${FROM_REPORTS} and state <> 'off'`);

export function postgresTeamStore(sql: Sql): TeamStore {
  return {
    members: (managerId, at) => readMembers(sql, [managerId, at]),
    located: async (managerId, at) =>
      (await readLocated(sql, [managerId, at]))[0]!.members,
  };
}
