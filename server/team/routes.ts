import * as api from '@lerem/core/api/team';
import { monthRange } from '@lerem/core/time/dates';
import type { FastifyInstance } from 'fastify';
import { present, todayAnswer } from '../attendance/today';
import type { Deps } from '../deps';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import { rawJson, route } from '../http/route';
import { boardOf } from './board';

export function teamRoutes(app: FastifyInstance, deps: Deps): void {
  const { db } = deps;

  async function reportOf(manager: Employee, id: string): Promise<Employee> {
    const report = await db.employees.byId(id);
    if (!report?.active || report.managerId !== manager.id) {
      throw new ApiError('not_found', 'There is no such member of your team.');
    }
    return report;
  }

  route(app, api.getTeamLocations, async ({ employee }) => {
    const members = await db.team.located(employee.id, present(deps.now()));
    return rawJson(`{"members":${members}}`);
  });

  route(app, api.getTeamBoard, ({ employee }) =>
    boardOf(db, employee.id, deps.now()),
  );

  route(app, api.getMemberToday, async ({ employee, params }) => {
    const report = await reportOf(employee, params.id);
    return rawJson(await todayAnswer(db, report, deps.now()));
  });

  route(app, api.getMemberMonth, async ({ employee, params, query }) => {
    const report = await reportOf(employee, params.id);
    const range = monthRange(query.month);
    const days = await db.attendance.days(report.id, range);
    const calendar = JSON.stringify(await db.calendar.between(report, range));
    return rawJson(`{"days":${days},"calendar":${calendar}}`);
  });
}
