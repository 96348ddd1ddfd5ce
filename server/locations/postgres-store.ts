import type { SharedPoint } from '@lerem/core/attendance/sharing';
import { sql as raw } from 'kysely';
import { statement, type Sql } from '../database/sql';
import type { LocationStore } from './store';

/** Few enough that each deletion is a short transaction. */
const EMPLOYEES_AT_ONCE = 25;
/** More than a whole day of driving records, and few enough to hold in memory. */
const MAX_POINTS_READ = 50_000;
const NO_ID = '00000000-0000-0000-0000-000000000000';

const POINT_FIELDS = ['id', 'recordedAt', 'lat', 'lng', 'accuracyM'] as const;

/** `for share` waits for a punch that is being saved, and holds the next one off. */
const addPoints = statement<{ current: boolean }>(`
  with checked as (
    select $2 = coalesce(
      (select version from private.punch_versions where employee_id = $1 for share), 0
    ) as current
  ), added as (
    insert into private.location_points
      (employee_id, shared_with, id, recorded_at, lat, lng, accuracy_m)
    select $1, (
      select id from employees
      where id = (select manager_id from employees where id = $1) and active and is_manager
    ),
      unnest($3::uuid[]), unnest($4::timestamptz[]),
      unnest($5::float8[]), unnest($6::float8[]), unnest($7::float8[])
    from checked where current
    on conflict do nothing
  )
  select current from checked`);

export function postgresLocationStore(sql: Sql): LocationStore {
  return {
    async add(employeeId, points, version) {
      // Checked ids, instants and numbers need none of the driver's quoting.
      const columns = POINT_FIELDS.map(
        field => `{${points.map(point => point[field]).join()}}`,
      );
      const [row] = await addPoints(sql, [employeeId, version, ...columns]);
      return row?.current === true;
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
