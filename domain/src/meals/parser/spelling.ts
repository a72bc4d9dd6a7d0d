import { once } from 'es-toolkit/function';
import { distance } from 'fastest-levenshtein';
import type { FoodIndex } from './food-index';
import { getLexicon } from './lexicon';
import { buildTerm, hasRole, joinKeys, type Term } from './terms';
import { getPhoneticKey, listDiminutiveBases, stemWord } from './word-forms';

/** The minimum word lengths at which one edit and two edits are corrected. */
export type TypoTolerance = readonly [oneEditLength: number, twoEditLength: number];

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;

const getLexiconSpellings = once(() =>
  Array.from(getLexicon().meaningsByWord, ([word, { role }]) => ({
    word,
    phoneticKey: getPhoneticKey(word),
    // An unknown food that was corrected to a filler would disappear without notice.
    allowsEdits: role === 'unit' || (role === 'modifier' && word.length > 6),
  })),
);

function isKnownWord(word: string, index: FoodIndex): boolean {
  return index.foodsByKey.has(stemWord(word)) || getLexicon().meaningsByWord.has(word);
}

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

/** Levenshtein distance, except that swapping two letters counts as one edit. */
function countEdits(first: string, second: string): number {
  const editCount = distance(first, second);
  return editCount === 2 && sortLetters(first) === sortLetters(second) ? 1 : editCount;
}

function findClosestWord(word: string, index: FoodIndex, tolerance: TypoTolerance): string | undefined {
  const wordKey = getPhoneticKey(word);
  const maxEditCount = tolerance.filter((minLength) => word.length >= minLength).length;
  let closest: { word: string; cost: number } | undefined;

  function considerWord(candidate: string, phoneticKey: string, editLimit: number, foodCount: number): void {
    const sharesInitial = phoneticKey.startsWith(wordKey.charAt(0)) || candidate.startsWith(word.charAt(0));
    if (!sharesInitial || Math.abs(phoneticKey.length - wordKey.length) > editLimit + 1) return;
    const phoneticEditCount = countEdits(wordKey, phoneticKey);
    const typedEditCount = countEdits(word, candidate);
    if (Math.min(phoneticEditCount, typedEditCount) > editLimit) return;

    // Among equally close words, the one in most foods is the likeliest.
    const cost = phoneticEditCount + typedEditCount / 2 + 1 / (foodCount + 2);
    if (!closest || cost < closest.cost) closest = { word: candidate, cost };
  }

  index.vocabulary.forEach(({ key, phoneticKey }, candidate) =>
    considerWord(candidate, phoneticKey, maxEditCount, index.foodsByKey.get(key)?.length ?? 0),
  );
  for (const spelling of getLexiconSpellings())
    considerWord(spelling.word, spelling.phoneticKey, spelling.allowsEdits ? maxEditCount : 0, 1);
  return closest?.word;
}

export function findDiminutiveBase(word: string, index: FoodIndex): string | undefined {
  return listDiminutiveBases(word).find((base) => isKnownWord(base, index));
}

/** Splits a name that was typed without its space: "peanutbutter". */
function splitJoinedName(term: Term, index: FoodIndex): Term[] | undefined {
  for (let offset = MIN_WORD_LENGTH; offset <= term.text.length - MIN_WORD_LENGTH; offset += 1) {
    const parts = [
      buildTerm({ text: term.text.slice(0, offset), start: term.start, end: term.start + offset }),
      buildTerm({ text: term.text.slice(offset), start: term.start + offset, end: term.end }),
    ];
    if (index.nameKeys.has(joinKeys(parts))) return parts;
  }
  return undefined;
}

function correctTerm(term: Term, index: FoodIndex, tolerance: TypoTolerance): Term[] {
  const { text } = term;
  const isCorrectable = text.length >= MIN_WORD_LENGTH && text.length <= MAX_WORD_LENGTH;
  if (!isCorrectable || !hasRole(term, 'content') || isKnownWord(text, index)) return [term];

  const parts = splitJoinedName(term, index);
  if (parts) return parts;
  const correctedText =
    findDiminutiveBase(text, index) ??
    [`h${text}`].find((word) => index.foodsByKey.has(stemWord(word))) ??
    findClosestWord(text, index, tolerance) ??
    listDiminutiveBases(text)
      .slice(0, 1)
      .map((base) => findClosestWord(base, index, [Infinity, Infinity]))[0];
  return [correctedText === undefined ? term : buildTerm({ ...term, text: correctedText })];
}

/** Joins a word that was typed with a space inside: "pan cakes". */
function joinSplitWords(terms: readonly Term[], index: FoodIndex): Term[] {
  const result: Term[] = [];
  for (const term of terms) {
    const previous = result.at(-1);
    const isSplitWord =
      previous !== undefined &&
      Math.min(previous.text.length, term.text.length) >= MIN_WORD_LENGTH &&
      index.nameKeys.has(stemWord(previous.text + term.text)) &&
      !index.nameKeys.has(joinKeys([previous, term]));
    if (isSplitWord)
      result.splice(-1, 1, buildTerm({ ...previous, text: previous.text + term.text, end: term.end }));
    else result.push(term);
  }
  return result;
}

/** Replaces each diminutive or misspelled word with the known word that it most likely means. */
export function correctSpelling(terms: readonly Term[], index: FoodIndex, tolerance: TypoTolerance): Term[] {
  return joinSplitWords(terms, index).flatMap((term) => correctTerm(term, index, tolerance));
}
