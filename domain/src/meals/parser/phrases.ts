import { isWeightOrVolume, multiplyAmounts, type Amount } from './amounts';
import { splitClauses, type Clause, type ClausePart } from './clauses';
import { splitWordList } from './lexicon';
import { hasRole, type Term } from './terms';
import { stemWord } from './word-forms';

/** Words that may name foods, with the amount that belongs to them. */
export interface Phrase {
  /** Empty for an amount that belongs to no words. */
  terms: Term[];
  amount: Amount;
  amountTerms: Term[];
  /** True for "pollo 200 g", where the amount belongs to the last food instead of the first. */
  isAmountTrailing: boolean;
  connector: Clause['connector'];
}

/** A bare number from this value up is grams or milliliters: "una coca de 600". */
export const MIN_BARE_WEIGHT = 50;

/** Returns the amount of `phrase` after adding one that follows it, or undefined if the two are unrelated. */
function mergeTrailingAmount(
  phrase: Phrase,
  part: ClausePart,
  connector?: Clause['connector'],
): Amount | undefined {
  const { amount: current } = phrase;
  const { amount: trailing = {}, describesPrevious } = part;
  const { quantity, unit, kcal } = trailing;

  // "Un plátano y medio"
  if (connector === 'and' && unit === undefined && quantity !== undefined && quantity < 1)
    return { ...current, quantity: (current.quantity ?? 1) + quantity };
  if (connector !== undefined && connector !== 'separator') return undefined;

  if (kcal !== undefined) return current.kcal === undefined ? { ...current, kcal } : undefined;
  // "3 bacon strips", but "apple slices" is the usual serving.
  if (quantity === undefined)
    return current.quantity === undefined ? current : { ...current, unit: current.unit ?? unit };
  if (current.quantity === undefined) return { ...current, ...trailing };

  const isWeight = isWeightOrVolume(trailing) || (unit === undefined && quantity >= MIN_BARE_WEIGHT);
  if (describesPrevious) return isWeight ? multiplyAmounts(current, trailing) : current;
  return unit === undefined ? undefined : trailing;
}

function appendClause(phrases: Phrase[], { connector, parts }: Clause): void {
  // "Pollo 200 g arroz 100 g"
  const areAmountsTrailing = !parts[0]?.amount && parts.at(-1)?.amount?.quantity !== undefined;
  let leadingPart: ClausePart | undefined;
  let nextConnector = connector;

  function appendPhrase(terms: Term[], amountPart: ClausePart | undefined): void {
    const { amount = {}, terms: amountTerms = [] } = amountPart ?? {};
    phrases.push({ terms, amount, amountTerms, isAmountTrailing: false, connector: nextConnector });
    nextConnector = 'separator';
    leadingPart = undefined;
  }

  for (const [index, part] of parts.entries()) {
    if (!part.amount) {
      appendPhrase(part.terms, leadingPart);
      continue;
    }

    const nextPart = parts[index + 1];
    const isPreviousWeight = part.describesPrevious === true && isWeightOrVolume(part.amount);
    if (nextPart && !nextPart.amount && !areAmountsTrailing && !isPreviousWeight) {
      leadingPart = part;
      continue;
    }

    const phrase = phrases.at(-1);
    const amount = phrase && mergeTrailingAmount(phrase, part, index === 0 ? connector : undefined);
    if (!phrase || !amount) {
      appendPhrase([], part);
      continue;
    }
    phrase.isAmountTrailing ||= phrase.amountTerms.length === 0;
    phrase.amount = amount;
    phrase.amountTerms = [...phrase.amountTerms, ...part.terms];
  }
}

/** Foods that are ordered by filling or flavor. */
const ELIDED_NOUN_KEYS = new Set(
  splitWordList(`
    taco taquito tamal quesadilla gordita sope tlacoyo huarache tostada torta burrito enchilada empanada flauta
    sandwich pizza hamburguesa dona galleta paleta agua atole jugo licuado`).map(stemWord),
);

function isElliptical({ terms, amount: { quantity = 0, unit }, amountTerms, connector }: Phrase): boolean {
  const isCollective = amountTerms.some(
    ({ meaning }) => meaning.role === 'number' && meaning.form === 'multiplier',
  );
  const isCount = unit === undefined && !isCollective && quantity >= 1 && quantity < MIN_BARE_WEIGHT;
  // "Café con 2 de azúcar" leaves out the spoons instead.
  const countsSpoons = connector === 'with' || terms[1]?.text === 'azucar';
  return isCount && !countsSpoons && terms[0]?.text === 'de' && hasRole(terms[1], 'content', 'modifier');
}

/** Restores the noun that "2 tacos de pastor y 1 de bistec" leaves out. */
function resolveEllipses(phrases: readonly Phrase[]): Phrase[] {
  const itemizedPhrases = new Set<Phrase>();
  let antecedent: Phrase | undefined;

  for (const phrase of phrases) {
    const [noun, ...otherWords] = antecedent?.terms.filter((term) => hasRole(term, 'content')) ?? [];
    if (!antecedent || !noun || !ELIDED_NOUN_KEYS.has(noun.key) || !isElliptical(phrase)) {
      antecedent = phrase;
      continue;
    }
    const start = phrase.terms[0]?.start ?? 0;
    phrase.terms = [{ ...noun, start, end: start }, ...phrase.terms];

    // In "3 tamales, 2 de rajas y 1 de mole", the later counts are parts of the first.
    const isBareNoun = otherWords.length === 0 && !antecedent.terms.some((term) => hasRole(term, 'modifier'));
    if (isBareNoun) {
      const quantity = (antecedent.amount.quantity ?? 0) - (phrase.amount.quantity ?? 0);
      antecedent.amount = { ...antecedent.amount, quantity };
      if (quantity <= 0) itemizedPhrases.add(antecedent);
    }
  }
  return phrases.filter((phrase) => !itemizedPhrases.has(phrase));
}

/** Pairs each run of words with its amount, which may precede or follow it. */
export function splitPhrases(terms: readonly Term[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const clause of splitClauses(terms)) appendClause(phrases, clause);
  return resolveEllipses(phrases);
}
