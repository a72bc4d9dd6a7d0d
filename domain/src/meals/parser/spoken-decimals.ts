import type { Term } from './terms';
import { mergeSpans } from './tokenize';

const DECIMAL_POINT_WORDS = ['point', 'punto'];
const ZERO_WORDS = ['zero', 'cero'];

function readInteger(term: Term | undefined): number | undefined {
  if (!term) return undefined;
  if (ZERO_WORDS.includes(term.text)) return 0;
  const { meaning } = term;
  const isInteger =
    meaning.role === 'number' && meaning.form !== 'article' && Number.isInteger(meaning.value);
  return isInteger ? meaning.value : undefined;
}

/** Merges a dictated decimal, such as "point five" or "uno punto dos cinco", into one number term. */
export function mergeSpokenDecimals(terms: readonly Term[]): Term[] {
  const result: Term[] = [];
  let nextIndex = 0;
  for (const [index, term] of terms.entries()) {
    if (index < nextIndex) continue;
    if (!DECIMAL_POINT_WORDS.includes(term.text) || readInteger(terms[index + 1]) === undefined) {
      result.push(term);
      continue;
    }
    nextIndex = index + 1;
    while (readInteger(terms[nextIndex]) !== undefined) nextIndex += 1;
    const fractionTerms = terms.slice(index + 1, nextIndex);
    const integerTerms = readInteger(result.at(-1)) === undefined ? [] : result.splice(-1);
    const [first = 0, ...rest] = fractionTerms.map(readInteger);
    // "Twenty five" is a sum, and "two five" is a sequence of digits.
    const digits = first >= 20 ? first + (rest[0] ?? 0) : [first, ...rest].join('');
    const text = `${readInteger(integerTerms[0]) ?? 0}.${digits}`;
    const span = mergeSpans([...integerTerms, term, ...fractionTerms]);
    result.push({
      ...span,
      text,
      key: text,
      meaning: { role: 'number', value: Number(text), form: 'digits' },
    });
  }
  return result;
}
