import type { FlashListRef } from '@shopify/flash-list';
import type { Exercise } from '@triada/domain/workouts/records';
import { compact } from 'es-toolkit/array';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useLocale, useStrings } from '../../../i18n/strings';
import { Button, IconButton } from '../../../ui/button';
import { CardSegment } from '../../../ui/card';
import { CheckRow } from '../../../ui/check-row';
import { Header } from '../../../ui/header';
import { Column, Row } from '../../../ui/layout';
import { ModalScreen } from '../../../ui/modal-screen';
import { ListScreen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { exerciseStrings } from '../exercise-strings';
import { muscleStrings } from '../muscle-strings';
import { CustomExerciseForm, type EditableExercise } from './custom-exercise-form';
import { ExerciseFilterBar } from './exercise-filter-bar';
import { useExerciseOptions, type ExerciseFilter, type ExerciseOption } from './use-exercise-options';

interface OptionRowProps extends ExerciseOption {
  isSelected: boolean;
  onToggle: () => void;
  onEdit: (exercise: EditableExercise) => void;
}

function OptionRow({
  exercise,
  isCustom,
  isRecent,
  isSelected,
  onToggle,
  onEdit,
}: OptionRowProps): ReactNode {
  const t = useStrings(exerciseStrings);
  const tMuscles = useStrings(muscleStrings);
  const { exerciseId, muscleGroup } = exercise;
  const name = exercise.name[useLocale()];
  const details = compact([
    tMuscles(`muscle.${muscleGroup}`),
    isCustom && t('custom'),
    isRecent && t('recent'),
  ]);

  return (
    <Row gap={0}>
      <Column fill>
        <CheckRow
          role="checkbox"
          label={name}
          description={details.join(' · ')}
          isChecked={isSelected}
          onPress={onToggle}
        />
      </Column>
      {isCustom && (
        <IconButton
          icon={Pencil}
          color="muted"
          label={t('editNamedExercise', { name })}
          onPress={() => onEdit({ id: exerciseId, name, muscleGroup })}
        />
      )}
    </Row>
  );
}

interface ExercisePickerProps {
  /** Receives the exercises in the order in which they were selected. */
  onConfirm: (exercises: Exercise[]) => Promise<void>;
  onClose: () => void;
}

export function ExercisePicker({ onConfirm, onClose }: ExercisePickerProps): ReactNode {
  const t = useStrings(exerciseStrings);
  const [filter, setFilter] = useState<ExerciseFilter>({ query: '' });
  const [selection, setSelection] = useState<Exercise[]>([]);
  const [editedExercise, setEditedExercise] = useState<EditableExercise>();
  const listRef = useRef<FlashListRef<ExerciseOption>>(null);
  const options = useExerciseOptions(filter);

  const closeEditor = (): void => setEditedExercise(undefined);
  const createExercise = (): void =>
    setEditedExercise({ name: filter.query, muscleGroup: filter.muscleGroup });
  const omitFromSelection = (id: string): Exercise[] =>
    selection.filter(({ exerciseId }) => exerciseId !== id);

  function changeFilter(newFilter: ExerciseFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToTop();
  }

  const editor = editedExercise && (
    <CustomExerciseForm
      exercise={editedExercise}
      onCancel={closeEditor}
      onSaved={(exercise) => {
        setSelection([...omitFromSelection(exercise.exerciseId), exercise]);
        setFilter({ query: exercise.name.en });
        closeEditor();
      }}
      onDeleted={(exerciseId) => {
        setSelection(omitFromSelection(exerciseId));
        closeEditor();
      }}
    />
  );

  function renderOption({ item: option, index }: { item: ExerciseOption; index: number }): ReactElement {
    const { exerciseId } = option.exercise;
    const isSelected = selection.some((exercise) => exercise.exerciseId === exerciseId);
    return (
      <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
        <OptionRow
          {...option}
          isSelected={isSelected}
          onToggle={() =>
            setSelection(isSelected ? omitFromSelection(exerciseId) : [...selection, option.exercise])
          }
          onEdit={setEditedExercise}
        />
      </CardSegment>
    );
  }

  const header = (
    <>
      <Header
        title={t('addExercises')}
        onBack={onClose}
        trailing={
          <IconButton variant="outlined" icon={Plus} label={t('createExercise')} onPress={createExercise} />
        }
      />
      <ExerciseFilterBar filter={filter} onChange={changeFilter} />
    </>
  );

  return (
    <ModalScreen label={t('addExercises')} onClose={editedExercise ? closeEditor : onClose}>
      {editor ?? (
        <ListScreen
          ref={listRef}
          header={header}
          footer={
            selection.length > 0 && (
              <Button
                label={t('addSelected', { count: selection.length })}
                onPress={() => onConfirm(selection)}
              />
            )
          }
          data={options}
          keyExtractor={({ exercise }) => exercise.exerciseId}
          renderItem={renderOption}
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              title={t('noMatches')}
              message={t('noMatchesDetail')}
              action={{ label: t('createOwn'), onPress: createExercise }}
            />
          }
        />
      )}
    </ModalScreen>
  );
}
