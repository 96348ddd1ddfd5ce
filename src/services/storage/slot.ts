import type { KeyValueStore } from '../../types/device';

/** Raise it when a stored shape changes, and convert the outbox's items. */
const FORMAT_VERSION = 1;

/** One stored value. */
export interface Slot<T> {
  /** Undefined too if it is damaged or in another format; it is then left alone. */
  read(): T | undefined;
  /** False if it could not be saved, as on a full disk. */
  write(value: T): boolean;
  clear(): void;
}

export function slot<T>(storage: KeyValueStore, key: string): Slot<T> {
  return {
    read() {
      const text = storage.get(key);
      try {
        const stored = JSON.parse(text ?? '{}');
        return stored.version === FORMAT_VERSION
          ? (stored.value as T)
          : undefined;
      } catch {
        return undefined;
      }
    },
    write(value) {
      try {
        storage.set(key, JSON.stringify({ version: FORMAT_VERSION, value }));
        return true;
      } catch {
        return false;
      }
    },
    clear: () => storage.remove(key),
  };
}

/** The readable values whose keys have this prefix, by the rest of their key. */
export function readAll<T>(
  storage: KeyValueStore,
  prefix: string,
): Map<string, T> {
  const values = new Map<string, T>();
  for (const key of storage.keys()) {
    const value = key.startsWith(prefix)
      ? slot<T>(storage, key).read()
      : undefined;
    if (value !== undefined) {
      values.set(key.slice(prefix.length), value);
    }
  }
  return values;
}
