import { listApprovals } from '@lerem/core/api/approvals';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { route } from '../http/route';
import { approvalsOf } from './service';

export function approvalRoutes(app: FastifyInstance, { db, now }: Deps): void {
  route(app, listApprovals, ({ employee, query }) =>
    approvalsOf(db, employee, query.cursor, now()),
  );
}
