export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Executes one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  executeStatement(statement: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(query: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The device's SQLite files. */
export interface SqlDatabases {
  openDatabase(fileName: string): Promise<SqlConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}
