import type { Day } from '@lerem/core/attendance/model';
import type { Revision } from '@lerem/core/attendance/revision';
import type { StateChange } from '@lerem/core/attendance/timeline';
import { CompiledQuery, sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import { toRow } from './punch-rows';
import type { NewPunch } from './store';

const insert = (table: string, rows: string) =>
  `insert into ${table} select * from json_populate_recordset(null::${table}, ${rows})`;

const SAVE = `
  with new_segments as (
    ${insert('segments', '$2')}
    on conflict (employee_id, date, in_punch_id) do update set
      timezone = excluded.timezone, out_punch_id = excluded.out_punch_id,
      ends_at = excluded.ends_at, status = excluded.status,
      minutes = excluded.minutes, break_minutes = excluded.break_minutes,
      held = excluded.held, overlong = excluded.overlong
  ), new_days as (
    ${insert('private.days', '$3')}
    on conflict (employee_id, date) do update set
      corrected = excluded.corrected, answer = excluded.answer,
      stray_punch_ids = excluded.stray_punch_ids
  ), new_states as (
    ${insert('private.shift_states', '$4')}
    on conflict (employee_id, since) do update set
      state = excluded.state, in_at = excluded.in_at, date = excluded.date
  )
  ${insert('punches', '$1')} on conflict (id) do nothing`;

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

  const tables = [
    punches.map(toRow),
    days.flatMap(day => segmentRows(employeeId, day)),
    days.map(day => dayRow(employeeId, day)),
    states.map(state => stateRow(employeeId, state)),
  ];
  const { numAffectedRows } = await sql.executeQuery(
    CompiledQuery.raw(
      SAVE,
      tables.map(rows => JSON.stringify(rows)),
    ),
  );
  return Number(numAffectedRows) === punches.length;
}

function segmentRows(employeeId: string, { date, timezone, segments }: Day) {
  return segments.map(segment => ({
    employee_id: employeeId,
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

function stateRow(
  employeeId: string,
  { since, state, inAt, date }: StateChange,
) {
  return { employee_id: employeeId, since, state, in_at: inAt, date };
}

function dayRow(employeeId: string, day: Day) {
  return {
    employee_id: employeeId,
    date: day.date,
    corrected: day.corrected,
    stray_punch_ids: day.strayPunchIds,
    answer: JSON.stringify(day),
  };
}
