import type { HealthPlatform } from '@triada/app/ports/health';
import {
  SAMPLE_KINDS,
  type HealthSample,
  type Measurement,
  type SampleKind,
} from '@triada/domain/health/measurements';

interface StoredSample extends HealthSample {
  isDeleted: boolean;
  revision: number;
}

export interface SimulatedHealthState {
  grantedKinds: SampleKind[];
  samples: StoredSample[];
  revision: number;
}

/** A health store, with the controls that the phone's owner and other apps would have. */
export interface SimulatedHealth {
  platform: HealthPlatform;
  getGrantedKinds: () => SampleKind[];
  setGrantedKinds: (kinds: readonly SampleKind[]) => void;
  listSamples: () => HealthSample[];
  /** Adds or edits a sample as another app. */
  putSample: (sampleId: string, measurement: Measurement) => void;
  removeSample: (sampleId: string) => void;
}

interface SimulationOptions {
  initialState?: SimulatedHealthState;
  onChange?: (state: SimulatedHealthState) => void;
}

function getStartInstant(measurement: Measurement): string {
  return measurement.kind === 'weight' ? measurement.measuredAt : measurement.startedAt;
}

export function createSimulatedHealth({ initialState, onChange }: SimulationOptions = {}): SimulatedHealth {
  let state = initialState ?? { grantedKinds: [...SAMPLE_KINDS], samples: [], revision: 0 };

  function updateState(update: Partial<SimulatedHealthState>): void {
    state = { ...state, ...update };
    onChange?.(state);
  }

  function storeSample(sample: HealthSample, isDeleted = false): void {
    const revision = state.revision + 1;
    const otherSamples = state.samples.filter(({ sampleId }) => sampleId !== sample.sampleId);
    updateState({ revision, samples: [...otherSamples, { ...sample, isDeleted, revision }] });
  }

  function removeSample(sampleId: string): void {
    const sample = state.samples.find((candidate) => candidate.sampleId === sampleId);
    if (sample) storeSample(sample, true);
  }

  const platform: HealthPlatform = {
    source: 'healthConnect',
    isAvailable: () => Promise.resolve(true),
    requestAccess: () => Promise.resolve(),
    listGrantedKinds: () => Promise.resolve(state.grantedKinds),
    readChanges({ kind, cursor = '0', since }) {
      const changedSamples = state.samples.filter(
        ({ measurement, revision }) =>
          measurement.kind === kind && revision > Number(cursor) && getStartInstant(measurement) >= since,
      );
      return Promise.resolve({
        samples: changedSamples.filter((sample) => !sample.isDeleted),
        deletedSampleIds: changedSamples
          .filter((sample) => sample.isDeleted)
          .map((sample) => sample.sampleId),
        cursor: String(state.revision),
      });
    },
    writeSample(recordId, measurement) {
      storeSample({ sampleId: recordId, isOwn: true, measurement });
      return Promise.resolve();
    },
    deleteSample(recordId) {
      removeSample(recordId);
      return Promise.resolve();
    },
  };

  return {
    platform,
    getGrantedKinds: () => state.grantedKinds,
    setGrantedKinds: (kinds) => updateState({ grantedKinds: [...kinds] }),
    listSamples: () => state.samples.filter((sample) => !sample.isDeleted),
    putSample: (sampleId, measurement) => storeSample({ sampleId, isOwn: false, measurement }),
    removeSample,
  };
}
