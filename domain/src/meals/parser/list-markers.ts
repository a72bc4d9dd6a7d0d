import { hasRole, type Term } from './terms';

/** Removes the numbers of "1. eggs 2. toast", which are not quantities. */
export function removeListMarkers(terms: readonly Term[]): Term[] {
  const markers = new Set<Term>();
  for (const [index, term] of terms.entries()) {
    const isNextOrdinal =
      term.text === String(markers.size + 1) && /^[.)]$/.test(terms[index + 1]?.text ?? '');
    if (!isNextOrdinal) continue;

    // The number of "huevo: 1. Pan: 2." follows its food, so it starts no list.
    const startsLine = (terms[index - 1]?.text ?? '').trim() === '';
    const followsHeading = terms[index - 1]?.text === ':' && hasRole(terms[index - 2], 'filler');
    if (markers.size > 0 || startsLine || followsHeading) markers.add(term);
  }
  return terms.filter((term) => !markers.has(term));
}
