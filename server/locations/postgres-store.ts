import type { LocationPoint } from '@lerem/core/api/attendance';
import type { SharedPoint } from '@lerem/core/attendance/sharing';
import { sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import type { LocationStore } from './store';

/** Few enough that each deletion is a short transaction. */
const EMPLOYEES_AT_ONCE = 25;
/** More than a whole day of driving records, and few enough to hold in memory. */
const MAX_POINTS_READ = 50_000;
const NO_ID = '00000000-0000-0000-0000-000000000000';

export function postgresLocationStore(sql: Sql): LocationStore {
  return {
    async add(employeeId, points) {
      // Checked ids, instants and numbers need none of the driver's quoting.
      const all = (field: keyof LocationPoint) =>
        `{${points.map(point => point[field]).join()}}`;
      await raw`
        insert into private.location_points
          (employee_id, shared_with, id, recorded_at, lat, lng, accuracy_m)
        select ${employeeId}, (
          select manager.id from employees e
          join employees manager on manager.id = e.manager_id
          where e.id = ${employeeId} and manager.active and manager.is_manager
        ),
          unnest(${all('id')}::uuid[]), unnest(${all('recordedAt')}::timestamptz[]),
          unnest(${all('lat')}::float8[]), unnest(${all('lng')}::float8[]),
          unnest(${all('accuracyM')}::float8[])
        on conflict do nothing
      `.execute(sql);
    },

    async shared(employeeId, { from, to }) {
      const { rows } = await raw<SharedPoint>`
        select recorded_at as "recordedAt",
          (select name from employees where id = shared_with) as "managerName"
        from private.location_points
        where employee_id = ${employeeId} and recorded_at between ${from} and ${to}
        order by recorded_at limit ${raw.lit(MAX_POINTS_READ)}
      `.execute(sql);
      return rows;
    },

    async deleteBefore(instant, cursor) {
      const { rows } = await raw<{ id: string }>`
        with page as (
          select id from employees where id > ${cursor ?? NO_ID}
          order by id limit ${raw.lit(EMPLOYEES_AT_ONCE)}
        ), old as (
          delete from private.location_points
          where employee_id = any(array(select id from page))
            and recorded_at < ${instant}
        )
        select id from page order by id desc limit 1
      `.execute(sql);
      return rows[0]?.id ?? null;
    },
  };
}
