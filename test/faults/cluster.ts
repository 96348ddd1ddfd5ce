import { signIn } from '@lerem/server/auth/sessions';
import { createPool } from '@lerem/server/database/pool';
import { postgresDatabase } from '@lerem/server/database/postgres';
import { postgresConsole } from '../../dev/company/postgres-console';
import { startInbox } from '../../dev/mail/inbox';
import { startServerProcess } from '../support/server-process';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two production servers on one database, taking calls in turn. */
export async function startCluster(databaseUrl: string) {
  const inbox = await startInbox();
  const start = () =>
    startServerProcess({
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.url,
      DATABASE_CONNECTIONS: '4',
      FACE_WORKERS: '1',
      // A simulated phone lives through weeks in a minute.
      CALLS_PER_EMPLOYEE: '1000000',
    });
  let [older, newer] = await Promise.all([start(), start()]);
  const pool = createPool(databaseUrl, {
    max: 2,
    connectionTimeoutMillis: 60_000,
  });
  const deps = { db: postgresDatabase(pool), now: Date.now };
  let replacing = false;
  let calls = 0;

  return {
    pool,
    hr: postgresConsole(pool),
    tokensFor: (email: string) => signIn(deps, email),
    nextUrl: () => (replacing || calls++ % 2 === 0 ? newer : older).url,

    async killAndReplaceServer() {
      await older.stop('SIGKILL');
      replacing = true;
      [older, newer] = [newer, await start()];
      replacing = false;
    },

    expireTokens: () =>
      pool.query(
        `update private.tokens set issued_at = issued_at - interval '1 hour'`,
      ),

    async stop() {
      await Promise.all([
        older.stop('SIGKILL'),
        newer.stop('SIGKILL'),
        pool.end(),
        inbox.stop(),
      ]);
    },
  };
}
