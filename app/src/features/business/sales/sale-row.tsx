import { getUnpaidCents } from '@triada/domain/business/balances';
import type { Customer } from '@triada/domain/business/customers';
import type { Sale } from '@triada/domain/business/records';
import { getSaleTotals } from '@triada/domain/business/sale-figures';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { customerStrings } from '../customers/strings';
import { useAmountFormat } from '../use-amount-format';
import { saleStrings } from './strings';

export function describeLines({ lines }: Pick<Sale, 'lines'>): string {
  return lines.map(({ qty, productName }) => (qty > 1 ? `${qty} × ${productName}` : productName)).join(', ');
}

interface SaleRowProps {
  sale: Sale;
  customer: Customer | undefined;
  title: string;
  subtitle: string;
}

export function SaleRow({ sale, customer, title, subtitle }: SaleRowProps): ReactNode {
  const t = useStrings(saleStrings);
  const tCustomers = useStrings(customerStrings);
  const formatAmount = useAmountFormat();
  const unpaidCents = getUnpaidCents(customer?.balances ?? [], sale.id);

  return (
    <Touchable onPress={() => router.navigate(`/business/sales/${sale.id}`)} style={{ paddingVertical: 12 }}>
      <Row align="flex-start">
        <Column fill gap={0}>
          <Text>{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </Column>
        <Column gap={0} align="flex-end">
          <Text variant="strong">{formatAmount(getSaleTotals(sale).totalCents, sale.currency)}</Text>
          {unpaidCents > 0 ? (
            <Text variant="label" color="streak">
              {tCustomers('owes', { amount: formatAmount(unpaidCents, sale.currency) })}
            </Text>
          ) : (
            <Text variant="caption">{t('paymentKind.paid')}</Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
