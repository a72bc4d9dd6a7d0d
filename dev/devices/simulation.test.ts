import { countOutboxSaves, listOutboxSaves } from '@triada/app/sync/outbox';
import { NetworkError } from '@triada/app/api/send-request';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { keyBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { SeededRandom } from '../random';
import { startTestServer } from '../testing/test-server';
import { openHeadlessDevice } from './headless-device';
import { createMemoryDatabases } from './memory-databases';

const STEP_COUNT = 240;
const BACKUP_STEPS = [60, 150];
const RESTORE_STEPS = [110, 200, 210];
const FIRST_SEED = Number(process.env.TEST_SEED ?? 1);
const ENTRY = { date: '2027-03-10', kind: 'expense', amountCents: 1, currency: 'MXN', note: '' };

// Each device edits a field of its own, so the expected final value doesn't depend on the order of arrival.
const EDIT_BUILDERS = [
  (step) => ({ amountCents: step + 1 }),
  (step) => ({ note: `step ${step}` }),
  (step) => ({ date: `2027-02-${10 + (step % 18)}` }),
];

const server = await startTestServer();

/** Copies the user's rows, and returns a function that restores the copy. */
async function backUpRecords(userId) {
  const tables = ['records', 'sync_log'];
  const selectRows = (table) =>
    server.db.selectFrom(table).selectAll().where('user_id', '=', userId).execute();
  const rowsByTable = await Promise.all(tables.map(selectRows));

  return async () => {
    for (const [index, table] of tables.entries()) {
      await server.db.deleteFrom(table).where('user_id', '=', userId).execute();
      if (rowsByTable[index].length > 0)
        await server.db.insertInto(table).values(rowsByTable[index]).execute();
    }
  };
}

async function createSimulation(seed) {
  const random = new SeededRandom(seed);
  const user = await server.createUser();
  const network = { lossProbability: 0.15 };

  async function fetchWithLoss(url, init) {
    if (random.nextBoolean(network.lossProbability)) throw new TypeError('Request lost');
    const response = await fetch(url, init);
    if (random.nextBoolean(network.lossProbability)) throw new TypeError('Response lost');
    return response;
  }

  const devices = [];
  for (const buildEditedFields of EDIT_BUILDERS) {
    const options = { databases: createMemoryDatabases(), fetch: fetchWithLoss };
    const openSession = () => openHeadlessDevice(server.url, user, options);
    devices.push({ buildEditedFields, openSession, session: await openSession() });
  }
  return { random, user, network, devices, expectedEntries: {} };
}

async function runRandomAction({ random, devices, expectedEntries }, step) {
  const device = random.pickItem(devices);
  const { store } = device.session;
  const editableIds = (await store.listRecords('moneyEntry'))
    .map(({ id }) => id)
    .filter((id) => id.startsWith('valid'));
  const action = random.pickItem([
    'create',
    'create',
    'edit',
    'edit',
    'delete',
    'createInvalid',
    'restart',
    'sync',
    'sync',
    'sync',
  ]);

  if (action === 'create') {
    const id = `valid-${step}`;
    await store.saveChanges([buildCreate('moneyEntry', id, ENTRY)]);
    expectedEntries[id] = { ...ENTRY, id };
  } else if (action === 'createInvalid') {
    await store.saveChanges([buildCreate('moneyEntry', `invalid-${step}`, { ...ENTRY, amountCents: -1 })]);
  } else if (action === 'edit' && editableIds.length > 0) {
    const id = random.pickItem(editableIds);
    await store.saveChanges([buildPatch('moneyEntry', id, device.buildEditedFields(step))]);
    if (id in expectedEntries) Object.assign(expectedEntries[id], device.buildEditedFields(step));
  } else if (action === 'delete' && editableIds.length > 0) {
    const id = random.pickItem(editableIds);
    await store.saveChanges([buildDelete('moneyEntry', id)]);
    Reflect.deleteProperty(expectedEntries, id);
  } else if (action === 'restart') {
    await device.session.close();
    device.session = await device.openSession();
  } else {
    await device.session.synchronize().catch((error) => expect(error).toBeInstanceOf(NetworkError));
  }
}

test.each(Array.from({ length: 8 }, (_, index) => FIRST_SEED + index))(
  'three devices converge through lost responses, invalid records, deletions, restarts and restores (seed %d)',
  async (seed) => {
    const simulation = await createSimulation(seed);
    let restoreBackup;
    for (let step = 0; step < STEP_COUNT; step += 1) {
      if (BACKUP_STEPS.includes(step)) restoreBackup = await backUpRecords(simulation.user.account.id);
      if (RESTORE_STEPS.includes(step)) await restoreBackup();
      await runRandomAction(simulation, step);
    }

    simulation.network.lossProbability = 0;
    const newSession = await openHeadlessDevice(server.url, simulation.user);
    const sessions = [...simulation.devices.map((device) => device.session), newSession];
    for (const session of [...sessions, ...sessions]) await session.synchronize();

    for (const { store, database } of sessions) {
      for (const save of await listOutboxSaves(database, 'refused')) await store.discardSave(save.id);
      expect(keyBy(await store.listRecords('moneyEntry'), ({ id }) => id)).toEqual(
        simulation.expectedEntries,
      );
      expect(await countOutboxSaves(database)).toMatchObject({ unsentCount: 0 });
    }
  },
);
