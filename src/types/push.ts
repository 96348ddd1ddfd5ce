import type { Notification } from '@lerem/core/api/notifications';

/** Delivers the signed-in employee's notifications as they happen. */
export interface PushGateway {
  /** Connects, or connects afresh. */
  register(token: string): Promise<void>;
  onMessage(callback: (notification: Notification) => void): () => void;
  unregister(): Promise<void>;
}

/** What a gateway needs from the session in order to reach the server. */
export interface PushLink {
  apiUrl: string;
  accessToken(): string;
  /** Replaces a token that the server refused. */
  renew(refusedToken: string): Promise<void>;
  after(ms: number, callback: () => void): () => void;
  /** The instant up to which all was delivered. It outlives the app. */
  heardUntil: { read(): string | undefined; write(instant: string): void };
}
