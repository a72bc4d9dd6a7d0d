import { useQuery } from '@tanstack/react-query';
import type { RecordOf, RecordType } from '@triada/domain/sync/record-registry';
import { countOutboxSaves, listOutboxSaves, type OutboxCounts, type OutboxSave } from './outbox';
import type { RecordFilter } from './record-store';
import type { Session } from './session';
import { useSession } from './session-context';

interface LocalQuery<Data> {
  /** Must include every value that `load` depends on. */
  key: readonly unknown[];
  /** The query reloads when a record of one of these types changes, or after every write if omitted. */
  recordTypes?: readonly RecordType[];
  load: (session: Session) => Promise<Data>;
}

/** Reads from the device's database and stays current. Returns undefined during the first load. */
export function useLocalQuery<Data>({ key, recordTypes, load }: LocalQuery<Data>): Data | undefined {
  const session = useSession();
  return useQuery({ queryKey: ['local', ...key], meta: { recordTypes }, queryFn: () => load(session) }).data;
}

export function useRecords<Type extends RecordType>(
  type: Type,
  filter?: RecordFilter,
): RecordOf<Type>[] | undefined {
  return useLocalQuery({
    key: ['records', type, filter],
    recordTypes: [type],
    load: ({ store }) => store.listRecords(type, filter),
  });
}

/** Returns null if the record doesn't exist. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): RecordOf<Type> | null | undefined {
  return useLocalQuery({
    key: ['record', type, id],
    recordTypes: [type],
    load: ({ store }) => store.getRecord(type, id),
  });
}

export function useOutboxCounts(): OutboxCounts | undefined {
  return useLocalQuery({ key: ['outboxCounts'], load: ({ database }) => countOutboxSaves(database) });
}

export function useRefusedSaves(): OutboxSave[] | undefined {
  return useLocalQuery({
    key: ['refusedSaves'],
    load: ({ database }) => listOutboxSaves(database, 'refused'),
  });
}
