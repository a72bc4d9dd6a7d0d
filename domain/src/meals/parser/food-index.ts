import { memoize } from 'es-toolkit/function';
import { getFoods } from '../../foods/foods';
import { localeSchema, type Locale } from '../../i18n/locale';
import type { LoggableFood } from '../loggable-food';
import {
  applyIdioms,
  buildTerm,
  CONNECTOR_KEYS,
  hasRole,
  isSignificantTerm,
  joinKeys,
  type Term,
} from './terms';
import { tokenizeText } from './tokenize';
import { getPhoneticKey } from './word-forms';

export interface IndexedName {
  /** The significant terms only. Their offsets are meaningless. */
  terms: Term[];
  /** The key of the noun that the other words describe: caldo in "caldo de pollo", soup in "chicken soup". */
  headKey: string | undefined;
  locale: Locale;
  isAlias: boolean;
}

export interface IndexedFood {
  food: LoggableFood;
  names: IndexedName[];
  /** The keys of all names, so that a phrase may mix the two languages. */
  keys: Set<string>;
}

interface VocabularyWord {
  text: string;
  key: string;
  phoneticKey: string;
}

export interface FoodIndex {
  foodsByKey: Map<string, IndexedFood[]>;
  /** `joinKeys` of every name. */
  nameKeys: Set<string>;
  /** Every word of every name. */
  vocabulary: Set<string>;
  /** The same words, listed under their first letter and under the first letter of their phonetic key. */
  wordsByInitial: Map<string, VocabularyWord[]>;
}

function findHeadTerm(terms: readonly Term[], locale: Locale): Term | undefined {
  const connectorIndex = terms.findIndex((term) => hasRole(term, 'with'));
  const mainTerms = connectorIndex > 0 ? terms.slice(0, connectorIndex) : terms;
  const nouns = mainTerms.filter((term) => !hasRole(term, 'modifier'));
  return nouns.at(locale === 'es' ? 0 : -1);
}

const getWordTerms = memoize((word: string) => tokenizeText(word).map(buildTerm));

function getNameTerms(name: string): Term[] {
  const terms: Term[] = [];
  for (const word of name.split(' ')) terms.push(...getWordTerms(word.toLowerCase()));
  return applyIdioms(terms).filter(isSignificantTerm);
}

function indexFood(food: LoggableFood): IndexedFood {
  const names: IndexedName[] = [];
  const keys = new Set<string>();
  for (const locale of localeSchema.options) {
    for (const text of [food.name[locale], ...food.aliases[locale]]) {
      const terms = getNameTerms(text);
      const name = {
        terms,
        headKey: findHeadTerm(terms, locale)?.key,
        locale,
        isAlias: text !== food.name[locale],
      };
      names.push(name);

      // "Spaghetti with meatballs" means "spaghetti and meatballs", but "arroz y leche" is not "arroz con leche".
      if (terms.some((term) => hasRole(term, 'and'))) {
        const withTerms = terms.map((term) =>
          hasRole(term, 'and') ? { ...term, key: CONNECTOR_KEYS.with } : term,
        );
        names.push({ ...name, terms: withTerms, isAlias: true });
      }
    }
  }
  for (const name of names) for (const term of name.terms) keys.add(term.key);
  return { food, names, keys };
}

function addWord({ vocabulary, wordsByInitial }: FoodIndex, { text, key }: Term): void {
  if (vocabulary.has(text)) return;
  vocabulary.add(text);

  const word = { text, key, phoneticKey: getPhoneticKey(text) };
  for (const initial of new Set([text.charAt(0), word.phoneticKey.charAt(0)])) {
    wordsByInitial.set(initial, [...(wordsByInitial.get(initial) ?? []), word]);
  }
}

function addFood(index: FoodIndex, food: LoggableFood): void {
  const { foodsByKey, nameKeys } = index;
  const indexedFood = indexFood(food);
  // Replaces each array instead of changing it, because an extended index shares them with the table's.
  for (const key of indexedFood.keys) foodsByKey.set(key, [...(foodsByKey.get(key) ?? []), indexedFood]);
  for (const { terms } of indexedFood.names) {
    nameKeys.add(joinKeys(terms));
    for (const term of terms) addWord(index, term);
  }
}

function createIndex(baseIndex?: FoodIndex): FoodIndex {
  return {
    foodsByKey: new Map(baseIndex?.foodsByKey),
    nameKeys: new Set(baseIndex?.nameKeys),
    vocabulary: new Set(baseIndex?.vocabulary),
    wordsByInitial: new Map(baseIndex?.wordsByInitial),
  };
}

const tableIndex = createIndex();
let indexedFoodCount = 0;

/** Indexes up to `foodCount` more foods of the table, and returns whether all are indexed. */
export function advanceTableIndex(foodCount: number): boolean {
  const foods = getFoods().slice(indexedFoodCount, indexedFoodCount + foodCount);
  for (const food of foods) addFood(tableIndex, food);
  indexedFoodCount += foods.length;
  return indexedFoodCount === getFoods().length;
}

/** Returns the index of the food table, after indexing any foods that remain. */
export function getTableIndex(): FoodIndex {
  advanceTableIndex(Infinity);
  return tableIndex;
}

export function extendTableIndex(customFoods: readonly LoggableFood[]): FoodIndex {
  if (customFoods.length === 0) return getTableIndex();
  const index = createIndex(getTableIndex());
  for (const food of customFoods) addFood(index, food);
  return index;
}
