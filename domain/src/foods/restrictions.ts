import type { Diet, DietFlag } from '../profile/records';
import type { FoodTag } from './food';

const LAND_ANIMAL_TAGS = ['redMeat', 'poultry', 'gelatin'] as const;
const ANIMAL_TAGS = [...LAND_ANIMAL_TAGS, 'fish', 'shellfish'] as const;

const FORBIDDEN_TAGS: Record<DietFlag, readonly FoodTag[]> = {
  milk: ['milk'],
  egg: ['egg'],
  fish: ['fish'],
  shellfish: ['shellfish'],
  peanut: ['peanut'],
  treeNut: ['treeNut'],
  wheat: ['wheat'],
  soy: ['soy'],
  sesame: ['sesame'],
  lactose: ['lactose'],
  gluten: ['gluten'],
  vegetarian: ANIMAL_TAGS,
  vegan: [...ANIMAL_TAGS, 'milk', 'egg', 'honey'],
  pescatarian: LAND_ANIMAL_TAGS,
  // Most gelatin is made from pork skin.
  noPork: ['pork', 'gelatin'],
  noRedMeat: ['redMeat'],
  pregnant: ['alcohol', 'raw', 'highMercury', 'liver'],
  breastfeeding: ['alcohol', 'highMercury'],
};

export function getForbiddenTags(diet: Diet): Set<FoodTag> {
  const flags = Object.keys(FORBIDDEN_TAGS) as DietFlag[];
  return new Set(flags.filter((flag) => diet[flag]).flatMap((flag) => FORBIDDEN_TAGS[flag]));
}

export function isFoodAllowed(
  food: { tags: readonly string[] },
  forbiddenTags: ReadonlySet<string>,
): boolean {
  return !food.tags.some((tag) => forbiddenTags.has(tag));
}
