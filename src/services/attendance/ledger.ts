import type { Calendar } from '@lerem/core/api/calendar';
import type { Day } from '@lerem/core/attendance/model';
import {
  CLOCK_TOLERANCE_MS,
  shiftStatus,
  type ShiftStatus,
} from '@lerem/core/attendance/status';
import { mergePunches, punchesOf } from '@lerem/core/sync/merge';
import { offlineRange } from '@lerem/core/sync/offline-range';
import { MINUTE, toMs } from '@lerem/core/time/units';
import { dateInZone } from '@lerem/core/time/zones';
import type { TodayView } from '../../types/attendance';
import type { SignedIn } from '../session/signed-in';
import type { PunchQueue } from '../sync/punch-queue';
import { createTimer } from '../timing';
import { setIfDifferent, stopAll, watched, whenOn } from '../watched';
import { todayView } from './today';

export type Ledger = ReturnType<typeof openLedger>;

/** Where the employee stands: the server's last word, with this phone's punches. */
export function openLedger(
  { device, profile, foreground, serverClock }: SignedIn,
  queue: PunchQueue,
) {
  const { clock } = device;
  const dateNow = () => dateInZone(clock.now(), profile.get().timezone);
  const ownPunches = () => {
    const { waiting, receipts } = queue.get();
    return [...waiting, ...receipts.filter(receipt => receipt.stored)].map(
      item => item.punch,
    );
  };

  const date = watched(dateNow());
  const localPunches = watched(ownPunches());
  const serverDays = watched<Day[] | null>(null);
  const calendar = watched<Calendar>({ shifts: [], holidays: [], leave: [] });
  const today = watched<TodayView | null>(null);
  const status = watched<ShiftStatus | null>(null);
  const nextMinute = createTimer(clock);
  let days: Day[] | null = null;

  function review() {
    date.set(dateNow());
    if (days) {
      const now = clock.now();
      // A clock that was put back must not undo the punches made before.
      const atLeast = Math.max(now, serverClock.latest()?.serverTime ?? now);
      const known = {
        date: date.get(),
        status: shiftStatus(punchesOf(days), atLeast),
        days,
        calendar: calendar.get(),
      };
      setIfDifferent(status, known.status);
      setIfDifferent(today, todayView(known, profile.get().timezone, now));
    }
  }

  function merge() {
    const known = serverDays.get();
    days = known && mergePunches(known, localPunches.get());
    review();
  }

  // Midnight and the 16th hour come with no event of their own.
  function tick() {
    nextMinute.set(MINUTE - (clock.now() % MINUTE), tick);
    review();
  }
  tick();

  return {
    /** Today's date in the employee's zone. */
    date,
    /** The punches that the cached days may not show yet. */
    localPunches,
    /** The recent days as the server last gave them. The cache sets it. */
    serverDays,
    /** What is planned around today. The cache sets it. */
    calendar,
    /** Null, as is `status`, until a fresh install has heard from the server. */
    today,
    status,

    /** Rejected and unpaired ones count too: each would cut short a punch dated before it. */
    lastPunchAt(): number {
      const times = punchesOf(days ?? [])
        .filter(punch => !punch.withdrawn)
        .map(punch => toMs(punch.deviceTime))
        .filter(time => time <= clock.now() + CLOCK_TOLERANCE_MS);
      return Math.max(toMs(status.get()?.since ?? 0), ...times);
    },

    /** Lets go of the verdicts that the cache now shows wherever they matter. */
    releaseReceipts(history: readonly Day[]): void {
      const recent = punchesOf(serverDays.get() ?? []);
      const recentFrom = toMs(recent[0]?.deviceTime ?? 0);
      const older = punchesOf(history).filter(
        punch => toMs(punch.deviceTime) < recentFrom,
      );
      const shown = new Set([...older, ...recent].map(punch => punch.id));
      const { from } = offlineRange(date.get());
      queue.prune(
        punch =>
          shown.has(punch.id) ||
          (punch.date < from && toMs(punch.deviceTime) < recentFrom),
      );
    },

    stop: stopAll([
      queue.subscribe(() => localPunches.set(ownPunches())),
      localPunches.subscribe(merge),
      serverDays.subscribe(merge),
      calendar.subscribe(review),
      profile.subscribe(review),
      whenOn(foreground, tick),
      nextMinute.cancel,
    ]),
  };
}
