import { useIsFetching, useQuery } from '@tanstack/react-query';
import { MEAL_PLAN_ID } from '@triada/domain/meal-plans/records';
import { useRecord } from '../../sync/record-queries';
import { useSession, useSessionState } from '../../sync/session-context';
import { useToday } from '../../time/clock';
import { useWeightKg } from '../meals/use-energy-target';
import { createPlan } from './create-plan';

const QUERY_KEY = ['firstMealPlan'];

/** Makes the first plan in the background. After a failure, it tries again at the next start or reconnection. */
export function FirstPlanEffects(): null {
  const session = useSession();
  const isOnline = useSessionState((state) => !state.hasLastSyncFailed);
  const plan = useRecord('mealPlan', MEAL_PLAN_ID);
  const weightKg = useWeightKg(useToday());

  useQuery({
    queryKey: QUERY_KEY,
    enabled: isOnline && plan === null && typeof weightKg === 'number',
    retry: false,
    refetchOnWindowFocus: false,
    async queryFn({ signal }) {
      // Another device may have made it already.
      await session.synchronize();
      return (await session.store.getRecord('mealPlan', MEAL_PLAN_ID)) ?? createPlan(session, signal);
    },
  });
  return null;
}

export function useIsFirstPlanPending(): boolean {
  return useIsFetching({ queryKey: QUERY_KEY }) > 0;
}
