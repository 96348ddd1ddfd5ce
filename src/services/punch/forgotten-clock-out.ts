import { v4 as uuid } from 'uuid';
import { proposedPunch } from '@lerem/core/api/attendance';
import { queuedPunch } from '@lerem/core/attendance/sent';
import {
  clockOutFault,
  clockOutRange,
  type ClockOutRange,
} from '@lerem/core/reminders/forgotten';
import { toIso } from '@lerem/core/time/units';
import type { Account } from '../account';
import { FailureError } from '../failure';
import { afterLastPunch } from './checks';

/** Null when no segment is running. */
export function forgottenRange({
  device,
  ledger,
}: Account): ClockOutRange | null {
  const status = ledger.status.get();
  if (!status || status.state === 'off') {
    return null;
  }
  return clockOutRange(
    { start: status.in.deviceTime, lastPunchAt: status.since },
    ledger.calendar.get().shifts,
    device.clock.now(),
  );
}

/** Ends the running segment at a time that the manager has yet to approve. */
export function proposeClockOut(
  account: Account,
  at: number,
  note: string,
): void {
  const now = account.device.clock.now();
  const range = forgottenRange(account);
  if (!range) {
    return;
  }
  if (clockOutFault(at, range, now)) {
    throw new FailureError(at > now ? 'correction_in_future' : 'invalid_input');
  }
  const deviceTime = afterLastPunch(account, at);
  const { data: sent } = proposedPunch.safeParse({
    id: uuid(),
    kind: 'out',
    deviceTime,
    createdOffline: !account.online.get(),
    proposal: { proposedAt: toIso(now), note },
  });
  if (!sent) {
    throw new FailureError('invalid_input');
  }
  const { punches, points } = account.outbox;
  punches.add({
    sent,
    punch: queuedPunch(sent, account.profile.get().timezone),
  });
  // Where they went after leaving is not work, so it never leaves the phone.
  points.remove(points.since(deviceTime));
  void account.sync.flushNow();
}
