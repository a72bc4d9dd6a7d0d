import type { Customer } from '../business/customers';
import { foldText } from '../input/fold-text';
import { CUSTOMER_PLACEHOLDER } from './contract';

const WORD_PATTERN = /[\p{L}\p{M}]{3,}/gu;

/** Words that occur both in questions and in names such as "Lupe la que vende" or "Dana from the gym". */
const COMMON_WORDS = new Set(
  'del las los que con por mes debe vende cliente clienta the and from who client customer'.split(' '),
);

export interface MaskedQuestion {
  text: string;
  /** The customers who share the most words with the question. */
  mentionedCustomers: Customer[];
}

function listWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Replaces customers' names in `question`, so that they never reach the AI service. */
export function maskCustomerNames(question: string, customers: readonly Customer[]): MaskedQuestion {
  const questionWords = new Set(listWords(question).filter((word) => !COMMON_WORDS.has(word)));
  const matches = customers
    .map((customer) => ({
      customer,
      words: new Set(listWords(customer.searchText).filter((word) => questionWords.has(word))),
    }))
    .filter(({ words }) => words.size > 0);

  const nameWords = new Set(matches.flatMap(({ words }) => [...words]));
  const maxWordCount = Math.max(...matches.map(({ words }) => words.size));
  return {
    text: question.replace(WORD_PATTERN, (word) =>
      nameWords.has(foldText(word)) ? CUSTOMER_PLACEHOLDER : word,
    ),
    mentionedCustomers: matches
      .filter(({ words }) => words.size === maxWordCount)
      .map(({ customer }) => customer),
  };
}
