import { randomUUID } from 'node:crypto';
import type { Account } from '@triada/domain/accounts/account';
import { createEndpointError } from '@triada/domain/api/api-error';
import {
  MAX_RECORDS_PER_PAGE,
  syncEndpoint,
  type ConfirmedRecord,
  type Cursor,
  type RecordKey,
} from '@triada/domain/sync/protocol';
import { CompiledQuery, sql } from 'kysely';
import { DEFERRED } from '../db/kysely-pool';
import { convertAccountRow, OWN_ACCOUNT_QUERY, type AccountRow } from '../db/load-account';
import type { LockedSyncContext } from './sync-lock';

/** A page ends once its records exceed this size, which bounds memory when records are large. */
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

export type LogHead = Cursor['head'];
export type VersionedRecord = ConfirmedRecord & { version: number };

interface SyncStateQuery {
  cursor: Cursor | null;
  saveIds: string[];
  recordKeys: RecordKey[];
  shouldPull: boolean;
}

export interface SyncState {
  /** Null until the user's first write. */
  head: LogHead | null;
  /** What the account has used of `MAX_STORED_BYTES`. */
  storedBytes: number;
  /** Those of the queried save ids that were accepted earlier. */
  loggedSaveIds: string[];
  /** Those of the queried records that exist. */
  storedRecords: ConfirmedRecord[];
  /** The first page of records that are newer than the cursor, in version order. */
  page: VersionedRecord[];
  hasMore: boolean;
  account: Account;
}

interface SyncStateRow extends Omit<SyncState, 'account'> {
  account: AccountRow;
  /** The token that the log has for the cursor's version. */
  cursorToken: string | null;
}

/** Constant text, because compiling this query on every request is a measurable part of a sync. */
const STATE_QUERY = `
  with newest_entry as (
    select version, token, stored_bytes from sync_log where user_id = (select current_user_id()) order by version desc limit 1
  ), newer as (
    select type, id, data, field_times as "fieldTimes", version,
      row_number() over by_version <= ${MAX_RECORDS_PER_PAGE}
        and coalesce(sum(length(data::text)) over by_version, 0) <= ${MAX_PAGE_BYTES} as is_in_page
    from records
    where $1 and user_id = (select current_user_id()) and version > $2::bigint
    window by_version as (order by version rows unbounded preceding)
    order by version
    limit ${MAX_RECORDS_PER_PAGE + 1}
  )
  select to_json(state) as state from (select
    (select json_build_object('version', version, 'token', token) from newest_entry) as head,
    coalesce((select stored_bytes from newest_entry), 0) as "storedBytes",
    (select token from sync_log
      where user_id = (select current_user_id()) and version >= $3::bigint
      order by version limit 1) as "cursorToken",
    array(select logged.save_id::text
      from unnest($4::uuid[]) as save (id),
      lateral (select save_id from sync_log where user_id = (select current_user_id()) and save_id = save.id limit 1) as logged
    ) as "loggedSaveIds",
    (select coalesce(json_agg(stored), '[]')
      from unnest($5::text[], $6::text[])
        as key (type, id),
      lateral (select type, id, data, field_times as "fieldTimes" from records
        where user_id = (select current_user_id()) and type = key.type and id = key.id limit 1) as stored
    ) as "storedRecords",
    (select coalesce(json_agg(newer order by version), '[]') from newer where is_in_page) as page,
    exists (select from newer where not is_in_page) as "hasMore",
    (${OWN_ACCOUNT_QUERY}) as account
  ) as state
`;

/**
 * Reads everything that a sync needs in one round trip.
 * Throws `cursor_unknown` if the cursor's log entry is missing, as it is after a restore from a backup.
 */
export async function readSyncState(
  { tx, now }: LockedSyncContext,
  query: SyncStateQuery,
): Promise<SyncState> {
  const { cursor, saveIds, recordKeys, shouldPull } = query;
  const parameters = [
    shouldPull,
    cursor?.version ?? 0,
    cursor?.head.version ?? null,
    saveIds,
    recordKeys.map((key) => key.type),
    recordKeys.map((key) => key.id),
  ];
  const { rows } = await tx.executeQuery<{ state: SyncStateRow }>(CompiledQuery.raw(STATE_QUERY, parameters));

  const state = rows[0]?.state;
  if (state?.cursorToken !== (cursor?.head.token ?? null)) {
    throw createEndpointError(syncEndpoint, 'cursor_unknown');
  }
  return { ...state, account: convertAccountRow(state.account, now) };
}

interface SyncWrite {
  previousHead: LogHead | null;
  saveIds: string[];
  records: ConfirmedRecord[];
  storedBytes: number;
}

/** Stores `records` under new versions, logs `saveIds`, and returns the new head. */
export async function writeSyncState({ tx, actor }: LockedSyncContext, write: SyncWrite): Promise<LogHead> {
  const previousVersion = write.previousHead?.version ?? 0;
  const records = write.records.map((record, index) => ({ ...record, version: previousVersion + index + 1 }));
  const head = { version: previousVersion + Math.max(records.length, 1), token: randomUUID() };

  await sql`${DEFERRED}
    with upserted as (
      insert into records (user_id, type, id, data, field_times, version)
      select ${actor.id}, type, id, data, "fieldTimes", version
      from jsonb_to_recordset(${JSON.stringify(records)})
        as record (type text, id text, data jsonb, "fieldTimes" jsonb, version integer)
      on conflict (user_id, type, id)
        do update set data = excluded.data, field_times = excluded.field_times, version = excluded.version
    )
    insert into sync_log (user_id, save_id, version, token, stored_bytes)
    select ${actor.id}, unnest(${write.saveIds}::uuid[]), ${head.version}, ${head.token}, ${write.storedBytes}
  `.execute(tx);

  return head;
}
