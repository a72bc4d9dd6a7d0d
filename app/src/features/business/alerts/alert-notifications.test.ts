import { randomUUID } from 'node:crypto';
import { createMemoryDatabases } from '@triada/dev/devices/memory-databases';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildSale } from '@triada/domain/testing/business-fixtures';
import { expect, test } from 'vitest';
import { openKeyValueStore } from '../../../db/key-value-store';
import { openLocalDatabase } from '../../../db/local-database';
import { RecordStore } from '../../../sync/record-store';
import { notifyNewAlerts } from './alert-notifications';

const DUE_DATE = '2027-02-25';
const REPURCHASE_TEXT = 'Tienes 1 recompra por atender.';
const INACTIVITY_TEXT = '1 cliente lleva más de una semana sin abrir la app.';
const INACTIVE_CLIENT = { id: '1', name: 'Luis', openedToday: false, streak: 0, daysSinceLastOpen: 9 };

/** Returns a function that runs one check on the same device, and resolves to the text that it showed. */
async function createAlertCheck() {
  const database = await openLocalDatabase(createMemoryDatabases(), 'account.db');
  const session = {
    database,
    store: new RecordStore(database, randomUUID),
    keyValues: await openKeyValueStore(database),
  };
  await session.store.saveChanges([
    buildCreate('customer', 'ana', { name: 'Ana' }),
    buildCreate('sale', 's', buildSale()),
  ]);

  return async ({ today = DUE_DATE, clients = [], permission = 'granted' } = {}) => {
    let shownText;
    const notifications = {
      getPermission: async () => permission,
      async showNotification({ body }) {
        shownText = body;
      },
    };
    await notifyNewAlerts(session, notifications, { clients, today });
    return shownText;
  };
}

test('the notification counts new alerts and names nobody', async () => {
  const checkAlerts = await createAlertCheck();
  expect(await checkAlerts({ clients: [INACTIVE_CLIENT] })).toBe(`${REPURCHASE_TEXT} ${INACTIVITY_TEXT}`);
});

test('an alert is announced once', async () => {
  const checkAlerts = await createAlertCheck();
  await checkAlerts({ clients: [INACTIVE_CLIENT] });
  const clients = [{ ...INACTIVE_CLIENT, daysSinceLastOpen: 12 }];
  expect(await checkAlerts({ today: '2027-02-28', clients })).toBeUndefined();
});

test('a later notification counts only the alerts that are new', async () => {
  const checkAlerts = await createAlertCheck();
  await checkAlerts();
  expect(await checkAlerts({ clients: [INACTIVE_CLIENT] })).toBe(INACTIVITY_TEXT);
});

test('an alert raised without permission is announced once permission is granted', async () => {
  const checkAlerts = await createAlertCheck();
  expect(await checkAlerts({ permission: 'denied' })).toBeUndefined();
  expect(await checkAlerts()).toBe(REPURCHASE_TEXT);
});
