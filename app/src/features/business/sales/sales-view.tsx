import { listReceivables } from '@triada/domain/business/customers';
import type { MonthSummary } from '@triada/domain/business/sales-summary';
import { currencySchema, type Currency } from '@triada/domain/profile/country';
import { getMonthRange } from '@triada/domain/time/calendar';
import { uniq } from 'es-toolkit/array';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useDayLabel } from '../../../i18n/use-day-label';
import { useToday } from '../../../time/clock';
import { Button } from '../../../ui/button';
import { CardSegment } from '../../../ui/card';
import { ListScreen, Screen } from '../../../ui/screen';
import { SectionHeader } from '../../../ui/section-header';
import { SegmentedControl } from '../../../ui/segmented-control';
import { EmptyState, LoadingState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { BusinessNotice } from '../business-notice';
import { customerStrings } from '../customers/strings';
import { ListHeader } from '../list-header';
import { openNewSale } from '../navigation';
import {
  useCanEditBusiness,
  useCustomerDirectory,
  useMonthSummaries,
  type CustomerDirectory,
} from '../queries';
import { businessStrings } from '../strings';
import { BestProducts, MonthCard, OwedCard } from './month-cards';
import { describeLines, SaleRow } from './sale-row';
import { saleStrings } from './strings';
import { useMonthSales } from './use-month-sales';

function NewSaleButton(): ReactNode {
  const t = useStrings(businessStrings);
  return <Button label={t('newSale')} onPress={() => openNewSale()} />;
}

interface SaleListProps {
  directory: CustomerDirectory;
  month: string;
  currency: Currency;
  /** Rendered above the sales. */
  overview: ReactElement;
}

function SaleList({ directory, month, currency, overview }: SaleListProps): ReactNode {
  const getDayLabel = useDayLabel();
  const { sales = [], loadMore } = useMonthSales(month, currency);

  return (
    <ListScreen
      footer={useCanEditBusiness() && <NewSaleButton />}
      data={sales}
      keyExtractor={(sale) => sale.id}
      onEndReached={loadMore}
      ListHeaderComponent={overview}
      renderItem={({ item: sale, index }) => {
        const customer = directory.customersByCardId.get(sale.customerId);
        const subtitle = `${getDayLabel(sale.date)} · ${describeLines(sale)}`;
        return (
          <CardSegment isFirst={index === 0} isLast={index === sales.length - 1}>
            <SaleRow sale={sale} customer={customer} title={customer?.name ?? ''} subtitle={subtitle} />
          </CardSegment>
        );
      }}
    />
  );
}

interface MonthlySalesProps {
  directory: CustomerDirectory;
  allSummaries: MonthSummary[];
  latestSummary: MonthSummary;
}

function MonthlySales({ directory, allSummaries, latestSummary }: MonthlySalesProps): ReactNode {
  const t = useStrings(saleStrings);
  const tCustomers = useStrings(customerStrings);
  const currentMonth = getMonthRange(useToday()).from;
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const [selectedCurrency, setSelectedCurrency] = useState<Currency>();

  const currencies = uniq(allSummaries.map((summary) => summary.currency));
  const currency = currencies.find((value) => value === selectedCurrency) ?? latestSummary.currency;
  const month = selectedMonth ?? currentMonth;
  const summaries = allSummaries.filter((summary) => summary.currency === currency);
  const monthSummary = summaries.find((summary) => summary.month === month);
  const balances = listReceivables(directory.customers, currency);

  const overview = (
    <ListHeader>
      <BusinessNotice />
      {currencies.length > 1 && (
        <SegmentedControl
          label={tCustomers('currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setSelectedCurrency}
        />
      )}
      <MonthCard
        currency={currency}
        balances={balances}
        summaries={summaries}
        month={month}
        lastMonth={latestSummary.month > currentMonth ? latestSummary.month : currentMonth}
        onSelectMonth={setSelectedMonth}
      />
      <OwedCard currency={currency} balances={balances} />
      {monthSummary && <BestProducts summary={monthSummary} />}
      <SectionHeader title={t('monthSales')} />
      {!monthSummary && <Text color="muted">{t('noMonthSales')}</Text>}
    </ListHeader>
  );

  return <SaleList directory={directory} month={month} currency={currency} overview={overview} />;
}

export function SalesView(): ReactNode {
  const t = useStrings(saleStrings);
  const directory = useCustomerDirectory();
  const summaries = useMonthSummaries();
  const canEdit = useCanEditBusiness();
  if (!directory || !summaries) return <LoadingState />;

  const latestSummary = summaries.at(-1);
  if (latestSummary) {
    return <MonthlySales directory={directory} allSummaries={summaries} latestSummary={latestSummary} />;
  }
  return (
    <Screen footer={canEdit && <NewSaleButton />}>
      <BusinessNotice />
      {currencySchema.options.map((currency) => (
        <OwedCard
          key={currency}
          currency={currency}
          balances={listReceivables(directory.customers, currency)}
        />
      ))}
      <EmptyState icon={ReceiptText} tone="money" title={t('emptyTitle')} message={t('emptyMessage')} />
    </Screen>
  );
}
