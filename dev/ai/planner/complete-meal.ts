import type { Food } from '@triada/domain/foods/food';
import { getIngredientFoods } from '@triada/domain/foods/foods';
import { MAX_ITEMS_PER_PLANNED_MEAL } from '@triada/domain/meal-plans/plan-shape';
import { sortBy, sumBy } from 'es-toolkit';
import {
  getServingNutrients,
  getServingVegetableGrams,
  hasRole,
  includesRole,
  isDryCereal,
  isLowProteinDish,
  providesStarch,
} from './food-roles';
import type { SideKind } from './menus';
import type { FoodSelector } from './food-selector';
import type { MealSlot } from './schedule';

const MIN_VEGETABLE_GRAMS = 70;
/** A meal with no main food and less protein than this gets a side for it. */
const MIN_PROTEIN_G = 12;
/** Past this many usual servings of each food, a meal gets another food instead of larger portions. */
const MAX_PREFERRED_SERVINGS = 1.45;

type MealStyle = Record<'protein' | 'starch' | 'produce' | 'extra', SideKind>;

function chooseStyle(foods: readonly Food[], { name }: MealSlot, { country }: FoodSelector): MealStyle {
  if ((name === 'snack' || includesRole(foods, 'sweet')) && !includesRole(foods, 'savory'))
    return { protein: 'sweetProtein', starch: 'sweetStarch', produce: 'fruit', extra: 'sweetExtra' };

  const isCookedMeal = foods.some(({ group }) =>
    ['meat', 'seafood', 'stew', 'starch', 'soup'].includes(group),
  );
  const isLight = name === 'breakfast' || (!isCookedMeal && name === 'dinner' && country === 'MX');
  const vegetable = isCookedMeal ? 'cookedVegetable' : 'rawVegetable';
  const savoryExtra = foods.some(({ group }) => group === 'dish') ? 'dishExtra' : 'savoryExtra';
  return {
    protein: isLight ? 'lightProtein' : 'mainProtein',
    starch:
      isLight || foods.some(({ group }) => group === 'soup' || group === 'dish')
        ? 'lightStarch'
        : 'mainStarch',
    produce: name === 'breakfast' ? 'fruit' : vegetable,
    extra: name === 'snack' || (name === 'breakfast' && country === 'US') ? 'sweetExtra' : savoryExtra,
  };
}

/** Surrounds foods that are no meal by themselves, such as a coffee or a salad, with one of the menus. */
function addMenu(ownFoods: readonly Food[], slot: MealSlot, selector: FoodSelector): Food[] {
  const isCompleteMeal =
    slot.name === 'snack'
      ? ownFoods.some(({ group }) => group !== 'drink' && group !== 'condiment')
      : includesRole(ownFoods, 'main', 'base') || (slot.name !== 'lunch' && includesRole(ownFoods, 'sweet'));
  if (isCompleteMeal) return [...ownFoods];
  const menu = selector
    .pickMenu(slot.name)
    .filter((food) => !ownFoods.some(({ group }) => group === food.group));
  return [...menu, ...ownFoods];
}

/** Rules out avocado beside avocado toast, beans beside lentil soup, tortillas beside a torta, and a second starch. */
function complementsFoods(extra: Food, foods: readonly Food[]): boolean {
  const ingredients = foods.flatMap(getIngredientFoods);
  if (ingredients.includes(extra)) return false;
  if (extra.group === 'legume') return !ingredients.some(({ group }) => group === 'legume');
  if (extra.group === 'tortilla') return !foods.some(({ group }) => group === 'dish' || group === 'bread');
  return !(providesStarch(extra) && foods.some(providesStarch));
}

/** Makes a whole meal of `ownFoods`: a protein, a starch, and fruit or vegetables, with enough energy for the slot. */
export function completeMeal(ownFoods: readonly Food[], slot: MealSlot, selector: FoodSelector): Food[] {
  const foods = addMenu(ownFoods, slot, selector);
  const style = chooseStyle(foods, slot, selector);

  function addSide(kind: SideKind, isSuitable: (food: Food) => boolean = () => true): boolean {
    if (foods.length >= MAX_ITEMS_PER_PLANNED_MEAL) return false;
    const side = selector.pickSide(kind, (food) => !foods.includes(food) && isSuitable(food));
    if (side) foods.push(side);
    return side !== undefined;
  }
  const isNewGroup = (food: Food): boolean => !foods.some(({ group }) => group === food.group);

  if (slot.name !== 'snack') {
    if (foods.some(isDryCereal) && !foods.some(({ group }) => group === 'yogurt'))
      addSide('milk', isNewGroup);
    const proteinG = sumBy(foods, (food) => getServingNutrients(food).proteinG);
    const hasProteinFood = includesRole(
      foods.filter((food) => !isLowProteinDish(food)),
      'main',
      'protein',
    );
    if (!hasProteinFood && proteinG < MIN_PROTEIN_G) addSide(style.protein, isNewGroup);
    if (!foods.some(providesStarch)) addSide(style.starch);
    const hasProduce =
      style.produce === 'fruit'
        ? foods.some(({ group }) => group === 'fruit')
        : sumBy(foods, getServingVegetableGrams) >= MIN_VEGETABLE_GRAMS;
    if (!hasProduce) addSide(style.produce);
  }

  const isComplement = (food: Food): boolean => isNewGroup(food) && complementsFoods(food, foods);
  const isUsualComplement = (food: Food): boolean => isComplement(food) && food.meals.includes(slot.name);
  while (sumBy(foods, ({ serving }) => serving.kcal) * MAX_PREFERRED_SERVINGS < slot.kcal) {
    if (
      !addSide(style.extra, isUsualComplement) &&
      !addSide(style.extra, isComplement) &&
      !addSide(style.extra)
    )
      break;
  }

  selector.recordUse(foods);
  return sortBy(foods, [(food) => Number(food.group === 'drink') - Number(hasRole(food, 'main'))]);
}
