import type { CheckedPunch, Evidence } from '../api/attendance';
import { distanceM } from '../geo/distance';
import { MAX_ACCURACY_M, type Place } from '../geo/geofence';
import { HOUR, MINUTE, toMs } from '../time/units';
import { trustFlag, type Punch, type TrustFlag } from './model';
import { CLOCK_TOLERANCE_MS, isInFuture } from './status';

const LATE_UPLOAD_MS = 72 * HOUR;

/** An allowed clock error, plus a slow answer and the age of a fresh fix. */
const EVIDENCE_TOLERANCE_MS = CLOCK_TOLERANCE_MS + 2 * MINUTE;

const POSITION_SLACK_M = 2000;
const GROUND_M_PER_HOUR = 350_000;
const FLIGHT_M_PER_HOUR = 1_100_000;
const SHORTEST_FLIGHT_MS = HOUR;

/** Where and when another punch of the same employee was made. */
export interface Sighting {
  punch: Pick<Punch, 'deviceTime' | 'flags'>;
  place: Place | null;
}

interface Arrival {
  /** When the punch reached the server. */
  now: number;
  photoReused: boolean;
  others: readonly Sighting[];
}

/** The reasons for a person to look at a punch that has just arrived. */
export function trustFlags(
  punch: CheckedPunch,
  { now, photoReused, others }: Arrival,
): TrustFlag[] {
  const time = toMs(punch.deviceTime);
  const raised: Record<TrustFlag, boolean> = {
    mocked_position: punch.evidence?.mocked === true,
    clock_changed: contradicts(punch.evidence ?? {}, time),
    future_time: isInFuture(time, now),
    late_upload: now - time > LATE_UPLOAD_MS,
    photo_reused: photoReused,
    impossible_travel: others.some(other => isOutOfReach(punch, other)),
  };
  return trustFlag.options.filter(flag => raised[flag]);
}

function contradicts(evidence: Evidence, time: number): boolean {
  const { fixTime, serverTime, elapsedMs, elapsedCountsSleep } = evidence;
  if (fixTime && Math.abs(toMs(fixTime) - time) > EVIDENCE_TOLERANCE_MS) {
    return true;
  }
  if (!serverTime) {
    return false;
  }
  // After a restart, or by a timer that stops in sleep, more time may have
  // passed than was counted, so only a clock that was set back can be told.
  const ahead = time - (toMs(serverTime) + (elapsedMs ?? 0));
  const exact = elapsedMs !== undefined && elapsedCountsSleep === true;
  return (exact ? Math.abs(ahead) : -ahead) > EVIDENCE_TOLERANCE_MS;
}

function isOutOfReach(sent: CheckedPunch, { punch, place }: Sighting): boolean {
  // A punch whose own place or time is in doubt must not taint an honest one.
  const doubted = punch.flags.some(
    flag => flag !== 'late_upload' && flag !== 'photo_reused',
  );
  if (
    !place ||
    doubted ||
    Math.max(sent.accuracyM, place.accuracyM) > MAX_ACCURACY_M
  ) {
    return false;
  }
  const elapsed = Math.abs(toMs(sent.deviceTime) - toMs(punch.deviceTime));
  const speed =
    elapsed < SHORTEST_FLIGHT_MS ? GROUND_M_PER_HOUR : FLIGHT_M_PER_HOUR;
  return distanceM(sent, place) > POSITION_SLACK_M + (speed * elapsed) / HOUR;
}
