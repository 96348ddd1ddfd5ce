import { expect, it } from 'vitest';
import { calendarOf, shift } from '../../test/support/calendar-builder';
import { baghdad } from '../../test/support/punch-builder';
import type { Calendar } from '../api/calendar';
import { addDays } from '../time/dates';
import { toMs } from '../time/units';
import { timeInZone } from '../time/zones';
import { planReminders } from './plan';

const split = [shift('08:00', '12:00'), shift('13:00', '17:00')];

function plan(calendar: Partial<Calendar>, now: string, clockedIn?: string) {
  const clockedInAt = clockedIn ? toMs(baghdad(clockedIn)) : null;
  return planReminders(
    { calendar: calendarOf(calendar), clockedInAt, shiftReminders: true },
    toMs(baghdad(now)),
  ).map(({ kind, at }) => `${timeInZone(at, 'Asia/Baghdad')} ${kind}`);
}

it('reminds before each part of a split shift that is still to come', () => {
  expect(plan({ shifts: split }, '06:00')).toEqual([
    '07:45 shift_start',
    '12:45 shift_start',
  ]);
  expect(plan({ shifts: split }, '12:01')).toEqual(['12:45 shift_start']);
});

it('reminds someone who is clocked in of the ends, and of tomorrow', () => {
  expect(
    plan(
      { shifts: [...split, shift('08:00', '12:00', '2027-01-11')] },
      '07:30',
      '07:30',
    ),
  ).toEqual([
    '12:15 shift_end',
    '17:15 shift_end',
    '23:30 long_segment',
    '07:45 shift_start',
  ]);
});

it('says nothing between two shifts that run into each other, overnight too', () => {
  expect(
    plan(
      { shifts: [shift('18:00', '22:00'), shift('22:00', '06:00')] },
      '18:00',
      '18:00',
    ),
  ).toEqual(['06:15 shift_end', '10:00 long_segment']);
});

it('is silent on a holiday and on leave', () => {
  const date = '2027-01-10';
  expect(
    plan({ shifts: split, holidays: [{ date, name: {} }] }, '06:00'),
  ).toEqual([]);
  expect(
    plan(
      {
        shifts: split,
        leave: [{ date, requestId: 'leave', typeName: {}, halfDay: false }],
      },
      '06:00',
    ),
  ).toEqual([]);
});

it('stays within what a phone can schedule', () => {
  const shifts = Array.from({ length: 90 }, (_, day) =>
    shift('08:00', '16:00', addDays('2027-01-10', day)),
  );
  expect(plan({ shifts }, '06:00')).toHaveLength(40);
});
