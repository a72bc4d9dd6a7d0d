import { summarizeCustomer, type CustomerSummary } from '@triada/domain/business/customers';
import { summarizeSales, type MonthSummary, type SalesSummary } from '@triada/domain/business/sales-summary';
import { selectJsonRows, type LocalDatabase } from '../../db/local-database';
import type { SqlConnection } from '../../ports/sql-databases';
import { listMonthSales, loadLedgers, resolveCardIds } from './ledger-store';

/** One kind of row in `business_summaries`. A change to `Summary` needs a migration that nulls those rows. */
interface SummaryScope<Summary> {
  name: string;
  /** Stale keys per transaction. Other queries and rendering run between transactions. */
  batchSize: number;
  /** Returns the entries that replace those of `staleKeys`. */
  computeEntries: (connection: SqlConnection, staleKeys: string[]) => Promise<[string, Summary][]>;
}

const CUSTOMER_SCOPE: SummaryScope<CustomerSummary> = {
  name: 'customer',
  batchSize: 25,
  async computeEntries(connection, cardIds) {
    const ledgersById = await loadLedgers(connection, await resolveCardIds(connection, cardIds));
    return [...ledgersById]
      .filter(([, { cards, sales, payments }]) => cards.length + sales.length + payments.length > 0)
      .map(([customerId, ledger]) => [customerId, summarizeCustomer(ledger)]);
  },
};

const MONTH_SCOPE: SummaryScope<SalesSummary[]> = {
  name: 'month',
  batchSize: 2,
  async computeEntries(connection, months) {
    const entries: [string, SalesSummary[]][] = [];
    for (const month of months)
      entries.push([month, summarizeSales(await listMonthSales(connection, { month }))]);
    return entries;
  },
};

/** Recomputes one batch of stale summaries. Returns false if there were none. */
async function refreshBatch<Summary>(
  connection: SqlConnection,
  scope: SummaryScope<Summary>,
): Promise<boolean> {
  const staleKeys = await selectJsonRows<string>(
    connection,
    'select json_quote(key) as json from business_summaries where scope = ? and summary is null limit ?',
    [scope.name, scope.batchSize],
  );
  if (staleKeys.length === 0) return false;

  const entries = await scope.computeEntries(connection, staleKeys);
  await connection.executeStatement(
    'delete from business_summaries where scope = ? and key in (select value from json_each(?))',
    [scope.name, JSON.stringify(staleKeys)],
  );
  await connection.executeStatement(
    'replace into business_summaries select ?, value ->> 0, value -> 1 from json_each(?)',
    [scope.name, JSON.stringify(entries)],
  );
  return true;
}

async function loadEntries<Summary>(
  database: LocalDatabase,
  scope: SummaryScope<Summary>,
): Promise<[string, Summary][]> {
  for (;;) {
    // The read shares a transaction with the check, so that no write can invalidate a row between them.
    const entries = await database.runTransaction(async (connection) => {
      if (await refreshBatch(connection, scope)) return null;
      return selectJsonRows<[string, Summary]>(
        connection,
        'select json_array(key, json(summary)) as json from business_summaries where scope = ? order by key',
        [scope.name],
      );
    });
    if (entries) return entries;
  }
}

export async function loadCustomerSummaries(database: LocalDatabase): Promise<Map<string, CustomerSummary>> {
  return new Map(await loadEntries(database, CUSTOMER_SCOPE));
}

/** Returns one summary for each month and currency that has sales, oldest first. */
export async function loadMonthSummaries(database: LocalDatabase): Promise<MonthSummary[]> {
  const entries = await loadEntries(database, MONTH_SCOPE);
  return entries.flatMap(([month, summaries]) => summaries.map((summary) => ({ ...summary, month })));
}

/** Recomputes every stale summary ahead of time, so that the next screen doesn't have to. */
export async function refreshSummaries(database: LocalDatabase): Promise<void> {
  for (const scope of [CUSTOMER_SCOPE, MONTH_SCOPE]) {
    let hasStaleKeys = true;
    while (hasStaleKeys) {
      hasStaleKeys = await database.runTransaction((connection) => refreshBatch<unknown>(connection, scope));
    }
  }
}
