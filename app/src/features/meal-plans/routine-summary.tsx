import type { FoodRestrictions } from '@triada/domain/meal-plans/food-restrictions';
import { MEAL_NAMES, type MealName } from '@triada/domain/meal-plans/plan-shape';
import { readRoutine } from '@triada/domain/meal-plans/routine/read-routine';
import { uniq } from 'es-toolkit/array';
import { useMemo, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useLocale, useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { mealStrings } from '../meals/strings';
import { useProfile } from '../profile/profile-context';
import { mealPlanStrings } from './strings';
import { useDietLabels } from './use-diet-labels';

function SummaryLine({ label, values }: { label: string; values: readonly string[] }): ReactNode {
  if (values.length === 0) return null;
  return (
    <Column gap={0}>
      <Text variant="caption">{label}</Text>
      <Text>{uniq(values).join(' · ')}</Text>
    </Column>
  );
}

/** Shows what was read from `routineText`, so that the user can correct it. */
export function RoutineSummary({
  routineText,
  restrictions,
}: {
  routineText: string;
  restrictions: FoodRestrictions;
}): ReactNode {
  const t = useStrings(mealPlanStrings);
  const tMeals = useStrings(mealStrings);
  const locale = useLocale();
  const { formatTime } = useFormatters();
  const profile = useProfile();
  const dietLabels = useDietLabels(restrictions.diet);
  const routine = useMemo(() => readRoutine({ ...profile, routineText }), [profile, routineText]);
  const { usualMeals, mealTimes, skippedMeals } = routine;
  const wakeTime = formatTime(routine.wakeTime);

  const listFoodNames = (mealName: MealName | undefined): string[] =>
    usualMeals
      .flatMap((meal) => (meal.name === mealName ? meal.foods : []))
      .filter(restrictions.allowsFood)
      .map((food) => food.name[locale]);

  function describeMeal(mealName: MealName): string[] {
    if (skippedMeals.includes(mealName)) return [t('skipped')];
    const time = mealTimes[mealName];
    return [...(time === undefined ? [] : [formatTime(time)]), ...listFoodNames(mealName)];
  }

  const avoidedNames = restrictions.avoidances.map(({ label, isAllergy }) =>
    isAllergy ? t('allergy', { food: label[locale] }) : label[locale],
  );
  const conflictingFoods = usualMeals
    .flatMap((meal) => meal.foods)
    .filter((food) => !restrictions.allowsFood(food));

  return (
    <>
      <SectionHeader title={t('understood')} />
      <Card>
        <SummaryLine
          label={t('wakeTime')}
          values={[routine.isNightShift ? t('nightShift', { time: wakeTime }) : wakeTime]}
        />
        {MEAL_NAMES.map((name) => (
          <SummaryLine key={name} label={tMeals(`meal.${name}`)} values={describeMeal(name)} />
        ))}
        <SummaryLine
          label={t(usualMeals.some((meal) => meal.name) ? 'otherFoods' : 'usualFoods')}
          values={listFoodNames(undefined)}
        />
        <SummaryLine label={t('restrictions')} values={dietLabels} />
        <SummaryLine label={t('avoided')} values={avoidedNames} />
        <SummaryLine
          label={t('precautions')}
          values={restrictions.precautions.map(({ label }) => label[locale])}
        />
        <SummaryLine label={t('conflicts')} values={conflictingFoods.map((food) => food.name[locale])} />
        {usualMeals.length === 0 && <Text color="muted">{t('noFoods')}</Text>}
      </Card>
    </>
  );
}
