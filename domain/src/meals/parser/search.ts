import { partition, uniq } from 'es-toolkit/array';
import type { FoodGroup } from '../../foods/food';
import type { Locale } from '../../i18n/locale';
import type { LoggableFood } from '../loggable-food';
import { getTableIndex, type FoodIndex, type IndexedFood, type IndexedName } from './food-index';
import { MEAL_TYPO_TOLERANCE } from './parse-meal';
import { correctSpelling } from './spelling';
import { buildTerm, hasRole, isSignificantTerm, type Term } from './terms';
import { tokenizeText } from './tokenize';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_WORD_COUNT = 6;

const COSTS = {
  extraNameWord: 1,
  wordOutsideName: 2,
  prefixOnly: 0.8,
  headNotMatched: 0.6,
  otherLocale: 1.5,
  alias: 0.3,
  perRank: 0.5,
};

interface QueryWord {
  key: string;
  /** The keys of all words that start with this one, or of its correction if none does. */
  matchingKeys: Set<string>;
  isRequired: boolean;
}

function buildQueryWord(term: Term, index: FoodIndex): QueryWord {
  const matchingKeys = new Set<string>();
  if (index.foodsByKey.has(term.key)) matchingKeys.add(term.key);
  for (const { text, key } of index.wordsByInitial.get(term.text.charAt(0)) ?? []) {
    if (text.startsWith(term.text)) matchingKeys.add(key);
  }
  if (matchingKeys.size === 0) {
    for (const { key } of correctSpelling([term], index, MEAL_TYPO_TOLERANCE)) matchingKeys.add(key);
  }
  const isKnown = [...matchingKeys].some((key) => index.foodsByKey.has(key));
  return { key: term.key, matchingKeys, isRequired: isKnown && hasRole(term, 'content') };
}

function getNameCost(name: IndexedName, words: readonly QueryWord[], locale: Locale): number {
  let cost = (name.isAlias ? COSTS.alias : 0) + (name.locale === locale ? 0 : COSTS.otherLocale);
  for (const { key } of name.terms) {
    const word = words.find(({ matchingKeys }) => matchingKeys.has(key));
    if (!word) cost += COSTS.extraNameWord + (key === name.headKey ? COSTS.headNotMatched : 0);
    else if (word.key !== key) cost += COSTS.prefixOnly;
  }
  for (const { matchingKeys } of words) {
    if (!name.terms.some(({ key }) => matchingKeys.has(key))) cost += COSTS.wordOutsideName;
  }
  return cost;
}

function listFoodsWithWord({ matchingKeys }: QueryWord, index: FoodIndex): Set<IndexedFood> {
  return new Set([...matchingKeys].flatMap((key) => index.foodsByKey.get(key) ?? []));
}

/** Finds the foods whose names have words that start with those of `query`. Short, common names come first. */
export function searchFoods(query: string, locale: Locale, index = getTableIndex()): LoggableFood[] {
  if (query.trim().length < MIN_QUERY_LENGTH) return [];
  const terms = tokenizeText(query).slice(0, MAX_QUERY_WORD_COUNT).map(buildTerm);
  const words = (terms.length > 1 ? terms.filter(isSignificantTerm) : terms).map((term) =>
    buildQueryWord(term, index),
  );
  const requiredWords = words.some((word) => word.isRequired)
    ? words.filter((word) => word.isRequired)
    : words;
  const [candidates = [], ...otherSets] = requiredWords.map((word) => listFoodsWithWord(word, index));

  return [...candidates]
    .filter((candidate) => otherSets.every((foods) => foods.has(candidate)))
    .map(({ food, names }) => {
      const nameCost = Math.min(...names.map((name) => getNameCost(name, words, locale)));
      return { food, cost: nameCost + food.rank * COSTS.perRank };
    })
    .sort((first, second) => first.cost - second.cost)
    .map(({ food }) => food);
}

/** Finds the foods that share a noun with `name`, those of `group` first. */
export function searchSimilarFoods(
  { name, group }: { name: string; group?: FoodGroup },
  locale: Locale,
  index?: FoodIndex,
): LoggableFood[] {
  const nouns = tokenizeText(name)
    .map(buildTerm)
    .filter((term) => hasRole(term, 'content'));
  const foods = uniq(
    [name, ...nouns.map((noun) => noun.text)].flatMap((query) => searchFoods(query, locale, index)),
  );
  return partition(foods, (food) => food.group === group).flat();
}
