import type { GeneralRequest } from '@lerem/core/api/requests';
import { sql as raw } from 'kysely';
import {
  postgresDecidableStore,
  selectRequests,
  type RequestTable,
} from '../approvals/postgres-store';
import type { Sql } from '../database/sql';
import type { RequestStore } from './store';

const TABLE: RequestTable = {
  name: 'general_requests',
  columns: raw`r.type, r.title, r.details, r.for_date as "forDate", r.correction`,
};

export function postgresRequestStore(sql: Sql): RequestStore {
  return {
    ...postgresDecidableStore<GeneralRequest>(sql, TABLE),

    decidedByHr: employeeId =>
      selectRequests(
        sql,
        TABLE,
        raw`where r.employee_id = ${employeeId} and r.decider_id is null
          and r.status in ('approved', 'rejected')`,
      ),

    async add(request) {
      const { numInsertedOrUpdatedRows } = await sql
        .insertInto('general_requests')
        .values({
          id: request.id,
          employee_id: request.employeeId,
          type: request.type,
          title: request.title,
          details: request.details,
          for_date: request.forDate,
          correction: request.correction && JSON.stringify(request.correction),
          attachment_id: request.attachmentId,
          created_at: request.createdAt,
        })
        .onConflict(conflict => conflict.column('id').doNothing())
        .executeTakeFirst();
      return Boolean(numInsertedOrUpdatedRows);
    },
  };
}
