import { findNextMeal } from '@triada/domain/meal-plans/next-meal';
import { getWeekday } from '@triada/domain/meal-plans/plan-shape';
import type { PlannedMeal } from '@triada/domain/meal-plans/records';
import { sumKcal } from '@triada/domain/meals/records';
import { delay } from 'es-toolkit/promise';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Salad from 'lucide-react-native/icons/salad';
import type { ReactNode } from 'react';
import { useLocale, useStrings } from '../../i18n/strings';
import { useDeviceTime } from '../../time/clock';
import { Button } from '../../ui/button';
import { Card, Divider, ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useItemText } from '../meals/use-item-text';
import { useIsFirstPlanPending } from './first-plan';
import { PlanFaultNotice } from './plan-notices';
import { MealTitle } from './planned-meal-card';
import { mealPlanStrings } from './strings';
import { useMealPlan } from './use-meal-plan';
import { usePlannedLogs } from './use-planned-logs';

/** Logging a meal puts the next one under the same button, so it stays busy for longer than a double tap. */
const DOUBLE_TAP_MS = 500;

function NextMeal({ day, date }: { day: readonly PlannedMeal[]; date: string }): ReactNode {
  const t = useStrings(mealPlanStrings);
  const locale = useLocale();
  const { formatKcal, formatPortion } = useItemText();
  const time = useDeviceTime((deviceTime) => deviceTime.time);
  const logs = usePlannedLogs(date);
  if (!logs) return null;

  const meal = findNextMeal(
    day.filter((plannedMeal) => !logs.isLogged(plannedMeal)),
    time,
  );
  if (!meal) return <Notice tone="money" icon={CircleCheck} message={t('allLogged')} />;

  return (
    <Card>
      {/* The button comes first, so that it shows without scrolling on a small phone. */}
      <Row wrap gap={8} justify="space-between">
        <Column gap={0}>
          <MealTitle meal={meal} />
          <Text variant="caption">{formatKcal(sumKcal(meal.items))}</Text>
        </Column>
        <Button
          variant="secondary"
          label={t('ateThis')}
          onPress={() => Promise.all([logs.logMeal(meal), delay(DOUBLE_TAP_MS)])}
        />
      </Row>
      <Divider />
      {meal.items.map((item, index) => (
        <Row key={index} wrap gap={0} justify="space-between" style={{ columnGap: 8 }}>
          <Text style={{ flexShrink: 1 }}>{item.name[locale]}</Text>
          <Text variant="caption">{formatPortion(item)}</Text>
        </Row>
      ))}
    </Card>
  );
}

function CreatePlanRow(): ReactNode {
  const t = useStrings(mealPlanStrings);
  const isPending = useIsFirstPlanPending();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Salad} tone="body" />}
        title={t(isPending ? 'creating' : 'createPlan')}
        subtitle={t('emptyDetail')}
        onPress={isPending ? undefined : () => router.navigate('/meal-plan/routine')}
      />
    </ListCard>
  );
}

/** The planned meal that is due now, ready to log. */
export function NextMealCard({ date }: { date: string }): ReactNode {
  const t = useStrings(mealPlanStrings);
  const state = useMealPlan();
  if (state.status === 'loading') return null;
  if (state.status !== 'ready') return <CreatePlanRow />;

  return (
    <>
      <SectionHeader
        title={t('title')}
        trailing={
          <Button
            variant="text"
            color="body"
            icon={Salad}
            label={t('viewPlan')}
            onPress={() => router.navigate('/meal-plan')}
          />
        }
      />
      {state.fault ? (
        <PlanFaultNotice fault={state.fault} />
      ) : (
        <NextMeal day={state.plan[getWeekday(date)]} date={date} />
      )}
    </>
  );
}
