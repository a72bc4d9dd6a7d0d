import { isEntryEmpty } from '../progress/entries';
import { buildDelete, buildPatch } from '../sync/changes';
import type { Change } from '../sync/protocol';
import type { RecordOf } from '../sync/record-registry';

export type PhotoRecord =
  | { type: 'bodyEntry'; record: RecordOf<'bodyEntry'> & { photoId: string } }
  | { type: 'mealLog'; record: RecordOf<'mealLog'> & { photoId: string } };

/** Removes a record's photo, or deletes a body entry that holds nothing else. */
export function buildPhotoRemoval({ type, record }: PhotoRecord): Change {
  if (type === 'mealLog') return buildPatch(type, record.id, { photoId: null });
  return isEntryEmpty({ ...record, photoId: undefined })
    ? buildDelete(type, record.id)
    : buildPatch(type, record.id, { photoId: null, pose: null });
}
