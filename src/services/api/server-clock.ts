import type { Evidence } from '@lerem/core/api/attendance';
import { CLOCK_TOLERANCE_MS } from '@lerem/core/attendance/status';
import { toIso } from '@lerem/core/time/units';
import type {
  Clock,
  KeyValueStore,
  MonotonicReading,
} from '../../types/device';
import { slot } from '../storage/slot';
import { watched } from '../watched';

/** The server's time as one answer gave it. */
interface Sighting {
  serverTime: number;
  monotonic: MonotonicReading;
  /** How far ahead the phone's clock surely was; negative when behind. */
  aheadMs: number;
}

export type ServerClock = ReturnType<typeof createServerClock>;

export function createServerClock(clock: Clock, storage: KeyValueStore) {
  const saved = slot<Sighting>(storage, 'server-time');
  const sighting = watched(saved.read());

  return {
    latest: sighting.get,
    /** Calls the listener at each answer from the server. */
    subscribe: sighting.subscribe,

    /** The server read its clock at some moment since the phone's said `sentAt`. */
    note(serverTime: number, sentAt: number): void {
      const atMost = clock.now() - serverTime;
      const atLeast = sentAt - serverTime;
      const aheadMs = atMost < 0 ? atMost : Math.max(0, atLeast);
      const latest = { serverTime, monotonic: clock.monotonic(), aheadMs };
      saved.write(latest);
      sighting.set(latest);
    },

    /**
     * How far ahead the phone's clock is by the server's latest answer. It is 0
     * if the clock has run on or been set since: it may be right by now.
     */
    errorMs(): number {
      const { serverTime = 0, aheadMs = 0 } = sighting.get() ?? {};
      const movedMs = Math.abs(clock.now() - (serverTime + aheadMs));
      return movedMs > CLOCK_TOLERANCE_MS ? 0 : aheadMs;
    },

    /** What lets the server check the phone's clock at this moment. */
    evidence(): Evidence {
      const latest = sighting.get();
      if (!latest) {
        return {};
      }
      const serverTime = toIso(latest.serverTime);
      const { ms, origin, countsSleep } = clock.monotonic();
      const elapsedMs = Math.round(ms - latest.monotonic.ms);
      return origin === latest.monotonic.origin && elapsedMs >= 0
        ? { serverTime, elapsedMs, elapsedCountsSleep: countsSleep }
        : { serverTime };
    },

    /** A fix may be stamped by the satellites, which a fast clock makes look old. */
    ageOfFix(time: number): number {
      const ahead = Math.min(
        Math.max(0, sighting.get()?.aheadMs ?? 0),
        CLOCK_TOLERANCE_MS,
      );
      return Math.max(0, clock.now() - ahead - time);
    },
  };
}
