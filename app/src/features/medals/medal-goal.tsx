import type { Medal } from '@triada/domain/medals/medals';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { medalStrings } from './strings';

/** What a locked medal still needs. */
export function MedalGoal({ medal: { code, progress } }: { medal: Medal }): ReactNode {
  const t = useStrings(medalStrings);
  if (!progress)
    return <Text variant="caption">{t(code === 'firstWorkout' ? 'workoutGoal' : 'photoGoal')}</Text>;

  return (
    <Column gap={4}>
      <ProgressBar color="streak" label={t(`name.${code}`)} fraction={progress.current / progress.target} />
      <Text variant="caption">{t('progress', progress)}</Text>
    </Column>
  );
}
