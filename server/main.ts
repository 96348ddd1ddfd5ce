import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@lerem/core/time/units';
import { runCommand } from './command';
import { createLogger } from './logger';
import { readSettings } from './settings';
import { startServer } from './start';

const SHUTDOWN_MS = 20 * SECOND;

await runCommand('The server cannot run.', async () => {
  const settings = readSettings(process.env);
  const log = createLogger(settings.LOG_LEVEL);
  // pg-boss does not await its record of a finished job, so a database outage
  // at that moment would otherwise end the process.
  process.on('unhandledRejection', err =>
    log.error({ err }, 'Background work failed.'),
  );
  const stop = await startServer(settings, log);

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('Finishing the calls that are under way.');
  await Promise.race([
    stop(),
    sleep(SHUTDOWN_MS).then(() => log.warn('Unfinished work was cut off.')),
  ]);
  process.exit(0);
});
