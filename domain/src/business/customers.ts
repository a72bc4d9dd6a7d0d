import { orderBy } from 'es-toolkit/array';
import { foldText } from '../input/fold-text';
import type { ClientStatus } from '../invites/client-status';
import type { Currency } from '../profile/country';
import { buildEdit, buildPatch } from '../sync/changes';
import type { Change } from '../sync/protocol';
import { listBalances, type Balance, type CustomerLedger } from './balances';
import type { CustomerCard } from './records';
import { sortSales, summarizeSales, type CurrencyTotals } from './sales-summary';
import { listSupplies, type Supply } from './supplies';

const CLIENT_CARD_PREFIX = 'client-';

export interface CustomerSummary {
  balances: Balance[];
  supplies: Supply[];
  /** All-time totals, one for each currency. */
  totals: CurrencyTotals[];
}

/** Someone the seller can sell to: a card, a linked client, or both. */
export interface Customer extends CustomerSummary {
  /** The id of the customer's card, whether or not the card exists yet. */
  id: string;
  name: string;
  /** The folded names and the phone number. */
  searchText: string;
  /** Absent for a linked client whose card the seller has not confirmed. */
  card?: CustomerCard;
  /** The typed cards that were joined to this customer. */
  joinedCards: CustomerCard[];
  /** Absent for a customer who is not a linked client. */
  client?: ClientStatus;
  /** Keeps her out of lists and alerts. Her sales and debts still count. Never true for a linked client. */
  isArchived: boolean;
}

const EMPTY_SUMMARY: CustomerSummary = { balances: [], supplies: [], totals: [] };

/** Every device derives the same id, so that a linked client has at most one card. */
export function getClientCardId(clientId: string): string {
  return `${CLIENT_CARD_PREFIX}${clientId}`;
}

/** True for the card of a current or former client. It is never deleted, because its id can't be reused. */
export function isClientCardId(cardId: string): boolean {
  return cardId.startsWith(CLIENT_CARD_PREFIX);
}

export function summarizeCustomer(ledger: CustomerLedger): CustomerSummary {
  return {
    balances: listBalances(ledger),
    supplies: listSupplies(sortSales(ledger.sales)),
    totals: summarizeSales(ledger.sales).map(({ products, ...totals }) => totals),
  };
}

interface CustomerSources {
  cards: readonly CustomerCard[];
  clients: readonly ClientStatus[];
  summariesById: ReadonlyMap<string, CustomerSummary>;
  /** For a customer whose card was deleted on one device while another recorded a sale. */
  fallbackName: string;
}

/** Lists linked clients by descending days inactive, then the other customers by name. */
export function listCustomers({ cards, clients, summariesById, fallbackName }: CustomerSources): Customer[] {
  const clientsById = new Map(clients.map((client) => [getClientCardId(client.id), client]));
  const cardsById = new Map<string, CustomerCard>();
  const joinedCardsById = new Map<string, CustomerCard[]>();
  for (const card of cards) {
    if (card.joinedToId === undefined) cardsById.set(card.id, card);
    else joinedCardsById.set(card.joinedToId, [...(joinedCardsById.get(card.joinedToId) ?? []), card]);
  }

  const ids = new Set([...clientsById.keys(), ...cardsById.keys(), ...summariesById.keys()]);
  const customers = [...ids].map((id): Customer => {
    const card = cardsById.get(id);
    const client = clientsById.get(id);
    const name = card?.name ?? client?.name ?? fallbackName;
    const searchText = foldText([name, client?.name, card?.phone].join(' '));
    const joinedCards = joinedCardsById.get(id) ?? [];
    const isArchived = card?.isArchived === true && client === undefined;
    return {
      id,
      name,
      searchText,
      card,
      client,
      joinedCards,
      isArchived,
      ...(summariesById.get(id) ?? EMPTY_SUMMARY),
    };
  });
  return orderBy(customers, [({ client }) => client?.daysSinceLastOpen ?? -1, 'searchText'], ['desc', 'asc']);
}

/** Maps each card id, including those of joined cards, to its customer. */
export function indexCustomers(customers: readonly Customer[]): Map<string, Customer> {
  return new Map(
    customers.flatMap((customer) => [customer, ...customer.joinedCards].map(({ id }) => [id, customer])),
  );
}

/** Keeps the customers whose name or phone contains every word of `query`, ignoring case and accents. */
export function searchCustomers(customers: readonly Customer[], query: string): Customer[] {
  const words = foldText(query).split(/[\s()-]+/);
  return customers.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

export function listOwedBalances({ balances }: CustomerSummary): Balance[] {
  return balances.filter((balance) => balance.owedCents > 0);
}

/** What each of `customers` who has a debt in `currency` owes in it. */
export function listReceivables(customers: readonly Customer[], currency: Currency): Balance[] {
  return customers.flatMap(listOwedBalances).filter((balance) => balance.currency === currency);
}

/** A join pairs a typed card with a client. */
export function listJoinCandidates(customer: Customer, customers: readonly Customer[]): Customer[] {
  const hasTypedCard = ({ id, card }: Customer): boolean => card !== undefined && !isClientCardId(id);
  if (isClientCardId(customer.id)) return customers.filter(hasTypedCard);
  return hasTypedCard(customer) ? customers.filter(({ client }) => client !== undefined) : [];
}

/** Points `typedCard` at the client's card, which takes the name, phone and language that it lacks. */
export function buildJoin(typedCard: CustomerCard, client: Customer): Change[] {
  const { name, phone, locale } = client.card ?? {};
  const mergedFields = {
    name: name ?? typedCard.name,
    phone: phone ?? typedCard.phone,
    locale: locale ?? typedCard.locale,
  };
  return [
    buildEdit('customer', client.id, { name, phone, locale }, mergedFields),
    buildPatch('customer', typedCard.id, { joinedToId: client.id }),
  ];
}

export function buildArchiveChange(customerId: string, isArchived: boolean): Change {
  return buildPatch('customer', customerId, { isArchived });
}
