import type { Language, LocalName } from '@lerem/core/api/fields';
import type { Site } from '@lerem/core/geo/geofence';

export interface NewEmployee {
  name: string;
  email: string;
  timezone: string;
  siteIds?: string[];
  managerId?: string | null;
  isManager?: boolean;
  active?: boolean;
  language?: Language;
}

export interface NewShift {
  employeeId: string;
  siteId: string;
  date: string;
  startTime: string;
  endTime: string;
}

export interface NewBalance {
  employeeId: string;
  leaveTypeId: string;
  year: number;
  entitledDays: number;
  usedDays?: number;
}

export interface NewPayslip {
  email: string;
  periodMonth: string;
  netPay: string;
  currency: string;
  pdf: Buffer;
}

/** What HR sets up, on PostgreSQL or the fake server. Adding gives the new id. */
export interface HrConsole {
  addSite(site: Omit<Site, 'id'>): Promise<string>;
  updateSite(id: string, change: Partial<Omit<Site, 'id'>>): Promise<void>;
  addEmployee(employee: NewEmployee): Promise<string>;
  updateEmployee(
    id: string,
    change: Partial<Omit<NewEmployee, 'siteIds'>>,
  ): Promise<void>;
  addShifts(shifts: NewShift[]): Promise<void>;
  addHoliday(date: string, name: LocalName): Promise<void>;
  addLeaveType(type: {
    name: LocalName;
    allowHalfDay: boolean;
  }): Promise<string>;
  setBalance(balance: NewBalance): Promise<void>;
  publishPayslip(payslip: NewPayslip): Promise<void>;
}
