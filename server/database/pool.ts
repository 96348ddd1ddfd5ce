import { SECOND, toIso } from '@lerem/core/time/units';
import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const TEXT_ARRAY: number = 1009;
const DATE_ARRAY = 1182;

// By default a date becomes local midnight, which shifts the day.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(DATE_ARRAY, getTypeParser(TEXT_ARRAY));
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, toIso);

const ignore = () => {};

export function createPool(url: string, config: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'lerem',
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
    connectionTimeoutMillis: 4 * SECOND,
    idleTimeoutMillis: 60 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15 * SECOND,
    types,
    ...config,
  });
  // A lost connection fails its own query and is replaced. Unheard, its error
  // event would end the process.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return pool;
}
