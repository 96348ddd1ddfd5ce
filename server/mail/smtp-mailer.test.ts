import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { smtpMailer } from './smtp-mailer';

it('tells only the log that a mailbox does not exist', async () => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(new Error('No such user')),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const url = `smtp://127.0.0.1:${server.server.address().port}`;
  const log = { warn: vi.fn() };
  const mail = { to: 'ghost@acme.example', subject: 'A', text: 'B', html: 'B' };

  await smtpMailer(url, 'lerem@acme.example', log).send(mail);

  expect(log.warn.mock.calls[0][0].err.message).toContain('No such user');
});
