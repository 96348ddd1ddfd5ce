import { HOUR, minutesBetween, toMs, type Instant } from '../time/units';
import type { Day, Punch, Segment } from './model';
import { pairPunches, unpaidBreaks, type Pair, type Pairing } from './pairing';
import { hasOpenFlag, standingOf } from './standing';

/** A segment open for longer than this was probably forgotten. */
export const LONG_SEGMENT_MS = 16 * HOUR;

/** One employee's days, oldest first, from their punches in any order. */
export function deriveDays(punches: readonly Punch[]): Day[] {
  return daysOf(pairPunches(punches));
}

export function daysOf({ pairs, strays, placed }: Pairing): Day[] {
  const segments = new Map(
    pairs.map((pair, index) => [
      pair.in,
      toSegment(pair, isLatest(pair, pairs[index + 1])),
    ]),
  );
  const strayPunches = new Set(strays);
  const days = new Map<string, Day>();

  for (const { punch, date } of placed) {
    const day = days.get(date) ?? emptyDay(date, punch.timezone);
    days.set(date, day);
    day.punches.push(punch);
    day.corrected ||= punch.withdrawn || punch.proposal?.status === 'approved';
    if (strayPunches.has(punch)) {
      day.strayPunchIds.push(punch.id);
    }
    const segment = segments.get(punch);
    if (segment) {
      day.segments.push(segment);
      day.totalMinutes += segment.minutes;
    }
  }
  return Array.from(days.values()).sort((a, b) => (a.date < b.date ? -1 : 1));
}

export function emptyDay(date: string, timezone: string): Day {
  return {
    date,
    timezone,
    totalMinutes: 0,
    corrected: false,
    segments: [],
    punches: [],
    strayPunchIds: [],
  };
}

/** A segment's minutes from its start to `end`, less its breaks. */
function minutesWorked(
  segment: Pick<Segment, 'start' | 'breaks'>,
  end: Instant,
): number {
  const upToEnd = (from: Instant, to: Instant) =>
    Math.max(0, minutesBetween(from, Math.min(toMs(to), toMs(end))));
  return segment.breaks.reduce(
    (minutes, span) => minutes - upToEnd(span.start, span.end ?? end),
    upToEnd(segment.start, end),
  );
}

/** A segment's minutes as the app shows them: an open one runs up to now. */
export function liveMinutes(segment: Segment, day: Day, now: number): number {
  const runs =
    segment.status === 'open' &&
    day.punches.some(
      punch =>
        punch.id === segment.inPunchId && standingOf(punch) === 'earning',
    );
  return runs ? minutesWorked(segment, now) : segment.minutes;
}

export function liveTotal(day: Day, now: number): number {
  return day.segments.reduce(
    (total, segment) => total + liveMinutes(segment, day, now),
    0,
  );
}

/** A pair dated in the future, which had arrived already, is not a later one. */
function isLatest(pair: Pair, next: Pair | undefined): boolean {
  return (
    !next ||
    (next.in.flags.includes('future_time') &&
      next.in.receivedAt !== null &&
      toMs(next.in.receivedAt) <= toMs(pair.in.deviceTime))
  );
}

function toSegment(pair: Pair, isLast: boolean): Segment {
  const start = pair.in.deviceTime;
  const end = pair.out?.deviceTime ?? null;
  const breaks = unpaidBreaks(pair).map(span => ({
    start: span.start.deviceTime,
    end: span.end?.deviceTime ?? null,
  }));
  const status = statusOf(pair, isLast);
  const paidUntil = status === 'counted' && end ? end : start;
  const minutes = minutesWorked({ start, breaks }, paidUntil);
  const overlong = end !== null && toMs(end) - toMs(start) > LONG_SEGMENT_MS;
  return {
    date: pair.in.date,
    inPunchId: pair.in.id,
    outPunchId: pair.out?.id ?? null,
    start,
    end,
    status,
    minutes,
    breakMinutes: minutesBetween(start, paidUntil) - minutes,
    breaks,
    overlong,
    held: status === 'counted' && awaitsReview(pair, overlong),
  };
}

function statusOf(pair: Pair, isLast: boolean): Segment['status'] {
  const standings = (pair.out ? [pair.in, pair.out] : [pair.in]).map(
    standingOf,
  );
  if (standings.includes('void')) {
    return 'excluded';
  }
  if (!pair.out) {
    return isLast ? 'open' : 'unfinished';
  }
  return standings.includes('awaiting_approval')
    ? 'awaiting_approval'
    : 'counted';
}

/** HR answers for an overlong segment by reviewing its `out`. */
function awaitsReview(
  { in: first, breaks, out }: Pair,
  overlong: boolean,
): boolean {
  return (
    out !== null &&
    ([first, ...breaks, out].some(hasOpenFlag) ||
      (overlong && out.review === null))
  );
}
