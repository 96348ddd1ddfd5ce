import { SECOND } from '@lerem/core/time/units';
import type { Clock } from '../../../src/types/device';
import { readClock } from '../clock-setting';
import { surroundings } from '../this-phone';

/** Toasts and countdowns take real time, however slowly the clock runs. */
const BRIEF_MS = 10 * SECOND;
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export const trueTime = () => readClock(surroundings.get().clock);

/** A timer also fires as soon as the clock jumps past it. */
export const clock: Clock = {
  now: () => trueTime() + surroundings.get().clockErrorMs,

  monotonic: () => ({ ms: trueTime(), origin: 'boot', countsSleep: true }),

  after(ms, callback) {
    const due = trueTime() + ms;
    const rate = ms < BRIEF_MS ? 1 : surroundings.get().clock.rate;
    const timeout = setTimeout(fire, Math.min(ms / rate, LONGEST_TIMEOUT_MS));
    const unsubscribe = surroundings.subscribe(
      () => trueTime() >= due && fire(),
    );
    let waiting = true;

    function cancel() {
      waiting = false;
      clearTimeout(timeout);
      unsubscribe();
    }

    function fire() {
      if (waiting) {
        cancel();
        callback();
      }
    }

    return cancel;
  },
};
