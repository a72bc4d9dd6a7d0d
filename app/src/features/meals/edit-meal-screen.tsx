import { buildEdit } from '@triada/domain/sync/changes';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../forms/discard-guard';
import { useValidatedForm } from '../../forms/use-validated-form';
import { useLocale, useStrings } from '../../i18n/strings';
import { DeleteRecordButton } from '../../sync/delete-record-button';
import { RecordRoute } from '../../sync/record-route';
import { useSession } from '../../sync/session-context';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { PlatePhoto } from '../plates/plate-photo';
import { MealEditor, type EditedMeal } from './editor/meal-editor';
import { EMPTY_MEAL_FORM, mealFormSchema } from './editor/meal-form';
import { mealStrings } from './strings';

function EditMealForm({
  meal: { id, date, time, items, photoId },
}: {
  meal: RecordOf<'mealLog'>;
}): ReactNode {
  const t = useStrings(mealStrings);
  const locale = useLocale();
  const { store } = useSession();
  const [initialMeal] = useState({ date, time, items });
  const form = useValidatedForm(mealFormSchema, { ...EMPTY_MEAL_FORM, date, time, addedItems: items });

  async function saveMeal(editedMeal: EditedMeal): Promise<void> {
    await store.saveChanges([buildEdit('mealLog', id, initialMeal, editedMeal)]);
    navigateBack();
  }

  const name = items.map((item) => item.name[locale]).join(', ');
  const deleteButton = <DeleteRecordButton type="mealLog" id={id} name={name} />;
  return (
    <MealEditor
      form={form}
      header={<Header title={t('editMeal')} trailing={deleteButton} />}
      onSave={saveMeal}
    >
      {photoId !== undefined && <PlatePhoto photoId={photoId} />}
      <DiscardGuard control={form.control} />
    </MealEditor>
  );
}

export function EditMealScreen(): ReactNode {
  const t = useStrings(mealStrings);
  return (
    <RecordRoute type="mealLog" title={t('editMeal')} renderScreen={(meal) => <EditMealForm meal={meal} />} />
  );
}
