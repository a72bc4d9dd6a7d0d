import { useEffect } from 'react';
import { usePorts } from '../../ports/ports';
import { useSession } from '../../sync/session-context';
import { startSyncScheduler } from '../../sync/sync-scheduler';
import { resumePendingPick } from './pending-pick';
import { usePhotoStore } from './use-photo-store';

/** Transfers photos after each record sync, on a separate schedule so that a slow upload delays no record. */
export function PhotoEffects(): null {
  const session = useSession();
  const { photoPicker } = usePorts();
  const photoStore = usePhotoStore();

  useEffect(() => {
    void photoStore.deletePhotos('abandoned').then(() => resumePendingPick(session, photoPicker));

    const scheduler = startSyncScheduler(() => photoStore.synchronizePhotos());
    const unsubscribeFromStore = session.store.subscribe(({ origin }) => {
      if (origin === 'server') scheduler.requestSync();
    });
    return () => {
      scheduler.stop();
      unsubscribeFromStore();
    };
  }, [session, photoPicker, photoStore]);

  return null;
}
