import type { MealLog } from '@triada/domain/meals/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useDraftForm } from '../../forms/use-validated-form';
import { useSession } from '../../sync/session-context';
import { getDeviceTime, useToday } from '../../time/clock';
import { usePastDateParameter } from '../../time/use-past-date-parameter';
import { navigateBack } from '../../ui/navigation';
import { EMPTY_MEAL_FORM, mealFormSchema, type MealFormValues } from './editor/meal-form';

interface NewMeal {
  form: UseFormReturn<MealFormValues>;
  /** The meal's date, if it is before today. */
  pastDate: string | undefined;
  /** Creates the record, clears the draft and leaves the screen. */
  saveMeal: (meal: Omit<MealLog, 'loggedOn'>) => Promise<void>;
}

/** The form of a new meal, with one draft for each `draftName` and value of the route's `date` parameter. */
export function useNewMeal(draftName: string): NewMeal {
  const { store } = useSession();
  const today = useToday();
  const initialDate = usePastDateParameter();
  const { form, draft } = useDraftForm(`${draftName}:${initialDate ?? 'today'}`, mealFormSchema, {
    ...EMPTY_MEAL_FORM,
    date: initialDate,
  });
  const date = useWatch({ control: form.control, name: 'date' }) ?? today;

  return {
    form,
    pastDate: date < today ? date : undefined,
    async saveMeal(meal) {
      const mealLog = { ...meal, loggedOn: getDeviceTime().date };
      await store.saveChanges([buildCreate('mealLog', randomUUID(), mealLog)]);
      await draft.clear();
      navigateBack();
    },
  };
}
