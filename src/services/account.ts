import { openLedger } from './attendance/ledger';
import { openIntroduction } from './face/introduction';
import { keepProfileLanguage } from './language/profile-language';
import { startPush } from './push/push';
import { startReminders } from './reminders/reminders';
import type { SignedIn } from './session/signed-in';
import { openPointQueue } from './sync/point-queue';
import { openPunchQueue } from './sync/punch-queue';
import { startSync } from './sync/sync';
import { watchSync } from './sync/sync-view';
import { keepStopNotice } from './tracking/stop-notice';
import { startTracker } from './tracking/tracker';
import { stopAll } from './watched';

export type Account = ReturnType<typeof startAccount>;

/** Everything that runs for one employee, from sign-in to sign-out. */
export function startAccount(employee: SignedIn) {
  const { storage, employeeId } = employee;
  const outbox = {
    punches: openPunchQueue(storage, employeeId),
    points: openPointQueue(storage, employeeId),
  };
  const sync = startSync(employee, outbox);
  const ledger = openLedger(employee, outbox.punches);
  const tracker = startTracker(employee, {
    ledger,
    points: outbox.points,
    sync,
  });
  const push = startPush(employee);

  return {
    ...employee,
    outbox,
    sync,
    syncView: watchSync(outbox, sync),
    ledger,
    tracker,
    latestNews: push.latest,
    introduction: openIntroduction(employee),
    stop: stopAll([
      tracker.stop,
      keepStopNotice(employee, tracker.status),
      sync.stop,
      ledger.stop,
      push.stop,
      startReminders(employee, ledger),
      keepProfileLanguage(employee),
    ]),
  };
}
