import { getWeekRange, listDates } from '@triada/domain/time/calendar';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CONTROL_RADIUS, createStyles, MIN_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { mealPlanStrings } from './strings';

interface DayPickerProps {
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayPicker({ today, selectedDate, onSelect }: DayPickerProps): ReactNode {
  const t = useStrings(mealPlanStrings);
  const { formatDate } = useFormatters();
  const styles = useStyles();

  return (
    <Row gap={0} role="radiogroup" aria-label={t('day')}>
      {listDates(getWeekRange(today)).map((date) => {
        const isSelected = date === selectedDate;
        const restingColor = date === today ? 'body' : undefined;
        const color = isSelected ? 'background' : restingColor;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatDate(date, 'weekdayAndDate')}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="caption" color={color}>
              {formatDate(date, 'weekdayInitial')}
            </Text>
            <Text variant="strong" color={color}>
              {Number(date.slice(8))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 4,
    borderRadius: CONTROL_RADIUS,
  },
  selected: { backgroundColor: colors.ink },
}));
