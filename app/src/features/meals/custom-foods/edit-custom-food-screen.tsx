import { customFoodSchema } from '@triada/domain/meals/records';
import { buildEdit, pickKnownFields } from '@triada/domain/sync/changes';
import type { RecordOf } from '@triada/domain/sync/record-registry';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../../forms/discard-guard';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { DeleteRecordButton } from '../../../sync/delete-record-button';
import { RecordRoute } from '../../../sync/record-route';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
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

  const deleteButton = <DeleteRecordButton type="customFood" id={food.id} name={food.name} />;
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
  return (
    <RecordRoute
      type="customFood"
      title={t('editFood')}
      renderScreen={(food) => <EditCustomFoodForm food={food} />}
    />
  );
}
