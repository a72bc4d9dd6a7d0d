import { hasRole, type Term } from './terms';

const EGGS_PER_OMELET = 2;
const MAX_OMELET_FILLING_WORD_COUNT = 3;

function isOmelet(term: Term | undefined): boolean {
  return term?.text.startsWith('omelet') ?? false;
}

/** Rewrites "3 egg omelet" and "omelette de 3 huevos" as 1.5 omelets. */
export function resolveOmeletSize(terms: readonly Term[]): readonly Term[] {
  for (const [index, term] of terms.entries()) {
    const { meaning } = term;
    const nextText = terms[index + 1]?.text;
    if (meaning.role !== 'number' || meaning.form === 'article') continue;
    const count = { ...term, meaning: { ...meaning, value: meaning.value / EGGS_PER_OMELET } };
    const rest = terms.slice(index + 2);

    if (nextText === 'huevos' && hasRole(terms[index - 1], 'of') && isOmelet(terms[index - 2]))
      return [
        ...terms.slice(0, index - 2),
        { ...count, end: terms[index + 1]?.end ?? count.end },
        ...terms.slice(index - 2, index - 1),
        ...rest,
      ];
    if (
      nextText === 'egg' &&
      !rest[0]?.text.startsWith('white') &&
      rest.slice(0, MAX_OMELET_FILLING_WORD_COUNT + 1).some(isOmelet)
    )
      return [...terms.slice(0, index), count, ...rest];
  }
  return terms;
}
