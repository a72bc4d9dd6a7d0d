import { SAMPLE_KINDS, type HealthSample } from '@triada/domain/health/measurements';
import { MS_PER_DAY } from '@triada/domain/time/calendar';
import { DISTANCE_ACTIVITIES } from '@triada/domain/workouts/records';
import type * as HealthConnect from 'react-native-health-connect';
import type { ChangeQuery, HealthPlatform } from '../ports/health';
import { convertToMeasurement, convertToRecords, type SampleRecord } from './health-connect-records';

export type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | 'aggregateRecord'
  | 'deleteRecordsByUuids'
  | 'getChanges'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'insertRecords'
  | 'readRecords'
  | 'requestPermission'
>;

interface RecordChanges {
  records: SampleRecord[];
  deletedSampleIds: string[];
  cursor: string;
}

const SDK_AVAILABLE = 3 satisfies typeof HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE;
const RECORD_TYPES = { weight: 'Weight', workout: 'ExerciseSession' } as const;
const ACCESS_TYPES = ['read', 'write'] as const;
const PERMISSIONS = (['Weight', 'ExerciseSession', 'Distance'] as const).flatMap((recordType) =>
  ACCESS_TYPES.map((accessType) => ({ accessType, recordType })),
);

type PermissionTest = (
  accessType: HealthConnect.Permission['accessType'],
  recordType: HealthConnect.RecordType,
) => boolean;

async function loadPermissions(library: HealthConnectLibrary): Promise<PermissionTest> {
  const permissions = await library.getGrantedPermissions();
  return (accessType, recordType) =>
    permissions.some((granted) => granted.accessType === accessType && granted.recordType === recordType);
}

async function readAllRecords(
  library: HealthConnectLibrary,
  { kind, since }: ChangeQuery,
): Promise<RecordChanges> {
  // The token comes first, so that a record written during the read is not missed.
  const { nextChangesToken } = await library.getChanges({ recordTypes: [RECORD_TYPES[kind]] });
  const records: SampleRecord[] = [];
  let pageToken: string | undefined;
  do {
    const options = { timeRangeFilter: { operator: 'after', startTime: since }, pageToken } as const;
    const page =
      kind === 'weight'
        ? await library.readRecords('Weight', options)
        : await library.readRecords('ExerciseSession', options);
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return { records, deletedSampleIds: [], cursor: nextChangesToken };
}

async function readRecordChanges(library: HealthConnectLibrary, query: ChangeQuery): Promise<RecordChanges> {
  if (query.cursor === undefined) return readAllRecords(library, query);

  const changes: RecordChanges = { records: [], deletedSampleIds: [], cursor: query.cursor };
  let hasMore = true;
  while (hasMore) {
    const page = await library.getChanges({ changesToken: changes.cursor });
    if (page.changesTokenExpired) return readAllRecords(library, query);

    for (const { record } of page.upsertionChanges) {
      if (record.recordType === 'Weight' || record.recordType === 'ExerciseSession')
        changes.records.push(record);
    }
    changes.deletedSampleIds.push(...page.deletionChanges.map(({ recordId }) => recordId));
    changes.cursor = page.nextChangesToken;
    hasMore = page.hasMore;
  }
  return changes;
}

/** Sums only the distance from the app that recorded the session. */
async function readDistanceKm(
  library: HealthConnectLibrary,
  { startTime, endTime, metadata }: HealthConnect.RecordResult<'ExerciseSession'>,
): Promise<number> {
  const total = await library.aggregateRecord({
    recordType: 'Distance',
    timeRangeFilter: { operator: 'between', startTime, endTime },
    dataOriginFilter: metadata?.dataOrigin === undefined ? [] : [metadata.dataOrigin],
  });
  return total.DISTANCE.inKilometers;
}

export function createHealthConnectPlatform(
  library: HealthConnectLibrary,
  packageName: string,
): HealthPlatform {
  return {
    source: 'healthConnect',

    isAvailable: async () => (await library.getSdkStatus()) === SDK_AVAILABLE && library.initialize(),

    async requestAccess() {
      await library.requestPermission(PERMISSIONS);
    },

    async listGrantedKinds() {
      const isGranted = await loadPermissions(library);
      return SAMPLE_KINDS.filter((kind) =>
        ACCESS_TYPES.every((accessType) => isGranted(accessType, RECORD_TYPES[kind])),
      );
    },

    async readChanges(query) {
      const { records, ...changes } = await readRecordChanges(library, query);
      const isGranted = await loadPermissions(library);
      const samples: HealthSample[] = [];
      for (const record of records) {
        const measurement = convertToMeasurement(record);
        const sampleId = record.metadata?.id;
        if (!measurement || sampleId === undefined) continue;

        const hasDistance =
          measurement.kind === 'workout' && DISTANCE_ACTIVITIES.includes(measurement.activity);
        if (hasDistance && 'exerciseType' in record && isGranted('read', 'Distance')) {
          measurement.distanceKm = await readDistanceKm(library, record);
        }
        samples.push({ sampleId, isOwn: record.metadata?.dataOrigin === packageName, measurement });
      }
      return { ...changes, samples };
    },

    async writeSample(recordId, measurement) {
      const isGranted = await loadPermissions(library);
      // One call accepts only one record type.
      for (const record of convertToRecords(recordId, measurement)) {
        if (record.recordType !== 'Distance' || isGranted('write', 'Distance'))
          await library.insertRecords([record]);
      }
    },

    // Looks the records up first, because Health Connect can fail on an id that the user already deleted.
    async deleteSample(recordId, measurement) {
      const isGranted = await loadPermissions(library);
      const startTime = measurement.kind === 'weight' ? measurement.measuredAt : measurement.startedAt;
      const endTime = new Date(Date.parse(startTime) + MS_PER_DAY).toISOString();
      for (const { recordType } of convertToRecords(recordId, measurement)) {
        if (recordType === 'Distance' && !isGranted('write', 'Distance')) continue;
        const { records } = await library.readRecords(recordType, {
          timeRangeFilter: { operator: 'between', startTime, endTime },
          dataOriginFilter: [packageName],
        });
        if (records.some((record) => record.metadata?.clientRecordId === recordId)) {
          await library.deleteRecordsByUuids(recordType, [], [recordId]);
        }
      }
    },
  };
}
