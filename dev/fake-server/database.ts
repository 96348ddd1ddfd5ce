import { EventEmitter } from 'node:events';
import type { Database, Stores } from '@lerem/server/database/database';
import { createTurns } from '@lerem/server/database/turns';
import type { HrConsole } from '../company/hr-console';
import { memoryAttachmentStore } from './attachment-store';
import { memoryAttendanceStore } from './attendance-store';
import { memoryAuthStore } from './auth-store';
import { memoryCalendarStore } from './calendar-store';
import { memoryEmployeeStore } from './employee-store';
import { memoryFaceStore } from './face-store';
import { memoryLeaveStore } from './leave-store';
import { memoryLimitStore } from './limit-store';
import { memoryLocationStore } from './location-store';
import { createMemoryCompany, type Memory } from './memory';
import { memoryConsole } from './memory-console';
import { memoryNotificationStore } from './notification-store';
import { memoryPasskeyStore } from './passkey-store';
import { memoryPayslipStore } from './payslip-store';
import { memoryRequestStore } from './request-store';
import { memoryTeamStore } from './team-store';

/** An empty company in memory, and the console that sets it up. */
export function memoryDatabase(now: () => number): {
  db: Database;
  hr: HrConsole;
} {
  const channels = new EventEmitter();
  const memory: Memory = {
    company: createMemoryCompany(),
    punchVersions: new Map(),
    get stores() {
      return stores;
    },
  };
  const { closeAccount, ...auth } = memoryAuthStore(memory, channels);
  const stores: Stores = {
    auth,
    limits: memoryLimitStore(),
    passkeys: memoryPasskeyStore(),
    employees: memoryEmployeeStore(memory),
    notifications: memoryNotificationStore(channels),
    faces: memoryFaceStore(memory),
    attendance: memoryAttendanceStore(memory),
    locations: memoryLocationStore(memory),
    calendar: memoryCalendarStore(memory),
    team: memoryTeamStore(memory),
    leave: memoryLeaveStore(memory),
    requests: memoryRequestStore(memory),
    attachments: memoryAttachmentStore(),
    payslips: memoryPayslipStore(memory),
  };
  const inTurn = createTurns();
  const hr = memoryConsole(memory, now);

  return {
    db: {
      ...stores,
      attendance: {
        ...stores.attendance,
        save: (employeeId, ...change) =>
          inTurn(employeeId, () =>
            stores.attendance.save(employeeId, ...change),
          ),
      },
      forEmployee: (employeeId, work) => inTurn(employeeId, () => work(stores)),
      listen(names, { onMessage, onListening }) {
        [names].flat().forEach(name => channels.on(name, onMessage));
        onListening();
        return async () => {
          [names].flat().forEach(name => channels.off(name, onMessage));
        };
      },
      check: async () => {},
    },
    hr: {
      ...hr,
      // On PostgreSQL, a trigger closes the account.
      async updateEmployee(id, change) {
        const old = await stores.employees.byId(id);
        await hr.updateEmployee(id, change);
        const updated = await stores.employees.byId(id);
        if (old?.active && !(updated?.active && updated.email === old.email)) {
          await closeAccount(old.email);
        }
      },
    },
  };
}
