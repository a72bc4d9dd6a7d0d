import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Salad from 'lucide-react-native/icons/salad';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { Button, IconButton } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { EmptyState, LoadingState } from '../../ui/states';
import { useIsFirstPlanPending } from './first-plan';
import { WeightNeededNotice } from './plan-notices';
import { PlanWeek } from './plan-week';
import { mealPlanStrings } from './strings';
import { useMealPlan } from './use-meal-plan';

function openRoutine(): void {
  router.navigate('/meal-plan/routine');
}

export function MealPlanScreen(): ReactNode {
  const t = useStrings(mealPlanStrings);
  const today = useToday();
  const state = useMealPlan();
  const isFirstPlanPending = useIsFirstPlanPending();
  const isEmpty = state.status === 'noPlan' && !isFirstPlanPending;

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          trailing={
            state.status === 'ready' && (
              <IconButton icon={RefreshCw} label={t('regenerate')} onPress={openRoutine} />
            )
          }
        />
      }
      footer={isEmpty && <Button label={t('createPlan')} onPress={openRoutine} />}
    >
      {state.status === 'ready' && <PlanWeek key={today} {...state} today={today} />}
      {state.status === 'noWeight' && <WeightNeededNotice />}
      {state.status === 'noPlan' && isFirstPlanPending && <LoadingState message={t('creating')} />}
      {isEmpty && <EmptyState icon={Salad} tone="body" title={t('emptyTitle')} message={t('emptyDetail')} />}
    </Screen>
  );
}
