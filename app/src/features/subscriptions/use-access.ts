import { getAccess, type Access } from '@triada/domain/subscriptions/access';
import { useMemo } from 'react';
import { useAccount } from '../../sync/session-context';
import { useDeviceTime } from '../../time/clock';

/** What the user may do now, from the account as last synced. Works offline. */
export function useAccess(): Access {
  const account = useAccount();
  const instant = useDeviceTime((time) => time.instant);
  return useMemo(() => getAccess(account, new Date(instant)), [account, instant]);
}
