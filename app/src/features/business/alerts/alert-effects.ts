import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { usePorts } from '../../../ports/ports';
import { useSession, useSessionState } from '../../../sync/session-context';
import { getDeviceTime } from '../../../time/clock';
import { useClients } from '../../invites/use-clients';
import { useCanEditBusiness } from '../queries';
import { refreshSummaries } from '../summary-store';
import { notifyNewAlerts } from './alert-notifications';

/** After each sync, recomputes stale summaries, refetches the clients' status and announces new alerts. */
export function AlertEffects(): null {
  const session = useSession();
  const { notifications } = usePorts();
  const { refetch: refetchClients } = useClients();
  const syncCount = useSessionState((state) => state.syncCount);
  const isEnabled = useCanEditBusiness();

  useEffect(() => {
    async function checkAlerts(): Promise<void> {
      await refreshSummaries(session.database);
      const { isSuccess, data: clients } = await refetchClients();
      if (isSuccess) await notifyNewAlerts(session, notifications, { clients, today: getDeviceTime().date });
    }

    // A sign-out closes the database under a running check. After any other failure, the next sync retries.
    if (isEnabled && syncCount > 0) checkAlerts().catch(noop);
  }, [isEnabled, syncCount, session, notifications, refetchClients]);

  return null;
}
