import { PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { ApiError } from '../http/api-error';

const MAX_PREPARED = 500;

/**
 * SQL states that a later try can get past: a lost connection, a deadlock, a
 * lack of resources, a shutdown or time-out, a server that became a standby,
 * and a statement prepared before a migration changed its table.
 */
const PASSING_STATE = /^(08|40|53|57|58|25006|25P03|0A000)/;

const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `lerem_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function outage(cause: unknown): never {
  throw new ApiError('unavailable', 'The database is not answering.', {
    cause,
  });
}

function isPassing(error: unknown): boolean {
  return error instanceof pg.DatabaseError
    ? PASSING_STATE.test(error.code ?? '')
    : !(error instanceof TypeError || error instanceof RangeError);
}

function preparing(client: pg.PoolClient): PostgresPoolClient {
  let brokenBy: unknown;

  async function query(text: string, values: unknown[]) {
    if (brokenBy) {
      // Closing the connection rolls back, with no second time-out to wait for.
      outage(brokenBy);
    }
    const name = values.length > 0 ? statementName(text) : undefined;
    try {
      return await client.query({ name, text, values });
    } catch (error) {
      if (!isPassing(error)) {
        throw error;
      }
      brokenBy = error;
      return outage(error);
    }
  }

  return {
    // The other overload is for cursors, which nothing here uses.
    query: query as unknown as PostgresPoolClient['query'],
    release: () => client.release(Boolean(brokenBy)),
  };
}

/** Prepares each statement once for each connection, and tells outages from faults. */
export function preparingDialect(pool: pg.Pool): PostgresDialect {
  // Kysely sets a connection up anew for each object that it has not seen.
  const known = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  async function connect() {
    const client = await pool.connect().catch(outage);
    const connection = known.get(client) ?? preparing(client);
    known.set(client, connection);
    return connection;
  }

  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
