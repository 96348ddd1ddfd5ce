import {
  cancelRequest,
  createRequest,
  decideRequest,
  getRequest,
  listRequests,
} from '@lerem/core/api/requests';
import type { FastifyInstance } from 'fastify';
import { namingDecider, shownTo } from '../approvals/authority';
import { namingHr } from '../corrections/authority';
import type { Deps } from '../deps';
import { PAGE_LIMIT, pageOf } from '../http/page';
import { route } from '../http/route';
import { createCounter } from '../limits/counter';
import {
  cancelGeneralRequest,
  decideGeneralRequest,
  requestVisibleTo,
} from './decide';
import { submitRequest } from './submit';

export function requestRoutes(
  app: FastifyInstance,
  { db, now, settings }: Deps,
): void {
  const countRequest = createCounter(
    settings.recordsPerEmployee,
    'requests and proposed punches',
    'day',
  );

  route(app, listRequests, async ({ employee, query }) => {
    const { rows, nextCursor } = pageOf(
      await db.requests.listOf(employee.id, query.cursor, PAGE_LIMIT),
    );
    return { requests: await namingDecider(db, rows), nextCursor };
  });

  route(app, getRequest, async ({ employee, params }) =>
    namingHr(
      db,
      await shownTo(db, employee, await db.requests.byId(params.id)),
    ),
  );

  route(app, createRequest, async ({ employee, body }) => {
    countRequest(employee.id, now(), 1 + (body.correction?.add.length ?? 0));
    const request = await db.forEmployee(employee.id, stores =>
      submitRequest(stores, employee, body, now()),
    );
    return namingHr(db, request);
  });

  route(app, decideRequest, async ({ employee, params, body }) => {
    const { employeeId } = await requestVisibleTo(db, employee, params.id);
    return db.forEmployee(employeeId, stores =>
      decideGeneralRequest(stores, params.id, employee, body, now()),
    );
  });

  route(app, cancelRequest, ({ employee, params }) =>
    db.forEmployee(employee.id, stores =>
      cancelGeneralRequest(stores, params.id, employee, now()),
    ),
  );
}
