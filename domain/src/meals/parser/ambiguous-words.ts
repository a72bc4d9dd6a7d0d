import type { Locale } from '../../i18n/locale';
import { buildTerm, hasRole, type Term } from './terms';

interface WordContext {
  locale: Locale;
  previous: Term | undefined;
  next: Term | undefined;
  /** Whether the text has any of `words`. */
  hasWord: (...words: string[]) => boolean;
}

/** A word that names `foodWords` where `isMeant` holds, and keeps its usual meaning elsewhere. */
interface WordSense {
  foodWords: string[];
  isMeant: (context: WordContext) => boolean;
}

const WORD_SENSES = new Map<string, WordSense>(
  Object.entries({
    ala: { foodWords: ['alitas'], isMeant: ({ next }) => hasRole(next, 'of') },
    ate: {
      foodWords: ['ate'],
      isMeant: ({ locale, hasWord }) => locale === 'es' && !hasWord('i', 'we', 'just'),
    },
    chips: {
      foodWords: ['tortilla', 'chips'],
      isMeant: ({ previous, hasWord }) =>
        !hasRole(previous, 'content') && hasWord('salsa', 'guac', 'guacamole', 'queso'),
    },
    papas: {
      foodWords: ['papas', 'francesa'],
      isMeant: ({ next, hasWord }) =>
        !hasRole(next, 'content', 'modifier', 'link', 'of') &&
        hasWord('hamburguesa', 'hamburguesas', 'nuggets', 'alitas'),
    },
    // Only the plural names the chips.
    platanito: { foodWords: ['platano'], isMeant: () => true },
    queso: {
      foodWords: ['queso', 'dip'],
      isMeant: ({ previous, next, hasWord }) =>
        hasWord('chips') && previous?.text !== 'de' && !hasRole(next, 'content', 'modifier'),
    },
    quince: { foodWords: ['quince'], isMeant: ({ locale }) => locale === 'en' },
    // An uncounted "tuna" stays the fish, as in Spanglish.
    tuna: {
      foodWords: ['tuna', 'nopal'],
      isMeant: ({ locale, previous, next }) =>
        locale === 'es' && hasRole(previous, 'number') && !hasRole(next, 'content'),
    },
    tunas: { foodWords: ['tuna', 'nopal'], isMeant: ({ locale }) => locale === 'es' },
  } satisfies Record<string, WordSense>),
);

/** Replaces each word whose meaning depends on the language or on its neighbors with an unambiguous name. */
export function resolveAmbiguousWords(terms: readonly Term[], locale: Locale): Term[] {
  const allWords = new Set(terms.map((term) => term.text));
  const hasWord = (...words: string[]): boolean => words.some((word) => allWords.has(word));

  return terms.flatMap((term, index): Term[] => {
    const sense = WORD_SENSES.get(term.text);
    if (!sense?.isMeant({ locale, previous: terms[index - 1], next: terms[index + 1], hasWord }))
      return [term];
    return sense.foodWords.map((text) => ({ ...buildTerm({ ...term, text }), meaning: { role: 'content' } }));
  });
}
