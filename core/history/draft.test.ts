import { describe, expect, test } from 'vitest';
import { calendarOf, shift } from '../../test/support/calendar-builder';
import {
  baghdad,
  proposed,
  punch,
  REJECTED,
} from '../../test/support/punch-builder';
import { deriveDays, emptyDay } from '../attendance/days';
import type { Punch, PunchKind } from '../attendance/model';
import { toMs } from '../time/units';
import { draftInstants, type DraftPunch } from './draft';
import { suggestCorrection } from './suggestion';

const LATER = '01-12 09:00';
const dayOf = (punches: Punch[]) =>
  deriveDays(punches)[0] ?? emptyDay('2027-01-10', 'Asia/Baghdad');
const at = (kind: PunchKind, time: string | null) => ({
  kind,
  suggested: time && baghdad(time),
});

describe('the time of an added punch', () => {
  const picked = (kind: PunchKind, time: string, date?: string) => ({
    kind,
    suggested: null,
    time,
    date,
  });
  const instants = (add: DraftPunch[], punches: Punch[] = [], now = LATER) =>
    draftInstants({ add, setAside: [] }, dayOf(punches), toMs(baghdad(now)));

  test('crosses midnight on a night shift, in whatever order it was entered', () => {
    expect(
      instants([
        picked('out', '06:00'),
        picked('break_start', '23:30'),
        picked('in', '22:00'),
      ]),
    ).toEqual(['01-11 06:00', '23:30', '22:00'].map(baghdad));
  });

  test('follows a clock-in that is on record', () => {
    expect(instants([picked('out', '06:00')], [punch('in', '22:00')])).toEqual([
      baghdad('01-11 06:00'),
    ]);
  });

  test('is never moved into the future', () => {
    expect(
      instants([picked('out', '06:00')], [punch('in', '22:00')], '23:00'),
    ).toEqual([baghdad('06:00')]);
  });

  test('keeps a date that was chosen', () => {
    const moved = { ...at('out', '23:00'), date: '2027-01-11' };
    expect(
      instants(
        [picked('out', '06:00', '2027-01-10'), moved],
        [punch('in', '22:00')],
      ),
    ).toEqual(['06:00', '01-11 23:00'].map(baghdad));
  });

  test('is the suggestion to the second until it is changed', () => {
    expect(instants([at('in', '08:00:41'), at('out', null)])).toEqual([
      baghdad('08:00:41'),
      null,
    ]);
  });
});

describe('the suggested correction', () => {
  const SPLIT = [shift('08:00', '12:00'), shift('13:00', '17:00')];
  function suggest(punches: Punch[], shifts = SPLIT) {
    const segments = deriveDays(punches).flatMap(day => day.segments);
    return suggestCorrection(
      dayOf(punches),
      calendarOf({ shifts }),
      segments,
      toMs(baghdad(LATER)),
    );
  }

  test('replaces a rejected punch, and claims no other shift', () => {
    const rejected = punch('in', '08:02', REJECTED);
    expect(suggest([rejected, punch('out', '12:00')])).toEqual({
      add: [at('in', '08:02')],
      setAside: [rejected.id],
    });
  });

  test('closes the shift that a rejected clock-in ended', () => {
    expect(suggest([punch('in', '08:02', REJECTED)]).add).toEqual([
      at('in', '08:02'),
      at('out', '12:00'),
    ]);
  });

  test('adds a missing punch at its scheduled time', () => {
    expect(suggest([punch('in', '13:04')]).add).toEqual([at('out', '17:00')]);
    expect(suggest([punch('out', '12:01')]).add).toEqual([at('in', '08:00')]);
  });

  test('leaves the time open with no schedule, or where other work is in the way', () => {
    expect(suggest([punch('in', '08:00')], []).add).toEqual([at('out', null)]);
    expect(
      suggest([
        punch('in', '08:00'),
        punch('in', '10:00'),
        punch('out', '12:30'),
      ]).add,
    ).toEqual([at('out', null)]);
  });

  test('fills a day with no punch from its schedule', () => {
    expect(suggest([], [shift('22:00', '06:00')]).add).toEqual([
      at('in', '22:00'),
      at('out', '01-11 06:00'),
    ]);
  });

  test('is empty while one awaits approval', () => {
    expect(
      suggest([
        punch('in', '08:00'),
        punch('out', '12:00', proposed('18:00', 'pending')),
      ]).add,
    ).toEqual([]);
  });
});
