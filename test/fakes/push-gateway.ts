import type { Notification } from '@lerem/core/api/notifications';
import type { PushGateway } from '../../src/types/push';

export interface FakePushGateway extends PushGateway {
  /** Null while not registered. */
  token: string | null;
  emit(notification: Notification): void;
}

/** A gateway that delivers a notification when a test says so. */
export function createFakePushGateway(): FakePushGateway {
  const callbacks = new Set<(notification: Notification) => void>();
  const gateway: FakePushGateway = {
    token: null,
    async register(token) {
      gateway.token = token;
    },
    async unregister() {
      gateway.token = null;
    },
    onMessage(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    emit(notification) {
      if (gateway.token !== null) {
        callbacks.forEach(callback => callback(notification));
      }
    },
  };
  return gateway;
}
