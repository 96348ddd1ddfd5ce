import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { syncPunches } from '@lerem/core/api/attendance';
import { toIso } from '@lerem/core/time/units';
import { createPool } from '@lerem/server/database/pool';
import { startHrCommands } from '@lerem/server/hr/commands';
import { startWorld, type Person } from '../support/world';

export const OFFICE = { lat: 36.1911, lng: 44.0092 };

/** Several suites may grant it at the same moment. */
const JOIN_HR = `do $$ begin
  grant hr to current_user;
exception when unique_violation or internal_error then end $$`;

/** A real server, and a console on its database with only the hr role's rights. */
export async function openConsole() {
  const world = await startWorld('postgres');
  const { url, pool: owner } = world.database;
  await owner.query(JOIN_HR);
  const options = '-c role=hr';
  const pool = createPool(url, {
    options,
    max: 3,
    connectionTimeoutMillis: 60_000,
  });
  const folder = await mkdtemp(join(tmpdir(), 'lerem-hr-'));
  const stopCommands = startHrCommands(owner, world.deps, console);
  // The views read the database's own clock, so the story lies in the past.
  world.clock.set('2026-12-01T05:00:00Z');

  return {
    world,
    owner,
    folder,
    stopCommands,
    sql: async (text: string, ...values: unknown[]) =>
      (await pool.query(text, values)).rows,

    psql(script: string) {
      const run = promisify(execFile)(
        'psql',
        ['-X', '-v', 'ON_ERROR_STOP=1', url],
        {
          cwd: folder,
          env: { ...process.env, PGOPTIONS: options, PGCLIENTENCODING: 'UTF8' },
        },
      );
      run.child.stdin.end(script);
      return run;
    },

    /** Sends a punch at its own time, with a face verdict already in place. */
    async punch(
      person: Person,
      kind: string,
      time: string | number,
      { score = 1, arrives = time, ...rest } = {},
    ) {
      const punch = {
        id: randomUUID(),
        kind,
        deviceTime: toIso(time),
        ...OFFICE,
        accuracyM: 10,
        ...rest,
      };
      world.clock.set(arrives);
      await world.deps.db.faces.addCheck(person.id, {
        punchId: punch.id,
        score,
        clearFace: true,
        reused: false,
        checkedAt: toIso(arrives),
      });
      await person.call(syncPunches, { body: { punches: [punch] } });
      return punch.id;
    },

    async close() {
      await Promise.all([
        stopCommands(),
        pool.end(),
        rm(folder, { recursive: true }),
      ]);
      await world.close();
    },
  };
}

export function copyFrom(table: string, file: string): string {
  return `\\copy ${table} from '${file}' (format csv, delimiter E'\\b', quote E'\\f', encoding 'utf8')\n`;
}
