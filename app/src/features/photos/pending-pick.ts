import { router } from 'expo-router';
import type { StoredValue } from '../../db/key-value-store';
import type { PhotoPicker } from '../../ports/photo-picker';
import type { Session } from '../../sync/session';

/** Stored while the camera or gallery is open, because Android may destroy the app's activity meanwhile. */
interface PendingPick {
  pathname: string;
  recoveredImageUri?: string;
}

export function getPendingPick(session: Session): StoredValue<PendingPick> {
  return session.keyValues.getEntry('pendingPhotoPick');
}

/** Reopens the screen whose pick was interrupted. Its `usePhotoPicker` then imports the recovered image. */
export async function resumePendingPick(session: Session, photoPicker: PhotoPicker): Promise<void> {
  const pendingPick = getPendingPick(session);
  const pathname = pendingPick.get()?.pathname;
  if (pathname === undefined) return;

  const recoveredImageUri = await photoPicker.recoverPickedImage();
  if (recoveredImageUri === null) return pendingPick.clear();
  await pendingPick.set({ pathname, recoveredImageUri });
  router.push(pathname);
}
