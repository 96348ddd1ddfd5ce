import type { Failure } from './failure';

/** Data from the server, with all that a screen needs to show its state. */
export interface Remote<T> {
  /** The latest answer, or the copy kept on the phone. */
  data: T | undefined;
  /** A `refresh()` is under way. */
  refreshing: boolean;
  /** Why the latest fetch failed. There may still be older `data`. */
  failure: Failure | null;
  /** The phone has no connection, or the server could not be reached. */
  offline: boolean;
  /** When `data` came from the server, in epoch milliseconds. */
  updatedAt: number | null;
  refresh(): Promise<void>;
}
