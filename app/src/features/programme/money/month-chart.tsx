import { summarizeMoney, type MoneySummary } from '@triada/domain/programme/money-summary';
import type { MoneyEntry } from '@triada/domain/programme/records';
import { listDates, type DateRange } from '@triada/domain/time/calendar';
import { range } from 'es-toolkit/math';
import Wallet from 'lucide-react-native/icons/wallet';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';
import { useStrings } from '../../../i18n/strings';
import { EmptyState } from '../../../ui/states';
import { useColors } from '../../../ui/theme';
import { TEXT_STYLES } from '../../../ui/typography';
import { KIND_STYLES } from './kind-styles';
import { MoneyTotalsRow } from './money-totals-row';
import { moneyStrings } from './strings';
import { useAmountFormatter } from './use-currency';

const PLOT_HEIGHT = 100;
const BAR_WIDTH = 6;
/** Keeps a bar's round cap clear of the axis and of the chart's edges. */
const BAR_INSET = BAR_WIDTH / 2 + 2;
const LABEL_BASELINE = PLOT_HEIGHT + 4 * BAR_INSET + TEXT_STYLES.caption.fontSize;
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
      <Svg aria-hidden width="100%" height={LABEL_BASELINE + 2}>
        <Line x1="0%" x2="100%" y1={axisY} y2={axisY} stroke={colors.line} />
        {dailyTotals.map((day) => renderBar(day.date, 'saving', day.savingCents))}
        {dailyTotals.map((day) => renderBar(day.date, 'expense', day.expenseCents))}
        {range(0, dates.length - 1, LABEL_INTERVAL_DAYS).map((dayIndex) => (
          <SvgText
            key={dayIndex}
            x={getDayX(dayIndex)}
            y={LABEL_BASELINE}
            textAnchor="middle"
            fill={colors.muted}
            fontFamily={TEXT_STYLES.caption.fontFamily}
            fontSize={TEXT_STYLES.caption.fontSize}
          >
            {dayIndex + 1}
          </SvgText>
        ))}
      </Svg>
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
