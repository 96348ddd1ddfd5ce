import type { PunchResult } from '@lerem/core/api/attendance';
import type { Punch } from '@lerem/core/attendance/model';
import type { Failure } from './failure';

export interface FailedPunch {
  punch: Punch;
  reason: NonNullable<PunchResult['code']> | 'face_mismatch';
}

export interface SyncProgress {
  syncing: boolean;
  /** Why the latest try stopped, while items still wait. */
  failure: Failure | null;
  /** In epoch milliseconds. */
  nextTryAt: number | null;
}

export interface SyncView extends SyncProgress {
  /** Punches and points that wait: the number on the badge. */
  pendingCount: number;
  /** Oldest first. */
  waitingPunches: Punch[];
  waitingPoints: number;
  /** Refused by the server; listed until dismissed. */
  failed: FailedPunch[];
}
