import { SECOND } from '@lerem/core/time/units';
import { withDatabase } from '@lerem/server/database/address';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const PATIENCE_MS = 3 * SECOND;

/** Creates the database if it is missing. Refuses, untouched, one that is neither empty nor the demo's. */
export async function claimDemoDatabase(url: string): Promise<void> {
  const { database = '', host, port } = new pg.Client(url);
  const objection = await connected(url, objectionTo)
    .catch(async (error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) {
        throw error;
      }
      await connected(withDatabase(url, 'postgres'), client =>
        client.query(
          `create database ${pg.escapeIdentifier(database)} template template0 encoding 'UTF8'`,
        ),
      );
    })
    .catch(({ message, code }: pg.DatabaseError) => {
      throw new Error(
        `PostgreSQL at ${host}, port ${port}, cannot be used: ${message || code}.\nCheck DATABASE_URL, or unset it to run the in-memory fake server.`,
      );
    });
  if (objection) {
    throw new Error(
      `The database "${database}" ${objection}\nName a new one in DATABASE_URL, and it will be created.`,
    );
  }
}

/** Runs `seed` unless an earlier start has, and says whether it did. */
export async function seedOnce(pool: pg.Pool, seed: () => Promise<void>) {
  if (await hasTable(pool, 'demo.seeded')) {
    return false;
  }
  await pool.query('create schema demo; create table demo.begun ()');
  await seed();
  await pool.query('alter table demo.begun rename to seeded');
  return true;
}

async function objectionTo(client: pg.Client): Promise<string | undefined> {
  if (await hasTable(client, 'demo.seeded')) {
    return;
  }
  if (await hasTable(client, 'demo.begun')) {
    return 'holds a demo company whose set-up was cut short.';
  }
  const isLerems = await hasTable(client, 'migrations.applied');
  const { rowCount } = await client.query(
    isLerems && (await hasTable(client, 'employees'))
      ? 'select from employees union all select from sites union all select from leave_types union all select from holidays limit 1'
      : "select from pg_stat_user_tables where schemaname <> 'migrations'",
  );
  if (rowCount) {
    return `holds ${isLerems ? 'a company' : 'tables'} that the demo did not create, so it was left alone.`;
  }
}

async function hasTable(
  db: pg.Pool | pg.Client,
  name: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'select where to_regclass($1) is not null',
    [name],
  );
  return rowCount === 1;
}

async function connected<T>(
  url: string,
  work: (client: pg.Client) => Promise<T>,
) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: PATIENCE_MS,
  });
  await client.connect();
  return work(client).finally(() => client.end());
}
