import { Passkey } from 'react-native-passkey';
import { z } from 'zod';
import type { Passkeys } from '../types/device';

const requirement = z.enum(['discouraged', 'preferred', 'required']).optional();
const type = z.literal('public-key');
const credentials = z.array(z.object({ type, id: z.string() })).optional();
const ceremony = z.object({
  challenge: z.string(),
  timeout: z.number().optional(),
});

// The parts of WebAuthn's options that the library decodes on both systems.
const creationOptions = ceremony.extend({
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type, alg: z.number() })),
  excludeCredentials: credentials,
  attestation: z.enum(['none', 'indirect', 'direct', 'enterprise']).optional(),
  authenticatorSelection: z
    .object({
      residentKey: requirement,
      requireResidentKey: z.boolean().optional(),
      userVerification: requirement,
    })
    .optional(),
});

const requestOptions = ceremony.extend({
  rpId: z.string(),
  allowCredentials: credentials,
  userVerification: requirement,
});

/** The library throws plain objects. */
const libraryFailure = z.object({ error: z.string() });

async function credentialFrom(prompt: Promise<object>) {
  try {
    return { ...(await prompt) };
  } catch (failure) {
    const { error } = libraryFailure.parse(failure);
    if (error === 'UserCancelled') {
      return null;
    }
    throw new Error(`The passkey prompt failed: ${error}`);
  }
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  create: async options =>
    credentialFrom(Passkey.create(creationOptions.parse(options))),
  get: async options =>
    credentialFrom(Passkey.get(requestOptions.parse(options))),
};
