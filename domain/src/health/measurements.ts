import { weightKgSchema, type BodyEntry } from '../progress/records';
import type { RecordOf } from '../sync/record-registry';
import { getLocalDate } from '../time/calendar';
import {
  DISTANCE_ACTIVITIES,
  WORKOUT_LIMITS_MINUTES,
  workoutSchema,
  type Workout,
} from '../workouts/records';
import type { HealthSource } from './source';

export const SAMPLE_KINDS = ['weight', 'workout'] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

export const RECORD_TYPES_BY_KIND = { weight: 'bodyEntry', workout: 'workout' } as const;

export type HealthRecord = RecordOf<'bodyEntry'> | RecordOf<'workout'>;

interface WeightMeasurement {
  kind: 'weight';
  measuredAt: string;
  weightKg: number;
}

interface WorkoutMeasurement extends Pick<Workout, 'activity' | 'startedAt' | 'minutes' | 'distanceKm'> {
  kind: 'workout';
}

/** What a record and a health platform's sample have in common. */
export type Measurement = WeightMeasurement | WorkoutMeasurement;

export interface HealthSample {
  /** The platform's id. */
  sampleId: string;
  /** True if this app wrote the sample. */
  isOwn: boolean;
  measurement: Measurement;
}

export interface SampleChanges {
  samples: HealthSample[];
  deletedSampleIds: string[];
}

export interface ImportOptions {
  source: HealthSource;
  timeZone: string;
}

function convertWeight(
  { measuredAt, weightKg }: WeightMeasurement,
  { source, timeZone }: ImportOptions,
): BodyEntry | null {
  if (!weightKgSchema.safeParse(weightKg).success) return null;
  return { date: getLocalDate(new Date(measuredAt), timeZone), measuredAt, weightKg, source };
}

function convertWorkout(
  measurement: WorkoutMeasurement,
  { source, timeZone }: ImportOptions,
): Workout | null {
  const { activity, startedAt } = measurement;
  const minutes = Math.min(Math.round(measurement.minutes), WORKOUT_LIMITS_MINUTES.max);
  if (minutes < WORKOUT_LIMITS_MINUTES.min) return null;

  const date = getLocalDate(new Date(startedAt), timeZone);
  const distanceKm = DISTANCE_ACTIVITIES.includes(activity)
    ? workoutSchema.shape.distanceKm.safeParse(measurement.distanceKm).data
    : undefined;
  // The platform recorded the workout as it happened, so it is not back-dated.
  return { date, loggedOn: date, startedAt, activity, minutes, distanceKm, source };
}

/** Returns null for a measurement outside the record's limits, such as a pet on the scale. */
export function convertToRecordData(
  measurement: Measurement,
  options: ImportOptions,
): BodyEntry | Workout | null {
  return measurement.kind === 'weight'
    ? convertWeight(measurement, options)
    : convertWorkout(measurement, options);
}

/** Returns undefined if the record has nothing to export, or a health platform already has it from another app. */
export function getExportMeasurement(record: HealthRecord): Measurement | undefined {
  if (record.source !== undefined) return undefined;
  if ('activity' in record) {
    const { activity, startedAt, minutes, distanceKm } = record;
    return record.hasExternalSample
      ? undefined
      : { kind: 'workout', activity, startedAt, minutes, distanceKm };
  }
  const { measuredAt, weightKg } = record;
  return weightKg === undefined ? undefined : { kind: 'weight', measuredAt, weightKg };
}
