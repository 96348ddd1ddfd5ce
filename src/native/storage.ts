import { createMMKV, existsMMKV } from 'react-native-mmkv';
import type { Device, KeyValueStore } from '../types/device';
import { privateFolder } from './files';
import { sessionSecret, storageSecret } from './keychain';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };
declare function btoa(bytes: string): string;

const STORE_ID = 'lerem';

export function createStorageOpener(): Device['openStorage'] {
  // Shared, so that two first openings cannot make two keys.
  let opening: Promise<KeyValueStore> | undefined;
  return () =>
    (opening ??= openStore().catch(error => {
      opening = undefined;
      throw error;
    }));
}

async function openStore(): Promise<KeyValueStore> {
  await privateFolder('mmkv').prepare();
  const store = createMMKV({
    id: STORE_ID,
    encryptionKey: await encryptionKey(),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    get: key => store.getString(key),
    set: (key, value) => store.set(key, value),
    remove: key => store.remove(key),
    keys: () => store.getAllKeys(),
  };
}

async function encryptionKey() {
  const saved = await storageSecret.read();
  if (!existsMMKV(STORE_ID)) {
    // The iOS keychain outlives a reinstall; the old session must not.
    await sessionSecret.clear();
    return saved ?? newKey();
  }
  if (!saved) {
    // MMKV would accept a new key and write over the data, outbox and all.
    throw new Error('The storage key is not in the keychain.');
  }
  return saved;
}

async function newKey() {
  // 24 bytes make the 32 ASCII characters that MMKV takes at most.
  const bytes = crypto.getRandomValues(new Uint8Array(24));
  const key = btoa(String.fromCharCode(...bytes));
  await storageSecret.write(key);
  return key;
}
