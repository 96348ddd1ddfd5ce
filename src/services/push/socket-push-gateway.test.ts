import { expect, it, vi } from 'vitest';
import { createSocketPushGateway } from './socket-push-gateway';

const sockets: AndroidSocket[] = [];

/** As in React Native on Android, closing it does nothing until it is open. */
class AndroidSocket {
  isOpen = false;
  send = vi.fn();
  onopen = () => {};

  constructor() {
    sockets.push(this);
  }

  open() {
    this.isOpen = true;
    this.onopen();
  }

  close() {
    this.isOpen = false;
  }
}

vi.stubGlobal('WebSocket', AndroidSocket);

it('closes a socket that opens after sign-out, and sends it no token', async () => {
  const gateway = createSocketPushGateway({
    apiUrl: 'https://lerem.example',
    accessToken: () => 'token',
    renew: async () => {},
    after: () => () => {},
    heardUntil: { read: () => undefined, write: () => true },
  });
  await gateway.register('phone');
  await gateway.unregister();
  const [socket] = sockets;
  socket.open();
  expect(socket.isOpen).toBe(false);
  expect(socket.send).not.toHaveBeenCalled();
});
