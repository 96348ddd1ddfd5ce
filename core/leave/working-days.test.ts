import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, datesIn, weekdayOf } from '../time/dates';
import { PATTERN_DATES, workingDays } from './working-days';

const sundayToThursday = (from: string, to: string) =>
  datesIn({ from, to }).filter(date => weekdayOf(date) <= 4);

const working = (
  from: string,
  to: string,
  shiftDates: string[],
  holidays: string[] = [],
) => workingDays({ from, to }, { shiftDates, holidays });

it('counts a split shift once, and skips a date with no shift', () => {
  const shifts = ['2027-03-18', '2027-03-22', '2027-03-22', '2027-03-23'];
  expect(working('2027-03-18', '2027-03-23', shifts)).toEqual({
    dates: ['2027-03-18', '2027-03-22', '2027-03-23'],
    projected: false,
  });
});

it('leaves out holidays, within the schedule and past it', () => {
  const shifts = sundayToThursday('2027-03-07', '2027-03-18');
  expect(
    working('2027-03-17', '2027-03-22', shifts, ['2027-03-17', '2027-03-21']),
  ).toEqual({
    dates: ['2027-03-18', '2027-03-22'],
    projected: true,
  });
});

it('repeats only the weekdays of the last four scheduled weeks', () => {
  const oldSaturday = '2027-01-30';
  const shifts = [oldSaturday, ...sundayToThursday('2027-02-07', '2027-03-04')];
  expect(working('2027-06-05', '2027-06-11', shifts).dates).toEqual(
    sundayToThursday('2027-06-06', '2027-06-10'),
  );
});

it('looks past empty weeks when one shift stands far ahead', () => {
  const shifts = [
    ...sundayToThursday('2027-02-07', '2027-03-04'),
    '2027-09-01',
  ];
  expect(working('2027-09-05', '2027-09-11', shifts).dates).toHaveLength(5);
});

it('finds no working day for someone who was never scheduled', () => {
  expect(working('2027-03-07', '2027-03-11', [])).toEqual({
    dates: [],
    projected: false,
  });
});

const date = fc.nat(150).map(days => addDays('2026-11-01', days));
const dates = fc.array(date, { maxLength: 90, size: 'max' });

it('costs the same whether leave is asked for whole or in two parts', () => {
  fc.assert(
    fc.property(
      dates,
      dates,
      date,
      fc.nat(30),
      fc.nat(30),
      (shifts, holidays, from, first, second) => {
        const cut = addDays(from, first);
        const to = addDays(cut, second + 1);
        expect(working(from, to, shifts, holidays).dates).toEqual([
          ...working(from, cut, shifts, holidays).dates,
          ...working(addDays(cut, 1), to, shifts, holidays).dates,
        ]);
      },
    ),
    { seed: 1 },
  );
});

it('needs no shifts but those in the range and the latest ones', () => {
  fc.assert(
    fc.property(dates, date, fc.nat(60), (shifts, from, length) => {
      const to = addDays(from, length);
      const known = [
        ...shifts.filter(shift => from <= shift && shift <= to),
        ...[...new Set(shifts)].sort().slice(-PATTERN_DATES),
      ];
      expect(working(from, to, known)).toEqual(working(from, to, shifts));
    }),
    { seed: 1 },
  );
});
