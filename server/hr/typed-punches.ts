import type { Correction } from '@lerem/core/api/corrections';
import { punchKind } from '@lerem/core/attendance/model';
import { toLatinDigits } from '@lerem/core/text/digits';
import { addDays } from '@lerem/core/time/dates';
import { toIso } from '@lerem/core/time/units';
import { instantInZone } from '@lerem/core/time/zones';
import { ApiError } from '../http/api-error';

const ENTRY =
  /^(in|out|break[ _-]start|break[ _-]end) ([01]?\d|2[0-3]):([0-5]\d)( next day)?$/;

/** Reads "in 22:00, out 06:10 next day" as punches on a date. */
export function readTypedPunches(
  typed: string,
  date: string,
  timezone: string,
): Correction['add'] {
  const entries = toLatinDigits(typed)
    .toLowerCase()
    .split(/[,;،\n]/)
    .map(entry => entry.trim().replace(/\s+/g, ' '))
    .filter(Boolean);

  const punches: Correction['add'] = [];
  for (const entry of entries) {
    const [, kind, hour, minute, nextDay] = ENTRY.exec(entry) ?? [];
    if (!kind || !hour) {
      throw new ApiError(
        'invalid_input',
        `"${entry}" is not a punch. Write them like: in 08:00, break start 12:00, break end 12:30, out 17:00.`,
      );
    }
    const time = toIso(
      instantInZone(
        addDays(date, nextDay ? 1 : 0),
        `${hour.padStart(2, '0')}:${minute}`,
        timezone,
      ),
    );
    if (punches.some(earlier => earlier.time > time)) {
      throw new ApiError(
        'invalid_input',
        `"${entry}" is earlier than the punch before it. List them in order, and write "next day" after a time past midnight.`,
      );
    }
    punches.push({ kind: punchKind.parse(kind.replace(/[ -]/, '_')), time });
  }
  return punches;
}
