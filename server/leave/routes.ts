import {
  cancelLeave,
  createLeave,
  decideLeave,
  getBalances,
  getLeave,
  getLeaveQuote,
  listLeave,
} from '@lerem/core/api/leave';
import { yearOf } from '@lerem/core/time/dates';
import { dateInZone } from '@lerem/core/time/zones';
import type { FastifyInstance } from 'fastify';
import { namingDecider } from '../approvals/authority';
import type { Deps } from '../deps';
import { PAGE_LIMIT, pageOf } from '../http/page';
import { route } from '../http/route';
import { createCounter } from '../limits/counter';
import {
  cancelLeaveRequest,
  decideLeaveRequest,
  leaveVisibleTo,
} from './decide';
import { leaveDetail } from './detail';
import { balancesOf, quoteFor } from './quote';
import { submitLeave } from './submit';

export function leaveRoutes(
  app: FastifyInstance,
  { db, now, settings }: Deps,
): void {
  const countRequest = createCounter(
    settings.recordsPerEmployee,
    'leave requests',
    'day',
  );

  route(app, getBalances, async ({ employee }) => {
    const year = yearOf(dateInZone(now(), employee.timezone));
    return { balances: await balancesOf(db, employee.id, year) };
  });

  route(app, listLeave, async ({ employee, query }) => {
    const { rows, nextCursor } = pageOf(
      await db.leave.listOf(employee.id, query.cursor, PAGE_LIMIT),
    );
    return { requests: await namingDecider(db, rows), nextCursor };
  });

  route(app, getLeave, ({ employee, params }) =>
    leaveDetail(db, employee, params.id),
  );

  route(app, getLeaveQuote, ({ employee, body }) =>
    quoteFor(db, employee, body),
  );

  route(app, createLeave, ({ employee, body }) => {
    countRequest(employee.id, now());
    return db.forEmployee(employee.id, stores =>
      submitLeave(stores, employee, body, now()),
    );
  });

  route(app, decideLeave, async ({ employee, params, body }) => {
    const { employeeId } = await leaveVisibleTo(db, employee, params.id);
    return db.forEmployee(employeeId, stores =>
      decideLeaveRequest(stores, params.id, employee, body, now()),
    );
  });

  route(app, cancelLeave, ({ employee, params }) =>
    db.forEmployee(employee.id, stores =>
      cancelLeaveRequest(stores, params.id, employee, now()),
    ),
  );
}
