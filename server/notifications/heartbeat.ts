import { SECOND } from '@lerem/core/time/units';
import type { WebSocket } from 'ws';

/** Proxies commonly close a connection after a silent minute. */
export const HEARTBEAT_MS = 50 * SECOND;

/** Pings the phone, and drops it once a ping goes unanswered. */
export function keepAlive(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (answered) {
      answered = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, HEARTBEAT_MS);
  socket.on('pong', () => {
    answered = true;
  });
  socket.once('close', () => clearInterval(timer));
}
