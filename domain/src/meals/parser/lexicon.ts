import { once } from 'es-toolkit/function';
import type { MealUnit, PortionSize } from '../units';
import {
  ARTICLE_WORDS,
  CARDINAL_WORDS,
  MULTIPLIER_WORDS,
  NON_AMOUNT_PREFIXES,
  NON_AMOUNT_SUFFIXES,
  SIZE_WORDS,
  SMALL_AMOUNT_WORDS,
  UNIT_WORDS,
} from './words/amount-words';
import { FILLER_WORDS, GRAMMAR_WORDS } from './words/grammar-words';
import { INVARIANT_MODIFIERS, SPANISH_MODIFIERS } from './words/modifier-words';

/** What a word does in a sentence. `content` is any word outside the lexicon, which may name a food. */
export type Meaning =
  | { role: 'number'; value: number; form: 'digits' | 'article' | 'cardinal' | 'multiplier' }
  | { role: 'unit'; unit: MealUnit | 'kcal'; factor: number }
  | { role: 'modifier'; baseForm?: string; size?: PortionSize }
  | { role: keyof typeof GRAMMAR_WORDS | 'smallAmount' | 'filler' | 'content' };

interface Idiom {
  words: string[];
  meaning: Meaning;
}

interface Lexicon {
  meaningsByWord: Map<string, Meaning>;
  /** Longest first. */
  idiomsByFirstWord: Map<string, Idiom[]>;
}

type LexiconEntry = [word: string, meaning: Meaning];

export function splitWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

function listPluralForms(word: string): string[] {
  if (word.length === 1) return [word];
  return /[nsx]$|ch$|[aeiou]l$/.test(word) ? [word, `${word}s`, `${word}es`] : [word, `${word}s`];
}

function listAdjectiveForms(word: string): string[] {
  return [word, word.replace(/o$/, 'a')].flatMap(listPluralForms);
}

function buildEntries(
  wordList: string,
  meaning: Meaning,
  listForms = (word: string) => [word],
): LexiconEntry[] {
  return splitWordList(wordList)
    .flatMap(listForms)
    .map((word) => [word, meaning]);
}

/** A later entry overrides an earlier one for the same word. */
function listEntries(): LexiconEntry[] {
  const grammarRoles = Object.keys(GRAMMAR_WORDS) as (keyof typeof GRAMMAR_WORDS)[];
  return [
    buildEntries(`${FILLER_WORDS} ${NON_AMOUNT_PREFIXES} ${NON_AMOUNT_SUFFIXES}`, { role: 'filler' }),
    buildEntries(INVARIANT_MODIFIERS, { role: 'modifier' }),
    ...splitWordList(SPANISH_MODIFIERS).map((baseForm) =>
      buildEntries(baseForm, { role: 'modifier', baseForm }, listAdjectiveForms),
    ),
    ...(['small', 'large'] as const).map((size) =>
      buildEntries(SIZE_WORDS[size], { role: 'modifier', size }, listAdjectiveForms),
    ),
    ...UNIT_WORDS.map(([unit, words, factor = 1]) =>
      buildEntries(words, { role: 'unit', unit, factor }, listPluralForms),
    ),
    buildEntries(SMALL_AMOUNT_WORDS, { role: 'smallAmount' }),
    buildEntries(ARTICLE_WORDS, { role: 'number', value: 1, form: 'article' }),
    ...CARDINAL_WORDS.map(([value, words]) =>
      buildEntries(words, { role: 'number', value, form: 'cardinal' }),
    ),
    ...MULTIPLIER_WORDS.map(([value, words]) =>
      buildEntries(words, { role: 'number', value, form: 'multiplier' }),
    ),
    ...grammarRoles.map((role) => buildEntries(GRAMMAR_WORDS[role], { role })),
  ].flat();
}

/** Returns the words, in both languages, that are not names of foods. */
export const getLexicon = once((): Lexicon => {
  const meaningsByWord = new Map<string, Meaning>();
  const idiomsByFirstWord = new Map<string, Idiom[]>();
  for (const [entry, meaning] of listEntries()) {
    const words = entry.split('_');
    const [firstWord = ''] = words;
    if (words.length === 1) {
      meaningsByWord.set(entry, meaning);
      continue;
    }
    const idioms = [...(idiomsByFirstWord.get(firstWord) ?? []), { words, meaning }];
    idiomsByFirstWord.set(
      firstWord,
      idioms.sort((first, second) => second.words.length - first.words.length),
    );
  }
  return { meaningsByWord, idiomsByFirstWord };
});
