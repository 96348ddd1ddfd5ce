import type { Employee } from '../employees/store';

/** Carries the id of each session that ends. */
export const SESSION_END_CHANNEL = 'session_ends';

export interface TokenPair {
  sessionId: string;
  accessHash: string;
  refreshHash: string;
  issuedAt: string;
}

/** Whoever holds an access token. */
export interface Bearer {
  sessionId: string;
  subject: string;
  issuedAt: string;
  /** The active employee whose `authSubject` is `subject`. */
  employee: Employee | null;
}

/** A busy route reads what it will need with its caller, to spare a round trip. */
export type BearerReader<AtHand = unknown> = (
  accessHash: string,
) => Promise<(Bearer & { atHand?: AtHand }) | null>;

export interface AuthStore {
  /** Replaces the address's code. */
  saveCode(email: string, codeHash: string, expiresAt: string): Promise<void>;
  /** Whether the address has a code that has neither expired nor had `maxTries`. */
  hasCode(email: string, now: string, maxTries: number): Promise<boolean>;
  /** Counts a try at the address's live code and gives the count, if it has one. */
  countTry(email: string, now: string): Promise<number | null>;
  /** Removes the code if it is this one. Of two callers, one gets true. */
  takeCode(email: string, codeHash: string): Promise<boolean>;

  /** The subject of the address's account, which is made if there is none. */
  subjectFor(email: string): Promise<string>;
  /**
   * Sets the `authSubject` of the active employee with the account's address.
   * If that changes it, sessions that began before `signedInSince` end.
   */
  linkEmployee(subject: string, signedInSince: string): Promise<void>;

  /** False when the account has just been closed. */
  startSession(subject: string, pair: TokenPair): Promise<boolean>;
  bearer(accessHash: string): Promise<Bearer | null>;
  /** Null when there is no such session. */
  refreshedAt(sessionId: string): Promise<string | null>;
  /**
   * Adds a pair, and removes all but its parent and the parent's other
   * children. False when the session has no such parent.
   */
  rotate(parentHash: string, pair: TokenPair): Promise<boolean>;
  endSession(sessionId: string): Promise<void>;

  deleteExpired(now: string, refreshedBefore: string): Promise<void>;
}
