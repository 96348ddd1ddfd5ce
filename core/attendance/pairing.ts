import type { Punch } from './model';
import { inTimeOrder, takeNext } from './order';
import { isUnapproved, standingOf } from './standing';
import type { ShiftState } from './state-machine';
import { takesPart } from './takes-part';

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
    const pairs = takesPart(punch, state, open?.in, () =>
      ordered.slice(index + 1),
    );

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
