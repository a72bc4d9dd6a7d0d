import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@triada/server/db/migrate';
import { executeStatement, getDatabaseUrl, replaceDatabaseName } from './admin';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function generateName(): string {
  return `triada_test_${randomBytes(6).toString('hex')}`;
}

function executeAsAdmin(statement: string): Promise<void> {
  return executeStatement(replaceDatabaseName(getDatabaseUrl(), 'postgres'), statement);
}

/** Creates a database whose owner is an ordinary role, as on a hosted PostgreSQL service. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const name = generateName();
  const url = new URL(replaceDatabaseName(getDatabaseUrl(), name));
  url.username = name;
  url.password = randomBytes(16).toString('hex');

  await executeAsAdmin(`
    create role ${name} login createrole password '${url.password}' role current_user;
    do $$ begin grant triada_user to ${name}; exception when undefined_object then null; end $$;
  `);
  await executeAsAdmin(`create database ${name} owner ${name}`);

  return {
    url: url.href,
    async drop() {
      await executeAsAdmin(`drop database ${name} with (force)`);
      await executeAsAdmin(`drop role ${name}`);
    },
  };
}

/** Creates a migrated database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}

/** Copies a database made by `createTemporaryDatabase`, which must have no open connections. */
export async function cloneTemporaryDatabase(templateUrl: string): Promise<TemporaryDatabase> {
  const name = generateName();
  const { username, pathname } = new URL(templateUrl);
  await executeAsAdmin(`create database ${name} owner ${username} template ${pathname.slice(1)}`);
  return {
    url: replaceDatabaseName(templateUrl, name),
    drop: () => executeAsAdmin(`drop database ${name} with (force)`),
  };
}
