import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator, type Migration } from 'kysely';
import { createDatabase } from './database';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.ts')) continue;
    const moduleUrl = new URL(fileName, MIGRATIONS_DIRECTORY);
    migrations[basename(fileName, '.ts')] = (await import(moduleUrl.href)) as Migration;
  }
  return migrations;
}

/** Applies pending migrations. Kysely holds an advisory lock, so several processes may call this at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const db = createDatabase(databaseUrl);
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  await db.destroy();
  if (error) throw new Error('Database migration failed', { cause: error });
}
