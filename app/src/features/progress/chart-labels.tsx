import { getEpochDay } from '@triada/domain/time/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { Text } from '../../ui/text';
import { TEXT_STYLES } from '../../ui/typography';
import { PLOT_HEIGHT, type ChartLayout } from './chart-layout';

const DATE_LABEL_WIDTH = 56;
/** Lets the first label extend into the card's padding, and no further. */
const MIN_DATE_LABEL_LEFT = -8;
/** Larger labels would overlap. The card's headline and the entry list give the same figures at full scale. */
const MAX_FONT_SCALE = 1.2;

export function ChartLabels({ layout }: { layout: ChartLayout }): ReactNode {
  const { formatDate, formatNumber } = useFormatters();
  const { valueAxis, dateAxis, getX, getY } = layout;

  function formatTick(date: string): string {
    if (dateAxis.precision === 'year') return date.slice(0, 4);
    return formatDate(date, dateAxis.precision === 'month' ? 'shortMonth' : 'short');
  }

  return (
    <>
      {valueAxis.ticks.map((value) => (
        <Text
          key={value}
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.valueLabel, { top: getY(value) - TEXT_STYLES.caption.lineHeight / 2 }]}
        >
          {formatNumber(value, 1)}
        </Text>
      ))}
      {dateAxis.ticks.map((date) => (
        <Text
          key={date}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.dateLabel,
            { left: Math.max(getX(getEpochDay(date)) - DATE_LABEL_WIDTH / 2, MIN_DATE_LABEL_LEFT) },
          ]}
        >
          {formatTick(date)}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0 },
  dateLabel: { position: 'absolute', top: PLOT_HEIGHT, width: DATE_LABEL_WIDTH },
});
