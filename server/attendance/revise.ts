import type { Punch } from '@lerem/core/attendance/model';
import {
  coveringPart,
  revise,
  type Revision,
} from '@lerem/core/attendance/revision';
import { toIso, toMs, type Instant } from '@lerem/core/time/units';
import type { Stores } from '../database/database';
import { ApiError } from '../http/api-error';
import {
  FIRST_MARGIN,
  type NewPunch,
  type Period,
  type StoredPunch,
} from './store';

export function periodOf(instants: readonly Instant[]): Period {
  const times = instants.map(toMs);
  return { from: toIso(Math.min(...times)), to: toIso(Math.max(...times)) };
}

/**
 * Enough of an employee's punches to work out what a change to some does.
 * `atHand` spares the first read, for a caller that has made it.
 */
export async function neighboursOf(
  { attendance }: Stores,
  employeeId: string,
  changed: readonly Punch[],
  atHand?: { period: Period; around: StoredPunch[] },
): Promise<Punch[]> {
  if (changed.length === 0) {
    return [];
  }
  const period =
    atHand?.period ?? periodOf(changed.map(punch => punch.deviceTime));
  let around = atHand?.around;
  for (let margin = FIRST_MARGIN; ; margin *= 3, around = undefined) {
    around ??= await attendance.punchesAround(employeeId, period, margin);
    const punches = punchesOf(around);
    const earlier = punches.filter(punch => punch.deviceTime < period.from);
    const later = punches.filter(punch => punch.deviceTime > period.to);
    const hasEarlier = earlier.length === margin;
    const hasLater = later.length === margin;
    const part = coveringPart({ punches, hasEarlier, hasLater }, changed);
    if (part) {
      return part;
    }
  }
}

export function punchesOf(stored: readonly StoredPunch[]): Punch[] {
  return stored.map(({ punch }) => punch);
}

interface Change {
  /** The neighbours as the stored days reflect them. */
  before: Punch[];
  /** The same punches as they are now, if any was altered. */
  after?: Punch[];
  added?: NewPunch[];
}

export function revisionOf({
  before,
  after = before,
  added = [],
}: Change): Revision {
  return revise(before, [...after, ...punchesOf(added)]);
}

/** Stores a change, the days that follow from it, and forgets private points. */
export async function applyChange(
  stores: Stores,
  employeeId: string,
  change: Change,
): Promise<Revision> {
  const revision = revisionOf(change);
  const { added = [] } = change;
  if (!(await stores.attendance.save(employeeId, added, revision))) {
    // Another employee took an id this instant. A resend gets its verdict.
    throw new ApiError('unavailable', 'Send these punches again.');
  }
  return revision;
}
