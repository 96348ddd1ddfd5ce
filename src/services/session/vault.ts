import { z } from 'zod';
import { tokens as tokenPair, type Tokens } from '@lerem/core/api/auth';
import type { Profile } from '@lerem/core/api/me';
import type { Phone } from '../phone';
import { clearCache } from '../storage/cache';
import { slot } from '../storage/slot';
import { inTurn } from '../timing';

const secret = z.object({ employeeId: z.string(), tokens: tokenPair });

/** Keeps a sign-in across launches: tokens in the keychain, the profile in storage. */
export function createVault({ device, storage, report }: Phone) {
  const { keychain, documents, notifier } = device;
  const savedProfile = slot<Profile>(storage, 'profile');
  const turn = inTurn();

  async function removeDocuments() {
    const names = await documents.list();
    await Promise.all(names.map(name => documents.remove(name)));
  }

  return {
    /** Tokens with no profile beside them outlived a reinstall, and do not count. */
    async read(): Promise<{ profile: Profile; tokens: Tokens } | null> {
      const profile = savedProfile.read();
      if (!profile) {
        return null;
      }
      // Tokens that cannot be read cost a sign-in; they must not lock the app.
      const saved = await keychain
        .read()
        .then(text => secret.nullable().parse(JSON.parse(text ?? 'null')))
        .catch(report);
      return saved?.employeeId === profile.id
        ? { profile, tokens: saved.tokens }
        : null;
    },

    saveProfile: savedProfile.write,

    saveTokens: (employeeId: string, tokens: Tokens) =>
      turn(() => keychain.write(JSON.stringify({ employeeId, tokens }))).catch(
        report,
      ),

    /** Removes all that an employee leaves on the phone, but their outbox. */
    async wipe(): Promise<void> {
      savedProfile.clear();
      clearCache(storage);
      await turn(() =>
        Promise.all(
          [keychain.clear(), notifier.cancelAll(), removeDocuments()].map(
            step => step.catch(report),
          ),
        ),
      );
    },
  };
}
