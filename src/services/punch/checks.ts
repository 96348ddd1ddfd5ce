import type { PunchKind } from '@lerem/core/attendance/model';
import { nextState } from '@lerem/core/attendance/state-machine';
import { CLOCK_TOLERANCE_MS } from '@lerem/core/attendance/status';
import { MINUTE, toIso, toMs } from '@lerem/core/time/units';
import type { PunchRefusal } from '../../types/punch';
import type { Account } from '../account';

export function stateRefusal(
  { device, ledger }: Account,
  kind: PunchKind,
): PunchRefusal | null {
  const status = ledger.status.get();
  if (!status) {
    return { reason: 'state_unknown' };
  }
  if (!nextState(status.state, kind)) {
    return { reason: 'wrong_state' };
  }
  // Offline too, a clock that stands before the last punch cannot date the next.
  return wrongClock(toMs(status.since ?? 0) - device.clock.now());
}

export function clockRefusal({ serverClock }: Account): PunchRefusal | null {
  return wrongClock(Math.abs(serverClock.errorMs()));
}

function wrongClock(offMs: number): PunchRefusal | null {
  return offMs > CLOCK_TOLERANCE_MS
    ? { reason: 'clock_wrong', minutesOff: Math.round(offMs / MINUTE) }
    : null;
}

/**
 * Punches pair in time order, so a clock that was nudged back must not date
 * one before the punch that it follows.
 */
export function afterLastPunch({ ledger }: Account, at: number): string {
  return toIso(Math.max(at, ledger.lastPunchAt() + 1));
}
