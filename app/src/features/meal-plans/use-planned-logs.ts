import type { PlannedMeal } from '@triada/domain/meal-plans/records';
import { buildCreate } from '@triada/domain/sync/changes';
import { randomUUID } from 'expo-crypto';
import { useStrings } from '../../i18n/strings';
import { useRecords } from '../../sync/record-queries';
import { useUndoableSave } from '../../sync/use-undoable-save';
import { getDeviceTime } from '../../time/clock';
import { mealPlanStrings } from './strings';

interface PlannedLogs {
  isLogged: (meal: PlannedMeal) => boolean;
  logMeal: (meal: PlannedMeal) => Promise<void>;
}

/** Logs planned meals for today. A log keeps its meal's time, which identifies it. Undefined while loading. */
export function usePlannedLogs(today: string): PlannedLogs | undefined {
  const t = useStrings(mealPlanStrings);
  const saveUndoably = useUndoableSave();
  const logs = useRecords('mealLog', { dates: [today] });
  if (!logs) return undefined;

  return {
    isLogged: (meal) => logs.some((log) => log.source === 'plan' && log.time === meal.time),
    logMeal({ time, items }) {
      const { date } = getDeviceTime();
      const change = buildCreate('mealLog', randomUUID(), {
        date,
        loggedOn: date,
        time,
        source: 'plan',
        items,
      });
      return saveUndoably([change], t('mealLogged'));
    },
  };
}
