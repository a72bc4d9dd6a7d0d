import { sumUnpaidSales, type Balance } from '@triada/domain/business/balances';
import { CURRENCY_COUNTRIES } from '@triada/domain/business/sale-figures';
import type { MonthSummary } from '@triada/domain/business/sales-summary';
import type { Currency } from '@triada/domain/profile/country';
import { getMonthRange } from '@triada/domain/time/calendar';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { IconButton } from '../../../ui/button';
import { Card, Divider, ListCard } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { AmountRow } from '../amount-row';
import { useAmountFormat } from '../use-amount-format';
import { ProfitChart } from './profit-chart';
import { saleStrings } from './strings';

const BEST_PRODUCT_COUNT = 3;

interface OwedCardProps {
  currency: Currency;
  /** What each debtor owes in `currency`. */
  balances: Balance[];
}

interface MonthCardProps extends OwedCardProps {
  /** In `currency`, oldest first. */
  summaries: MonthSummary[];
  month: string;
  lastMonth: string;
  onSelectMonth: (month: string) => void;
}

export function MonthCard({
  currency,
  balances,
  summaries,
  month,
  lastMonth,
  onSelectMonth,
}: MonthCardProps): ReactNode {
  const t = useStrings(saleStrings);
  const { formatDate } = useFormatters();
  const formatAmount = useAmountFormat();
  const {
    saleCount = 0,
    totalCents = 0,
    taxCents = 0,
    profitCents = 0,
  } = summaries.find((summary) => summary.month === month) ?? {};

  return (
    <Card>
      <Row gap={0}>
        <Column fill accessible gap={0}>
          <Text variant="caption">{t('profitOfMonth', { month: formatDate(month, 'monthAndYear') })}</Text>
          <Text variant="title" color={profitCents < 0 ? 'danger' : 'money'}>
            {formatAmount(profitCents, currency)}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={month <= (summaries[0]?.month ?? month)}
          onPress={() => onSelectMonth(getMonthRange(month, -1).from)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          disabled={month >= lastMonth}
          onPress={() => onSelectMonth(getMonthRange(month, 1).from)}
        />
      </Row>
      <ProfitChart
        summaries={summaries}
        selectedMonth={month}
        lastMonth={lastMonth}
        onSelect={onSelectMonth}
      />
      <Divider />
      <AmountRow label={t('saleCount', { count: saleCount })} amount={formatAmount(totalCents, currency)} />
      <AmountRow label={t(`tax.${CURRENCY_COUNTRIES[currency]}`)} amount={formatAmount(taxCents, currency)} />
      <AmountRow
        label={t('monthOwed')}
        amount={formatAmount(sumUnpaidSales(balances, getMonthRange(month)), currency)}
      />
    </Card>
  );
}

export function OwedCard({ currency, balances }: OwedCardProps): ReactNode {
  const t = useStrings(saleStrings);
  const formatAmount = useAmountFormat();
  if (balances.length === 0) return null;

  const owedCents = sumBy(balances, (balance) => balance.owedCents);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={HandCoins} tone="streak" size={40} />}
        title={t('totalOwed')}
        subtitle={t('debtorCount', { count: balances.length })}
        value={formatAmount(owedCents, currency)}
        onPress={() => router.setParams({ view: 'clients', filter: 'owes' })}
      />
    </ListCard>
  );
}

export function BestProducts({ summary }: { summary: MonthSummary }): ReactNode {
  const t = useStrings(saleStrings);
  const formatAmount = useAmountFormat();
  return (
    <>
      <SectionHeader title={t('bestProducts')} />
      <ListCard>
        {summary.products.slice(0, BEST_PRODUCT_COUNT).map(({ productId, productName, qty, profitCents }) => (
          <ListRow
            key={productId}
            title={productName}
            subtitle={t('unitsSold', { count: qty })}
            trailing={
              <Text variant="strong" color={profitCents < 0 ? 'danger' : 'money'}>
                {formatAmount(profitCents, summary.currency)}
              </Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
