import {
  PUSH_UNAUTHORIZED,
  type PushMessage,
} from '@lerem/core/api/notifications';
import { toIso, toMs } from '@lerem/core/time/units';
import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';
import { authenticate, type Caller } from '../auth/sessions';
import { SESSION_END_CHANNEL } from '../auth/store';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { NOTIFICATION_CHANNEL } from './store';
import { withTitle } from './titles';

const MAX_PUSHED_AT_ONCE = 50;

export const TRY_AGAIN_LATER = 1013;
const MAX_PHONES_EACH = 10;

interface Phone {
  socket: WebSocket;
  accessToken: string;
  since?: string;
  /** The unread notifications that need no sending. Absent until `ready`. */
  known?: Set<string>;
}

export function closeFor(
  error: unknown,
  socket: WebSocket,
  log: FastifyBaseLogger,
): void {
  if (!(error instanceof ApiError)) {
    log.error({ err: error }, 'A notification could not be pushed.');
  }
  const isRefusal = error instanceof ApiError && error.status < 500;
  socket.close(isRefusal ? PUSH_UNAUTHORIZED : TRY_AGAIN_LATER);
}

/** Checks the token again, and sends whatever the phone lacks. */
async function update(deps: Deps, phone: Phone) {
  const send = (message: PushMessage) =>
    phone.socket.send(JSON.stringify(message));
  const serverTime = toIso(deps.now());
  const { employee } = await authenticate(deps, phone.accessToken);
  const unread = await deps.db.notifications.unread(
    employee.id,
    MAX_PUSHED_AT_ONCE,
  );
  const { known, since } = phone;
  if (!known) {
    send({ type: 'ready', serverTime });
  }
  const lacking = unread.filter(({ id, createdAt }) =>
    known ? !known.has(id) : since && toMs(createdAt) > toMs(since),
  );
  for (const row of lacking.reverse()) {
    send({
      type: 'notification',
      notification: withTitle(row, employee.language),
    });
  }
  phone.known = new Set(unread.map(row => row.id));
}

/** Keeps this server's phones up to date with what any server stores. */
export function createPushHub(deps: Deps, log: FastifyBaseLogger) {
  /** Each phone is under its employee's id and under its session's. */
  const phones = new Map<string, Set<Phone>>();
  const due = new Set<Phone>();
  let draining = false;

  // One at a time, so that ten thousand payslips take one connection.
  async function drain() {
    draining = true;
    for (const phone of due) {
      due.delete(phone);
      await update(deps, phone).catch(error =>
        closeFor(error, phone.socket, log),
      );
    }
    draining = false;
  }

  function wake(id: string) {
    phones.get(id)?.forEach(phone => due.add(phone));
    if (!draining) {
      void drain();
    }
  }

  function file(phone: Phone, id: string) {
    const group = phones.get(id) ?? new Set();
    phones.set(id, group.add(phone));
    [...group]
      .slice(0, -MAX_PHONES_EACH)
      .forEach(old => old.socket.terminate());
    phone.socket.once('close', () => {
      due.delete(phone);
      group.delete(phone);
      if (group.size === 0) {
        phones.delete(id);
      }
    });
  }

  const stop = deps.db.listen([NOTIFICATION_CHANNEL, SESSION_END_CHANNEL], {
    onMessage: wake,
    onListening: () => [...phones.keys()].forEach(wake),
  });

  return {
    add(phone: Phone, { employee, sessionId }: Caller) {
      file(phone, employee.id);
      file(phone, sessionId);
      wake(sessionId);
    },
    stop,
  };
}
