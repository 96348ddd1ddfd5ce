import type { Unsubscribe } from '../../src/types/device';

export type Life = ReturnType<typeof createLife>;

/**
 * One run of the app's process. Code cannot really be stopped halfway, so once
 * the life is over nothing that the app does has any effect, or any answer.
 */
export function createLife() {
  const subscriptions = new Set<Unsubscribe>();
  let stepsLeft = Infinity;
  let alive = true;
  let announceDeath: () => void;
  const death = new Promise<void>(resolve => {
    announceDeath = resolve;
  });

  function kill(): void {
    alive = false;
    subscriptions.forEach(unsubscribe => unsubscribe());
    announceDeath();
  }

  /** Whether the app lives to take one more step. */
  function step(): boolean {
    if (alive && stepsLeft-- <= 0) {
      kill();
    }
    return alive;
  }

  return {
    death,
    kill,
    step,
    isAlive: () => alive,

    killAfter(steps: number): void {
      stepsLeft = steps;
    },

    /** The app can die before the effect, or after it and before its answer. */
    call<Args extends unknown[], T>(effect: (...args: Args) => T | Promise<T>) {
      return (...args: Args) =>
        new Promise<T>(resolve => {
          if (step()) {
            const answer = effect(...args);
            if (step()) {
              resolve(answer);
            }
          }
        });
    },

    hold(unsubscribe: Unsubscribe): Unsubscribe {
      subscriptions.add(unsubscribe);
      if (!alive) {
        unsubscribe();
      }
      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    },
  };
}
