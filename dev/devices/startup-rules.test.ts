import { randomUUID } from 'node:crypto';
import { openSession } from '@triada/app/sync/session';
import { buildCreate } from '@triada/domain/sync/changes';
import { buildWorkout } from '@triada/domain/testing/fixtures';
import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { openHeadlessDevice } from './headless-device';
import { createMemoryDatabases } from './memory-databases';

const server = await startTestServer();

function openDeviceWithRules(user, recordRules, databases = createMemoryDatabases()) {
  return openSession({
    ...user,
    apiConnection: { apiUrl: server.url, fetch },
    databases,
    databaseName: 'account.db',
    recordRules,
    generateId: randomUUID,
  });
}

test('records can be read while a rule is still in its startup run', async () => {
  const pendingRule = () => new Promise(noop);
  const device = await openDeviceWithRules(await server.createUser(), [pendingRule]);
  expect(await device.store.listRecords('workout')).toEqual([]);
});

test('the first sync sends what the rules derive at start', async () => {
  const user = await server.createUser();
  const databases = createMemoryDatabases();
  const deviceWithoutRules = await openDeviceWithRules(user, [], databases);
  await deviceWithoutRules.store.saveChanges([buildCreate('workout', 'a', buildWorkout())]);

  const restartedDevice = await openHeadlessDevice(server.url, user, { databases });
  await restartedDevice.synchronize();

  const otherDevice = await openHeadlessDevice(server.url, user);
  await otherDevice.synchronize();
  expect(await otherDevice.store.getRecord('medalAward', 'firstWorkout')).not.toBeNull();
});
