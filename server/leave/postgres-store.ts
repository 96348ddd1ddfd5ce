import type { LocalName } from '@lerem/core/api/fields';
import type { DateRange } from '@lerem/core/time/dates';
import { sql as raw, type RawBuilder } from 'kysely';
import {
  postgresDecidableStore,
  reportsTo,
  selectRequests,
  type RequestTable,
} from '../approvals/postgres-store';
import type { Sql } from '../database/sql';
import type { LeaveStore, LeaveType, StoredLeave } from './store';

const TABLE: RequestTable = {
  name: 'leave_requests',
  columns: raw`
    r.leave_type_id as "leaveTypeId",
    (select name from leave_types where id = r.leave_type_id) as "typeName",
    r.start_date as "startDate", r.end_date as "endDate", r.half_day as "halfDay",
    r.days::float8, r.charged_dates as "chargedDates", r.reason`,
};

const takenIn = ({ from, to }: DateRange) => raw`
  r.status in ('pending', 'approved')
  and r.end_date >= ${from} and r.start_date <= ${to}`;

export function postgresLeaveStore(sql: Sql): LeaveStore {
  const select = (clauses: RawBuilder<unknown>) =>
    selectRequests<StoredLeave>(sql, TABLE, clauses);

  return {
    ...postgresDecidableStore<StoredLeave>(sql, TABLE),

    async add(request) {
      const { numInsertedOrUpdatedRows } = await sql
        .insertInto('leave_requests')
        .values({
          id: request.id,
          employee_id: request.employeeId,
          leave_type_id: request.leaveTypeId,
          start_date: request.startDate,
          end_date: request.endDate,
          half_day: request.halfDay,
          days: String(request.days),
          charged_dates: request.chargedDates,
          reason: request.reason,
          attachment_id: request.attachmentId,
          created_at: request.createdAt,
        })
        .onConflict(conflict => conflict.column('id').doNothing())
        .executeTakeFirst();
      return Boolean(numInsertedOrUpdatedRows);
    },

    pendingOf: employeeId =>
      select(raw`where r.employee_id = ${employeeId} and r.status = 'pending'`),

    takenBy: (employeeId, range) =>
      select(raw`where r.employee_id = ${employeeId} and ${takenIn(range)}`),

    takenInTeam: (managerId, range) =>
      select(raw`
        where ${reportsTo(managerId)} and e.active and ${takenIn(range)}
        order by r.start_date, e.name`),

    type: async id =>
      (await sql
        .selectFrom('leave_types')
        .select(['name', 'allow_half_day as allowHalfDay'])
        .where('id', '=', id)
        .$castTo<LeaveType>()
        .executeTakeFirst()) ?? null,

    entitlements: (employeeId, fromYear) =>
      sql
        .selectFrom('leave_balances')
        .innerJoin('leave_types', 'leave_types.id', 'leave_type_id')
        .select([
          'leave_type_id as leaveTypeId',
          raw<LocalName>`name`.as('typeName'),
          'allow_half_day as allowHalfDay',
          'year',
          raw<number>`entitled_days::float8`.as('entitledDays'),
          raw<number>`used_days::float8`.as('usedDays'),
        ])
        .where('employee_id', '=', employeeId)
        .where('year', '>=', fromYear)
        .orderBy('year')
        .orderBy('entitled_days', 'desc')
        .orderBy('leave_type_id')
        .execute(),

    async addUsedDays(employeeId, leaveTypeId, { year, days }) {
      await sql
        .updateTable('leave_balances')
        .set({ used_days: raw`greatest(used_days + ${days}, 0)` })
        .where('employee_id', '=', employeeId)
        .where('leave_type_id', '=', leaveTypeId)
        .where('year', '=', year)
        .execute();
    },

    async latestShiftDates(employeeId, limit) {
      const rows = await sql
        .selectFrom('shift_assignments')
        .select('date')
        .distinct()
        .where('employee_id', '=', employeeId)
        .orderBy('date', 'desc')
        .limit(raw.lit(limit))
        .execute();
      return rows.map(({ date }) => date);
    },
  };
}
