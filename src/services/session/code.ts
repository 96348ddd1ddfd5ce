import { requestCode, verifyCode } from '@lerem/core/api/auth';
import type { Language } from '@lerem/core/api/fields';
import { tidyCode, tidyEmail } from '@lerem/core/text/tidy';
import type { Phone } from '../phone';
import type { Session } from './session';

export async function sendCode(
  { transport }: Phone,
  email: string,
  language: Language,
): Promise<void> {
  await transport.call(requestCode, {
    body: { email: tidyEmail(email), language },
  });
}

export async function signInWithCode(
  { transport }: Phone,
  session: Session,
  typed: { email: string; code: string },
): Promise<void> {
  const email = tidyEmail(typed.email);
  // A code works once, so a second try picks up where the connection dropped.
  if (session.acceptedEmail() === email) {
    return session.checkProfile();
  }
  const body = { email, code: tidyCode(typed.code) };
  return session.begin(await transport.call(verifyCode, { body }), email);
}
