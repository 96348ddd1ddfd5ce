import { readdir, readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { requestCode, verifyCode } from '@lerem/core/api/auth';
import { syncPunches } from '@lerem/core/api/attendance';
import { enrollFace } from '@lerem/core/api/face';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { postgresConsole } from '../../dev/company/postgres-console';
import { startInbox } from '../../dev/mail/inbox';
import { portrait } from '../../dev/portraits/portraits';
import { createClient } from '../support/client';
import { createEmptyDatabase } from '../support/database';
import { startServerProcess } from '../support/server-process';
import { checkedPunch, SPOT } from './live-punch';
import { run } from './run';

const MAIN = resolve('server/dist/main.js');

const lockedIn = async (file: string) =>
  Object.entries(JSON.parse(await readFile(file, 'utf8')).packages)
    .filter(([path, { link }]) => path.includes('node_modules/') && !link)
    .map(
      ([path, { version }]) =>
        `${path.split('node_modules/').at(-1)}@${version}`,
    );

async function emptyHost() {
  const [database, inbox] = [await createEmptyDatabase(), await startInbox()];
  onTestFinished(database.drop);
  onTestFinished(inbox.stop);
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    FACE_WORKERS: '1',
  };
  return { database, inbox, settings };
}

beforeAll(() => run('npm', ['run', 'build']));

it('locks the project’s own versions, with nothing of the phone or of development', async () => {
  const packages = await lockedIn('server/dist/package-lock.json');

  expect(packages.join()).toContain('fastify@');
  expect(await lockedIn('package-lock.json')).toEqual(
    expect.arrayContaining(packages),
  );
  expect(packages.filter(name => /react|eslint|vite|tsx/.test(name))).toEqual(
    [],
  );
  expect(await readFile(MAIN, 'utf8')).not.toMatch(
    /\/\/ \.\.\/(dev|test|src)\//,
  );
});

it('takes an empty database to a first punch, with two servers starting together', async () => {
  const { database, inbox, settings } = await emptyHost();
  const servers = await Promise.all(
    [1, 2].map(() => startServerProcess(settings, [MAIN])),
  );
  onTestFinished(async () => {
    await Promise.all(servers.map(({ stop }) => stop()));
  });
  const applied = servers.flatMap(({ lines }) =>
    lines.filter(line => line.includes('Applied')),
  );
  expect(applied).toHaveLength((await readdir('server/migrations')).length);

  const hr = postgresConsole(database.pool);
  const { lat, lng } = SPOT;
  const siteIds = [await hr.addSite({ name: 'Gate', lat, lng, radiusM: 100 })];
  const email = 'first@acme.example';
  await hr.addEmployee({
    name: 'First',
    email,
    timezone: 'Asia/Baghdad',
    siteIds,
  });
  const [{ url }] = servers;
  await createClient(url).call(requestCode, { body: { email } });
  const { accessToken } = await createClient(url).call(verifyCode, {
    body: { email, code: await inbox.waitForCode(email) },
  });
  const me = createClient(url, accessToken);
  await me.call(enrollFace, { photo: await portrait(1) });

  expect(
    await me.call(syncPunches, await checkedPunch(me, 'in', 1)),
  ).toMatchObject({
    results: [{ status: 'done', faceStatus: 'matched' }],
  });
});

it('migrates with the database’s address alone, as often as it is run', async () => {
  const { database } = await emptyHost();
  const env = { ...process.env, DATABASE_URL: database.url };
  const migrate = () => run('npm', ['run', '--silent', 'migrate'], { env });

  expect(await migrate()).toContain('Applied 0001_company.');
  expect(await migrate()).toBe('The database is up to date.\n');
});

it('does not start with a bad setting, and names it', async () => {
  const { database, settings } = await emptyHost();
  const bad = {
    PUBLIC_URL: 'lerem.example',
    DATABASE_URL: database.url.replace(
      database.name,
      `${database.name}_absent`,
    ),
    FACE_MODEL_DIR: resolve('server/dist/absent'),
  };

  for (const [name, value] of Object.entries(bad)) {
    await expect(
      startServerProcess({ ...settings, [name]: value }, [MAIN]),
    ).rejects.toThrow(new RegExp(`exited with 1:.*\\n${name}: `, 's'));
  }
});
