import type { FoodGroup } from './food';

/**
 * Foods of one group, one per line of `rows`. docs/foods.md describes the columns:
 *
 *     id | Spanish names | English names | rank, meals, country | measures | tags | source
 */
export interface FoodSection {
  group: FoodGroup;
  rows: string;
}
