import { addDays } from '@triada/domain/time/calendar';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { usePastDateParameter } from '../../time/use-past-date-parameter';
import { Button, IconButton } from '../../ui/button';
import { DateTimeInput } from '../../ui/date-time-input';
import { Header } from '../../ui/header';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { EnergyCard } from './energy-card';
import { MealsSection } from './meals-section';
import { mealStrings } from './strings';

export function MealDayScreen(): ReactNode {
  const t = useStrings(mealStrings);
  const today = useToday();
  const date = usePastDateParameter() ?? today;
  const showDate = (newDate: string): void => router.setParams({ date: newDate });

  return (
    <Screen
      header={<Header title={t('pastDays')} />}
      footer={<Button label={t('addMeal')} onPress={() => router.navigate(`/meals/new?date=${date}`)} />}
    >
      <Row gap={8}>
        <IconButton
          variant="outlined"
          icon={ChevronLeft}
          label={t('previousDay')}
          onPress={() => showDate(addDays(date, -1))}
        />
        <Column fill>
          <DateTimeInput mode="date" label={t('date')} maxDate={today} value={date} onChange={showDate} />
        </Column>
        <IconButton
          variant="outlined"
          icon={ChevronRight}
          label={t('nextDay')}
          disabled={date === today}
          onPress={() => showDate(addDays(date, 1))}
        />
      </Row>
      <EnergyCard date={date} />
      <MealsSection date={date} />
    </Screen>
  );
}
