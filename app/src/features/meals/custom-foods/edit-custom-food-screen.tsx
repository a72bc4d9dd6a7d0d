import { customFoodSchema } from '@triada/domain/meals/records';
import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../../forms/discard-guard';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { DeleteRecordButton } from '../../../sync/delete-record-button';
import { useRecord } from '../../../sync/record-queries';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { mealStrings } from '../strings';
import { CustomFoodFields } from './custom-food-fields';

function EditCustomFoodForm({ food }: { food: RecordOf<'customFood'> }): ReactNode {
  const t = useStrings(mealStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const [initialFood] = useState(() => pickKnownFields(customFoodSchema, food));
  const form = useValidatedForm(customFoodSchema, initialFood);

  const saveFood = form.handleSubmit(async (editedFood) => {
    await store.saveChanges([buildEdit('customFood', food.id, initialFood, editedFood)]);
    navigateBack();
  });

  const deleteButton = (
    <DeleteRecordButton type="customFood" id={food.id} name={food.name} onDeleted={navigateBack} />
  );
  return (
    <Screen
      header={<Header title={t('editFood')} trailing={deleteButton} />}
      footer={<Button label={tCommon('save')} onPress={saveFood} />}
    >
      <CustomFoodFields control={form.control} />
      <Text variant="caption">{t('editFoodNote')}</Text>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export function EditCustomFoodScreen(): ReactNode {
  const t = useStrings(mealStrings);
  const { customFoodId } = useLocalSearchParams<{ customFoodId: string }>();
  const food = useRecord('customFood', customFoodId);
  if (food) return <EditCustomFoodForm food={food} />;

  return (
    <Screen header={<Header title={t('editFood')} />}>
      {food === null && <EmptyState icon={Bookmark} title={t('foodNotFound')} />}
    </Screen>
  );
}
