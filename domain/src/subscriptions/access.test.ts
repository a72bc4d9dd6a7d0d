import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MS_PER_DAY } from '../time/calendar';
import { getAccess } from './access';
import { getPurchaseKind, getUnusedTimeRule } from './plan-change';
import { planSchema } from './plans';
import { getSubscriptionStatus } from './subscription';

const NOW = new Date('2027-03-10T12:00:00Z');

function getInstant(dayOffset) {
  return new Date(NOW.getTime() + dayOffset * MS_PER_DAY).toISOString();
}

function buildSubscription(plan, endDayOffset, overrides = {}) {
  return {
    store: 'google',
    plan,
    nextPlan: null,
    isTrial: false,
    isRenewing: false,
    periodEnd: getInstant(endDayOffset),
    billingGraceEnd: null,
    revokedAt: null,
    ...overrides,
  };
}

function buildMember(...subscriptions) {
  return { role: 'member', ambassadorSince: null, coverage: null, subscriptions };
}

function buildClient(endsAt) {
  return { ...buildMember(), role: 'client', coverage: { endsAt } };
}

function buildAmbassador(...subscriptions) {
  return { ...buildMember(...subscriptions), role: 'ambassador', ambassadorSince: getInstant(-90) };
}

test.each([
  ['member with a plan', buildMember(buildSubscription('member_monthly', 5)), true, 'none'],
  ['covered client', buildClient(null), true, 'none'],
  ['client of a coach in grace', buildClient(getInstant(1)), true, 'none'],
  ['member without a plan', buildMember(), false, 'none'],
  ['member whose plan ended', buildMember(buildSubscription('member_monthly', 0)), false, 'none'],
  ['uncovered client', buildClient(getInstant(0)), false, 'none'],
  ['ambassador with a plan', buildAmbassador(buildSubscription('amb_basic', 5)), true, 'write'],
  ['ambassador in grace', buildAmbassador(buildSubscription('amb_basic', -6.9)), true, 'write'],
  ['expired ambassador', buildAmbassador(buildSubscription('amb_basic', -7)), false, 'read'],
  ['former ambassador', buildAmbassador(), false, 'read'],
  [
    'former ambassador on the member plan',
    buildAmbassador(buildSubscription('member_monthly', 5)),
    true,
    'read',
  ],
])('access table: %s', (_name, account, hasPaidFeatures, consoleAccess) => {
  expect(getAccess(account, NOW).capabilities).toEqual({
    newMealPlan: hasPaidFeatures,
    platePhoto: hasPaidFeatures,
    newProgressPhoto: hasPaidFeatures,
    posting: hasPaidFeatures,
    businessRead: consoleAccess !== 'none',
    businessWrite: consoleAccess === 'write',
  });
});

test.each([
  ['a renewing trial', 5, { isTrial: true, isRenewing: true }, 'trial'],
  ['a canceled trial', 5, { isTrial: true }, 'canceled'],
  ['a plan last known as renewing, on a device offline for months', -90, { isRenewing: true }, 'active'],
  ["a failed payment within the store's grace", -1, { billingGraceEnd: getInstant(2) }, 'grace'],
  ["a failed payment after the store's grace", -4, { billingGraceEnd: getInstant(-1) }, 'expired'],
  ['a refund, on a device whose clock is behind', 5, { revokedAt: getInstant(1) }, 'expired'],
])('the status of %s', (_name, endDayOffset, overrides, expectedStatus) => {
  expect(getSubscriptionStatus(buildSubscription('member_monthly', endDayOffset, overrides), NOW)).toBe(
    expectedStatus,
  );
});

describe('with several purchases', () => {
  test('the largest paid tier sets the seats', () => {
    const account = buildAmbassador(
      buildSubscription('amb_elite', 2),
      buildSubscription('amb_basic', 20),
      buildSubscription('amb_premium', -1),
    );
    expect(getAccess(account, NOW).seatCount).toBe(150);
  });

  test('a user has every capability that any one of them gives', () => {
    const subscriptionArbitrary = fc
      .tuple(
        fc.constantFrom(...planSchema.options),
        fc.integer({ min: -12, max: 5 }),
        fc.constantFrom(
          {},
          { isRenewing: true },
          { revokedAt: getInstant(-1) },
          { billingGraceEnd: getInstant(1) },
        ),
      )
      .map((parameters) => buildSubscription(...parameters));
    const getCapabilities = (...subscriptions) => getAccess(buildMember(...subscriptions), NOW).capabilities;

    fc.assert(
      fc.property(fc.array(subscriptionArbitrary, { maxLength: 4 }), (subscriptions) => {
        for (const [capability, isAllowed] of Object.entries(getCapabilities(...subscriptions))) {
          expect(isAllowed).toBe(
            subscriptions.some((subscription) => getCapabilities(subscription)[capability]),
          );
        }
      }),
    );
  });
});

test.each([
  ['the current plan', 5, { isRenewing: true }, 'amb_basic', 'current'],
  ['another plan', 5, { isRenewing: true }, 'amb_elite', 'change'],
  ['the same plan during grace', -2, {}, 'amb_basic', 'new'],
  ['a plan while the other store bills', 5, { store: 'apple', isRenewing: true }, 'amb_elite', 'otherStore'],
  ['a plan after canceling in the other store', 5, { store: 'apple' }, 'amb_basic', 'new'],
])('the purchase kind of %s', (_name, endDayOffset, overrides, plan, expectedKind) => {
  const { subscription } = getAccess(
    buildAmbassador(buildSubscription('amb_basic', endDayOffset, overrides)),
    NOW,
  );
  expect(getPurchaseKind(subscription, plan, 'google')).toBe(expectedKind);
});

test.each([
  ['apple', 'amb_premium', 'refunded'],
  ['apple', 'amb_basic', 'runsOut'],
  ['google', 'amb_premium', 'credited'],
  ['google', 'amb_basic', 'credited'],
])('unused amb_elite time in %s, on a change to %s: %s', (store, newPlan, expectedRule) => {
  expect(getUnusedTimeRule(buildSubscription('amb_elite', 5, { store }), newPlan)).toBe(expectedRule);
});
