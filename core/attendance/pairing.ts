import { toMs } from '../time/units';
import type { Punch, PunchKind } from './model';
import { isUnapproved, standingOf } from './standing';
import { nextState, type ShiftState } from './state-machine';

/** An `in` with the punches that pair with it, whether or not they earn. */
export interface Pair {
  in: Punch;
  breaks: Punch[];
  out: Punch | null;
}

export interface Pairing {
  pairs: Pair[];
  strays: Punch[];
  /** Every punch in order, with the date of the day that shows it. */
  placed: { punch: Punch; date: string }[];
}

/** Pairs punches by their own time, so the order of arrival never matters. */
export function pairPunches(punches: readonly Punch[]): Pairing {
  const pairing: Pairing = { pairs: [], strays: [], placed: [] };
  const ordered = inTimeOrder(punches);
  let open: Pair | null = null;

  for (let index = 0; index < ordered.length; index++) {
    const state = stateOf(open);
    const punch = takeNext(ordered, index, state);
    const pairs =
      !punch.withdrawn &&
      (!isUnapproved(punch) ||
        movedTheState(punch, state, ordered.slice(index + 1)));

    if (pairs && punch.kind === 'in') {
      open = { in: punch, breaks: [], out: null };
      pairing.pairs.push(open);
    }
    const owner = open && punch.kind !== 'in' ? open.in : punch;
    pairing.placed.push({ punch, date: owner.date });

    if (!pairs || punch.kind === 'in') {
      continue;
    }
    if (!open) {
      pairing.strays.push(punch);
    } else if (punch.kind === 'out') {
      open.out = punch;
      open = null;
    } else if (punch.kind === 'break_end' && !hasUnpaidBreak(open)) {
      pairing.strays.push(punch);
    } else {
      open.breaks.push(punch);
    }
  }
  return pairing;
}

/** The state that a pair leaves. Of all rejections, only an `in`'s changes it. */
export function stateOf(pair: Pair | null): ShiftState {
  if (!pair || pair.out || standingOf(pair.in) === 'void') {
    return 'off';
  }
  return pair.breaks.at(-1)?.kind === 'break_start' ? 'on_break' : 'on_shift';
}

/**
 * The unpaid spans of a pair. Any start begins one and only an earning end
 * closes it, so that a rejected punch never earns time. A break that is
 * wholly a proposal has its proposed length, and is gone once declined.
 */
export function unpaidBreaks(
  pair: Pair,
): { start: Punch; end: Punch | null }[] {
  const spans: { start: Punch; end: Punch | null }[] = [];
  let start: Punch | null = null;
  for (const punch of pair.breaks) {
    if (punch.kind === 'break_start') {
      start ??= punch;
    } else if (start && isUnapproved(start) && isUnapproved(punch)) {
      if (standingOf(start) !== 'void' || standingOf(punch) !== 'void') {
        spans.push({ start, end: punch });
      }
      start = null;
    } else if (start && standingOf(punch) === 'earning') {
      spans.push({ start, end: punch });
      start = null;
    }
  }
  return start ? [...spans, { start, end: pair.out }] : spans;
}

function hasUnpaidBreak(pair: Pair): boolean {
  return unpaidBreaks(pair).at(-1)?.end === null;
}

/**
 * Before approval a proposal pairs only if it was the employee's next move
 * when made, since their later punches build on it. One that edits the past
 * must not cost minutes that were already earned.
 */
function movedTheState(
  punch: Punch,
  state: ShiftState,
  later: readonly Punch[],
): boolean {
  const following = later.find(
    other => !other.withdrawn && !isUnapproved(other),
  );
  const editsThePast =
    following !== undefined &&
    punch.proposal !== null &&
    toMs(following.deviceTime) <= toMs(punch.proposal.proposedAt);
  return !editsThePast && nextState(state, punch.kind) !== null;
}

const KIND_ORDER: PunchKind[] = ['break_end', 'break_start', 'out', 'in'];
const STANDING_ORDER = ['earning', 'awaiting_approval', 'void'];

/** Of two punches with one id, the later in the list wins. */
function inTimeOrder(punches: readonly Punch[]): Punch[] {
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
function takeNext(ordered: Punch[], index: number, state: ShiftState): Punch {
  const first = ordered[index] as Punch;
  for (let at = index; at < ordered.length; at++) {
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
