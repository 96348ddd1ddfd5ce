import { expect, test } from 'vitest';
import { baghdad, punch } from '../../test/support/punch-builder';
import { deriveDays } from '../attendance/days';
import type { Punch } from '../attendance/model';
import { toMs } from '../time/units';
import { timeInZone } from '../time/zones';
import { sharingTimeline } from './sharing-timeline';

function timeline(punches: Punch[], shared: [string, string][]) {
  const spans = shared.map(([start, end]) => ({
    start: baghdad(start),
    end: baghdad(end),
    points: 2,
    managerName: 'Dara',
  }));
  const time = (ms: number) => timeInZone(ms, 'Asia/Baghdad');
  return sharingTimeline(
    spans,
    deriveDays(punches)[0]?.segments ?? [],
    toMs(baghdad('15:00')),
  ).map(({ kind, start, end }) => `${kind} ${time(start)} ${time(end)}`);
}

test('breaks, time off shift and silences stand between the shared spans', () => {
  const punches = [
    punch('in', '08:00'),
    punch('break_start', '10:00'),
    punch('break_end', '10:03'),
    punch('out', '12:00'),
    punch('in', '13:00'),
  ];
  expect(
    timeline(punches, [
      ['08:00', '09:59'],
      ['10:03', '11:00'],
      ['13:01', '14:00'],
    ]),
  ).toEqual([
    'shared 08:00 09:59',
    'break 10:00 10:03',
    'shared 10:03 11:00',
    'silent 11:00 12:00',
    'off 12:00 13:00',
    'shared 13:01 14:00',
    'silent 14:00 15:00',
  ]);
});

test('a running break lasts until now', () => {
  expect(
    timeline([punch('in', '14:00'), punch('break_start', '14:30')], []),
  ).toEqual(['silent 14:00 14:30', 'break 14:30 15:00']);
});

test('a day with no work has no timeline', () => {
  expect(timeline([], [])).toEqual([]);
});
