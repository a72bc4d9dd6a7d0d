import { difference, uniq } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import type { Food, FoodGroup, FoodTag } from '../../foods/food';
import { findFood, getFoods, getIngredientFoods } from '../../foods/foods';
import { DISHES_BY_INGREDIENT, MIXTURES_BY_GROUP } from '../../foods/implied-ingredients';
import type { Locale, Localized } from '../../i18n/locale';
import { findFoodsNaming, getNameTerms } from '../../meals/parser/food-names';
import type { FoodMention } from '../../meals/parser/mentions';
import { ALLERGIES } from '../../profile/records';
import type { FoodCue } from './cues';
import { listAcceptedTags } from './eaten-foods';
import type { FoodCategory } from './words/food-categories';

/** Something that the routine says the user doesn't eat. */
export interface Avoidance {
  label: Localized;
  isAllergy: boolean;
  tags: FoodTag[];
  /** The foods that are it or name it. */
  foodIds: string[];
  /** Foods that the user clearly eats, which a doubt or an omission from one dish doesn't rule out. */
  exemptFoodIds?: string[];
  isAllowedAsIngredient?: boolean;
}

/** An allergy to a food of these groups extends to its allergen: shrimp to all shellfish. */
const ALLERGEN_GROUPS: readonly FoodGroup[] = [
  'seafood',
  'nuts',
  'egg',
  'milk',
  'yogurt',
  'cheese',
  'plantProtein',
  'supplement',
];

export function isAvoided(
  food: Food,
  { tags, foodIds, exemptFoodIds, isAllowedAsIngredient }: Avoidance,
): boolean {
  if (exemptFoodIds?.includes(food.id)) return false;
  if (foodIds.includes(food.id) || food.tags.some((tag) => tags.includes(tag))) return true;
  return !isAllowedAsIngredient && getIngredientFoods(food).some(({ id }) => foodIds.includes(id));
}

/** Returns the allergens that `food` is itself, as opposed to those that a dish contains. */
export function listOwnAllergens(food: Food): FoodTag[] {
  return ALLERGEN_GROUPS.includes(food.group) ? ALLERGIES.filter((tag) => food.tags.includes(tag)) : [];
}

function findFoodIds(nameLists: readonly (string | undefined)[]): string[] {
  return nameLists
    .flatMap((names) => names?.split(',') ?? [])
    .flatMap(findFoodsNaming)
    .map(({ id }) => id);
}

/** Finds `food` in all its forms: the foods that share one of its names, and the dishes that usually contain it. */
function findFormIds({ id, name, aliases, group }: Food): string[] {
  return findFoodIds([
    name.es,
    name.en,
    ...aliases.es,
    ...aliases.en,
    DISHES_BY_INGREDIENT[id],
    MIXTURES_BY_GROUP[group],
  ]);
}

function avoidCategory(category: FoodCategory, isAllergy: boolean, eatenFoods: readonly Food[]): Avoidance {
  const {
    label,
    tags = [],
    presumedTags = [],
    allergyTags = [],
    groups = [],
    names,
    isAllowedAsIngredient,
  } = category;
  const groupFoods = getFoods().filter((food) => groups.includes(food.group));
  const memberFoods = category.foodIds?.flatMap((id) => findFood(id) ?? []) ?? [];
  const foodIds = uniq([
    ...groupFoods.map(({ id }) => id),
    ...memberFoods.flatMap(findFormIds),
    ...findFoodIds([names]),
  ]);
  const avoidance = {
    label,
    isAllergy,
    tags: isAllergy ? [...tags, ...allergyTags] : tags,
    foodIds,
    isAllowedAsIngredient,
  };

  const eatenTags = eatenFoods.filter((food) => !isAvoided(food, avoidance)).flatMap(listAcceptedTags);
  return {
    ...avoidance,
    tags: [...avoidance.tags, ...presumedTags.filter((tag) => !eatenTags.includes(tag))],
  };
}

function avoidFood(typedName: string, { food, isApproximate }: FoodMention, isAllergy: boolean): Avoidance {
  if (isApproximate) {
    const label = { es: upperFirst(typedName), en: upperFirst(typedName) };
    return { label, isAllergy, tags: [], foodIds: uniq([food.id, ...findFoodIds([typedName])]) };
  }

  // "Arroz" stands for every rice, and "arroz blanco" for one, although both are names of the same food.
  const isOneWord = (name: string): boolean => getNameTerms(name).length === 1;
  const listNames = (locale: Locale): string[] => [food.name[locale], ...food.aliases[locale]];
  const getLabel = (locale: Locale): string =>
    upperFirst((isOneWord(typedName) ? listNames(locale).find(isOneWord) : undefined) ?? food.name[locale]);
  const specificAliases = [...food.aliases.es, ...food.aliases.en].filter((alias) => !isOneWord(alias));
  const formIds =
    isAllergy || isOneWord(typedName)
      ? findFormIds(food)
      : findFoodIds([food.name.es, food.name.en, ...specificAliases, DISHES_BY_INGREDIENT[food.id]]);

  return {
    label: { es: getLabel('es'), en: getLabel('en') },
    isAllergy,
    tags: isAllergy ? listOwnAllergens(food) : [],
    foodIds: uniq([food.id, ...findFoodIds([typedName]), ...formIds]),
  };
}

/** `eatenFoods` narrow what an ambiguous word means. */
export function buildAvoidance(
  cue: FoodCue,
  isAllergy: boolean,
  eatenFoods: readonly Food[],
): Avoidance | undefined {
  const { category, mention, text } = cue;
  const avoidance = category
    ? avoidCategory(category, isAllergy, eatenFoods)
    : mention && avoidFood(text, mention, isAllergy);
  if (!avoidance || !mention || category?.groups || (isAllergy && avoidance.tags.length === 0))
    return avoidance;

  // A substitute that the user names only shares a word with the food: almond milk, turkey bacon, sweet potato.
  const namesakeIds = findFoodIds([text]);
  const substituteIds = eatenFoods
    .filter(
      ({ id, group }) => id !== mention.food.id && group === mention.food.group && namesakeIds.includes(id),
    )
    .map(({ id }) => id);
  return { ...avoidance, foodIds: difference(avoidance.foodIds, substituteIds) };
}
