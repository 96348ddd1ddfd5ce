import type { Notification } from '@lerem/core/api/notifications';

/** Delivers the signed-in employee's notifications as they happen. */
export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(callback: (notification: Notification) => void): () => void;
  unregister(): Promise<void>;
}

/** What a gateway needs from the session in order to reach the server. */
export interface PushLink {
  apiUrl: string;
  accessToken(): Promise<string>;
}
