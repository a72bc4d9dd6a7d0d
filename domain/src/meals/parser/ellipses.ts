import { MIN_BARE_WEIGHT, type Phrase } from './phrase';
import { buildTerm, hasRole, joinKeys, type Term } from './terms';
import {
  ELIDED_NOUN_KEYS,
  TACO_FILLING_KEYS,
  TORTILLA_VARIETY_KEYS,
  VARIETY_KEYS,
} from './words/variety-words';

function isCount({ amount: { quantity = 0, unit }, amountTerms }: Phrase): boolean {
  const isCollective = amountTerms.some(
    ({ meaning }) => meaning.role === 'number' && meaning.form === 'multiplier',
  );
  return unit === undefined && !isCollective && quantity >= 1 && quantity < MIN_BARE_WEIGHT;
}

/** True for "1 de bistec". */
function isElliptical(phrase: Phrase): boolean {
  const { terms, connector } = phrase;
  // "Café con 2 de azúcar" leaves out the spoons instead.
  const countsSpoons = connector === 'with' || terms[1]?.text === 'azucar';
  return (
    isCount(phrase) && !countsSpoons && terms[0]?.text === 'de' && hasRole(terms[1], 'content', 'modifier')
  );
}

/** True for the "one chicken" of "2 tacos, one chicken and one beef", but not for "2 tacos and a steak". */
function isVarietyOf(total: Phrase, phrase: Phrase, isFirstPart: boolean): boolean {
  const { terms, amount, connector } = phrase;
  return (
    isCount(phrase) &&
    (amount.quantity ?? 0) <= (total.amount.quantity ?? 0) - (isFirstPart ? 1 : 0) &&
    (connector === 'separator' || (connector === 'and' && !isFirstPart)) &&
    terms.length > 0 &&
    terms.every((term) => VARIETY_KEYS.has(term.key))
  );
}

/** Finds the noun that "4 de pastor" and "2 de harina" imply without an antecedent. */
function findImpliedNoun(phrase: Phrase): string | undefined {
  const [link, variety] = phrase.terms;
  if (!isCount(phrase) || link?.text !== 'de' || !variety) return undefined;
  if (TORTILLA_VARIETY_KEYS.has(variety.key)) return 'tortilla';
  return isElliptical(phrase) && TACO_FILLING_KEYS.has(variety.key) ? 'taco' : undefined;
}

function prependNoun(phrase: Phrase, { text }: Pick<Term, 'text'>): void {
  const start = phrase.terms[0]?.start ?? 0;
  phrase.terms = [buildTerm({ text, start, end: start }), ...phrase.terms];
}

/** True for the two phrases of "barbacoa, 3 tacos". */
function isCountedInTacos(filling: Phrase, next: Phrase): boolean {
  return (
    TACO_FILLING_KEYS.has(filling.terms[0]?.key ?? '') &&
    filling.amountTerms.length === 0 &&
    next.connector === 'separator' &&
    isCount(next) &&
    joinKeys(next.terms) === 'taco'
  );
}

/** Rewrites "barbacoa, 3 tacos" as 3 tacos of barbacoa. */
export function mergeTacoCounts(phrases: readonly Phrase[]): Phrase[] {
  const result: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = result.at(-1);
    if (!previous || !isCountedInTacos(previous, phrase)) {
      result.push(phrase);
      continue;
    }
    prependNoun(previous, { text: 'taco' });
    previous.amount = phrase.amount;
    previous.amountTerms = [...phrase.amountTerms, ...phrase.terms];
  }
  return result;
}

/** Restores the noun that "2 tacos de pastor y 1 de bistec" leaves out. */
export function resolveEllipses(phrases: readonly Phrase[]): Phrase[] {
  const itemizedPhrases = new Set<Phrase>();
  let antecedent: Phrase | undefined;

  for (const [index, phrase] of phrases.entries()) {
    const words = antecedent?.terms.filter((term) => hasRole(term, 'content', 'modifier')) ?? [];
    const noun = words.find((term) => hasRole(term, 'content'));
    // In "3 tamales, 2 de rajas y 1 de mole", the later counts are parts of the first.
    const total = words.length === 1 ? antecedent : undefined;
    const isVariety = total !== undefined && isVarietyOf(total, phrase, phrases[index - 1] === total);

    if (!noun || !ELIDED_NOUN_KEYS.has(noun.key) || !(isVariety || isElliptical(phrase))) {
      const impliedNoun = findImpliedNoun(phrase);
      if (impliedNoun !== undefined) prependNoun(phrase, { text: impliedNoun });
      antecedent = phrase;
      continue;
    }

    prependNoun(phrase, noun);
    if (!total) continue;
    const quantity = (total.amount.quantity ?? 0) - (phrase.amount.quantity ?? 0);
    phrase.amount = { ...phrase.amount, unit: total.amount.unit };
    total.amount = { ...total.amount, quantity };
    if (quantity <= 0) itemizedPhrases.add(total);
  }
  return phrases.filter((phrase) => !itemizedPhrases.has(phrase));
}
