import { getToday, syncPunches } from '@lerem/core/api/attendance';
import {
  refreshTokens,
  requestCode,
  signOut,
  verifyCode,
} from '@lerem/core/api/auth';
import { enrollFace } from '@lerem/core/api/face';
import { getMe } from '@lerem/core/api/me';
import { PUSH_UNAUTHORIZED } from '@lerem/core/api/notifications';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { portrait } from '../../dev/portraits/portraits';
import { createClient } from '../support/client';
import { describeOn } from '../support/contract';
import { startLiveServer, type LiveServer } from '../support/live-server';
import { refIds } from '../support/notify';
import { openPush } from '../support/push';
import { hireTeam, sendRequest } from '../support/self-service';
import { checkedPunch, SPOT } from './live-punch';
import { run } from './run';

describeOn('postgres', 'two servers on one database', world => {
  let a: LiveServer;
  let b: LiveServer;

  beforeAll(async () => {
    const start = () => startLiveServer(world, { LOG_LEVEL: 'debug' });
    [a, b] = await Promise.all([start(), start()]);
  });
  afterAll(() => Promise.all([a.stop(), b.stop()]));

  async function askForCode(email: string) {
    await a.nobody.call(requestCode, { body: { email } });
    return { email, code: await world.inbox.waitForCode(email) };
  }

  it('share codes, tokens and sign-outs', async () => {
    const { id, email } = await world.hire();

    const first = await b.nobody.call(verifyCode, {
      body: await askForCode(email),
    });
    const tokens = await a.nobody.call(refreshTokens, { body: first });
    const onB = createClient(b.url, tokens.accessToken);
    expect(await onB.call(getMe)).toMatchObject({ id });

    const phone = await openPush(b.url, tokens);
    await a.nobody.call(signOut, { body: tokens });
    expect(await onB.refusal(getMe)).toBe('unauthorized');
    expect(await phone.closeCode).toBe(PUSH_UNAUTHORIZED);
  });

  it('share one limit on codes', async () => {
    const { email } = await world.hire();

    await askForCode(email);
    const replies = await Promise.all(
      [b, a, b, a, b, a, b].map(server =>
        server.nobody.send(requestCode, { body: { email } }),
      ),
    );

    expect(replies.filter(reply => reply.status === 429)).toHaveLength(3);
    expect(world.inbox.messagesTo(email)).toHaveLength(5);
  });

  it('store once a punch that reaches both', async () => {
    const { me } = await hireTeam(world);
    const [onA, onB] = [await a.signIn(me), await b.signIn(me)];
    await onA.call(enrollFace, { photo: await portrait(1) });
    const inputs = [
      await checkedPunch(onA, 'in', 90),
      await checkedPunch(onB, 'out', 30),
    ];

    await Promise.all(
      inputs.flatMap(input =>
        [onA, onB].map(on => on.call(syncPunches, input)),
      ),
    );

    expect((await onB.call(getToday)).days).toMatchObject([
      { totalMinutes: 60, punches: [{ kind: 'in' }, { kind: 'out' }] },
    ]);
  });

  it('push to a phone on one what happened on the other', async () => {
    const { me, manager } = await hireTeam(world);
    const phone = await openPush(b.url, (await b.signIn(manager)).tokens);

    const request = await sendRequest(await a.signIn(me));

    await expect.poll(() => refIds(phone.received)).toEqual([request.id]);
    expect(await a.metrics()).toContain(
      'lerem_call_seconds_count{method="POST",route="/requests",status="200"} 1',
    );
  });

  it('log no code, token or coordinate, and store no code or token', async () => {
    const { email } = (await hireTeam(world)).me;
    const used = await askForCode(email);
    const tokens = await a.nobody.call(verifyCode, { body: used });
    const unused = await askForCode(email);
    const me = createClient(a.url, tokens.accessToken);
    await me.call(enrollFace, { photo: await portrait(1) });
    await me.call(syncPunches, await checkedPunch(me, 'in', 1));
    await fetch(`${a.url}/${tokens.accessToken}?lat=${SPOT.lat}`);
    await expect.poll(() => a.lines.join()).toContain('"status":404');

    const secrets = new RegExp(
      [
        `(?<![\\w.])(${used.code}|${unused.code})["\\s]`,
        tokens.accessToken,
        ...tokens.refreshToken.split('.'),
      ].join('|'),
    );
    const dump = await run('pg_dump', ['--data-only', world.database.url]);
    const log = a.lines.join('\n');
    expect(dump).toContain(email);
    expect(dump.match(secrets)).toBeNull();
    expect(log).toContain('/sync/punches');
    expect(log).not.toMatch(secrets);
    expect(log).not.toContain(String(SPOT.lat));
  });
});
