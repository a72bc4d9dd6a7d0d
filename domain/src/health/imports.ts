import { buildCreate, buildEdit, buildPatch } from '../sync/changes';
import type { Change } from '../sync/protocol';
import { buildSoftDelete } from '../sync/soft-deletion';
import {
  convertToRecordData,
  RECORD_TYPES_BY_KIND,
  type HealthRecord,
  type HealthSample,
  type ImportOptions,
  type Measurement,
  type SampleChanges,
} from './measurements';
import type { HealthSource } from './source';

const IMPORTED_WEIGHT_FIELDS = new Set(['id', 'date', 'measuredAt', 'weightKg', 'source', 'softDeletedData']);

interface ImportContext extends ImportOptions {
  recordsById: ReadonlyMap<string, HealthRecord>;
  /** Each sample as this device last read it, by sample id. */
  knownMeasurements: ReadonlyMap<string, Measurement>;
}

/** Every device computes the same id, so a second import merges and a deleted import stays deleted. */
function getImportId(source: HealthSource, sampleId: string): string {
  return `${source}:${sampleId}`;
}

/** True for an imported record to which the user added nothing, such as sets, measurements or a photo. */
export function isPlainImport(record: HealthRecord): boolean {
  if (record.source === undefined) return false;
  if ('activity' in record) return record.exercises === undefined;
  return Object.keys(record).every((field) => IMPORTED_WEIGHT_FIELDS.has(field));
}

function buildRemoval(record: HealthRecord): Change[] {
  if ('activity' in record) {
    // With `hasExternalSample`, the workout also stands for a second sample that was merged into it.
    return isPlainImport(record) && !record.hasExternalSample ? [buildSoftDelete('workout', record)] : [];
  }
  if (isPlainImport(record)) return [buildSoftDelete('bodyEntry', record)];
  return [buildPatch('bodyEntry', record.id, { weightKg: null, source: null })];
}

function buildUpsert({ sampleId, measurement }: HealthSample, context: ImportContext): Change[] {
  const data = convertToRecordData(measurement, context);
  if (!data) return [];

  const type = RECORD_TYPES_BY_KIND[measurement.kind];
  const id = getImportId(context.source, sampleId);
  const knownMeasurement = context.knownMeasurements.get(sampleId);
  const knownData = knownMeasurement && convertToRecordData(knownMeasurement, context);
  if (!context.recordsById.has(id)) return knownData ? [] : [buildCreate(type, id, data)];

  // Only fields that changed on the platform are written, so reading a sample again keeps the user's edits.
  return knownData ? [buildEdit(type, id, knownData, data)] : [];
}

/** Removals come first, so that a replacement sample isn't taken for a duplicate of the one that it replaces. */
export function buildImportChanges(
  { samples, deletedSampleIds }: SampleChanges,
  context: ImportContext,
): Change[] {
  const removedRecords = deletedSampleIds.flatMap(
    (sampleId) => context.recordsById.get(getImportId(context.source, sampleId)) ?? [],
  );
  return [
    ...removedRecords.flatMap(buildRemoval),
    ...samples.flatMap((sample) => buildUpsert(sample, context)),
  ];
}
