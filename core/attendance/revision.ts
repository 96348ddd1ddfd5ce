import { DAY, HOUR, toMs } from '../time/units';
import { daysOf } from './days';
import type { Day, Punch, Segment } from './model';
import { pairPunches, type Pairing } from './pairing';
import { standingOf } from './standing';
import {
  privateStretches,
  statesOf,
  without,
  type StateChange,
  type Stretch,
} from './timeline';

// A change to some punches is worked out from their neighbours alone, so that
// it costs the same after ten years of work as after ten days.

/** Punches that follow one another in an employee's history, oldest first. */
interface PunchWindow {
  punches: readonly Punch[];
  hasEarlier: boolean;
  hasLater: boolean;
}

/** A segment as a timesheet needs it. */
export type SegmentLine = Omit<Segment, 'breaks'> & Pick<Day, 'timezone'>;

/** What a change to the punches changes in all that is derived from them. */
export interface Revision {
  /** New or altered. */
  days: Day[];
  segments: SegmentLine[];
  states: StateChange[];
  gone: { dates: string[]; inPunchIds: string[]; stateTimes: string[] };
  /** What used to be working time, and is private now. */
  madePrivate: Stretch[];
}

const timeOf = (punch: Punch) => toMs(punch.deviceTime);

const ZONE_FURTHEST_AHEAD = 14 * HOUR;
const ZONE_FURTHEST_BEHIND = 12 * HOUR;

/**
 * The part of a window that holds, whole, every day that adding or altering
 * `changed` can alter, or null if the window is too narrow. Such a change
 * reaches only to the fresh start on either side.
 */
export function coveringPart(
  window: PunchWindow,
  changed: readonly Punch[],
): Punch[] | null {
  const times = window.punches.map(timeOf);
  const changedTimes = changed.map(timeOf);
  const [first, last] = [Math.min(...changedTimes), Math.max(...changedTimes)];
  const starts = freshStarts(window, times, changed);
  const from = starts.filter(start => start < first).at(-1);
  const until = starts.find(start => start > last);
  if (from === undefined || until === undefined) {
    return null;
  }
  const between = (start: number, end: number) =>
    window.punches.filter((_, at) => start <= times[at]! && times[at]! < end);
  const dates = new Set(
    [...between(from, until), ...changed].map(({ date }) => date),
  );
  const midnights = Array.from(dates, toMs);
  const dawn = Math.min(...midnights) - ZONE_FURTHEST_AHEAD;
  const dusk = Math.max(...midnights) + DAY + ZONE_FURTHEST_BEHIND;
  if (starts[0]! >= dawn || starts.at(-1)! < dusk) {
    return null;
  }
  const firstOfDays =
    times[window.punches.findIndex(({ date }) => dates.has(date))];
  const needed = Math.min(firstOfDays ?? from, from);
  return between(starts.filter(start => start <= needed).at(-1)!, Infinity);
}

/** Compares the punches of a covering window before and after a change. */
export function revise(
  before: readonly Punch[],
  after: readonly Punch[],
): Revision {
  const [was, is] = [pairPunches(before), pairPunches(after)];
  const days = dayDifferences(was, is);
  const segments = differences(linesOf(days.before), linesOf(days.after), {
    keyOf: line => line.inPunchId,
    same: (a, b) => JSON.stringify(a) === JSON.stringify(b),
  });
  const [oldStates, newStates] = [statesOf(was), statesOf(is)];
  const states = differences(oldStates, newStates, {
    keyOf: state => state.since,
    same: (a, b) =>
      a.state === b.state && a.inAt === b.inAt && a.date === b.date,
  });
  const stretches = differences(
    privateStretches(oldStates),
    privateStretches(newStates),
    { keyOf: ({ from }) => String(from), same: (a, b) => a.until === b.until },
  );
  return {
    days: days.after,
    segments: segments.after,
    states: states.after,
    gone: {
      dates: lost(days, day => [day.date]),
      inPunchIds: lost(segments, line => [line.inPunchId]),
      stateTimes: lost(states, state => [state.since]),
    },
    madePrivate: stretches.after.flatMap(stretch =>
      without(stretch, stretches.before),
    ),
  };
}

function linesOf(days: Day[]): SegmentLine[] {
  return days.flatMap(({ timezone, segments }) =>
    segments.map(({ breaks: _, ...line }) => ({ ...line, timezone })),
  );
}

interface Differences<T> {
  before: T[];
  after: T[];
}

/** Only the days that differ, as they were and as they become. */
export function changedDays(
  before: readonly Punch[],
  after: readonly Punch[],
): Differences<Day> {
  return dayDifferences(pairPunches(before), pairPunches(after));
}

function dayDifferences(was: Pairing, is: Pairing): Differences<Day> {
  return differences(daysOf(was), daysOf(is), {
    keyOf: day => day.date,
    same: isSameDay,
  });
}

/** A punch that was not altered is the very same object. */
function isSameDay(a: Day, b: Day): boolean {
  const pairing = (day: Day) =>
    JSON.stringify([day.segments, day.strayPunchIds]);
  return (
    a.punches.length === b.punches.length &&
    a.punches.every((punch, index) => punch === b.punches[index]) &&
    pairing(a) === pairing(b)
  );
}

/**
 * The times from which pairing owes nothing to earlier punches: each `in` that
 * is sure to pair and shares its instant with no punch, and history's ends.
 */
function freshStarts(
  { punches, hasEarlier, hasLater }: PunchWindow,
  times: number[],
  changed: readonly Punch[],
): number[] {
  const seenFrom = hasEarlier ? (times[0] ?? Infinity) : -Infinity;
  const proposedDates = new Set(
    [...punches, ...changed]
      .filter(({ kind, proposal }) => kind === 'in' && proposal)
      .map(({ date }) => date),
  );
  // Only a proposed `in` of its own date can take a rejected one's place.
  const pairs = (punch: Punch) =>
    standingOf(punch) === 'earning' ||
    (!punch.withdrawn &&
      !proposedDates.has(punch.date) &&
      seenFrom < toMs(punch.date) - ZONE_FURTHEST_AHEAD);
  const starts = times.filter((time, index) => {
    const punch = punches[index] as Punch;
    const previous = times[index - 1] ?? (hasEarlier ? time : -Infinity);
    const next = times[index + 1] ?? (hasLater ? time : Infinity);
    return (
      punch.kind === 'in' && pairs(punch) && previous < time && time < next
    );
  });
  return [
    ...(hasEarlier ? [] : [-Infinity]),
    ...starts,
    ...(hasLater ? [] : [Infinity]),
  ];
}

function differences<T>(
  before: T[],
  after: T[],
  { keyOf, same }: { keyOf(item: T): string; same(a: T, b: T): boolean },
): Differences<T> {
  const old = new Map(before.map(item => [keyOf(item), item]));
  const altered: T[] = [];
  for (const item of after) {
    const was = old.get(keyOf(item));
    if (was && same(was, item)) {
      old.delete(keyOf(item));
    } else {
      altered.push(item);
    }
  }
  return { before: Array.from(old.values()), after: altered };
}

function lost<T>(
  { before, after }: Differences<T>,
  keysOf: (item: T) => string[],
): string[] {
  const kept = new Set(after.flatMap(keysOf));
  return before.flatMap(keysOf).filter(key => !kept.has(key));
}
