import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Browser } from 'playwright-core';
import { describe, expect, onTestFinished } from 'vitest';
import { postgresConsole } from '../../dev/company/postgres-console';
import {
  createEmptyDatabase,
  createTestDatabase,
  queryServer,
} from '../support/database';
import { collectComplaints } from './support/complaints';
import { runDev } from './support/dev-process';
import { journey } from './support/journey';
import { SCREENSHOTS } from './support/phone';

async function openPage(browser: Browser, url: string) {
  const page = await browser.newPage({
    viewport: { width: 1280, height: 860 },
  });
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail') {
      await page.screenshot({ path: `${SCREENSHOTS}/failed/npm-run-dev.png` });
    }
    await page.close();
  });
  page.setDefaultTimeout(120_000);
  const complaints = collectComplaints(page);
  const loads: string[] = [];
  page.on('load', () => loads.push(page.url()));
  await page.goto(url);

  const screen = page.frameLocator('iframe');
  const press = (name: string) =>
    page.getByRole('button', { name }).first().click();
  return {
    page,
    screen,
    complaints,
    loads,
    press,
    tap: (name: string) =>
      screen.getByRole('button', { name, exact: true }).click(),
    async signIn(name: string, email: string) {
      await press(name);
      await screen.getByRole('textbox', { name: 'Work e-mail' }).waitFor();
      await press('Type the address');
      await screen.getByRole('button', { name: 'Send code' }).click();
      await screen
        .getByRole('textbox', { name: '6-digit code' })
        .waitFor({ state: 'attached' });
      await page.getByText(`to ${email}`).waitFor();
      await press('Type the code');
    },
  };
}

/** A port that accepts connections and never answers. */
async function silentPort(): Promise<number> {
  const server = createServer(socket => socket.on('error', () => {}).resume());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  return (server.address() as AddressInfo).port;
}

describe('npm run dev', () => {
  journey(
    'takes a new hire from sign-in to a punch in a new PostgreSQL database, and keeps it',
    async ({ browser }) => {
      const database = await createEmptyDatabase();
      onTestFinished(database.drop);
      await queryServer(`drop database ${database.name}`);
      const dev = runDev({ DATABASE_URL: database.url });
      const { page, screen, complaints, loads, signIn, tap } = await openPage(
        browser,
        await dev.ready(),
      );

      await page.getByText('The real server, on PostgreSQL').waitFor();
      await signIn('Roza Jalal', 'roza@example.com');
      await tap('Continue');
      await screen.getByText('Camera', { exact: true }).waitFor();
      for (const name of [
        'Continue',
        'Take photo',
        'Clock in',
        'Take photo',
        'Done',
      ]) {
        await tap(name);
      }
      await screen.getByRole('button', { name: '0 to sync' }).waitFor();
      expect(complaints).toEqual([]);
      expect(loads).toHaveLength(1);

      const before = dev.output();
      expect((await dev.pressCtrlC()).output).toBe(before);

      await runDev({ DATABASE_URL: database.url }).ready();
      const { rows } = await database.pool.query(
        `select kind, face_status from punches join employees on employees.id = employee_id
       where email = 'roza@example.com'`,
      );
      expect(rows).toEqual([{ kind: 'in', face_status: 'matched' }]);
    },
  );

  journey(
    'runs the fake server with no database, and says so',
    async ({ browser }) => {
      const dev = runDev();
      const { page, screen, complaints, signIn, press } = await openPage(
        browser,
        await dev.ready(),
      );
      expect(dev.output()).toMatch(
        /^DATABASE_URL is not set.* fake server.*\nSetting up the demo company.*\nThe API is at http:\/\/127\.0\.0\.1:\d+\nLerem is ready at \S+\n$/,
      );
      await page.getByText('The in-memory fake server').waitFor();

      await signIn('Dara Karim', 'dara@example.com');
      await press('All allowed');
      await screen.getByRole('tab', { name: 'Team' }).click();
      await screen.getByTestId('map-pin').getByText('Avan').waitFor();
      await page.screenshot({ path: `${SCREENSHOTS}/demo.png` });
      expect(complaints).toEqual([]);
    },
  );

  journey('leaves a company that it did not seed alone', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    await postgresConsole(database.pool).addEmployee({
      name: 'Real Person',
      email: 'real@acme.example',
      timezone: 'Asia/Baghdad',
    });

    const { code, output } = await runDev({ DATABASE_URL: database.url }).ended;
    expect(code).toBe(1);
    expect(output).toContain('holds a company that the demo did not create');
    expect((await database.pool.query('select from employees')).rowCount).toBe(
      1,
    );
  });

  journey('adds no tables to another program’s database', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);
    await database.pool.query('create table invoices (id integer)');

    const { output } = await runDev({ DATABASE_URL: database.url }).ended;
    expect(output).toContain('holds tables that the demo did not create');
    expect(
      (await database.pool.query('select from pg_stat_user_tables')).rowCount,
    ).toBe(1);
  });

  journey(
    'names a database address that does not answer, and hides its password',
    async () => {
      const port = await silentPort();
      const { code, output } = await runDev({
        DATABASE_URL: `postgres://lerem:hunter2@127.0.0.1:${port}/lerem`,
      }).ended;
      expect(code).toBe(1);
      expect(output).toContain(
        `PostgreSQL at 127.0.0.1, port ${port}, cannot be used`,
      );
      expect(output).not.toContain('hunter2');
    },
  );

  journey('names a port that is in use', async () => {
    const port = await silentPort();
    const { code, output } = await runDev({ PORT: String(port) }).ended;
    expect(code).toBe(1);
    expect(output).toContain(`Port ${port} is in use`);
  });
});
