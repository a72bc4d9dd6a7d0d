import type { MonthSummary } from '@triada/domain/business/sales-summary';
import { currencySchema } from '@triada/domain/profile/country';
import { getMonthRange } from '@triada/domain/time/calendar';
import { groupBy, maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Reply, ReplyContext } from './reply';

const MONTH_OFFSETS = { thisMonth: 0, lastMonth: -1 };

function getComparisonKey(differenceCents: number): 'more' | 'less' | 'same' {
  if (differenceCents === 0) return 'same';
  return differenceCents > 0 ? 'more' : 'less';
}

function describeMonth(
  { month, currency, profitCents, totalCents, saleCount }: MonthSummary,
  { today, t, formatDate, formatAmount }: ReplyContext,
): string {
  return t(month === getMonthRange(today).from ? 'thisMonth' : 'lastMonth', {
    month: formatDate(month, 'month'),
    amount: formatAmount(profitCents, currency),
    total: formatAmount(totalCents, currency),
    count: saleCount,
  });
}

export function buildSalesReply(context: ReplyContext): Reply {
  const { period = 'thisMonth', today, months, t, formatDate, formatAmount } = context;
  const month = getMonthRange(today, MONTH_OFFSETS[period]).from;
  const previousMonth = getMonthRange(month, -1).from;
  const summaries = months.filter((summary) => summary.month === month);
  const previousSummaries = months.filter((summary) => summary.month === previousMonth);
  if (summaries.length === 0) {
    return {
      sentences: [
        t('noMonthSales', { month: formatDate(month, 'month') }),
        ...previousSummaries.map((summary) => describeMonth(summary, context)),
      ],
    };
  }

  const sentences = summaries.flatMap((summary) => {
    const previous = previousSummaries.find(({ currency }) => currency === summary.currency);
    if (!previous) return describeMonth(summary, context);
    const differenceCents = summary.profitCents - previous.profitCents;
    return [
      describeMonth(summary, context),
      t(getComparisonKey(differenceCents), {
        month: formatDate(previousMonth, 'month'),
        amount: formatAmount(Math.abs(differenceCents), summary.currency),
      }),
    ];
  });
  return { sentences };
}

export function buildBestProductReply({
  period,
  today,
  months,
  t,
  formatDate,
  formatAmount,
}: ReplyContext): Reply {
  const month = period && getMonthRange(today, MONTH_OFFSETS[period]).from;
  const summaries = months.filter((summary) => month === undefined || summary.month === month);

  const sentences = currencySchema.options.flatMap((currency) => {
    const monthlyTotals = summaries.flatMap((summary) =>
      summary.currency === currency ? summary.products : [],
    );
    const products = Object.values(groupBy(monthlyTotals, (totals) => totals.productId)).map((totals) => ({
      name: totals.at(-1)?.productName ?? '',
      profitCents: sumBy(totals, ({ profitCents }) => profitCents),
    }));
    const best = maxBy(products, (product) => product.profitCents);
    if (!best) return [];

    const values = { name: best.name, amount: formatAmount(best.profitCents, currency) };
    return month === undefined
      ? t('bestOverall', values)
      : t('bestInMonth', { ...values, month: formatDate(month, 'month') });
  });
  return { sentences: sentences.length > 0 ? sentences : [t('noSales')] };
}
