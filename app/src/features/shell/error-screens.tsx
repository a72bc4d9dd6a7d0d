import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { EmptyState } from '../../ui/states';
import { shellStrings } from './strings';

export function CrashScreen({ retry }: { retry: () => unknown }): ReactNode {
  const t = useStrings(shellStrings);
  const action = { label: useStrings(commonStrings)('retry'), onPress: retry };
  useEffect(() => hideSplashScreen(), []);

  return (
    <EmptyState
      icon={TriangleAlert}
      tone="streak"
      title={t('crashTitle')}
      message={t('crashMessage')}
      action={action}
    />
  );
}

export function NotFoundScreen(): ReactNode {
  const t = useStrings(shellStrings);
  const action = { label: t('goHome'), onPress: () => router.replace('/') };
  return <EmptyState icon={Compass} title={t('notFoundTitle')} action={action} />;
}
