import type { MealItem } from '@triada/domain/meals/records';
import type { PlateItem } from '@triada/domain/plates/plate-items';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { Footnote } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { MealEditor, type EditedMeal } from '../meals/editor/meal-editor';
import type { MealFormValues } from '../meals/editor/meal-form';
import type { EditableItem } from '../meals/editor/use-meal-editor';
import { PlateItemsCard } from './plate-items-card';
import { PlatePhoto } from './plate-photo';
import { plateStrings } from './strings';

interface ReviewStepProps {
  form: UseFormReturn<MealFormValues>;
  header: ReactNode;
  photoId: string;
  /** Empty for manual entry. */
  plateItems: readonly PlateItem[];
  onChangePhoto: () => void;
  onSave: (meal: EditedMeal) => Promise<void>;
}

export function ReviewStep({
  photoId,
  plateItems,
  onChangePhoto,
  ...editorProps
}: ReviewStepProps): ReactNode {
  const t = useStrings(plateStrings);

  function renderPlateItems(addedItems: EditableItem[], allItems: MealItem[]): ReactNode {
    return (
      <>
        <PlateItemsCard plateItems={plateItems} editableItems={addedItems} allItems={allItems} />
        <Footnote icon={Info} text={t('allergenWarning')} />
        <SectionHeader title={t('anythingMissing')} />
      </>
    );
  }

  return (
    <MealEditor
      {...editorProps}
      saveLabel={t('saveToLog')}
      renderAddedItems={plateItems.length > 0 ? renderPlateItems : undefined}
    >
      <View>
        <PlatePhoto photoId={photoId} />
        <View style={styles.overlay}>
          <Chip icon={RefreshCw} label={t('changePhoto')} onPress={onChangePhoto} />
        </View>
      </View>
    </MealEditor>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', right: 8, bottom: 8 } });
