import type { ErrorCode } from '@lerem/core/api/errors';

/** The server's refusals, and what can go wrong on the phone itself. */
export type FailureCode =
  | ErrorCode
  | 'offline'
  | 'timeout'
  | 'storage_full'
  | 'camera_failed'
  | 'wrong_state'
  | 'clock_wrong'
  | 'no_viewer'
  | 'cancelled';

/** Why something did not work. The app translates the code. */
export interface Failure {
  code: FailureCode;
}

/** What an action resolves with: null when it worked. It never rejects. */
export type Outcome = Promise<Failure | null>;
