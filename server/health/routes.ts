import { getHealth } from '@lerem/core/api/health';
import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import { route } from '../http/route';

export function healthRoutes(app: FastifyInstance, { db }: Deps): void {
  // Every phone probes this, so probes that overlap share one query.
  let checking: Promise<void> | null = null;

  route(app, getHealth, async () => {
    checking ??= db.check().finally(() => {
      checking = null;
    });
    await checking;
    return { status: 'ok' as const };
  });
}
