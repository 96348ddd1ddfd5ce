import { expect, it } from 'vitest';
import { SECOND } from '../time/units';
import { backoffMs } from './backoff';

const waits = (chance?: number) =>
  [1, 2, 3, 4, 50].map(failures => backoffMs(failures, chance) / SECOND);

it('waits 30 s, then 2, 10 and 30 minutes', () => {
  expect(waits()).toEqual([30, 120, 600, 1800, 1800]);
});

it('spreads phones over 20 s, never sooner and never past 30 minutes', () => {
  expect(waits(0.5)).toEqual([40, 130, 610, 1800, 1800]);
});
