import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useAccount } from '../../sync/session-context';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { coachStrings } from './coach-strings';

/** The row of the Me tab that leads to the user's coach, or to entering a code. */
export function CoachRow(): ReactNode {
  const t = useStrings(coachStrings);
  const { coachName } = useAccount();
  return (
    <ListRow
      leading={<Icon icon={HeartHandshake} />}
      title={t(coachName === null ? 'invitation' : 'myCoach')}
      subtitle={coachName ?? t('invitationDetail')}
      onPress={() => router.navigate('/coach')}
    />
  );
}
