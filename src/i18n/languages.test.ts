import { expect, test } from 'vitest';
import { phoneLanguage } from './languages';

function locale(tag: string) {
  const { language, script } = new Intl.Locale(tag);
  return {
    languageCode: language,
    scriptCode: script,
    countryCode: 'IQ',
    isRTL: false,
  };
}

test.each([
  [['ckb-IQ'], 'ckb'],
  [['ku-Arab-IQ'], 'ckb'],
  [['ku-TR'], 'en'],
  [['ar-IQ', 'en-US'], 'ar'],
  [['tr-TR', 'ar-IQ'], 'ar'],
  [['fa-IR'], 'en'],
  [[], 'en'],
])('a phone set to %j starts in %s', (tags, language) => {
  expect(phoneLanguage(tags.map(locale))).toBe(language);
});
