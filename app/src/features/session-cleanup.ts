import type { Ports } from '../ports/ports';
import { dismissToast } from '../ui/toast-store';

interface EndedSession {
  databaseName: string;
  shouldKeepData: boolean;
}

/** Removes what a closed session left on the device. */
export async function cleanUpSession(
  ports: Ports,
  { databaseName, shouldKeepData }: EndedSession,
): Promise<void> {
  dismissToast();
  ports.share.deleteSharedFiles();
  await ports.notifications.clearNotifications();
  if (shouldKeepData) return;

  await ports.photoFiles.deleteDirectory(databaseName);
  await ports.databases.deleteDatabase(databaseName);
}
