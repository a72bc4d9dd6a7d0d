import { withTimeout } from 'es-toolkit/promise';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { countOutboxSaves } from '../../sync/outbox';
import { useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAuth } from './auth-context';
import { accountStrings } from './strings';
import { useSendUnsentWork } from './use-send-unsent-work';

const FINAL_SYNC_TIMEOUT_MS = 8000;

/** Syncs, then removes the account's data from the device. With unsent work, it asks first. */
export function SignOutButton(): ReactNode {
  const t = useStrings(accountStrings);
  const { signOut } = useAuth();
  const session = useSession();
  const sendUnsentWork = useSendUnsentWork();
  const [unsentCount, setUnsentCount] = useState(0);

  async function syncAndSignOut(): Promise<void> {
    // A failed sync shows up as unsent work.
    await withTimeout(sendUnsentWork, FINAL_SYNC_TIMEOUT_MS).catch(() => undefined);

    const counts = await countOutboxSaves(session.database);
    if (counts.unsentCount > 0) setUnsentCount(counts.unsentCount);
    else await signOut({ shouldKeepData: false });
  }

  return (
    <>
      <Button variant="text" icon={LogOut} label={t('signOut')} onPress={syncAndSignOut} />
      {unsentCount > 0 && (
        <Sheet title={t('unsentTitle', { count: unsentCount })} onClose={() => setUnsentCount(0)}>
          <Text>{t('unsentMessage')}</Text>
          <Button label={t('keepAndSignOut')} onPress={() => signOut({ shouldKeepData: true })} />
          <Button
            variant="text"
            color="danger"
            label={t('discardAndSignOut')}
            onPress={() => signOut({ shouldKeepData: false })}
          />
        </Sheet>
      )}
    </>
  );
}
