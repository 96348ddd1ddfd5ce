import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { SERVER_TIME_HEADER } from '@lerem/core/api/endpoint';
import { SECOND } from '@lerem/core/time/units';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { approvalRoutes } from './approvals/routes';
import { attachmentRoutes } from './attachments/routes';
import { attendanceRoutes } from './attendance/routes';
import { authRoutes } from './auth/routes';
import { calendarRoutes } from './calendar/routes';
import { correctionRoutes } from './corrections/routes';
import type { Deps } from './deps';
import { employeeRoutes } from './employees/routes';
import { faceRoutes } from './face/routes';
import { healthRoutes } from './health/routes';
import { guardAccess } from './http/access';
import { ApiError } from './http/api-error';
import { answerError } from './http/errors';
import { createGate } from './http/gate';
import { MAX_JSON_BYTES, MAX_PHOTO_BYTES } from './http/limits';
import { leaveRoutes } from './leave/routes';
import { locationRoutes } from './locations/routes';
import { createLogger } from './logger';
import { payslipRoutes } from './payslips/routes';
import { requestRoutes } from './requests/routes';
import { teamRoutes } from './team/routes';

const FEATURES = [
  healthRoutes,
  authRoutes,
  employeeRoutes,
  faceRoutes,
  attendanceRoutes,
  correctionRoutes,
  locationRoutes,
  calendarRoutes,
  teamRoutes,
  leaveRoutes,
  requestRoutes,
  approvalRoutes,
  attachmentRoutes,
  payslipRoutes,
];

export async function buildApp(
  deps: Deps,
  log: FastifyBaseLogger = createLogger('error'),
): Promise<FastifyInstance> {
  const stamp = (reply: FastifyReply) =>
    reply
      .header(SERVER_TIME_HEADER, deps.now())
      .header('cache-control', 'no-store');

  const app = Fastify({
    loggerInstance: log,
    disableRequestLogging: true,
    trustProxy: deps.settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 30 * SECOND,
    // Fastify's own 503 is not in the API's format; calls are served instead.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      answerError(error, request, stamp(reply)),
  });

  app.decorate('gates', {
    calls: createGate(deps.settings.callsAtOnce),
    photoBytes: createGate(8 * MAX_PHOTO_BYTES),
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    stamp(reply);
    done();
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });
  app.removeContentTypeParser('text/plain');
  await app.register(helmet);
  await app.register(multipart);
  guardAccess(app, deps);

  for (const addRoutes of FEATURES) {
    addRoutes(app, deps);
  }
  return app;
}
