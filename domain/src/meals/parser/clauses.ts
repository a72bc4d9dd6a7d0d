import { readAmount, type Amount } from './amounts';
import type { Meaning } from './lexicon';
import { hasRole, type Term } from './terms';
import { VARIETY_KEYS } from './words/variety-words';

/** A run of terms that is either an amount or the words that may name foods. */
export interface ClausePart {
  terms: Term[];
  amount?: Amount;
  /** True for the amount of "un bistec de 200 g". */
  describesPrevious?: boolean;
}

/** The text between two connectors or punctuation marks. */
export interface Clause {
  /** The role of the term before the clause. */
  connector: Meaning['role'];
  parts: ClausePart[];
}

function readWords(terms: readonly Term[], startIndex: number): Term[] {
  let endIndex = startIndex;
  while (hasRole(terms[endIndex], 'content', 'modifier', 'of', 'link')) endIndex += 1;
  return terms.slice(startIndex, endIndex);
}

function startsClause(term: Term, nextTerm: Term | undefined): boolean {
  if (hasRole(term, 'origin')) return hasRole(nextTerm, 'content');
  return hasRole(term, 'with', 'and', 'or', 'separator', 'negation');
}

/** The article of "a quick lunch" is not a quantity. */
function isFillerArticle({ meaning }: Term, nextTerm: Term | undefined): boolean {
  return meaning.role === 'number' && meaning.form === 'article' && hasRole(nextTerm, 'filler');
}

/** True if the terms from `startIndex` to `endIndex` are the modifiers of "2 eggs, fried" or "latte (large)". */
function isTrailingModifier(terms: readonly Term[], startIndex: number, endIndex: number): boolean {
  return (
    hasRole(terms[startIndex - 2], 'content') &&
    [',', '('].includes(terms[startIndex - 1]?.text ?? '') &&
    hasRole(terms[endIndex - 1], 'modifier') &&
    (endIndex === terms.length || hasRole(terms[endIndex], 'separator', 'with', 'and'))
  );
}

/** Groups `terms` into clauses, and drops the fillers. */
export function splitClauses(terms: readonly Term[]): Clause[] {
  let clause: Clause = { connector: 'separator', parts: [] };
  const clauses = [clause];
  let nextIndex = 0;

  for (const [index, term] of terms.entries()) {
    if (index < nextIndex || isFillerArticle(term, terms[index + 1])) continue;
    if (startsClause(term, terms[index + 1])) {
      const continuesNegation = clause.connector === 'negation' && hasRole(term, 'or');
      clause = { connector: continuesNegation ? 'negation' : term.meaning.role, parts: [] };
      clauses.push(clause);
      continue;
    }

    const amount = readAmount(terms, index);
    const partTerms = amount ? terms.slice(index, amount.nextIndex) : readWords(terms, index);
    nextIndex = index + partTerms.length;
    if (amount) {
      const previousTerm = terms[index - 1];
      const describesPrevious =
        hasRole(previousTerm, 'of') && clause.parts.at(-1)?.terms.at(-1) === previousTerm;
      clause.parts.push({ terms: partTerms, amount: amount.value, describesPrevious });
    } else if (partTerms.some((partTerm) => hasRole(partTerm, 'content') || VARIETY_KEYS.has(partTerm.key))) {
      clause.parts.push({ terms: partTerms });
    } else if (isTrailingModifier(terms, index, nextIndex)) {
      const previousPart = clauses.at(-2)?.parts.at(-1);
      previousPart?.terms.push(...partTerms);
    }
  }
  return clauses;
}
