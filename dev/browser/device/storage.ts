import type { Keychain, KeyValueStore } from '../../../src/types/device';
import { keyOf, system } from '../this-phone';

const prefix = keyOf('storage/');

export const storage: KeyValueStore = {
  get: key => localStorage.getItem(prefix + key) ?? undefined,
  set: (key, value) => localStorage.setItem(prefix + key, value),
  remove: key => localStorage.removeItem(prefix + key),
  keys: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
};

export const keychain: Keychain = {
  read: async () => system.get().keychain,
  write: async secret => system.update({ keychain: secret }),
  clear: async () => system.update({ keychain: null }),
};
