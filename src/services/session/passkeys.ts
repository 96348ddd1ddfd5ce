import {
  beginAddPasskey,
  beginPasskeySignIn,
  finishAddPasskey,
  finishPasskeySignIn,
  type Passkey,
  type PasskeyJson,
} from '@lerem/core/api/passkeys';
import { FailureError } from '../failure';
import type { Phone } from '../phone';
import type { Session } from './session';
import type { SignedIn } from './signed-in';

const MAX_NAME_LENGTH = 60;

export async function signInWithPasskey(
  { device, transport }: Phone,
  session: Session,
): Promise<void> {
  const { challengeId, options } = await transport.call(beginPasskeySignIn, {
    body: {},
  });
  const credential = await answerOf(device.passkeys.get(options));
  const tokens = await transport.call(finishPasskeySignIn, {
    body: { challengeId, credential },
  });
  await session.begin(tokens, '');
}

export async function addPasskey({
  device,
  client,
}: SignedIn): Promise<Passkey> {
  const { challengeId, options } = await client.call(beginAddPasskey, {
    body: {},
  });
  const credential = await answerOf(device.passkeys.create(options));
  const name = (device.info.model || device.info.platform).slice(
    0,
    MAX_NAME_LENGTH,
  );
  return client.call(finishAddPasskey, {
    body: { challengeId, credential, name },
  });
}

async function answerOf(
  sheet: Promise<PasskeyJson | null>,
): Promise<PasskeyJson> {
  const credential = await sheet.catch(() => {
    throw new FailureError('passkey_refused');
  });
  if (!credential) {
    throw new FailureError('cancelled');
  }
  return credential;
}
