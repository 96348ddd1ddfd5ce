import { DAY, toIso, toMs } from '@lerem/core/time/units';
import { sql as raw } from 'kysely';
import { isoText } from '../database/json';
import type { Sql } from '../database/sql';
import type { TeamMember, TeamStore } from './store';

export function postgresTeamStore(sql: Sql): TeamStore {
  return {
    async members(managerId, at) {
      const { rows } = await raw<TeamMember>`
        select e.id, e.name, e.timezone, to_json(point) as point, (
          select coalesce(json_agg(site), '[]') from (
            select id, name, lat, lng, radius_m as "radiusM" from sites
            where id = any(array(
              select site_id from employee_sites where employee_id = e.id
            ))
          ) site
        ) as sites
        ${fromReports(managerId, at, 'lat, lng, accuracy_m as "accuracyM"')}
        order by e.name, e.id
      `.execute(sql);
      return rows;
    },

    async located(managerId, at) {
      const { rows } = await raw<{ members: string | null }>`
        select json_agg(member)::text as members from (
          select e.id as "employeeId", e.name, present.state, point
          ${fromReports(managerId, at, 'lat, lng')} and present.state <> 'off'
          order by e.name, e.id
        ) member
      `.execute(sql);
      return rows[0]?.members ?? '[]';
    },
  };
}

/** Each report `e`, with their `present` state and latest `point`: two index probes. */
function fromReports(managerId: string, at: string, pointColumns: string) {
  const states = raw`
    select state, in_at from private.shift_states
    where employee_id = e.id and since <= ${at}`;
  // A probe compares every match on its index page, so a narrow one goes first.
  return raw`
    from employees e
    left join lateral (
      (${states} and since > ${toIso(toMs(at) - DAY)} order by since desc limit 1)
      union all (${states} order by since desc limit 1)
      limit 1
    ) present on true
    left join lateral (
      select ${raw.raw(pointColumns)}, ${isoText('recorded_at')} as "recordedAt"
      from private.location_points
      where employee_id = e.id and present.state <> 'off'
        and recorded_at >= present.in_at
      order by recorded_at desc limit 1
    ) point on true
    where e.manager_id = ${managerId} and e.id <> e.manager_id and e.active`;
}
