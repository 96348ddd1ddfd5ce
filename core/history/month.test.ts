import { describe, expect, test } from 'vitest';
import { calendarOf, shift } from '../../test/support/calendar-builder';
import {
  baghdad,
  proposed,
  punch,
  REJECTED,
} from '../../test/support/punch-builder';
import type { Calendar } from '../api/calendar';
import { deriveDays } from '../attendance/days';
import type { Punch } from '../attendance/model';
import { toMs } from '../time/units';
import { monthRecord, neighboursNeeded } from './month';

const ZONE = 'Asia/Baghdad';
const MORNING = { shifts: [shift('08:00', '12:00')] };

function january(
  punches: Punch[],
  plan: Partial<Calendar> = {},
  now = '01-12 09:00',
) {
  return monthRecord(
    { month: '2027-01', days: deriveDays(punches), calendar: calendarOf(plan) },
    [],
    ZONE,
    toMs(baghdad(now)),
  );
}
const noteOn10th = (...facts: Parameters<typeof january>) =>
  january(...facts).dates[9].note;

describe('a month’s total', () => {
  test('counts a running segment up to now', () => {
    expect(january([punch('in', '08:00')], {}, '10:30').minutes).toBe(150);
  });

  test('stops counting a segment that was forgotten', () => {
    expect(january([punch('in', '08:00')]).eventful).toMatchObject([
      { minutes: 0, note: { kind: 'no_clock_out' } },
    ]);
  });

  test.each([
    { halfDay: true, due: 120 },
    { halfDay: false, due: 0 },
  ])('is due $due minutes of four hours on leave', ({ halfDay, due }) => {
    const leave = [{ date: '2027-01-10', halfDay, typeName: { en: 'Sick' } }];
    expect(january([], { ...MORNING, leave }).dueMinutes).toBe(due);
  });

  test('stands against the shifts that have begun, less holidays', () => {
    const record = january([], {
      shifts: ['10', '11', '12', '13'].map(day =>
        shift('08:00', '12:00', `2027-01-${day}`),
      ),
      holidays: ['11', '20'].map(day => ({
        date: `2027-01-${day}`,
        name: { en: 'Eid' },
      })),
    });
    expect(record.dueMinutes).toBe(480);
    expect(
      record.eventful.map(({ day, note }) => [day.date, note?.kind]),
    ).toEqual([
      ['2027-01-10', 'missed'],
      ['2027-01-11', undefined],
      ['2027-01-12', 'overdue'],
    ]);
  });
});

describe('a day’s note', () => {
  const out = punch('out', '12:00');
  test.each<[string, Punch[]]>([
    ['no_breaks', [punch('in', '08:05'), out]],
    ['late', [punch('in', '08:06'), out]],
    ['breaks', [punch('in', '08:00'), punch('break_start', '11:45'), out]],
    ['refused', [punch('in', '08:00', REJECTED), out]],
    [
      'no_breaks',
      [punch('in', '08:00', { ...REJECTED, review: 'accepted' }), out],
    ],
    ['not_counted', [punch('in', '08:00', { review: 'set_aside' }), out]],
    ['unpaired', [out]],
    ['unsynced', [punch('in', '08:00'), { ...out, syncStatus: 'queued' }]],
    ['flagged', [punch('in', '08:00', { flags: ['mocked_position'] }), out]],
    [
      'awaiting_approval',
      [
        punch('in', '08:00'),
        punch('out', '12:00', proposed('18:00', 'pending')),
      ],
    ],
    [
      'corrected',
      [
        punch('in', '08:00', REJECTED),
        punch('in', '08:00', proposed('18:00', 'approved')),
        out,
      ],
    ],
  ])('says %s (case %#)', (kind, punches) => {
    expect(noteOn10th(punches, MORNING)?.kind).toBe(kind);
  });

  test('tells of a missed half of a split shift', () => {
    const shifts = [...MORNING.shifts, shift('13:00', '17:00')];
    expect(noteOn10th([punch('in', '08:00'), out], { shifts })).toEqual({
      kind: 'missed',
      startTime: '13:00',
    });
  });
});

test('a shift at midnight on the 1st is attended by a clock-in of the month before', () => {
  const now = toMs(baghdad('02-02 09:00'));
  const february = {
    month: '2027-02',
    days: [],
    calendar: calendarOf({ shifts: [shift('00:00', '08:00', '2027-02-01')] }),
  };
  const before = deriveDays([
    punch('in', '01-31 23:55'),
    punch('out', '02-01 08:00'),
  ]);
  expect(neighboursNeeded(february, now)).toEqual(['2027-01', null]);
  expect(monthRecord(february, before, ZONE, now).eventful).toEqual([]);
});
