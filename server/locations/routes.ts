import { getSharing, syncLocations } from '@lerem/core/api/attendance';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { route } from '../http/route';
import { sharingOn } from './sharing';
import { syncPoints } from './sync';

export function locationRoutes(app: FastifyInstance, deps: Deps): void {
  route(app, syncLocations, ({ employee, body }) =>
    deps.db.forEmployee(employee.id, stores =>
      syncPoints(stores, employee, body.points, deps.now()),
    ),
  );

  route(app, getSharing, ({ employee, query }) =>
    sharingOn(deps.db, employee, query.date, deps.now()),
  );
}
