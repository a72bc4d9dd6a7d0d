import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { crisisStrings } from './crisis-strings';

export function CrisisHelpRow(): ReactNode {
  const t = useStrings(crisisStrings);
  return (
    <ListRow
      leading={<Icon icon={LifeBuoy} color="mind" />}
      title={t('link')}
      subtitle={t('linkDetail')}
      onPress={() => router.navigate('/crisis-help')}
    />
  );
}
