import type { Unsubscribe } from '../types/device';

/** A value that tells its listeners when it is replaced. */
export interface Watched<T> {
  get(): T;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Settable<T> extends Watched<T> {
  set(value: T): void;
}

export function watched<T>(initial: T): Settable<T> {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      if (next !== value) {
        value = next;
        Array.from(listeners).forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Leaves an equal value in place, so that nothing redraws for it. */
export function setIfDifferent<T>(target: Settable<T>, value: T): void {
  if (JSON.stringify(value) !== JSON.stringify(target.get())) {
    target.set(value);
  }
}

/** Calls the listener each time the flag turns true. */
export function whenOn(
  flag: Watched<boolean>,
  listener: () => void,
): Unsubscribe {
  return flag.subscribe(() => flag.get() && listener());
}

export function untilOn(flag: Watched<boolean>): Promise<void> {
  return new Promise(resolve => {
    const stop = whenOn(flag, () => {
      stop();
      resolve();
    });
  });
}

export function stopAll(stops: readonly Unsubscribe[]): Unsubscribe {
  return () => stops.forEach(stop => stop());
}
