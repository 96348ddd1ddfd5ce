import type { Language } from '@lerem/core/api/fields';
import { getMe } from '@lerem/core/api/me';
import type { SystemState } from '../../../dev/browser/this-phone';
import { isRightToLeft } from '../../../src/i18n/languages';
import type { Preferences } from '../../../src/redux/preferences';
import { slot } from '../../../src/services/storage/slot';
import type { KeyValueStore } from '../../../src/types/device';
import { createClient } from '../../support/client';
import type { World } from '../../support/world';

/** What a phone holds just after its owner has signed in, by storage key. */
export async function installedState(
  world: World,
  email: string | undefined,
  language: Language,
  theme: Preferences['theme'],
): Promise<Record<string, string>> {
  const saved: Record<string, string> = {};
  const storage = {
    set(key, value) {
      saved[`storage/${key}`] = value;
    },
  } as KeyValueStore;
  const system: Partial<SystemState> = { rightToLeft: isRightToLeft(language) };

  storage.set(
    'persist:preferences',
    JSON.stringify({ theme: JSON.stringify(theme) }),
  );
  if (email) {
    const tokens = await world.tokensFor(email);
    const profile = await createClient(world.url, tokens.accessToken).call(
      getMe,
    );
    slot(storage, 'profile').write(profile);
    system.keychain = JSON.stringify({ employeeId: profile.id, tokens });
  }
  return { ...saved, system: JSON.stringify(system) };
}
