import { summarizeMoney, type MoneySummary } from '@triada/domain/programme/money-summary';
import type { MoneyEntry } from '@triada/domain/programme/records';
import { listDates, type DateRange } from '@triada/domain/time/calendar';
import { range } from 'es-toolkit/math';
import Wallet from 'lucide-react-native/icons/wallet';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useStrings } from '../../../i18n/strings';
import { Row } from '../../../ui/layout';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { KIND_STYLES } from './kind-styles';
import { MoneyTotalsRow } from './money-totals-row';
import { moneyStrings } from './strings';
import { useAmountFormatter } from './use-currency';

const PLOT_HEIGHT = 100;
const BAR_WIDTH = 6;
/** Keeps a bar's round cap clear of the axis and of the chart's edges. */
const BAR_INSET = BAR_WIDTH / 2 + 2;
const CHART_HEIGHT = PLOT_HEIGHT + 4 * BAR_INSET;
const LABEL_INTERVAL_DAYS = 7;

/** Draws each day's savings above the axis and its expenses below, on one scale. */
function DailyBars({ month, summary }: { month: DateRange; summary: MoneySummary }): ReactNode {
  const t = useStrings(moneyStrings);
  const formatAmount = useAmountFormatter();
  const colors = useColors();
  const { currency, dailyTotals } = summary;
  const dates = listDates(month);
  const maxSavingCents = Math.max(...dailyTotals.map((day) => day.savingCents));
  const maxExpenseCents = Math.max(...dailyTotals.map((day) => day.expenseCents));
  const heightPerCent = PLOT_HEIGHT / (maxSavingCents + maxExpenseCents);
  const axisY = 2 * BAR_INSET + maxSavingCents * heightPerCent;
  const getDayX = (dayIndex: number): string => `${(100 * (dayIndex + 0.5)) / dates.length}%`;

  function renderBar(date: string, kind: MoneyEntry['kind'], cents: number): ReactNode {
    if (cents === 0) return null;
    const x = getDayX(dates.indexOf(date));
    const direction = kind === 'saving' ? -1 : 1;
    return (
      <Line
        key={date}
        x1={x}
        x2={x}
        y1={axisY + direction * BAR_INSET}
        y2={axisY + direction * (BAR_INSET + cents * heightPerCent)}
        stroke={colors[KIND_STYLES[kind].tone]}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    );
  }

  const peaks = {
    saved: formatAmount(maxSavingCents, currency),
    spent: formatAmount(maxExpenseCents, currency),
  };
  return (
    <View accessible role="img" aria-label={t('chart', peaks)}>
      <Svg aria-hidden width="100%" height={CHART_HEIGHT}>
        <Line x1="0%" x2="100%" y1={axisY} y2={axisY} stroke={colors.line} />
        {dailyTotals.map((day) => renderBar(day.date, 'saving', day.savingCents))}
        {dailyTotals.map((day) => renderBar(day.date, 'expense', day.expenseCents))}
      </Svg>
      <Row aria-hidden gap={0}>
        {range(0, dates.length - 1, LABEL_INTERVAL_DAYS).map((dayIndex) => (
          <Text
            key={dayIndex}
            variant="caption"
            numberOfLines={1}
            allowFontScaling={false}
            style={{ flex: Math.min(LABEL_INTERVAL_DAYS, dates.length - dayIndex) }}
          >
            {dayIndex + 1}
          </Text>
        ))}
      </Row>
    </View>
  );
}

/** The totals and the chart of a month's entries, once for each currency. */
export function MonthChart({ month, entries }: { month: DateRange; entries: MoneyEntry[] }): ReactNode {
  const t = useStrings(moneyStrings);
  if (entries.length === 0) {
    return <EmptyState icon={Wallet} tone="money" title={t('emptyMonth')} message={t('emptyMonthDetail')} />;
  }

  return summarizeMoney(entries).map((summary) => (
    <Fragment key={summary.currency}>
      <MoneyTotalsRow summary={summary} />
      <DailyBars month={month} summary={summary} />
    </Fragment>
  ));
}
