import { takeWhile } from 'es-toolkit/array';
import type { FoodGroup } from '../../foods/food';
import { hasStatedAmount, type Candidate } from './candidate';
import { buildKeySet } from './words/variety-words';

interface DishStructure {
  keys: ReadonlySet<string>;
  baseGroups: readonly FoodGroup[];
  fillingGroups: readonly FoodGroup[];
}

const DISH_STRUCTURES: readonly DishStructure[] = [
  {
    keys: buildKeySet('licuado batido malteada smoothie shake'),
    baseGroups: ['milk', 'yogurt'],
    fillingGroups: ['fruit', 'cereal', 'nuts', 'supplement'],
  },
  {
    keys: buildKeySet('sandwich torta sub hamburguesa burger taco quesadilla burrito wrap'),
    baseGroups: ['bread', 'tortilla'],
    fillingGroups: ['meat', 'seafood', 'curedMeat', 'egg', 'plantProtein', 'cheese', 'legume', 'nuts'],
  },
  {
    keys: buildKeySet('omelet omelette'),
    baseGroups: ['egg'],
    fillingGroups: ['meat', 'curedMeat', 'cheese', 'vegetable'],
  },
];

function isInGroups({ food }: Candidate, groups: readonly FoodGroup[]): boolean {
  return food !== undefined && groups.includes(food.group);
}

/**
 * True if `following` lists the measured base and the filling of `dish`, and so replaces it:
 * "sandwich: 2 slices of bread, 2 slices of ham".
 */
export function isItemizedDish(dish: Candidate, following: readonly Candidate[], text: string): boolean {
  const structure = DISH_STRUCTURES.find(({ keys }) => dish.keys.some((key) => keys.has(key)));
  const [first] = following;
  if (!structure || !first) return false;
  if (first.connector !== 'with' && !/[:(=]/.test(text.slice(dish.entry.end, first.entry.start)))
    return false;

  const parts = takeWhile(following, ({ connector }) => connector !== 'negation');
  const hasBase = parts.some((part) => isInGroups(part, structure.baseGroups) && hasStatedAmount(part));
  const fillings = parts.filter((part) => isInGroups(part, structure.fillingGroups));
  // A "turkey sandwich" stays unless the list has its turkey.
  const hasFilling = fillings.some(
    ({ keys }) => dish.keys.length === 1 || keys.some((key) => dish.keys.includes(key)),
  );
  return hasBase && hasFilling;
}
