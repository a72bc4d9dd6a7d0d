import type { ClientStatus } from '@triada/domain/invites/client-status';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { ConfirmButton } from '../../ui/confirm-button';
import { showToast } from '../../ui/toast-store';
import { inviteStrings } from './strings';
import { useRemoveClient } from './use-clients';

interface RemoveClientButtonProps {
  client: Pick<ClientStatus, 'id' | 'name'>;
  onRemoved?: () => void;
}

/** Ends a client's link after asking. It needs a connection. */
export function RemoveClientButton({ client, onRemoved }: RemoveClientButtonProps): ReactNode {
  const t = useStrings(inviteStrings);
  const removeClient = useRemoveClient();
  const { name } = client;

  return (
    <ConfirmButton
      icon={UserRoundMinus}
      label={t('removeClient')}
      title={t('removeTitle', { name })}
      message={t('removeDetail')}
      confirmLabel={t('removeConfirm')}
      onConfirm={async () => {
        await removeClient(client.id);
        showToast({ message: t('removed', { name }) });
        onRemoved?.();
      }}
    />
  );
}
