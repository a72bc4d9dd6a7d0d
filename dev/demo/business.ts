import { createApiClient } from '@triada/app/api/api-client';
import type { Credentials } from '@triada/domain/accounts/endpoints';
import { getClientCardId } from '@triada/domain/business/customers';
import { BUSINESS_SETTINGS_ID, type CustomerCard, type Sale } from '@triada/domain/business/records';
import { getSaleTotals } from '@triada/domain/business/sale-figures';
import { buildSaleLine } from '@triada/domain/business/sale-lines';
import type { ClientStatus } from '@triada/domain/invites/client-status';
import { listClientsEndpoint } from '@triada/domain/invites/endpoints';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import { addDays, getLocalDate } from '@triada/domain/time/calendar';
import { range, uniq } from 'es-toolkit';
import { uploadChanges } from '../devices/headless-device';
import { SeededRandom } from '../random';
import { DEMO_PRODUCTS, DEMO_SETTINGS, getCustomerName, getCustomerPhone } from './business-catalog';
import { PERSONAS } from './personas';

const CUSTOMER_COUNT = 60;
const DAYS_UNTIL_PAYMENT = 15;

export function buildCatalogChanges(): Change[] {
  return [
    buildCreate('businessSettings', BUSINESS_SETTINGS_ID, DEMO_SETTINGS),
    ...DEMO_PRODUCTS.map(({ id, ...product }) => buildCreate('product', id, product)),
  ];
}

/** Builds `sale`, and the payment that settles it unless that would be after `today`. */
export function buildSaleChanges({ id, ...sale }: Sale, today: string): Change[] {
  const { customerId, currency, downPaymentCents } = sale;
  const date = addDays(sale.date, DAYS_UNTIL_PAYMENT);
  if (downPaymentCents === undefined || date > today) return [buildCreate('sale', id, sale)];

  const amountCents = getSaleTotals(sale).totalCents - downPaymentCents;
  return [
    buildCreate('sale', id, sale),
    buildCreate('payment', id, { customerId, date, currency, amountCents }),
  ];
}

/** A customer buys the same one or two products about once a month. */
function buildPurchaseChanges(customerId: string, today: string, random: SeededRandom): Change[] {
  const products = uniq(range(random.nextInteger(1, 2)).map(() => random.pickItem(DEMO_PRODUCTS)));
  const lastSaleDate = addDays(today, -random.nextInteger(0, 32));

  return range(random.nextInteger(1, 7)).flatMap((monthsAgo) => {
    const date = addDays(lastSaleDate, -monthsAgo * random.nextInteger(29, 33));
    const sale: Sale = {
      id: `${customerId}-${monthsAgo}`,
      customerId,
      date,
      recordedAt: `${date}T12:00:00.000Z`,
      currency: 'MXN',
      lines: products.map((product) => buildSaleLine(product, DEMO_SETTINGS)),
      downPaymentCents: random.nextBoolean(0.35) ? random.pickItem([0, 20_000, 30_000]) : undefined,
    };
    return buildSaleChanges(sale, today);
  });
}

export async function fetchClients(apiUrl: string, ambassador: Credentials): Promise<ClientStatus[]> {
  const api = createApiClient({ ...ambassador, apiConnection: { apiUrl, fetch } });
  return (await api.callEndpoint(listClientsEndpoint, {})).clients;
}

/** Gives the ambassador a catalog, customers and months of sales. Call it after her clients have linked. */
export async function seedBusiness(apiUrl: string, ambassador: Credentials): Promise<void> {
  const clients = await fetchClients(apiUrl, ambassador);
  const today = getLocalDate(new Date(), PERSONAS.ambassador.profile.timeZone);
  const random = new SeededRandom(CUSTOMER_COUNT);
  const openingBalance = { date: addDays(today, -200), amountCents: 45_000, currency: 'MXN' } as const;

  const cards = range(CUSTOMER_COUNT).map((index): CustomerCard => {
    const client = clients[index];
    const phone = getCustomerPhone(index);
    if (client) return { id: getClientCardId(client.id), name: client.name, phone };
    return {
      id: `customer-${index}`,
      name: getCustomerName(index),
      phone,
      ...(index % 25 === 0 && { openingBalance }),
    };
  });
  await uploadChanges(apiUrl, ambassador, [
    ...buildCatalogChanges(),
    ...cards.flatMap(({ id, ...card }) => [
      buildCreate('customer', id, card),
      ...buildPurchaseChanges(id, today, random),
    ]),
  ]);
}
