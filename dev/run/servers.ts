import { MINUTE } from '@lerem/core/time/units';
import { buildApp } from '@lerem/server/app';
import { createPool } from '@lerem/server/database/pool';
import { postgresDatabase } from '@lerem/server/database/postgres';
import type { Deps } from '@lerem/server/deps';
import { createOnnxMatcher } from '@lerem/server/face/onnx-matcher';
import { createLogger } from '@lerem/server/logger';
import { smtpMailer } from '@lerem/server/mail/smtp-mailer';
import { readAppSettings, readSettings } from '@lerem/server/settings';
import { JOBS, startServer } from '@lerem/server/start';
import { catchUp } from '../company/attendance';
import type { Demo } from '../company/demo';
import { PEOPLE } from '../company/people';
import { postgresConsole } from '../company/postgres-console';
import { seedCompany } from '../company/seed';
import { memoryDatabase } from '../fake-server/database';
import { seedOnce } from './demo-database';
import { repeat } from './repeat';

type ServerEnv = Record<
  'HOST' | 'PORT' | 'PUBLIC_URL' | 'SMTP_URL' | 'MAIL_FROM',
  string
>;

interface DemoServer {
  demo: Demo;
  stop(): Promise<unknown>;
}

const log = createLogger('warn');

/** The production server, with its jobs and HR's commands. */
export async function startRealServer(
  env: ServerEnv,
  url: string,
): Promise<DemoServer> {
  const [stopServer, faceMatcher] = await Promise.all([
    startServer(readSettings({ ...env, DATABASE_URL: url }), log),
    createOnnxMatcher({ workers: 1 }),
  ]);
  const pool = createPool(url, { max: 4, connectionTimeoutMillis: MINUTE });
  const demo: Demo = {
    db: postgresDatabase(pool),
    hr: postgresConsole(pool),
    faceMatcher,
    now: Date.now,
    openedAt: Date.now(),
  };
  const isNew = await seedOnce(pool, () => seedAloud(demo)).finally(
    faceMatcher.close,
  );
  if (!isNew) {
    await catchUp(demo, PEOPLE);
  }
  return { demo, stop: () => Promise.all([stopServer(), pool.end()]) };
}

/** The same routes and jobs on in-memory stores. */
export async function startFakeServer(env: ServerEnv): Promise<DemoServer> {
  const { db, hr } = memoryDatabase(Date.now);
  const deps: Deps = {
    db,
    mailer: smtpMailer(env.SMTP_URL, env.MAIL_FROM, log),
    faceMatcher: await createOnnxMatcher({ workers: 1 }),
    now: Date.now,
    settings: readAppSettings(env),
  };
  const demo: Demo = { ...deps, hr, openedAt: Date.now() };
  await seedAloud(demo);

  const app = await buildApp(deps, log);
  await app.listen({ host: env.HOST, port: Number(env.PORT) });
  const stopJobs = repeat(MINUTE, () =>
    Promise.all(JOBS.map(job => job.run(deps))),
  );
  return {
    demo,
    stop: () =>
      Promise.all([app.close(), stopJobs()]).then(deps.faceMatcher.close),
  };
}

function seedAloud(demo: Demo): Promise<void> {
  console.log('Setting up the demo company and two months of its work…');
  return seedCompany(demo);
}
