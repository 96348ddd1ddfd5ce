import { subtractDays } from '@lerem/core/leave/balance';
import { overlaps } from '@lerem/core/leave/quote';
import type { DateRange } from '@lerem/core/time/dates';
import type { LeaveStore, StoredLeave } from '@lerem/server/leave/store';
import { memoryDecidables } from './decidable-store';
import type { Memory } from './memory';

function takenIn(requests: StoredLeave[], { from, to }: DateRange) {
  return requests.filter(
    request =>
      ['pending', 'approved'].includes(request.status) &&
      overlaps(request, { startDate: from, endDate: to }),
  );
}

export function memoryLeaveStore(memory: Memory): LeaveStore {
  const { company } = memory;
  const { store, ofEmployee, ofTeam } = memoryDecidables<StoredLeave>(memory);
  const isActive = (id: string) =>
    company.employees.some(row => row.id === id && row.active);
  const balancesOf = (employeeId: string, leaveTypeId: string) =>
    company.balances.filter(
      row => row.employeeId === employeeId && row.leaveTypeId === leaveTypeId,
    );

  return {
    ...store,

    pendingOf: async employeeId =>
      ofEmployee(employeeId).filter(({ status }) => status === 'pending'),

    takenBy: async (employeeId, range) =>
      takenIn(ofEmployee(employeeId), range),

    takenInTeam: async (managerId, range) =>
      takenIn(ofTeam(managerId), range)
        .filter(({ employeeId }) => isActive(employeeId))
        .sort(
          (one, other) =>
            one.startDate.localeCompare(other.startDate) ||
            one.employeeName.localeCompare(other.employeeName),
        ),

    type: async id => company.leaveTypes.find(type => type.id === id) ?? null,

    entitlements: async (employeeId, fromYear) =>
      company.leaveTypes
        .flatMap(({ id, name, allowHalfDay }) =>
          balancesOf(employeeId, id).map(row => ({
            ...row,
            typeName: name,
            allowHalfDay,
          })),
        )
        .filter(({ year }) => year >= fromYear)
        .sort(
          (one, other) =>
            one.year - other.year ||
            other.entitledDays - one.entitledDays ||
            one.leaveTypeId.localeCompare(other.leaveTypeId),
        ),

    async addUsedDays(employeeId, leaveTypeId, { year, days }) {
      const balance = balancesOf(employeeId, leaveTypeId).find(
        row => row.year === year,
      );
      if (balance) {
        balance.usedDays = Math.max(subtractDays(balance.usedDays, -days), 0);
      }
    },

    async latestShiftDates(employeeId, limit) {
      const dates = company.shifts
        .filter(shift => shift.employeeId === employeeId)
        .map(({ date }) => date);
      return [...new Set(dates)].sort().reverse().slice(0, limit);
    },
  };
}
