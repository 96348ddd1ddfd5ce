import { toMs } from '../time/units';
import type { Punch, PunchKind } from './model';
import { standingOf } from './standing';
import { nextState, type ShiftState } from './state-machine';

const KIND_ORDER: PunchKind[] = ['break_end', 'break_start', 'out', 'in'];
const STANDING_ORDER = ['earning', 'awaiting_approval', 'void'];
/** Far more punches than honestly share an instant. It bounds the search. */
const LONGEST_TIE = 20;

/** Of two punches with one id, the later in the list wins. */
export function inTimeOrder(punches: readonly Punch[]): Punch[] {
  return Array.from(
    new Map(punches.map(punch => [punch.id, punch])).values(),
  ).sort(
    (a, b) =>
      toMs(a.deviceTime) - toMs(b.deviceTime) ||
      KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) ||
      STANDING_ORDER.indexOf(standingOf(a)) -
        STANDING_ORDER.indexOf(standingOf(b)) ||
      (a.id < b.id ? -1 : 1),
  );
}

/**
 * Moves to `index`, and returns, the punch that comes next. Corrections name
 * whole minutes, so an `out` and an `in` can share an instant: the one that
 * the state allows goes first.
 */
export function takeNext(
  ordered: Punch[],
  index: number,
  state: ShiftState,
): Punch {
  const first = ordered[index] as Punch;
  const end = Math.min(ordered.length, index + LONGEST_TIE);
  for (let at = index; at < end; at++) {
    const tied = ordered[at] as Punch;
    if (at > index && toMs(tied.deviceTime) !== toMs(first.deviceTime)) {
      break;
    }
    if (nextState(state, tied.kind) !== null) {
      ordered.copyWithin(index + 1, index, at);
      ordered[index] = tied;
      return tied;
    }
  }
  return first;
}
