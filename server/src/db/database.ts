import { userInfo } from 'node:os';
import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { createKyselyPool } from './kysely-pool';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;

/** In milliseconds. They keep a blocked request or a crashed process from holding a connection or a lock. */
export const DATABASE_TIMEOUTS = {
  statement_timeout: 30_000,
  lock_timeout: 10_000,
  idle_in_transaction_session_timeout: 30_000,
  // Enforced by the client, for a network that drops packets without closing the connection.
  query_timeout: 120_000,
} satisfies pg.PoolConfig;

export function createPool(databaseUrl: string, poolConfig: pg.PoolConfig = {}): pg.Pool {
  const { user = '', ...clientConfig } = parseIntoClientConfig(databaseUrl);

  // pg would convert a `date` column to local midnight, which shifts the date in other time zones.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (date) => date);

  const pool = new pg.Pool({
    ...clientConfig,
    // Same default as psql. pg reads the USER variable instead, which containers leave unset.
    user: user === '' ? (process.env.PGUSER ?? userInfo().username) : user,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
    ...poolConfig,
  });

  // An 'error' event with no listener would end the process. The affected query rejects as well.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', () => undefined);
  return pool;
}

export function openDatabase(
  databaseUrl: string,
  poolConfig?: pg.PoolConfig,
): { db: Database; pool: pg.Pool } {
  const pool = createPool(databaseUrl, { ...poolConfig, pipeline: true });
  return { db: new Kysely({ dialect: new PostgresDialect({ pool: createKyselyPool(pool) }) }), pool };
}

/** For migrations and commands, whose statements have no timeout. */
export function createDatabase(databaseUrl: string): Database {
  return openDatabase(databaseUrl).db;
}
