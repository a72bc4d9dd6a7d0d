import { memoize, once } from 'es-toolkit/function';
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

export interface FoodIndex {
  foodsByKey: Map<string, IndexedFood[]>;
  /** `joinKeys` of every name. */
  nameKeys: Set<string>;
  /** Every word of every name. */
  vocabulary: Map<string, { key: string; phoneticKey: string }>;
}

export function findHeadTerm(terms: readonly Term[], locale: Locale): Term | undefined {
  const connectorIndex = terms.findIndex((term) => hasRole(term, 'with'));
  const mainTerms = connectorIndex > 0 ? terms.slice(0, connectorIndex) : terms;
  const nouns = mainTerms.filter((term) => !hasRole(term, 'modifier'));
  return nouns.at(locale === 'es' ? 0 : -1);
}

function indexFood(food: LoggableFood, getWordTerms: (word: string) => Term[]): IndexedFood {
  const names: IndexedName[] = [];
  const keys = new Set<string>();
  for (const locale of localeSchema.options) {
    for (const text of [food.name[locale], ...food.aliases[locale]]) {
      const terms = applyIdioms(text.split(' ').flatMap((word) => getWordTerms(word))).filter(
        isSignificantTerm,
      );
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

/** Indexes `foods` on top of `baseIndex`, which is not modified. */
function buildFoodIndex(foods: readonly LoggableFood[], baseIndex?: FoodIndex): FoodIndex {
  const foodsByKey = new Map(baseIndex?.foodsByKey);
  const nameKeys = new Set(baseIndex?.nameKeys);
  const vocabulary = new Map(baseIndex?.vocabulary);
  const getWordTerms = memoize((word: string) => tokenizeText(word).map(buildTerm));

  for (const food of foods) {
    const indexedFood = indexFood(food, getWordTerms);
    for (const key of indexedFood.keys) foodsByKey.set(key, (foodsByKey.get(key) ?? []).concat(indexedFood));
    for (const { terms } of indexedFood.names) {
      nameKeys.add(joinKeys(terms));
      for (const { text, key } of terms) {
        if (!vocabulary.has(text)) vocabulary.set(text, { key, phoneticKey: getPhoneticKey(text) });
      }
    }
  }
  return { foodsByKey, nameKeys, vocabulary };
}

/** Returns the index of the food table, which is built on the first call. */
export const getTableIndex = once(() => buildFoodIndex(getFoods()));

export function extendTableIndex(customFoods: readonly LoggableFood[]): FoodIndex {
  return customFoods.length === 0 ? getTableIndex() : buildFoodIndex(customFoods, getTableIndex());
}
