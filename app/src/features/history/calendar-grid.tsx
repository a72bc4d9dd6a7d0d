import { listMissingModules } from '@triada/domain/habits/completion';
import { HABIT_MODULES, type DayMarks } from '@triada/domain/habits/records';
import { getWeekRange, listDates } from '@triada/domain/time/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { useStrings } from '../../i18n/strings';
import { useToday } from '../../time/clock';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DayRing, MAX_DAY_FONT_SCALE } from './day-ring';
import { historyStrings } from './strings';

interface CalendarGridProps {
  /** Rows of dates from Monday to Sunday. Null leaves a cell empty. */
  weeks: (string | null)[][];
  days: readonly DayMarks[];
  selectedDate?: string;
  onSelect: (date: string) => void;
}

export function CalendarGrid({ weeks, days, selectedDate, onSelect }: CalendarGridProps): ReactNode {
  const t = useStrings(historyStrings);
  const { formatDate } = useFormatters();
  const today = useToday();

  function renderCell(date: string | null, index: number): ReactNode {
    if (date === null) return <View key={index} style={styles.cell} />;

    const dayOfMonth = String(Number(date.slice(8)));
    if (date > today) {
      return (
        <View key={index} style={styles.cell}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
            {dayOfMonth}
          </Text>
        </View>
      );
    }

    const marks = days.find((day) => day.date === date);
    const doneCount = HABIT_MODULES.length - listMissingModules(marks).length;
    return (
      <Touchable
        key={index}
        aria-label={t('dayProgress', { date: formatDate(date, 'weekdayAndDate'), doneCount })}
        style={styles.cell}
        onPress={() => onSelect(date)}
      >
        <DayRing marks={marks} label={dayOfMonth} isSelected={date === selectedDate} />
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {listDates(getWeekRange(today)).map((date) => (
          <Text key={date} variant="caption" align="center" style={styles.weekday}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </Row>
      {weeks.map((week, index) => (
        <Row key={index} gap={0}>
          {week.map(renderCell)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that seven targets fit on a 360-point screen.
  grid: { marginHorizontal: -8 },
  weekdays: { paddingBottom: 4 },
  weekday: { flex: 1 },
  cell: { flex: 1, height: MIN_TARGET_SIZE + 2, alignItems: 'center', justifyContent: 'center' },
});
