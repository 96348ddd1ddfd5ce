import { MINUTE, SECOND } from '../time/units';

export const FLUSH_EVERY_MS = 5 * MINUTE;

const LONGEST_WAIT_MS = 30 * MINUTE;
const WAITS_MS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE];
const SPREAD_MS = 20 * SECOND;

/** A delay that takes phones out of step. `chance` is random, from 0 to 1. */
export function spreadMs(chance: number): number {
  return Math.floor(chance * SPREAD_MS);
}

/** The wait after so many failed tries in a row: 30 s, then 2, 10 and 30 min. */
export function backoffMs(failures: number, chance = 0): number {
  const wait = WAITS_MS[failures - 1] ?? LONGEST_WAIT_MS;
  return Math.min(wait + spreadMs(chance), LONGEST_WAIT_MS);
}
