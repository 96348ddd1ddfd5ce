import { MINUTE, toMs, type Instant } from '../time/units';
import { LONG_SEGMENT_MS } from './days';
import type { Punch } from './model';
import { pairPunches, stateOf } from './pairing';

/** How far a phone's clock may be from the server's. */
export const CLOCK_TOLERANCE_MS = 5 * MINUTE;

/** Later than a clock within its tolerance could show. */
export function isInFuture(time: Instant, now: number): boolean {
  return toMs(time) > now + CLOCK_TOLERANCE_MS;
}

export type ShiftStatus =
  | {
      state: 'off';
      /** The last clock-out. */
      since: string | null;
      /** The `in` whose rejection ended the shift, so the employee can be told why. */
      voidedIn: Punch | null;
    }
  | {
      state: 'on_shift' | 'on_break';
      /** When this state began. */
      since: string;
      /** The running segment's `in`. */
      in: Punch;
      /** Open for more than 16 hours. */
      forgotten: boolean;
    };

/**
 * Where an employee stands now. A punch dated in the future, by a clock that
 * has since been put right, is left out: no punch made now could follow it.
 */
export function shiftStatus(
  punches: readonly Punch[],
  now: number,
): ShiftStatus {
  const past = punches.filter(punch => !isInFuture(punch.deviceTime, now));
  const pair = pairPunches(past).pairs.at(-1) ?? null;
  const state = stateOf(pair);
  if (!pair || state === 'off') {
    return {
      state: 'off',
      since: pair?.out?.deviceTime ?? null,
      voidedIn: pair && !pair.out ? pair.in : null,
    };
  }
  return {
    state,
    since: (pair.breaks.at(-1) ?? pair.in).deviceTime,
    in: pair.in,
    forgotten: now - toMs(pair.in.deviceTime) > LONG_SEGMENT_MS,
  };
}
