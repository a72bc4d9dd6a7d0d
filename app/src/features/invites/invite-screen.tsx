import type { OwnInvite } from '@triada/domain/invites/endpoints';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirm-button';
import { Header } from '../../ui/header';
import { Column, Row } from '../../ui/layout';
import { Footnote } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { RemoteDataAge, RemoteFallback } from '../../ui/remote-content';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CONTROL_RADIUS } from '../../ui/theme';
import { showToast } from '../../ui/toast-store';
import { LockedFeature } from '../subscriptions/locked-feature';
import { useAccess } from '../subscriptions/use-access';
import { NoSeatNotice } from './no-seat-notice';
import { RejoinRequestCard } from './rejoin-request-card';
import { ShareInviteButton } from './share-invite-button';
import { inviteStrings } from './strings';
import { useInvite, useReplaceInvite } from './use-invite';

function CodeCard({ invite }: { invite: OwnInvite }): ReactNode {
  const t = useStrings(inviteStrings);

  async function copyText(text: string): Promise<void> {
    await setStringAsync(text);
    showToast({ message: t('copied') });
  }

  return (
    <Card>
      <Column gap={4} align="center">
        {/* Black on white in both colour schemes, because some scanners can't read an inverted code. */}
        <View accessible role="img" aria-label={t('qrCode')} style={styles.qrCode}>
          <QRCode value={invite.url} size={208} quietZone={20} />
        </View>
        <Text selectable variant="title" style={styles.code}>
          {invite.code}
        </Text>
        <Text selectable variant="label" color="money" align="center">
          {invite.url}
        </Text>
        <Text variant="caption" align="center" style={styles.hint}>
          {t('scanHint')}
        </Text>
      </Column>
      <Divider />
      <Row wrap gap={4} justify="space-around" style={styles.actions}>
        <Button variant="text" icon={Link} label={t('copyLink')} onPress={() => copyText(invite.url)} />
        <Button variant="text" icon={Copy} label={t('copyCode')} onPress={() => copyText(invite.code)} />
      </Row>
    </Card>
  );
}

function SeatsCard({ usedSeatCount }: { usedSeatCount: number }): ReactNode {
  const t = useStrings(inviteStrings);
  const { seatCount } = useAccess();
  const color = usedSeatCount < seatCount ? 'money' : 'streak';
  return (
    <Card>
      <Row wrap gap={4} justify="space-between">
        <Text>{t('seats')}</Text>
        <Text variant="strong">{t('seatsUsed', { usedSeatCount, seatCount })}</Text>
      </Row>
      <ProgressBar label={t('seats')} color={color} fraction={usedSeatCount / seatCount} />
    </Card>
  );
}

export function InviteScreen(): ReactNode {
  const t = useStrings(inviteStrings);
  const { capabilities } = useAccess();
  const inviteQuery = useInvite();
  const replaceInvite = useReplaceInvite();
  const invite = inviteQuery.data;
  const header = <Header title={t('title')} />;

  if (!invite || !capabilities.businessWrite) {
    return (
      <Screen header={header}>
        <LockedFeature capability={capabilities.businessRead ? 'businessWrite' : 'businessRead'}>
          <RemoteFallback query={inviteQuery} />
        </LockedFeature>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<ShareInviteButton invite={invite} />}>
      <NoSeatNotice />
      {invite.rejoinRequests.map((request) => (
        <RejoinRequestCard key={request.id} request={request} />
      ))}
      <CodeCard invite={invite} />
      <SeatsCard usedSeatCount={invite.usedSeatCount} />
      <Footnote icon={Lock} text={t('privacy')} />
      {inviteQuery.isError && <RemoteDataAge query={inviteQuery} />}
      <ConfirmButton
        icon={RefreshCw}
        label={t('replace')}
        title={t('replaceTitle')}
        message={t('replaceDetail')}
        confirmLabel={t('replaceConfirm')}
        onConfirm={async () => {
          await replaceInvite();
          showToast({ message: t('replaced') });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCode: { borderRadius: CONTROL_RADIUS, overflow: 'hidden' },
  code: { marginTop: 4, letterSpacing: 3 },
  hint: { marginVertical: 4 },
  actions: { marginTop: -4, marginBottom: -12 },
});
