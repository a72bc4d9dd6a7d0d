import { listEarnedCodes } from '@triada/domain/medals/medals';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { medalStrings } from './strings';
import { useMedals } from './use-medals';

export function MedalsRow(): ReactNode {
  const t = useStrings(medalStrings);
  const medals = useMedals();
  return (
    <ListRow
      leading={<Icon icon={Award} color="streak" />}
      title={t('title')}
      subtitle={medals && t('earnedCount', { earned: listEarnedCodes(medals).length, total: medals.length })}
      onPress={() => router.navigate('/medals')}
    />
  );
}
