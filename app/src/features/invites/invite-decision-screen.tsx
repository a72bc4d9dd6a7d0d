import { redeemInviteEndpoint, type InvitePreview } from '@triada/domain/invites/endpoints';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Network from 'lucide-react-native/icons/network';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../api/describe-error';
import { useStrings } from '../../i18n/strings';
import { useAccount, useSession } from '../../sync/session-context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast-store';
import { BillingNotice } from './billing-notice';
import { InviteHeading } from './invite-heading';
import { joinStrings } from './join-strings';
import { SharedStatusList } from './shared-status-list';

interface InviteDecisionScreenProps {
  code: string;
  preview: InvitePreview;
  onClose: () => void;
}

/** Says what a valid code would do and share, and redeems it only if the user accepts. */
export function InviteDecisionScreen({ code, preview, onClose }: InviteDecisionScreenProps): ReactNode {
  const t = useStrings(joinStrings);
  const { api, synchronize } = useSession();
  const currentCoachName = useAccount().coachName;
  const [unlinkedOutcome, setUnlinkedOutcome] = useState<'no_seat' | 'rejoin_requested'>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const name = preview.coachName;
  const state = unlinkedOutcome ?? preview.effect;
  const isLinking = state === 'link' || state === 'move';
  const canAccept = isLinking || state === 'set_upline' || state === 'request_rejoin';

  async function acceptInvite(): Promise<void> {
    setErrorMessage(undefined);
    const { outcome } = await api.callEndpoint(redeemInviteEndpoint, { input: { code } });
    if (outcome === 'no_seat' || outcome === 'rejoin_requested') {
      setUnlinkedOutcome(outcome);
      return;
    }
    // The sync brings the new role and coverage, before any screen can offer a plan.
    await synchronize();
    showToast({ message: t(`accepted.${outcome}`, { name }) });
    onClose();
  }

  function showError(error: unknown): void {
    const messagesByCode = {
      invalid_invite: t('invalidCode'),
      has_upline: t('detail.has_upline'),
      upline_cycle: t('uplineCycle', { name }),
    };
    setErrorMessage(describeError(error, messagesByCode));
  }

  const footer = canAccept ? (
    <>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <Button label={t(`accept.${state}`)} onPress={() => acceptInvite().catch(showError)} />
      <Button variant="text" label={t('notNow')} onPress={onClose} />
    </>
  ) : (
    <Button label={t('understood')} onPress={onClose} />
  );

  return (
    <Screen header={<Header title={t('title')} onBack={onClose} />} footer={footer}>
      <InviteHeading
        image={<Avatar name={name} size={52} />}
        title={t(`title.${state}`, { name })}
        detail={t(`detail.${state}`, { name })}
      />
      {state === 'move' && currentCoachName !== null && (
        <Notice icon={ArrowLeftRight} message={t('leavesCoach', { name: currentCoachName })} />
      )}
      {isLinking && <BillingNotice />}
      {isLinking && <SharedStatusList title={t('willSee')} />}
      {state === 'set_upline' && <Notice tone="mind" icon={Network} message={t('uplineSees', { name })} />}
      {state === 'no_seat' && <Notice tone="mind" icon={Network} message={t('referrerKept', { name })} />}
    </Screen>
  );
}
