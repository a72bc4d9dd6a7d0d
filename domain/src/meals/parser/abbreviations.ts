import { splitWordList } from './lexicon';
import { hasRole, type Term } from './terms';
import { ABBREVIATIONS } from './words/amount-words';

const ABBREVIATION_SET = new Set(splitWordList(ABBREVIATIONS));
const LABEL_MARKS = new Set([':', '-', '–', '=']);

/** True if the amount that ends at `endIndex` follows its food, as in "pollo 200 g" and "pollo: 200 g". */
function isTrailingAmount(terms: readonly Term[], endIndex: number): boolean {
  let index = endIndex;
  while (hasRole(terms[index], 'number', 'unit') || ABBREVIATION_SET.has(terms[index]?.text ?? ''))
    index -= 1;
  if (LABEL_MARKS.has(terms[index]?.text ?? '')) index -= 1;
  return hasRole(terms[index], 'content', 'modifier', 'of');
}

/** Removes the period of "6 oz. chicken", but not that of "pollo 200 g. Arroz", which also ends a sentence. */
export function removeAbbreviationPeriods(terms: readonly Term[]): Term[] {
  return terms.filter((term, index) => {
    if (term.text !== '.' || !ABBREVIATION_SET.has(terms[index - 1]?.text ?? '')) return true;
    return !hasRole(terms[index + 1], 'of', 'unit') && isTrailingAmount(terms, index - 1);
  });
}
