import { CompiledQuery } from 'kysely';
import pg from 'pg';
import { postgresAttachmentStore } from '../attachments/postgres-store';
import { postgresAttendanceStore } from '../attendance/postgres-store';
import { postgresAuthStore } from '../auth/postgres-store';
import { postgresCalendarStore } from '../calendar/postgres-store';
import { postgresEmployeeStore } from '../employees/postgres-store';
import { postgresFaceStore } from '../face/postgres-store';
import { postgresLeaveStore } from '../leave/postgres-store';
import { postgresLimitStore } from '../limits/postgres-store';
import { postgresLocationStore } from '../locations/postgres-store';
import { postgresNotificationStore } from '../notifications/postgres-store';
import { postgresPasskeyStore } from '../passkeys/postgres-store';
import { postgresPayslipStore } from '../payslips/postgres-store';
import { postgresRequestStore } from '../requests/postgres-store';
import { postgresTeamStore } from '../team/postgres-store';
import type { Database, Stores } from './database';
import { listen } from './listen';
import { createSql, type Sql } from './sql';
import { createTurns } from './turns';

const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');
const PING = CompiledQuery.raw('select');

export function postgresStores(sql: Sql): Stores {
  return {
    auth: postgresAuthStore(sql),
    limits: postgresLimitStore(sql),
    passkeys: postgresPasskeyStore(sql),
    employees: postgresEmployeeStore(sql),
    notifications: postgresNotificationStore(sql),
    faces: postgresFaceStore(sql),
    attendance: postgresAttendanceStore(sql),
    locations: postgresLocationStore(sql),
    calendar: postgresCalendarStore(sql),
    team: postgresTeamStore(sql),
    leave: postgresLeaveStore(sql),
    requests: postgresRequestStore(sql),
    attachments: postgresAttachmentStore(sql),
    payslips: postgresPayslipStore(sql),
  };
}

/** Unlike Kysely's own transaction, this begins and locks in one round trip. */
export function withEmployeeLock<T>(
  sql: Sql,
  employeeId: string,
  work: (transaction: Sql) => Promise<T>,
): Promise<T> {
  const begin = CompiledQuery.raw(
    `begin; select private.lock_employee(${pg.escapeLiteral(employeeId)})`,
  );
  return sql.connection().execute(async connection => {
    try {
      await connection.executeQuery(begin);
      const result = await work(connection);
      const end = await connection.executeQuery<{ command: string }>(COMMIT);
      if (end.rows[0]?.command !== 'COMMIT') {
        throw new Error('A failed statement rolled the transaction back.');
      }
      return result;
    } catch (error) {
      await connection.executeQuery(ROLLBACK);
      throw error;
    }
  });
}

export function postgresDatabase(pool: pg.Pool): Database {
  const sql = createSql(pool);
  const stores = postgresStores(sql);
  // Waiting here, and not for the lock, one employee holds only one connection.
  const inTurn = createTurns();
  return {
    ...stores,
    attendance: {
      ...stores.attendance,
      save: (employeeId, ...change) =>
        inTurn(employeeId, () => stores.attendance.save(employeeId, ...change)),
    },
    forEmployee: (employeeId, work) =>
      inTurn(employeeId, () =>
        withEmployeeLock(sql, employeeId, transaction =>
          work(postgresStores(transaction)),
        ),
      ),
    listen: (channels, subscriber) =>
      listen(pool.options, [channels].flat(), subscriber),
    async check() {
      await sql.executeQuery(PING);
    },
  };
}
