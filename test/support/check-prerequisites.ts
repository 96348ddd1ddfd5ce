// The first step of `npm test`: names what is missing, and how to get it.
import { spawnSync } from 'node:child_process';
import { findChromium } from './chromium';
import { queryServer } from './database';

const POSTGRES_FIX = `Set DATABASE_URL to a PostgreSQL server and a role that may create databases and roles, or use the local one:
  Debian: sudo apt install postgresql && sudo -u postgres createuser --createdb --createrole "$(whoami)"
  macOS:  brew install postgresql@17 && brew link postgresql@17 && brew services start postgresql@17`;

async function checkPostgres() {
  const [role] = await queryServer(
    `select rolsuper or (rolcreatedb and rolcreaterole) as able
     from pg_roles where rolname = current_user`,
  ).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL cannot be used: ${error.message || error.code}.\n${POSTGRES_FIX}`,
    );
  });
  if (!role.able) {
    throw new Error(
      'The PostgreSQL role must be able to create databases and roles. As a superuser, run: alter role <name> createdb createrole;',
    );
  }
}

function checkClientPrograms() {
  const missing = ['psql', 'pg_dump', 'pg_restore'].filter(
    program => spawnSync(program, ['--version']).status !== 0,
  );
  if (missing.length > 0) {
    throw new Error(
      `Not on PATH: ${missing.join(', ')}. Install PostgreSQL's client programs (Debian: \`sudo apt install postgresql-client\`; macOS: \`brew link postgresql@17\`).`,
    );
  }
}

for (const check of [checkPostgres, checkClientPrograms, findChromium]) {
  try {
    await check();
  } catch (error) {
    console.error(`${(error as Error).message}\n`);
    process.exitCode = 1;
  }
}
