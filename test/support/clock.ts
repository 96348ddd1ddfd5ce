import { toMs, type Instant } from '@lerem/core/time/units';

/** A Sunday, 08:00 in Baghdad. */
export const START = '2027-03-07T05:00:00.000Z';

/** It stands still until a test moves it. */
export function createClock() {
  let time = toMs(START);
  return {
    now: () => time,
    set(instant: Instant) {
      time = toMs(instant);
    },
    advance(ms: number) {
      time += ms;
    },
  };
}
