import { getWeekRange, listDates } from '@triada/domain/time/calendar';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { CheckMark } from '../../ui/check-mark';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { habitStrings } from './strings';
import type { HabitDay } from './use-habit-day';

export function WeekStrip({ day: { today, completeDates } }: { day: HabitDay }): ReactNode {
  const t = useStrings(habitStrings);
  const { formatDate } = useFormatters();
  const styles = useStyles();

  return (
    <Row gap={0}>
      {listDates(getWeekRange(today)).map((date) => {
        const isComplete = completeDates.includes(date);
        const label = `${formatDate(date, 'weekday')}: ${t(isComplete ? 'complete' : 'incomplete')}`;
        return (
          <Touchable
            key={date}
            aria-label={label}
            style={styles.day}
            onPress={() => router.navigate(`/calendar?date=${date}`)}
          >
            {isComplete || date === today ? (
              <CheckMark isChecked={isComplete} />
            ) : (
              <View style={styles.emptyDay} />
            )}
            <Text variant={date === today ? 'label' : 'caption'}>{formatDate(date, 'weekdayInitial')}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  day: { flex: 1, alignItems: 'center', gap: 4 },
  emptyDay: { width: 28, height: 28, borderRadius: 14, backgroundColor: colors.line },
}));
