import { NativeModules } from 'react-native';
import { freshState } from './fake';

export const keychain = freshState(() => ({
  entries: new Map<string, { password: string; options: object }>(),
  /** As before the first unlock after a restart. */
  unreadable: false,
}));

function entries() {
  if (keychain.unreadable) {
    throw new Error('User interaction is not allowed.');
  }
  return keychain.entries;
}

NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  async setGenericPasswordForOptions(options, _username, password) {
    entries().set(options.service, { password, options });
    return { service: options.service };
  },
  getGenericPasswordForOptions: async ({ service }) =>
    entries().get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) =>
    entries().delete(service),
};
