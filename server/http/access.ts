import type { FastifyInstance } from 'fastify';
import { authenticate } from '../auth/sessions';
import type { Deps } from '../deps';
import { createCounter } from '../limits/counter';
import { ApiError } from './api-error';

const BEARER = /^Bearer +(\S+)$/i;

/** Holds every endpoint to its declared access, before any body is read. */
export function guardAccess(app: FastifyInstance, deps: Deps): void {
  const countCall = createCounter(
    deps.settings.callsPerEmployee,
    'calls',
    'minute',
  );
  app.decorateRequest('employee', null);
  app.decorateRequest('atHand', undefined);
  app.addHook('onRequest', async request => {
    const { endpoint, readBearer } = request.routeOptions.config;
    const access = endpoint?.access ?? 'public';
    if (access === 'public') {
      return;
    }
    const token = request.headers.authorization?.match(BEARER)?.[1];
    if (!token) {
      throw new ApiError('unauthorized', 'Send a bearer token.');
    }
    const { employee, atHand } = await app.gates.calls(() =>
      authenticate(deps, token, readBearer),
    );
    request.employee = employee;
    request.atHand = atHand;
    countCall(employee.id, deps.now());
    if (access === 'manager' && !employee.isManager) {
      throw new ApiError('forbidden', 'Only managers can do this.');
    }
  });
}
