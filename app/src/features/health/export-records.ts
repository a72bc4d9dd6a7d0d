import {
  getExportMeasurement,
  RECORD_TYPES_BY_KIND,
  type Measurement,
  type SampleKind,
} from '@triada/domain/health/measurements';
import { getLocalDate } from '@triada/domain/time/calendar';
import { openLedger, type HealthSyncContext } from './sync-context';

/**
 * Makes this app's samples match its records, whichever device wrote them. A sample that the platform refuses
 * doesn't block the others: its error is thrown at the end, and the next pass tries it again.
 */
export async function exportRecords(context: HealthSyncContext, kind: SampleKind): Promise<void> {
  const { platform, store, keyValues } = context;
  const ledger = openLedger(keyValues, 'exported', kind);
  const firstDate = getLocalDate(new Date(context.since), context.timeZone);
  const records = await store.listRecords(RECORD_TYPES_BY_KIND[kind]);
  const expectedMeasurements = new Map(
    records
      .filter((record) => record.date >= firstDate || ledger.measurements.has(record.id))
      .map((record) => [record.id, getExportMeasurement(record)]),
  );

  async function replaceSample(recordId: string, expected: Measurement | undefined): Promise<void> {
    const exported = ledger.measurements.get(recordId);
    // Compared as JSON, because storing the ledger drops undefined fields.
    if (JSON.stringify(exported) === JSON.stringify(expected)) return;

    if (exported) {
      await platform.deleteSample(recordId, exported);
      ledger.measurements.delete(recordId);
      await ledger.save();
    }
    if (expected) {
      await platform.writeSample(recordId, expected);
      ledger.measurements.set(recordId, expected);
      await ledger.save();
    }
  }

  const errors: unknown[] = [];
  for (const recordId of new Set([...ledger.measurements.keys(), ...expectedMeasurements.keys()])) {
    await replaceSample(recordId, expectedMeasurements.get(recordId)).catch((error: unknown) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) throw errors[0];
}
