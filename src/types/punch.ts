import type { Punch } from '@lerem/core/attendance/model';

export type PunchRefusal =
  | { reason: 'camera_permission' }
  | { reason: 'location_permission' }
  | { reason: 'location_approximate' }
  | { reason: 'location_off' }
  | { reason: 'no_fix' }
  | { reason: 'location_imprecise'; accuracyM: number }
  | { reason: 'outside_site'; siteName: string; metresOutside: number }
  | { reason: 'no_site' }
  | { reason: 'clock_wrong'; minutesOff: number }
  | { reason: 'camera_failed' }
  /** The server keeps the photo that it judged under `punchId`. */
  | { reason: 'no_clear_face' | 'face_mismatch'; punchId?: string }
  | { reason: 'not_enrolled' }
  | { reason: 'storage_full' }
  /** A fresh install that has not yet heard from the server. */
  | { reason: 'state_unknown' }
  /** The present state does not allow this kind of punch. */
  | { reason: 'wrong_state' };

export interface PunchPlace {
  /** Null for a break away from every site. */
  site: { name: string; metresFromCentre: number } | null;
  accuracyM: number;
}

export type PunchState =
  /** `accuracyM` is that of the latest fix, while it is not good enough. */
  | { step: 'locating'; accuracyM: number | null }
  | { step: 'ready'; place: PunchPlace }
  | { step: 'checking'; place: PunchPlace }
  /** Saved. `punch.faceStatus` is `pending` if the server was not reached. */
  | { step: 'done'; place: PunchPlace; punch: Punch }
  | { step: 'refused'; refusal: PunchRefusal };
