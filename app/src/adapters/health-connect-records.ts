import type { Measurement } from '@triada/domain/health/measurements';
import { ACTIVITIES, type Activity } from '@triada/domain/workouts/records';
import { getEndDate } from '@triada/domain/workouts/workout-interval';
import { millisecondsInMinute } from 'date-fns/constants';
import type {
  ExerciseType,
  HealthConnectRecord,
  RecordingMethod,
  RecordResult,
} from 'react-native-health-connect';

export type SampleRecord = RecordResult<'Weight'> | RecordResult<'ExerciseSession'>;

// eslint-disable-next-line @typescript-eslint/no-unsafe-enum-assignment -- Importing the enum would load React Native.
const MANUAL_ENTRY: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY = 3;

/** The first type is written, and all are read. */
const EXERCISE_TYPES: Record<Activity, [number, ...number[]]> = {
  weights: [
    70 satisfies typeof ExerciseType.STRENGTH_TRAINING,
    81 satisfies typeof ExerciseType.WEIGHTLIFTING,
  ],
  running: [56 satisfies typeof ExerciseType.RUNNING, 57 satisfies typeof ExerciseType.RUNNING_TREADMILL],
  walking: [79 satisfies typeof ExerciseType.WALKING],
  cycling: [8 satisfies typeof ExerciseType.BIKING, 9 satisfies typeof ExerciseType.BIKING_STATIONARY],
  swimming: [
    74 satisfies typeof ExerciseType.SWIMMING_POOL,
    73 satisfies typeof ExerciseType.SWIMMING_OPEN_WATER,
  ],
  dance: [16 satisfies typeof ExerciseType.DANCING],
  yoga: [83 satisfies typeof ExerciseType.YOGA],
  hiit: [36 satisfies typeof ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING],
  soccer: [64 satisfies typeof ExerciseType.SOCCER],
  hiking: [37 satisfies typeof ExerciseType.HIKING],
};

/** Returns undefined for a session that is none of the app's activities. A session holds no distance. */
export function convertToMeasurement(record: SampleRecord): Measurement | undefined {
  if ('weight' in record) {
    return {
      kind: 'weight',
      measuredAt: new Date(record.time).toISOString(),
      weightKg: record.weight.inKilograms,
    };
  }

  const activity = ACTIVITIES.find((name) => EXERCISE_TYPES[name].includes(record.exerciseType));
  const minutes = (Date.parse(record.endTime) - Date.parse(record.startTime)) / millisecondsInMinute;
  return (
    activity && { kind: 'workout', activity, startedAt: new Date(record.startTime).toISOString(), minutes }
  );
}

/** A workout with a distance becomes two records. Client ids are unique within a record type. */
export function convertToRecords(recordId: string, measurement: Measurement): HealthConnectRecord[] {
  const metadata = {
    clientRecordId: recordId,
    clientRecordVersion: Date.now(),
    recordingMethod: MANUAL_ENTRY,
  };
  if (measurement.kind === 'weight') {
    // The library reads any unit that it doesn't know, "kg" included, as grams.
    const weight = { value: measurement.weightKg, unit: 'kilograms' } as const;
    return [{ recordType: 'Weight', time: measurement.measuredAt, weight, metadata }];
  }

  const { activity, startedAt, distanceKm } = measurement;
  const interval = { startTime: startedAt, endTime: getEndDate(measurement).toISOString(), metadata };
  const session = {
    ...interval,
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPES[activity][0],
  } as const;
  if (distanceKm === undefined) return [session];
  return [
    session,
    { ...interval, recordType: 'Distance', distance: { value: distanceKm, unit: 'kilometers' } },
  ];
}
