import { planSchema } from '@triada/domain/subscriptions/plans';
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductOrSubscription,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import type { PurchaseOrder, StoreOffer } from '../ports/purchases';

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365, unknown: 0 };
const MICROS_PER_CENT = 10_000;

async function fetchSubscriptionProducts(skus: string[]): Promise<ProductSubscription[]> {
  const products: ProductOrSubscription[] = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

function listPhases(offer: SubscriptionOffer | undefined): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

/** Google Play lists the base plan as an offer with one phase, and a trial only if the user is eligible. */
function findPlayOffers({
  subscriptionOffers,
}: ProductSubscription): Partial<Record<'base' | 'trial', SubscriptionOffer>> {
  return {
    base: subscriptionOffers?.find((offer) => listPhases(offer).length === 1),
    trial: subscriptionOffers?.find((offer) => listPhases(offer)[0]?.priceAmountMicros === '0'),
  };
}

/** Converts an ISO 8601 period, such as P2W or P14D. */
function parsePeriodDays(period = ''): number {
  const [, months = 0, weeks = 0, days = 0] = /^P(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/.exec(period) ?? [];
  return Number(months) * DAYS_PER_UNIT.month + Number(weeks) * DAYS_PER_UNIT.week + Number(days);
}

/** Returns null for a product with no active base plan. */
function convertPlayProduct(product: ProductSubscriptionAndroid): StoreOffer | null {
  const { base, trial } = findPlayOffers(product);
  const [basePhase] = listPhases(base);
  if (!basePhase) return null;

  return {
    plan: planSchema.parse(product.id),
    displayPrice: basePhase.formattedPrice,
    priceCents: Math.round(Number(basePhase.priceAmountMicros) / MICROS_PER_CENT),
    currency: basePhase.priceCurrencyCode,
    trialDays: parsePeriodDays(listPhases(trial)[0]?.billingPeriod),
  };
}

async function getAppStoreTrialDays({
  subscriptionOffers,
  subscriptionGroupIdIOS,
}: ProductSubscriptionIOS): Promise<number> {
  const trial = subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  );
  if (!trial?.period || !subscriptionGroupIdIOS) return 0;

  const isEligible = await isEligibleForIntroOfferIOS(subscriptionGroupIdIOS);
  return isEligible ? DAYS_PER_UNIT[trial.period.unit] * trial.period.value : 0;
}

async function convertProduct(product: ProductSubscription): Promise<StoreOffer | null> {
  if (product.platform === 'android') return convertPlayProduct(product);
  if (typeof product.price !== 'number') return null;

  return {
    plan: planSchema.parse(product.id),
    displayPrice: product.displayPrice,
    priceCents: Math.round(product.price * 100),
    currency: product.currency,
    trialDays: await getAppStoreTrialDays(product),
  };
}

export async function fetchStoreOffers(): Promise<StoreOffer[]> {
  const products = await fetchSubscriptionProducts(planSchema.options);
  const offers = await Promise.all(products.map(convertProduct));
  return offers.filter((offer) => offer !== null);
}

/** With no offer token, Google Play would choose the first offer, which may be the trial. */
export async function fetchPlayOfferToken({ plan, isTrial }: PurchaseOrder): Promise<string> {
  const [product] = await fetchSubscriptionProducts([plan]);
  const offerToken = product && findPlayOffers(product)[isTrial ? 'trial' : 'base']?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no offer for plan=${plan} isTrial=${String(isTrial)}`);
  return offerToken;
}
