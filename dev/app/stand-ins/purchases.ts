import type { PurchaseOrder, PurchaseResult, Purchases, StoreTransaction } from '@triada/app/ports/purchases';
import {
  listPretendOffers,
  type PretendPurchase,
  type StoreAccount,
  type StoreEvent,
} from '@triada/dev/store/catalog';
import type { StoreName } from '@triada/domain/subscriptions/subscription';
import { create } from 'zustand';
import { API_URL } from '../api-url';
import { browserSecrets } from './secrets';

const UNFINISHED_PURCHASE_KEY = 'store:unfinishedPurchase';
const STORE_NAME_KEY = 'store:name';

interface PretendStoreState {
  /** How the payment sheet ends. */
  paymentResult: PurchaseResult['status'];
  pendingOrder: PurchaseOrder | null;
  transactionCount: number;
}

export const usePretendStore = create<PretendStoreState>(() => ({
  paymentResult: 'purchased',
  pendingOrder: null,
  transactionCount: 0,
}));

const storeName: StoreName = localStorage.getItem(STORE_NAME_KEY) === 'apple' ? 'apple' : 'google';

/** Restarts the app, because a device never changes its store. */
export function switchStore(newStoreName: string): void {
  localStorage.setItem(STORE_NAME_KEY, newStoreName);
  location.reload();
}

/** The pretend store has an account for each user, so it reads the signed-in user from the access token. */
async function getAccountId(): Promise<string> {
  const payload = (await browserSecrets.getSecret('accessToken'))?.split('.')[1];
  if (payload === undefined) throw new Error('Sign in first');
  return (JSON.parse(atob(payload.replaceAll('-', '+').replaceAll('_', '/'))) as { sub: string }).sub;
}

async function callStore<Result>(path = '', body?: object): Promise<Result> {
  const response = await fetch(
    `${API_URL}/dev/store/${await getAccountId()}${path}`,
    body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
  );
  if (!response.ok) throw new Error(`The pretend store answered with status=${response.status}`);
  return (await response.json()) as Result;
}

function createTransaction({ id, plan }: PretendPurchase): StoreTransaction {
  return {
    plan,
    receipt: id,
    finish() {
      localStorage.removeItem(UNFINISHED_PURCHASE_KEY);
      return Promise.resolve();
    },
  };
}

export async function completeOrder({ plan, isTrial }: PurchaseOrder): Promise<StoreTransaction> {
  const purchase = await callStore<PretendPurchase>('/orders', { plan, isTrial, store: storeName });
  localStorage.setItem(UNFINISHED_PURCHASE_KEY, JSON.stringify(purchase));
  usePretendStore.setState((state) => ({ pendingOrder: null, transactionCount: state.transactionCount + 1 }));
  return createTransaction(purchase);
}

export async function sendStoreEvent(event: StoreEvent): Promise<void> {
  await callStore('/events', { event });
  // Returning from a real store foregrounds the app, which then syncs.
  document.dispatchEvent(new Event('visibilitychange'));
}

export const browserPurchases: Purchases = {
  storeName,
  fetchOffers: () => callStore<StoreAccount>().then(listPretendOffers),
  getAppTransactionId: () => Promise.resolve(undefined),
  async requestPurchase(order) {
    const status = usePretendStore.getState().paymentResult;
    if (status === 'purchased') return { status, transaction: await completeOrder(order) };
    if (status === 'pending') usePretendStore.setState({ pendingOrder: order });
    return { status };
  },
  async listActiveTransactions() {
    const { activePurchase } = await callStore<StoreAccount>();
    return activePurchase ? [createTransaction(activePurchase)] : [];
  },
  listUnfinishedTransactions() {
    const json = localStorage.getItem(UNFINISHED_PURCHASE_KEY);
    return Promise.resolve(json === null ? [] : [createTransaction(JSON.parse(json) as PretendPurchase)]);
  },
  restorePurchases: () => Promise.resolve(),
  subscribeToTransactions: (listener) =>
    usePretendStore.subscribe((state, previousState) => {
      if (state.transactionCount !== previousState.transactionCount) listener();
    }),
  async openManagementPage() {
    if (confirm('Pretend store: cancel this subscription?')) await sendStoreEvent('cancel');
  },
};
