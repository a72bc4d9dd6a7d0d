import type { Food, Nutrients } from '@triada/domain/foods/food';
import { parseString } from 'fast-csv';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

const DATASETS = ['fndds', 'sr28'] as const;

// An empty cell is unknown: it parses to NaN, which equals no figure of the table.
const figureSchema = z.string().transform((text) => Number.parseFloat(text));
const rowSchema = z.object({
  source_id: z.string(),
  kcal: figureSchema,
  protein_g: figureSchema,
  carbohydrate_g: figureSchema,
  fat_g: figureSchema,
});

/** Figures per 100 g by citation, such as `sr28 01123`. */
type UsdaRows = Map<string, Nutrients>;

export async function readUsdaRows(directory: string): Promise<UsdaRows> {
  const rows: UsdaRows = new Map();
  for (const dataset of DATASETS) {
    const text = await readFile(path.join(directory, `${dataset}_foods.csv`), 'utf8');
    for await (const record of parseString(text, { headers: true, ignoreEmpty: true })) {
      const row = rowSchema.parse(record);
      rows.set(`${dataset} ${row.source_id}`, {
        kcal: row.kcal,
        proteinG: row.protein_g,
        carbsG: row.carbohydrate_g,
        fatG: row.fat_g,
      });
    }
  }
  return rows;
}

/** Returns one message for each food whose figures differ from the row that it cites. */
export function findMismatches(foods: readonly Food[], rows: UsdaRows): string[] {
  return foods.flatMap(({ id, source, per100g }) => {
    if (source.kind === 'recipe') return [];
    const citation = `${source.kind} ${source.sourceId}`;
    const expected = rows.get(citation);
    if (!expected) return [`${id}: ${citation} does not exist`];
    if (isDeepStrictEqual(per100g, expected)) return [];
    return [`${id}: has ${JSON.stringify(per100g)}, but ${citation} has ${JSON.stringify(expected)}`];
  });
}
