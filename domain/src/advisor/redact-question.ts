import { uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { Customer } from '../business/customers';
import { foldText } from '../input/fold-text';
import { countTypos } from '../meals/parser/count-typos';
import { getPhoneticKey } from '../meals/parser/word-forms';
import { CUSTOMER_PLACEHOLDER, DATE_PLACEHOLDER, UNKNOWN_PLACEHOLDER } from './contract';
import { getVocabulary, KEYWORDS } from './vocabulary';

const WORD_PATTERN = /[\p{L}\p{M}]+|\d+/gu;
const NAME_WORD_PATTERN = /^\D{2,}$/;
const YEAR_PATTERN = /^20\d\d$/;
/** A shorter word is too close to too many others. */
const MIN_CORRECTED_WORD_LENGTH = 4;

export interface RedactedQuestion {
  /** Vocabulary words and placeholders, separated by spaces. */
  text: string;
  /** The customers who share the most words with the question. */
  mentionedCustomers: Customer[];
}

const getWordsByPhoneticKey = once(
  // Reversed, so that the first of several words with one key is kept.
  () => new Map([...getVocabulary().keys()].reverse().map((word) => [getPhoneticKey(word), word])),
);

function listWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/n['’]t\b/g, 'nt')
      .match(WORD_PATTERN) ?? []
  );
}

function isSentUnchanged(word: string): boolean {
  return getVocabulary().get(word) === word;
}

/** Leaves out the ordinary words of a name such as "Lupe la que vende". */
function listNameWords({ searchText }: Customer): string[] {
  return uniq(listWords(searchText)).filter((word) => NAME_WORD_PATTERN.test(word) && !isSentUnchanged(word));
}

function findSimilarName(word: string, nameWords: readonly string[]): string | undefined {
  const phoneticKey = getPhoneticKey(word);
  return (
    nameWords.find((nameWord) => getPhoneticKey(nameWord) === phoneticKey) ??
    nameWords.find((nameWord) => countTypos(word, nameWord) === 1)
  );
}

function correctSpelling(word: string, nameWords: readonly string[]): string {
  if (word.length < MIN_CORRECTED_WORD_LENGTH) return word;
  if (getVocabulary().has(word) || nameWords.includes(word)) return word;
  return (
    findSimilarName(word, nameWords) ??
    getWordsByPhoneticKey().get(getPhoneticKey(word)) ??
    KEYWORDS.find((keyword) => countTypos(word, keyword) === 1) ??
    word
  );
}

function redactWord(word: string): string {
  return getVocabulary().get(word) ?? (YEAR_PATTERN.test(word) ? DATE_PLACEHOLDER : UNKNOWN_PLACEHOLDER);
}

/** Rebuilds `question` from the vocabulary alone, so that no name or number can reach the AI service. */
export function redactQuestion(question: string, customers: readonly Customer[]): RedactedQuestion {
  const names = customers.map((customer) => ({ customer, nameWords: listNameWords(customer) }));
  const allNameWords = uniq(names.flatMap(({ nameWords }) => nameWords));
  const words = listWords(question).map((word) => correctSpelling(word, allNameWords));

  const matches = names.map(({ customer, nameWords }) => ({
    customer,
    wordCount: nameWords.filter((nameWord) => words.includes(nameWord)).length,
  }));
  const maxWordCount = Math.max(1, ...matches.map(({ wordCount }) => wordCount));
  const mentionedCustomers = matches
    .filter(({ wordCount }) => wordCount === maxWordCount)
    .map(({ customer }) => customer);

  // Includes a surname that is also a vocabulary word, as in "Sam Best".
  const mentionedWords = new Set(mentionedCustomers.flatMap(({ searchText }) => listWords(searchText)));
  const text = words
    .map((word) => (mentionedWords.has(word) ? CUSTOMER_PLACEHOLDER : redactWord(word)))
    .join(' ');
  return { text: text === '' ? UNKNOWN_PLACEHOLDER : text, mentionedCustomers };
}
