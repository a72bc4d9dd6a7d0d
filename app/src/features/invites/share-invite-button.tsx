import type { OwnInvite } from '@triada/domain/invites/endpoints';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/button';
import { inviteStrings } from './strings';

interface ShareInviteButtonProps {
  invite: OwnInvite;
  variant?: 'primary' | 'secondary';
}

export function ShareInviteButton({ invite: { code, url }, variant }: ShareInviteButtonProps): ReactNode {
  const t = useStrings(inviteStrings);
  const { share } = usePorts();
  return (
    <Button
      variant={variant}
      icon={Share2}
      label={t('share')}
      onPress={() => share.shareText(t('shareMessage', { code, url }))}
    />
  );
}
