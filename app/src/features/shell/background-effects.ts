import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { flushOutbox } from '../../sync/flush-outbox';
import { countOutboxSaves } from '../../sync/outbox';
import type { Session } from '../../sync/session';
import { useSession } from '../../sync/session-context';
import { dismissToast } from '../../ui/toast-store';

async function sendUnsentSaves(session: Session): Promise<void> {
  // A released save can no longer be undone.
  dismissToast();
  const { unsentCount } = await countOutboxSaves(session.database);
  if (unsentCount > 0) await flushOutbox(session);
}

/** Sends unsent work when the app enters the background, where the sync and undo timers stop. */
export function BackgroundEffects(): null {
  const session = useSession();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      // After a failure the work stays in the outbox, and foregrounding retries.
      if (status === 'background') sendUnsentSaves(session).catch(noop);
    });
    return () => subscription.remove();
  }, [session]);

  return null;
}
