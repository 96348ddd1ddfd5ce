import type { Day } from '@lerem/core/attendance/model';
import type { Revision, SegmentLine } from '@lerem/core/attendance/revision';
import type { StateChange } from '@lerem/core/attendance/timeline';
import { toIso } from '@lerem/core/time/units';
import pg from 'pg';
import { statement, type Sql } from '../database/sql';
import { toRow } from './punch-rows';
import type { NewPunch } from './store';

const UNIQUE_VIOLATION = '23505';

const save = statement<{ saved: boolean }>(
  'select private.save_punches($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) as saved',
);

/** PostgreSQL reads `Infinity` and `-Infinity` as instants. */
const bound = (ms: number) => (Number.isFinite(ms) ? toIso(ms) : String(ms));

export async function savePunches(
  sql: Sql,
  employeeId: string,
  punches: NewPunch[],
  { days, segments, states, gone, madePrivate }: Revision,
  version?: number,
): Promise<boolean> {
  const tables = [
    punches.map(toRow),
    segments.map(segment => segmentRow(employeeId, segment)),
    days.map(day => dayRow(employeeId, day)),
    states.map(state => stateRow(employeeId, state)),
  ];
  try {
    const [row] = await save(sql, [
      employeeId,
      version,
      ...tables.map(rows => JSON.stringify(rows)),
      gone.inPunchIds,
      gone.dates,
      gone.stateTimes,
      madePrivate.map(({ from, until }) => `[${bound(from)},${bound(until)})`),
    ]);
    return row?.saved === true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
      return false;
    }
    throw error;
  }
}

function segmentRow(employeeId: string, segment: SegmentLine) {
  return {
    employee_id: employeeId,
    date: segment.date,
    timezone: segment.timezone,
    in_punch_id: segment.inPunchId,
    out_punch_id: segment.outPunchId,
    starts_at: segment.start,
    ends_at: segment.end,
    status: segment.status,
    minutes: segment.minutes,
    break_minutes: segment.breakMinutes,
    held: segment.held,
    overlong: segment.overlong,
  };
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
    answer: day,
  };
}
