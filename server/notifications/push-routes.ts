import type {} from '@fastify/websocket';
import {
  PUSH_PATH,
  PUSH_UNAUTHORIZED,
  pushHello,
} from '@lerem/core/api/notifications';
import { SECOND } from '@lerem/core/time/units';
import type { FastifyInstance } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { authenticate } from '../auth/sessions';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { keepAlive } from './heartbeat';
import { closeFor, createPushHub, TRY_AGAIN_LATER } from './push-hub';

const HELLO_MS = 10 * SECOND;
/** Each takes about 10 KB of a heap that is capped at 256 MB. */
const MAX_SOCKETS = 10_000;
const POLICY_VIOLATION = 1008;

function readHello(data: RawData) {
  try {
    return pushHello.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

function closeAfter(socket: WebSocket, ms: number, code: number) {
  const timer = setTimeout(() => socket.close(code), ms);
  socket.once('close', () => clearTimeout(timer));
  return timer;
}

export function pushRoutes(app: FastifyInstance, deps: Deps): void {
  const hub = createPushHub(deps, app.log);
  app.addHook('onClose', () => hub.stop());

  async function greet(socket: WebSocket, data: RawData) {
    const hello = readHello(data);
    if (!hello) {
      socket.close(POLICY_VIOLATION, 'Expected {accessToken, since?}.');
      return;
    }
    const caller = await app.gates.calls(() =>
      authenticate(deps, hello.accessToken),
    );
    if (socket.readyState === socket.OPEN) {
      closeAfter(socket, caller.expiresAt - deps.now(), PUSH_UNAUTHORIZED);
      hub.add({ ...hello, socket }, caller);
    }
  }

  function wsHandler(socket: WebSocket) {
    if (app.websocketServer.clients.size > MAX_SOCKETS) {
      socket.close(TRY_AGAIN_LATER);
      return;
    }
    keepAlive(socket);
    const silence = closeAfter(socket, HELLO_MS, POLICY_VIOLATION);
    socket.once('message', data => {
      clearTimeout(silence);
      greet(socket, data).catch(error => closeFor(error, socket, app.log));
    });
  }

  app.route({
    method: 'GET',
    url: PUSH_PATH,
    wsHandler,
    handler() {
      throw new ApiError(
        'invalid_input',
        'Expected a WebSocket. A proxy must pass the Upgrade header on.',
      );
    },
  });
}
