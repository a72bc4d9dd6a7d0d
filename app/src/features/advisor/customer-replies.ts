import { getLastSaleDate } from '@triada/domain/advisor/customer-stats';
import { isClientInactive } from '@triada/domain/business/alerts';
import { listOwedBalances } from '@triada/domain/business/customers';
import { currencySchema } from '@triada/domain/profile/country';
import { maxBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Reply, ReplyContext } from './reply';

export function buildDebtsReply({ customers, t, formatAmount }: ReplyContext): Reply {
  const debts = customers.flatMap((customer) =>
    listOwedBalances(customer).map((balance) => ({ customer, ...balance })),
  );
  if (debts.length === 0) return { sentences: [t('noDebts')] };

  const sentences = currencySchema.options.flatMap((currency) => {
    const currencyDebts = debts.filter((debt) => debt.currency === currency);
    const amount = formatAmount(
      sumBy(currencyDebts, (debt) => debt.owedCents),
      currency,
    );
    return currencyDebts.length === 0 ? [] : t('debts', { count: currencyDebts.length, amount });
  });
  const rows = orderBy(debts, ['owedCents'], ['desc']).map(({ customer, owedCents, currency }) => ({
    customer,
    value: formatAmount(owedCents, currency),
  }));
  return { sentences, rows };
}

export function buildRepurchasesReply({ alerts, t, formatDate }: ReplyContext): Reply {
  const rows = alerts
    .filter((alert) => alert.kind === 'repurchase')
    .map(({ customer, supply }) => ({
      customer,
      detail: supply.lastLine.productName,
      value: formatDate(supply.runOutDate, 'short'),
    }));
  return {
    sentences: [rows.length === 0 ? t('noRepurchases') : t('repurchases', { count: rows.length })],
    rows,
  };
}

export function buildInactiveReply({ customers, t }: ReplyContext): Reply {
  const rows = customers.flatMap((customer) =>
    customer.client && isClientInactive(customer.client)
      ? { customer, value: t('dayCount', { days: customer.client.daysSinceLastOpen }) }
      : [],
  );
  return { sentences: [rows.length === 0 ? t('noInactive') : t('inactive', { count: rows.length })], rows };
}

export function buildBestCustomerReply({ customers, t, formatAmount }: ReplyContext): Reply {
  const allTotals = customers.flatMap((customer) =>
    customer.totals.map((totals) => ({ customer, ...totals })),
  );
  if (allTotals.length === 0) return { sentences: [t('noSales')] };

  const bestTotals = currencySchema.options.flatMap((currency) => {
    const currencyTotals = allTotals.filter((totals) => totals.currency === currency);
    return maxBy(currencyTotals, (totals) => totals.profitCents) ?? [];
  });
  return {
    sentences: bestTotals.map(({ customer, profitCents, currency }) =>
      t('bestOverall', { name: customer.name, amount: formatAmount(profitCents, currency) }),
    ),
    rows: bestTotals.map(({ customer }) => ({ customer })),
  };
}

export function buildCustomerReply({ mentionedCustomers, t, formatAmount, formatDate }: ReplyContext): Reply {
  const [customer] = mentionedCustomers;
  const rows = mentionedCustomers.map((mentionedCustomer) => ({ customer: mentionedCustomer }));
  if (!customer) return { sentences: [t('unknown')] };
  if (rows.length > 1) return { sentences: [t('severalCustomers')], rows };

  const { name } = customer;
  const sentences = listOwedBalances(customer).map(({ owedCents, currency }) =>
    t('owes', { name, amount: formatAmount(owedCents, currency) }),
  );
  if (sentences.length === 0) sentences.push(t('owesNothing', { name }));

  const lastSaleDate = getLastSaleDate(customer);
  if (lastSaleDate === undefined) return { sentences, rows };
  const supplySentences = customer.supplies
    .filter(({ soldOn }) => soldOn === lastSaleDate)
    .map(({ lastLine, runOutDate }) =>
      t('supply', { product: lastLine.productName, date: formatDate(runOutDate, 'withYear') }),
    );
  return {
    sentences: [
      ...sentences,
      t('lastPurchase', { date: formatDate(lastSaleDate, 'withYear') }),
      ...supplySentences,
    ],
    rows,
  };
}
