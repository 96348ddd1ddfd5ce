import { CompiledQuery, Kysely } from 'kysely';
import type { Pool } from 'pg';
import { preparingDialect } from './dialect';
import type { DB } from './schema';

/** The pool, or the one connection of a transaction. */
export type Sql = Kysely<DB>;

export function createSql(pool: Pool): Sql {
  return new Kysely({ dialect: preparingDialect(pool) });
}

/** A statement that runs too often to be built anew each time. */
export function statement<Row>(text: string) {
  const compiled = CompiledQuery.raw(text);
  return async (sql: Sql, parameters: unknown[]): Promise<Row[]> =>
    (await sql.executeQuery<Row>({ ...compiled, parameters })).rows;
}
