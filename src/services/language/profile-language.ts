import type { Language } from '@lerem/core/api/fields';
import { setLanguage } from '@lerem/core/api/me';
import type { Unsubscribe } from '../../types/device';
import type { SignedIn } from '../session/signed-in';
import { cacheKey } from '../storage/cache';
import { slot } from '../storage/slot';
import { inTurn } from '../timing';
import { stopAll, whenOn } from '../watched';

/**
 * Saves the app's language to the profile, for mail, as soon as it can. Each
 * choice is saved once, so that two phones do not keep undoing each other.
 */
export function keepProfileLanguage(employee: SignedIn): Unsubscribe {
  const { client, profile, storage, employeeId } = employee;
  const saved = slot<Language>(storage, cacheKey(employeeId, 'saved-language'));
  const turn = inTurn();

  async function save() {
    const language = employee.language.get();
    if (saved.read() !== language) {
      // If the answer is lost, nobody knows which language the profile has.
      saved.clear();
      await client.call(setLanguage, { body: { language } });
      saved.write(language);
      profile.set({ ...profile.get(), language });
    }
  }

  const update = () => turn(save).catch(employee.report);
  void update();
  return stopAll([
    employee.language.subscribe(update),
    whenOn(employee.online, update),
    whenOn(employee.foreground, update),
  ]);
}
