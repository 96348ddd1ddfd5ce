import { SECOND } from '@lerem/core/time/units';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';

/** Serves Prometheus metrics on a port of their own, which no proxy forwards to. */
export async function serveMetrics(
  app: FastifyInstance,
  pool: Pool,
  address: { host: string; port: number },
): Promise<void> {
  collectDefaultMetrics();
  const calls = new Histogram({
    name: 'lerem_call_seconds',
    help: 'Time taken to answer a call.',
    labelNames: ['method', 'route', 'status'],
  });
  const sockets = new Gauge({
    name: 'lerem_push_sockets',
    help: 'Phones connected for notifications.',
  });
  const waiting = new Gauge({
    name: 'lerem_database_waiting',
    help: 'Statements that wait for a connection.',
  });

  const metrics = Fastify();
  metrics.get('/metrics', (_request, reply) => {
    sockets.set(app.websocketServer.clients.size);
    waiting.set(pool.waitingCount);
    reply.type(register.contentType);
    return register.metrics();
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    calls.observe(
      { method, route: routeOptions.url ?? 'none', status: reply.statusCode },
      reply.elapsedTime / SECOND,
    );
    done();
  });
  app.addHook('onClose', () => metrics.close());

  const metricsUrl = `${await metrics.listen(address)}/metrics`;
  app.log.info({ metricsUrl }, 'Metrics are served.');
}
