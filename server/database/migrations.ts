import { SECOND } from '@lerem/core/time/units';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIR } from '../paths';

const ignore = () => {};

/**
 * Applies the missing migrations, all or none, and gives their names. Of two
 * that run together, the second waits and then finds nothing to do.
 */
export async function migrate(url: string): Promise<string[]> {
  const applied = await runner({
    databaseUrl: { connectionString: url, connectionTimeoutMillis: 4 * SECOND },
    dir: MIGRATIONS_DIR,
    direction: 'up',
    migrationsSchema: 'migrations',
    createMigrationsSchema: true,
    migrationsTable: 'applied',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: ignore,
  });
  return applied.map(migration => migration.name);
}
