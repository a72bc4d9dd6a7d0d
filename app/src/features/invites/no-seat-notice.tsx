import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Notice } from '../../ui/notice';
import { useAccess } from '../subscriptions/use-access';
import { inviteStrings } from './strings';
import { useInvite } from './use-invite';

/** Tells an ambassador whose seats are all taken, and how many people were turned away. */
export function NoSeatNotice(): ReactNode {
  const t = useStrings(inviteStrings);
  const { capabilities, seatCount } = useAccess();
  const invite = useInvite().data;
  if (!capabilities.businessWrite || !invite || invite.usedSeatCount < seatCount) return null;

  const count = invite.waitingCount;
  return (
    <Notice
      icon={Armchair}
      message={count > 0 ? `${t('waiting', { count })} ${t('noSeat')}` : t('noSeat')}
      action={{ label: t('seePlans'), onPress: () => router.navigate('/subscription?audience=ambassador') }}
    />
  );
}
