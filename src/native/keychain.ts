import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../types/device';

function keychainEntry(service: string): Keychain {
  return {
    async read() {
      const entry = await getGenericPassword({ service });
      return entry ? entry.password : null;
    },
    async write(secret) {
      await setGenericPassword('lerem', secret, {
        service,
        // Sync runs on a locked phone, and nothing may move to another one.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async clear() {
      await resetGenericPassword({ service });
    },
  };
}

export const sessionSecret = keychainEntry('lerem.session');
export const storageSecret = keychainEntry('lerem.storage');
