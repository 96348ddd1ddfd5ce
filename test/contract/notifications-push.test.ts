import { once } from 'node:events';
import { signOut } from '@lerem/core/api/auth';
import { setLanguage } from '@lerem/core/api/me';
import { markAllRead, PUSH_UNAUTHORIZED } from '@lerem/core/api/notifications';
import { HOUR, SECOND } from '@lerem/core/time/units';
import { HEARTBEAT_MS } from '@lerem/server/notifications/heartbeat';
import { expect, it, onTestFinished, vi } from 'vitest';
import { START } from '../support/clock';
import { describeContract } from '../support/contract';
import { notify, refIds } from '../support/notify';
import { openPush } from '../support/push';

describeContract('the notification socket', world => {
  async function connect({ email }: { email: string }, since?: string) {
    const tokens = await world.tokensFor(email);
    const hello = { accessToken: tokens.accessToken, since };
    return { ...(await openPush(world.url, hello)), tokens };
  }

  it('carries each notification once to each of its reader’s phones', async () => {
    const [me, colleague] = [await world.hire(), await world.hire()];
    await notify(world.deps, me.id);
    const phones = [
      await connect(me),
      await connect(me),
      await connect(colleague),
    ];

    const mine = [
      await notify(world.deps, me.id),
      await notify(world.deps, me.id),
    ];
    const theirs = [await notify(world.deps, colleague.id)];

    await expect
      .poll(() => phones.map(phone => refIds(phone.received)))
      .toEqual([mine, mine, theirs]);
  });

  it('catches up on what is unread since the phone was last there, oldest first', async () => {
    const me = await world.hire();
    world.clock.advance(SECOND);
    await notify(world.deps, me.id);
    await me.call(markAllRead);
    await notify({ ...world.deps, now: () => Date.parse(START) }, me.id);
    const missed = [
      await notify(world.deps, me.id),
      await notify(world.deps, me.id),
    ];

    const phone = await connect(me, START);

    await expect.poll(() => refIds(phone.received)).toEqual(missed);
  });

  it('follows a change of language', async () => {
    const me = await world.hire();
    const phone = await connect(me);
    await me.call(setLanguage, { body: { language: 'ar' } });

    await notify(world.deps, me.id);

    await expect.poll(() => phone.received[0]?.title).toBe('قسيمة راتبك جاهزة');
  });

  it('turns away a wrong token and an account with no profile', async () => {
    const forged = await openPush(world.url, { accessToken: 'forged' });
    const stranger = await connect({ email: 'stranger@acme.example' });

    expect(await forged.closeCode).toBe(PUSH_UNAUTHORIZED);
    expect(await stranger.closeCode).toBe(PUSH_UNAUTHORIZED);
  });

  it('closes when HR deactivates the employee', async () => {
    const me = await world.hire();
    const phone = await connect(me);

    await world.hr.updateEmployee(me.id, { active: false });

    expect(await phone.closeCode).toBe(PUSH_UNAUTHORIZED);
  });

  it('closes at sign-out', async () => {
    const phone = await connect(await world.hire());

    await world.nobody.call(signOut, { body: phone.tokens });

    expect(await phone.closeCode).toBe(PUSH_UNAUTHORIZED);
  });

  it('closes when the token runs out', async () => {
    const tokens = await world.tokensFor((await world.hire()).email);
    world.clock.advance(HOUR - 50);

    const phone = await openPush(world.url, tokens);

    expect(await phone.closeCode).toBe(PUSH_UNAUTHORIZED);
  });

  it.each([
    ['not JSON', '{', 1008],
    ['of the wrong shape', '[]', 1008],
    ['too long', ' '.repeat(5000), 1009],
  ])('closes on a hello that is %s', async (_, hello, code) => {
    const phone = await openPush(world.url, hello);

    expect(await phone.closeCode).toBe(code);
  });

  it('keeps a phone that answers pings, and drops one that has gone silent', async () => {
    const { clients } = world.app.websocketServer;
    await expect.poll(() => clients.size).toBe(0);
    const me = await world.hire();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => {
      vi.useRealTimers();
    });
    const phone = await connect(me);
    const [serverEnd] = clients;

    vi.advanceTimersByTime(HEARTBEAT_MS);
    await once(serverEnd, 'pong');
    phone.socket.pause();
    vi.advanceTimersByTime(HEARTBEAT_MS);
    expect(serverEnd.readyState).toBe(serverEnd.OPEN);
    vi.advanceTimersByTime(HEARTBEAT_MS);

    await once(serverEnd, 'close');
    expect(clients.size).toBe(0);
  });
});
