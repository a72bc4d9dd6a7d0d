import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  StoreVerificationError,
  type PurchaseReference,
  type Store,
  type StorePurchase,
} from '@triada/server/ports/store';
import { z } from 'zod';
import type { StoreEvent } from './catalog';
import { applyEvent, changePlan, createPurchase, type Order } from './transitions';

const notificationSchema = z.object({ id: z.string() });

/** Stands in for both stores. A receipt is a purchase's id, and each user has a store account of their own. */
export class PretendStore implements Store {
  private readonly getNow: () => Date;
  private readonly filePath: string | undefined;
  private readonly purchasesById = new Map<string, StorePurchase>();

  /** With `dataDirectory`, purchases survive a restart. */
  constructor(getNow: () => Date, dataDirectory?: string) {
    this.getNow = getNow;
    this.filePath = dataDirectory && join(dataDirectory, 'pretend-store.json');
    if (this.filePath === undefined || !existsSync(this.filePath)) return;

    const purchases = JSON.parse(readFileSync(this.filePath, 'utf8')) as StorePurchase[];
    for (const purchase of purchases) this.purchasesById.set(purchase.id, purchase);
  }

  findLatestPurchase(accountId: string): StorePurchase | undefined {
    return [...this.purchasesById.values()].filter((purchase) => purchase.accountId === accountId).at(-1);
  }

  findActivePurchase(accountId: string): StorePurchase | undefined {
    const purchase = this.findLatestPurchase(accountId);
    return purchase && new Date(purchase.periodEnd) > this.getNow() ? purchase : undefined;
  }

  /** Starts a subscription, or changes the plan of the active one. */
  placeOrder(order: Order): StorePurchase {
    const now = this.getNow();
    const current = this.findActivePurchase(order.accountId);
    if (!current) return this.savePurchase(createPurchase(order, now));

    this.savePurchase(applyEvent(current, 'endPeriod', now));
    return this.savePurchase(changePlan(current, order, now));
  }

  applyEvent(accountId: string, event: StoreEvent): StorePurchase {
    const purchase = this.findLatestPurchase(accountId);
    if (!purchase) throw new Error(`The pretend store has no purchase for accountId=${accountId}`);
    return this.savePurchase(applyEvent(purchase, event, this.getNow()));
  }

  savePurchase(purchase: StorePurchase): StorePurchase {
    this.purchasesById.set(purchase.id, purchase);
    if (this.filePath !== undefined) {
      mkdirSync(dirname(this.filePath), { recursive: true });
      writeFileSync(this.filePath, JSON.stringify([...this.purchasesById.values()]));
    }
    return purchase;
  }

  verifyReceipt(receipt: string): Promise<PurchaseReference> {
    return Promise.resolve({ id: receipt });
  }

  verifyNotification({ body }: { body: unknown }): Promise<PurchaseReference | null> {
    return Promise.resolve(notificationSchema.safeParse(body).data ?? null);
  }

  /** Renews a subscription that is due, as a real store would have. */
  fetchPurchase({ id }: PurchaseReference): Promise<StorePurchase> {
    const purchase = this.purchasesById.get(id);
    if (!purchase) return Promise.reject(new StoreVerificationError(`Unknown pretend purchase: id=${id}`));

    const now = this.getNow();
    const isDue = purchase.isRenewing && new Date(purchase.periodEnd) <= now;
    return Promise.resolve(isDue ? this.savePurchase(applyEvent(purchase, 'renew', now)) : purchase);
  }
}
