import { dismissRemovalNoticeEndpoint } from '@triada/domain/invites/endpoints';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount, useSession } from '../../sync/session-context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAccess } from '../subscriptions/use-access';
import { useInstantFormatter } from '../subscriptions/use-instant-formatter';
import { coachStrings } from './coach-strings';

function RemovalSheet(): ReactNode {
  const t = useStrings(coachStrings);
  const { api } = useSession();
  const formatInstant = useInstantFormatter();
  const { isCovered } = useAccess();
  const coverageEnd = useAccount().coverage?.endsAt;
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  function dismissNotice(): void {
    setIsDismissed(true);
    // If the request fails, the notice shows again at the next start.
    void api.callEndpoint(dismissRemovalNoticeEndpoint, {}).catch(() => undefined);
  }

  return (
    <Sheet title={t('removedTitle')} onClose={dismissNotice}>
      <Text color="muted">{t('removedDetail')}</Text>
      {isCovered && typeof coverageEnd === 'string' && (
        <Text>{t('removedGrace', { date: formatInstant(coverageEnd) })}</Text>
      )}
      <Button label={t('understood')} onPress={dismissNotice} />
    </Sheet>
  );
}

/** Tells a client, on whichever screen is open, that their coach has removed them or deleted their own account. */
export function RemovalNotice(): ReactNode {
  return useAccount().hasRemovalNotice ? <RemovalSheet /> : null;
}
