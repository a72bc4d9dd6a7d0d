import { buildCreate, buildDelete } from '@triada/domain/sync/changes';
import { convertFromFormValues } from '@triada/domain/workouts/workout-form';
import { isSameSession } from '@triada/domain/workouts/workout-interval';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast-store';
import { getActivityIcon } from './activity-icons';
import { workoutStrings } from './strings';
import { useRecentWorkouts, useUsualWorkouts, type UsualWorkout } from './workout-queries';

const MAX_SHORTCUT_COUNT = 3;

/** Logs one of the user's recent activities, with its last duration, as having just ended. */
export function QuickLog(): ReactNode {
  const t = useStrings(workoutStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const recentWorkouts = useRecentWorkouts();
  const shortcuts = useUsualWorkouts()?.filter(({ activity }) => activity !== 'weights');
  if (!shortcuts) return null;

  async function logWorkout({ activity, minutes }: UsualWorkout): Promise<void> {
    const now = getDeviceTime();
    const workout = convertFromFormValues({ activity, minutes, exercises: [] }, now);
    if (recentWorkouts?.some((recentWorkout) => isSameSession(recentWorkout, workout))) {
      showToast({ message: t('alreadyLogged') });
      return;
    }

    const id = randomUUID();
    await store.saveChanges([buildCreate('workout', id, { ...workout, loggedOn: now.date })]);
    showToast({
      message: t('saved'),
      action: { label: tCommon('undo'), onPress: () => store.saveChanges([buildDelete('workout', id)]) },
    });
  }

  return (
    <Column gap={8}>
      <Text variant="caption">{t('quickLog')}</Text>
      <Row wrap gap={8}>
        {shortcuts.slice(0, MAX_SHORTCUT_COUNT).map((shortcut) => (
          <Chip
            key={shortcut.activity}
            icon={getActivityIcon(shortcut.activity)}
            label={`${t(`activity.${shortcut.activity}`)} ${shortcut.minutes} min`}
            onPress={() => logWorkout(shortcut)}
          />
        ))}
      </Row>
    </Column>
  );
}
