import type { Language, LocalName } from '@lerem/core/api/fields';
import type { Site } from '@lerem/core/geo/geofence';
import type { Stores } from '@lerem/server/database/database';
import type { NewBalance, NewShift } from '../company/hr-console';

export interface EmployeeRow {
  id: string;
  name: string;
  email: string;
  timezone: string;
  language: Language;
  managerId: string | null;
  isManager: boolean;
  active: boolean;
  authSubject: string | null;
  siteIds: string[];
}

export interface PayslipRow {
  id: string;
  employeeId: string;
  periodMonth: string;
  netPay: string;
  currency: string;
  pdf: Buffer;
  /** Starts at 1, and goes up each time that HR replaces the slip. */
  version: number;
  publishedAt: string;
}

/** HR's tables. */
export interface MemoryCompany {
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
