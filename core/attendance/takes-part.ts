import { toMs } from '../time/units';
import type { Punch } from './model';
import { isUnapproved, standingOf } from './standing';
import { nextState, type ShiftState } from './state-machine';

/**
 * Gives, for each index in rising order, the next punch that is neither
 * withdrawn nor an unapproved proposal. It passes over each of those once.
 */
export function lookAhead(
  ordered: readonly Punch[],
): (index: number) => Punch | undefined {
  const isUnsettled = (at: number) => {
    const other = ordered[at];
    return !!other && (other.withdrawn || isUnapproved(other));
  };
  let next = 0;
  return index => {
    next = Math.max(next, index + 1);
    while (isUnsettled(next)) {
      next++;
    }
    const punch = ordered[index] as Punch;
    // A proposed `in` takes over the rejected one, and the breaks since.
    const isTakenOver = (other: Punch | undefined) =>
      !!other &&
      punch.kind === 'in' &&
      (isBreak(other) || standsInFor(punch, other));
    let at = next;
    while (isUnsettled(at) || isTakenOver(ordered[at])) {
      at++;
    }
    return ordered[at];
  };
}

/** Whether a punch pairs. Only a correction can keep one out. */
export function takesPart(
  punch: Punch,
  state: ShiftState,
  openIn: Punch | undefined,
  findFollowing: () => Punch | undefined,
): boolean {
  if (standingOf(punch) === 'earning') {
    return true;
  }
  const following = findFollowing();
  if (
    punch.withdrawn ||
    standsInFor(punch.kind === 'in' ? openIn : following, punch)
  ) {
    return false;
  }
  if (!punch.proposal || !isUnapproved(punch)) {
    return true;
  }
  // Before approval a proposal pairs only if it was the employee's next move
  // when made, since their later punches build on it. One that edits the past
  // must not cost minutes that were already earned.
  const editsThePast =
    following !== undefined &&
    toMs(following.deviceTime) <= toMs(punch.proposal.proposedAt);
  return !editsThePast && nextState(state, punch.kind) !== null;
}

/** A proposal beside a void punch of its kind and date, made after it, replaces it. */
function standsInFor(neighbour: Punch | undefined, punch: Punch): boolean {
  return (
    !!neighbour?.proposal &&
    standingOf(neighbour) !== 'void' &&
    standingOf(punch) === 'void' &&
    neighbour.kind === punch.kind &&
    neighbour.date === punch.date &&
    toMs(neighbour.proposal.proposedAt) >= toMs(punch.deviceTime)
  );
}

function isBreak({ kind }: Punch): boolean {
  return kind === 'break_start' || kind === 'break_end';
}
