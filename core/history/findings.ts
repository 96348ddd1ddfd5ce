import type { GeneralRequest } from '../api/requests';
import { liveMinutes, LONG_SEGMENT_MS } from '../attendance/days';
import type { Day, PlaceFault, Punch, Segment } from '../attendance/model';
import { hasOpenFlag, standingOf } from '../attendance/standing';
import { toMs } from '../time/units';

export type Refusal = PlaceFault | 'face_mismatch';

export function refusalOf(punch: Punch): Refusal | null {
  return (
    punch.placeFault ??
    (punch.faceStatus === 'rejected' ? 'face_mismatch' : null)
  );
}

/** Refused punches that neither HR nor a correction has dealt with. */
export function openRefusals({ punches, segments }: Day): Punch[] {
  const isReplaced = ({ id, kind }: Punch) =>
    punches.some(
      other => other.kind === kind && other.proposal?.status === 'approved',
    ) &&
    !segments.some(each => each.inPunchId === id || each.outPunchId === id);
  return punches.filter(
    punch =>
      refusalOf(punch) &&
      !punch.withdrawn &&
      !punch.review &&
      !isReplaced(punch),
  );
}

/** Punches that would count if they had something to pair with. */
export function unpairedPunches({ punches, strayPunchIds }: Day): Punch[] {
  return punches.filter(
    punch => strayPunchIds.includes(punch.id) && standingOf(punch) !== 'void',
  );
}

export function awaitsApproval(day: Day): boolean {
  return day.punches.some(punch => standingOf(punch) === 'awaiting_approval');
}

/**
 * Whether a day has held minutes, or a punch whose flag awaits HR, that HR set
 * aside, or that is part of one of `rulings`, the requests that HR decided.
 */
export function isWithHr(
  { punches, segments }: Day,
  rulings: readonly GeneralRequest[],
): boolean {
  const isRuledOn = (punch: Punch) =>
    rulings.some(
      ({ id, correction }) =>
        id === punch.proposal?.requestId ||
        correction?.setAside.includes(punch.id),
    );
  return (
    segments.some(segment => segment.held) ||
    punches.some(
      punch =>
        hasOpenFlag(punch) || punch.review === 'set_aside' || isRuledOn(punch),
    )
  );
}

export function lacksClockOut(segment: Segment, now: number): boolean {
  return (
    segment.status === 'unfinished' ||
    (segment.status === 'open' && now - toMs(segment.start) > LONG_SEGMENT_MS)
  );
}

/** A running segment counts up to now, until it has plainly been forgotten. */
export function minutesSoFar(segment: Segment, day: Day, now: number): number {
  return lacksClockOut(segment, now) ? 0 : liveMinutes(segment, day, now);
}

export function breakMinutesOf(day: Day): number {
  return day.segments.reduce((total, each) => total + each.breakMinutes, 0);
}
