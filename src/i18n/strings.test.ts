import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { ERROR_STATUS } from '@lerem/core/api/errors';
import { LANGUAGES, type Language } from '@lerem/core/api/fields';
import { hasArabicScript } from './bidi';
import { resources } from './resources';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{\s*(\w+).*?\}\}/g;

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );
}

const stringsOf = (language: Language) =>
  new Map(flatten(resources[language].translation));
const stem = (key: string) => key.replace(PLURAL, '');
const placeholders = (text: string) =>
  [
    ...new Set(Array.from(text.matchAll(PLACEHOLDER), match => match[1])),
  ].sort();
const keysWhere = (
  language: Language,
  isWrong: (text: string, key: string) => boolean,
) =>
  [...stringsOf(language)]
    .filter(([key, text]) => isWrong(text, key))
    .map(([key]) => key);

const english = stringsOf('en');

describe.each(LANGUAGES)('the %s strings', language => {
  test('have every key, in the plural forms of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const expected = [...english].flatMap(([key, text]) =>
      PLURAL.test(key) || placeholders(text).includes('count')
        ? forms.map(form => `${stem(key)}_${form}`)
        : [key],
    );
    expect([...stringsOf(language).keys()].sort()).toEqual(
      [...new Set(expected)].sort(),
    );
  });

  test('have the placeholders of the English', () => {
    const wrong = keysWhere(language, (text, key) => {
      // "One day" and "two days" are said in words.
      const needed = (name: string) =>
        name !== 'count' || !/_(zero|one|two)$/.test(key);
      const model = english.get(key.replace(PLURAL, '_other')) ?? '';
      return (
        placeholders(text).filter(needed).join() !==
        placeholders(model).filter(needed).join()
      );
    });
    expect(wrong).toEqual([]);
  });

  test('are never empty, and use Latin digits only', () => {
    expect(
      keysWhere(
        language,
        text => !text.trim() || /[\u0660-\u066c\u06f0-\u06f9]/.test(text),
      ),
    ).toEqual([]);
  });
});

test.each(['ar', 'ckb'] as const)(
  'no %s string is left in English',
  language => {
    const untranslated = (text: string) =>
      /[a-z]/i.test(text.replace(PLACEHOLDER, '')) && !hasArabicScript(text);
    expect(keysWhere(language, untranslated)).toEqual([]);
  },
);

test('Sorani and Arabic each keep to their own letters', () => {
  expect(keysWhere('ckb', text => /[كيىة]/.test(text))).toEqual([]);
  expect(keysWhere('ar', text => /[کیەڕڵۆێ]/.test(text))).toEqual([]);
});

test('every refusal by the server has words', () => {
  expect(
    Object.keys(ERROR_STATUS).filter(code => !english.has(`errors.${code}`)),
  ).toEqual([]);
});

test('every key is used', () => {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(`src/${file}`, 'utf8'))
    .join('\n');
  const templates = Array.from(
    source.matchAll(/`(\w+\.[^`]*\$\{[^`]*)`/g),
    ([, template]) =>
      new RegExp(
        `^${template
          .split(/\$\{.*?\}/s)
          .map(part => part.replace(/\W/g, '\\$&'))
          .join('\\w+')}$`,
      ),
  );
  const isUsed = (key: string) =>
    source.includes(`'${key}'`) ||
    templates.some(template => template.test(key));
  expect(keysWhere('en', (_, key) => !isUsed(stem(key)))).toEqual([]);
});
