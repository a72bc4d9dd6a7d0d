import type { MonthSummary } from '@triada/domain/business/sales-summary';
import { getMonthRange } from '@triada/domain/time/calendar';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { saleStrings } from './strings';

const MONTH_COUNT = 6;
const BAR_HEIGHT_LIMITS = { min: 4, max: 72 };

interface ProfitChartProps {
  /** In one currency. */
  summaries: MonthSummary[];
  selectedMonth: string;
  lastMonth: string;
  onSelect: (month: string) => void;
}

/** Pages back from `lastMonth`, so that the bars stay in position while the selection moves among them. */
function listVisibleMonths(lastMonth: string, selectedMonth: string): string[] {
  const previousPageEnd = getMonthRange(lastMonth, -MONTH_COUNT).from;
  if (selectedMonth <= previousPageEnd) return listVisibleMonths(previousPageEnd, selectedMonth);
  return range(1 - MONTH_COUNT, 1).map((offset) => getMonthRange(lastMonth, offset).from);
}

export function ProfitChart({ summaries, selectedMonth, lastMonth, onSelect }: ProfitChartProps): ReactNode {
  const t = useStrings(saleStrings);
  const { formatDate, formatMoney } = useFormatters();
  const colors = useColors();
  const bars = listVisibleMonths(lastMonth, selectedMonth).map((month) => ({
    month,
    profitCents: summaries.find((summary) => summary.month === month)?.profitCents ?? 0,
  }));
  const maxProfitCents = Math.max(1, ...bars.map((bar) => bar.profitCents));

  return (
    <Row role="radiogroup" aria-label={t('profit')} gap={0} align="stretch">
      {bars.map(({ month, profitCents }) => {
        const isSelected = month === selectedMonth;
        const tone = profitCents < 0 ? 'danger' : 'money';
        const height = Math.max(
          BAR_HEIGHT_LIMITS.min,
          (BAR_HEIGHT_LIMITS.max * profitCents) / maxProfitCents,
        );
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('monthProfit', {
              month: formatDate(month, 'monthAndYear'),
              amount: formatMoney(profitCents),
            })}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { height, backgroundColor: colors[tone], opacity: isSelected ? 1 : 0.35 },
                ]}
              />
            </View>
            <Text variant={isSelected ? 'label' : 'caption'} align="center" maxFontSizeMultiplier={1.5}>
              {formatDate(month, 'shortMonth')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 4 },
  track: { height: BAR_HEIGHT_LIMITS.max, justifyContent: 'flex-end', paddingHorizontal: 4 },
  bar: { borderRadius: 8 },
});
