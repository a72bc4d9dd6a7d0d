import {
  foodNameSchema,
  MAX_FOOD_NAME_LENGTH,
  MAX_ITEM_KCAL,
  mealItemSchema,
} from '@triada/domain/meals/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { NumberField } from '../../forms/number-field';
import { TextField } from '../../forms/text-field';
import { useDraftForm } from '../../forms/use-validated-form';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useSession } from '../../sync/session-context';
import { getDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { mealStrings } from './strings';

const mealFormSchema = mealItemSchema.extend({ name: foodNameSchema });

export function NewMealScreen(): ReactNode {
  const t = useStrings(mealStrings);
  const tCommon = useStrings(commonStrings);
  const { store } = useSession();
  const { form, draft } = useDraftForm('meal', mealFormSchema, { name: '' });

  const saveMeal = form.handleSubmit(async ({ name, kcal }) => {
    const { date, time } = getDeviceTime();
    const items = [{ name: { es: name, en: name }, kcal }];
    await store.saveChanges([
      buildCreate('mealLog', randomUUID(), { date, loggedOn: date, time, source: 'manual', items }),
    ]);
    await draft.clear();
    navigateBack();
  });

  return (
    <Screen
      header={<Header title={t('addMeal')} />}
      footer={<Button label={tCommon('save')} onPress={saveMeal} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('food')}
        errorText={t('foodError')}
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
      <NumberField
        control={form.control}
        name="kcal"
        label={t('calories')}
        errorText={t('caloriesError', { max: MAX_ITEM_KCAL })}
      />
    </Screen>
  );
}
