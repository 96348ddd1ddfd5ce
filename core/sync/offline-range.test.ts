import { expect, it } from 'vitest';
import { monthsIn, offlineRange } from './offline-range';

it('reaches back 60 days, across a short February and New Year', () => {
  expect(monthsIn(offlineRange('2027-03-01'))).toEqual([
    '2026-12',
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
});
