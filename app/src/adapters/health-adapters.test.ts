import { createHealthConnectPlatform } from './health-connect';
import { createHealthKitPlatform } from './health-kit';
import { ACTIVITIES } from '@triada/domain/workouts/records';
import { describe, expect, test } from 'vitest';
import { createHealthConnectDouble } from '../testing/health-connect-double';
import { createHealthKitDouble } from '../testing/health-kit-double';

const START = '2027-03-10T14:00:00.000Z';
const END = '2027-03-10T14:30:00.000Z';
const WEIGHT = { kind: 'weight', measuredAt: START, weightKg: 80 };
const RUN = { kind: 'workout', activity: 'running', startedAt: START, minutes: 30, distanceKm: 5.25 };

async function openApp(store, appId, createDouble, createPlatform) {
  const library = createDouble(store, appId);
  const platform = createPlatform(library, appId);
  await platform.requestAccess();
  return { library, platform };
}

/** Opens this app and another one on the same health store. */
async function openPhone(store, createDouble, createPlatform) {
  const { platform } = await openApp(store, 'com.example.triada', createDouble, createPlatform);
  const otherApp = await openApp(store, 'com.example.watch', createDouble, createPlatform);
  const readChanges = (kind, cursor?) =>
    platform.readChanges({ kind, cursor, since: '2027-03-01T00:00:00.000Z' });
  const readMeasurements = async (kind, cursor?) =>
    (await readChanges(kind, cursor)).samples.map((sample) => sample.measurement);
  return { store, platform, otherApp, readChanges, readMeasurements };
}

function openIphone(overrides = {}) {
  return openPhone(
    { samples: [], deniedTypes: [], revision: 0, ...overrides },
    createHealthKitDouble,
    createHealthKitPlatform,
  );
}

function openAndroidPhone(overrides = {}) {
  return openPhone(
    { changeLog: [], deniedPermissions: [], ...overrides },
    createHealthConnectDouble,
    createHealthConnectPlatform,
  );
}

describe.each([
  ['HealthKit', openIphone],
  ['Health Connect', openAndroidPhone],
])('%s fulfils the port', (_name, openTestPhone) => {
  test('grants both kinds after the prompt', async () => {
    const { platform } = await openTestPhone();
    expect(await platform.listGrantedKinds()).toEqual(['weight', 'workout']);
  });

  test.each([WEIGHT, RUN])('reads a written $kind back as its own', async (measurement) => {
    const { platform, readChanges } = await openTestPhone();
    await platform.writeSample('record', measurement);
    expect((await readChanges(measurement.kind)).samples).toMatchObject([{ isOwn: true, measurement }]);
  });

  test('round-trips all ten activities', async () => {
    const { platform, readMeasurements } = await openTestPhone();
    for (const activity of ACTIVITIES)
      await platform.writeSample(activity, { ...RUN, activity, distanceKm: undefined });
    expect((await readMeasurements('workout')).map(({ activity }) => activity)).toEqual(ACTIVITIES);
  });

  test('replaces the sample when a record is written twice', async () => {
    const { platform, readMeasurements } = await openTestPhone();
    await platform.writeSample('record', WEIGHT);
    await platform.writeSample('record', { ...WEIGHT, weightKg: 79.5 });
    expect(await readMeasurements('weight')).toMatchObject([{ weightKg: 79.5 }]);
  });

  test('returns all changes after a cursor, and none before it', async () => {
    const { otherApp, readChanges } = await openTestPhone();
    await otherApp.platform.writeSample('before', WEIGHT);
    const { cursor } = await readChanges('weight');
    const weightsKg = [71, 72, 73];
    for (const weightKg of weightsKg)
      await otherApp.platform.writeSample(`after-${weightKg}`, { ...WEIGHT, weightKg });

    expect((await readChanges('weight', cursor)).samples).toMatchObject(
      weightsKg.map((weightKg) => ({ isOwn: false, measurement: { weightKg } })),
    );
  });

  test('leaves out samples before `since`', async () => {
    const { otherApp, readMeasurements } = await openTestPhone();
    await otherApp.platform.writeSample('old', { ...WEIGHT, measuredAt: '2027-02-01T00:00:00.000Z' });
    expect(await readMeasurements('weight')).toEqual([]);
  });

  test("reports another app's deletion", async () => {
    const { otherApp, readChanges } = await openTestPhone();
    await otherApp.platform.writeSample('run', RUN);
    const { samples, cursor } = await readChanges('workout');
    await otherApp.platform.deleteSample('run', RUN);
    expect((await readChanges('workout', cursor)).deletedSampleIds).toEqual([samples[0].sampleId]);
  });

  test('deletes only the sample of the given record', async () => {
    const { platform, readMeasurements } = await openTestPhone();
    await platform.writeSample('deleted', WEIGHT);
    await platform.writeSample('kept', { ...WEIGHT, weightKg: 70 });
    await platform.deleteSample('deleted', WEIGHT);
    expect(await readMeasurements('weight')).toMatchObject([{ weightKg: 70 }]);
  });

  test('accepts the deletion of a sample that no longer exists', async () => {
    const { platform } = await openTestPhone();
    await expect(platform.deleteSample('missing', RUN)).resolves.toBeUndefined();
  });
});

describe('HealthKit', () => {
  test('reads a weight saved in pounds as kilograms', async () => {
    const { otherApp, readMeasurements } = await openIphone();
    await otherApp.library.saveQuantitySample(
      'HKQuantityTypeIdentifierBodyMass',
      'lb',
      187.4,
      new Date(START),
      new Date(START),
    );
    expect((await readMeasurements('weight'))[0].weightKg).toBeCloseTo(85.003, 3);
  });

  test('writes a workout in seconds and metres', async () => {
    const { store, platform } = await openIphone();
    await platform.writeSample('run', RUN);
    expect(store.samples[0].workout).toMatchObject({
      workoutActivityType: 37,
      duration: { quantity: 1800 },
      totalDistance: { quantity: 5250 },
    });
  });

  test.each([
    ['functional strength training as weights', 20, [{ activity: 'weights' }]],
    ['tennis as nothing', 48, []],
  ])('reads %s', async (_description, activityType, expected) => {
    const { otherApp, readMeasurements } = await openIphone();
    await otherApp.library.saveWorkoutSample(activityType, [], new Date(START), new Date(END));
    expect(await readMeasurements('workout')).toMatchObject(expected);
  });

  test('leaves out a kind whose write permission was denied', async () => {
    const { platform } = await openIphone({ deniedTypes: ['HKQuantityTypeIdentifierBodyMass'] });
    expect(await platform.listGrantedKinds()).toEqual(['workout']);
  });
});

describe('Health Connect', () => {
  const INTERVAL = { startTime: START, endTime: END };

  test('reads a weight saved in pounds as kilograms', async () => {
    const { otherApp, readMeasurements } = await openAndroidPhone();
    await otherApp.library.insertRecords([
      { recordType: 'Weight', time: START, weight: { value: 187.4, unit: 'pounds' } },
    ]);
    expect((await readMeasurements('weight'))[0].weightKg).toBeCloseTo(85.003, 3);
  });

  test('writes a run as a session and a distance', async () => {
    const { store, platform } = await openAndroidPhone();
    await platform.writeSample('run', RUN);
    expect(store.changeLog).toMatchObject([
      { record: { ...INTERVAL, exerciseType: 56 } },
      { record: { ...INTERVAL, distance: { inMeters: 5250 } } },
    ]);
  });

  test('deletes the distance together with its session', async () => {
    const { store, platform } = await openAndroidPhone();
    await platform.writeSample('run', RUN);
    await platform.deleteSample('run', RUN);
    const deletions = store.changeLog.filter((change) => change.isDeletion);
    expect(deletions.map(({ record }) => record.recordType)).toEqual(['ExerciseSession', 'Distance']);
  });

  test("doesn't add another app's distance to a session", async () => {
    const { platform, otherApp, readMeasurements } = await openAndroidPhone();
    await platform.writeSample('run', RUN);
    await otherApp.library.insertRecords([
      { ...INTERVAL, recordType: 'Distance', distance: { value: 3, unit: 'miles' } },
    ]);
    expect(await readMeasurements('workout')).toEqual([RUN]);
  });

  test.each([
    ['a treadmill run as running', 57, [{ activity: 'running' }]],
    ['tennis as nothing', 76, []],
  ])('reads %s', async (_description, exerciseType, expected) => {
    const { otherApp, readMeasurements } = await openAndroidPhone();
    await otherApp.library.insertRecords([{ ...INTERVAL, recordType: 'ExerciseSession', exerciseType }]);
    expect(await readMeasurements('workout')).toMatchObject(expected);
  });

  test('reads everything again after its token expired', async () => {
    const { store, otherApp, readChanges, readMeasurements } = await openAndroidPhone();
    await otherApp.platform.writeSample('scale', WEIGHT);
    const { cursor } = await readChanges('weight');
    store.areTokensExpired = true;
    expect(await readMeasurements('weight', cursor)).toEqual([WEIGHT]);
  });

  test('syncs workouts without distance when that permission was denied', async () => {
    const deniedPermissions = ['read', 'write'].map((accessType) => ({ accessType, recordType: 'Distance' }));
    const { platform, readMeasurements } = await openAndroidPhone({ deniedPermissions });
    await platform.writeSample('run', RUN);
    expect(await readMeasurements('workout')).toEqual([{ ...RUN, distanceKm: undefined }]);
  });

  test('leaves out a kind whose read permission was denied', async () => {
    const { platform } = await openAndroidPhone({
      deniedPermissions: [{ accessType: 'read', recordType: 'ExerciseSession' }],
    });
    expect(await platform.listGrantedKinds()).toEqual(['weight']);
  });

  test('is unavailable while its provider needs an update', async () => {
    const { platform } = await openAndroidPhone({ sdkStatus: 2 });
    expect(await platform.isAvailable()).toBe(false);
  });
});
