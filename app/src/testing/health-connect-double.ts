import type { HealthConnectLibrary } from '../adapters/health-connect';
import type {
  AggregateResult,
  HealthConnectRecord,
  HealthConnectRecordResult,
  Permission,
  ReadRecordsOptions,
  RecordResult,
  RecordType,
} from 'react-native-health-connect';

export interface HealthConnectStore {
  /** Every write and deletion, in order. A changes token holds an index into it. */
  changeLog: { record: HealthConnectRecordResult; isDeletion?: boolean }[];
  deniedPermissions: Permission[];
  areTokensExpired?: boolean;
  sdkStatus?: number;
}

/** Small, so that a few records already need several pages. */
const PAGE_SIZE = 2;
const GRAMS_PER_UNIT = {
  grams: 1,
  kilograms: 1e3,
  milligrams: 1e-3,
  micrograms: 1e-6,
  ounces: 28.349523125,
  pounds: 453.59237,
};
const METERS_PER_UNIT = { meters: 1, kilometers: 1e3, miles: 1609.344, inches: 0.0254, feet: 0.3048 };

function buildLength(meters: number): RecordResult<'Distance'>['distance'] {
  const { kilometers, miles, inches, feet } = METERS_PER_UNIT;
  return {
    inMeters: meters,
    inKilometers: meters / kilometers,
    inMiles: meters / miles,
    inInches: meters / inches,
    inFeet: meters / feet,
  };
}

function buildMass(grams: number): RecordResult<'Weight'>['weight'] {
  const { kilograms, milligrams, micrograms, ounces, pounds } = GRAMS_PER_UNIT;
  return {
    inGrams: grams,
    inKilograms: grams / kilograms,
    inMilligrams: grams / milligrams,
    inMicrograms: grams / micrograms,
    inOunces: grams / ounces,
    inPounds: grams / pounds,
  };
}

function convertToResult(record: HealthConnectRecord): HealthConnectRecordResult {
  switch (record.recordType) {
    case 'Weight':
      return { ...record, weight: buildMass(record.weight.value * GRAMS_PER_UNIT[record.weight.unit]) };
    case 'Distance':
      return {
        ...record,
        distance: buildLength(record.distance.value * METERS_PER_UNIT[record.distance.unit]),
      };
    case 'ExerciseSession':
      return record;
    default:
      throw new Error(`The double does not support recordType=${record.recordType}`);
  }
}

function matchesOptions(
  record: HealthConnectRecordResult,
  { timeRangeFilter, dataOriginFilter = [] }: ReadRecordsOptions,
): boolean {
  const time = Date.parse('time' in record ? record.time : record.startTime);
  if ('startTime' in timeRangeFilter && time < Date.parse(timeRangeFilter.startTime)) return false;
  if ('endTime' in timeRangeFilter && time >= Date.parse(timeRangeFilter.endTime)) return false;
  return dataOriginFilter.length === 0 || dataOriginFilter.includes(record.metadata?.dataOrigin ?? '');
}

function includesPermission(permissions: Permission[], accessType: string, recordType: string): boolean {
  return permissions.some(
    (permission) => permission.accessType === accessType && permission.recordType === recordType,
  );
}

/** The library as the app with `packageName` sees it. Doubles that share a `store` are apps on one phone. */
export function createHealthConnectDouble(
  store: HealthConnectStore,
  packageName: string,
): HealthConnectLibrary {
  let grantedPermissions: Permission[] = [];

  function requirePermission(accessType: Permission['accessType'], recordType: RecordType): void {
    if (!includesPermission(grantedPermissions, accessType, recordType)) {
      throw new Error(`Missing permission: accessType=${accessType}, recordType=${recordType}`);
    }
  }

  function listRecords(recordType: RecordType): HealthConnectRecordResult[] {
    const lastChangesById = new Map(store.changeLog.map((change) => [change.record.metadata?.id, change]));
    return [...lastChangesById.values()].flatMap(({ record, isDeletion }) =>
      !isDeletion && record.recordType === recordType ? [record] : [],
    );
  }

  function findOwnRecord(
    recordType: RecordType,
    clientRecordId?: string,
  ): HealthConnectRecordResult | undefined {
    if (clientRecordId === undefined) return undefined;
    return listRecords(recordType).find(
      ({ metadata }) => metadata?.dataOrigin === packageName && metadata.clientRecordId === clientRecordId,
    );
  }

  return {
    getSdkStatus: () => Promise.resolve(store.sdkStatus ?? 3),
    initialize: () => Promise.resolve(true),
    getGrantedPermissions: () => Promise.resolve(grantedPermissions),
    requestPermission(permissions) {
      grantedPermissions = (permissions as Permission[]).filter(
        ({ accessType, recordType }) => !includesPermission(store.deniedPermissions, accessType, recordType),
      );
      return Promise.resolve(grantedPermissions);
    },
    insertRecords(records) {
      if (new Set(records.map((record) => record.recordType)).size !== 1)
        throw new Error('records must have one recordType');
      const ids = records.map((record) => {
        requirePermission('write', record.recordType);
        const id =
          findOwnRecord(record.recordType, record.metadata?.clientRecordId)?.metadata?.id ??
          crypto.randomUUID();
        store.changeLog.push({
          record: convertToResult({
            ...record,
            metadata: { ...record.metadata, id, dataOrigin: packageName },
          }),
        });
        return id;
      });
      return Promise.resolve(ids);
    },
    deleteRecordsByUuids(recordType, _recordIds, clientRecordIds) {
      requirePermission('write', recordType);
      for (const clientRecordId of clientRecordIds) {
        const record = findOwnRecord(recordType, clientRecordId);
        if (!record) throw new Error(`No record has clientRecordId=${clientRecordId}`);
        store.changeLog.push({ record, isDeletion: true });
      }
      return Promise.resolve();
    },
    readRecords(recordType, options) {
      const startIndex = Number(options.pageToken ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      // Unlike `getChanges`, this call returns records without their type.
      const records: object[] = listRecords(recordType)
        .filter((record) => matchesOptions(record, options))
        .map(({ recordType: _recordType, ...fields }) => fields);
      return Promise.resolve({
        records: records.slice(startIndex, endIndex) as RecordResult<typeof recordType>[],
        pageToken: endIndex < records.length ? String(endIndex) : undefined,
      });
    },
    aggregateRecord(request) {
      requirePermission('read', request.recordType);
      const meters = listRecords(request.recordType)
        .filter((record) => matchesOptions(record, request))
        .reduce(
          (total, record) => total + (record.recordType === 'Distance' ? record.distance.inMeters : 0),
          0,
        );
      const result: object = {
        DISTANCE: buildLength(meters),
        dataOrigins: [],
      } satisfies AggregateResult<'Distance'>;
      return Promise.resolve(result as AggregateResult<typeof request.recordType>);
    },
    getChanges({ changesToken, recordTypes = [] }) {
      const [typeList = '', indexText] = (
        changesToken ?? `${recordTypes.join()}@${store.changeLog.length}`
      ).split('@');
      const endIndex = Math.min(Number(indexText) + PAGE_SIZE, store.changeLog.length);
      const changes = store.changeLog
        .slice(Number(indexText), endIndex)
        .filter(({ record }) => typeList.split(',').includes(record.recordType));
      return Promise.resolve({
        upsertionChanges: changes.filter((change) => !change.isDeletion),
        deletionChanges: changes
          .filter((change) => change.isDeletion)
          .map(({ record }) => ({ recordId: record.metadata?.id ?? '' })),
        nextChangesToken: `${typeList}@${endIndex}`,
        changesTokenExpired: changesToken !== undefined && store.areTokensExpired === true,
        hasMore: endIndex < store.changeLog.length,
      });
    },
  };
}
