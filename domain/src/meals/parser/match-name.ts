import { minBy } from 'es-toolkit/array';
import type { Locale } from '../../i18n/locale';
import type { LoggableFood } from '../loggable-food';
import type { FoodIndex, IndexedFood, IndexedName } from './food-index';
import { createIndexCache } from './index-cache';
import { hasRole, type Term } from './terms';

export interface MatchContext {
  index: FoodIndex;
  locale: Locale;
  /** True if most words are not about food, so that "bar" alone is not a protein bar. */
  isFreeText?: boolean;
}

export interface NameMatch {
  food: LoggableFood;
  /** 0 for a perfect match. Splitting the words into one more food costs 1. */
  cost: number;
  /** False if the name has a noun that the words lack. */
  isComplete: boolean;
}

const COSTS = {
  wordOfOtherName: 0.2,
  unusedModifier: 0.4,
  missingModifier: 0.3,
  missingNoun: 0.6,
  missingHead: 1.2,
  missingConnector: 1.2,
  otherWordOrder: 0.3,
  otherInflection: 0.02,
  otherLocale: 0.04,
  alias: 0.005,
  perRank: 0.015,
};

function getMissingTermCost(term: Term, name: IndexedName): number {
  if (hasRole(term, 'modifier')) return COSTS.missingModifier;
  if (hasRole(term, 'with', 'and')) return COSTS.missingConnector;
  return term.key === name.headKey ? COSTS.missingHead : COSTS.missingNoun;
}

function getWordsCost(words: readonly Term[], name: IndexedName, { keys }: IndexedFood): number {
  let cost = 0;
  let previousPosition = -1;
  for (const word of words) {
    const position = name.terms.findIndex((term) => term.key === word.key);
    if (position === -1) {
      cost += keys.has(word.key) ? COSTS.wordOfOtherName : COSTS.unusedModifier;
      continue;
    }
    if (position < previousPosition) cost += COSTS.otherWordOrder;
    if (name.terms[position]?.text !== word.text) cost += COSTS.otherInflection;
    previousPosition = position;
  }
  return cost;
}

/**
 * Finds the food that has every noun of `words` in its names, in any order and either language. Unless
 * `isHeadOptional`, the words must include the name's head, so that "a la mexicana" is not "huevo a la mexicana".
 */
function findBestMatch(
  words: readonly Term[],
  { index, locale }: MatchContext,
  isHeadOptional: boolean,
): NameMatch | undefined {
  const nouns = words.filter((word) => hasRole(word, 'content'));
  const couldBeList = nouns.length > 1 && nouns.every((noun) => index.nameKeys.has(noun.key));
  let bestMatch: NameMatch | undefined;

  const foodLists = nouns.map((noun) => index.foodsByKey.get(noun.key) ?? []);
  for (const candidate of minBy(foodLists, (foods) => foods.length) ?? []) {
    if (!nouns.every((noun) => candidate.keys.has(noun.key))) continue;

    for (const name of candidate.names) {
      if (!nouns.some((noun) => name.terms.some((term) => term.key === noun.key))) continue;
      const missingTerms = name.terms.filter((term) => !words.some((word) => word.key === term.key));
      // "Chicken rice" is two foods, and not chicken fried rice.
      if (couldBeList && name.locale === 'en' && missingTerms.length > 0) continue;
      const isMostlyMissing = missingTerms.length * 2 > name.terms.length;
      if (missingTerms.some((term) => term.key === name.headKey) && (!isHeadOptional || isMostlyMissing))
        continue;

      let cost = getWordsCost(words, name, candidate) + candidate.food.rank * COSTS.perRank;
      for (const term of missingTerms) cost += getMissingTermCost(term, name);
      if (name.locale !== locale) cost += COSTS.otherLocale;
      if (name.isAlias) cost += COSTS.alias;
      if (bestMatch && cost >= bestMatch.cost) continue;

      const isComplete = missingTerms.every((term) => hasRole(term, 'modifier'));
      bestMatch = { food: candidate.food, cost, isComplete };
    }
  }
  return bestMatch;
}

const getCachedMatch = createIndexCache<NameMatch | undefined>();

/** `findBestMatch` with a cache. */
export function matchName(
  words: readonly Term[],
  context: MatchContext,
  isHeadOptional: boolean,
): NameMatch | undefined {
  let cacheKey = `${context.locale} ${String(isHeadOptional)}`;
  for (const word of words) cacheKey += `${hasRole(word, 'content') ? ' +' : ' -'}${word.key}/${word.text}`;
  return getCachedMatch(context.index, cacheKey, () => findBestMatch(words, context, isHeadOptional));
}
