import { runCommand } from './command';
import { migrate } from './database/migrations';
import { readDatabaseUrl } from './settings';

await runCommand('The database was not changed.', async () => {
  const applied = await migrate(readDatabaseUrl(process.env));
  const lines = applied.map(name => `Applied ${name}.\n`);
  process.stdout.write(`${lines.join('')}The database is up to date.\n`);
});
