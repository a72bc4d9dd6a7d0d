import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Notice } from '../../ui/notice';
import { useBusinessSettings, useCanEditBusiness } from './queries';
import { businessStrings } from './strings';

/** Says that the console is read-only or not set up yet, and otherwise renders nothing. */
export function BusinessNotice(): ReactNode {
  const t = useStrings(businessStrings);
  const settings = useBusinessSettings();
  const canEdit = useCanEditBusiness();

  if (!canEdit) {
    const action = {
      label: t('seePlans'),
      onPress: () => router.navigate('/subscription?audience=ambassador'),
    };
    return <Notice icon={Lock} message={t('readOnly')} action={action} />;
  }
  if (settings !== null) return null;

  const action = { label: t('startSetup'), onPress: () => router.navigate('/business/setup') };
  return <Notice tone="money" icon={Package} message={t('setupPrompt')} action={action} />;
}
