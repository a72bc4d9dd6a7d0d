import { randomUUID } from 'node:crypto';
import { openHeadlessDevice, uploadChanges } from '@triada/dev/devices/headless-device';
import { startTestServer } from '@triada/dev/testing/test-server';
import { listCompleteDates } from '@triada/domain/habits/completion';
import { listEarnedCodes, listMedals } from '@triada/domain/medals/medals';
import { buildCreate, buildDelete } from '@triada/domain/sync/changes';
import { buildCompleteDays, buildWorkout } from '@triada/domain/testing/fixtures';
import { expect, test } from 'vitest';
import { loadEarnedMedals } from './load-earned-medals';

const server = await startTestServer();
const TODAY = '2027-03-10';
const NOW = new Date(`${TODAY}T18:00:00Z`);
const WEIGHT_ENTRY = { date: TODAY, measuredAt: NOW.toISOString(), weightKg: 70 };

function listServerMedals(user) {
  return server.runAsUser(user, (tx) => loadEarnedMedals(tx, user.account.id, NOW));
}

async function listDeviceMedals({ store }) {
  const completeDates = listCompleteDates(await store.listRecords('dayMarks'));
  return listMedals({ completeDates, awards: await store.listRecords('medalAward') }, TODAY);
}

test('a sync that takes the streak from 2 to 8 earns the 3- and 7-day medals, once each', async () => {
  const user = await server.createUser();
  const device = await openHeadlessDevice(server.url, user);
  await device.store.saveChanges(buildCompleteDays(TODAY, 2));
  await uploadChanges(server.url, user, buildCompleteDays('2027-03-08', 6));
  await device.synchronize();

  expect(listEarnedCodes(await listDeviceMedals(device))).toEqual(['streak3', 'streak7']);
  expect(await listServerMedals(user)).toEqual(['streak3', 'streak7']);
});

test('400 complete days give a streak of 400 and one 365-day medal', async () => {
  const user = await server.createUser();
  await uploadChanges(server.url, user, buildCompleteDays(TODAY, 400));
  const device = await openHeadlessDevice(server.url, user);
  await device.synchronize();

  expect((await listDeviceMedals(device)).filter((medal) => medal.code === 'streak365')).toEqual([
    { code: 'streak365', earnedOn: '2027-02-03', progress: { current: 400, target: 365 } },
  ]);
  expect(await listServerMedals(user)).toEqual(['streak3', 'streak7', 'streak30', 'streak100', 'streak365']);
});

test.each([
  ['firstWorkout', 'workout', buildWorkout()],
  ['firstPhoto', 'bodyEntry', { ...WEIGHT_ENTRY, photoId: randomUUID(), pose: 'front' }],
])('%s stays when its log is deleted before any sync', async (code, type, data) => {
  const user = await server.createUser();
  const device = await openHeadlessDevice(server.url, user);
  const logId = randomUUID();
  await device.store.saveChanges([buildCreate(type, logId, data)]);
  await device.store.saveChanges([buildDelete(type, logId)]);
  await device.synchronize();

  expect(await listServerMedals(user)).toEqual([code]);
});

test('a weight with no photo earns no medal', async () => {
  const user = await server.createUser();
  await uploadChanges(server.url, user, [buildCreate('bodyEntry', randomUUID(), WEIGHT_ENTRY)]);
  expect(await listServerMedals(user)).toEqual([]);
});

test('first workouts on two offline devices merge into one medal', async () => {
  const user = await server.createUser();
  const device = await openHeadlessDevice(server.url, user);
  await device.store.saveChanges([buildCreate('workout', randomUUID(), buildWorkout())]);
  await uploadChanges(server.url, user, [buildCreate('workout', randomUUID(), buildWorkout())]);
  await device.synchronize();

  expect(await device.store.listRecords('medalAward')).toHaveLength(1);
});

test('the server refuses a stored award for a streak medal', async () => {
  const award = buildCreate('medalAward', 'streak365', { code: 'streak365', earnedOn: TODAY });
  await expect(uploadChanges(server.url, await server.createUser(), [award])).rejects.toThrow(
    'did not accept',
  );
});
