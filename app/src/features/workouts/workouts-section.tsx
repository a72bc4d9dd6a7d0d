import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { muscleStrings } from './muscle-strings';
import { QuickLog } from './quick-log';
import { workoutStrings } from './strings';
import { useWorkoutDraft } from './workout-draft';
import { useWorkouts } from './workout-queries';
import { WorkoutRow } from './workout-row';

export function WorkoutsSection({ date }: { date: string }): ReactNode {
  const t = useStrings(workoutStrings);
  const tMuscles = useStrings(muscleStrings);
  const workouts = useWorkouts({ dates: [date] }) ?? [];
  const { hasExercises } = useWorkoutDraft();
  const openForm = (): void => router.navigate('/workouts/new');

  return (
    <>
      <SectionHeader title={t('workouts')} />
      <ListCard>
        {workouts.map((workout) => (
          <WorkoutRow key={workout.id} workout={workout} startFormat="time" />
        ))}
      </ListCard>
      {hasExercises ? (
        <Notice
          icon={Dumbbell}
          message={t('draftNotice')}
          action={{ label: t('continueDraft'), onPress: openForm }}
        />
      ) : (
        <Button variant="secondary" icon={Plus} label={t('logWorkout')} onPress={openForm} />
      )}
      <QuickLog />
      <ListCard>
        <ListRow
          leading={<Icon icon={CalendarDays} color="body" />}
          title={t('historyTitle')}
          onPress={() => router.navigate('/workouts')}
        />
        <ListRow
          leading={<Icon icon={PersonStanding} color="body" />}
          title={tMuscles('muscleMap')}
          onPress={() => router.navigate('/workouts/muscles')}
        />
      </ListCard>
    </>
  );
}
