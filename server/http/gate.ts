import { ApiError } from './api-error';

export type Gate = <T>(
  work: () => Promise<T>,
  claim?: { weight: number; owner?: string },
) => Promise<T>;

/**
 * Runs work up to `capacity` at once, and refuses the rest instead of queueing
 * it. No owner takes more than `share`, so none can shut the others out.
 */
export function createGate(capacity: number, share = capacity): Gate {
  const owned = new Map<string | undefined, number>();
  let used = 0;

  function add(weight: number, owner?: string) {
    const own = (owned.get(owner) ?? 0) + weight;
    used += weight;
    if (own === 0) {
      owned.delete(owner);
    } else {
      owned.set(owner, own);
    }
    return own;
  }

  return async (work, { weight, owner } = { weight: 1 }) => {
    try {
      if (add(weight, owner) > share || used > capacity) {
        throw new ApiError(
          'unavailable',
          'The server is busy. Try again soon.',
        );
      }
      return await work();
    } finally {
      add(-weight, owner);
    }
  };
}
