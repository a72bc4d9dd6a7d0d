import { createHealthSync } from '@triada/app/features/health/health-sync';
import { countOutboxSaves } from '@triada/app/sync/outbox';
import { buildCreate, buildDelete, buildPatch } from '@triada/domain/sync/changes';
import { buildWorkout } from '@triada/domain/testing/fixtures';
import { addDays, getInstant, getLocalDate } from '@triada/domain/time/calendar';
import { buildExercise } from '@triada/domain/workouts/testing/fixtures';
import { describe, expect, test, vi } from 'vitest';
import { syncInOrder } from '../testing/devices';
import { startTestServer } from '../testing/test-server';
import { openHeadlessDevice } from './headless-device';
import { createMemoryDatabases } from './memory-databases';
import { createSimulatedHealth } from './simulated-health';

const server = await startTestServer();
const TIME_ZONE = 'America/Mexico_City';
const TODAY = getLocalDate(new Date(), TIME_ZONE);
const DATE = addDays(TODAY, -3);
const getInstantAt = (time) => getInstant({ date: DATE, time }, TIME_ZONE).toISOString();

const WATCH_WALK = {
  kind: 'workout',
  activity: 'walking',
  startedAt: getInstantAt('19:30'),
  minutes: 25,
  distanceKm: 2,
};
const WATCH_WEIGHTS = { kind: 'workout', activity: 'weights', startedAt: getInstantAt('18:01'), minutes: 43 };
const SCALE_READING = { kind: 'weight', measuredAt: getInstantAt('07:00'), weightKg: 80 };
const BODY_ENTRY = { date: DATE, measuredAt: getInstantAt('07:05'), weightKg: 80 };
const LIFTING_LOG = buildWorkout({
  date: DATE,
  loggedOn: DATE,
  activity: 'weights',
  startedAt: getInstantAt('18:00'),
  minutes: 45,
  exercises: [buildExercise()],
});
const IMPORT_ID = 'healthConnect:sample';

async function openPhone({ user, health = createSimulatedHealth(), databases } = {}) {
  user ??= await server.createUser();
  const session = await openHeadlessDevice(server.url, user, { databases });
  return {
    user,
    health,
    session,
    store: session.store,
    healthSync: createHealthSync(session, health.platform, () => TIME_ZONE),
  };
}

async function openPhoneWithImport(measurement) {
  const phone = await openPhone();
  phone.health.putSample('sample', measurement);
  await phone.healthSync.turnOn();
  return phone;
}

async function openPhoneWithExport(type, data) {
  const phone = await openPhone();
  await phone.store.saveChanges([buildCreate(type, 'log', data)]);
  await phone.healthSync.turnOn();
  return phone;
}

describe('export', () => {
  test('a weight that is synced three times and then edited stays one entry and one sample', async () => {
    const { health, store, healthSync } = await openPhoneWithExport('bodyEntry', BODY_ENTRY);
    for (let passIndex = 0; passIndex < 3; passIndex += 1) await healthSync.synchronize();
    await store.saveChanges([buildPatch('bodyEntry', 'log', { weightKg: 79.5 })]);
    await healthSync.synchronize();
    await healthSync.synchronize();

    expect(await store.listRecords('bodyEntry')).toMatchObject([{ id: 'log', weightKg: 79.5 }]);
    expect(health.listSamples()).toMatchObject([{ measurement: { weightKg: 79.5 } }]);
  });

  test('an unchanged record is not written again', async () => {
    const { health, healthSync } = await openPhoneWithExport('workout', LIFTING_LOG);
    const writeSample = vi.spyOn(health.platform, 'writeSample');
    await healthSync.synchronize();
    expect(writeSample).not.toHaveBeenCalled();
  });

  test('deleting a workout deletes its sample', async () => {
    const { health, store, healthSync } = await openPhoneWithExport('workout', LIFTING_LOG);
    expect(health.listSamples()).toHaveLength(1);
    await store.saveChanges([buildDelete('workout', 'log')]);
    await healthSync.synchronize();
    expect(health.listSamples()).toEqual([]);
  });

  test('a refused write is reported, blocks no other, and is retried', async () => {
    const { health, store, healthSync } = await openPhone();
    await store.saveChanges(['a', 'b'].map((id) => buildCreate('bodyEntry', id, BODY_ENTRY)));
    vi.spyOn(health.platform, 'writeSample').mockRejectedValueOnce(new Error('Rate limited'));
    await healthSync.turnOn();
    expect([healthSync.state.getState().problem, health.listSamples().length]).toEqual(['failed', 1]);

    await healthSync.synchronize();
    expect([healthSync.state.getState().problem, health.listSamples().length]).toEqual([undefined, 2]);
  });

  test("a second account on the phone doesn't import the first account's samples", async () => {
    const { health } = await openPhoneWithExport('bodyEntry', BODY_ENTRY);
    const { store, healthSync } = await openPhone({ health });
    await healthSync.turnOn();
    expect(await store.listRecords('bodyEntry')).toEqual([]);
  });
});

describe('import', () => {
  test('a workout earns the mark for its own local day', async () => {
    const { store } = await openPhoneWithImport(WATCH_WALK);
    expect(await store.listRecords('dayMarks')).toMatchObject([{ date: DATE, physical: expect.any(String) }]);
  });

  test('a deleted import stays deleted on a fresh install', async () => {
    const { user, health, store, session } = await openPhoneWithImport(WATCH_WALK);
    await store.saveChanges([buildDelete('workout', IMPORT_ID)]);
    await session.synchronize();

    const freshInstall = await openPhone({ user, health });
    await freshInstall.session.synchronize();
    await freshInstall.healthSync.turnOn();
    await freshInstall.session.synchronize();
    expect(await freshInstall.store.listRecords('workout')).toEqual([]);
    expect(await countOutboxSaves(freshInstall.session.database)).toMatchObject({ unsentCount: 0 });
  });

  test('a deleted import stays deleted when everything is read again', async () => {
    const { store, healthSync } = await openPhoneWithImport(WATCH_WALK);
    await store.saveChanges([buildDelete('workout', IMPORT_ID)]);
    await healthSync.turnOff();
    await healthSync.turnOn();
    expect(await store.listRecords('workout')).toEqual([]);
  });

  test('two devices that import one sample make one record', async () => {
    const phone = await openPhoneWithImport(SCALE_READING);
    const tablet = await openPhone({ user: phone.user, health: phone.health });
    await tablet.healthSync.turnOn();
    await phone.session.synchronize();
    await tablet.session.synchronize();
    expect(await tablet.store.listRecords('bodyEntry')).toMatchObject([
      { id: IMPORT_ID, source: 'healthConnect' },
    ]);
  });

  test("an edit on the platform keeps the user's edit of another field", async () => {
    const { health, store, healthSync } = await openPhoneWithImport(WATCH_WALK);
    await store.saveChanges([buildPatch('workout', IMPORT_ID, { distanceKm: 3 })]);
    health.putSample('sample', { ...WATCH_WALK, minutes: 40 });
    await healthSync.synchronize();
    expect(await store.listRecords('workout')).toMatchObject([{ minutes: 40, distanceKm: 3 }]);
  });

  test('a deletion on the platform deletes the import', async () => {
    const { health, store, healthSync } = await openPhoneWithImport(WATCH_WALK);
    health.removeSample('sample');
    await healthSync.synchronize();
    expect(await store.listRecords('workout')).toEqual([]);
  });

  test('a sample that replaces a deleted one is imported', async () => {
    const { health, store, healthSync } = await openPhoneWithImport(WATCH_WALK);
    health.removeSample('sample');
    health.putSample('replacement', { ...WATCH_WALK, minutes: 20 });
    await healthSync.synchronize();
    expect(await store.listRecords('workout')).toMatchObject([{ minutes: 20 }]);
  });

  test.each([
    ['workout', WATCH_WEIGHTS, { exercises: [buildExercise()] }],
    ['bodyEntry', SCALE_READING, { waistCm: 90 }],
  ])(
    'a deletion on the platform keeps what the user added to a %s',
    async (type, measurement, addedFields) => {
      const { health, store, healthSync } = await openPhoneWithImport(measurement);
      await store.saveChanges([buildPatch(type, IMPORT_ID, addedFields)]);
      health.removeSample('sample');
      await healthSync.synchronize();
      expect(await store.listRecords(type)).toMatchObject([addedFields]);
    },
  );

  test.each([
    ['a 6 kg weight is skipped', 'bodyEntry', { ...SCALE_READING, weightKg: 6 }, []],
    ['a 10-second workout is skipped', 'workout', { ...WATCH_WALK, minutes: 1 / 6 }, []],
    ['a 12-hour workout is capped', 'workout', { ...WATCH_WALK, minutes: 720 }, [{ minutes: 600 }]],
    ['a distance of 0 is left out', 'workout', { ...WATCH_WALK, distanceKm: 0 }, [{ minutes: 25 }]],
  ])('%s, so the server refuses nothing', async (_description, type, measurement, expected) => {
    const { store, session } = await openPhoneWithImport(measurement);
    await session.synchronize();
    expect(await store.listRecords(type)).toMatchObject(expected);
    expect(await countOutboxSaves(session.database)).toMatchObject({ unsentCount: 0 });
  });
});

describe('double counting', () => {
  test("a log followed by the watch's sample is one workout with its sets, and one sample", async () => {
    const { health, store, healthSync } = await openPhoneWithExport('workout', LIFTING_LOG);
    health.putSample('sample', WATCH_WEIGHTS);
    await healthSync.synchronize();
    expect(await store.listRecords('workout')).toMatchObject([LIFTING_LOG]);
    expect(health.listSamples()).toMatchObject([{ isOwn: false }]);
  });

  test("the watch's sample followed by a log on another device is one workout with its sets", async () => {
    const phone = await openPhoneWithImport(WATCH_WEIGHTS);
    const tablet = await openPhone({ user: phone.user });
    await tablet.store.saveChanges([buildCreate('workout', 'log', LIFTING_LOG)]);
    await tablet.session.synchronize();
    await phone.session.synchronize();
    expect(await phone.store.listRecords('workout')).toMatchObject([LIFTING_LOG]);
  });

  test("a log gains the watch's distance", async () => {
    const { store } = await openPhoneWithImport(WATCH_WALK);
    await store.saveChanges([
      buildCreate('workout', 'log', buildWorkout({ date: DATE, startedAt: WATCH_WALK.startedAt })),
    ]);
    expect(await store.listRecords('workout')).toMatchObject([{ id: 'log', distanceKm: 2 }]);
  });

  test('a sample that is merged into a back-dated log still earns its mark', async () => {
    const { health, store, healthSync } = await openPhoneWithExport('workout', {
      ...LIFTING_LOG,
      loggedOn: TODAY,
    });
    health.putSample('sample', WATCH_WEIGHTS);
    await healthSync.synchronize();
    expect(await store.getRecord('dayMarks', DATE)).toHaveProperty('physical');
  });

  test('a typed weight and the same reading from a scale are one entry', async () => {
    const { health, store, healthSync } = await openPhoneWithExport('bodyEntry', BODY_ENTRY);
    health.putSample('sample', { ...SCALE_READING, weightKg: 80.04 });
    await healthSync.synchronize();
    expect(await store.listRecords('bodyEntry')).toMatchObject([{ id: 'log' }]);
  });
});

describe.each(['phone', 'tablet'])('an edit on an offline tablet, when the %s syncs first', (firstDevice) => {
  const SETS = { exercises: [buildExercise()] };
  const WALK_LOG = buildWorkout({ date: DATE, startedAt: WATCH_WALK.startedAt });

  async function editOnTablet(phone, change) {
    const tablet = await openPhone({ user: phone.user });
    await syncInOrder(phone.session, tablet.session);
    await tablet.store.saveChanges([change]);
    return tablet;
  }

  async function syncDevices(phone, tablet) {
    const sessions =
      firstDevice === 'phone' ? [phone.session, tablet.session] : [tablet.session, phone.session];
    await syncInOrder(...sessions, ...sessions);
  }

  test.each([
    ['sets', 'workout', WATCH_WEIGHTS, SETS, LIFTING_LOG],
    ['a corrected distance', 'workout', WATCH_WALK, { distanceKm: 3 }, WALK_LOG],
    ['a waist measurement', 'bodyEntry', SCALE_READING, { waistCm: 90 }, BODY_ENTRY],
  ])('a merge into a log keeps %s', async (_description, type, measurement, editedFields, log) => {
    const phone = await openPhoneWithImport(measurement);
    const tablet = await editOnTablet(phone, buildPatch(type, IMPORT_ID, editedFields));
    await phone.store.saveChanges([buildCreate(type, 'log', log)]);
    await syncDevices(phone, tablet);
    expect(await phone.store.getRecord(type, IMPORT_ID)).toMatchObject(editedFields);
  });

  test('a merge into a longer import leaves one workout, with the sets', async () => {
    const phone = await openPhoneWithImport(WATCH_WEIGHTS);
    const tablet = await editOnTablet(phone, buildPatch('workout', IMPORT_ID, SETS));
    phone.health.putSample('longer', { ...WATCH_WEIGHTS, minutes: 50 });
    await phone.healthSync.synchronize();
    await syncDevices(phone, tablet);
    expect(await phone.store.listRecords('workout')).toMatchObject([SETS]);
    expect(await tablet.store.listRecords('workout')).toMatchObject([SETS]);
  });

  test.each([
    ['sets', 'workout', WATCH_WEIGHTS, SETS],
    ['a waist measurement', 'bodyEntry', SCALE_READING, { waistCm: 90 }],
  ])('a deletion on the platform keeps %s', async (_description, type, measurement, editedFields) => {
    const phone = await openPhoneWithImport(measurement);
    const tablet = await editOnTablet(phone, buildPatch(type, IMPORT_ID, editedFields));
    phone.health.removeSample('sample');
    await phone.healthSync.synchronize();
    await syncDevices(phone, tablet);
    expect(await phone.store.listRecords(type)).toMatchObject([editedFields]);
  });

  test("the watch's distance doesn't replace one typed into the log", async () => {
    const phone = await openPhoneWithExport('workout', WALK_LOG);
    const tablet = await editOnTablet(phone, buildPatch('workout', 'log', { distanceKm: 3 }));
    phone.health.putSample('sample', WATCH_WALK);
    await phone.healthSync.synchronize();
    await syncDevices(phone, tablet);
    expect(await phone.store.listRecords('workout')).toMatchObject([{ id: 'log', distanceKm: 3 }]);
  });

  test("a second import of the sample doesn't revert the edit", async () => {
    const phone = await openPhoneWithImport(SCALE_READING);
    const tablet = await openPhone({ user: phone.user, health: phone.health });
    await tablet.healthSync.turnOn();
    await tablet.store.saveChanges([buildPatch('bodyEntry', IMPORT_ID, { weightKg: 79 })]);
    await syncDevices(phone, tablet);
    expect(await phone.store.listRecords('bodyEntry')).toMatchObject([{ weightKg: 79 }]);
  });
});

describe('the setting', () => {
  test('starts off', async () => {
    const { health, store, healthSync } = await openPhone();
    health.putSample('sample', WATCH_WALK);
    await healthSync.synchronize();
    expect(await store.listRecords('workout')).toEqual([]);
  });

  test('survives a restart', async () => {
    const databases = createMemoryDatabases();
    const { user, session, healthSync } = await openPhone({ databases });
    await healthSync.turnOn();
    await session.close();
    expect((await openPhone({ user, databases })).healthSync.state.getState().since).toBeDefined();
  });

  test('turns off when permission is revoked', async () => {
    const { health, healthSync } = await openPhoneWithImport(WATCH_WALK);
    health.setGrantedKinds([]);
    await healthSync.synchronize();
    expect(healthSync.state.getState()).toEqual({ problem: 'denied' });
  });

  test('syncs only the kinds that have permission', async () => {
    const { health, store, healthSync } = await openPhone();
    health.setGrantedKinds(['workout']);
    await store.saveChanges([
      buildCreate('bodyEntry', 'entry', BODY_ENTRY),
      buildCreate('workout', 'log', LIFTING_LOG),
    ]);
    await healthSync.turnOn();
    expect(health.listSamples()).toMatchObject([{ measurement: { kind: 'workout' } }]);
  });
});
