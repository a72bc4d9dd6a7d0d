import { takeWhile } from 'es-toolkit/array';
import type { FoodGroup } from '../../foods/food';
import type { LoggableFood } from '../loggable-food';
import { hasStatedAmount, type Candidate } from './candidate';
import { createIngredientMatcher, isBaseOfDish, isIncludedInDish } from './dish-ingredients';
import { findFoodsNaming } from './food-names';
import { composeVariant, listIngredients } from './recipes';
import { mergeSpans } from './tokenize';
import { SAVORY_DISH_KEYS, SWEET_DISH_KEYS } from './words/variety-words';

/** The weight of a filling of each group, as a fraction of the weight of its dish. */
type FillingRatios = Partial<Record<FoodGroup, number>>;

// prettier-ignore
const SAVORY_RATIOS: FillingRatios = {
  meat: 0.3, stew: 0.3, seafood: 0.3, egg: 0.3, curedMeat: 0.15, cheese: 0.15,
  vegetable: 0.15, fat: 0.15, condiment: 0.1,
};
const SWEET_RATIOS: FillingRatios = { fruit: 0.25, nuts: 0.08 };

const SIDE_ID_PATTERN = /salad|slaw|wing|nugget|tender|carrot|vegetables/;

/** After "and", a food of another group is a second course: "chicken and cheese pizza". */
const TOPPING_GROUPS: readonly FoodGroup[] = ['curedMeat', 'cheese', 'vegetable', 'fat'];

/** True if "and" joins `filling` to the filling in the name of `dish`: "torta de jamón y queso". */
function isSecondFilling(dish: Candidate, filling: Candidate): boolean {
  return dish.keys.length > 1 && filling.food !== undefined && TOPPING_GROUPS.includes(filling.food.group);
}

/** Returns 0 if the second candidate is not a filling of the first. */
function getFillingRatio({ keys, food: dish }: Candidate, { food }: Candidate): number {
  if (!dish || !food || dish.serving.unit === 'bowl') return 0;
  if (SIDE_ID_PATTERN.test(food.id) || isBaseOfDish(dish.id, food)) return 0;
  if (keys.some((key) => SAVORY_DISH_KEYS.has(key))) return SAVORY_RATIOS[food.group] ?? 0;
  return keys.some((key) => SWEET_DISH_KEYS.has(key)) ? (SWEET_RATIOS[food.group] ?? 0) : 0;
}

/** Returns the turkey of "turkey avocado sandwich". */
function listLeadingFillings(dish: Candidate, preceding: readonly Candidate[], text: string): Candidate[] {
  const fillings: Candidate[] = [];
  for (const candidate of [...preceding].reverse()) {
    const next = fillings[0] ?? dish;
    const { end, foodText, amount } = candidate.entry;
    const gap = text.slice(end, text.indexOf(next.entry.foodText, end)).trim().toLowerCase();
    const isJoined = gap === '' || (['and', '&'].includes(gap) && isSecondFilling(dish, candidate));
    // A plural or a weighed food is a list item: "2 eggs ham sandwich", "6 oz chicken cheese quesadilla".
    const isListItem =
      /[^s]s$/i.test(foodText) || ![undefined, 'piece', dish.food?.serving.unit].includes(amount.unit);
    if (!isJoined || isListItem || getFillingRatio(dish, candidate) === 0) break;
    fillings.unshift(candidate);
  }
  return fillings;
}

/** Returns the avocado of "torta de jamón con aguacate". The fruit of "pancakes with fruit" is a side. */
function listTrailingFillings(dish: Candidate, following: readonly Candidate[]): Candidate[] {
  const [first] = following;
  const isJoined =
    first?.connector === 'with' ||
    (first?.connector === 'and' && / de /i.test(dish.entry.foodText) && isSecondFilling(dish, first));
  if (!isJoined || !dish.keys.some((key) => SAVORY_DISH_KEYS.has(key))) return [];
  return takeWhile(
    following,
    (candidate) =>
      (candidate.connector === 'with' || candidate.connector === 'and') &&
      !hasStatedAmount(candidate) &&
      getFillingRatio(dish, candidate) > 0,
  );
}

function addFilling(dish: LoggableFood, { food, entry }: Candidate, ratio: number): LoggableFood {
  // A bare "wrap" matches the chicken wrap, which has the chicken of "chicken ranch wrap".
  if (!food || findFoodsNaming(entry.foodText).some(({ id }) => id === (dish.baseId ?? dish.id))) return dish;
  const base = { food: dish, grams: dish.serving.grams };
  const recipe = listIngredients(base);
  const ingredients = recipe.length > 0 ? recipe : [base];
  const isFilling = createIngredientMatcher(food, entry.foodText);
  const isInRecipe =
    isIncludedInDish(dish.baseId ?? dish.id, food, entry.foodText) ||
    recipe.some((ingredient) => isFilling(ingredient.food));
  const filling = { food, grams: Math.min(base.grams * ratio, food.serving.grams) };
  const name = {
    es: `${dish.name.es} ${dish.name.es.includes(' con ') ? 'y' : 'con'} ${food.name.es.toLowerCase()}`,
    en: `${dish.name.en} ${dish.name.en.includes(' with ') ? 'and' : 'with'} ${food.name.en.toLowerCase()}`,
  };
  return composeVariant(
    dish,
    { id: `${dish.id}+${food.id}`, name },
    isInRecipe ? ingredients : [...ingredients, filling],
  );
}

/** Merges the unmeasured fillings around a dish into it, so that none counts as a serving of its own. */
export function mergeExtraFillings(candidates: readonly Candidate[], text: string): Candidate[] {
  const result: Candidate[] = [];
  let nextIndex = 0;
  for (const [index, dish] of candidates.entries()) {
    if (index < nextIndex) continue;
    const leading = listLeadingFillings(dish, result, text);
    const trailing = listTrailingFillings(dish, candidates.slice(index + 1));
    const fillings = [...leading, ...trailing];
    if (!dish.food || dish.food.isWeightUnknown || dish.connector === 'negation' || fillings.length === 0) {
      result.push(dish);
      continue;
    }

    let { food } = dish;
    for (const filling of fillings) food = addFilling(food, filling, getFillingRatio(dish, filling));
    const first = leading[0] ?? dish;
    const span = mergeSpans([dish, ...fillings].map(({ entry }) => entry));
    const foodText = text.slice(text.indexOf(first.entry.foodText, span.start), span.end);
    const { amount } = (hasStatedAmount(first) ? first : dish).entry;
    const merged = { ...dish, food, connector: first.connector, entry: { ...span, foodText, amount } };
    result.splice(result.length - leading.length, leading.length, merged);
    nextIndex = index + 1 + trailing.length;
  }
  return result;
}
