import type { Language } from '@lerem/core/api/fields';
import { sql as raw } from 'kysely';
import type { Sql } from '../database/sql';
import type { EmployeeStore } from './store';

export function postgresEmployeeStore(sql: Sql): EmployeeStore {
  const employees = () =>
    sql
      .selectFrom('employees as e')
      .select([
        'e.id',
        'e.name',
        'e.email',
        'e.timezone',
        'e.language',
        'e.manager_id as managerId',
        'e.is_manager as isManager',
        'e.active',
      ])
      .$narrowType<{ language: Language }>();

  return {
    byId: async id =>
      (await employees().where('id', '=', id).executeTakeFirst()) ?? null,

    byEmail: async email =>
      (await employees().where('email', '=', email).executeTakeFirst()) ?? null,

    async hasMailDomain(domain) {
      // Asking for the next domain in order always walks the index.
      const mailDomain = raw<string>`split_part(email, '@', 2)`;
      const next = await sql
        .selectFrom('employees')
        .select(mailDomain.as('domain'))
        .where(mailDomain, '>=', domain)
        .orderBy(mailDomain)
        .limit(raw.lit(1))
        .executeTakeFirst();
      return next?.domain === domain;
    },

    sitesOf: id =>
      sql
        .selectFrom('employee_sites')
        .innerJoin('sites', 'sites.id', 'site_id')
        .select(['sites.id', 'name', 'lat', 'lng', 'radius_m as radiusM'])
        .where('employee_id', '=', id)
        .orderBy('name')
        .execute(),

    deciderOf: async id =>
      (await employees()
        .innerJoin('employees as report', 'report.manager_id', 'e.id')
        .where('report.id', '=', id)
        .whereRef('e.id', '<>', 'report.id')
        .where('e.active', 'is', true)
        .where('e.is_manager', 'is', true)
        .executeTakeFirst()) ?? null,

    async setLanguage(id, language) {
      await sql
        .updateTable('employees')
        .set({ language })
        .where('id', '=', id)
        .where('language', '<>', language)
        .execute();
    },

    async saveDeviceToken({ token, employeeId, platform, updatedAt }) {
      const owner = {
        employee_id: employeeId,
        platform,
        updated_at: updatedAt,
      };
      await sql
        .insertInto('private.device_tokens')
        .values({ token, ...owner })
        .onConflict(conflict => conflict.column('token').doUpdateSet(owner))
        .execute();
    },

    async deleteDeviceTokensBefore(updatedAt) {
      await sql
        .deleteFrom('private.device_tokens')
        .where('updated_at', '<', updatedAt)
        .execute();
    },
  };
}
