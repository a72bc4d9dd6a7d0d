import { z } from 'zod';

export const PAGE_SIZE = 20;

/** The largest PostgreSQL integer, which precedes every row of a list that is sorted newest first. */
export const FIRST_PAGE_CURSOR = 2 ** 31 - 1;

export const pageQuerySchema = z.object({
  cursor: z.coerce.number().int().min(0).max(FIRST_PAGE_CURSOR).default(FIRST_PAGE_CURSOR),
});

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: number | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.int().nullable() });
}

/** Builds a page from up to `PAGE_SIZE + 1` rows. The extra row only shows that another page follows. */
export function buildPage<Row extends { cursor: number }>(rows: Row[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.cursor ?? null) : null };
}
