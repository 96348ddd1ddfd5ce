import { Kysely } from 'kysely';
import type { Pool } from 'pg';
import { preparingDialect } from './dialect';
import type { DB } from './schema';

/** The pool, or the one connection of a transaction. */
export type Sql = Kysely<DB>;

export function createSql(pool: Pool): Sql {
  return new Kysely({ dialect: preparingDialect(pool) });
}
