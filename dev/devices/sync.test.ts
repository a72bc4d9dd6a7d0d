import { flushOutbox } from '@triada/app/sync/flush-outbox';
import { countOutboxSaves } from '@triada/app/sync/outbox';
import { listCompleteDates } from '@triada/domain/habits/completion';
import { buildMark } from '@triada/domain/habits/marks';
import { streakOn } from '@triada/domain/habits/streak';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { buildCompleteDays, buildMealLog, buildProfile, buildWorkout } from '@triada/domain/testing/fixtures';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { describe, expect, test, vi } from 'vitest';
import { openTwoDevices, syncInOrder } from '../testing/devices';
import { startTestServer } from '../testing/test-server';
import { openHeadlessDevice, uploadChanges } from './headless-device';

const server = await startTestServer();
const NOW = { date: '2027-03-10', instant: '2027-03-10T18:00:00Z' };

async function getCurrentStreak(device, today) {
  return streakOn(listCompleteDates(await device.store.listRecords('dayMarks')), today).current;
}

describe('marks', () => {
  test('a day that syncs late joins the streak on both devices', async () => {
    const [deviceA, deviceB] = await openTwoDevices(server);
    await deviceA.store.saveChanges(buildCompleteDays('2027-03-08', 4));
    await syncInOrder(deviceA, deviceB);
    await deviceA.store.saveChanges(buildCompleteDays('2027-03-09', 1));
    await deviceB.store.saveChanges(buildCompleteDays('2027-03-10', 1));
    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await getCurrentStreak(deviceA, '2027-03-11')).toBe(6);
    expect(await getCurrentStreak(deviceB, '2027-03-11')).toBe(6);
  });

  test('a day split between two offline devices completes once', async () => {
    const [deviceA, deviceB] = await openTwoDevices(server);
    await deviceA.store.saveChanges([buildMark('mental', NOW), buildCreate('mealLog', 'a', buildMealLog())]);
    await deviceB.store.saveChanges([
      buildMark('financial', NOW),
      buildCreate('mealLog', 'b', buildMealLog()),
    ]);
    await syncInOrder(deviceA, deviceB, deviceA);

    expect(await getCurrentStreak(deviceA, NOW.date)).toBe(1);
    expect(await getCurrentStreak(deviceB, NOW.date)).toBe(1);
  });

  test('flushing the outbox also sends a mark that the pull earned', async () => {
    const [deviceA, deviceB] = await openTwoDevices(server);
    await deviceA.store.saveChanges([buildCreate('mealLog', 'a', buildMealLog())]);
    await deviceB.store.saveChanges([buildCreate('mealLog', 'b', buildMealLog())]);
    await deviceA.synchronize();
    await flushOutbox(deviceB);
    expect(await countOutboxSaves(deviceB.database)).toMatchObject({ unsentCount: 0 });
  });

  test('a mark stays when its log is deleted', async () => {
    const [device] = await openTwoDevices(server);
    await device.store.saveChanges([buildCreate('workout', 'a', buildWorkout())]);
    await device.store.saveChanges([buildDelete('workout', 'a')]);
    expect(await device.store.getRecord('dayMarks', NOW.date)).toHaveProperty('physical');
  });
});

describe('merging', () => {
  test('a retry after a lost response does not duplicate a meal', async () => {
    const lossyFetch = vi.fn(fetch).mockImplementationOnce(async (url, init) => {
      await fetch(url, init);
      throw new TypeError('Connection reset');
    });
    const [deviceA, deviceB] = await openTwoDevices(server, { fetch: lossyFetch });
    await deviceA.store.saveChanges([buildCreate('mealLog', 'a', buildMealLog())]);
    await expect(deviceA.synchronize()).rejects.toThrow('No API response');
    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.store.listRecords('mealLog')).toHaveLength(1);
    expect(await deviceB.store.listRecords('dayMarks')).toEqual([]);
  });

  test('the last edit to arrive wins over an earlier one from a fast clock', async () => {
    const [deviceA, deviceB] = await openTwoDevices(server);
    await deviceA.store.saveChanges([
      buildCreate('bodyEntry', 'a', { date: NOW.date, measuredAt: '2027-03-10T19:00:00Z', weightKg: 80 }),
    ]);
    await syncInOrder(deviceA, deviceB);
    await deviceB.store.saveChanges([
      buildPatch('bodyEntry', 'a', { measuredAt: NOW.instant, weightKg: 79 }),
    ]);
    await syncInOrder(deviceB, deviceA);

    expect(await deviceA.store.getRecord('bodyEntry', 'a')).toMatchObject({ weightKg: 79 });
    expect(await deviceB.store.getRecord('bodyEntry', 'a')).toMatchObject({ weightKg: 79 });
  });

  test('edits to different fields both survive', async () => {
    const [deviceA, deviceB] = await openTwoDevices(server);
    await deviceA.store.saveChanges([buildPatch('diet', 'diet', { peanut: true })]);
    await deviceB.store.saveChanges([buildPatch('diet', 'diet', { vegan: true })]);
    await syncInOrder(deviceA, deviceB);
    expect(await deviceB.store.getRecord('diet', 'diet')).toMatchObject({ peanut: true, vegan: true });
  });

  test('a stale edit does not restore a deleted record', async () => {
    const [deviceA, deviceB] = await openTwoDevices(server);
    await deviceA.store.saveChanges([buildCreate('workout', 'a', buildWorkout())]);
    await syncInOrder(deviceA, deviceB);
    await deviceA.store.saveChanges([buildDelete('workout', 'a')]);
    await deviceB.store.saveChanges([buildPatch('workout', 'a', { minutes: 50 })]);
    await syncInOrder(deviceA, deviceB);
    expect(await deviceB.store.listRecords('workout')).toEqual([]);
  });

  test('text that looks like JSON or SQL stays text', async () => {
    const [deviceA, deviceB] = await openTwoDevices(server);
    const profile = buildProfile({
      name: '{"a":1}',
      moneyGoal: `null'); drop table records; -- \\u0000 "🍍"\n` + '2',
    });
    await deviceA.store.saveChanges([buildCreate('profile', 'profile', profile)]);
    await syncInOrder(deviceA, deviceB);
    expect(await deviceB.store.getRecord('profile', 'profile')).toEqual({ ...profile, id: 'profile' });
  });
});

test('one request brings a returning device up to date', async () => {
  const countingFetch = vi.fn(fetch);
  const [deviceA, deviceB] = await openTwoDevices(server, { fetch: countingFetch });
  await deviceA.store.saveChanges(buildCompleteDays('2027-03-10', 1));
  await deviceB.store.saveChanges(buildCompleteDays('2027-03-09', 30));
  await syncInOrder(deviceB, deviceA);

  expect(await getCurrentStreak(deviceA, '2027-03-10')).toBe(31);
  expect(countingFetch).toHaveBeenCalledTimes(1);
});

test('a new device pulls a history of several pages', async () => {
  const user = await server.createUser();
  await uploadChanges(server.url, user, buildCompleteDays('2027-03-10', 2500));
  const device = await openHeadlessDevice(server.url, user);
  await device.synchronize();
  expect(await getCurrentStreak(device, '2027-03-10')).toBe(2500);
});

test("a device detects that its clock is more than a day from the server's", async () => {
  const [device] = await openTwoDevices(server);
  server.advanceClock(2 * MS_PER_DAY);
  await device.synchronize();
  expect(device.state.getState().isClockWrong).toBe(true);
});
