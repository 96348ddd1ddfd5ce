import { v4 as uuid } from 'uuid';
import { proposedPunch } from '@lerem/core/api/attendance';
import type { PunchKind } from '@lerem/core/attendance/model';
import { queuedPunch } from '@lerem/core/attendance/sent';
import { nextState } from '@lerem/core/attendance/state-machine';
import {
  proposedTimeFault,
  clockOutRange,
  type ClockOutRange,
} from '@lerem/core/reminders/forgotten';
import { toIso } from '@lerem/core/time/units';
import type { PunchRefusal } from '../../types/punch';
import type { Account } from '../account';
import { FailureError } from '../failure';
import { afterLastPunch, clockRefusal } from './checks';

export interface Proposal {
  kind: PunchKind;
  /** In epoch milliseconds. */
  at: number;
  note: string;
  /** An attempt that the face check refused, whose photo the manager may see. */
  refusedPunchId?: string;
}

/** After these the phone cannot date or keep a punch, so it takes a correction. */
const BEYOND_THE_PHONE: PunchRefusal['reason'][] = [
  'clock_wrong',
  'storage_full',
  'state_unknown',
];

export function canPropose({ reason }: PunchRefusal): boolean {
  return !BEYOND_THE_PHONE.includes(reason);
}

/** The earliest that a punch can be proposed for, and when a running segment likely ended. */
export function proposalRange({ device, ledger }: Account): ClockOutRange {
  const status = ledger.status.get();
  const last = toIso(ledger.lastPunchAt());
  const start = status && status.state !== 'off' ? status.in.deviceTime : last;
  return clockOutRange(
    { start, lastPunchAt: last },
    ledger.calendar.get().shifts,
    device.clock.now(),
  );
}

/** Makes a punch with no photo or fence. It moves the state now, and earns once approved. */
export function proposePunch(
  account: Account,
  { kind, at, ...proposal }: Proposal,
): void {
  const now = account.device.clock.now();
  const status = account.ledger.status.get();
  if (!status || !nextState(status.state, kind)) {
    throw new FailureError('wrong_state');
  }
  if (account.online.get() && clockRefusal(account)) {
    throw new FailureError('clock_wrong');
  }
  if (proposedTimeFault(at, proposalRange(account), now)) {
    throw new FailureError(at > now ? 'correction_in_future' : 'invalid_input');
  }
  const deviceTime = afterLastPunch(account, at);
  const { data: sent } = proposedPunch.safeParse({
    id: uuid(),
    kind,
    deviceTime,
    createdOffline: !account.online.get(),
    proposal: { proposedAt: toIso(now), ...proposal },
  });
  if (!sent) {
    throw new FailureError('invalid_input');
  }
  const { punches, points } = account.outbox;
  punches.add({
    sent,
    punch: queuedPunch(sent, account.profile.get().timezone),
  });
  // Where they went after stopping work never leaves the phone.
  points.remove(points.since(deviceTime));
  account.tracker.allow();
  void account.sync.flushNow();
}
