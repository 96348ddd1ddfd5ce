import type { Passkey } from '@lerem/core/api/passkeys';

export interface StoredPasskey extends Passkey {
  subject: string;
  credentialId: string;
  publicKey: Buffer;
  counter: number;
}

export interface Challenge {
  id: string;
  challenge: string;
  /** Null for a sign-in, where nobody is known yet. */
  employeeId: string | null;
  expiresAt: string;
}

export interface PasskeyStore {
  saveChallenge(challenge: Challenge): Promise<void>;
  /** Gives a challenge once. */
  takeChallenge(id: string): Promise<Challenge | null>;
  deleteExpiredChallenges(now: string): Promise<void>;
  /** False when the credential is already someone's. */
  add(passkey: StoredPasskey): Promise<boolean>;
  /** Oldest first. */
  of(subject: string): Promise<StoredPasskey[]>;
  byCredentialId(credentialId: string): Promise<StoredPasskey | null>;
  recordUse(id: string, counter: number, usedAt: string): Promise<void>;
  /** False when the account has no such passkey. */
  remove(subject: string, id: string): Promise<boolean>;
}
