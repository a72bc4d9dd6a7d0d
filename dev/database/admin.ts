import { createPool } from '@triada/server/db/database';
import { DatabaseError, escapeIdentifier } from 'pg';

const INVALID_CATALOG_NAME = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? 'postgres://localhost:5432/triada_dev';
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Executes one statement on its own connection. */
export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== INVALID_CATALOG_NAME) throw error;

    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
    await executeStatement(maintenanceUrl, `create database ${escapeIdentifier(databaseName)}`);
  }
}
