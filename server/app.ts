import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { SECOND } from '@lerem/core/time/units';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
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
import { logCalls } from './http/call-log';
import { answerError } from './http/errors';
import { createGate } from './http/gate';
import { addHeaders } from './http/headers';
import { MAX_PHOTO_BYTES } from './http/limits';
import { serveOpenApi } from './http/openapi';
import { leaveRoutes } from './leave/routes';
import { locationRoutes } from './locations/routes';
import { createLogger } from './logger';
import { pushRoutes } from './notifications/push-routes';
import { notificationRoutes } from './notifications/routes';
import { associationRoutes } from './passkeys/relying-party';
import { passkeyRoutes } from './passkeys/routes';
import { payslipRoutes } from './payslips/routes';
import { requestRoutes } from './requests/routes';
import { teamRoutes } from './team/routes';

const FEATURES = [
  healthRoutes,
  authRoutes,
  passkeyRoutes,
  associationRoutes,
  employeeRoutes,
  notificationRoutes,
  pushRoutes,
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
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: deps.settings.trustedProxies,
    requestTimeout: 30 * SECOND,
    // With Node's defaults for these, a stalled request would last 90 seconds.
    http: {
      headersTimeout: 15 * SECOND,
      connectionsCheckingInterval: 5 * SECOND,
    },
    // Fastify's own 503 is not in the API's format; calls are served instead.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      answerError(error, request, addHeaders(reply, deps.now())),
  });

  app.decorate('gates', {
    calls: createGate(deps.settings.callsAtOnce),
    photoBytes: createGate(8 * MAX_PHOTO_BYTES, MAX_PHOTO_BYTES),
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    addHeaders(reply, deps.now());
    if (!app.server.listening) {
      // A connection that is kept alive would hold a shutdown up.
      reply.header('connection', 'close');
    }
    done();
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });
  app.removeContentTypeParser('text/plain');
  await app.register(multipart);
  await app.register(websocket, {
    options: { maxPayload: 2048 },
    errorHandler: (_error, socket) => socket.terminate(),
    // A phone that is out of reach would never answer a polite close.
    preClose: async () =>
      app.websocketServer.clients.forEach(socket => socket.terminate()),
  });
  await serveOpenApi(app, deps.settings.publicUrl);
  guardAccess(app, deps);
  logCalls(app);

  for (const addRoutes of FEATURES) {
    addRoutes(app, deps);
  }
  return app;
}
