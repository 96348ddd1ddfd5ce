import type { KeyValueStore } from '../../types/device';

const CACHE = 'cache/';

/** The key of something that is one employee's, and goes when they sign out. */
export function cacheKey(employeeId: string, name: string): string {
  return `${CACHE}${employeeId}/${name}`;
}

export function clearCache(storage: KeyValueStore): void {
  for (const key of storage.keys()) {
    if (key.startsWith(CACHE)) {
      storage.remove(key);
    }
  }
}
