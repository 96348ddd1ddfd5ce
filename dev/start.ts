import { runCommand } from '@lerem/server/command';
import { claimDemoDatabase } from './run/demo-database';
import { readDevSettings } from './run/settings';

await runCommand('Lerem cannot start.', async () => {
  const settings = await readDevSettings(process.env);
  if (settings.databaseUrl) {
    await claimDemoDatabase(settings.databaseUrl);
  }
  // Loaded last, so that a wrong setting is reported at once.
  const { startDemo } = await import('./run/start-demo');

  // From here on Ctrl-C waits its turn, and never leaves half a company.
  const interrupted = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const stop = await startDemo(settings);
  console.log(`The API is at ${settings.apiUrl}`);
  console.log(`Lerem is ready at ${settings.pageUrl}`);

  await interrupted;
  await stop();
  process.exit(0);
});
