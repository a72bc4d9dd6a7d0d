import type { Food } from '@triada/domain/foods/food';
import type { PlanRequest } from '@triada/domain/meal-plans/plan-meals-method';
import { findServableItem, listServableItems } from '@triada/domain/meal-plans/portions';
import { KCAL_PER_GRAM } from '@triada/domain/meals/energy';
import type { MealItem } from '@triada/domain/meals/records';
import { sumBy } from 'es-toolkit';
import { solve, type Constraint } from 'yalps';
import { hasRole } from './food-roles';
import type { MealSlot } from './schedule';

export type DraftMeal = MealSlot & { foods: Food[] };

/** Fractions of the day's protein target, the day's energy and the meal's energy. */
const PROTEIN_BAND = { min: 0.95, max: 1.4 };
const FAT_ENERGY_BAND = { min: 0.2, max: 0.38 };
const MEAL_BAND = { min: 0.85, max: 1.15 };
/** The day keeps this fraction of its range free at each end, so that the user can swap foods. */
const DAY_RANGE_MARGIN = 0.25;
/** The cost of missing a band by one gram or kcal, where doubling a portion costs about 1. */
const SLACK_COSTS = { proteinG: 0.05, fatG: 0.03, mealKcal: 0.012 };
const SOLVER_OPTIONS = { tolerance: 0.3, maxIterations: 300 };

type Coefficients = Record<string, number>;

interface Portion {
  mealIndex: number;
  options: MealItem[];
  startIndex: number;
}

/** A binary variable that moves `portion` one option up or down, or a band's slack if it has no portion. */
interface Variable {
  portion?: Portion;
  direction: number;
}

function getCoefficients(item: MealItem | undefined, mealIndex: number): Coefficients {
  const { kcal = 0, proteinG = 0, fatG = 0 } = item ?? {};
  return { kcal: Math.round(kcal), proteinG, fatG, [`meal${mealIndex}`]: Math.round(kcal) };
}

/** Starts the foods of a meal at one multiple of their usual servings. The main food stays nearer to its own. */
function listPortions(meals: readonly DraftMeal[], targetKcal: number): Portion[] {
  return meals.flatMap(({ foods, kcal }, mealIndex) => {
    const servingCount =
      kcal /
      Math.max(
        sumBy(foods, ({ serving }) => serving.kcal),
        1,
      );
    return foods.map((food) => {
      const options = listServableItems(food, targetKcal);
      const factor = hasRole(food, 'main') ? Math.sqrt(servingCount) : servingCount;
      const { qty } = findServableItem(food, food.serving.grams * factor, targetKcal);
      return { mealIndex, options, startIndex: options.findIndex((option) => option.qty === qty) };
    });
  });
}

/** Each further step costs more, so the solver takes them in order and spreads a change over several foods. */
function listSteps(portion: Portion): [Variable, Coefficients][] {
  const { options, startIndex, mealIndex } = portion;
  const getCost = (index: number): number =>
    2 * Math.log((options[index]?.qty ?? 1) / (options[startIndex]?.qty ?? 1)) ** 2;

  return options.flatMap((option, index): [Variable, Coefficients][] => {
    const direction = Math.sign(index - startIndex);
    if (direction === 0) return [];
    const previous = getCoefficients(options[index - direction], mealIndex);
    const changes = Object.entries(getCoefficients(option, mealIndex)).map(
      ([key, value]): [string, number] => [key, value - (previous[key] ?? 0)],
    );
    return [
      [
        { portion, direction },
        { ...Object.fromEntries(changes), cost: getCost(index) - getCost(index - direction) },
      ],
    ];
  });
}

function listBands(
  meals: readonly DraftMeal[],
  target: PlanRequest['target'],
): { key: string; min: number; max: number; slackCost: number }[] {
  const scaleBand = ({ min, max }: typeof MEAL_BAND, factor: number): typeof MEAL_BAND => ({
    min: min * factor,
    max: max * factor,
  });
  const marginKcal = (target.maxKcal - target.minKcal) * DAY_RANGE_MARGIN;
  return [
    { key: 'kcal', min: target.minKcal + marginKcal, max: target.maxKcal - marginKcal, slackCost: 1 },
    { key: 'proteinG', ...scaleBand(PROTEIN_BAND, target.proteinG), slackCost: SLACK_COSTS.proteinG },
    {
      key: 'fatG',
      ...scaleBand(FAT_ENERGY_BAND, target.kcal / KCAL_PER_GRAM.fatG),
      slackCost: SLACK_COSTS.fatG,
    },
    ...meals.map(({ kcal }, mealIndex) => ({
      key: `meal${mealIndex}`,
      ...scaleBand(MEAL_BAND, kcal),
      slackCost: SLACK_COSTS.mealKcal,
    })),
  ];
}

/** Chooses a servable portion of every food, so that the day falls within its bands. Returns the items by meal. */
export function solvePortions(meals: readonly DraftMeal[], target: PlanRequest['target']): MealItem[][] {
  const portions = listPortions(meals, target.kcal);
  const steps = portions.flatMap(listSteps);
  const startTotals = portions.map(({ options, startIndex, mealIndex }) =>
    getCoefficients(options[startIndex], mealIndex),
  );

  const constraints = new Map<string, Constraint>();
  const slacks: [Variable, Coefficients][] = [];
  for (const { key, min, max, slackCost } of listBands(meals, target)) {
    const startTotal = sumBy(startTotals, (coefficients) => coefficients[key] ?? 0);
    constraints.set(key, { min: min - startTotal, max: max - startTotal });
    for (const direction of [1, -1]) slacks.push([{ direction }, { [key]: direction, cost: slackCost }]);
  }

  const solution = solve(
    {
      direction: 'minimize',
      objective: 'cost',
      constraints,
      variables: [...steps, ...slacks],
      binaries: steps.map(([variable]) => variable),
    },
    SOLVER_OPTIONS,
  );
  const getOffset = (portion: Portion): number =>
    sumBy(solution.variables, ([variable, value]) =>
      variable.portion === portion ? variable.direction * Math.round(value) : 0,
    );

  return meals.map((_meal, mealIndex) =>
    portions
      .filter((portion) => portion.mealIndex === mealIndex)
      .flatMap((portion) => portion.options[portion.startIndex + getOffset(portion)] ?? []),
  );
}
