import { toMs } from '../time/units';
import type { Punch } from './model';
import { stateOf, type Pair, type Pairing } from './pairing';
import type { ShiftState } from './state-machine';

/** A state that holds from `since` until the next change. */
export interface StateChange {
  since: string;
  state: ShiftState;
  /** The start and the day of the segment that it belongs to, or ends. */
  inAt: string;
  date: string;
}

/** In epoch milliseconds, with `until` left out. Either may be infinite. */
export interface Stretch {
  from: number;
  until: number;
}

/** Every state that the punches lead through, in time order. */
export function statesOf({ pairs }: Pairing): StateChange[] {
  const changes = pairs.flatMap(changesOf);
  // Of changes at one instant, only the last ever holds.
  return Array.from(
    new Map(changes.map(change => [toMs(change.since), change])).values(),
  );
}

/** The time on a break or off shift, in which no location may be kept. */
export function privateStretches(changes: readonly StateChange[]): Stretch[] {
  const stretches: Stretch[] = [];
  let from: number | null = -Infinity;
  for (const { since, state } of changes) {
    if (state !== 'on_shift') {
      from ??= toMs(since);
    } else if (from !== null) {
      stretches.push({ from, until: toMs(since) });
      from = null;
    }
  }
  return from === null ? stretches : [...stretches, { from, until: Infinity }];
}

/** The time on shift in the segments of one day. */
export function workingStretches(
  changes: readonly StateChange[],
  date: string,
): Stretch[] {
  return changes.flatMap((change, index) => {
    const until = toMs(changes[index + 1]?.since ?? Infinity);
    return change.state === 'on_shift' && change.date === date
      ? [{ from: toMs(change.since), until }]
      : [];
  });
}

export function holds({ from, until }: Stretch, at: number): boolean {
  return from <= at && at < until;
}

/** What is left of a stretch once others, given in time order, are cut out. */
export function without(whole: Stretch, cuts: readonly Stretch[]): Stretch[] {
  const left: Stretch[] = [];
  let { from } = whole;
  for (const cut of cuts) {
    if (from < cut.until && cut.from < whole.until) {
      left.push({ from, until: cut.from });
      from = cut.until;
    }
  }
  return [...left, { from, until: whole.until }].filter(
    part => part.from < part.until,
  );
}

function changesOf(pair: Pair): StateChange[] {
  const change = (punch: Punch, soFar: Pair): StateChange => ({
    since: punch.deviceTime,
    state: stateOf(soFar),
    inAt: pair.in.deviceTime,
    date: pair.in.date,
  });
  return [
    change(pair.in, { in: pair.in, breaks: [], out: null }),
    ...pair.breaks.map(punch =>
      change(punch, { in: pair.in, breaks: [punch], out: null }),
    ),
    ...(pair.out ? [change(pair.out, pair)] : []),
  ];
}
