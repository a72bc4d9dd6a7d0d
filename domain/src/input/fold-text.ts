const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case without diacritics, as a key for search and comparison. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
