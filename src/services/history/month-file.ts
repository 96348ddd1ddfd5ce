import Papa from 'papaparse';
import type { Language } from '@lerem/core/api/fields';
import type { Profile } from '@lerem/core/api/me';
import { breakMinutesOf } from '@lerem/core/history/findings';
import { dueMinutes, type MonthRecord } from '@lerem/core/history/month';
import { createDayWording } from '../../i18n/day-wording';
import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

const COLUMNS = [
  'employee',
  'date',
  'segments',
  'breaks',
  'minutes',
  'hours',
  'scheduled',
  'notes',
] as const;

/** Wider than the library's own pattern, which lets a cell of several lines through. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
/** A spreadsheet may split cells at these too, whatever the quotes say. */
const OTHER_SEPARATORS = /[;\t\r\n]+/g;
/** Spreadsheets draw these as boxes. */
const INVISIBLE_MARKS = /[\u2060\u2066-\u2069]/g;

/** A month as a CSV file. As in payroll, only closed segments count. */
export function monthFile(
  { month, eventful }: MonthRecord,
  { name, timezone }: Pick<Profile, 'name' | 'timezone'>,
  language: Language,
) {
  const t = i18n.getFixedT(language);
  const format = createFormat(language, timezone);
  const words = createDayWording(language, format);
  const rows = eventful.map(({ day, plan, note }) => {
    const notes = [
      ...words.timeOff(plan).map(off => `${off.name} (${off.kind})`),
      ...(note ? [words.note(note, day.timezone)] : []),
    ];
    return [
      plain(name),
      day.date,
      plain(words.spans(day)),
      breakMinutesOf(day),
      day.totalMinutes,
      Number((day.totalMinutes / 60).toFixed(2)),
      dueMinutes(plan),
      plain(format.list(notes)),
    ];
  });
  const table = Papa.unparse(
    [COLUMNS.map(column => t(`history.columns.${column}`)), ...rows],
    { escapeFormulae: FORMULA },
  );
  return {
    name: `lerem-${month}.csv`,
    mimeType: 'text/csv',
    // Without the mark, Excel reads the file in a legacy encoding.
    text: Papa.BYTE_ORDER_MARK + table,
  };
}

function plain(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').replace(OTHER_SEPARATORS, ' ');
}
