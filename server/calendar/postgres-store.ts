import type { Calendar } from '@lerem/core/api/calendar';
import type { DateRange } from '@lerem/core/time/dates';
import { sql as raw } from 'kysely';
import { isoText } from '../database/json';
import type { Sql } from '../database/sql';
import type { CalendarStore } from './store';

export function postgresCalendarStore(sql: Sql): CalendarStore {
  return {
    async between({ id }, range) {
      const { rows } = await raw<Calendar>`
        select ${calendarColumns(range)} from (select ${id}::uuid as id) e
      `.execute(sql);
      return rows[0] as Calendar;
    },

    async ofEach(employees, range) {
      const { rows } = await raw<Calendar>`
        select ${calendarColumns(range)}
        from unnest(${employees.map(({ id }) => id)}::uuid[])
          with ordinality e (id, place)
        order by e.place
      `.execute(sql);
      return rows;
    },
  };
}

/** A `Calendar`, for the employee named `e`. */
function calendarColumns({ from, to }: DateRange) {
  return raw`(
    select coalesce(json_agg(shift order by "startsAt"), '[]') from (
      select id, site_id as "siteId", date,
        (select name from sites where id = site_id) as "siteName",
        left(start_time::text, 5) as "startTime",
        left(end_time::text, 5) as "endTime",
        ${raw.raw(isoText('starts_at'))} as "startsAt",
        ${raw.raw(isoText('ends_at'))} as "endsAt"
      from shift_assignments
      where employee_id = e.id and date between ${from} and ${to}
    ) shift
  ) as shifts, (
    select coalesce(json_agg(holiday order by date), '[]') from (
      select date, name from holidays where date between ${from} and ${to}
    ) holiday
  ) as holidays, (
    select coalesce(json_agg(leave order by date), '[]') from (
      select date, id as "requestId", half_day as "halfDay",
        (select name from leave_types where id = leave_type_id) as "typeName"
      from leave_requests, lateral (
        select unnest(charged_dates) as date
        union select date from shift_assignments shift
        where employee_id = e.id and date between start_date and end_date
          and not exists (select from holidays where date = shift.date)
      ) day
      where employee_id = e.id and status = 'approved'
        and end_date >= ${from} and date between ${from} and ${to}
    ) leave
  ) as leave`;
}
