import { expect, it } from 'vitest';
import { calendarOf, shift } from '../../test/support/calendar-builder';
import { baghdad, punch, REJECTED } from '../../test/support/punch-builder';
import { deriveDays } from '../attendance/days';
import { shiftsToWork, turnoutOf } from './turnout';

function turnout(punches, now, plans = {}) {
  const calendar = calendarOf({ shifts: [shift('08:00', '16:00')], ...plans });
  const segments = deriveDays(punches).flatMap(day => day.segments);
  return turnoutOf(calendar, segments, Date.parse(baghdad(now))).map(each => [
    each.outcome,
    each.lateMinutes,
  ]);
}

it.each([
  ['08:05:59', 0],
  ['08:06', 6],
])('counts an arrival at %s as %i minutes late', (time, late) => {
  expect(turnout([punch('in', time)], '09:00')).toEqual([['attended', late]]);
});

it.each([
  ['08:05', 'upcoming'],
  ['08:06', 'overdue'],
  ['16:00', 'absent'],
])('finds a shift with no punch at %s %s', (now, outcome) => {
  expect(turnout([], now)).toEqual([[outcome, 0]]);
});

it('lets a clock-in at 23:55 attend a shift at midnight', () => {
  const shifts = [shift('00:00', '08:00', '2027-01-11')];
  expect(turnout([punch('in', '23:55')], '01-11 01:00', { shifts })).toEqual([
    ['attended', 0],
  ]);
});

it('judges each half of a split shift by itself', () => {
  const shifts = [shift('08:00', '12:00'), shift('13:00', '17:00')];
  const punches = [
    punch('in', '08:00'),
    punch('out', '12:00'),
    punch('in', '13:30'),
  ];
  expect(turnout(punches, '14:00', { shifts })).toEqual([
    ['attended', 0],
    ['attended', 30],
  ]);
});

it.each([
  [
    'a rejected segment',
    [punch('in', '08:00', REJECTED), punch('out', '16:00')],
  ],
  ['a segment forgotten the day before', [punch('in', '01-09 08:00')]],
])('is not attended by %s', (_, punches) => {
  expect(turnout(punches, '17:00')).toEqual([['absent', 0]]);
});

it.each([
  ['a holiday', { holidays: [{ date: '2027-01-10' }] }],
  ['half a day of leave', { leave: [{ date: '2027-01-10', halfDay: true }] }],
])('finds nobody late or absent on %s', (_, plans) => {
  expect(turnout([], '17:00', plans)).toEqual([['excused', 0]]);
  expect(turnout([punch('in', '12:00')], '13:00', plans)).toEqual([
    ['attended', 0],
  ]);
});

it.each([
  [1, 'an ordinary day', {}],
  [0, 'a holiday', { holidays: [{ date: '2027-01-10' }] }],
  [0, 'a day of leave', { leave: [{ date: '2027-01-10', halfDay: false }] }],
  [
    1,
    'half a day of leave',
    { leave: [{ date: '2027-01-10', halfDay: true }] },
  ],
])('leaves %i of one shift to work on %s', (count, _, plans) => {
  const calendar = calendarOf({ shifts: [shift('08:00', '16:00')], ...plans });
  expect(shiftsToWork(calendar)).toHaveLength(count);
});
