import { randomUUID } from 'node:crypto';
import type { PasskeyJson } from '@lerem/core/api/passkeys';
import { MINUTE, toIso, toMs } from '@lerem/core/time/units';
import type { Deps } from '../deps';
import { ApiError } from '../http/api-error';
import { relyingParty } from './relying-party';

export const CHALLENGE_MS = 5 * MINUTE;

export interface SignedChallenge {
  challengeId: string;
  credential: PasskeyJson;
}

export function refusePasskey(reason: string | Error): never {
  const cause = reason instanceof Error ? reason.message : reason;
  throw new ApiError(
    'passkey_refused',
    `The passkey was refused: ${cause.slice(0, 300)}`,
  );
}

export async function issueChallenge(
  { db, now }: Deps,
  options: { challenge: string },
  employeeId: string | null,
) {
  const id = randomUUID();
  await db.passkeys.saveChallenge({
    id,
    challenge: options.challenge,
    employeeId,
    expiresAt: toIso(now() + CHALLENGE_MS),
  });
  return { challengeId: id, options };
}

/** Uses the challenge up, and gives what its answer must agree with. */
export async function takeChallenge(
  { db, now, settings }: Deps,
  id: string,
  employeeId: string | null,
) {
  const stored = await db.passkeys.takeChallenge(id);
  if (stored?.employeeId !== employeeId || toMs(stored.expiresAt) <= now()) {
    return refusePasskey('its challenge has expired or been used.');
  }
  const party = relyingParty(settings);
  return {
    expectedChallenge: stored.challenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
    requireUserVerification: true,
  };
}
