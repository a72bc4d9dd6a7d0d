import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { plateStrings } from '../plates/strings';
import { MealEditor } from './editor/meal-editor';
import { NewMealHeader } from './new-meal-header';
import { mealStrings } from './strings';
import { useNewMeal } from './use-new-meal';

export function NewMealScreen(): ReactNode {
  const t = useStrings(mealStrings);
  const tPlates = useStrings(plateStrings);
  const { form, pastDate, saveMeal } = useNewMeal('meal');
  const platePhotoPath = pastDate === undefined ? '/plate-photo' : `/plate-photo?date=${pastDate}`;

  return (
    <MealEditor
      form={form}
      header={<NewMealHeader title={t('addMeal')} pastDate={pastDate} />}
      inputAccessory={
        <IconButton icon={Camera} label={tPlates('title')} onPress={() => router.replace(platePhotoPath)} />
      }
      onSave={(meal) => saveMeal({ ...meal, source: 'manual' })}
    >
      {pastDate !== undefined && <Text variant="caption">{t('backDated')}</Text>}
    </MealEditor>
  );
}
