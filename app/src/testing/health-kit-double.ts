import type {
  BaseSample,
  FilterForSamples,
  QuantitySampleTyped,
  UnitForIdentifier,
  WorkoutProxyTyped,
  WorkoutSample,
} from '@kingstinct/react-native-healthkit';
import type { HealthKitLibrary } from '../adapters/health-kit';

type SampleFields = Pick<BaseSample, 'startDate' | 'endDate' | 'metadata'>;
type WorkoutFields = Pick<WorkoutSample, 'workoutActivityType' | 'duration' | 'totalDistance'>;

interface StoredSample {
  sample: BaseSample;
  massKg?: number;
  workout?: WorkoutFields;
  revision: number;
  isDeleted?: boolean;
}

export interface HealthKitStore {
  samples: StoredSample[];
  deniedTypes: string[];
  revision: number;
}

const KG_PER_POUND = 0.45359237;

/** The unit in which HealthKit answers a query that names none. */
const PREFERRED_UNIT = 'lb';

function getKgPerUnit(unit: string): number {
  if (unit !== 'kg' && unit !== 'lb') throw new Error(`The double does not support unit=${unit}`);
  return unit === 'kg' ? 1 : KG_PER_POUND;
}

function matchesFilter(sample: BaseSample, { date, metadata, uuids }: FilterForSamples = {}): boolean {
  if (date?.startDate && sample.endDate < date.startDate) return false;
  if (metadata && sample.metadata[metadata.withMetadataKey] !== metadata.value) return false;
  return uuids?.includes(sample.uuid) ?? true;
}

/** The library as the app with `bundleId` sees it. Doubles that share a `store` are apps on one phone. */
export function createHealthKitDouble(store: HealthKitStore, bundleId: string): HealthKitLibrary {
  const requestedTypes = { toRead: new Set<string>(), toShare: new Set<string>() };

  function listChanges(
    type: string,
    { anchor = '0', filter }: { anchor?: string; filter?: FilterForSamples },
  ): { liveSamples: StoredSample[]; deletedSamples: BaseSample[]; newAnchor: string } {
    if (!requestedTypes.toRead.has(type)) throw new Error(`Authorization was not requested for type=${type}`);
    const changedSamples = store.samples.filter(
      ({ sample, revision }) =>
        sample.sampleType.identifier === type && revision > Number(anchor) && matchesFilter(sample, filter),
    );
    return {
      liveSamples: changedSamples.filter(({ isDeleted }) => !isDeleted),
      deletedSamples: changedSamples.filter(({ isDeleted }) => isDeleted).map(({ sample }) => sample),
      newAnchor: String(store.revision),
    };
  }

  function deleteOwnSamples(type: string, filter: FilterForSamples): number {
    const ownSamples = listChanges(type, { filter }).liveSamples.filter(
      ({ sample }) => sample.sourceRevision.source.bundleIdentifier === bundleId,
    );
    for (const stored of ownSamples) Object.assign(stored, { isDeleted: true, revision: ++store.revision });
    return ownSamples.length;
  }

  function saveSample(
    type: string,
    fields: SampleFields,
    values: Pick<StoredSample, 'massKg' | 'workout'>,
  ): StoredSample {
    const syncIdentifier = fields.metadata.HKMetadataKeySyncIdentifier;
    if (typeof syncIdentifier === 'string') {
      deleteOwnSamples(type, {
        metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: syncIdentifier },
      });
    }
    const sample: BaseSample = {
      ...fields,
      uuid: crypto.randomUUID().toUpperCase(),
      sourceRevision: {
        source: { name: bundleId, bundleIdentifier: bundleId },
        operatingSystemVersion: '18.0.0',
      },
      sampleType: {
        identifier: type,
        allowsRecalibrationForEstimates: false,
        isMinimumDurationRestricted: false,
        isMaximumDurationRestricted: false,
      },
      hasUndeterminedDuration: false,
    };
    const stored = { ...values, sample, revision: ++store.revision };
    store.samples.push(stored);
    return stored;
  }

  // A real proxy also has native methods, which the adapter never calls.
  const createProxy = ({ sample, workout }: StoredSample): WorkoutProxyTyped =>
    ({ ...sample, ...workout }) as WorkoutProxyTyped;

  return {
    isHealthDataAvailableAsync: () => Promise.resolve(true),
    requestAuthorization({ toRead = [], toShare = [] }) {
      Object.assign(requestedTypes, { toRead: new Set(toRead), toShare: new Set(toShare) });
      return Promise.resolve(true);
    },
    authorizationStatusFor(type) {
      if (!requestedTypes.toShare.has(type)) return 0;
      return store.deniedTypes.includes(type) ? 1 : 2;
    },
    saveQuantitySample(type, unit, value, startDate, endDate, metadata) {
      saveSample(
        type,
        { startDate, endDate, metadata: metadata ?? {} },
        { massKg: value * getKgPerUnit(unit) },
      );
      return Promise.resolve(undefined);
    },
    saveWorkoutSample(workoutActivityType, _quantities, startDate, endDate, totals, metadata = {}) {
      const workout = {
        workoutActivityType,
        duration: { unit: 's', quantity: (endDate.getTime() - startDate.getTime()) / 1000 },
        totalDistance: totals?.distance ? { unit: 'meters', quantity: totals.distance } : undefined,
      };
      return Promise.resolve(
        createProxy(saveSample('HKWorkoutTypeIdentifier', { startDate, endDate, metadata }, { workout })),
      );
    },
    queryQuantitySamplesWithAnchor(quantityType, options) {
      const { liveSamples, ...result } = listChanges(quantityType, options);
      const unit = options.unit ?? (PREFERRED_UNIT as UnitForIdentifier<typeof quantityType>);
      const samples = liveSamples.map(
        ({ sample, massKg = 0 }) =>
          ({ ...sample, quantityType, unit, quantity: massKg / getKgPerUnit(unit) }) as QuantitySampleTyped<
            typeof quantityType
          >,
      );
      return Promise.resolve({ ...result, samples });
    },
    queryWorkoutSamplesWithAnchor(options) {
      const { liveSamples, ...result } = listChanges('HKWorkoutTypeIdentifier', options);
      return Promise.resolve({ ...result, workouts: liveSamples.map(createProxy) });
    },
    deleteObjects(type, filter) {
      const deletedCount = deleteOwnSamples(type, filter);
      return deletedCount > 0
        ? Promise.resolve(deletedCount)
        : Promise.reject(new Error('No sample matches the filter'));
    },
  };
}
