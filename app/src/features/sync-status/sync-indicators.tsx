import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useOutboxCounts } from '../../sync/record-queries';
import { useSessionState } from '../../sync/session-context';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { syncStrings } from './strings';

function openSyncStatus(): void {
  router.navigate('/sync');
}

/** Appears only after a sync has failed, so that it doesn't flash on every save. */
export function UnsentWorkButton(): ReactNode {
  const t = useStrings(syncStrings);
  const count = useOutboxCounts()?.unsentCount ?? 0;
  const hasLastSyncFailed = useSessionState((state) => state.hasLastSyncFailed);
  if (count === 0 || !hasLastSyncFailed) return null;
  return (
    <IconButton icon={CloudUpload} color="muted" label={t('unsent', { count })} onPress={openSyncStatus} />
  );
}

/** The sync problems that need the user's attention. */
export function SyncNotices(): ReactNode {
  const t = useStrings(syncStrings);
  const count = useOutboxCounts()?.refusedCount ?? 0;
  const isClockWrong = useSessionState((state) => state.isClockWrong);
  return (
    <>
      {isClockWrong && <Notice icon={ClockAlert} message={t('wrongClock')} />}
      {count > 0 && (
        <Notice
          icon={CloudAlert}
          message={t('refused', { count })}
          action={{ label: t('review'), onPress: openSyncStatus }}
        />
      )}
    </>
  );
}

export function SyncStatusRow(): ReactNode {
  const t = useStrings(syncStrings);
  const tCommon = useStrings(commonStrings);
  const count = useOutboxCounts()?.unsentCount;

  function describeStatus(): string {
    if (count === undefined) return tCommon('loading');
    return count > 0 ? t('unsent', { count }) : t('allSent');
  }

  return (
    <ListRow
      leading={<Icon icon={count === 0 ? CloudCheck : CloudUpload} />}
      title={t('title')}
      subtitle={describeStatus()}
      onPress={openSyncStatus}
    />
  );
}
