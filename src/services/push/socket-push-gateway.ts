import {
  PUSH_PATH,
  PUSH_UNAUTHORIZED,
  pushMessage,
  type Notification,
  type PushMessage,
} from '@lerem/core/api/notifications';
import { MINUTE, SECOND, toIso, toMs } from '@lerem/core/time/units';
import type { PushGateway, PushLink } from '../../types/push';

const FIRST_WAIT_MS = 6 * SECOND;
const LONGEST_WAIT_MS = 5 * MINUTE;

/** A notification can be committed a little after the time that it bears. */
const OVERLAP_MS = MINUTE;

/**
 * Hears notifications over a WebSocket to Lerem's own server. After a gap it
 * asks for what it missed, so it may deliver one twice but never skips one.
 */
export function createSocketPushGateway(link: PushLink): PushGateway {
  const callbacks = new Set<(notification: Notification) => void>();
  let socket: WebSocket | null = null;
  let cancelRetry: (() => void) | undefined;
  let failures = 0;

  function disconnect() {
    const old = socket;
    socket = null;
    cancelRetry?.();
    old?.close();
  }

  function connect() {
    disconnect();
    const own = new WebSocket(link.apiUrl.replace(/^http/, 'ws') + PUSH_PATH);
    const accessToken = link.accessToken();
    socket = own;

    own.onopen = () => {
      // Android ignores a close that comes while the socket is still connecting.
      if (socket !== own) {
        return own.close();
      }
      const heardUntil = link.heardUntil.read();
      const since = heardUntil && toIso(toMs(heardUntil) - OVERLAP_MS);
      own.send(JSON.stringify({ accessToken, since }));
    };
    own.onmessage = event => {
      const message = socket === own && readMessage(event.data);
      if (message) {
        receive(message);
      }
    };
    // A close follows every error.
    own.onerror = () => {};
    own.onclose = async event => {
      if (socket === own && event.code === PUSH_UNAUTHORIZED) {
        await link.renew(accessToken);
      }
      if (socket === own) {
        const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
        // A server that restarts drops every phone at the same moment.
        cancelRetry = link.after(wait * (0.5 + Math.random()), connect);
      }
    };
  }

  function receive(message: PushMessage) {
    const heardUntil = link.heardUntil.read();
    if (message.type === 'ready') {
      failures = 0;
      link.heardUntil.write(heardUntil ?? message.serverTime);
      return;
    }
    const { notification } = message;
    callbacks.forEach(callback => callback(notification));
    if (toMs(notification.createdAt) > toMs(heardUntil ?? 0)) {
      link.heardUntil.write(notification.createdAt);
    }
  }

  return {
    // The access token says who is listening, so the socket needs no other.
    async register() {
      failures = 0;
      connect();
    },
    unregister: async () => disconnect(),
    onMessage(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
  };
}

function readMessage(data: unknown): PushMessage | undefined {
  try {
    return pushMessage.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may say things that this version has no use for.
    return undefined;
  }
}
