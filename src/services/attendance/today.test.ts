import type { Shift } from '@lerem/core/api/calendar';
import { deriveDays } from '@lerem/core/attendance/days';
import type { Punch } from '@lerem/core/attendance/model';
import { shiftStatus } from '@lerem/core/attendance/status';
import { toMs } from '@lerem/core/time/units';
import { dateInZone } from '@lerem/core/time/zones';
import { describe, expect, it } from 'vitest';
import { calendarOf, shift } from '../../../test/support/calendar-builder';
import { baghdad, punch } from '../../../test/support/punch-builder';
import { todayView } from './today';

const ZONE = 'Asia/Baghdad';
const SPLIT = [shift('08:00', '12:00'), shift('16:00', '20:00')];

function viewAt(time: string, punches: Punch[], shifts: Shift[] = []) {
  const now = toMs(baghdad(time));
  const known = {
    date: dateInZone(now, ZONE),
    status: shiftStatus(punches, now),
    days: deriveDays(punches),
    calendar: calendarOf({ shifts }),
  };
  return todayView(known, ZONE, now);
}

describe('Today', () => {
  it('still shows a night shift on the day that it ended', () => {
    const night = [punch('in', '21:55'), punch('out', '01-11 06:03')];
    const totals = (time: string) =>
      viewAt(time, night).days.map(day => day.totalMinutes);
    expect(totals('01-11 06:04')).toEqual([488, 0]);
    expect(totals('01-12 00:00')).toEqual([0]);
  });

  it.each([
    ['08:00', '13:59', null],
    ['08:00', '14:00', { shiftEndTime: '12:00' }],
    ['08:00', '20:00', { shiftEndTime: '12:00' }],
    ['15:57', '20:30', null],
    ['15:57', '01-11 07:55', { shiftEndTime: '20:00' }],
    ['15:57', '01-11 08:00', { shiftEndTime: null }],
  ])(
    'on a split shift begun at %s, finds the clock-out at %s overdue: %j',
    (start, now, overdue) => {
      expect(viewAt(now, [punch('in', start)], SPLIT).overdue).toEqual(overdue);
    },
  );

  it('suspects nothing of someone who works through an hour between shifts', () => {
    const shifts = [shift('08:00', '12:00'), shift('13:00', '17:00')];
    expect(viewAt('17:00', [punch('in', '08:00')], shifts).overdue).toBeNull();
  });
});
