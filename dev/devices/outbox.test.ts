import { countOutboxSaves, listOutboxSaves } from '@triada/app/sync/outbox';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { MAX_CHANGES_PER_REQUEST, MAX_SAVE_BYTES } from '@triada/domain/sync/protocol';
import { buildWorkout } from '@triada/domain/testing/fixtures';
import { noop, range } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { openTwoDevices, syncInOrder } from '../testing/devices';
import { startTestServer } from '../testing/test-server';
import { openHeadlessDevice } from './headless-device';
import { createMemoryDatabases } from './memory-databases';

const server = await startTestServer();

describe('a refused save', () => {
  async function openDevicesWithRefusedSave() {
    const [deviceA, deviceB] = await openTwoDevices(server);
    await deviceA.store.saveChanges([buildCreate('workout', 'refused', buildWorkout({ minutes: 0 }))]);
    await deviceA.store.saveChanges([buildPatch('workout', 'refused', { activity: 'yoga' })]);
    await deviceA.synchronize();
    return [deviceA, deviceB];
  }

  test('stays on the device with its reason', async () => {
    const [device] = await openDevicesWithRefusedSave();
    expect(await listOutboxSaves(device.database, 'refused')).toMatchObject([{ status: 'invalid' }]);
    expect(await device.store.getRecord('workout', 'refused')).toMatchObject({ minutes: 0 });
  });

  test('does not block other records', async () => {
    const [deviceA, deviceB] = await openDevicesWithRefusedSave();
    await deviceA.store.saveChanges([buildCreate('workout', 'valid', buildWorkout())]);
    await syncInOrder(deviceA, deviceB);
    expect(await deviceB.store.listRecords('workout')).toMatchObject([{ id: 'valid' }]);
  });

  test('is sent once corrected, with the edits that waited for it', async () => {
    const [deviceA, deviceB] = await openDevicesWithRefusedSave();
    await deviceA.store.saveChanges([buildPatch('workout', 'refused', { minutes: 5 })]);
    await syncInOrder(deviceA, deviceB);
    expect(await deviceB.store.getRecord('workout', 'refused')).toMatchObject({
      minutes: 5,
      activity: 'yoga',
    });
  });

  test('is accepted if its correction was saved before the first sync', async () => {
    const [deviceA, deviceB] = await openTwoDevices(server);
    await deviceA.store.saveChanges([buildCreate('workout', 'a', buildWorkout({ minutes: 0 }))]);
    await deviceA.store.saveChanges([buildPatch('workout', 'a', { minutes: 5 })]);
    await syncInOrder(deviceA, deviceB);
    expect(await deviceB.store.getRecord('workout', 'a')).toMatchObject({ minutes: 5 });
  });

  test('is not reported if its record was deleted before the first sync', async () => {
    const [device] = await openTwoDevices(server);
    await device.store.saveChanges([buildCreate('workout', 'a', buildWorkout({ minutes: 0 }))]);
    await device.store.saveChanges([buildDelete('workout', 'a')]);
    await device.synchronize();
    expect(await countOutboxSaves(device.database)).toEqual({ unsentCount: 0, refusedCount: 0 });
  });

  test('can be corrected when it has the maximum number of changes', async () => {
    const [device] = await openTwoDevices(server);
    const changes = range(MAX_CHANGES_PER_REQUEST).map((index) =>
      buildCreate('customExercise', String(index), { name: index === 0 ? '' : 'Row', muscleGroup: 'back' }),
    );
    await device.store.saveChanges(changes);
    await device.synchronize();
    await device.store.saveChanges([buildPatch('customExercise', '0', { name: 'Row' })]);
    await device.synchronize();
    expect(await countOutboxSaves(device.database)).toMatchObject({ unsentCount: 0 });
  });

  test('leaves no partial record when discarded', async () => {
    const [device] = await openDevicesWithRefusedSave();
    const [save] = await listOutboxSaves(device.database, 'refused');
    await device.store.discardSave(save.id);
    expect(await device.store.listRecords('workout')).toEqual([]);
  });
});

describe('an undoable deletion', () => {
  test('is not sent while it can be undone', async () => {
    const [device] = await openTwoDevices(server);
    await device.store.saveChanges([buildCreate('workout', 'a', buildWorkout())]);
    const saveId = await device.store.saveUndoableChanges([buildDelete('workout', 'a')]);
    await device.synchronize();
    await device.store.discardSave(saveId);
    await device.synchronize();
    expect(await device.store.listRecords('workout')).toHaveLength(1);
  });

  test('can no longer be undone once released', async () => {
    const [device] = await openTwoDevices(server);
    await device.store.saveChanges([buildCreate('workout', 'a', buildWorkout())]);
    const saveId = await device.store.saveUndoableChanges([buildDelete('workout', 'a')]);
    await device.store.releaseAllSaves();
    await device.store.discardSave(saveId);
    expect(await device.store.listRecords('workout')).toEqual([]);
  });

  test('is sent after a restart', async () => {
    const user = await server.createUser();
    const databases = createMemoryDatabases();
    const device = await openHeadlessDevice(server.url, user, { databases });
    await device.store.saveUndoableChanges([buildDelete('workout', 'a')]);

    const restartedDevice = await openHeadlessDevice(server.url, user, { databases });
    await restartedDevice.synchronize();
    expect(await countOutboxSaves(restartedDevice.database)).toMatchObject({ unsentCount: 0 });
  });
});

test('a save for a newer server stays queued and is not refused', async () => {
  const [device] = await openTwoDevices(server);
  await device.store.saveChanges([{ type: 'sleepLog', id: 'a', fields: { hours: 8 } }]);
  await device.synchronize();
  expect(await countOutboxSaves(device.database)).toEqual({ unsentCount: 1, refusedCount: 0 });
});

test('a save that is too large for a request is rejected before it is queued', async () => {
  const [device] = await openTwoDevices(server);
  const change = buildPatch('profile', 'profile', { name: 'ñ'.repeat(MAX_SAVE_BYTES / 2) });
  await expect(device.store.saveChanges([change])).rejects.toThrow('MAX_SAVE_BYTES');
  expect(await countOutboxSaves(device.database)).toMatchObject({ unsentCount: 0 });
});

describe('a record that makes a record rule throw', () => {
  const undatedEntry = buildPatch('bodyEntry', 'a', { weightKg: 80 });

  beforeEach(() => {
    const errorSpy = vi.spyOn(console, 'error').mockImplementation(noop);
    return () => errorSpy.mockRestore();
  });

  test('is logged, and does not fail its committed save', async () => {
    const [device] = await openTwoDevices(server);
    await device.store.saveChanges([undatedEntry]);
    expect(console.error).toHaveBeenCalledOnce();
  });

  test('does not keep the account from opening', async () => {
    const user = await server.createUser();
    const databases = createMemoryDatabases();
    const device = await openHeadlessDevice(server.url, user, { databases });
    await device.store.saveChanges([undatedEntry]);

    const restartedDevice = await openHeadlessDevice(server.url, user, { databases });
    expect(await restartedDevice.store.listRecords('bodyEntry')).toHaveLength(1);
  });
});
