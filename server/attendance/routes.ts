import * as api from '@lerem/core/api/attendance';
import { monthRange } from '@lerem/core/time/dates';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { rawJson, route } from '../http/route';
import { createCounter } from '../limits/counter';
import { receivePunches } from './sync';
import { todayAnswer } from './today';

export function attendanceRoutes(app: FastifyInstance, deps: Deps): void {
  const { db, settings } = deps;
  const count = createCounter(settings.recordsPerEmployee, 'punches', 'day');

  route(
    app,
    api.syncPunches,
    async ({ employee, body: { punches }, atHand }) => {
      const now = deps.now();
      count(employee.id, now, punches.length);
      return {
        results: await receivePunches(db, employee, punches, now, atHand),
      };
    },
    db.attendance.bearerWithContext,
  );

  route(app, api.getToday, async ({ employee }) =>
    rawJson(await todayAnswer(db, employee, deps.now())),
  );

  route(app, api.getHistory, async ({ employee, query }) => {
    const days = await db.attendance.days(employee.id, monthRange(query.month));
    return rawJson(`{"days":${days}}`);
  });
}
