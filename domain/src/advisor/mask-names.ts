import type { Customer } from '../business/customers';
import { foldText } from '../input/fold-text';
import { CUSTOMER_PLACEHOLDER } from './contract';

const WORD_PATTERN = /[\p{L}\p{M}]{2,}/gu;
const PHONE_PATTERN = /\+?\d(?:[ ().-]*\d){7,}/g;

/** Words that occur both in questions and in names such as "Lupe la que vende" or "Dana from the gym". */
// prettier-ignore
const COMMON_WORDS = new Set([
  'de', 'del', 'el', 'la', 'las', 'lo', 'los', 'le', 'me', 'mi', 'mis', 'su', 'se', 'en', 'es', 'un', 'una', 'no',
  'ya', 'ha', 'va', 'que', 'quien', 'como', 'con', 'sin', 'por', 'para', 'este', 'mas', 'mejor', 'mes', 'hoy',
  'debe', 'deben', 'paga', 'pago', 'abono', 'abonos', 'credito', 'fiado', 'cobrar', 'compra', 'vende', 'venta',
  'ventas', 'producto', 'productos', 'cliente', 'clienta', 'clientes', 'clientas', 'negocio', 'dinero', 'app',
  'the', 'and', 'from', 'of', 'at', 'in', 'on', 'to', 'is', 'my', 'for', 'with', 'who', 'this', 'last', 'best',
  'top', 'most', 'month', 'owes', 'paid', 'sells', 'sales', 'running', 'product', 'products', 'client', 'clients',
  'customer', 'customers', 'business', 'money',
]);

export interface MaskedQuestion {
  text: string;
  /** The customers who share the most words with the question. */
  mentionedCustomers: Customer[];
}

function listWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Replaces customers' names and any phone number in `question`, so that they never reach the AI service. */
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
    text: question
      .replace(WORD_PATTERN, (word) => (nameWords.has(foldText(word)) ? CUSTOMER_PLACEHOLDER : word))
      .replace(PHONE_PATTERN, CUSTOMER_PLACEHOLDER),
    mentionedCustomers: matches
      .filter(({ words }) => words.size === maxWordCount)
      .map(({ customer }) => customer),
  };
}
