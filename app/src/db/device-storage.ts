import { createContext, use } from 'react';
import type { SqlDatabases } from '../ports/sql-databases';
import { openKeyValueStore, type KeyValueStore } from './key-value-store';
import { openLocalDatabase } from './local-database';

/** Opens the values that belong to the device and outlive a sign-out, such as the language. */
export async function openDeviceStorage(databases: SqlDatabases): Promise<KeyValueStore> {
  return openKeyValueStore(await openLocalDatabase(databases, 'device.db'));
}

export const DeviceStorageContext = createContext<KeyValueStore | null>(null);

export function useDeviceStorage(): KeyValueStore {
  const deviceStorage = use(DeviceStorageContext);
  if (!deviceStorage) throw new Error('useDeviceStorage was called outside DeviceStorageContext');
  return deviceStorage;
}
