import type { RecordOf } from '@triada/domain/sync/record-registry';
import type { WorkoutExercise } from '@triada/domain/workouts/records';
import { getLocalStart } from '@triada/domain/workouts/workout-form';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useLocale, useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { DeleteRecordButton } from '../../sync/delete-record-button';
import { RecordRoute } from '../../sync/record-route';
import { useDeviceTime } from '../../time/clock';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ImportLabel } from '../health/import-label';
import { getActivityIcon } from './activity-icons';
import { ExerciseHistory, NewRecordBadge } from './exercise-history';
import { muscleStrings } from './muscle-strings';
import { RepeatButton } from './repeat-button';
import { workoutStrings } from './strings';
import { useSetFormatter } from './use-set-formatter';
import { WorkoutStats } from './workout-stats';

function ExerciseSummary({
  exercise,
  startedAt,
}: {
  exercise: WorkoutExercise;
  startedAt: string;
}): ReactNode {
  const tMuscles = useStrings(muscleStrings);
  const formatSet = useSetFormatter();
  const name = exercise.name[useLocale()];
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  return (
    <>
      <Card onPress={() => setIsHistoryOpen(true)}>
        <Row>
          <Column fill gap={0}>
            <Text variant="subheading">{name}</Text>
            <Text variant="caption">{tMuscles(`muscle.${exercise.muscleGroup}`)}</Text>
          </Column>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </Row>
        {exercise.sets.map((set, index) => (
          <Row key={index}>
            <Text variant="strong" color="body" style={{ minWidth: 16 }}>
              {index + 1}
            </Text>
            <Text>{formatSet(set)}</Text>
          </Row>
        ))}
        <NewRecordBadge exerciseId={exercise.exerciseId} sets={exercise.sets} startedAt={startedAt} />
      </Card>
      {isHistoryOpen && (
        <Sheet title={name} onClose={() => setIsHistoryOpen(false)}>
          <ExerciseHistory exerciseId={exercise.exerciseId} />
        </Sheet>
      )}
    </>
  );
}

function WorkoutDetails({ workout }: { workout: RecordOf<'workout'> }): ReactNode {
  const t = useStrings(workoutStrings);
  const { formatTime } = useFormatters();
  const getDayLabel = useDayLabel();
  const timeZone = useDeviceTime((time) => time.timeZone);
  const start = getLocalStart(workout, timeZone);
  const title = t(`activity.${workout.activity}`);

  const actions = (
    <Row gap={0}>
      <IconButton
        icon={Pencil}
        label={t('editWorkout')}
        onPress={() => router.navigate(`/workouts/${workout.id}/edit`)}
      />
      <DeleteRecordButton type="workout" id={workout.id} name={title} />
    </Row>
  );

  return (
    <Screen header={<Header title={title} trailing={actions} />} footer={<RepeatButton workout={workout} />}>
      <Card tone="body">
        <Column gap={8} align="center" style={{ paddingVertical: 8 }}>
          <Icon icon={getActivityIcon(workout.activity)} color="body" size={48} />
          <Text variant="heading" align="center">
            {getDayLabel(start.date)} · {formatTime(start.time)}
          </Text>
          {workout.source && <ImportLabel source={workout.source} />}
        </Column>
      </Card>
      <WorkoutStats workout={workout} />
      {workout.exercises?.map((exercise, index) => (
        <ExerciseSummary key={index} exercise={exercise} startedAt={workout.startedAt} />
      ))}
    </Screen>
  );
}

export function WorkoutScreen(): ReactNode {
  const t = useStrings(workoutStrings);
  return (
    <RecordRoute
      type="workout"
      title={t('workout')}
      renderScreen={(workout) => <WorkoutDetails workout={workout} />}
    />
  );
}
