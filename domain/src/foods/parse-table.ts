import type { Food, FoodGroup } from './food';
import type { FoodSection } from './food-section';
import { parseRow } from './parse-row';

/** Returns the foods by id, in row order. A recipe may refer to a food of any section. */
export function parseTable(sections: readonly FoodSection[]): Map<string, Food> {
  const rowsById = new Map<string, { row: string; group: FoodGroup }>();
  for (const { group, rows } of sections) {
    for (const row of rows.trim().split('\n')) {
      const id = row.slice(0, row.indexOf(' '));
      if (rowsById.has(id)) throw new Error(`Duplicate food id "${id}"`);
      rowsById.set(id, { row, group });
    }
  }

  const parsedFoods = new Map<string, Food>();
  function getFood(id: string): Food {
    const entry = rowsById.get(id);
    if (!entry) throw new Error(`Unknown ingredient id "${id}"`);
    const food = parsedFoods.get(id) ?? parseRow(entry.row, entry.group, getFood);
    parsedFoods.set(id, food);
    return food;
  }

  return new Map([...rowsById.keys()].map((id) => [id, getFood(id)]));
}
