import type { Food } from '@triada/domain/foods/food';
import { findFood } from '@triada/domain/foods/foods';
import type { MealName } from '@triada/domain/meal-plans/plan-shape';
import type { Country } from '@triada/domain/profile/country';
import { minBy } from 'es-toolkit';
import type { SeededRandom } from '../../random';
import { MEATLESS_MENUS, MENUS, SIDES, type SideKind } from './menus';

const MIN_MENU_COUNT = 7;
/** A choice goes to the lowest cost. Each use of a food in the week costs 1. */
const COSTS = { usedToday: 4, ownFood: -1.5, sameAnimalToday: 2, ownAnimal: -0.7, mainFoodFactor: 3 };
const ANIMAL_TAGS = ['poultry', 'beef', 'pork', 'fish', 'shellfish'] as const;

export function parseFoodIds(foodIds: string): Food[] {
  return foodIds
    .trim()
    .split(' ')
    .map((id) => {
      const food = findFood(id);
      if (!food) throw new Error(`Unknown food id "${id}" in the planner's menus`);
      return food;
    });
}

function findAnimal(food: Food): string | undefined {
  if (food.group === 'egg') return 'egg';
  return ['meat', 'seafood', 'stew', 'dish'].includes(food.group)
    ? ANIMAL_TAGS.find((tag) => food.tags.includes(tag))
    : undefined;
}

/** Chooses among the foods that one user can have, favoring their own and those that the week has used least. */
export class FoodSelector {
  private readonly useCounts = new Map<Food, number>();
  private todayFoods: Food[] = [];

  constructor(
    readonly country: Country,
    private readonly isAllowed: (food: Food) => boolean,
    private readonly ownFoods: readonly Food[],
    private readonly random: SeededRandom,
  ) {}

  startDay(): void {
    this.todayFoods = [];
  }

  recordUse(foods: readonly Food[]): void {
    for (const food of foods) {
      if (this.todayFoods.includes(food)) continue;
      this.todayFoods.push(food);
      this.useCounts.set(food, (this.useCounts.get(food) ?? 0) + 1);
    }
  }

  /** Returns undefined if `isSuitable` rejects every allowed side of that kind. */
  pickSide(kind: SideKind, isSuitable: (food: Food) => boolean): Food | undefined {
    const candidates = SIDES[this.country][kind]
      .split('|')
      .map((tier) => parseFoodIds(tier).filter((food) => this.isAllowed(food) && isSuitable(food)))
      .find((foods) => foods.length > 0);
    return minBy(candidates ?? [], (food) => this.getFoodCost(food) + this.drawJitter());
  }

  pickMenu(mealName: MealName): Food[] {
    const menus = this.parseMenus(MENUS[this.country][mealName]);
    if (menus.length < MIN_MENU_COUNT) menus.push(...this.parseMenus(MEATLESS_MENUS[this.country][mealName]));
    return minBy(menus, (menu) => this.getMenuCost(menu) + this.drawJitter()) ?? [];
  }

  private parseMenus(lines: string | undefined): Food[][] {
    return (lines?.trim().split('\n') ?? [])
      .map(parseFoodIds)
      .filter(([mainFood]) => mainFood && this.isAllowed(mainFood))
      .map((foods) => foods.filter(this.isAllowed));
  }

  private drawJitter(): number {
    return this.random.nextInteger(0, 120) / 100;
  }

  private getFoodCost(food: Food): number {
    return (
      (this.useCounts.get(food) ?? 0) +
      (this.todayFoods.includes(food) ? COSTS.usedToday : 0) +
      (this.ownFoods.includes(food) ? COSTS.ownFood : 0)
    );
  }

  private getMenuCost([mainFood, ...sides]: readonly Food[]): number {
    if (!mainFood) return Infinity;
    const animal = findAnimal(mainFood);
    const hasAnimal = (foods: readonly Food[]): boolean =>
      animal !== undefined && foods.some((food) => findAnimal(food) === animal);
    const ownSideCount = sides.filter((food) => this.ownFoods.includes(food)).length;
    const repeatedSideCount = sides.filter(
      (food) => food.group !== 'tortilla' && this.todayFoods.includes(food),
    ).length;
    return (
      this.getFoodCost(mainFood) * COSTS.mainFoodFactor +
      (hasAnimal(this.todayFoods) ? COSTS.sameAnimalToday : 0) +
      (hasAnimal(this.ownFoods) ? COSTS.ownAnimal : 0) +
      repeatedSideCount -
      ownSideCount / 2
    );
  }
}
