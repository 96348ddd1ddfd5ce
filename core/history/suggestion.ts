import type { Calendar, Shift } from '../api/calendar';
import { LONG_SEGMENT_MS } from '../attendance/days';
import type { Day, Punch, Segment } from '../attendance/model';
import { turnoutOf } from '../schedule/turnout';
import { toMs } from '../time/units';
import { replacing, type Draft, type DraftPunch } from './draft';
import {
  awaitsApproval,
  lacksClockOut,
  openRefusals,
  unpairedPunches,
} from './findings';

/**
 * The likeliest correction of a day: refused punches made again, and missing
 * ones at their scheduled times. `segments` include the neighbouring days'.
 * Given a `chosen` punch, it mends only that one.
 */
export function suggestCorrection(
  day: Day,
  plan: Calendar,
  segments: readonly Segment[],
  now: number,
  chosen?: Punch,
): Draft {
  if (!chosen && awaitsApproval(day)) {
    return { add: [], setAside: [] };
  }
  const shiftFrom = (start: string) =>
    plan.shifts.find(shift => toMs(shift.endsAt) > toMs(start));
  const shiftUntil = (end: string) =>
    plan.shifts.filter(shift => toMs(shift.startsAt) < toMs(end)).at(-1);
  const isFree = (from: string, to: string) =>
    toMs(to) <= now &&
    !segments
      .flatMap(({ start, end }) => [start, end ?? start])
      .some(time => toMs(from) < toMs(time) && toMs(time) < toMs(to));

  const refused = chosen ? [chosen] : openRefusals(day);
  const loneOuts = chosen
    ? []
    : unpairedPunches(day).filter(punch => punch.kind === 'out');
  // A refused `in` ends the shift, so once the work is over its `out` is missing too.
  const isCutShort = ({ inPunchId, start, end }: Segment) =>
    !end &&
    refused.some(({ id }) => id === inPunchId) &&
    (now - toMs(start) > LONG_SEGMENT_MS ||
      segments.some(later => toMs(later.start) > toMs(start)));

  const ins = loneOuts.map(({ deviceTime }): DraftPunch => {
    const start = shiftUntil(deviceTime)?.startsAt;
    return {
      kind: 'in',
      suggested: start && isFree(start, deviceTime) ? start : null,
    };
  });
  const outs = day.segments
    .filter(
      segment =>
        (!chosen && lacksClockOut(segment, now)) || isCutShort(segment),
    )
    .map(({ start }): DraftPunch => {
      const end = shiftFrom(start)?.endsAt;
      return { kind: 'out', suggested: end && isFree(start, end) ? end : null };
    });
  const punchedShifts = [
    ...day.segments.map(({ start }) => shiftFrom(start)),
    ...loneOuts.map(({ deviceTime }) => shiftUntil(deviceTime)),
  ];
  const missed = turnoutOf(plan, segments, now)
    .filter(
      ({ shift, outcome }) =>
        outcome === 'absent' && !punchedShifts.includes(shift),
    )
    .flatMap(({ shift }) => wholeShift(shift));

  const { add, setAside } = replacing(refused);
  const repairs = [...add, ...ins, ...outs];
  // Mending one punch must not slip in a claim for a shift that was never worked.
  return { add: repairs.length > 0 ? repairs : missed, setAside };
}

function wholeShift({ startsAt, endsAt }: Shift): DraftPunch[] {
  return [
    { kind: 'in', suggested: startsAt },
    { kind: 'out', suggested: endsAt },
  ];
}
