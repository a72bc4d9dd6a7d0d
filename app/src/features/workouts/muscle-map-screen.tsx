import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { MuscleMapView } from './muscle-map-view';
import { muscleStrings } from './muscle-strings';

export function MuscleMapScreen(): ReactNode {
  const t = useStrings(muscleStrings);
  return (
    <Screen header={<Header title={t('muscleMap')} />}>
      <MuscleMapView />
    </Screen>
  );
}
