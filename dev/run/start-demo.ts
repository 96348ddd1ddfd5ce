import { SECOND } from '@lerem/core/time/units';
import type { DemoLogin, DemoState } from '../browser/panel/demo-state';
import { catchUp } from '../company/attendance';
import { membersOf, type Demo } from '../company/demo';
import { CREW, LOGINS } from '../company/people';
import { startInbox } from '../mail/inbox';
import { preparePage } from './page';
import { repeat } from './repeat';
import { startFakeServer, startRealServer } from './servers';
import type { DevSettings } from './settings';

const CREW_STEP_MS = 20 * SECOND;
const MAIL_SHOWN = 2;

/** The inbox, the API with the demo company, and the page. Calling the result stops them. */
export async function startDemo(settings: DevSettings) {
  const { databaseUrl } = settings;
  console.log(
    databaseUrl
      ? 'Starting the real server on PostgreSQL.'
      : 'DATABASE_URL is not set. Starting the in-memory fake server, which forgets everything when it stops.',
  );
  const inbox = await startInbox();
  const env = {
    ...process.env,
    HOST: settings.host,
    PORT: String(settings.port),
    PUBLIC_URL: settings.pageUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Lerem <lerem@example.com>',
  };
  const [page, { demo, stop }] = await Promise.all([
    preparePage(settings),
    databaseUrl ? startRealServer(env, databaseUrl) : startFakeServer(env),
  ]);

  const people = await loginsOf(demo);
  const state = (): DemoState => ({
    storage: databaseUrl ? 'postgres' : 'memory',
    people,
    mail: inbox.messages.slice(-MAIL_SHOWN).reverse(),
  });
  inbox.onMail(() => page.publish(state()));
  await page.serve(state);
  const stopCrew = repeat(CREW_STEP_MS, () => catchUp(demo, CREW));

  return async () => {
    await Promise.all([stopCrew(), page.close()]);
    await stop();
    await inbox.stop();
  };
}

async function loginsOf(demo: Demo): Promise<DemoLogin[]> {
  const members = await membersOf(demo, Object.values(LOGINS));
  return Promise.all(
    members.map(
      async ({
        person: { about, portrait },
        employee: { id, name, email },
      }) => ({
        id,
        name,
        email,
        about,
        portrait,
        sites: await demo.db.employees.sitesOf(id),
      }),
    ),
  );
}
