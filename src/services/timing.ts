import type { Clock, Unsubscribe } from '../types/device';
import { FailureError } from './failure';

/** Rejects with `timeout`, and aborts the signal, if the work takes too long. */
export function withDeadline<T>(
  clock: Clock,
  ms: number,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => {
      reject(new FailureError('timeout'));
      controller.abort();
    });
    work(controller.signal).then(resolve, reject).finally(cancel);
  });
}

export interface Timer {
  /** Replaces whatever was set before. */
  set(ms: number, callback: () => void): void;
  cancel(): void;
}

export function createTimer(clock: Clock): Timer {
  let cancel: Unsubscribe | undefined;
  return {
    set(ms, callback) {
      cancel?.();
      cancel = clock.after(ms, callback);
    },
    cancel: () => cancel?.(),
  };
}

export function every(
  clock: Clock,
  ms: number,
  callback: () => void,
): Unsubscribe {
  const timer = createTimer(clock);
  timer.set(ms, function tick() {
    timer.set(ms, tick);
    callback();
  });
  return timer.cancel;
}

/** Runs jobs one after another, in the order given. */
export function inTurn(): <T>(job: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
