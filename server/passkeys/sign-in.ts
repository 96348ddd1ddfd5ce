import type { Tokens } from '@lerem/core/api/auth';
import { toIso } from '@lerem/core/time/units';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from '@simplewebauthn/server';
import { z } from 'zod';
import { startSession } from '../auth/sessions';
import type { Deps } from '../deps';
import { signInCallsFrom, spend } from '../limits/shared';
import {
  CHALLENGE_MS,
  issueChallenge,
  refusePasskey,
  takeChallenge,
  type SignedChallenge,
} from './challenges';
import { relyingParty } from './relying-party';

const credentialId = z.base64url();

/** The phone offers the passkeys that it holds, so no address is asked for. */
export async function beginSignIn(deps: Deps, ip: string) {
  await spend(deps, signInCallsFrom(ip, deps));
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(deps.settings).id,
    timeout: CHALLENGE_MS,
    userVerification: 'required',
  });
  return issueChallenge(deps, options, null);
}

export async function finishSignIn(
  deps: Deps,
  { challengeId, credential }: SignedChallenge,
): Promise<Tokens> {
  const expected = await takeChallenge(deps, challengeId, null);
  const id = credentialId.safeParse(credential.id).data;
  const passkey = id && (await deps.db.passkeys.byCredentialId(id));
  if (!passkey) {
    return refusePasskey('it belongs to no account.');
  }
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expected,
    response: credential as unknown as AuthenticationResponseJSON,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(refusePasskey);
  if (!verified) {
    return refusePasskey('its signature is wrong.');
  }
  await deps.db.passkeys.recordUse(
    passkey.id,
    authenticationInfo.newCounter,
    toIso(deps.now()),
  );
  return startSession(deps, passkey.subject);
}
