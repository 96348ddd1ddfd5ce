import type { Clock } from '../../src/types/device';

interface Timer {
  ms: number;
  dueAt: number;
  callback(): void;
}

export type FakeClock = ReturnType<typeof createFakeClock>;

/** A clock that stands still until it is moved. */
export function createFakeClock(start: number) {
  const timers = new Set<Timer>();
  let trueTime = start;
  let errorMs = 0;

  const dueBy = (time: number) =>
    Array.from(timers)
      .filter(timer => timer.dueAt <= time)
      .sort((a, b) => a.dueAt - b.dueAt);

  /** Time passes at once, as for a sleeping phone: each timer that is due fires once. */
  function jump(ms: number): void {
    trueTime += ms;
    dueBy(trueTime).forEach(timer => timers.delete(timer) && timer.callback());
  }

  const clock: Clock = {
    now: () => trueTime + errorMs,
    monotonic: () => ({
      ms: trueTime - start,
      origin: 'boot',
      countsSleep: true,
    }),
    after(ms, callback) {
      const timer = { ms, dueAt: trueTime + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  return {
    ...clock,
    jump,
    trueTime: () => trueTime,
    hasTimerOf: (ms: number) =>
      Array.from(timers).some(timer => timer.ms === ms),

    /** Sets the wall clock wrong, as its owner could. */
    setError(ms: number): void {
      errorMs = ms;
    },

    /** Time passes from timer to timer, with a pause after each. */
    async advance(ms: number, pause: () => Promise<void>): Promise<void> {
      const end = trueTime + ms;
      do {
        jump(Math.max(0, (dueBy(end)[0]?.dueAt ?? end) - trueTime));
        await pause();
      } while (trueTime < end);
    },
  };
}
