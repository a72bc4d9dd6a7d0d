import type { ConfirmedRecord } from '@triada/domain/sync/protocol';

/** Per account, for records and the sync log. Thirty 1 KB records a day reach it in over 20 years. */
export const MAX_STORED_BYTES = 256 * 1024 * 1024;

/** What each accepted save counts for, because its log entry is never deleted. */
export const LOG_ENTRY_BYTES = 100;

export function measureRecordBytes(record: ConfirmedRecord | undefined): number {
  return record ? Buffer.byteLength(JSON.stringify(record)) : 0;
}
