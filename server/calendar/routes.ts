import { getCalendar, getSchedule } from '@lerem/core/api/calendar';
import { addDays, monthRange } from '@lerem/core/time/dates';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { route } from '../http/route';

export function calendarRoutes(app: FastifyInstance, { db }: Deps): void {
  route(app, getSchedule, ({ employee, query: { week } }) =>
    db.calendar.between(employee, { from: week, to: addDays(week, 6) }),
  );

  route(app, getCalendar, ({ employee, query }) =>
    db.calendar.between(employee, monthRange(query.month)),
  );
}
