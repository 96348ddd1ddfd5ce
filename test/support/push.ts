import { once } from 'node:events';
import { PUSH_PATH, pushMessage } from '@lerem/core/api/notifications';
import type { Notification } from '@lerem/core/api/notifications';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Says hello, and waits until the server is ready or has closed the socket. */
export async function openPush(serverUrl: string, hello: object | string) {
  const socket = new WebSocket(new URL(PUSH_PATH, serverUrl));
  onTestFinished(() => socket.terminate());
  const received: Notification[] = [];
  socket.on('message', data => {
    const message = pushMessage.parse(JSON.parse(String(data)));
    if (message.type === 'notification') {
      received.push(message.notification);
    }
  });
  await once(socket, 'open');
  const closeCode = once(socket, 'close').then(([code]) => Number(code));
  socket.send(typeof hello === 'string' ? hello : JSON.stringify(hello));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { socket, received, closeCode };
}
