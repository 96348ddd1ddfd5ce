import { randomUUID } from 'node:crypto';
import { tidyEmail } from '@lerem/core/text/tidy';
import { toIso } from '@lerem/core/time/units';
import type { HrConsole } from '../company/hr-console';
import type { Memory } from './memory';

/** HR's console for the fake server. It does what the database's triggers do. */
export function memoryConsole(memory: Memory, now: () => number): HrConsole {
  const { company } = memory;
  return {
    addSite: async site => insert(company.sites, site).id,

    async updateSite(id, change) {
      Object.assign(find(company.sites, 'id', id), change);
    },

    addEmployee: async employee =>
      insert(company.employees, {
        name: employee.name,
        email: tidyEmail(employee.email),
        timezone: employee.timezone,
        language: employee.language ?? 'en',
        managerId: employee.managerId ?? null,
        isManager: employee.isManager ?? false,
        active: employee.active ?? true,
        authSubject: null,
        siteIds: employee.siteIds ?? [],
      }).id,

    async updateEmployee(id, change) {
      const employee = find(company.employees, 'id', id);
      const email = tidyEmail(change.email ?? employee.email);
      if (email !== employee.email || change.active === false) {
        employee.authSubject = null;
      }
      Object.assign(employee, change, { email });
    },

    async addShifts(shifts) {
      shifts.forEach(shift => insert(company.shifts, shift));
    },

    async addHoliday(date, name) {
      company.holidays.push({ date, name });
    },

    addLeaveType: async type => insert(company.leaveTypes, type).id,

    async setBalance(balance) {
      const row = { ...balance, usedDays: balance.usedDays ?? 0 };
      const existing = company.balances.find(
        ({ employeeId, leaveTypeId, year }) =>
          employeeId === row.employeeId &&
          leaveTypeId === row.leaveTypeId &&
          year === row.year,
      );
      if (existing) {
        existing.entitledDays = balance.entitledDays;
        existing.usedDays = balance.usedDays ?? existing.usedDays;
      } else {
        company.balances.push(row);
      }
    },

    async publishPayslip({ email, ...slip }) {
      const employeeId = find(company.employees, 'email', tidyEmail(email)).id;
      const { periodMonth } = slip;
      const publishedAt = toIso(now());
      const earlier = company.payslips.find(
        row => row.employeeId === employeeId && row.periodMonth === periodMonth,
      );
      const version = (earlier?.version ?? 0) + 1;
      const row = { ...slip, employeeId, version, publishedAt };
      const { id } = earlier
        ? Object.assign(earlier, row)
        : insert(company.payslips, row);
      await memory.stores.notifications.add({
        employeeId,
        refId: id,
        news: { kind: 'payslip_published', periodMonth, replaced: version > 1 },
        createdAt: publishedAt,
      });
    },
  };
}

function insert<Row extends { id: string }>(
  rows: Row[],
  values: Omit<Row, 'id'>,
): Row {
  const row = { ...values, id: randomUUID() as string } as Row;
  rows.push(row);
  return row;
}

function find<Row, Key extends keyof Row & string>(
  rows: Row[],
  key: Key,
  value: Row[Key] & string,
): Row {
  const row = rows.find(candidate => candidate[key] === value);
  if (!row) {
    throw new Error(`No row has the ${key} ${value}`);
  }
  return row;
}
