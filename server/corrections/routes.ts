import { getRequestEvidence } from '@lerem/core/api/corrections';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { route } from '../http/route';
import { requestVisibleTo } from '../requests/decide';
import { evidenceFor } from './evidence';

export function correctionRoutes(app: FastifyInstance, { db }: Deps): void {
  route(app, getRequestEvidence, async ({ employee, params }) =>
    evidenceFor(db, await requestVisibleTo(db, employee, params.id)),
  );
}
