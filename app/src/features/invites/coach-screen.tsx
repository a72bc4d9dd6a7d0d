import { useQuery } from '@tanstack/react-query';
import { getOwnStatusEndpoint, leaveCoachEndpoint } from '@triada/domain/invites/endpoints';
import { getInvitePath } from '@triada/domain/invites/invite-code';
import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount, useSession } from '../../sync/session-context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { Header } from '../../ui/header';
import { IconTile } from '../../ui/icon';
import { RemoteDataAge, RemoteFallback } from '../../ui/remote-content';
import { Screen } from '../../ui/screen';
import { useAccess } from '../subscriptions/use-access';
import { BillingNotice } from './billing-notice';
import { coachStrings } from './coach-strings';
import { CodeEntryScreen } from './code-entry-screen';
import { InviteHeading } from './invite-heading';
import { SharedStatusList } from './shared-status-list';

interface EnterCodeScreenProps {
  onValidCode: (code: string) => void;
  onBack?: () => void;
}

function EnterCodeScreen({ onValidCode, onBack }: EnterCodeScreenProps): ReactNode {
  const t = useStrings(coachStrings);
  const isAmbassador = useAccount().role === 'ambassador';
  return (
    <CodeEntryScreen
      header={<Header title={t('haveInvitation')} onBack={onBack} />}
      onValidCode={onValidCode}
    >
      <InviteHeading
        image={<IconTile icon={MailOpen} tone="mind" size={64} />}
        title={t('enterTitle')}
        detail={t(isAmbassador ? 'enterDetail.ambassador' : 'enterDetail.member')}
      />
    </CodeEntryScreen>
  );
}

function LinkedCoachScreen({ name, onChangeCoach }: { name: string; onChangeCoach: () => void }): ReactNode {
  const t = useStrings(coachStrings);
  const { api, synchronize } = useSession();
  const { isCovered } = useAccess();
  const statusQuery = useQuery({
    queryKey: ['remote', 'ownStatus'],
    async queryFn() {
      // The row must include this open, and any day that was completed offline.
      await synchronize();
      return api.callEndpoint(getOwnStatusEndpoint, {});
    },
  });

  async function leaveCoach(): Promise<void> {
    await api.callEndpoint(leaveCoachEndpoint, {});
    await synchronize();
  }

  return (
    <Screen header={<Header title={t('myCoach')} />}>
      <InviteHeading
        image={<Avatar name={name} size={64} />}
        title={name}
        detail={t(isCovered ? 'seatActive' : 'seatInactive')}
      />
      {isCovered && <BillingNotice onManage={() => router.navigate('/subscription')} />}
      <SharedStatusList title={t('sees')} status={statusQuery.data?.status ?? undefined}>
        {statusQuery.data ? <RemoteDataAge query={statusQuery} /> : <RemoteFallback query={statusQuery} />}
      </SharedStatusList>
      <Button variant="secondary" label={t('changeCoach')} onPress={onChangeCoach} />
      <ConfirmButton
        label={t('leave')}
        title={t('leaveTitle', { name })}
        message={t('leaveDetail')}
        confirmLabel={t('leaveConfirm')}
        onConfirm={leaveCoach}
      />
    </Screen>
  );
}

export function CoachScreen(): ReactNode {
  const { coachName } = useAccount();
  const [isChangingCoach, setIsChangingCoach] = useState(false);

  function openInvite(code: string): void {
    router.push(getInvitePath(code));
    setIsChangingCoach(false);
  }

  if (coachName === null) return <EnterCodeScreen onValidCode={openInvite} />;
  if (isChangingCoach)
    return <EnterCodeScreen onValidCode={openInvite} onBack={() => setIsChangingCoach(false)} />;
  return <LinkedCoachScreen name={coachName} onChangeCoach={() => setIsChangingCoach(true)} />;
}
