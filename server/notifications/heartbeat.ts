import { MINUTE } from '@lerem/core/time/units';
import type { WebSocket } from 'ws';

/** A ping wakes the phone's radio. Mobile networks allow about five silent minutes. */
export const HEARTBEAT_MS = 4 * MINUTE;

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
