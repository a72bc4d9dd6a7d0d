import type { CustomerLedger } from '@triada/domain/business/balances';
import type { CustomerCard, Payment, Sale } from '@triada/domain/business/records';
import type { Currency } from '@triada/domain/profile/country';
import { getMonthRange } from '@triada/domain/time/calendar';
import { selectJsonRows } from '../../db/local-database';
import type { SqlConnection } from '../../ports/sql-databases';

type SqlReader = Pick<SqlConnection, 'selectRows'>;

function listEntries<Entry>(
  reader: SqlReader,
  type: 'sale' | 'payment',
  cardIds: string[],
): Promise<Entry[]> {
  // SQLite uses a partial index only if the query repeats its condition.
  return selectJsonRows(
    reader,
    `select data as json from records indexed by records_by_customer
    where type in ('sale', 'payment') and type = ? and data ->> 'customerId' in (select value from json_each(?))`,
    [type, JSON.stringify(cardIds)],
  );
}

/** Loads the ledger of each of `customerIds`, none of which may be the id of a joined card. */
export async function loadLedgers(
  reader: SqlReader,
  customerIds: string[],
): Promise<Map<string, CustomerLedger>> {
  const ledgersById = new Map<string, CustomerLedger>(
    customerIds.map((id) => [id, { cards: [], sales: [], payments: [] }]),
  );
  const cards = await selectJsonRows<CustomerCard>(
    reader,
    `select data as json from records indexed by cards_by_customer
    where type = 'customer' and coalesce(data ->> 'joinedToId', id) in (select value from json_each(?))`,
    [JSON.stringify(customerIds)],
  );
  const joinTargets = new Map(cards.map((card) => [card.id, card.joinedToId]));
  const getLedger = (cardId: string): CustomerLedger | undefined =>
    ledgersById.get(joinTargets.get(cardId) ?? cardId);

  const cardIds = [...customerIds, ...joinTargets.keys()];
  const sales = await listEntries<Sale>(reader, 'sale', cardIds);
  const payments = await listEntries<Payment>(reader, 'payment', cardIds);
  for (const card of cards) getLedger(card.id)?.cards.push(card);
  for (const sale of sales) getLedger(sale.customerId)?.sales.push(sale);
  for (const payment of payments) getLedger(payment.customerId)?.payments.push(payment);
  return ledgersById;
}

/** Maps each of `cardIds` to the id of the card that it was joined to, or to itself. */
export function resolveCardIds(reader: SqlReader, cardIds: string[]): Promise<string[]> {
  return selectJsonRows(
    reader,
    `select distinct json_quote(coalesce(cards.data ->> 'joinedToId', ids.value)) as json
    from json_each(?) as ids left join records as cards on cards.type = 'customer' and cards.id = ids.value`,
    [JSON.stringify(cardIds)],
  );
}

export interface MonthSalesFilter {
  /** Any date in the month. */
  month: string;
  currency?: Currency;
  limit?: number;
}

/** Newest first. */
export function listMonthSales(
  reader: SqlReader,
  { month, currency, limit }: MonthSalesFilter,
): Promise<Sale[]> {
  const { from, to } = getMonthRange(month);
  return selectJsonRows(
    reader,
    `select data as json from records
    where type = 'sale' and date between ? and ? and coalesce(data ->> 'currency' = ?, true)
    order by date desc, data ->> 'recordedAt' desc limit ?`,
    [from, to, currency ?? null, limit ?? -1],
  );
}
