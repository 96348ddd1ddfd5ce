import type { Language } from '@lerem/core/api/fields';
import type { PhoneLocale } from '../types/device';

/** Each language in its own words, so that its readers can always find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  ckb: 'کوردی',
};

export function isRightToLeft(language: Language): boolean {
  return language !== 'en';
}

/** The first of the phone's languages that Lerem speaks, or else English. */
export function phoneLanguage(locales: readonly PhoneLocale[]): Language {
  return locales.map(languageOf).find(language => language !== null) ?? 'en';
}

function languageOf({
  languageCode,
  scriptCode,
  isRTL,
}: PhoneLocale): Language | null {
  switch (languageCode) {
    case 'en':
    case 'ar':
    case 'ckb':
      return languageCode;
    case 'ku':
      // In Latin script this is Kurmanji, whose readers may not read Sorani.
      return scriptCode === 'Arab' || isRTL ? 'ckb' : null;
    default:
      return null;
  }
}
