import { z } from 'zod';
import { accountSchema } from '../accounts/account';
import { defineEndpoint } from '../api/endpoint';
import { instantSchema, MS_PER_DAY, timeZoneSchema } from '../time/calendar';

/** Also the limit for one save, which is never split across requests. */
export const MAX_CHANGES_PER_REQUEST = 2000;
export const MAX_RECORDS_PER_PAGE = 1000;
export const MAX_RECORDS_PER_LIST = 100;
export const MAX_RECORD_JSON_LENGTH = 200_000;
export const MAX_OPEN_AGE_MS = 3650 * MS_PER_DAY;
const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;
/** Leaves room for the rest of the request. */
export const MAX_SAVE_BYTES = MAX_SYNC_BODY_BYTES - 1024;

const identifierSchema = z.string().regex(/^[a-z][A-Za-z0-9]{0,39}$/);

export const recordIdSchema = z.string().regex(/^[\w:.-]{1,120}$/);

const recordKeyShape = { type: identifierSchema, id: recordIdSchema };
export type RecordKey = Record<keyof typeof recordKeyShape, string>;

const fieldsSchema = z.record(identifierSchema, z.unknown());
export type Fields = z.infer<typeof fieldsSchema>;

/** `fields` holds the changed top-level fields, where null removes a field. `fields: null` is a deletion. */
const changeSchema = z.object({ ...recordKeyShape, fields: fieldsSchema.nullable() });
export type Change = z.infer<typeof changeSchema>;

/** The changes of one user action, accepted or refused together. The random `id` makes retries idempotent. */
export const saveSchema = z.object({
  id: z.uuid().lowercase(),
  changes: z.array(changeSchema).min(1).max(MAX_CHANGES_PER_REQUEST),
});
export type Save = z.infer<typeof saveSchema>;

/** A record as the server confirmed it. `data: null` is a tombstone. */
const confirmedRecordSchema = z.object({
  ...recordKeyShape,
  data: fieldsSchema.nullable(),
  /** Server time of each field's last write, in epoch milliseconds. Only used to merge after a restore. */
  fieldTimes: z.record(identifierSchema, z.int().min(0)),
});
export type ConfirmedRecord = z.infer<typeof confirmedRecordSchema>;

const cursorSchema = z.object({
  /** The device has pulled every record up to this version. */
  version: z.int().min(0),
  /** The newest log entry when the cursor was issued. A server restored to an earlier state lacks it. */
  head: z.object({ version: z.int().min(1), token: z.uuid() }),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** The server's reasons to refuse a save. The device sends it again only after the user acts. */
export const REFUSAL_STATUSES = ['invalid', 'not_allowed', 'storage_full'] as const;
export type RefusalStatus = (typeof REFUSAL_STATUSES)[number];

export function isRefusal(status: string): status is RefusalStatus {
  return REFUSAL_STATUSES.some((refusalStatus) => refusalStatus === status);
}

const saveResultSchema = z.object({
  id: z.uuid(),
  status: z.enum([
    'accepted',
    ...REFUSAL_STATUSES,
    // The save uses a type, field or value that only a newer server defines.
    'later',
    // An earlier save of one of the same records was not accepted.
    'blocked',
  ]),
});
export type SaveResult = z.infer<typeof saveResultSchema>;
export type SaveStatus = SaveResult['status'];

/** The last time that the app came to the foreground. */
const appOpenSchema = z.object({
  /** The time elapsed since then, which is right even on a device whose clock is wrong. */
  ageMs: z.int().min(0).max(MAX_OPEN_AGE_MS),
  /** A zone that the server doesn't know must not fail the sync. */
  timeZone: timeZoneSchema.catch('UTC'),
});
export type AppOpen = z.infer<typeof appOpenSchema>;

function countChanges(saves: readonly Save[]): number {
  return saves.reduce((total, save) => total + save.changes.length, 0);
}

/** Pushes saves and pulls one page of records, in one transaction. */
export const syncEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/sync',
  maxBodyBytes: MAX_SYNC_BODY_BYTES,
  input: z.object({
    cursor: cursorSchema.nullable(),
    saves: z
      .array(saveSchema)
      .max(MAX_CHANGES_PER_REQUEST)
      .refine((saves) => countChanges(saves) <= MAX_CHANGES_PER_REQUEST),
    lastOpen: appOpenSchema.optional(),
  }),
  output: z.object({
    /** One result per save, in the same order. */
    results: z.array(saveResultSchema),
    records: z.array(confirmedRecordSchema),
    cursor: cursorSchema.nullable(),
    hasMore: z.boolean(),
    account: accountSchema,
    serverTime: instantSchema,
  }),
  errors: { cursor_unknown: 409 },
});
export type SyncResponse = z.infer<typeof syncEndpoint.output>;

/** Merges one page of a device's confirmed records into a server that was restored from a backup. */
export const restoreEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/sync/restore',
  maxBodyBytes: MAX_SYNC_BODY_BYTES,
  input: z.object({
    cursor: cursorSchema.nullable(),
    records: z.array(confirmedRecordSchema).max(MAX_RECORDS_PER_PAGE),
  }),
  output: z.object({ cursor: cursorSchema }),
  errors: { cursor_unknown: 409 },
});

/** Lists one page of a user's records of one type, ordered by id. Only the owner may call it. */
export const listRecordsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/users/:userId/records/:type',
  params: z.object({ userId: z.uuid(), type: identifierSchema }),
  input: z.object({ afterId: recordIdSchema.optional() }),
  output: z.object({ records: z.array(z.object({ id: recordIdSchema, data: fieldsSchema })) }),
  errors: {},
});

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}
