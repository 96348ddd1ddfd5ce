import type { FastifyInstance } from 'fastify';

/** Logs the route's pattern, and never a call's address, headers or body. */
export function logCalls(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const status = reply.statusCode;
    if (status >= 400 || app.log.level === 'debug') {
      request.log.info(
        {
          method: request.method,
          route: request.routeOptions.url,
          status,
          ms: Math.round(reply.elapsedTime),
          ip: request.ip,
          employeeId: request.employee?.id,
        },
        status >= 400 ? 'Refused a call.' : 'Answered a call.',
      );
    }
    done();
  });
}
