import { findNextMeal } from '@triada/domain/meal-plans/next-meal';
import { getWeekday } from '@triada/domain/meal-plans/plan-shape';
import { upperFirst } from 'es-toolkit/string';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useDeviceTime } from '../../time/clock';
import { useProfile } from '../profile/profile-context';
import { DayPicker } from './day-picker';
import { DaySummary } from './day-summary';
import { PlanFaultNotice } from './plan-notices';
import { PlanSources } from './plan-sources';
import { PlannedMealCard } from './planned-meal-card';
import { RoutineSummary } from './routine-summary';
import { SwapSheet } from './swap-sheet';
import type { CheckedPlan } from './use-meal-plan';
import { usePlannedLogs } from './use-planned-logs';

export function PlanWeek({ plan, rules, fault, today }: CheckedPlan & { today: string }): ReactNode {
  const tCommon = useStrings(commonStrings);
  const { formatDate } = useFormatters();
  const { routineText } = useProfile();
  const time = useDeviceTime((deviceTime) => deviceTime.time);
  const logs = usePlannedLogs(today);
  const [date, setDate] = useState(today);
  const [swapTime, setSwapTime] = useState<string | null>(null);
  // Reading the routine's foods indexes the food table, so it waits until the meals are on screen.
  const isSummaryShown = useDeferredValue(logs !== undefined, false);
  if (!logs) return null;

  const weekday = getWeekday(date);
  const day = plan[weekday];
  const isToday = date === today;
  const nextMeal = findNextMeal(
    day.filter((meal) => !logs.isLogged(meal)),
    time,
  );
  const swapMeal = day.find((meal) => meal.time === swapTime);

  return (
    <>
      {fault && <PlanFaultNotice fault={fault} />}
      <DayPicker today={today} selectedDate={date} onSelect={setDate} />
      <DaySummary
        label={isToday ? tCommon('today') : upperFirst(formatDate(date, 'weekday'))}
        meals={day}
        // A badge such as "No egg" would be false of a plan that has a forbidden food.
        diet={fault === 'forbiddenFood' ? {} : rules.diet}
      />
      {day.map((meal) => (
        <PlannedMealCard
          key={meal.time}
          meal={meal}
          isLogged={isToday && logs.isLogged(meal)}
          isNext={meal === nextMeal}
          allowsItem={rules.allowsItem}
          onLog={isToday ? () => logs.logMeal(meal) : undefined}
          onSwap={() => setSwapTime(meal.time)}
        />
      ))}
      {isSummaryShown && <RoutineSummary routineText={routineText} restrictions={rules} />}
      <PlanSources target={rules.target} />
      {swapMeal && (
        <SwapSheet
          weekday={weekday}
          day={day}
          meal={swapMeal}
          rules={rules}
          onClose={() => setSwapTime(null)}
        />
      )}
    </>
  );
}
