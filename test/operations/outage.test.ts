import { getToday, syncPunches } from '@lerem/core/api/attendance';
import { refreshTokens, requestCode } from '@lerem/core/api/auth';
import { enrollFace } from '@lerem/core/api/face';
import { getHealth } from '@lerem/core/api/health';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { portrait } from '../../dev/portraits/portraits';
import { describeOn } from '../support/contract';
import { startLiveServer, type LiveServer } from '../support/live-server';
import { notify, refIds } from '../support/notify';
import { openPush } from '../support/push';
import { hireTeam } from '../support/self-service';
import { startDatabaseRelay } from './database-relay';
import { checkedPunch, interrupt } from './live-punch';

describeOn('postgres', 'a running server', world => {
  let relay: Awaited<ReturnType<typeof startDatabaseRelay>>;
  let server: LiveServer;

  beforeAll(async () => {
    relay = await startDatabaseRelay(world.database.url);
    server = await startLiveServer(world, { DATABASE_URL: relay.url });
  });
  afterAll(() => server.stop());

  async function aboutToPunch() {
    const { id, email } = (await hireTeam(world)).me;
    const me = await server.signIn({ email });
    await me.call(enrollFace, { photo: await portrait(1) });
    const input = await checkedPunch(me, 'in', 1);
    return { id, email, me, punch: () => me.send(syncPunches, input) };
  }

  it('answers 503 while the database is away, signs nobody out, and heals', async () => {
    const { id, email, me, punch } = await aboutToPunch();

    const replies = [
      await interrupt(world, id, punch, relay.cut),
      await me.send(getToday),
      await server.nobody.send(getHealth),
      await server.nobody.send(requestCode, { body: { email } }),
      await server.nobody.send(refreshTokens, { body: me.tokens }),
    ];
    const phone = await openPush(server.url, me.tokens);
    relay.mend();

    for (const { status, code, headers } of replies) {
      expect([status, code, headers.has('retry-after')]).toEqual([
        503,
        'unavailable',
        true,
      ]);
    }
    expect(await phone.closeCode).toBe(1013);
    expect((await punch()).body.results).toMatchObject([{ status: 'done' }]);
    expect((await me.call(getToday)).days[0].punches).toHaveLength(1);
  });

  it('pushes what was stored while it could not hear the database', async () => {
    const me = await world.hire();
    const phone = await openPush(server.url, (await server.signIn(me)).tokens);

    relay.cut();
    const missed = await notify(world.deps, me.id);
    relay.mend();
    await expect.poll(() => refIds(phone.received)).toEqual([missed]);

    const next = await notify(world.deps, me.id);
    await expect.poll(() => refIds(phone.received)).toEqual([missed, next]);
  });

  it('finishes a punch that is under way before it stops', async () => {
    const { id, me, punch } = await aboutToPunch();
    await openPush(server.url, me.tokens);
    let exitCode;

    const reply = await interrupt(world, id, punch, async () => {
      exitCode = server.stop();
      await expect.poll(() => server.lines.join()).toContain('Finishing');
    });

    expect(reply.body.results).toMatchObject([{ status: 'done' }]);
    expect(await exitCode).toBe(0);
    expect(server.lines.join()).not.toContain('cut off');
  });
});
