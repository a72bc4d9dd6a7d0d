import type { Measurement, SampleKind } from '@triada/domain/health/measurements';
import type { KeyValueStore, StoredValue } from '../../db/key-value-store';
import type { HealthPlatform } from '../../ports/health';
import type { RecordStore } from '../../sync/record-store';

/** What one pass of health sync works with. */
export interface HealthSyncContext {
  platform: HealthPlatform;
  store: RecordStore;
  keyValues: KeyValueStore;
  /** Samples and records before this instant are left alone. */
  since: string;
  timeZone: string;
}

interface Ledger {
  measurements: Map<string, Measurement>;
  save: () => Promise<void>;
}

/** What this device last read (by sample id) or wrote (by record id). A difference from it is an edit. */
export function openLedger(
  keyValues: KeyValueStore,
  direction: 'imported' | 'exported',
  kind: SampleKind,
): Ledger {
  const entry = keyValues.getEntry<[string, Measurement][]>(`health:${direction}:${kind}`);
  const measurements = new Map(entry.get());
  return { measurements, save: () => entry.set([...measurements]) };
}

export function getCursorEntry(keyValues: KeyValueStore, kind: SampleKind): StoredValue<string> {
  return keyValues.getEntry(`health:cursor:${kind}`);
}
