import { execFile, spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { chown, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const NOBODY = 65534;

/** A PostgreSQL server in a temporary folder, so that it can be crashed. */
export async function startOwnPostgres() {
  const programs = (await run('pg_config', ['--bindir'])).stdout.trim();
  const folder = await mkdtemp(join(tmpdir(), 'lerem-postgres-'));
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : null;
  if (owner) {
    await chown(folder, owner.uid, owner.gid);
  }
  const postgres = (program: string, ...args: string[]) =>
    run(join(programs, program), ['-D', data, ...args], {
      ...owner,
      cwd: folder,
    });
  const control = (...args: string[]) =>
    postgres('pg_ctl', '-l', join(folder, 'log'), ...args);

  await postgres(
    'initdb',
    '--username=lerem',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  );
  await control('start', '-o', `-k ${folder} -c listen_addresses=`);

  function stop() {
    process.off('exit', stop);
    spawnSync(
      join(programs, 'pg_ctl'),
      ['stop', '-D', data, '--mode=immediate'],
      { ...owner, cwd: folder },
    );
    rmSync(folder, { recursive: true });
  }
  // An interrupted run must not leave it running.
  process.once('exit', stop);

  return {
    url: `postgres:///postgres?host=${folder}&user=lerem`,
    /** No checkpoint is written, as in a power cut. */
    crashAndRestart: () => control('restart', '--mode=immediate'),
    stop,
  };
}
