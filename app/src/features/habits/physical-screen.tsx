import { addDays } from '@triada/domain/time/calendar';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { Button, IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Header } from '../../ui/header';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { NextMealCard } from '../meal-plans/next-meal-card';
import { EnergyCard } from '../meals/energy-card';
import { MealsSection } from '../meals/meals-section';
import { mealStrings } from '../meals/strings';
import { useEnergyTarget } from '../meals/use-energy-target';
import { useFoodIndexWarmup } from '../meals/use-food-index-warmup';
import { plateStrings } from '../plates/strings';
import { WorkoutsSection } from '../workouts/workouts-section';
import { habitStrings } from './strings';
import { useHabitDay, type HabitDay } from './use-habit-day';
import { usePhysicalSummary } from './use-physical-summary';

function PhysicalStatus({ day }: { day: HabitDay }): ReactNode {
  const isDone = !day.missingModules.includes('physical');
  return (
    <Notice
      tone={isDone ? 'money' : 'body'}
      icon={isDone ? CircleCheck : Target}
      message={usePhysicalSummary(day)}
    />
  );
}

function MealActions(): ReactNode {
  const tMeals = useStrings(mealStrings);
  const tPlates = useStrings(plateStrings);
  return (
    <Row gap={8}>
      <Column fill>
        <Button label={tMeals('addMeal')} onPress={() => router.navigate('/meals/new')} />
      </Column>
      <IconButton
        variant="outlined"
        icon={Camera}
        label={tPlates('title')}
        onPress={() => router.navigate('/plate-photo')}
      />
    </Row>
  );
}

export function PhysicalScreen(): ReactNode {
  const t = useStrings(habitStrings);
  const tMeals = useStrings(mealStrings);
  const day = useHabitDay();
  // The content waits for the target, so that the energy card doesn't push the rest down when it arrives.
  const isTargetLoaded = useEnergyTarget(useToday()) !== undefined;
  useFoodIndexWarmup(isTargetLoaded);

  return (
    <Screen
      header={
        <Header
          title={t('module.physical')}
          trailing={
            <Chip icon={Plus} label={t('addWorkout')} onPress={() => router.navigate('/workouts/new')} />
          }
        />
      }
      footer={<MealActions />}
    >
      {day && isTargetLoaded && (
        <>
          <PhysicalStatus day={day} />
          <EnergyCard date={day.today} />
          <NextMealCard date={day.today} />
          <MealsSection
            date={day.today}
            trailing={
              <Button
                variant="text"
                color="body"
                icon={CalendarDays}
                label={tMeals('pastDays')}
                onPress={() => router.navigate(`/meals/day/${addDays(day.today, -1)}`)}
              />
            }
          />
          <WorkoutsSection date={day.today} />
        </>
      )}
    </Screen>
  );
}
