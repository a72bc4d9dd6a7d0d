import { parseNumber } from '../../input/numbers';
import { getLexicon, type Meaning } from './lexicon';
import type { Token } from './tokenize';
import { stemWord } from './word-forms';

/** A token with its meaning. */
export interface Term extends Token {
  meaning: Meaning;
  /** Equal for all inflections of a word. Names are matched by key. */
  key: string;
  /** True if `text` replaced a word that is spelled and pronounced differently. */
  isGuess?: boolean;
}

export const CONNECTOR_KEYS = { with: '+', and: '&' };

/** "2%" of milk, or the "80/20" of ground beef. */
const COMPOSITION_PATTERN = /%$|^[789]\d\/\d+$/;

export function hasRole(term: Term | undefined, ...roles: Meaning['role'][]): boolean {
  return term !== undefined && roles.includes(term.meaning.role);
}

function getWordMeaning(word: string): Meaning {
  const meaning = getLexicon().meaningsByWord.get(word);
  if (meaning) return meaning;
  if (word.trim() === '') return { role: 'separator' };
  if (!/^[\d.⅛¼⅓½⅔¾]/.test(word)) return { role: 'content' };
  if (COMPOSITION_PATTERN.test(word)) return { role: 'modifier' };
  if (word.includes(':')) return { role: 'filler' };

  const value = parseNumber(word);
  return value === null ? { role: 'content' } : { role: 'number', value, form: 'digits' };
}

export function buildTerm({ text, start, end }: Token): Term {
  const meaning = getWordMeaning(text);
  if (meaning.role === 'with' || meaning.role === 'and')
    return { text, start, end, meaning, key: CONNECTOR_KEYS[meaning.role] };

  const baseForm = meaning.role === 'modifier' ? meaning.baseForm : undefined;
  return { text, start, end, meaning, key: stemWord(baseForm ?? text) };
}

/** Gives every word of an idiom, such as "fat free" or "a la", the meaning of the whole. */
export function applyIdioms(terms: readonly Term[]): Term[] {
  const { idiomsByFirstWord } = getLexicon();
  const result = [...terms];
  let idiomEndIndex = 0;
  terms.forEach((term, index) => {
    if (index < idiomEndIndex) return;
    const idiom = idiomsByFirstWord
      .get(term.text)
      ?.find(({ words }) => words.every((word, offset) => terms[index + offset]?.text === word));
    if (!idiom) return;

    idiomEndIndex = index + idiom.words.length;
    const idiomTerms = terms
      .slice(index, idiomEndIndex)
      .map((idiomTerm) => ({ ...idiomTerm, meaning: idiom.meaning }));
    result.splice(index, idiomTerms.length, ...idiomTerms);
  });
  return result;
}

/** Links such as "de" and "the" don't help to identify a name. */
export function isSignificantTerm(term: Term): boolean {
  return !hasRole(term, 'of', 'link', 'separator');
}

export function joinKeys(terms: readonly Term[]): string {
  return terms.map((term) => term.key).join(' ');
}
