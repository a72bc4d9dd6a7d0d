import { isWeightOrVolume, multiplyAmounts, type Amount } from './amounts';
import { splitClauses, type Clause, type ClausePart } from './clauses';
import { mergeTacoCounts, resolveEllipses } from './ellipses';
import { MIN_BARE_WEIGHT, type Phrase } from './phrase';
import { hasRole, type Term } from './terms';

/** Returns the amount of `phrase` after adding one that follows it, or undefined if the two are unrelated. */
function mergeTrailingAmount(
  phrase: Phrase,
  part: ClausePart,
  connector?: Clause['connector'],
): Amount | undefined {
  const { amount: current } = phrase;
  const { amount: trailing = {}, describesPrevious } = part;
  const { quantity, unit, size, kcal } = trailing;

  // "Un plátano y medio"
  if (connector === 'and' && unit === undefined && quantity !== undefined && quantity < 1)
    return { ...current, quantity: (current.quantity ?? 1) + quantity };
  if (connector !== undefined && connector !== 'separator') return undefined;

  if (kcal !== undefined) return current.kcal === undefined ? { ...current, kcal } : undefined;
  // "3 bacon strips" and "soup, large bowl", but "apple slices" is the usual serving.
  if (quantity === undefined) {
    if (current.quantity === undefined && size === undefined) return current;
    return { ...current, unit: current.unit ?? unit, size: current.size ?? size };
  }
  if (current.quantity === undefined) return { ...current, ...trailing };

  const isWeight = isWeightOrVolume(trailing) || (unit === undefined && quantity >= MIN_BARE_WEIGHT);
  if (describesPrevious) return isWeight ? multiplyAmounts(current, trailing) : current;
  return unit === undefined ? undefined : trailing;
}

function isPlural({ terms }: Phrase): boolean {
  return terms.some((term) => hasRole(term, 'content') && term.text.endsWith('s'));
}

/** Finds the phrase that an amount in a clause of its own measures: the dish of "enchiladas con queso, 3". */
function findMeasuredPhrase(
  dish: Phrase | undefined,
  accompaniment: Phrase | undefined,
  { amount = {}, terms }: ClausePart,
): Phrase | undefined {
  if (!dish || accompaniment?.connector !== 'with' || dish.amount.quantity !== undefined)
    return accompaniment;

  const { unit = 'piece' } = amount;
  const isHalf = terms.some(({ text }) => text === 'mitad' || text === 'half');
  const countsDish = unit === 'piece' && (isHalf || (isPlural(dish) && !isPlural(accompaniment)));
  return countsDish || unit === 'plate' || unit === 'bowl' ? dish : accompaniment;
}

function appendClause(phrases: Phrase[], { connector, parts }: Clause): void {
  // "Pollo 200 g arroz 100 g"
  const areAmountsTrailing = !parts[0]?.amount && parts.at(-1)?.amount?.quantity !== undefined;
  let leadingPart: ClausePart | undefined;
  let nextConnector = connector;

  function appendPhrase(terms: Term[], amountPart: ClausePart | undefined): void {
    const { amount = {}, terms: amountTerms = [] } = amountPart ?? {};
    phrases.push({ terms, amount, amountTerms, isAmountTrailing: false, connector: nextConnector });
    // The list of "with 1 banana a cup of milk" goes on.
    nextConnector = connector === 'with' ? 'and' : 'separator';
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

    // The amount of "café sin azúcar 2 tazas" measures the coffee.
    const lastIndex = phrases.map((candidate) => candidate.connector !== 'negation').lastIndexOf(true);
    const lastPhrase = phrases[lastIndex];
    const phrase = index === 0 ? findMeasuredPhrase(phrases[lastIndex - 1], lastPhrase, part) : lastPhrase;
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

/** Pairs each run of words with its amount, which may precede or follow it. */
export function splitPhrases(terms: readonly Term[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const clause of splitClauses(terms)) appendClause(phrases, clause);
  return resolveEllipses(mergeTacoCounts(phrases));
}
