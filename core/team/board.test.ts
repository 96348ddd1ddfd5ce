import { describe, expect, it } from 'vitest';
import { calendarOf, shift } from '../../test/support/calendar-builder';
import { baghdad, proposed, punch } from '../../test/support/punch-builder';
import { deriveDays } from '../attendance/days';
import { teamBoard } from './board';

const GATE = { id: 'site', name: 'Gate', lat: 36, lng: 44, radiusM: 100 };
const DAY_SHIFT = { shifts: [shift('08:00', '16:00')] };
const SPLIT = { shifts: [shift('08:00', '12:00'), shift('13:00', '17:00')] };
const NIGHT = { shifts: [shift('22:00', '06:00', '2027-01-09')] };
const MORNING = [punch('in', '08:00'), punch('out', '12:00')];

function member(now, punches, plans, point = null) {
  const report = {
    employeeId: 'id',
    name: 'Shilan',
    timezone: 'Asia/Baghdad',
    sites: [GATE],
    days: deriveDays(punches),
    calendar: calendarOf(plans),
    point,
    sharedFace: false,
  };
  return teamBoard([report], Date.parse(baghdad(now)))[0];
}

describe('someone off shift', () => {
  it.each([
    ['due_later', 'before the shift', '07:00', [], DAY_SHIFT],
    ['no_punch', 'during the shift', '09:00', [], DAY_SHIFT],
    ['no_punch', 'after a missed shift', '18:00', [], DAY_SHIFT],
    ['no_punch', 'during last night’s shift', '01:00', [], NIGHT],
    [
      'due_later',
      'between the halves of a split shift',
      '12:30',
      MORNING,
      SPLIT,
    ],
    ['no_punch', 'when the second half is missed', '14:00', MORNING, SPLIT],
    ['finished', 'after clocking out', '13:00', MORNING, DAY_SHIFT],
    [
      'finished',
      'after a night shift',
      '09:00',
      [punch('in', '01-09 22:00'), punch('out', '06:00')],
      NIGHT,
    ],
    [
      'finished',
      'while a clock-out awaits approval',
      '20:00',
      [
        punch('in', '08:00'),
        punch('out', '16:00', proposed('19:00', 'pending')),
      ],
      DAY_SHIFT,
    ],
    [
      'on_leave',
      'on leave',
      '09:00',
      [],
      { ...DAY_SHIFT, leave: [{ date: '2027-01-10' }] },
    ],
    [
      'off',
      'on a holiday',
      '09:00',
      [],
      { ...DAY_SHIFT, holidays: [{ date: '2027-01-10' }] },
    ],
  ])('is %s %s', (situation, _, now, punches, plans) => {
    expect(member(now, punches, plans)).toMatchObject({
      situation,
      state: 'off',
    });
  });
});

describe('someone on shift', () => {
  const seen = (time, metres, accuracyM = 10) => ({
    lat: GATE.lat + metres / 111_195,
    lng: GATE.lng,
    accuracyM,
    recordedAt: baghdad(time),
  });

  it.each([
    ['on_site', 'just after clocking in', '08:10', null],
    ['not_seen', 'with no point for long', '08:16', null],
    ['not_seen', 'with an old point', '10:00', seen('09:00', 900)],
    ['away', 'outside the fence', '10:00', seen('09:59', 900)],
    [
      'on_site',
      'with a fix too rough to tell',
      '10:00',
      seen('09:59', 900, 2000),
    ],
  ])('is %s %s', (situation, _, now, point) => {
    expect(
      member(now, [punch('in', '08:00')], DAY_SHIFT, point).situation,
    ).toBe(situation);
  });

  it('is neither away nor unseen during a break, or just after it', () => {
    const punches = [punch('in', '08:00'), punch('break_start', '12:00')];
    const point = seen('11:59', 900);
    expect(member('12:50', punches, DAY_SHIFT, point).situation).toBe(
      'on_break',
    );
    expect(
      member(
        '13:01',
        [...punches, punch('break_end', '13:00')],
        DAY_SHIFT,
        point,
      ).situation,
    ).toBe('on_site');
  });

  it('has forgotten to clock out after 16 hours, even on a break', () => {
    const punches = [
      punch('in', '01-09 08:00'),
      punch('break_start', '01-09 12:00'),
    ];
    expect(member('00:00', punches, {}).forgotten).toBe(false);
    expect(member('00:01', punches, {}).forgotten).toBe(true);
  });

  it('keeps the minutes and lateness of a night shift after midnight', () => {
    expect(
      member('01:00', [punch('in', '01-09 22:30')], NIGHT, seen('00:59', 0)),
    ).toMatchObject({
      situation: 'late',
      lateMinutes: 30,
      totalMinutes: 150,
    });
  });
});
