import type { Payslip } from '@lerem/core/api/payslips';

export interface PayslipStore {
  /** The latest month first, from after the employee's payslip `cursor`. */
  listOf(
    employeeId: string,
    cursor: string | undefined,
    limit: number,
  ): Promise<Payslip[]>;
  file(
    employeeId: string,
    id: string,
  ): Promise<{ periodMonth: string; pdf: Buffer } | null>;
}
