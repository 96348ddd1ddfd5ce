import PgBoss from 'pg-boss';
import type { BaseLogger } from 'pino';
import type { Deps } from '../deps';
import { createPool } from '../database/pool';
import type { Job } from './job';

/** Runs each job on one of the servers when it is due, until the result is called. */
export async function startJobs(
  jobs: Job[],
  {
    url,
    deps,
    log,
  }: { url: string; deps: Deps; log: Pick<BaseLogger, 'error'> },
): Promise<() => Promise<void>> {
  const boss = new PgBoss({ connectionString: url, max: 1 });
  boss.on('error', err => log.error({ err }, 'The job queue failed.'));

  // Servers that create the queues' tables at the same moment can deadlock.
  // The lock lasts as long as this one connection.
  const turn = createPool(url, { max: 1 });
  try {
    await turn.query(`select pg_advisory_lock(hashtext('lerem jobs'))`);
    await boss.start();
    for (const { name, cron } of jobs) {
      // A run never overlaps another, and a failed one waits for the next.
      await boss.createQueue(name, { name, policy: 'stately', retryLimit: 0 });
      await boss.schedule(name, cron, {}, { expireInHours: 1 });
    }
  } finally {
    await turn.end();
  }

  for (const { name, run } of jobs) {
    await boss.work(name, { pollingIntervalSeconds: 15 }, () =>
      run(deps).catch(err => log.error({ err, job: name }, 'A job failed.')),
    );
  }
  return () => boss.stop({ timeout: 5000 });
}
