import { applyEvent } from '@triada/dev/store/transitions';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { backUpDatabase, restoreDatabase } from '../../testing/backups';
import { MAX_PURCHASES_PER_RUN, reconcilePurchases } from './reconcile-purchases';
import { startStoreTestServer } from './testing/store-test-server';

const server = await startStoreTestServer({ LOG_LEVEL: 'silent' });

beforeEach(async () => {
  await server.db.deleteFrom('purchases').execute();
});

async function createSubscriber(store) {
  const { user, purchase } = await server.createBuyer(store);
  await server.submitPurchase(user, purchase);
  return { user, purchase };
}

async function loadStatus(user) {
  return (await server.loadAccess(user)).subscription.status;
}

/** Renews `purchase` at the end of its period, and sends no notification. */
function renewInStore(purchase) {
  server.simulators[purchase.store].setPurchase(applyEvent(purchase, 'renew', new Date(purchase.periodEnd)));
}

function reconcileWithStore(store, fetchPurchase) {
  const { context } = server;
  return reconcilePurchases({
    ...context,
    ports: { ...context.ports, stores: { [store]: { fetchPurchase } } },
  });
}

describe.each(['apple', 'google'])('%s', (store) => {
  test('finds a renewal whose notification was lost', async () => {
    const { user, purchase } = await createSubscriber(store);
    renewInStore(purchase);
    server.advanceClock(32 * MS_PER_DAY);
    expect(await loadStatus(user)).toBe('expired');

    await reconcilePurchases(server.context);
    expect(await loadStatus(user)).toBe('active');
  });

  test('finds a recovery from a hold whose notification was lost', async () => {
    const { user, purchase } = await createSubscriber(store);
    await server.publishPurchase({ ...applyEvent(purchase, 'expire', new Date()), mayResume: true });
    renewInStore(purchase);
    server.advanceClock(MS_PER_DAY);
    expect(await loadStatus(user)).toBe('expired');

    await reconcilePurchases(server.context);
    expect(await loadStatus(user)).toBe('active');
  });

  test('does not fetch an expired purchase', async () => {
    const { purchase } = await createSubscriber(store);
    await server.publishPurchase(applyEvent(purchase, 'expire', new Date()));
    server.advanceClock(32 * MS_PER_DAY);

    const fetchPurchase = vi.fn();
    await reconcileWithStore(store, fetchPurchase);
    expect(fetchPurchase).not.toHaveBeenCalled();
  });

  test('the restore procedure recovers a refund that the backup lacks', async () => {
    const { user, purchase } = await createSubscriber(store);
    const backup = await backUpDatabase(server);
    await server.publishPurchase({ ...purchase, revokedAt: new Date().toISOString() });
    await restoreDatabase(server, backup);
    expect(await loadStatus(user)).toBe('active');

    await sql`
      update purchases set reconcile_at = now() where greatest(period_end, coverage_end) > now()
    `.execute(server.db);
    server.advanceClock(60_000);
    await reconcilePurchases(server.context);
    expect(await loadStatus(user)).toBe('expired');
  });
});

test("finds the renewal that follows Google's refund of one order", async () => {
  const { user, purchase } = await createSubscriber('google');
  await server.postNotification('google', await server.simulators.google.buildVoidedNotification(purchase));
  renewInStore(purchase);
  server.advanceClock(32 * MS_PER_DAY);

  await reconcilePurchases(server.context);
  expect(await loadStatus(user)).toBe('active');
});

test('a full batch of failing purchases does not starve a later one', async () => {
  const { user, purchase } = await createSubscriber('google');
  await sql`
    insert into purchases
      (store, id, user_id, plan, is_trial, is_renewing, period_end, is_sandbox, fetched_at, reconcile_at)
    select 'google', 'failing-' || index, ${user.account.id}, 'member_monthly', false, true, 'epoch', false,
      'epoch', 'epoch'
    from generate_series(1, ${MAX_PURCHASES_PER_RUN}) as index
  `.execute(server.db);
  const fetchPurchase = vi.fn().mockRejectedValue(new Error('Internal error'));

  server.advanceClock(32 * MS_PER_DAY);
  await reconcileWithStore('google', fetchPurchase);
  server.advanceClock(MS_PER_DAY);
  await reconcileWithStore('google', fetchPurchase);
  expect(fetchPurchase).toHaveBeenCalledWith({ id: purchase.id, isSandbox: false });
});
