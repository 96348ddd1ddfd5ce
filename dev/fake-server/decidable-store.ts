import type { Decidable } from '@lerem/core/api/decisions';
import {
  oldestFirst,
  type DecidableStore,
} from '@lerem/server/approvals/store';
import type { Memory } from './memory';
import { rowsAfter } from './rows-after';

/** What the in-memory stores of leave and of general requests share. */
export function memoryDecidables<Request extends Decidable>({
  company,
}: Memory) {
  const rows = new Map<string, Request>();
  const employee = (id: string | null) =>
    company.employees.find(row => row.id === id);

  const withNames = (row: Request): Request => ({
    ...row,
    employeeName: employee(row.employeeId)?.name ?? row.employeeName,
    deciderName: employee(row.deciderId)?.name ?? null,
  });

  const where = (test: (row: Request) => boolean) =>
    [...rows.values()].filter(test).map(withNames).sort(oldestFirst);

  const ofEmployee = (id: string) => where(row => row.employeeId === id);

  const ofTeam = (managerId: string) =>
    where(
      ({ employeeId }) =>
        employeeId !== managerId &&
        employee(employeeId)?.managerId === managerId,
    );

  const waitingFor = (managerId: string) =>
    ofTeam(managerId).filter(({ status }) => status === 'pending');

  const store: DecidableStore<Request> = {
    async add(request) {
      if (rows.has(request.id)) {
        return false;
      }
      rows.set(request.id, request);
      return true;
    },

    async byId(id) {
      const row = rows.get(id);
      return row ? withNames(row) : null;
    },

    listOf: async (employeeId, cursor, limit) =>
      rowsAfter(ofEmployee(employeeId).reverse(), cursor, limit),

    pendingFor: async (managerId, after, limit) =>
      waitingFor(managerId)
        .filter(row => !after || oldestFirst(after, row) < 0)
        .slice(0, limit),

    countPendingFor: async managerId => waitingFor(managerId).length,

    async decidedBy(managerId, since, limit) {
      const time = (row: Request) => row.decidedAt ?? '';
      return ofTeam(managerId)
        .filter(row => row.deciderId === managerId && time(row) >= since)
        .sort((one, other) => time(other).localeCompare(time(one)))
        .slice(0, limit);
    },

    async close(id, outcome) {
      const row = rows.get(id);
      if (row) {
        rows.set(id, { ...row, ...outcome });
      }
    },
  };

  return { store, ofEmployee, ofTeam };
}
