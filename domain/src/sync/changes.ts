import { isEqual } from 'es-toolkit/predicate';
import type { Change, Fields } from './protocol';
import { findRecordDefinition, type RecordData, type RecordType } from './record-registry';

/** Top-level fields to write. Null removes an optional field. */
export type RecordPatch<Type extends RecordType> = {
  [Field in keyof RecordData<Type>]?: RecordData<Type>[Field] | null;
};

export function buildCreate<Type extends RecordType>(type: Type, id: string, data: RecordData<Type>): Change {
  return { type, id, fields: data };
}

export function buildPatch<Type extends RecordType>(
  type: Type,
  id: string,
  patch: RecordPatch<Type>,
): Change {
  return { type, id, fields: patch };
}

/**
 * Builds a change with only the fields that differ between `initialValues` and `editedValues`. Pass the values
 * that the form opened with, so that a field changed on another device in the meantime is not overwritten.
 */
export function buildEdit<Type extends RecordType>(
  type: Type,
  id: string,
  initialValues: Partial<RecordData<Type>>,
  editedValues: Partial<RecordData<Type>>,
): Change {
  return { type, id, fields: diffFields(initialValues, editedValues) };
}

/** Picks a form's initial values from a record, leaving out its id and any field from a newer release. */
export function pickKnownFields<Shape extends object, Source extends object>(
  formSchema: { shape: Shape },
  record: Source,
): Pick<Source, keyof Shape & keyof Source> {
  const knownEntries = Object.entries(record).filter(([name]) => name in formSchema.shape);
  return Object.fromEntries(knownEntries) as Pick<Source, keyof Shape & keyof Source>;
}

export function buildDelete(type: RecordType, id: string): Change {
  return { type, id, fields: null };
}

function diffFields(initialFields: Fields, editedFields: Fields): Fields {
  const changedNames = Object.keys({ ...initialFields, ...editedFields }).filter(
    (name) => !isEqual(initialFields[name], editedFields[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, editedFields[name] ?? null]));
}

/** Returns the fields of `change` that its type's `filterFields` lets through to a record with `data`. */
export function getAppliedFields(data: Fields | null | undefined, change: Change): Fields {
  const fields = change.fields ?? {};
  const definition = findRecordDefinition(change.type);
  return data && definition?.filterFields ? definition.filterFields(fields, data) : fields;
}

/**
 * Applies `change` to a record's data, identically on the device and the server.
 * `data` is undefined if the record doesn't exist, and null if it was deleted. A deletion is final.
 */
export function applyChange(data: Fields | null | undefined, change: Change): Fields | null {
  if (data === null || change.fields === null) return null;

  const fields = getAppliedFields(data, change);
  const mergedFields = findRecordDefinition(change.type)?.isWriteOnce
    ? { ...fields, ...data }
    : { ...data, ...fields };
  return Object.fromEntries(Object.entries(mergedFields).filter(([, value]) => value !== null));
}
