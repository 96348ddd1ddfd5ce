import { expect, test, vi } from 'vitest';
import { LANGUAGES } from '@lerem/core/api/fields';
import { DAY, HOUR, MINUTE } from '@lerem/core/time/units';
import { createFormat } from './format';

// As on a phone, where the engine has none of its own.
vi.hoisted(() => Reflect.deleteProperty(Intl, 'PluralRules'));

const [en, ar, ckb] = LANGUAGES.map(language =>
  createFormat(language, 'Asia/Baghdad'),
);
const NOW = Date.parse('2027-01-07T12:00Z');

test('Arabic days take all six plural forms', () => {
  expect([0, 1, 2, 3, 11, 100, 0.5].map(ar.days)).toEqual([
    '0 يوم',
    'يوم واحد',
    'يومان',
    '3 أيام',
    '11 يومًا',
    '100 يوم',
    '0.5 يوم',
  ]);
});

test.each([en, ar, ckb])(
  'numbers, times and sent dates are in Latin digits (%#)',
  format => {
    expect(format.number(7.5)).toBe('7.5');
    expect(format.number(1250000.25)).toBe('1,250,000.25');
    expect(format.days(7.5)).toMatch(/^7\.5 /);
    expect(format.time('2027-02-06T21:30Z')).toBe('00:30');
    expect(format.dateOf('2027-02-06T21:30Z')).toBe('2027-02-07');
  },
);

test('a past day keeps the zone that it was worked in', () => {
  expect(en.time(NOW, 'Europe/London')).toBe('12:00');
});

test('months have their Iraqi names', () => {
  expect([en, ar, ckb].map(format => format.weekdayDate('2027-01-07'))).toEqual(
    [
      'Thu 7\u00a0Jan',
      'الخميس، 7\u00a0كانون الثاني',
      'پێنجشەممە، 7ی\u00a0کانوونی دووەم',
    ],
  );
  expect([en, ar].map(format => format.month('2027-09'))).toEqual([
    'September 2027',
    'أيلول 2027',
  ]);
});

test('a range of bare times runs right to left in Arabic, whatever surrounds it', () => {
  expect(ar.range('22:00', '06:00')).toBe(
    '\u2067\u206822:00\u2069\u00a0–\u2060\u00a0\u206806:00\u2069\u2069',
  );
  expect(en.range('22:00', '06:00')).toBe('22:00–\u206006:00');
});

test('a name in the other direction keeps its own order', () => {
  expect(ar.isolate('Gate 4 (B)')).toBe('\u2068Gate 4 (B)\u2069');
  expect(en.isolate('بوابة 4')).toBe('\u2068بوابة 4\u2069');
  expect(en.isolate('Gate 4 (B)')).toBe('Gate 4 (B)');
});

test.each([
  ['2027-01-17', '2027-01-17', '17\u00a0Jan'],
  ['2027-01-17', '2027-01-19', '17–\u206019\u00a0Jan'],
  ['2027-01-30', '2027-02-02', '30\u00a0Jan – 2\u00a0Feb'],
  ['2026-12-30', '2027-01-05', '30\u00a0Dec 2026 – 5\u00a0Jan 2027'],
])('%s to %s reads %s', (from, to, words) => {
  expect(en.dateRange(from, to)).toBe(words);
});

test('durations are hours and minutes', () => {
  expect([0, 465, 1561].map(en.duration)).toEqual([
    '0 h 00 m',
    '7 h 45 m',
    '26 h 01 m',
  ]);
  expect([15, 480, 450].map(en.shortDuration)).toEqual([
    '15 m',
    '8 h',
    '7 h 30 m',
  ]);
});

test('an age is in its largest whole unit, and never in the future', () => {
  const ages = [-MINUTE, 59_000, 18 * MINUTE, HOUR, 2 * DAY];
  expect(ages.map(ms => en.age(NOW - ms, NOW))).toEqual([
    'just now',
    'just now',
    '18 min ago',
    '1 hour ago',
    '2 days ago',
  ]);
});

test('everything from one date is the same number of days old', () => {
  const now = Date.parse('2027-03-18T15:24+03:00');
  expect(en.age('2027-03-16T09:40+03:00', now)).toBe('2 days ago');
  expect(en.age('2027-03-16T18:00+03:00', now)).toBe('2 days ago');
});

test('a time from another day says which day', () => {
  expect(en.recentTime(NOW - HOUR, NOW)).toBe('14:00');
  expect(en.recentTime(NOW - 16 * HOUR, NOW)).toBe('23:00 yesterday');
  expect(
    [en, ar, ckb].map(format => format.recentTime(NOW - 2 * DAY, NOW)),
  ).toEqual([
    '15:00 on 5\u00a0Jan',
    '15:00 يوم 5\u00a0كانون الثاني',
    '15:00ی 5ی\u00a0کانوونی دووەم',
  ]);
});

test('a report’s day turns at their own midnight', () => {
  expect(en.recentTime(NOW - 16 * HOUR, NOW, 'Asia/Dubai')).toBe('00:00');
});

test('distances turn to kilometres at a thousand metres', () => {
  expect([399.6, 999.7, 12_340].map(en.distance)).toEqual([
    '400 m',
    '1 km',
    '12.3 km',
  ]);
});

test('a name that HR left untranslated falls back to one that it gave', () => {
  expect(en.localName({ en: 'Annual', ar: 'سنوية' })).toBe('Annual');
  expect(ckb.localName({ ar: 'سنوية', ckb: '' })).toContain('سنوية');
});
