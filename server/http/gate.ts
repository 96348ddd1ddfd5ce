import { ApiError } from './api-error';

export type Gate = <T>(work: () => Promise<T>, weight?: number) => Promise<T>;

/** Runs work up to `capacity` at once, and refuses the rest instead of queueing it. */
export function createGate(capacity: number): Gate {
  let used = 0;
  return async (work, weight = 1) => {
    if (used + weight > capacity) {
      throw new ApiError('unavailable', 'The server is busy. Try again soon.');
    }
    used += weight;
    try {
      return await work();
    } finally {
      used -= weight;
    }
  };
}
