import type { SqlDatabases } from '@triada/app/ports/sql-databases';
import sqlite from 'node-sqlite3-wasm';

/** Defers `operation`, so that calls interleave and errors reject as they do with expo-sqlite. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** Real SQLite in Node. A database keeps its contents after `close`, as a file would. */
export function createMemoryDatabases(): SqlDatabases {
  const databasesByName = new Map<string, sqlite.Database>();

  return {
    openDatabase(fileName) {
      const database = databasesByName.get(fileName) ?? new sqlite.Database();
      databasesByName.set(fileName, database);
      return Promise.resolve({
        executeScript: (script) => runAsync(() => database.exec(script)),
        executeStatement: (statement, parameters) => runAsync(() => void database.run(statement, parameters)),
        selectRows: (query, parameters) => runAsync(() => database.all(query, parameters) as never[]),
        close: () => Promise.resolve(),
      });
    },
    deleteDatabase: (fileName) =>
      runAsync(() => {
        databasesByName.get(fileName)?.close();
        databasesByName.delete(fileName);
      }),
  };
}
