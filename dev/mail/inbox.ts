import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { tidyEmail } from '@lerem/core/text/tidy';

const HOST = '127.0.0.1';
const PATIENCE_MS = 30_000;

export interface Mail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code in the plain-text part, if there is one. */
  code: string | null;
}

export interface Inbox {
  /** For `SMTP_URL`. It stays the same across a restart. */
  url: string;
  /** Oldest first. */
  messages: Mail[];
  messagesTo(email: string): Mail[];
  /** The newest code for an address that no earlier call has returned or passed over. */
  waitForCode(email: string): Promise<string>;
  onMail(listener: () => void): void;
  stop(): Promise<void>;
  /** Listens again after `stop`, with the messages kept. */
  restart(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox(): Promise<Inbox> {
  const messages: Mail[] = [];
  const spent = new WeakSet<Mail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const receive = (mail: Mail) => {
    messages.push(mail);
    arrivals.emit('mail');
  };
  const messagesTo = (email: string) =>
    messages.filter(mail => mail.to === tidyEmail(email));

  let server = await listen(0, receive);
  const { port } = server.server.address() as AddressInfo;

  return {
    url: `smtp://${HOST}:${port}`,
    messages,
    messagesTo,
    async waitForCode(email) {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      for (;;) {
        const fresh = messagesTo(email).filter(mail => !spent.has(mail));
        fresh.forEach(mail => spent.add(mail));
        const code = fresh.findLast(mail => mail.code)?.code;
        if (code) {
          return code;
        }
        await once(arrivals, 'mail', { signal }).catch(() => {
          throw new Error(`No sign-in code was mailed to ${email}`);
        });
      }
    },
    onMail: listener => arrivals.on('mail', listener),
    stop: () => new Promise(resolve => server.close(resolve)),
    async restart() {
      server = await listen(port, receive);
    },
  };
}

async function listen(
  port: number,
  receive: (mail: Mail) => void,
): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // A pooled sender would otherwise hold `stop` up for half a minute.
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          receive({
            to: tidyEmail(address),
            from: from?.text ?? '',
            subject,
            text,
            html: html || '',
            code: /\b\d{6}\b/.exec(text)?.[0] ?? null,
          });
        }
        done();
      }, done);
    },
  });
  // A sender that hangs up in mid-message is no fault of the inbox.
  server.on('error', () => {});
  await once(server.listen(port, HOST), 'listening');
  return server;
}
