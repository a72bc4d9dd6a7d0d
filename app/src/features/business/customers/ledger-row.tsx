import type { CustomerLedger, Debt } from '@triada/domain/business/balances';
import type { Customer } from '@triada/domain/business/customers';
import type { Payment, Sale } from '@triada/domain/business/records';
import { sortSales } from '@triada/domain/business/sales-summary';
import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useDayLabel } from '../../../i18n/use-day-label';
import { DeleteRecordButton } from '../../../sync/delete-record-button';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useCanEditBusiness } from '../queries';
import { describeLines, SaleRow } from '../sales/sale-row';
import { useAmountFormat } from '../use-amount-format';
import { customerStrings } from './strings';

type LedgerEntry =
  (Sale & { kind: 'sale' }) | (Payment & { kind: 'payment' }) | (Debt & { kind: 'openingEntry'; id: string });

/** Newest first, with opening balances last. */
export function listLedgerEntries({ cards, sales, payments }: CustomerLedger): LedgerEntry[] {
  const openingEntries = cards.flatMap(({ id, openingBalance }): LedgerEntry[] =>
    openingBalance ? [{ ...openingBalance, id, kind: 'openingEntry' }] : [],
  );
  const datedEntries = [
    ...sortSales(sales).map((sale): LedgerEntry => ({ ...sale, kind: 'sale' })),
    ...payments.map((payment): LedgerEntry => ({ ...payment, kind: 'payment' })),
  ];
  return [...openingEntries, ...sortBy(datedEntries, ['date'])].reverse();
}

export function LedgerRow({ entry, customer }: { entry: LedgerEntry; customer: Customer }): ReactNode {
  const t = useStrings(customerStrings);
  const dayLabel = useDayLabel()(entry.date);
  const formatAmount = useAmountFormat();
  const canEdit = useCanEditBusiness();
  if (entry.kind === 'sale')
    return <SaleRow sale={entry} customer={customer} title={describeLines(entry)} subtitle={dayLabel} />;

  const amount = formatAmount(entry.amountCents, entry.currency);
  const isPayment = entry.kind === 'payment';
  const trailing = (
    <>
      {isPayment && canEdit && (
        <DeleteRecordButton type="payment" id={entry.id} name={t('paymentOf', { amount })} />
      )}
      <Text variant="strong" color={isPayment ? 'money' : 'ink'}>
        {amount}
      </Text>
    </>
  );
  return <ListRow title={t(entry.kind)} subtitle={dayLabel} trailing={trailing} />;
}
