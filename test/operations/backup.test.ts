import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isFaceMatch, verifyFace } from '@lerem/core/api/face';
import { getPayslipFile, listPayslips } from '@lerem/core/api/payslips';
import { startJobs } from '@lerem/server/jobs/scheduler';
import type { Pool } from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { freshPortrait } from '../../dev/portraits/portraits';
import { hireBusyEmployee, PDF } from '../support/busy-employee';
import { createClient } from '../support/client';
import { describeOn } from '../support/contract';
import { createEmptyDatabase } from '../support/database';
import { startLiveServer } from '../support/live-server';
import { run } from './run';

/** A digest of the rows of each table, and whether HR may read them. */
async function contentsOf(pool: Pool) {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'private', 'migrations')`,
  );
  const contents: Record<string, { rows: number }> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `select count(*) as rows, md5(string_agg(t::text, '' order by t::text)),
         has_table_privilege('hr', $1, 'select') as hr_reads
       from ${name} t`,
      [name],
    );
    contents[name] = rows[0];
  }
  return contents;
}

describeOn('postgres', 'a backup', world => {
  it('brings back every row, photo, file, face and sign-in', async () => {
    const { url, pool } = world.database;
    const { me } = await hireBusyEmployee(world);
    world.clock.set(Date.now());
    const { accessToken } = await world.tokensFor(me.email);
    const stopJobs = await startJobs([], {
      url,
      deps: world.deps,
      log: console,
    });
    await stopJobs();
    const folder = await mkdtemp(join(tmpdir(), 'lerem-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const file = join(folder, 'lerem.dump');
    const restored = await createEmptyDatabase();
    onTestFinished(restored.drop);

    await run('pg_dump', ['--format=custom', `--file=${file}`, url]);
    await run('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${restored.url}`,
      file,
    ]);

    const contents = await contentsOf(restored.pool);
    expect(contents).toEqual(await contentsOf(pool));
    expect(contents['private.punch_photos'].rows).toBe(3);
    expect(contents['private.attachments'].rows).toBe(2);

    const server = await startLiveServer(world, { DATABASE_URL: restored.url });
    onTestFinished(async () => {
      await server.stop();
    });
    const again = createClient(server.url, accessToken);
    const [{ id }] = (await again.call(listPayslips)).payslips;
    const { score } = await again.call(verifyFace, {
      photoForm: { punchId: randomUUID() },
      photo: await freshPortrait(1),
    });
    expect(await again.call(getPayslipFile, { params: { id } })).toEqual(PDF);
    expect(isFaceMatch(score)).toBe(true);
  });
});
