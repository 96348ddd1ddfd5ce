import { I18nManager } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Locale } from '../types/device';
import { clock } from './clock';

/** Android writes the flags in the background, and a restart kills it. */
const SAVE_MS = 500;

export const locale: Locale = {
  preferred: () => getLocales(),
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft(rightToLeft) {
    // Left allowed, an Arabic phone would mirror English too.
    I18nManager.allowRTL(rightToLeft);
    I18nManager.forceRTL(rightToLeft);
    return new Promise(resolve => clock.after(SAVE_MS, resolve));
  },
};
