import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds each connection's memory if a query's text varies, as an `in (...)` list's does. */
const MAX_PREPARED_STATEMENTS = 500;

/** PostgreSQL is unreachable, or no connection became free in time. */
export class ConnectionUnavailableError extends Error {
  override readonly name = 'ConnectionUnavailableError';
}

const DEFERRED_PREFIX = '/* deferred */';

/**
 * Starts a statement, inside a transaction, whose result isn't needed. It resolves at once and is sent together
 * with the next statement or the commit, which rejects if it failed.
 */
export const DEFERRED = sql.raw(DEFERRED_PREFIX);

/** Sends all of the queries in one socket write, and returns the result of the last. */
async function sendQueries(
  client: pg.PoolClient,
  deferredQueries: pg.QueryConfig[],
  lastQuery: pg.QueryConfig,
): Promise<pg.QueryResult> {
  client.connection.stream.cork();
  const deferredResults = deferredQueries.map((query) => client.query(query));
  const lastResult = client.query(lastQuery);
  client.connection.stream.uncork();
  await Promise.all([...deferredResults, lastResult]);
  return lastResult;
}

/**
 * Adapts `pool`, which must be in pipeline mode, for Kysely. PostgreSQL parses and plans each parameterized query
 * once per connection. `begin` and `DEFERRED` statements cost no round trip of their own.
 */
export function createKyselyPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!namesByText.has(text) && namesByText.size < MAX_PREPARED_STATEMENTS) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect().catch((error: unknown) => {
        throw new ConnectionUnavailableError('No database connection', { cause: error });
      });
      const deferredQueries: pg.QueryConfig[] = [];

      function executeQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
        const query = { text, values, name: values.length > 0 ? getStatementName(text) : undefined };
        if (text === 'begin' || text.startsWith(DEFERRED_PREFIX)) {
          deferredQueries.push(query);
          return Promise.resolve({ rows: [] });
        }
        return sendQueries(client, deferredQueries.splice(0), query);
      }

      // Kysely's other `query` overload takes a cursor, which this dialect is not configured to create.
      return {
        query: executeQuery as unknown as PostgresPoolClient['query'],
        release: client.release.bind(client),
      };
    },
    end: () => pool.end(),
  };
}
