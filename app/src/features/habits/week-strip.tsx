import { getWeekRange, listDates } from '@triada/domain/time/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { CheckMark } from '../../ui/check-mark';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { habitStrings } from './strings';
import type { HabitDay } from './use-habit-day';

export function WeekStrip({ day: { today, completeDates } }: { day: HabitDay }): ReactNode {
  const t = useStrings(habitStrings);
  const { formatDate } = useFormatters();
  const styles = useStyles();

  return (
    <Row gap={0} justify="space-evenly">
      {listDates(getWeekRange(today)).map((date) => {
        const isComplete = completeDates.includes(date);
        const label = `${formatDate(date, 'weekday')}: ${t(isComplete ? 'complete' : 'incomplete')}`;
        return (
          <Column key={date} gap={4} align="center" accessible role="img" aria-label={label}>
            {isComplete || date === today ? (
              <CheckMark isChecked={isComplete} />
            ) : (
              <View style={styles.emptyDay} />
            )}
            <Text variant={date === today ? 'label' : 'caption'}>{formatDate(date, 'weekdayInitial')}</Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  emptyDay: { width: 28, height: 28, borderRadius: 14, backgroundColor: colors.line },
}));
