import type { Food, FoodGroup } from './food';
import type { FoodSection } from './food-section';
import { parseRow } from './parse-row';

export interface FoodTable {
  /** In row order. */
  ids: string[];
  hasFood: (id: string) => boolean;
  getFood: (id: string) => Food;
}

/** Indexes the rows by id, and parses each on first use. A recipe may refer to a food of any section. */
export function createFoodTable(sections: readonly FoodSection[]): FoodTable {
  const entries = new Map<string, { row: string; group: FoodGroup; food?: Food }>();
  for (const { group, rows } of sections) {
    for (const row of rows.trim().split('\n')) {
      const id = row.slice(0, row.indexOf(' '));
      if (entries.has(id)) throw new Error(`Duplicate food id "${id}"`);
      entries.set(id, { row, group });
    }
  }

  function getFood(id: string): Food {
    const entry = entries.get(id);
    if (!entry) throw new Error(`Unknown food id "${id}"`);
    entry.food ??= parseRow(entry.row, entry.group, getFood);
    return entry.food;
  }

  return { ids: [...entries.keys()], hasFood: (id) => entries.has(id), getFood };
}
