import { customFoodSchema, MAX_FOOD_NAME_LENGTH } from '@triada/domain/meals/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { upperFirst } from 'es-toolkit/string';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDraftForm } from '../../../forms/use-validated-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useSession } from '../../../sync/session-context';
import { Button } from '../../../ui/button';
import { Header } from '../../../ui/header';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/screen';
import { mealStrings } from '../strings';
import { CustomFoodFields } from './custom-food-fields';

export function NewCustomFoodScreen(): ReactNode {
  const t = useStrings(mealStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const name = upperFirst(String(useLocalSearchParams().name ?? '').slice(0, MAX_FOOD_NAME_LENGTH));
  const { form, draft } = useDraftForm(`customFood:${name}`, customFoodSchema, { name });

  const saveFood = form.handleSubmit(async (food) => {
    await store.saveChanges([buildCreate('customFood', randomUUID(), food)]);
    await draft.clear();
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('createFood')} />}
      footer={<Button label={tCommon('save')} onPress={saveFood} />}
    >
      <CustomFoodFields control={form.control} />
    </Screen>
  );
}
