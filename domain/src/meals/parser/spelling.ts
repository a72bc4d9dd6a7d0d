import { once } from 'es-toolkit/function';
import { countTypos } from './count-typos';
import { isFilledDishKey } from './filled-dishes';
import type { FoodIndex } from './food-index';
import { createIndexCache } from './index-cache';
import { getLexicon } from './lexicon';
import { buildTerm, hasRole, joinKeys, type Term } from './terms';
import { getPhoneticKey, listDiminutiveBases, stemWord } from './word-forms';

/** The minimum word lengths at which one typo and two typos are corrected. */
export type TypoTolerance = readonly [oneTypoLength: number, twoTypoLength: number];

interface Correction {
  word: string;
  cost: number;
  soundsAlike: boolean;
}

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 24;

const getCachedCorrection = createIndexCache<Correction | undefined>();

const getLexiconSpellings = once(() =>
  Array.from(getLexicon().meaningsByWord, ([word, { role }]) => ({
    word,
    phoneticKey: getPhoneticKey(word),
    // An unknown food that was corrected to a filler would disappear, so short words must sound alike.
    allowsTypos: word.length > (role === 'unit' ? 4 : 6),
  })),
);

function isKnownWord(word: string, index: FoodIndex): boolean {
  const key = stemWord(word);
  return index.foodsByKey.has(key) || getLexicon().meaningsByWord.has(word) || isFilledDishKey(key);
}

function findCorrection(word: string, index: FoodIndex, maxTypoCount: number): Correction | undefined {
  const wordKey = getPhoneticKey(word);
  let best: Correction | undefined;

  function evaluateCandidate(candidate: string, phoneticKey: string, typoLimit: number, key = ''): void {
    if (phoneticKey.charCodeAt(0) !== wordKey.charCodeAt(0) && candidate.charCodeAt(0) !== word.charCodeAt(0))
      return;
    if (Math.abs(phoneticKey.length - wordKey.length) > typoLimit + 1) return;
    const phoneticTypoCount = countTypos(wordKey, phoneticKey);
    const writtenTypoCount = countTypos(word, candidate);
    const isClose =
      writtenTypoCount <= typoLimit || phoneticTypoCount <= (wordKey.length > 4 ? Math.min(typoLimit, 1) : 0);
    if (!isClose) return;

    // Among equally close words, the one in most foods is the likeliest.
    const cost =
      phoneticTypoCount + writtenTypoCount / 2 + 1 / ((index.foodsByKey.get(key)?.length ?? 0) + 2);
    if (!best || cost < best.cost) best = { word: candidate, cost, soundsAlike: phoneticTypoCount === 0 };
  }

  for (const initial of new Set([word.charAt(0), wordKey.charAt(0)])) {
    for (const { text, key, phoneticKey } of index.wordsByInitial.get(initial) ?? []) {
      evaluateCandidate(text, phoneticKey, maxTypoCount, key);
    }
  }
  for (const spelling of getLexiconSpellings())
    evaluateCandidate(spelling.word, spelling.phoneticKey, spelling.allowsTypos ? maxTypoCount : 0);
  return best;
}

function getCorrection(word: string, index: FoodIndex, maxTypoCount: number): Correction | undefined {
  return getCachedCorrection(index, `${word} ${maxTypoCount}`, () =>
    findCorrection(word, index, maxTypoCount),
  );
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

  const base = findDiminutiveBase(text, index);
  if (base !== undefined) return [buildTerm({ ...term, text: base })];
  const parts = splitJoinedName(term, index);
  if (parts) return parts;

  const maxTypoCount = tolerance.filter((minLength) => text.length >= minLength).length;
  const [misspelledBase] = listDiminutiveBases(text);
  const correction =
    getCorrection(text, index, maxTypoCount) ??
    (misspelledBase === undefined ? undefined : getCorrection(misspelledBase, index, 0));
  if (!correction) return [term];
  return [{ ...buildTerm({ ...term, text: correction.word }), isGuess: !correction.soundsAlike }];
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
