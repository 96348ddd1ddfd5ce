import type { PasskeyJson } from '@lerem/core/api/passkeys';
import type { Passkeys } from '../../../src/types/device';

export const passkeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  create: options =>
    answerOf(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as unknown as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),
  get: options =>
    answerOf(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
          options as unknown as PublicKeyCredentialRequestOptionsJSON,
        ),
      }),
    ),
};

async function answerOf(
  prompt: Promise<Credential | null>,
): Promise<PasskeyJson | null> {
  try {
    return JSON.parse(JSON.stringify(await prompt)) as PasskeyJson | null;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}
