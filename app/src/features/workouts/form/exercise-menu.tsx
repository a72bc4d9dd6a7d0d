import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { Icon, type IconSource } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { ExerciseHistory } from '../exercise-history';
import { exerciseStrings } from '../exercise-strings';

/** An undefined handler hides its menu item. */
export interface ExerciseActions {
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove: () => void;
}

export function ExerciseMenu({
  exerciseId,
  name,
  ...actions
}: ExerciseActions & { exerciseId: string; name: string }): ReactNode {
  const t = useStrings(exerciseStrings);
  const [isOpen, setIsOpen] = useState(false);

  function renderItem(icon: IconSource, title: string, onSelect?: () => void): ReactNode {
    if (!onSelect) return null;
    const selectItem = (): void => {
      setIsOpen(false);
      onSelect();
    };
    return <ListRow leading={<Icon icon={icon} />} title={title} onPress={selectItem} />;
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('options', { name })} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <ListCard>
            {renderItem(ArrowUp, t('moveUp'), actions.onMoveUp)}
            {renderItem(ArrowDown, t('moveDown'), actions.onMoveDown)}
            {renderItem(Trash, t('removeExercise'), actions.onRemove)}
          </ListCard>
          <ExerciseHistory exerciseId={exerciseId} />
        </Sheet>
      )}
    </>
  );
}
