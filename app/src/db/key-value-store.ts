import type { LocalDatabase } from './local-database';

export interface StoredValue<Value> {
  get: () => Value | undefined;
  set: (value: Value) => Promise<void>;
  clear: () => Promise<void>;
}

/** Small values that never sync, such as drafts. All are loaded at start, so that reading is synchronous. */
export interface KeyValueStore {
  getEntry<Value>(key: string): StoredValue<Value>;
}

export async function openKeyValueStore(database: LocalDatabase): Promise<KeyValueStore> {
  const rows = await database.selectRows<{ key: string; value: string }>('select key, value from key_values');
  const jsonByKey = new Map(rows.map((row) => [row.key, row.value]));

  return {
    getEntry: <Value>(key: string): StoredValue<Value> => ({
      get() {
        const json = jsonByKey.get(key);
        return json === undefined ? undefined : (JSON.parse(json) as Value);
      },
      async set(value) {
        const json = JSON.stringify(value);
        if (json === jsonByKey.get(key)) return;
        jsonByKey.set(key, json);
        await database.executeStatement('replace into key_values values (?, ?)', [key, json]);
      },
      async clear() {
        jsonByKey.delete(key);
        await database.executeStatement('delete from key_values where key = ?', [key]);
      },
    }),
  };
}
