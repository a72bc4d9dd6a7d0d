import { listPhysicalDoneDates } from '@triada/domain/habits/completion';
import { buildMark } from '@triada/domain/habits/marks';
import { buildImportChanges } from '@triada/domain/health/imports';
import {
  convertToRecordData,
  RECORD_TYPES_BY_KIND,
  type HealthSample,
  type ImportOptions,
  type SampleChanges,
  type SampleKind,
} from '@triada/domain/health/measurements';
import type { Change } from '@triada/domain/sync/protocol';
import { chunk } from 'es-toolkit/array';
import { getCursorEntry, openLedger, type HealthSyncContext } from './sync-context';

const CHANGES_PER_SAVE = 500;

/** Saved with the import, because a workout that is merged into a back-dated log must still earn its mark. */
function buildMarks(samples: HealthSample[], options: ImportOptions): Change[] {
  const workouts = samples
    .map(({ measurement }) => convertToRecordData(measurement, options))
    .filter((data) => data !== null && 'activity' in data);
  const instant = new Date().toISOString();
  return listPhysicalDoneDates({ meals: [], workouts }).map((date) =>
    buildMark('physical', { date, instant }),
  );
}

async function saveSamples(
  context: HealthSyncContext,
  kind: SampleKind,
  sampleChanges: SampleChanges,
): Promise<void> {
  const { store, keyValues, platform, timeZone } = context;
  const options = { source: platform.source, timeZone };
  const ledger = openLedger(keyValues, 'imported', kind);
  const records = await store.listRecords(RECORD_TYPES_BY_KIND[kind]);
  const recordsById = new Map(records.map((record) => [record.id, record]));

  const changes = [
    ...buildImportChanges(sampleChanges, { ...options, recordsById, knownMeasurements: ledger.measurements }),
    ...buildMarks(sampleChanges.samples, options),
  ];
  for (const batch of chunk(changes, CHANGES_PER_SAVE)) await store.saveChanges(batch);

  for (const { sampleId, measurement } of sampleChanges.samples)
    ledger.measurements.set(sampleId, measurement);
  for (const sampleId of sampleChanges.deletedSampleIds) ledger.measurements.delete(sampleId);
  await ledger.save();
}

/** Applies other apps' new, edited and deleted samples. The cursor moves last, so an interrupted pass repeats. */
export async function importSamples(context: HealthSyncContext, kind: SampleKind): Promise<void> {
  const cursorEntry = getCursorEntry(context.keyValues, kind);
  const { samples, deletedSampleIds, cursor } = await context.platform.readChanges({
    kind,
    cursor: cursorEntry.get(),
    since: context.since,
  });

  const deletedIds = new Set(deletedSampleIds);
  const externalSamples = samples.filter(({ isOwn, sampleId }) => !isOwn && !deletedIds.has(sampleId));
  if (externalSamples.length > 0 || deletedSampleIds.length > 0) {
    await saveSamples(context, kind, { samples: externalSamples, deletedSampleIds });
  }
  await cursorEntry.set(cursor);
}
