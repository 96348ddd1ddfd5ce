import { expect, it } from 'vitest';
import { scheduledMinutes, shiftInstants } from './shifts';

it.each([
  ['a day shift', '2027-01-10', '08:00', '16:00', 'Asia/Baghdad', 480],
  ['a night shift', '2027-01-10', '22:00', '06:00', 'Asia/Baghdad', 480],
  [
    'a shift that ends when it starts',
    '2027-01-10',
    '08:00',
    '08:00',
    'Asia/Baghdad',
    1440,
  ],
  [
    'the night that clocks go forward',
    '2027-03-27',
    '22:00',
    '06:00',
    'Europe/Berlin',
    420,
  ],
  [
    'the night that clocks go back',
    '2027-10-30',
    '22:00',
    '06:00',
    'Europe/Berlin',
    540,
  ],
])(
  'measures %s in elapsed minutes',
  (_, date, startTime, endTime, zone, minutes) => {
    expect(
      scheduledMinutes([shiftInstants({ date, startTime, endTime }, zone)]),
    ).toBe(minutes);
  },
);
