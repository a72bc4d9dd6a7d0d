import { readdir } from 'node:fs/promises';
import { createEmptyDatabase } from '@triada/dev/database/temporary-databases';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';

test('concurrent starts on an empty database all succeed, and apply each migration once', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  await Promise.all(Array.from({ length: 6 }, () => migrateDatabase(database.url)));

  const db = createDatabase(database.url);
  const rows = await db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
  await db.destroy();
  expect(rows.map(({ name }) => `${name}.ts`)).toEqual(
    await readdir(new URL('../../migrations', import.meta.url)),
  );
});
