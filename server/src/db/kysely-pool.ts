import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds each connection's memory if a query's text varies, as an `in (...)` list's does. */
const MAX_PREPARED_STATEMENTS = 500;

/** Sends `begin` and `query` in one socket write. */
async function beginWithQuery(client: pg.PoolClient, query: pg.QueryConfig): Promise<pg.QueryResult> {
  client.connection.stream.cork();
  const pendingResults = Promise.all([client.query('begin'), client.query(query)]);
  client.connection.stream.uncork();
  const [, result] = await pendingResults;
  return result;
}

/**
 * Adapts `pool`, which must be in pipeline mode, for Kysely. PostgreSQL parses and plans each parameterized query
 * once per connection, and a transaction's `begin` shares a round trip with its first statement.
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
      const client = await pool.connect();
      let isBeginPending = false;

      function executeQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
        if (text === 'begin') {
          isBeginPending = true;
          return Promise.resolve({ command: 'BEGIN', rows: [] });
        }

        const query = { text, values, name: values.length > 0 ? getStatementName(text) : undefined };
        if (!isBeginPending) return client.query(query);
        isBeginPending = false;
        return beginWithQuery(client, query);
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
