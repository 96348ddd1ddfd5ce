import type { Day } from '@lerem/core/attendance/model';
import type { Revision } from '@lerem/core/attendance/revision';
import { sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import { toRow } from './punch-rows';
import type { NewPunch } from './store';

/** Writes punches and all that they change in one round trip, as a rule. */
export async function savePunches(
  sql: Sql,
  employeeId: string,
  punches: NewPunch[],
  { days, states, gone }: Revision,
): Promise<boolean> {
  if (Object.values(gone).some(keys => keys.length > 0)) {
    await raw`
      with old_segments as (
        delete from segments
        where employee_id = ${employeeId} and in_punch_id = any(${gone.inPunchIds})
      ), old_days as (
        delete from private.days
        where employee_id = ${employeeId} and date = any(${gone.dates})
      )
      delete from private.shift_states
      where employee_id = ${employeeId} and since = any(${gone.stateTimes})
    `.execute(sql);
  }

  const rowsOf = (table: string, rows: object[]) =>
    raw`${raw.raw(table)} select * from json_populate_recordset(
      null::${raw.raw(table)},
      ${JSON.stringify(rows.map(row => ({ employee_id: employeeId, ...row })))}
    )`;
  const stateRows = states.map(({ inAt, ...rest }) => ({
    in_at: inAt,
    ...rest,
  }));
  const { numAffectedRows } = await raw`
    with new_segments as (
      insert into ${rowsOf('segments', days.flatMap(segmentRows))}
      on conflict (employee_id, date, in_punch_id) do update set
        timezone = excluded.timezone, out_punch_id = excluded.out_punch_id,
        ends_at = excluded.ends_at, status = excluded.status,
        minutes = excluded.minutes, break_minutes = excluded.break_minutes,
        held = excluded.held, overlong = excluded.overlong
    ), new_days as (
      insert into ${rowsOf('private.days', days.map(dayRow))}
      on conflict (employee_id, date) do update set
        corrected = excluded.corrected, answer = excluded.answer,
        stray_punch_ids = excluded.stray_punch_ids
    ), new_states as (
      insert into ${rowsOf('private.shift_states', stateRows)}
      on conflict (employee_id, since) do update set
        state = excluded.state, in_at = excluded.in_at, date = excluded.date
    )
    insert into ${rowsOf('punches', punches.map(toRow))}
    on conflict (id) do nothing
  `.execute(sql);
  return Number(numAffectedRows) === punches.length;
}

function segmentRows({ date, timezone, segments }: Day) {
  return segments.map(segment => ({
    date,
    timezone,
    in_punch_id: segment.inPunchId,
    out_punch_id: segment.outPunchId,
    starts_at: segment.start,
    ends_at: segment.end,
    status: segment.status,
    minutes: segment.minutes,
    break_minutes: segment.breakMinutes,
    held: segment.held,
    overlong: segment.overlong,
  }));
}

function dayRow(day: Day) {
  return {
    date: day.date,
    corrected: day.corrected,
    stray_punch_ids: day.strayPunchIds,
    answer: JSON.stringify(day),
  };
}
