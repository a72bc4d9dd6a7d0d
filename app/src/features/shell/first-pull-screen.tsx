import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useSession, useSessionState } from '../../sync/session-context';
import { Screen } from '../../ui/screen';
import { EmptyState, LoadingState } from '../../ui/states';
import { SignOutButton } from '../accounts/sign-out-button';
import { shellStrings } from './strings';

export function FirstPullScreen(): ReactNode {
  const t = useStrings(shellStrings);
  const tCommon = useStrings(commonStrings);
  const { synchronize } = useSession();
  const hasFailed = useSessionState((state) => state.hasLastSyncFailed);
  if (!hasFailed) return <LoadingState message={t('firstPull')} />;

  return (
    <Screen footer={<SignOutButton />}>
      <EmptyState
        icon={CloudOff}
        title={tCommon('needsConnection')}
        message={t('firstPullFailed')}
        action={{ label: tCommon('retry'), onPress: synchronize }}
      />
    </Screen>
  );
}
