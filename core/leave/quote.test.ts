import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, datesIn, weekdayOf } from '../time/dates';
import { availableDays, toBalance, type Charge } from './balance';
import { quoteLeave, type LeaveFacts, type Span } from './quote';

const leaveTypeId = 'annual';
const shiftDates = datesIn({ from: '2027-03-01', to: '2028-01-31' }).filter(
  date => weekdayOf(date) <= 4,
);

const balance = (
  year: number,
  entitledDays: number,
  usedDays = 0,
  pending: Charge[] = [],
) =>
  toBalance(
    {
      leaveTypeId,
      typeName: {},
      allowHalfDay: true,
      year,
      entitledDays,
      usedDays,
    },
    pending,
  );

function quote(
  startDate: string,
  endDate: string,
  {
    halfDay = false,
    ...facts
  }: Partial<LeaveFacts> & { halfDay?: boolean } = {},
) {
  return quoteLeave(
    { leaveTypeId, startDate, endDate, halfDay },
    {
      allowHalfDay: true,
      roster: { shiftDates, holidays: [] },
      balances: [balance(2027, 3)],
      taken: [],
      ...facts,
    },
  );
}

const monday = { startDate: '2027-03-08', endDate: '2027-03-08' };

it.each([
  ['date_order', '2027-03-09', '2027-03-08', {}],
  ['range_too_long', '2027-03-08', '2028-03-08', {}],
  [
    'half_day_not_allowed',
    '2027-03-08',
    '2027-03-08',
    { halfDay: true, allowHalfDay: false },
  ],
  ['half_day_range', '2027-03-08', '2027-03-09', { halfDay: true }],
  ['no_working_day', '2027-03-12', '2027-03-12', { halfDay: true }],
  ['leave_overlap', '2027-03-07', '2027-03-08', { taken: [monday] }],
  ['insufficient_balance', '2027-03-07', '2027-03-10', {}],
  [null, '2027-03-09', '2027-03-11', { taken: [monday] }],
])('finds the problem %s from %s to %s', (problem, start, end, facts) => {
  expect(quote(start, end, facts).problem).toBe(problem);
});

it('lets a half day take exactly what is left of a fractional balance', () => {
  const balances = [balance(2027, 8.2, 7.7)];
  expect(
    quote('2027-03-08', '2027-03-08', { halfDay: true, balances }),
  ).toMatchObject({
    days: 0.5,
    years: [{ availableDays: 0.5, daysAfter: 0 }],
    problem: null,
  });
});

it('does not pay for next year from the balance of this one', () => {
  expect(
    quote('2027-12-29', '2028-01-02', { balances: [balance(2027, 20)] }),
  ).toMatchObject({
    problem: 'insufficient_balance',
    years: [
      { year: 2027, days: 2, daysAfter: 18 },
      { year: 2028, days: 1, daysAfter: -1 },
    ],
  });
});

it('never holds more than a balance, or a date twice, whatever is asked for', () => {
  const wish = fc.record({
    start: fc.nat(40),
    length: fc.nat(5),
    halfDay: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.nat(40),
      fc.array(wish, { minLength: 5, maxLength: 25 }),
      (quarters, wishes) => {
        const taken: (Span & Charge)[] = [];
        const balances = () =>
          [2027, 2028].map(year => balance(year, quarters / 4, 0, taken));
        for (const { start, length, halfDay } of wishes) {
          const startDate = addDays('2027-12-12', start);
          const endDate = addDays(startDate, halfDay ? 0 : length);
          const { problem, dates } = quote(startDate, endDate, {
            halfDay,
            taken,
            balances: balances(),
          });
          if (!problem) {
            taken.push({
              leaveTypeId,
              startDate,
              endDate,
              halfDay,
              chargedDates: dates,
            });
          }
        }
        const charged = taken.flatMap(({ chargedDates }) => chargedDates);
        expect(new Set(charged).size).toBe(charged.length);
        expect(
          Math.min(...balances().map(availableDays)),
        ).toBeGreaterThanOrEqual(0);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
