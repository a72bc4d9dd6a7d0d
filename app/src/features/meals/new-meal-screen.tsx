import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../forms/use-validated-form';
import { useStrings } from '../../i18n/strings';
import { useDayLabel } from '../../i18n/use-day-label';
import { useSession } from '../../sync/session-context';
import { getDeviceTime, useToday } from '../../time/clock';
import { Badge } from '../../ui/badge';
import { Header } from '../../ui/header';
import { navigateBack } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { MealEditor, type EditedMeal } from './editor/meal-editor';
import { EMPTY_MEAL_FORM, mealFormSchema } from './editor/meal-form';
import { mealStrings } from './strings';
import { usePastDateParameter } from './use-past-date-parameter';

export function NewMealScreen(): ReactNode {
  const t = useStrings(mealStrings);
  const { store } = useSession();
  const today = useToday();
  const getDayLabel = useDayLabel();
  const pastDate = usePastDateParameter();
  const { form, draft } = useDraftForm(`meal:${pastDate ?? 'today'}`, mealFormSchema, {
    ...EMPTY_MEAL_FORM,
    date: pastDate,
  });
  const date = useWatch({ control: form.control, name: 'date' }) ?? today;
  const isBackDated = date < today;

  async function saveMeal(meal: EditedMeal): Promise<void> {
    const mealLog = { ...meal, loggedOn: getDeviceTime().date, source: 'manual' } as const;
    await store.saveChanges([buildCreate('mealLog', randomUUID(), mealLog)]);
    await draft.clear();
    navigateBack();
  }

  return (
    <MealEditor
      form={form}
      header={
        <Header
          title={t('addMeal')}
          trailing={isBackDated && <Badge tone="streak" label={getDayLabel(date)} />}
        />
      }
      onSave={saveMeal}
    >
      {isBackDated && <Text variant="caption">{t('backDated')}</Text>}
    </MealEditor>
  );
}
