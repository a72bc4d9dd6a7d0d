import {
  ACTION_COUNT,
  type AdvisorAction,
  type BusinessStats,
  type CustomerAction,
  type CustomerStats,
} from '@triada/domain/advisor/contract';
import { isActionOpen } from '@triada/domain/advisor/open-actions';
import { clamp, groupBy, mapValues, maxBy, medianBy } from 'es-toolkit';

const IDLE_THRESHOLD_DAYS = 3;
const FOLLOW_UP_DAYS = { min: 3, max: 10 };
const NOTABLE_STREAK_DAYS = 7;
const DEBT_DUE_DAYS = 30;

/** A lapsed repurchase or an idle client is half as urgent after this many days. */
const URGENCY_HALF_LIFE_DAYS = 21;

/** Each selected action scales the scores of the others of its kind, so that the three vary. */
const REPEATED_KIND_FACTOR = 0.5;

interface Candidate extends CustomerAction {
  /** From 0 to 1. */
  urgency: number;
  amount: CustomerStats['profitPerSale'];
}

function getDecay(dayCount: number): number {
  return 0.5 ** (Math.abs(dayCount) / URGENCY_HALF_LIFE_DAYS);
}

function listCandidates(customer: CustomerStats): Candidate[] {
  const { id: customerId, debt, repurchase, client, profitPerSale, daysSinceLastSale = Infinity } = customer;
  const candidates: Candidate[] = [];
  function addCandidate(kind: Candidate['kind'], urgency: number, amount = profitPerSale): void {
    candidates.push({ kind, customerId, urgency, amount });
  }

  if (repurchase) addCandidate('repurchase', getDecay(repurchase.daysLeft), repurchase);
  if (debt) addCandidate('collectDebt', clamp(debt.ageDays / DEBT_DUE_DAYS, 0.3, 1), debt);
  if (client && client.daysSinceLastOpen >= IDLE_THRESHOLD_DAYS)
    addCandidate('checkIn', 0.8 * getDecay(client.daysSinceLastOpen));
  if (daysSinceLastSale >= FOLLOW_UP_DAYS.min && daysSinceLastSale <= FOLLOW_UP_DAYS.max)
    addCandidate('followUp', 0.08);
  if (client && client.streak >= NOTABLE_STREAK_DAYS) addCandidate('congratulate', 0.06);
  return candidates;
}

/** Scores each candidate as its urgency times its amount, relative to the median amount in the same currency. */
function scoreCandidates(candidates: Candidate[]): (CustomerAction & { score: number })[] {
  const amountsByCurrency = groupBy(
    candidates.flatMap(({ amount }) => amount ?? []),
    (amount) => amount.currency,
  );
  const medianCents = mapValues(amountsByCurrency, (amounts) =>
    Math.max(
      medianBy(amounts, (amount) => amount.amountCents),
      1,
    ),
  );

  return candidates.map(({ amount, urgency, ...action }) => {
    const relativeAmount = amount ? Math.max(amount.amountCents, 0) / medianCents[amount.currency] : 0;
    return { ...action, score: urgency * (1 + Math.log1p(relativeAmount)) };
  });
}

function selectCustomerActions(customers: CustomerStats[]): CustomerAction[] {
  let candidates = scoreCandidates(customers.flatMap(listCandidates));
  const actions: CustomerAction[] = [];
  while (actions.length < ACTION_COUNT) {
    const best = maxBy(candidates, ({ score }) => score);
    if (!best) break;

    actions.push({ kind: best.kind, customerId: best.customerId });
    candidates = candidates
      .filter(({ customerId }) => customerId !== best.customerId)
      .map((other) =>
        other.kind === best.kind ? { ...other, score: other.score * REPEATED_KIND_FACTOR } : other,
      );
  }
  return actions;
}

/** Selects missing set-up first, then the most pressing customers, one action each, then routine work. */
export function selectActions(stats: BusinessStats): AdvisorAction[] {
  const actions: AdvisorAction[] = [
    { kind: 'setUp' },
    { kind: 'addProducts' },
    { kind: 'addCustomers' },
    ...selectCustomerActions(stats.customers),
    { kind: 'recordSale' },
    { kind: 'inviteClients' },
    { kind: 'reviewSales' },
  ];
  return actions.filter((action) => isActionOpen(action, stats)).slice(0, ACTION_COUNT);
}
