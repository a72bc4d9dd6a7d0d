import { Semaphore } from 'async-mutex';
import type { SqlConnection, SqlDatabases, SqlValue } from '../ports/sql-databases';
import { MIGRATIONS } from './migrations';

const MAX_CONCURRENT_READS = 32;

/** Keeps the indexes of a large account in memory while its first pull writes them. */
const PAGE_CACHE_KIB = 16_384;

/**
 * A SQLite file behind one queue, because expo-sqlite lets other queries run inside an open transaction.
 * A write runs alone. Reads overlap, so that a screen's queries share their round trips to the database thread.
 */
export interface LocalDatabase {
  selectRows<Row>(query: string, parameters?: SqlValue[]): Promise<Row[]>;
  executeStatement(statement: string, parameters?: SqlValue[]): Promise<void>;
  runTransaction<Result>(callback: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function openLocalDatabase(databases: SqlDatabases, fileName: string): Promise<LocalDatabase> {
  const connection = await databases.openDatabase(fileName);
  const semaphore = new Semaphore(MAX_CONCURRENT_READS);

  function runWithExclusiveLock<Result>(operation: () => Promise<Result>): Promise<Result> {
    return semaphore.runExclusive(operation, MAX_CONCURRENT_READS);
  }

  function runTransaction<Result>(callback: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return runWithExclusiveLock(async () => {
      await connection.executeScript('begin');
      try {
        const result = await callback(connection);
        await connection.executeScript('commit');
        return result;
      } catch (error) {
        await connection.executeScript('rollback');
        throw error;
      }
    });
  }

  await connection.executeScript(`pragma foreign_keys = on; pragma cache_size = -${PAGE_CACHE_KIB}`);
  const [pragma] = await connection.selectRows<{ user_version: number }>('pragma user_version', []);
  const pendingScripts = MIGRATIONS.slice(pragma?.user_version);
  if (pendingScripts.length > 0) {
    const script = `${pendingScripts.join('\n')} pragma user_version = ${MIGRATIONS.length};`;
    await runTransaction(() => connection.executeScript(script));
  }

  return {
    runTransaction,
    selectRows: (query, parameters = []) =>
      semaphore.runExclusive(() => connection.selectRows(query, parameters)),
    executeStatement: (statement, parameters = []) =>
      runWithExclusiveLock(() => connection.executeStatement(statement, parameters)),
    close: () => runWithExclusiveLock(() => connection.close()),
  };
}

/**
 * Runs a query that selects one JSON column named `json`. SQLite joins the rows into a single string, which
 * crosses into JavaScript much faster than a row at a time.
 */
export async function selectJsonRows<Row>(
  source: Pick<SqlConnection, 'selectRows'>,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const [result] = await source.selectRows<{ rows: string | null }>(
    `select group_concat(json) as "rows" from (${query})`,
    parameters,
  );
  return JSON.parse(`[${result?.rows ?? ''}]`) as Row[];
}
