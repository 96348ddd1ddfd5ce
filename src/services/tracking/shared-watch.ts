import { z } from 'zod';
import { place } from '@lerem/core/api/fields';
import { FRESH_FIX_MS } from '@lerem/core/tracking/sampling';
import type {
  Fix,
  Position,
  PositionFault,
  Unsubscribe,
} from '../../types/device';
import type { ServerClock } from '../api/server-clock';

/** iOS marks a fix that it does not trust with a negative accuracy. */
const usableFix = z.object({ ...place, time: z.number() });

interface Listener {
  onFix(fix: Fix): void;
  onFault(fault: PositionFault): void;
}

export type SharedWatch = ReturnType<typeof shareWatch>;

/** Shares the device's one position watch, and passes on only fresh fixes. */
export function shareWatch(position: Position, serverClock: ServerClock) {
  const listeners = new Set<Listener>();
  let stopWatch: Unsubscribe | undefined;

  // Never at once, so that a listener can leave from inside its own callback.
  function tell(deliver: (listener: Listener) => void) {
    void Promise.resolve().then(() => listeners.forEach(deliver));
  }

  /** A new watch reports a fix or a fault soon, even if the old one was silent. */
  function restart(): void {
    stopWatch?.();
    stopWatch =
      listeners.size === 0
        ? undefined
        : position.watch(
            fix => {
              if (
                usableFix.safeParse(fix).success &&
                serverClock.ageOfFix(fix.time) < FRESH_FIX_MS
              ) {
                tell(listener => listener.onFix(fix));
              }
            },
            fault => tell(listener => listener.onFault(fault)),
          );
  }

  return {
    join(listener: Listener): Unsubscribe {
      listeners.add(listener);
      restart();
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          restart();
        }
      };
    },
  };
}
