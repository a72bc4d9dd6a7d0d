import { getPaidLaterCents, getUnpaidCents } from '@triada/domain/business/balances';
import type { Customer } from '@triada/domain/business/customers';
import type { Sale } from '@triada/domain/business/records';
import { getSaleTotals } from '@triada/domain/business/sale-figures';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/formatters';
import { useStrings } from '../../../i18n/strings';
import { DeleteRecordButton } from '../../../sync/delete-record-button';
import { RecordRoute } from '../../../sync/record-route';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { AmountRow } from '../amount-row';
import { customerStrings } from '../customers/strings';
import { openCustomer, openNewPayment } from '../navigation';
import { productStrings } from '../products/strings';
import { useCanEditBusiness, useCustomerDirectory } from '../queries';
import { useAmountFormat } from '../use-amount-format';
import { FiguresCard } from './figures-card';
import { describeLines } from './sale-row';
import { saleStrings } from './strings';

function PaymentCard({ sale, customer }: { sale: Sale; customer: Customer }): ReactNode {
  const t = useStrings(saleStrings);
  const tCustomers = useStrings(customerStrings);
  const formatAmount = useAmountFormat();
  const canEdit = useCanEditBusiness();
  const { totalCents } = getSaleTotals(sale);
  const { currency, downPaymentCents = totalCents } = sale;
  const unpaidCents = getUnpaidCents(customer.balances, sale.id);
  const paidLaterCents = getPaidLaterCents(customer.balances, sale);

  return (
    <Card tone={unpaidCents > 0 ? 'streak' : undefined}>
      <AmountRow label={t('paidAtSale')} amount={formatAmount(downPaymentCents, currency)} />
      {paidLaterCents > 0 && (
        <AmountRow label={t('paidLater')} amount={formatAmount(paidLaterCents, currency)} />
      )}
      <AmountRow label={t('unpaid')} amount={formatAmount(unpaidCents, currency)} />
      {unpaidCents > 0 && canEdit && (
        <Button
          variant="secondary"
          icon={HandCoins}
          label={tCustomers('recordPayment')}
          onPress={() => openNewPayment(customer.id)}
        />
      )}
    </Card>
  );
}

function SaleDetails({ sale }: { sale: Sale }): ReactNode {
  const t = useStrings(saleStrings);
  const tProducts = useStrings(productStrings);
  const { formatDate, formatMoney } = useFormatters();
  const customer = useCustomerDirectory()?.customersByCardId.get(sale.customerId);
  const canEdit = useCanEditBusiness();
  if (!customer) return null;

  const deleteButton = <DeleteRecordButton type="sale" id={sale.id} name={t('thisSale')} />;
  return (
    <Screen
      header={<Header title={t('sale')} trailing={canEdit && deleteButton} />}
      footer={
        canEdit && (
          <Button label={t('editSale')} onPress={() => router.navigate(`/business/sales/${sale.id}/edit`)} />
        )
      }
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={formatDate(sale.date, 'withYear')}
          onPress={() => openCustomer(customer.id)}
        />
      </ListCard>
      <ListCard>
        {sale.lines.map((line, index) => (
          <ListRow
            key={index}
            title={describeLines({ lines: [line] })}
            subtitle={tProducts('summary', {
              price: formatMoney(line.listPriceCents),
              count: line.daysSupply,
            })}
            value={formatMoney(line.priceChargedCents)}
          />
        ))}
      </ListCard>
      <FiguresCard lines={sale.lines} currency={sale.currency} />
      <PaymentCard sale={sale} customer={customer} />
    </Screen>
  );
}

export function SaleScreen(): ReactNode {
  const t = useStrings(saleStrings);
  return <RecordRoute type="sale" title={t('sale')} renderScreen={(sale) => <SaleDetails sale={sale} />} />;
}
