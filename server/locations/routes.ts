import { getSharing, syncLocations } from '@lerem/core/api/attendance';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { route } from '../http/route';
import { createCounter } from '../limits/counter';
import { sharingOn } from './sharing';
import { syncPoints } from './sync';

const POINTS_FOR_A_RECORD = 100;

export function locationRoutes(app: FastifyInstance, deps: Deps): void {
  const countPoints = createCounter(
    deps.settings.recordsPerEmployee * POINTS_FOR_A_RECORD,
    'points',
    'day',
  );

  route(
    app,
    syncLocations,
    ({ employee, body, atHand }) => {
      countPoints(employee.id, deps.now(), body.points.length);
      return syncPoints(deps.db, employee, body.points, deps.now(), atHand);
    },
    deps.db.attendance.bearerWithTimeline,
  );

  route(app, getSharing, ({ employee, query }) =>
    sharingOn(deps.db, employee, query.date, deps.now()),
  );
}
