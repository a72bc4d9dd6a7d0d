import { maxBy } from 'es-toolkit/array';
import type { Locale } from '../../i18n/locale';
import { isItemWithinLimits } from '../items';
import type { MealItem } from '../records';
import type { FoodIndex } from './food-index';
import { buildAmountItem, parseMeal, type MealEntry, type ParsedMeal } from './parse-meal';
import { searchFoods } from './search';
import type { TextSpan } from './tokenize';

const MAX_SUGGESTION_COUNT = 5;

const CONNECTOR = '(?:[\\s,;+&]|\\b(?:y|con|and|with)(?=\\s|$))';
const TRAILING_CONNECTORS = new RegExp(`${CONNECTOR}{1,8}$`, 'i');
const LEADING_CONNECTORS = new RegExp(`^${CONNECTOR}+`, 'i');

export interface MealInput extends ParsedMeal {
  /** The entry at the end of the text, which may be incomplete. */
  activeEntry?: MealEntry;
  /** Other foods that `activeEntry` may mean, with its amount. */
  suggestions: MealItem[];
}

function findActiveEntry(
  text: string,
  { recognized, unrecognized, excluded }: ParsedMeal,
): MealEntry | undefined {
  const end = text.trimEnd().length;
  const lastEntry = maxBy([...recognized, ...unrecognized], (entry) => entry.end);
  if (lastEntry) return /^(\s+(de?|al?|of?))?$/i.test(text.slice(lastEntry.end, end)) ? lastEntry : undefined;
  // The start of a food can be a filler, as "to" is of "tortilla".
  return excluded.length === 0 ? { start: 0, end, foodText: text, amount: {} } : undefined;
}

/** Does the work of one keystroke: parses `text`, and searches for the words at its end. */
export function readMealInput(text: string, locale: Locale, index?: FoodIndex): MealInput {
  const meal = parseMeal(text, locale, index);
  const activeEntry = findActiveEntry(text, meal);
  if (!activeEntry) return { ...meal, suggestions: [] };

  // The start of a food can also be read as a unit, as "plat" is of "plátano".
  const { foodText, amount } =
    activeEntry.foodText === ''
      ? {
          foodText:
            text
              .trim()
              .split(/[\s\d]+/)
              .at(-1) ?? '',
          amount: { quantity: activeEntry.amount.quantity },
        }
      : activeEntry;
  const activeFoodId = meal.recognized.find((entry) => entry === activeEntry)?.item.foodId;
  const foods = activeEntry.amount.kcal === undefined ? searchFoods(foodText, locale, index) : [];
  const suggestions = foods
    .filter((food) => food.id !== activeFoodId)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((food) => buildAmountItem(food, amount))
    .filter(isItemWithinLimits);
  return { ...meal, activeEntry, suggestions };
}

/** Builds the parser's lazy tables and compiles its code, which the first keystrokes would otherwise wait for. */
export function warmUpParser(): void {
  readMealInput('2 sopesitos con quezo y 1 taza de len', 'es');
}

/** Removes an entry from `text`, together with the connector that joined it to the rest. */
export function removeEntryText(text: string, { start, end }: TextSpan): string {
  const before = text.slice(0, start).replace(TRAILING_CONNECTORS, '');
  const after = text.slice(end).replace(LEADING_CONNECTORS, '');
  // A comma keeps the neighbors from forming a new name, such as "café con leche".
  return before !== '' && after !== '' ? `${before}, ${after}` : before + after;
}
