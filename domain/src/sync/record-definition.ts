import type { z } from 'zod';
import type { Fields } from './protocol';

export type PhotoDirectory = 'progress' | 'meals';

export interface RecordDefinition<Data> {
  /** Strict at every level, so that a server recognizes fields from a newer app instead of stripping them. */
  schema: z.ZodType<Data>;
  /** If true, each field keeps its first value and the record can't be deleted. */
  isWriteOnce?: boolean;
  /**
   * Computes the id of a record that exists once, so that every device derives the same one. Such a record
   * can't be deleted, because a deletion is final and its id could never be used again.
   */
  getId?(data: Data): string;
  /**
   * Selects the `fields` of a change that apply to an existing record with `data`. It keeps an import from
   * overwriting what the user entered on another device.
   */
  filterFields?(fields: Fields, data: Fields): Fields;
  /** Set if the schema has a `photoId`. The server stores the file at `users/{userId}/{photoDirectory}/`. */
  photoDirectory?: PhotoDirectory;
  /** A validation rule that depends on the current time. */
  isAllowed?(data: Data, now: Date): boolean;
}

/** Identity function that infers `Data` from the schema. */
export function defineRecord<Data>(definition: RecordDefinition<Data>): RecordDefinition<Data> {
  return definition;
}

/** A `filterFields` for a type whose `source` field is set only by the import that creates the record. */
export function ignoreRepeatedImport(fields: Fields): Fields {
  return typeof fields.source === 'string' ? {} : fields;
}
