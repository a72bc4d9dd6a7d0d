import { difference, uniq } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import type { Food, FoodGroup, FoodTag } from '../../foods/food';
import { getFoods, getIngredientFoods } from '../../foods/foods';
import { DISHES_BY_INGREDIENT, MIXTURES_BY_GROUP } from '../../foods/implied-ingredients';
import type { Locale, Localized } from '../../i18n/locale';
import { findFoodsNaming, getNameTerms } from '../../meals/parser/food-names';
import type { FoodMention } from '../../meals/parser/mentions';
import { ALLERGIES } from '../../profile/records';
import type { FoodCue } from './cues';
import type { FoodCategory } from './words/food-categories';

/** Something that the routine says the user doesn't eat. */
export interface Avoidance {
  label: Localized;
  isAllergy: boolean;
  tags: FoodTag[];
  /** The foods that are it or name it. */
  foodIds: string[];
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

export function isAvoided(food: Food, { tags, foodIds, isAllowedAsIngredient }: Avoidance): boolean {
  if (foodIds.includes(food.id) || food.tags.some((tag) => tags.includes(tag))) return true;
  return !isAllowedAsIngredient && getIngredientFoods(food).some(({ id }) => foodIds.includes(id));
}

function findFoodIds(nameLists: readonly (string | undefined)[]): string[] {
  return nameLists
    .flatMap((names) => names?.split(',') ?? [])
    .flatMap(findFoodsNaming)
    .map(({ id }) => id);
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
  const foodIds = uniq([...groupFoods.map(({ id }) => id), ...findFoodIds([names])]);
  const avoidance = {
    label,
    isAllergy,
    tags: isAllergy ? [...tags, ...allergyTags] : tags,
    foodIds,
    isAllowedAsIngredient,
  };

  // Rice or soup that may be cooked in chicken broth doesn't show that the user eats chicken.
  const eatenTags = eatenFoods
    .filter((food) => !['starch', 'soup'].includes(food.group) && !isAvoided(food, avoidance))
    .flatMap((food) => food.tags);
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
  const isGeneric = isAllergy || isOneWord(typedName);
  const listNames = (locale: Locale): string[] => [
    food.name[locale],
    ...food.aliases[locale].filter((alias) => isGeneric || !isOneWord(alias)),
  ];
  const getLabel = (locale: Locale): string =>
    upperFirst((isOneWord(typedName) ? listNames(locale).find(isOneWord) : undefined) ?? food.name[locale]);
  const impliedNames = isGeneric ? [DISHES_BY_INGREDIENT[food.id], MIXTURES_BY_GROUP[food.group]] : [];

  return {
    label: { es: getLabel('es'), en: getLabel('en') },
    isAllergy,
    tags:
      isAllergy && ALLERGEN_GROUPS.includes(food.group)
        ? ALLERGIES.filter((tag) => food.tags.includes(tag))
        : [],
    foodIds: uniq([
      food.id,
      ...findFoodIds([typedName, ...listNames('es'), ...listNames('en'), ...impliedNames]),
    ]),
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
