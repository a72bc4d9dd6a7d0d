import { expect, test } from 'vitest';
import { getFormatters } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/strings';
import { answerStrings } from './answer-strings';
import { buildBestProductReply, buildSalesReply } from './sales-replies';

function buildMonth(month, productName, profitCents, currency = 'USD') {
  return {
    month,
    currency,
    profitCents,
    totalCents: profitCents * 3,
    saleCount: 2,
    products: [{ productId: productName, productName, profitCents }],
  };
}

const { formatDate, formatMoney } = getFormatters('en');
const context = {
  today: '2027-01-08',
  months: [
    buildMonth('2026-11-01', 'Tea', 5000),
    buildMonth('2026-12-01', 'Shake', 6000),
    buildMonth('2027-01-01', 'Tea', 2000),
  ],
  t: getTranslator(answerStrings, 'en'),
  formatDate,
  formatAmount: formatMoney,
};

test('last month is compared with the month before it', () => {
  expect(buildSalesReply({ ...context, period: 'lastMonth' }).sentences).toEqual([
    "December's profit was $60.00 USD from 2 sales worth $180.00 USD.",
    "That's $10.00 USD more profit than in all of November.",
  ]);
});

test('a first month is compared with nothing', () => {
  expect(buildSalesReply({ ...context, months: context.months.slice(2) }).sentences).toEqual([
    'So far in January, your profit is $20.00 USD from 2 sales worth $60.00 USD.',
  ]);
});

test('a month with no sales still reports the month before it', () => {
  expect(buildSalesReply({ ...context, months: context.months.slice(0, 2) }).sentences).toEqual([
    'You have no sales in January.',
    "December's profit was $60.00 USD from 2 sales worth $180.00 USD.",
  ]);
});

test('the best product adds up every month', () => {
  expect(buildBestProductReply(context).sentences).toEqual([
    'Over all your sales, Tea has earned you the most: $70.00 USD.',
  ]);
});

test('currencies are never added together', () => {
  const months = [...context.months, buildMonth('2027-01-01', 'Shake', 90_000, 'MXN')];
  expect(buildBestProductReply({ ...context, months, period: 'thisMonth' }).sentences).toEqual([
    'In January, Shake earned you the most: $900.00 MXN.',
    'In January, Tea earned you the most: $20.00 USD.',
  ]);
});
