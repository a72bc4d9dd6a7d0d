import type { Measurement, SampleChanges, SampleKind } from '@triada/domain/health/measurements';
import type { HealthSource } from '@triada/domain/health/source';

export interface ChangeQuery {
  kind: SampleKind;
  /** From the previous result. With no cursor, or an expired one, every sample after `since` is returned. */
  cursor: string | undefined;
  since: string;
}

export interface ChangeResult extends SampleChanges {
  cursor: string;
}

/** The phone's health store. Values are in kilograms, kilometres and minutes, and instants are in UTC. */
export interface HealthPlatform {
  source: HealthSource;
  isAvailable(): Promise<boolean>;
  /** Shows the system's permission prompt, unless the user has already answered it. */
  requestAccess(): Promise<void>;
  /** Lists the kinds that the app may both read and write, as far as the platform reveals. */
  listGrantedKinds(): Promise<SampleKind[]>;
  /** Leaves out workouts that are none of the app's activities. */
  readChanges(query: ChangeQuery): Promise<ChangeResult>;
  /** Idempotent: a second write with the same `recordId` replaces the first. */
  writeSample(recordId: string, measurement: Measurement): Promise<void>;
  /** Deletes what `writeSample` wrote for the same arguments, if it still exists. */
  deleteSample(recordId: string, measurement: Measurement): Promise<void>;
}
