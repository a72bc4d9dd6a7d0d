import { windowed } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { Food } from '../../foods/food';
import { getTableIndex } from './food-index';
import { applyIdioms, buildTerm, isSignificantTerm, joinKeys, type Term } from './terms';
import { tokenizeText } from './tokenize';

export function getNameTerms(name: string): Term[] {
  return applyIdioms(tokenizeText(name.trim()).map(buildTerm)).filter(isSignificantTerm);
}

/**
 * Finds the foods that have the words of `name` in one of their names, in either language.
 * Memoized because each keystroke looks up the same ingredients again.
 */
export const findFoodsNaming = memoize((name: string): readonly Pick<Food, 'id'>[] => {
  const terms = getNameTerms(name);
  const key = joinKeys(terms);
  return (getTableIndex().foodsByKey.get(terms[0]?.key ?? '') ?? [])
    .filter(({ names }) =>
      names.some((entry) => windowed(entry.terms, terms.length).some((run) => joinKeys(run) === key)),
    )
    .map(({ food }) => food);
});
