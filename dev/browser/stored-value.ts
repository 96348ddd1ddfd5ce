import type { Unsubscribe } from '../../src/types/device';

export interface StoredValue<T> {
  get(): T;
  update(change: Partial<T>): void;
  subscribe(listener: () => void): Unsubscribe;
  /** Reports each change of one field. */
  watch<Key extends keyof T>(
    field: Key,
    listener: (value: T[Key]) => void,
  ): Unsubscribe;
}

/** An object in `localStorage` that every page and frame of the site sees change. */
export function storedValue<T extends object>(
  key: string,
  initial: T,
): StoredValue<T> {
  const listeners = new Set<() => void>();
  const read = (): T => ({
    ...initial,
    ...(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<T>),
  });
  let value = read();

  function reload() {
    value = read();
    Array.from(listeners).forEach(listener => listener());
  }

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  window.addEventListener('storage', event => event.key === key && reload());

  return {
    get: () => value,
    update(change) {
      localStorage.setItem(key, JSON.stringify({ ...read(), ...change }));
      reload();
    },
    subscribe,
    watch(field, listener) {
      let seen = JSON.stringify(value[field]);
      return subscribe(() => {
        const present = JSON.stringify(value[field]);
        if (present !== seen) {
          seen = present;
          listener(value[field]);
        }
      });
    },
  };
}
