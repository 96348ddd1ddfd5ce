import type { Punch } from './model';
import { inTimeOrder, takeNext } from './order';
import { isUnapproved, standingOf } from './standing';
import type { ShiftState } from './state-machine';
import { lookAhead, takesPart } from './takes-part';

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
  const following = lookAhead(ordered);
  let open: Pair | null = null;
  let unpaidFrom: Punch | null = null;

  for (let index = 0; index < ordered.length; index++) {
    const state = stateOf(open);
    const punch = takeNext(ordered, index, state);
    const pairs = takesPart(punch, state, open?.in, () => following(index));

    if (pairs && punch.kind === 'in') {
      open = { in: punch, breaks: [], out: null };
      unpaidFrom = null;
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
    } else if (punch.kind === 'break_end' && !unpaidFrom) {
      pairing.strays.push(punch);
    } else {
      open.breaks.push(punch);
      unpaidFrom = unpaidAfter(unpaidFrom, punch);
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
 * The unpaid spans of a pair. A break that one declined request proposed is
 * gone. One whose ends were proposed one by one was really taken.
 */
export function unpaidBreaks(
  pair: Pair,
): { start: Punch; end: Punch | null }[] {
  const isDeclined = (from: Punch, to: Punch) =>
    from.proposal?.requestId === to.proposal?.requestId &&
    [from, to].every(end => isUnapproved(end) && standingOf(end) === 'void');
  const spans: { start: Punch; end: Punch | null }[] = [];
  let start: Punch | null = null;
  for (const punch of pair.breaks) {
    const next = unpaidAfter(start, punch);
    if (start && !next && !isDeclined(start, punch)) {
      spans.push({ start, end: punch });
    }
    start = next;
  }
  return start ? [...spans, { start, end: pair.out }] : spans;
}

/**
 * The start of the unpaid span that runs on after a break punch. Any start
 * begins one and only an earning end closes it, so that a rejected punch never
 * earns time. A break that is wholly a proposal has its proposed length.
 */
function unpaidAfter(start: Punch | null, punch: Punch): Punch | null {
  if (punch.kind === 'break_start') {
    return start ?? punch;
  }
  const whollyProposed = !!start && isUnapproved(start) && isUnapproved(punch);
  return whollyProposed || standingOf(punch) === 'earning' ? null : start;
}
