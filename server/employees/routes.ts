import {
  getMe,
  putDeviceToken,
  setLanguage,
  type Profile,
} from '@lerem/core/api/me';
import { toIso } from '@lerem/core/time/units';
import type { FastifyInstance } from 'fastify';
import type { Stores } from '../database/database';
import type { Deps } from '../deps';
import { route } from '../http/route';
import { createCounter } from '../limits/counter';
import type { Employee } from './store';

async function profileOf(stores: Stores, employee: Employee): Promise<Profile> {
  const [sites, decider, enrollment] = await Promise.all([
    stores.employees.sitesOf(employee.id),
    stores.employees.deciderOf(employee.id),
    stores.faces.enrollment(employee.id),
  ]);
  return {
    ...employee,
    ...enrollment,
    managerName: decider?.name ?? null,
    siteIds: sites.map(site => site.id),
    sites,
  };
}

export function employeeRoutes(
  app: FastifyInstance,
  { db, now, settings }: Deps,
): void {
  const countToken = createCounter(
    settings.recordsPerEmployee,
    'device tokens',
    'day',
  );

  route(app, getMe, ({ employee }) => profileOf(db, employee));

  route(app, setLanguage, async ({ employee, body: { language } }) => {
    await db.employees.setLanguage(employee.id, language);
    return profileOf(db, { ...employee, language });
  });

  route(app, putDeviceToken, async ({ employee, body }) => {
    countToken(employee.id, now());
    await db.employees.saveDeviceToken({
      ...body,
      employeeId: employee.id,
      updatedAt: toIso(now()),
    });
    return {};
  });
}
