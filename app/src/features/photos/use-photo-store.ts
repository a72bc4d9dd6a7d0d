import { usePorts, type Ports } from '../../ports/ports';
import type { Session } from '../../sync/session';
import { useSession } from '../../sync/session-context';
import { PhotoStore } from './photo-store';

const storesBySession = new WeakMap<Session, PhotoStore>();

function getPhotoStore(session: Session, ports: Ports): PhotoStore {
  const photoStore = storesBySession.get(session) ?? new PhotoStore(session, ports);
  storesBySession.set(session, photoStore);
  return photoStore;
}

export function usePhotoStore(): PhotoStore {
  return getPhotoStore(useSession(), usePorts());
}
