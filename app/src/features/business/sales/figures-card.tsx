import type { Sale } from '@triada/domain/business/records';
import { CURRENCY_COUNTRIES, getSaleTotals } from '@triada/domain/business/sale-figures';
import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { AmountRow } from '../amount-row';
import { useAmountFormat } from '../use-amount-format';
import { saleStrings } from './strings';

/** Returns undefined unless all of `values` are equal. */
function findCommonValue(values: number[]): number | undefined {
  return uniq(values).length === 1 ? values[0] : undefined;
}

/** Derives a sale's profit from its total, tax and cost. */
export function FiguresCard({ lines, currency }: Pick<Sale, 'lines' | 'currency'>): ReactNode {
  const t = useStrings(saleStrings);
  const formatAmount = useAmountFormat();
  const { totalCents, taxCents, costCents, profitCents } = getSaleTotals({ lines, currency });
  const country = CURRENCY_COUNTRIES[currency];
  const taxPct = findCommonValue(lines.map((line) => line.taxPct));
  const discountPct = findCommonValue(lines.map((line) => line.discountPct));
  const taxName = t(`tax.${country}`);
  const tone = profitCents < 0 ? 'danger' : 'money';

  return (
    <Card tone={tone}>
      {totalCents !== lines[0]?.priceChargedCents && (
        <AmountRow
          label={t(country === 'US' && taxCents > 0 ? 'totalWithTax' : 'total')}
          amount={formatAmount(totalCents, currency)}
        />
      )}
      {taxPct !== 0 && (
        <AmountRow
          label={taxPct === undefined ? taxName : `${taxName} ${taxPct}%`}
          amount={formatAmount(-taxCents, currency)}
        />
      )}
      <AmountRow
        label={discountPct === undefined ? t('cost') : t('costWithDiscount', { discountPct })}
        amount={formatAmount(-costCents, currency)}
      />
      <Row accessible wrap justify="space-between" aria-live="polite">
        <Text variant="strong" color={tone}>
          {t(profitCents < 0 ? 'loss' : 'profit')}
        </Text>
        <Text variant="title" color={tone}>
          {formatAmount(profitCents, currency)}
        </Text>
      </Row>
    </Card>
  );
}
