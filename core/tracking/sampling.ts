import { distanceM } from '../geo/distance';
import type { Place } from '../geo/geofence';
import { MINUTE, SECOND } from '../time/units';

export const POINT_EVERY_MS = 60 * SECOND;
const POINT_EVERY_M = 50;

/** An older fix says where the phone was, not where it is. */
export const FRESH_FIX_MS = 30 * SECOND;

/** A phone that lies still may stop reporting. Its last fix stands this long. */
export const STILL_FIX_MS = 15 * MINUTE;

export interface Sample extends Place {
  at: number;
}

/** 60 s or 50 m, whichever is first. A shift within the fix's accuracy is jitter. */
export function isPointDue(last: Sample | null, next: Sample): boolean {
  // A clock that was put back must not silence the phone until it catches up.
  if (!last || Math.abs(next.at - last.at) >= POINT_EVERY_MS) {
    return true;
  }
  return distanceM(last, next) >= Math.max(POINT_EVERY_M, next.accuracyM);
}

/** To about 10 cm: further digits would only cost data. */
export function roundedPlace({ lat, lng, accuracyM }: Place): Place {
  return {
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    accuracyM: Math.ceil(accuracyM),
  };
}
