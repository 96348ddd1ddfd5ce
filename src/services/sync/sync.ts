import { backoffMs, FLUSH_EVERY_MS, spreadMs } from '@lerem/core/sync/backoff';
import type { SyncProgress } from '../../types/sync';
import { failedWith, isUnreached, toFailure } from '../failure';
import type { SignedIn } from '../session/signed-in';
import { createTimer, every } from '../timing';
import { stopAll, watched, whenOn } from '../watched';
import { pendingCount, sendNextBatch, type Outbox } from './drain';

const IDLE: SyncProgress = { syncing: false, failure: null, nextTryAt: null };

export type Sync = ReturnType<typeof startSync>;

/** Decides when the outbox is sent. Only one run is ever under way. */
export function startSync(employee: SignedIn, outbox: Outbox) {
  const { online, foreground } = employee;
  const { clock } = employee.device;
  const progress = watched(IDLE);
  const retry = createTimer(clock);
  const pocket = createTimer(clock);
  let failures = 0;
  let running: Promise<void> | null = null;
  let askedAgain = false;
  let stopped = false;

  async function run() {
    retry.cancel();
    progress.set({ ...progress.get(), syncing: true, nextTryAt: null });
    while (!stopped && pendingCount(outbox) > 0) {
      askedAgain = false;
      try {
        await sendNextBatch(employee, outbox);
        failures = 0;
      } catch (error) {
        employee.report(error);
        // A call that began on the old connection says nothing of the new one.
        if (!askedAgain) {
          running = null;
          return backOff(error);
        }
      }
    }
    running = null;
    progress.set(IDLE);
  }

  async function flush(): Promise<void> {
    if (!stopped && pendingCount(outbox) > 0) {
      await (running ??= Promise.resolve().then(run));
    }
  }

  function backOff(error: unknown) {
    failures += 1;
    // A busy server turns many phones away at once; they must not return at once.
    const busy = failedWith(error, 'unavailable', 'rate_limited');
    progress.set({ ...IDLE, failure: toFailure(error) });
    flushAfter(backoffMs(failures, busy ? Math.random() : 0));
  }

  function flushAfter(ms: number) {
    if (!stopped && online.get()) {
      retry.set(ms, flush);
      progress.set({ ...progress.get(), nextTryAt: clock.now() + ms });
    }
  }

  /** Sends what waits, unless it is backing off. */
  function flushIfDue(): void {
    if (clock.now() >= (progress.get().nextTryAt ?? 0)) {
      void flush();
    }
  }

  /** Sends what waits, whatever the backoff says. */
  function flushNow(): Promise<void> {
    failures = 0;
    askedAgain = true;
    return flush();
  }

  function onReconnect() {
    if (foreground.get()) {
      void flushNow();
    } else {
      // When a site's Wi-Fi returns, every phone in a pocket sees it together.
      pocket.set(spreadMs(Math.random()), flushNow);
    }
  }

  /** A connection that hung can recover with no word from the system. */
  function onServerHeard() {
    if (!running && isUnreached(progress.get().failure)) {
      void flush();
    }
  }

  const stopTriggers = stopAll([
    whenOn(online, onReconnect),
    whenOn(foreground, flushNow),
    employee.serverClock.subscribe(onServerHeard),
    every(clock, FLUSH_EVERY_MS, flushIfDue),
    retry.cancel,
    pocket.cancel,
  ]);
  void flush();

  return {
    progress,
    flushIfDue,
    flushNow,

    /** Counts a call that has just failed elsewhere as a new item's first try. */
    retryLater(error: unknown): void {
      if (!running) {
        failures = 0;
        backOff(error);
      }
    },

    stop() {
      stopped = true;
      stopTriggers();
    },
  };
}
