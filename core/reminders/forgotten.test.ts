import { expect, it } from 'vitest';
import { shift } from '../../test/support/calendar-builder';
import { baghdad } from '../../test/support/punch-builder';
import { toMs } from '../time/units';
import { chosenInstant, clockOutRange } from './forgotten';

const split = [shift('08:00', '12:00'), shift('13:00', '17:00')];
const tomorrow = [shift('08:00', '12:00', '2027-01-11')];

it.each([
  ['the end of the shift', split, '08:00', '23:00', '12:00'],
  ['the end of the shift of the last punch', split, '14:10', '23:00', '17:00'],
  [
    'eight hours when none was scheduled',
    tomorrow,
    '08:00',
    '01-11 13:00',
    '16:00',
  ],
  ['no later than now', split, '08:00', '10:30:40', '10:30'],
  ['no earlier than the last punch', split, '18:20', '23:00', '18:20'],
])('suggests %s', (_, shifts, lastPunch, now, suggested) => {
  const segment = {
    start: baghdad('08:00'),
    lastPunchAt: baghdad(`${lastPunch}:30`),
  };
  expect(clockOutRange(segment, shifts, toMs(baghdad(now)))).toEqual({
    earliest: toMs(baghdad(lastPunch)),
    suggested: toMs(baghdad(suggested)),
  });
});

it.each(['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'])(
  'keeps a suggestion of %s, in the hour that Berlin has twice',
  instant => {
    const suggested = Date.parse(instant);
    const shown = { date: '2027-10-31', time: '02:30' };
    expect(chosenInstant(shown, suggested, 'Europe/Berlin')).toBe(suggested);
  },
);
