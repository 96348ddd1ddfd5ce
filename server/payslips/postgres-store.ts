import { sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import type { PayslipStore } from './store';

export function postgresPayslipStore(sql: Sql): PayslipStore {
  const payslipsOf = (employeeId: string) =>
    sql.selectFrom('payslips').where('employee_id', '=', employeeId);

  return {
    listOf(employeeId, cursor, limit) {
      const own = payslipsOf(employeeId);
      const rest = cursor
        ? own.where(
            'period_month',
            '<',
            own.select('period_month').where('id', '=', cursor),
          )
        : own;
      return rest
        .select([
          'id',
          'employee_id as employeeId',
          'period_month as periodMonth',
          'net_pay as netPay',
          'currency',
          'version',
          'published_at as publishedAt',
        ])
        .orderBy('period_month', 'desc')
        .limit(raw.lit(limit))
        .execute();
    },

    file: async (employeeId, id) =>
      (await payslipsOf(employeeId)
        .innerJoin('private.payslip_files', 'payslip_id', 'id')
        .select(['period_month as periodMonth', 'pdf'])
        .where('id', '=', id)
        .executeTakeFirst()) ?? null,
  };
}
