import Papa from 'papaparse';
import { expect, test } from 'vitest';
import type { Language } from '@lerem/core/api/fields';
import { deriveDays } from '@lerem/core/attendance/days';
import { monthRecord } from '@lerem/core/history/month';
import { toMs } from '@lerem/core/time/units';
import { calendarOf } from '../../../test/support/calendar-builder';
import { baghdad, punch } from '../../../test/support/punch-builder';
import { monthFile } from './month-file';

const timezone = 'Asia/Baghdad';

function fileOf(name: string, language: Language = 'en') {
  const days = deriveDays([
    punch('in', '08:00'),
    punch('break_start', '11:45'),
    punch('out', '12:00'),
    punch('in', '13:00'),
  ]);
  const calendar = calendarOf({
    holidays: [{ date: '2027-01-06', name: { en: name } }],
  });
  const record = monthRecord(
    { month: '2027-01', days, calendar },
    [],
    timezone,
    toMs(baghdad('15:00')),
  );
  const { text } = monthFile(record, { name, timezone }, language);
  return { text, rows: Papa.parse<string[]>(text).data };
}

test('a row holds closed segments only, as numbers that a spreadsheet can add', () => {
  expect(fileOf('Aziz, "Shilan"').rows[2]).toEqual([
    'Aziz, "Shilan"',
    '2027-01-10',
    '08:00–12:00, 13:00–open',
    '15',
    '225',
    '3.75',
    '0',
    'On shift',
  ]);
});

test('Arabic is marked as Unicode and holds no direction marks', () => {
  const { text, rows } = fileOf('عيد الجيش', 'ar');
  expect(text).toMatch(/^\ufeff[^\u2060-\u2069]+$/);
  expect(rows[1].at(-1)).toBe('عيد الجيش (عطلة رسمية)');
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@SUM(A1)',
  '\t=1',
  ' =1',
  '=1\n+1',
  'a;=1',
  'a\n=1',
  '=عيد',
])('%j runs as a formula in no cell', name => {
  for (const language of ['en', 'ar'] as const) {
    const cells = fileOf(name, language)
      .rows.flat()
      .flatMap(cell => cell.split(/[;\t\n]/));
    expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  }
});
