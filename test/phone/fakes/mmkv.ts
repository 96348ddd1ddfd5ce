import { freshState } from './fake';
import { disk } from './files';

export const mmkv = freshState(() => ({
  stores: new Map<string, { key: string; values: Map<string, string> }>(),
}));

export const existsMMKV = (id: string) => mmkv.stores.has(id);

export function createMMKV({ id, encryptionKey = '', encryptionType }) {
  // A long key is cut short, and a wrong one silently gives an empty store.
  const key = encryptionKey.slice(0, encryptionType === 'AES-256' ? 32 : 16);
  if (mmkv.stores.get(id)?.key !== key) {
    mmkv.stores.set(id, { key, values: new Map() });
  }
  const { values } = mmkv.stores.get(id);
  return {
    getString: (name: string) => values.get(name),
    remove: (name: string) => values.delete(name),
    getAllKeys: () => [...values.keys()],
    set(name: string, value: string) {
      if (disk.full) {
        throw new Error(`Failed to set value for key "${name}"!`);
      }
      values.set(name, value);
    },
  };
}
