import { SECOND } from '@lerem/core/time/units';
import type { Logger } from 'pino';
import { buildApp } from './app';
import { attachmentJobs } from './attachments/jobs';
import { authJobs } from './auth/jobs';
import { migrate } from './database/migrations';
import { createPool } from './database/pool';
import { postgresDatabase } from './database/postgres';
import type { Deps } from './deps';
import { faceJobs } from './face/jobs';
import { createOnnxMatcher } from './face/onnx-matcher';
import { startHrCommands } from './hr/commands';
import { startJobs } from './jobs/scheduler';
import { locationJobs } from './locations/jobs';
import { smtpMailer } from './mail/smtp-mailer';
import type { Settings } from './settings';

export const JOBS = [
  ...authJobs,
  ...locationJobs,
  ...faceJobs,
  ...attachmentJobs,
];

/** Below the 15 seconds that a phone waits. */
const CALL_TIMEOUTS = {
  statement_timeout: 8 * SECOND,
  query_timeout: 10 * SECOND,
  idle_in_transaction_session_timeout: 10 * SECOND,
};

function loadFaceModels({ FACE_WORKERS, FACE_MODEL_DIR }: Settings) {
  return createOnnxMatcher({
    workers: FACE_WORKERS,
    modelDir: FACE_MODEL_DIR,
  }).catch((error: Error) => {
    throw FACE_MODEL_DIR
      ? new Error(`FACE_MODEL_DIR: ${error.message}`)
      : error;
  });
}

/** Migrates, serves and runs the jobs. Calling the result finishes what is under way. */
export async function startServer(
  settings: Settings,
  log: Logger,
): Promise<() => Promise<void>> {
  const url = settings.DATABASE_URL;
  for (const migration of await migrate(url)) {
    log.info({ migration }, 'Applied a migration.');
  }

  const callPool = createPool(url, {
    max: settings.DATABASE_CONNECTIONS,
    ...CALL_TIMEOUTS,
  });
  const deps: Deps = {
    db: postgresDatabase(callPool),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, log),
    faceMatcher: await loadFaceModels(settings),
    now: Date.now,
    settings: settings.app,
  };

  // Long work has connections of its own, so that no punch waits for it.
  const pool = createPool(url, {
    max: 4,
    connectionTimeoutMillis: 60 * SECOND,
  });
  const background = { ...deps, db: postgresDatabase(pool) };
  const stopJobs = await startJobs(JOBS, { url, deps: background, log });
  const stopCommands = startHrCommands(pool, background, log);

  const app = await buildApp(deps, log);
  if (settings.METRICS_PORT !== undefined) {
    const address = {
      host: settings.METRICS_HOST,
      port: settings.METRICS_PORT,
    };
    const { serveMetrics } = await import('./health/metrics');
    await serveMetrics(app, callPool, address);
  }
  await app.listen({
    host: settings.HOST,
    port: settings.PORT,
    listenTextResolver: address => `Lerem is listening at ${address}`,
  });

  return async () => {
    await Promise.allSettled([app.close(), stopJobs(), stopCommands()]);
    await Promise.all([deps.faceMatcher.close(), callPool.end(), pool.end()]);
  };
}
