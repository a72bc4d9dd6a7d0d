import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabases } from '../ports/sql-databases';

export const expoDatabases: SqlDatabases = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    // A draft commits on every keystroke, and the default journal syncs the disk several times per commit.
    await database.execAsync('pragma journal_mode = wal');
    return {
      executeScript: (script) => database.execAsync(script),
      async executeStatement(statement, parameters) {
        await database.runAsync(statement, parameters);
      },
      selectRows: (query, parameters) => database.getAllAsync(query, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
