import type {
  DeviceToken,
  Employee,
  EmployeeStore,
} from '@lerem/server/employees/store';
import { deleteWhere } from './delete-where';
import type { EmployeeRow, Memory } from './memory';

export function memoryEmployeeStore({ company }: Memory): EmployeeStore {
  const deviceTokens = new Map<string, DeviceToken>();
  const rowOf = (id?: string | null) =>
    company.employees.find(row => row.id === id);
  const copy = (row?: EmployeeRow): Employee | null =>
    row ? { ...row } : null;

  return {
    byId: async id => copy(rowOf(id)),

    byEmail: async email =>
      copy(company.employees.find(row => row.email === email)),

    hasMailDomain: async domain =>
      company.employees.some(row => row.email.endsWith(`@${domain}`)),

    sitesOf: async id =>
      company.sites
        .filter(site => rowOf(id)?.siteIds.includes(site.id))
        .map(site => ({ ...site }))
        .sort((a, b) => a.name.localeCompare(b.name)),

    async deciderOf(id) {
      const manager = rowOf(rowOf(id)?.managerId);
      return manager?.active && manager.isManager && manager.id !== id
        ? copy(manager)
        : null;
    },

    async setLanguage(id, language) {
      const row = rowOf(id);
      if (row) {
        row.language = language;
      }
    },

    async saveDeviceToken(deviceToken) {
      deviceTokens.set(deviceToken.token, deviceToken);
    },

    async deleteDeviceTokensBefore(updatedAt) {
      deleteWhere(deviceTokens, token => token.updatedAt < updatedAt);
    },
  };
}
