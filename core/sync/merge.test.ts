import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calendarOf, shift } from '../../test/support/calendar-builder';
import {
  baghdad,
  punch,
  punchAt,
  REJECTED,
} from '../../test/support/punch-builder';
import { deriveDays } from '../attendance/days';
import { punchKind } from '../attendance/model';
import { HOUR, toIso, toMs } from '../time/units';
import { calendarWithin, mergePunches, overlayDays } from './merge';

it('gives the days that the server will, whichever punches are still unsent', () => {
  const entries = fc.uniqueArray(
    fc.record({
      hour: fc.nat(120),
      kind: fc.constantFrom(...punchKind.options),
      sent: fc.boolean(),
    }),
    { selector: entry => entry.hour, maxLength: 25, size: 'max' },
  );
  fc.assert(
    fc.property(entries, all => {
      const punches = all.map(({ kind, hour }) =>
        punchAt(kind, toIso(toMs(baghdad('00:00')) + hour * HOUR)),
      );
      const merged = mergePunches(
        deriveDays(punches.filter((_, index) => all[index].sent)),
        punches.filter((_, index) => !all[index].sent),
      );
      expect(merged).toEqual(deriveDays(punches));
    }),
    { seed: 16, numRuns: 500 },
  );
});

it('takes the server’s word on a punch that both hold', () => {
  const own = punch('in', '08:00');
  const days = deriveDays([{ ...own, ...REJECTED }]);
  expect(mergePunches(days, [own, punch('out', '12:00')])).toMatchObject([
    { totalMinutes: 0 },
  ]);
});

it('prefers the newer answer’s copy of a day', () => {
  const [first, second] = [punch('in', '01-09 08:00'), punch('in', '08:00')];
  expect(
    overlayDays(
      deriveDays([first, second]),
      deriveDays([second, punch('out', '09:00')]),
    ),
  ).toMatchObject([
    { date: '2027-01-09' },
    { date: '2027-01-10', totalMinutes: 60 },
  ]);
});

it('cuts a week that crosses New Year from two months, losing no day', () => {
  const months = [
    ['2026-12-29', '2026-12-30'],
    ['2027-01-05', '2027-01-06'],
  ].map(dates =>
    calendarOf({ shifts: dates.map(date => shift('08:00', '16:00', date)) }),
  );
  expect(
    calendarWithin(months, { from: '2026-12-30', to: '2027-01-05' }).shifts,
  ).toMatchObject([{ date: '2026-12-30' }, { date: '2027-01-05' }]);
});
