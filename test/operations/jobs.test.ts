import { refreshTokens, requestCode } from '@lerem/core/api/auth';
import { putDeviceToken } from '@lerem/core/api/me';
import { beginPasskeySignIn } from '@lerem/core/api/passkeys';
import { DAY, MINUTE } from '@lerem/core/time/units';
import { deleteExpiredSignIns } from '@lerem/server/auth/jobs';
import { startJobs } from '@lerem/server/jobs/scheduler';
import PgBoss from 'pg-boss';
import { expect, it, onTestFinished, vi } from 'vitest';
import { describeOn } from '../support/contract';

describeOn('postgres', 'jobs', world => {
  const rowsOf = async (table: string) =>
    (await world.database.pool.query(`select * from ${table}`)).rows;

  it('are scheduled once and run once, however many servers there are', async () => {
    const { url } = world.database;
    const job = {
      name: 'count',
      cron: '0 0 29 2 *',
      run: vi.fn(async () => {}),
    };
    const log = { error: vi.fn() };
    const startThree = () =>
      Promise.all(
        [1, 2, 3].map(() => startJobs([job], { url, deps: world.deps, log })),
      );
    await Promise.all((await startThree()).map(stop => stop()));
    const queue = await new PgBoss({
      connectionString: url,
      schedule: false,
    }).start();
    onTestFinished(() => queue.stop());
    const id = await queue.send(job.name, {});

    (await startThree()).forEach(stop => onTestFinished(stop));

    await expect
      .poll(() => queue.getJobById(job.name, id))
      .toMatchObject({ state: 'completed' });
    expect(job.run).toHaveBeenCalledOnce();
    expect(await queue.getSchedules()).toMatchObject([
      { name: job.name, cron: job.cron },
    ]);
  });

  it('delete codes, tokens, limits and challenges once they have expired', async () => {
    const tables = [
      'sign_in_codes',
      'rate_limits',
      'passkey_challenges',
      'sessions',
      'tokens',
      'device_tokens',
    ];
    async function keptAfter(ms: number) {
      world.clock.advance(ms);
      await deleteExpiredSignIns(world.deps);
      const rows = await Promise.all(
        tables.map(name => rowsOf(`private.${name}`)),
      );
      return tables.filter((_, index) => rows[index].length > 0);
    }
    const me = await world.hire();
    await me.call(putDeviceToken, { body: { token: 'a', platform: 'ios' } });
    await me.call(requestCode, { body: { email: me.email } });
    await me.call(refreshTokens, { body: await world.tokensFor(me.email) });
    await me.call(beginPasskeySignIn);

    expect(await keptAfter(MINUTE)).toEqual(tables);
    expect(await keptAfter(DAY)).toEqual([
      'sessions',
      'tokens',
      'device_tokens',
    ]);
    expect(await keptAfter(90 * DAY)).toEqual([]);
  });
});
