import { toMs } from '../time/units';
import type { Punch } from './model';
import { isUnapproved, standingOf } from './standing';
import { nextState, type ShiftState } from './state-machine';

/** Whether a punch pairs. Only a correction can keep one out. */
export function takesPart(
  punch: Punch,
  state: ShiftState,
  openIn: Punch | undefined,
  later: () => readonly Punch[],
): boolean {
  if (standingOf(punch) === 'earning') {
    return true;
  }
  const following = later().find(
    other =>
      !other.withdrawn &&
      !isUnapproved(other) &&
      !(punch.kind === 'in' && standsInFor(punch, other)),
  );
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
