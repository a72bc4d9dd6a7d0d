import { takeWhile } from 'es-toolkit/array';
import type { Locale } from '../../i18n/locale';
import { buildCaloriesItem, buildMealItem, isItemWithinLimits, resizeItem } from '../items';
import type { LoggableFood } from '../loggable-food';
import { foodNameSchema, type MealItem } from '../records';
import { findSize, type Amount } from './amounts';
import { analyzeText } from './analyze-text';
import { hasStatedAmount, type Candidate, type MealEntry } from './candidate';
import { mergeCompounds } from './compounds';
import { isBaseOfDish, isBreadOfDish, isIncludedInDish } from './dish-ingredients';
import { restoreElidedUnit } from './elided-units';
import { mergeExtraFillings } from './extra-fillings';
import { resolveFoodForm } from './food-forms';
import { getTableIndex } from './food-index';
import { isItemizedDish } from './itemized-dishes';
import type { MatchContext } from './match-name';
import { applyNegations } from './negations';
import type { Phrase } from './phrase';
import { splitPhrases } from './phrases';
import { convertWholeAmount, isSinglePiece, resolvePortion } from './portions';
import { splitSegments } from './segments';
import type { TypoTolerance } from './spelling';
import { hasRole } from './terms';
import { mergeSpans } from './tokenize';

export type { MealEntry };

export const MAX_MEAL_TEXT_LENGTH = 1000;

/** Nearly every word of a meal is about food, so short words are corrected too. */
export const MEAL_TYPO_TOLERANCE: TypoTolerance = [4, 9];

const MILK_SPLASH: Amount = { quantity: 0.25, unit: 'cup' };

export type ExcludedEntry = MealEntry & Pick<Candidate, 'isUnapplied'>;

export interface RecognizedEntry extends MealEntry {
  item: MealItem;
  /** Set if the food is only the closest one, or if the amount didn't apply and the usual serving replaced it. */
  doubt?: 'food' | 'amount';
}

export interface ParsedMeal {
  recognized: RecognizedEntry[];
  /** Words that match no food, and foods with an impossible amount. */
  unrecognized: MealEntry[];
  /** Foods that were not eaten: "sin azúcar". */
  excluded: ExcludedEntry[];
  /** Ingredients that their dish already counts: the potato of "picadillo con papa". */
  included: MealEntry[];
}

function listCandidates(text: string, phrase: Phrase, context: MatchContext): Candidate[] {
  const { terms, amountTerms, connector } = phrase;
  if (terms.length === 0) {
    const entry = { ...mergeSpans(amountTerms), foodText: '', amount: phrase.amount };
    const isStrayWord = phrase.amount.unit === undefined && !/\d/.test(text.slice(entry.start, entry.end));
    return isStrayWord ? [] : [{ entry, keys: [], isApproximate: false, connector }];
  }

  const segments = mergeCompounds(splitSegments(terms, context), terms, context);
  const foodSegments = segments.filter((segment) => segment.food);
  const measuredSegment = (foodSegments.length > 0 ? foodSegments : segments).at(
    phrase.isAmountTrailing ? -1 : 0,
  );

  return segments.map((segment, segmentIndex) => {
    const { words } = segment;
    const isApproximate = segment.isApproximate || words.some((word) => word.isGuess);
    const foodSpan = mergeSpans(words);
    const amount = convertWholeAmount(segment === measuredSegment ? phrase.amount : {}, words);
    const food = segment.food && resolveFoodForm(segment.food, amount, words);
    const isNextToAmount =
      segment === measuredSegment && segment === segments.at(phrase.isAmountTrailing ? -1 : 0);
    // A diminutive loses its plural ending in `words`, so this reads the words as typed.
    const isSingular =
      food &&
      isSinglePiece(
        food,
        words.map((word) => ({ ...word, text: text.slice(word.start, word.end).toLowerCase() })),
      );
    const entry = {
      ...(isNextToAmount ? mergeSpans([foodSpan, ...amountTerms]) : foodSpan),
      foodText: text.slice(foodSpan.start, foodSpan.end),
      amount: {
        ...amount,
        quantity: amount.quantity ?? (isSingular ? 1 : undefined),
        size: amount.size ?? findSize(words),
      },
    };
    return {
      entry,
      food,
      keys: words.map(({ key }) => key),
      isApproximate,
      connector: segmentIndex === 0 ? connector : 'and',
    };
  });
}

/** Builds the item for `amount` of `food`. Stated calories override the table's, and scale the other figures. */
export function buildAmountItem(food: LoggableFood, amount: Amount): MealItem {
  const item = buildMealItem(food, resolvePortion(food, amount));
  if (amount.kcal === undefined) return item;
  const scaledItem = item.kcal > 0 ? resizeItem(item, (item.qty * amount.kcal) / item.kcal) : item;
  return { ...(isItemWithinLimits(scaledItem) ? scaledItem : item), qty: item.qty, kcal: amount.kcal };
}

function recognizeEntry(candidate: Candidate, previous: Candidate | undefined): RecognizedEntry | undefined {
  const { entry, food, isApproximate, connector } = candidate;
  const { amount, foodText } = entry;
  if (!food) {
    if (amount.kcal === undefined) return undefined;
    return { ...entry, item: buildCaloriesItem(amount.kcal, foodNameSchema.safeParse(foodText).data) };
  }

  const isMilkInDrink = connector === 'with' && food.group === 'milk' && previous?.food?.group === 'drink';
  const isSplash = isMilkInDrink && amount.quantity === undefined && amount.unit === undefined;
  const item = buildAmountItem(food, isSplash ? MILK_SPLASH : amount);
  if (!resolvePortion(food, amount)) return { ...entry, item, doubt: 'amount' };
  return isApproximate ? { ...entry, item, doubt: 'food' } : { ...entry, item };
}

/** Returns the foods that "with" introduces after the candidate at `index`. */
function listAccompaniments(candidates: readonly Candidate[], index: number): Candidate[] {
  if (candidates[index + 1]?.connector !== 'with') return [];
  // The comma of "with chicken, beans and corn" continues the list.
  return takeWhile(
    candidates.slice(index + 1),
    ({ connector }, offset) =>
      connector === 'with' ||
      connector === 'and' ||
      (connector === 'separator' && offset === 1 && candidates[index + 3]?.connector === 'and'),
  );
}

/** Finds the candidates that would count the same food twice. */
function findDuplicates(
  candidates: readonly Candidate[],
  text: string,
): { dishes: Candidate[]; ingredients: Candidate[] } {
  const dishes: Candidate[] = [];
  const ingredients: Candidate[] = [];
  for (const [index, dish] of candidates.entries()) {
    const dishId = dish.food?.baseId ?? dish.food?.id ?? '';
    const accompaniments = listAccompaniments(candidates, index);
    const hasListedBase = accompaniments.some(({ food }) => food && isBaseOfDish(dishId, food));
    if (hasListedBase || isItemizedDish(dish, candidates.slice(index + 1), text)) {
      dishes.push(dish);
      continue;
    }
    const next = candidates[index + 1];
    if (next?.connector === 'link' && next.food && isBreadOfDish(dish.food, next.food))
      ingredients.push(next);
    // A stated amount is an extra serving.
    ingredients.push(
      ...accompaniments.filter(
        (part) =>
          part.food && !hasStatedAmount(part) && isIncludedInDish(dishId, part.food, part.entry.foodText),
      ),
    );
  }
  return { dishes, ingredients };
}

/** Returns the connector of `phrase`, which is the last word of `previous` if an amount follows that word. */
function getConnector(phrase: Phrase, previous: Phrase | undefined): Phrase['connector'] {
  const lastTerm = previous?.terms.at(-1);
  // The "de" of "omelette de 3 claras" means "con".
  if (hasRole(lastTerm, 'of')) return 'with';
  // "Burger on a bun", but not "torta en la mañana, 2 panes".
  const isServedOn =
    (lastTerm?.text === 'on' || lastTerm?.text === 'en') && phrase.amountTerms[0]?.start === lastTerm.end + 1;
  return isServedOn ? 'link' : phrase.connector;
}

/** Reads a meal in Spanish, English or a mix of both. `locale` only decides between equally good matches. */
export function parseMeal(text: string, locale: Locale, index = getTableIndex()): ParsedMeal {
  const context = { index, locale };
  const phrases = splitPhrases(analyzeText(text, context, MEAL_TYPO_TOLERANCE));
  const matches = phrases
    .flatMap((phrase, phraseIndex) =>
      listCandidates(text, { ...phrase, connector: getConnector(phrase, phrases[phraseIndex - 1]) }, context),
    )
    .map((candidate, candidateIndex, list) => restoreElidedUnit(candidate, list[candidateIndex - 1], text));
  const candidates = applyNegations(mergeExtraFillings(matches, text));
  const duplicates = findDuplicates(candidates, text);
  const meal: ParsedMeal = {
    recognized: [],
    unrecognized: [],
    excluded: [],
    included: duplicates.ingredients.map(({ entry }) => entry),
  };

  for (const [candidateIndex, candidate] of candidates.entries()) {
    if (duplicates.dishes.includes(candidate) || duplicates.ingredients.includes(candidate)) continue;
    const { entry, connector } = candidate;
    if ((connector === 'negation' || connector === 'origin') && entry.amount.quantity === undefined) {
      meal.excluded.push({ ...entry, isUnapplied: candidate.isUnapplied });
      continue;
    }
    const recognizedEntry = recognizeEntry(candidate, candidates[candidateIndex - 1]);
    if (recognizedEntry && isItemWithinLimits(recognizedEntry.item)) meal.recognized.push(recognizedEntry);
    else meal.unrecognized.push(entry);
  }
  return meal;
}
