import { SECOND } from '@lerem/core/time/units';
import { createTransport } from 'nodemailer';
import type { BaseLogger } from 'pino';
import { ApiError } from '../http/api-error';
import { createGate } from '../http/gate';
import type { Mailer } from './mailer';

/** A slow mail server must not take up the room that punches need. */
const MAILS_AT_ONCE = 64;
const TIMEOUT_MS = 10 * SECOND;

function isRecipientRefusal(error: unknown): boolean {
  return (
    error instanceof Error && 'command' in error && error.command === 'RCPT TO'
  );
}

export function smtpMailer(
  url: string,
  from: string,
  log?: Pick<BaseLogger, 'warn'>,
): Mailer {
  const gate = createGate(MAILS_AT_ONCE);
  const transport = createTransport(
    {
      url,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );

  const attempt = (talk: () => Promise<unknown>) =>
    gate(async () => {
      try {
        await talk();
      } catch (cause) {
        if (!isRecipientRefusal(cause)) {
          throw new ApiError('unavailable', 'Mail cannot be sent just now.', {
            cause,
          });
        }
        log?.warn({ err: cause }, 'The mail server refused a recipient.');
      }
    });

  return {
    send: mail => attempt(() => transport.sendMail(mail)),
    check: () => attempt(() => transport.verify()),
  };
}
