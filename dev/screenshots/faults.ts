import type { Page } from 'playwright-core';
import type { Language } from '@lerem/core/api/fields';
import type {} from '../browser/inspector/inspector';

/** A string's key, an unfilled blank, an error code or a failed calculation. */
const RAW_TEXT = /\{\{|\bundefined\b|\bNaN\b|\[object|^[a-z]+[._][\w.]+$/i;
const WRITTEN_BY_PEOPLE = /(name|title|details|reason|comment|decidedBy)$/i;
const SAME_IN_ANY_LANGUAGE = /\S+@\S+|Lerem|English|CSV|PDF/g;

const latinWords = (text: string): string[] => text.match(/[a-z]{3,}/gi) ?? [];

/** Call it before the app starts. The result lists what is wrong with the open screen. */
export function faultFinder(page: Page) {
  const peoplesWords = new Set<string>();
  function learn(key: string, value: unknown) {
    if (typeof value === 'string' && WRITTEN_BY_PEOPLE.test(key)) {
      latinWords(value).forEach(word => peoplesWords.add(word));
    }
    return value;
  }
  page.on('response', async response => {
    if (response.headers()['content-type']?.includes('json')) {
      JSON.parse((await response.text().catch(() => '')) || '{}', learn);
    }
  });
  const isTheirs = (word: string) => peoplesWords.has(word);

  return async (language: Language): Promise<string[]> => {
    const { layout, wording } = await page.evaluate(() => ({
      layout: inspector.layoutFaults(),
      wording: inspector.wording(),
    }));
    const isUntranslated = (text: string) =>
      language !== 'en' &&
      !latinWords(text.replace(SAME_IN_ANY_LANGUAGE, '')).every(isTheirs);
    return [
      ...layout
        .filter(
          ({ kind, text }) =>
            kind !== 'shortened' || !latinWords(text).some(isTheirs),
        )
        .map(({ kind, text }) => `${kind}: ${text}`),
      ...wording.filter(isUntranslated).map(text => `untranslated: ${text}`),
      ...wording
        .filter(text => RAW_TEXT.test(text))
        .map(text => `raw text: ${text}`),
    ];
  };
}
