import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIR } from '../paths';
import { createPool } from './pool';

function unreachable(error: NodeJS.ErrnoException): never {
  throw new Error(
    `DATABASE_URL: cannot connect (${error.message || error.code})`,
  );
}

/**
 * Applies the missing migrations, all or none, and gives their names. Of two
 * that run together, the second waits and then finds nothing to do.
 */
export async function migrate(url: string): Promise<string[]> {
  const pool = createPool(url);
  const client = await pool.connect().catch(unreachable);
  try {
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsSchema: 'migrations',
      createMigrationsSchema: true,
      migrationsTable: 'applied',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return applied.map(migration => migration.name);
  } finally {
    client.release();
    await pool.end();
  }
}
