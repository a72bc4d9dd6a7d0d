import { listReceivables } from '@triada/domain/business/customers';
import type { MonthSummary } from '@triada/domain/business/sales-summary';
import { currencySchema, type Currency } from '@triada/domain/profile/country';
import { getMonthRange } from '@triada/domain/time/calendar';
import { uniq } from 'es-toolkit/array';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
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

interface SalesListProps {
  header: ReactNode;
  footer: ReactNode;
  directory: CustomerDirectory;
  allSummaries: MonthSummary[];
  latestSummary: MonthSummary;
}

function SalesList({ directory, allSummaries, latestSummary, ...screenProps }: SalesListProps): ReactNode {
  const t = useStrings(saleStrings);
  const tCustomers = useStrings(customerStrings);
  const getDayLabel = useDayLabel();
  const currentMonth = getMonthRange(useToday()).from;
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const [selectedCurrency, setSelectedCurrency] = useState<Currency>();

  const currencies = uniq(allSummaries.map((summary) => summary.currency));
  const currency = currencies.find((value) => value === selectedCurrency) ?? latestSummary.currency;
  const month = selectedMonth ?? currentMonth;
  const summaries = allSummaries.filter((summary) => summary.currency === currency);
  const monthSummary = summaries.find((summary) => summary.month === month);
  const balances = listReceivables(directory.customers, currency);
  const { sales = [], loadMore } = useMonthSales(month, currency);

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

  return (
    <ListScreen
      {...screenProps}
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

export function SalesView({ header }: { header: ReactNode }): ReactNode {
  const t = useStrings(saleStrings);
  const tBusiness = useStrings(businessStrings);
  const directory = useCustomerDirectory();
  const summaries = useMonthSummaries();
  const latestSummary = summaries?.at(-1);
  const footer = useCanEditBusiness() && (
    <Button label={tBusiness('newSale')} onPress={() => openNewSale()} />
  );

  if (!directory || !summaries) {
    return (
      <Screen header={header} footer={footer}>
        <LoadingState />
      </Screen>
    );
  }
  if (latestSummary) {
    return (
      <SalesList
        header={header}
        footer={footer}
        directory={directory}
        allSummaries={summaries}
        latestSummary={latestSummary}
      />
    );
  }
  return (
    <Screen header={header} footer={footer}>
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
