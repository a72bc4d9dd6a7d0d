import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAccess } from '../subscriptions/use-access';
import { ShareInviteButton } from './share-invite-button';
import { inviteStrings } from './strings';
import { useClients } from './use-clients';
import { useInvite } from './use-invite';

/** Renders only for an ambassador who has a live plan and is known to have no linked clients. */
export function InviteCard(): ReactNode {
  const t = useStrings(inviteStrings);
  const { capabilities } = useAccess();
  const invite = useInvite().data;
  const clients = useClients().data;
  if (!capabilities.businessWrite || clients?.length !== 0) return null;

  return (
    <Card>
      <Row align="flex-start" style={{ marginBottom: 4 }}>
        <IconTile icon={UserRoundPlus} tone="money" />
        <Column fill gap={4}>
          <Text variant="subheading">{t('cardTitle')}</Text>
          <Text color="muted">{t('cardDetail')}</Text>
        </Column>
      </Row>
      {invite && <ShareInviteButton variant="secondary" invite={invite} />}
      <Button
        variant="text"
        icon={QrCode}
        label={t('showQrCode')}
        onPress={() => router.navigate('/business/invite')}
      />
    </Card>
  );
}
