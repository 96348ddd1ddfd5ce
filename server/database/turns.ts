/** Runs work with the same key one after another, in the order that it came. */
export function createTurns() {
  const lastTurns = new Map<string, Promise<unknown>>();

  return async <T>(key: string, work: () => Promise<T>): Promise<T> => {
    const turn = (lastTurns.get(key) ?? Promise.resolve()).then(work, work);
    lastTurns.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastTurns.get(key) === turn) {
        lastTurns.delete(key);
      }
    }
  };
}
