import { flushOutbox } from '../../sync/flush-outbox';
import { useSession } from '../../sync/session-context';
import { dismissToast } from '../../ui/toast-store';
import { usePhotoStore } from '../photos/use-photo-store';

/** Returns a function that ends any pending undo, and then sends the outbox and the queued photos. */
export function useSendUnsentWork(): () => Promise<void> {
  const session = useSession();
  const photoStore = usePhotoStore();
  return async () => {
    dismissToast();
    await flushOutbox(session);
    await photoStore.uploadPhotos();
  };
}
