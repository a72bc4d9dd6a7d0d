import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseString } from 'fast-csv';
import { z } from 'zod';

const rowSchema = z.object({
  file: z.string(),
  set: z.string(),
  label: z.string(),
  /** 0 if the plate was not weighed. */
  kcal: z.coerce.number().default(0),
});

export type LabelledPhoto = z.infer<typeof rowSchema> & { path: string };

/** Reads `labels.csv` in `directory`. */
export async function readLabelledPhotos(directory: string): Promise<LabelledPhoto[]> {
  const text = await readFile(join(directory, 'labels.csv'), 'utf8');
  const records: unknown = await parseString(text, { headers: true, ignoreEmpty: true }).toArray();
  return z
    .array(rowSchema)
    .parse(records)
    .map((row) => ({ ...row, path: join(directory, row.file) }));
}
