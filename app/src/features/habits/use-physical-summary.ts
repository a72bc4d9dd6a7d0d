import { isSameDayLog } from '@triada/domain/habits/completion';
import { useStrings } from '../../i18n/strings';
import { useRecords } from '../../sync/record-queries';
import { habitStrings } from './strings';
import type { HabitDay } from './use-habit-day';

/** Describes what the physical module still needs today, or what finished it. */
export function usePhysicalSummary({ today, missingModules }: HabitDay): string {
  const t = useStrings(habitStrings);
  const meals = useRecords('mealLog', { dates: [today] }) ?? [];
  const workouts = useRecords('workout', { dates: [today] }) ?? [];
  if (missingModules.includes('physical'))
    return t(meals.some(isSameDayLog) ? 'physicalOneMealLeft' : 'physicalGoal');

  const parts: string[] = [];
  const minutes = workouts.reduce((total, workout) => total + workout.minutes, 0);
  if (meals.length > 0) parts.push(t('mealCount', { count: meals.length }));
  if (minutes > 0) parts.push(t('activeMinutes', { minutes }));
  return parts.length > 0 ? parts.join(' · ') : t('done');
}
