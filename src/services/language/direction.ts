import type { Language } from '@lerem/core/api/fields';
import { isRightToLeft } from '../../i18n/languages';
import type { Device, KeyValueStore } from '../../types/device';
import { slot } from '../storage/slot';

/**
 * Restarts the app if it is laid out the wrong way for the language. Should a
 * restart not help, there is no second one.
 */
export async function matchDirection(
  { locale, lifecycle }: Device,
  storage: KeyValueStore,
  language: Language,
): Promise<void> {
  const restartedFor = slot<boolean>(storage, 'restarted-for-direction');
  const rightToLeft = isRightToLeft(language);
  if (locale.isRightToLeft() === rightToLeft) {
    restartedFor.clear();
    return;
  }
  await locale.setRightToLeft(rightToLeft);
  if (restartedFor.read() !== rightToLeft && restartedFor.write(rightToLeft)) {
    lifecycle.restart();
  }
}
