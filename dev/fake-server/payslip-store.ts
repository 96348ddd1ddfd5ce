import type { PayslipStore } from '@lerem/server/payslips/store';
import type { Memory } from './memory';
import { rowsAfter } from './rows-after';

export function memoryPayslipStore({ company }: Memory): PayslipStore {
  const payslipsOf = (employeeId: string) =>
    company.payslips
      .filter(payslip => payslip.employeeId === employeeId)
      .sort((one, other) => other.periodMonth.localeCompare(one.periodMonth));

  return {
    listOf: async (employeeId, cursor, limit) =>
      rowsAfter(payslipsOf(employeeId), cursor, limit),

    file: async (employeeId, id) =>
      payslipsOf(employeeId).find(payslip => payslip.id === id) ?? null,
  };
}
