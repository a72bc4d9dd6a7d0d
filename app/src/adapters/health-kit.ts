/* eslint-disable @typescript-eslint/no-unsafe-enum-assignment -- Importing the library's enums would load React Native. The compiler checks each number against its member. */
import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { SAMPLE_KINDS, type HealthSample, type Measurement } from '@triada/domain/health/measurements';
import { ACTIVITIES, type Activity } from '@triada/domain/workouts/records';
import { getEndDate } from '@triada/domain/workouts/workout-interval';
import type { ChangeResult, HealthPlatform } from '../ports/health';

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | 'authorizationStatusFor'
  | 'deleteObjects'
  | 'isHealthDataAvailableAsync'
  | 'queryQuantitySamplesWithAnchor'
  | 'queryWorkoutSamplesWithAnchor'
  | 'requestAuthorization'
  | 'saveQuantitySample'
  | 'saveWorkoutSample'
>;

const METERS_PER_KM = 1000;
const SECONDS_PER_MINUTE = 60;
const NO_LIMIT = 0;
const SHARING_AUTHORIZED: HealthKit.AuthorizationStatus.sharingAuthorized = 2;

// The raw keys, as Apple Health's own exports show them. The library passes keys through unchanged, and its
// types call these "HKSyncIdentifier" and "HKSyncVersion".
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';

const SAMPLE_TYPES = {
  weight: 'HKQuantityTypeIdentifierBodyMass',
  workout: 'HKWorkoutTypeIdentifier',
} as const;

/** The first type is written, and all are read. */
const ACTIVITY_TYPES: Record<Activity, [HealthKit.WorkoutActivityType, ...HealthKit.WorkoutActivityType[]]> =
  {
    weights: [
      50 satisfies HealthKit.WorkoutActivityType.traditionalStrengthTraining,
      20 satisfies HealthKit.WorkoutActivityType.functionalStrengthTraining,
    ],
    running: [37 satisfies HealthKit.WorkoutActivityType.running],
    walking: [52 satisfies HealthKit.WorkoutActivityType.walking],
    cycling: [13 satisfies HealthKit.WorkoutActivityType.cycling],
    swimming: [46 satisfies HealthKit.WorkoutActivityType.swimming],
    dance: [
      77 satisfies HealthKit.WorkoutActivityType.cardioDance,
      78 satisfies HealthKit.WorkoutActivityType.socialDance,
      14 satisfies HealthKit.WorkoutActivityType.dance,
      15 satisfies HealthKit.WorkoutActivityType.danceInspiredTraining,
    ],
    yoga: [57 satisfies HealthKit.WorkoutActivityType.yoga],
    hiit: [63 satisfies HealthKit.WorkoutActivityType.highIntensityIntervalTraining],
    soccer: [41 satisfies HealthKit.WorkoutActivityType.soccer],
    hiking: [24 satisfies HealthKit.WorkoutActivityType.hiking],
  };

/** The library always gives `duration` in seconds and `totalDistance` in metres. */
function convertWorkout(workout: HealthKit.WorkoutProxyTyped): Measurement | undefined {
  const activity = ACTIVITIES.find((name) => ACTIVITY_TYPES[name].includes(workout.workoutActivityType));
  return (
    activity && {
      kind: 'workout',
      activity,
      startedAt: workout.startDate.toISOString(),
      minutes: workout.duration.quantity / SECONDS_PER_MINUTE,
      distanceKm: workout.totalDistance && workout.totalDistance.quantity / METERS_PER_KM,
    }
  );
}

export function createHealthKitPlatform(healthKit: HealthKitLibrary, bundleId: string): HealthPlatform {
  function buildSample(
    { uuid, sourceRevision }: Pick<HealthKit.BaseSample, 'uuid' | 'sourceRevision'>,
    measurement: Measurement,
  ): HealthSample {
    return { sampleId: uuid, isOwn: sourceRevision.source.bundleIdentifier === bundleId, measurement };
  }

  async function queryWeights(filter: HealthKit.FilterForSamples, anchor?: string): Promise<ChangeResult> {
    // Without `unit`, weights would come in the unit that the user prefers.
    const result = await healthKit.queryQuantitySamplesWithAnchor(SAMPLE_TYPES.weight, {
      filter,
      anchor,
      limit: NO_LIMIT,
      unit: 'kg',
    });
    const samples = result.samples.map((sample) =>
      buildSample(sample, {
        kind: 'weight',
        measuredAt: sample.startDate.toISOString(),
        weightKg: sample.quantity,
      }),
    );
    return {
      samples,
      deletedSampleIds: result.deletedSamples.map(({ uuid }) => uuid),
      cursor: result.newAnchor,
    };
  }

  async function queryWorkouts(filter: HealthKit.FilterForWorkouts, anchor?: string): Promise<ChangeResult> {
    const result = await healthKit.queryWorkoutSamplesWithAnchor({ filter, anchor, limit: NO_LIMIT });
    const samples = result.workouts.flatMap((workout) => {
      const measurement = convertWorkout(workout);
      return measurement ? [buildSample(workout, measurement)] : [];
    });
    return {
      samples,
      deletedSampleIds: result.deletedSamples.map(({ uuid }) => uuid),
      cursor: result.newAnchor,
    };
  }

  const queriesByKind = { weight: queryWeights, workout: queryWorkouts };

  return {
    source: 'healthKit',

    isAvailable: () => healthKit.isHealthDataAvailableAsync(),

    async requestAccess() {
      const sampleTypes = Object.values(SAMPLE_TYPES);
      await healthKit.requestAuthorization({ toRead: sampleTypes, toShare: sampleTypes });
    },

    // HealthKit reveals only write permission. Without read permission, queries return just this app's samples.
    listGrantedKinds: () =>
      Promise.resolve(
        SAMPLE_KINDS.filter(
          (kind) => healthKit.authorizationStatusFor(SAMPLE_TYPES[kind]) === SHARING_AUTHORIZED,
        ),
      ),

    readChanges: ({ kind, cursor, since }) =>
      queriesByKind[kind]({ date: { startDate: new Date(since) } }, cursor),

    async writeSample(recordId, measurement) {
      const metadata = {
        [SYNC_IDENTIFIER_KEY]: recordId,
        [SYNC_VERSION_KEY]: Date.now(),
        HKWasUserEntered: true,
      };
      if (measurement.kind === 'weight') {
        const date = new Date(measurement.measuredAt);
        await healthKit.saveQuantitySample(
          SAMPLE_TYPES.weight,
          'kg',
          measurement.weightKg,
          date,
          date,
          metadata,
        );
        return;
      }

      const { activity, startedAt, distanceKm } = measurement;
      const totals = distanceKm === undefined ? undefined : { distance: distanceKm * METERS_PER_KM };
      await healthKit.saveWorkoutSample(
        ACTIVITY_TYPES[activity][0],
        [],
        new Date(startedAt),
        getEndDate(measurement),
        totals,
        metadata,
      );
    },

    // Looks the sample up first, because HealthKit can fail a deletion that matches nothing.
    async deleteSample(recordId, { kind }) {
      const { samples } = await queriesByKind[kind]({
        metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: recordId },
      });
      const uuids = samples.filter((sample) => sample.isOwn).map((sample) => sample.sampleId);
      if (uuids.length > 0) await healthKit.deleteObjects(SAMPLE_TYPES[kind], { uuids });
    },
  };
}
