import { userInfo } from 'node:os';
import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { enablePreparedStatements } from './prepared-statements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, onConnectionError?: (error: Error) => void): pg.Pool {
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
  });

  // An 'error' event with no listener would end the process. The pool repeats the errors of idle clients.
  pool.on('connect', (client) => client.on('error', (error) => onConnectionError?.(error)));
  pool.on('error', () => undefined);
  return pool;
}

export function createDatabase(databaseUrl: string, onConnectionError?: (error: Error) => void): Database {
  const pool = enablePreparedStatements(createPool(databaseUrl, onConnectionError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
