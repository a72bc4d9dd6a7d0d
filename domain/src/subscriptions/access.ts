import { sortBy } from 'es-toolkit/array';
import type { Account } from '../accounts/account';
import { isAmbassadorPlan, PLAN_SEAT_COUNTS } from './plans';
import { getSubscriptionStatus, type Subscription, type SubscriptionStatus } from './subscription';

/** What depends on a plan. Everything else is open to every user. */
export type Capability =
  /** Any meal plan after the first, except the replacement of an unsafe one. */
  | 'newMealPlan'
  | 'platePhoto'
  | 'newProgressPhoto'
  | 'posting'
  /** Reading and exporting the business console. */
  | 'businessRead'
  /** The console's forms, the advisor, invitations and new links. */
  | 'businessWrite';

export interface CurrentSubscription extends Subscription {
  status: SubscriptionStatus;
}

export interface Access {
  capabilities: Record<Capability, boolean>;
  /** The best live subscription, or else the one that ended last. */
  subscription: CurrentSubscription | null;
  /** True while the user holds a seat in a coach's live subscription. */
  isCovered: boolean;
  /** How many clients the user's own plan covers. */
  seatCount: number;
}

function selectSubscription(subscriptions: Subscription[], now: Date): CurrentSubscription | null {
  const candidates = sortBy(subscriptions, ['periodEnd']).map((subscription) => ({
    ...subscription,
    status: getSubscriptionStatus(subscription, now),
  }));
  const liveCandidates = sortBy(
    candidates.filter(({ status }) => status !== 'expired'),
    [
      ({ plan }) => Number(isAmbassadorPlan(plan)),
      ({ status }) => Number(status !== 'grace'),
      ({ plan }) => PLAN_SEAT_COUNTS[plan],
    ],
  );
  return liveCandidates.at(-1) ?? candidates.at(-1) ?? null;
}

/** Decides what a user may do at `now`. The server and the app both call it. */
export function getAccess({ subscriptions, coverage, ambassadorSince }: Account, now: Date): Access {
  const subscription = selectSubscription(subscriptions, now);
  const hasPlan = subscription !== null && subscription.status !== 'expired';
  const seatCount = hasPlan ? PLAN_SEAT_COUNTS[subscription.plan] : 0;
  const isCovered = coverage !== null && (coverage.endsAt === null || now < new Date(coverage.endsAt));
  const isPaid = hasPlan || isCovered;

  return {
    subscription,
    isCovered,
    seatCount,
    capabilities: {
      newMealPlan: isPaid,
      platePhoto: isPaid,
      newProgressPhoto: isPaid,
      posting: isPaid,
      businessRead: ambassadorSince !== null,
      businessWrite: seatCount > 0,
    },
  };
}
