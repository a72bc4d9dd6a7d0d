import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds each connection's memory if a query's text varies, as an `in (...)` list's does. */
const MAX_PREPARED_STATEMENTS = 500;

/** Adapts `pool` for Kysely so that PostgreSQL parses and plans each parameterized query once per connection. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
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
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ text, values, name: values.length > 0 ? getStatementName(text) : undefined });
      // Kysely's other `query` overload takes a cursor, which this dialect is not configured to create.
      return { query: query as unknown as PostgresPoolClient['query'], release: client.release.bind(client) };
    },
    end: () => pool.end(),
  };
}
