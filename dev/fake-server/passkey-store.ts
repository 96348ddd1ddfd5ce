import type {
  Challenge,
  PasskeyStore,
  StoredPasskey,
} from '@lerem/server/passkeys/store';
import { deleteWhere } from './delete-where';

export function memoryPasskeyStore(): PasskeyStore {
  const challenges = new Map<string, Challenge>();
  const passkeys = new Map<string, StoredPasskey>();
  const withCredential = (id: string) =>
    [...passkeys.values()].find(passkey => passkey.credentialId === id);

  return {
    async saveChallenge(challenge) {
      challenges.set(challenge.id, challenge);
    },

    async takeChallenge(id) {
      const challenge = challenges.get(id) ?? null;
      challenges.delete(id);
      return challenge;
    },

    async deleteExpiredChallenges(now) {
      deleteWhere(challenges, challenge => challenge.expiresAt <= now);
    },

    async add(passkey) {
      if (withCredential(passkey.credentialId)) {
        return false;
      }
      passkeys.set(passkey.id, passkey);
      return true;
    },

    of: async subject =>
      [...passkeys.values()].filter(passkey => passkey.subject === subject),

    byCredentialId: async id => withCredential(id) ?? null,

    async recordUse(id, counter, lastUsedAt) {
      const passkey = passkeys.get(id);
      if (passkey) {
        passkeys.set(id, { ...passkey, counter, lastUsedAt });
      }
    },

    remove: async (subject, id) =>
      passkeys.get(id)?.subject === subject && passkeys.delete(id),
  };
}
