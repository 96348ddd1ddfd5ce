import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { withDatabase } from '@lerem/server/database/address';
import { migrate } from '@lerem/server/database/migrations';
import { createPool } from '@lerem/server/database/pool';
import { readDatabaseUrl } from '@lerem/server/settings';
import type { Pool } from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const MACOS_SOCKETS = '/tmp';

/** The server's own `postgres` database; the one in DATABASE_URL is left alone. */
function serverUrl(): string {
  const sockets = existsSync(DEBIAN_SOCKETS) ? DEBIAN_SOCKETS : MACOS_SOCKETS;
  const url = readDatabaseUrl({
    DATABASE_URL: process.env.DATABASE_URL || `postgres:///?host=${sockets}`,
  });
  return withDatabase(url, 'postgres');
}

export async function queryServer(statement: string) {
  const pool = createPool(serverUrl());
  try {
    return (await pool.query(statement)).rows;
  } finally {
    await pool.end();
  }
}

export interface TestDatabase {
  name: string;
  url: string;
  pool: Pool;
  drop(): Promise<void>;
}

export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `lerem_test_${randomBytes(6).toString('hex')}`;
  await queryServer(
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  const url = withDatabase(serverUrl(), name);
  // Many suites share one server's connections, on a machine that may be slow.
  const pool = createPool(url, { max: 8, connectionTimeoutMillis: 60_000 });
  return {
    name,
    url,
    pool,
    async drop() {
      await pool.end();
      // Forcing is refused while autovacuum is at work, which a plain drop ends.
      await queryServer(`drop database ${name}`).catch(() =>
        queryServer(`drop database ${name} with (force)`),
      );
    },
  };
}

/** A migrated throw-away database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  try {
    await migrate(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
