import { recordOpen } from '@triada/app/sync/app-opens';
import { listOutboxSaves } from '@triada/app/sync/outbox';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { beforeEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { openHeadlessDevice } from './headless-device';
import { createMemoryDatabases } from './memory-databases';

const server = await startTestServer();
const user = await server.createUser();
let deviceOptions;
let device;

function recordOpenDaysAgo(dayCount) {
  const instant = new Date(Date.now() - dayCount * MS_PER_DAY).toISOString();
  return recordOpen(device.keyValues, { instant, timeZone: 'UTC' });
}

/** For each request so far, the age in days of the open that it carried. */
function listSentAges() {
  return deviceOptions.fetch.mock.calls.map(([, { body }]) => {
    const { lastOpen } = JSON.parse(body);
    return lastOpen && Math.round(lastOpen.ageMs / MS_PER_DAY);
  });
}

beforeEach(async () => {
  deviceOptions = { databases: createMemoryDatabases(), fetch: vi.fn(fetch) };
  device = await openHeadlessDevice(server.url, user, deviceOptions);
});

test('only the latest of several opens is sent, once, in the sync request', async () => {
  await recordOpenDaysAgo(5);
  await recordOpenDaysAgo(2);
  await device.synchronize();
  await device.synchronize();
  expect(listSentAges()).toEqual([2, undefined]);
});

test('an open is not unsent work', async () => {
  await recordOpenDaysAgo(0);
  expect(await listOutboxSaves(device.database, 'all')).toEqual([]);
});

test('an offline open is sent after a restart', async () => {
  await recordOpenDaysAgo(2);
  deviceOptions.fetch.mockRejectedValueOnce(new Error('offline'));
  await expect(device.synchronize()).rejects.toThrow();
  await device.close();

  await (await openHeadlessDevice(server.url, user, deviceOptions)).synchronize();
  expect(listSentAges()).toEqual([2, 2]);
});

test('an open during a request is kept for the next one', async () => {
  await recordOpenDaysAgo(2);
  deviceOptions.fetch.mockImplementationOnce((url, init) =>
    recordOpenDaysAgo(0).then(() => fetch(url, init)),
  );
  await device.synchronize();
  await device.synchronize();
  expect(listSentAges()).toEqual([2, 0]);
});
