import type { FoodIndex } from './food-index';
import { removeAbbreviationPeriods } from './abbreviations';
import { resolveAmbiguousWords } from './ambiguous-words';
import { splitWordList } from './lexicon';
import { removeListMarkers } from './list-markers';
import type { MatchContext } from './match-name';
import { resolveOmeletSize } from './omelets';
import { correctSpelling, type TypoTolerance } from './spelling';
import { mergeSpokenDecimals } from './spoken-decimals';
import { applyIdioms, buildTerm, hasRole, isSignificantTerm, joinKeys, type Term } from './terms';
import { tokenizeText } from './tokenize';
import { NON_AMOUNT_PREFIXES, NON_AMOUNT_SUFFIXES } from './words/amount-words';

const MAX_NAME_TERM_COUNT = 8;
const NON_AMOUNT_PREFIX_SET = new Set(splitWordList(NON_AMOUNT_PREFIXES));
const NON_AMOUNT_SUFFIX_SET = new Set(splitWordList(NON_AMOUNT_SUFFIXES));

/** Turns the numbers of "a las 8", "7 am" and "20 min" into fillers. */
function markNonAmounts(terms: readonly Term[]): Term[] {
  const getText = (index: number): string => terms[index]?.text ?? '';
  const followsTimePrefix = (index: number): boolean =>
    NON_AMOUNT_PREFIX_SET.has(getText(index - 1)) ||
    (getText(index - 2) === 'a' && /^las?$/.test(getText(index - 1)));

  return terms.map((term, index) => {
    if (!hasRole(term, 'number')) return term;
    const isMinutes =
      /^(media|cuarto)$/.test(term.text) &&
      getText(index - 1) === 'y' &&
      followsTimePrefix(index - 2) &&
      hasRole(terms[index - 2], 'number');
    const isNonAmount =
      isMinutes ||
      followsTimePrefix(index) ||
      NON_AMOUNT_SUFFIX_SET.has(getText(index + 1)) ||
      (term.text === 'a' && getText(index + 1) === 'las');
    return isNonAmount ? { ...term, meaning: { role: 'filler' } } : term;
  });
}

/** Returns the exclusive end index of the longest name that starts at `startIndex`, or `startIndex` if none does. */
function findNameEnd(terms: readonly Term[], startIndex: number, index: FoodIndex): number {
  const nameTerms: Term[] = [];
  let endIndex = startIndex;
  for (const [offset, term] of terms.slice(startIndex, startIndex + MAX_NAME_TERM_COUNT).entries()) {
    if (hasRole(term, 'separator') || (offset === 0 && !isSignificantTerm(term))) break;
    if (!isSignificantTerm(term)) continue;
    nameTerms.push(term);
    if (index.nameKeys.has(joinKeys(nameTerms))) endIndex = startIndex + offset + 1;
  }
  return endIndex;
}

function isNameInContext(
  terms: readonly Term[],
  startIndex: number,
  endIndex: number,
  index: FoodIndex,
): boolean {
  if (endIndex - startIndex === 1) {
    // "Filete" is a unit in "filete de res", and a food in "filete con papas".
    return (
      hasRole(terms[startIndex], 'unit', 'modifier') &&
      !hasRole(terms[startIndex - 1], 'content', 'modifier', 'of', 'link') &&
      !hasRole(terms[endIndex], 'content', 'modifier', 'of', 'unit')
    );
  }
  // In "café con leche de almendra", the milk belongs to the longer name that follows the connector.
  const connectorOffset = terms.slice(startIndex, endIndex).findIndex((term) => hasRole(term, 'with', 'and'));
  return connectorOffset === -1 || findNameEnd(terms, startIndex + connectorOffset + 1, index) <= endIndex;
}

/** Turns the lexicon words inside a name into content: "tres leches", "café con leche", "pound cake". */
function markNames(terms: readonly Term[], index: FoodIndex): Term[] {
  let nameEndIndex = 0;
  return terms.map((term, termIndex) => {
    if (termIndex >= nameEndIndex) {
      const endIndex = findNameEnd(terms, termIndex, index);
      if (endIndex > termIndex && isNameInContext(terms, termIndex, endIndex, index)) nameEndIndex = endIndex;
      // A name needs one content term, which "filete" and "hojas verdes" lack.
      const nameTerms = terms.slice(termIndex, nameEndIndex);
      if (nameTerms.length > 0 && nameTerms.every((nameTerm) => hasRole(nameTerm, 'modifier', 'unit')))
        return { ...term, meaning: { role: 'content' } };
    }
    const isInsideName = termIndex < nameEndIndex && !hasRole(term, 'of', 'link', 'modifier');
    return isInsideName ? { ...term, meaning: { role: 'content' } } : term;
  });
}

/** Splits `text` into terms, corrects their spelling and decides the role of each. */
export function analyzeText(text: string, { index, locale }: MatchContext, tolerance: TypoTolerance): Term[] {
  const typedTerms = removeAbbreviationPeriods(removeListMarkers(tokenizeText(text).map(buildTerm)));
  const terms = correctSpelling(applyIdioms(mergeSpokenDecimals(typedTerms)), index, tolerance);
  return markNames(resolveOmeletSize(resolveAmbiguousWords(markNonAmounts(terms), locale)), index);
}
