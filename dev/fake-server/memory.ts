import type { LocalName } from '@lerem/core/api/fields';
import type { Payslip } from '@lerem/core/api/payslips';
import type { Site } from '@lerem/core/geo/geofence';
import type { Stores } from '@lerem/server/database/database';
import type { Employee } from '@lerem/server/employees/store';
import type { NewBalance, NewShift } from '../company/hr-console';

export interface EmployeeRow extends Employee {
  authSubject: string | null;
  siteIds: string[];
}

interface PayslipRow extends Payslip {
  pdf: Buffer;
}

/** HR's tables. */
interface MemoryCompany {
  employees: EmployeeRow[];
  sites: Site[];
  shifts: (NewShift & { id: string })[];
  holidays: { date: string; name: LocalName }[];
  leaveTypes: { id: string; name: LocalName; allowHalfDay: boolean }[];
  balances: Required<NewBalance>[];
  payslips: PayslipRow[];
}

/** What every in-memory store is handed. */
export interface Memory {
  company: MemoryCompany;
  /** By employee. */
  punchVersions: Map<string, number>;
  /** For joins. Read it when called: it is not there while stores are built. */
  readonly stores: Stores;
}

export function createMemoryCompany(): MemoryCompany {
  return {
    employees: [],
    sites: [],
    shifts: [],
    holidays: [],
    leaveTypes: [],
    balances: [],
    payslips: [],
  };
}
