import { buildApp } from '@lerem/server/app';
import { ACCESS_TOKEN_MS, signIn } from '@lerem/server/auth/sessions';
import { postgresDatabase } from '@lerem/server/database/postgres';
import type { Deps } from '@lerem/server/deps';
import { smtpMailer } from '@lerem/server/mail/smtp-mailer';
import { readAppSettings } from '@lerem/server/settings';
import type { NewEmployee } from '../../dev/company/hr-console';
import { postgresConsole } from '../../dev/company/postgres-console';
import { memoryDatabase } from '../../dev/fake-server/database';
import { startInbox } from '../../dev/mail/inbox';
import { createClient, type Client } from './client';
import { createClock } from './clock';
import { createTestDatabase } from './database';
import { createLazyMatcher } from './lazy-matcher';

export type ServerKind = 'postgres' | 'memory';

/** An employee who is signed in. */
export type Person = Client & NewEmployee & { id: string };

async function openDatabase(kind: ServerKind, now: () => number) {
  if (kind === 'memory') {
    return { ...memoryDatabase(now), database: null };
  }
  const database = await createTestDatabase();
  const { pool } = database;
  return { db: postgresDatabase(pool), hr: postgresConsole(pool), database };
}

/** An empty company on a listening server, with real mail and face models. */
export async function startWorld(
  kind: ServerKind,
  settings: Record<string, string> = {},
) {
  const clock = createClock();
  const [{ db, hr, database }, inbox, faceMatcher] = await Promise.all([
    openDatabase(kind, clock.now),
    startInbox(),
    createLazyMatcher(),
  ]);
  const deps: Deps = {
    db,
    faceMatcher,
    mailer: smtpMailer(inbox.url, 'Lerem <lerem@lerem.example>'),
    now: clock.now,
    settings: readAppSettings({
      PUBLIC_URL: 'https://lerem.example',
      CALLS_PER_EMPLOYEE: '1000000',
      RECORDS_PER_EMPLOYEE: '1000000',
      ...settings,
    }),
  };
  const app = await buildApp(deps);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  let hired = 0;

  /** Skips the mail, and signs in anew when the clock outruns the token. */
  async function clientFor(email: string): Promise<Client> {
    let issuedAt = clock.now();
    let tokens = signIn(deps, email);
    await tokens;
    return createClient(url, async () => {
      if (clock.now() >= issuedAt + ACCESS_TOKEN_MS) {
        issuedAt = clock.now();
        tokens = signIn(deps, email);
      }
      return (await tokens).accessToken;
    });
  }

  return {
    kind,
    url,
    app,
    deps,
    hr,
    clock,
    inbox,
    /** Null in memory. */
    database,
    nobody: createClient(url),
    signIn: clientFor,
    tokensFor: (email: string) => signIn(deps, email),

    async hire(details: Partial<NewEmployee> = {}): Promise<Person> {
      hired += 1;
      const employee = {
        name: `Employee ${hired}`,
        email: `employee${hired}@acme.example`,
        timezone: 'Asia/Baghdad',
        ...details,
      };
      const id = await hr.addEmployee(employee);
      return { ...employee, ...(await clientFor(employee.email)), id };
    },

    async close() {
      await app.close();
      await Promise.all([faceMatcher.close(), inbox.stop(), database?.drop()]);
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
