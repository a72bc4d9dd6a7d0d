import type { Ports } from '../ports/ports';
import { dismissToast } from '../ui/toast-store';

/** Removes what a closed session left on the device, outside the account's storage. */
export async function cleanUpSession(ports: Ports): Promise<void> {
  dismissToast();
  ports.share.deleteSharedFiles();
  await ports.notifications.clearNotifications();
}

/** Deletes an account's database and photos. Idempotent. */
export async function deleteAccountStorage(ports: Ports, databaseName: string): Promise<void> {
  await ports.photoFiles.deleteDirectory(databaseName);
  // expo-sqlite rejects the deletion of a missing file, and opening creates it.
  await (await ports.databases.openDatabase(databaseName)).close();
  await ports.databases.deleteDatabase(databaseName);
}
