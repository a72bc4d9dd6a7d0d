import { MIN_BARE_WEIGHT, type Phrase } from './phrase';
import { buildTerm, hasRole, type Term } from './terms';
import { ELIDED_NOUN_KEYS, TACO_FILLING_KEYS, VARIETY_KEYS } from './words/variety-words';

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

function prependNoun(phrase: Phrase, { text }: Pick<Term, 'text'>): void {
  const start = phrase.terms[0]?.start ?? 0;
  phrase.terms = [buildTerm({ text, start, end: start }), ...phrase.terms];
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
      // "4 de pastor"
      if (isElliptical(phrase) && TACO_FILLING_KEYS.has(phrase.terms[1]?.key ?? ''))
        prependNoun(phrase, { text: 'taco' });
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
