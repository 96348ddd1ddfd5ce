import { z } from 'zod';
import { tokens } from './auth';
import { endpoint } from './endpoint';
import { byId, id, instant, nothing, requiredText } from './fields';

/** WebAuthn options or a credential, in the standard's JSON form. */
const passkeyJson = z.record(z.string(), z.unknown());
export type PasskeyJson = z.infer<typeof passkeyJson>;

const challenge = z.object({ challengeId: id, options: passkeyJson });
const signedChallenge = z.object({ challengeId: id, credential: passkeyJson });

const passkey = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.infer<typeof passkey>;

export const beginPasskeySignIn = endpoint({
  method: 'POST',
  path: '/auth/passkey/options',
  access: 'public',
  body: nothing,
  response: challenge,
});

export const finishPasskeySignIn = endpoint({
  method: 'POST',
  path: '/auth/passkey/verify',
  access: 'public',
  body: signedChallenge,
  response: tokens,
});

export const beginAddPasskey = endpoint({
  method: 'POST',
  path: '/me/passkeys/options',
  access: 'employee',
  body: nothing,
  response: challenge,
});

export const finishAddPasskey = endpoint({
  method: 'POST',
  path: '/me/passkeys',
  access: 'employee',
  body: signedChallenge.extend({ name: requiredText(60) }),
  response: passkey,
});

export const listPasskeys = endpoint({
  method: 'GET',
  path: '/me/passkeys',
  access: 'employee',
  response: z.object({ passkeys: z.array(passkey) }),
});

export const removePasskey = endpoint({
  method: 'DELETE',
  path: '/me/passkeys/:id',
  access: 'employee',
  params: byId,
  response: nothing,
});
