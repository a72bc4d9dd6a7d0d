import { distance } from 'fastest-levenshtein';

const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';
const VOWEL_PAIR_PATTERN = /([aeiou])([aeiou])(?=[^aeiou])/;
const MAX_SHORT_WORD_LENGTH = 5;

function areKeysAdjacent(first: string, second: string): boolean {
  return KEYBOARD_ROWS.includes(first + second) || KEYBOARD_ROWS.includes(second + first);
}

/** True if `typed` lacks one of two adjacent vowels inside `intended`: "hevo", "stek". */
function lacksPairedVowel(typed: string, intended: string): boolean {
  return ['$1', '$2'].some((vowel) => intended.replace(VOWEL_PAIR_PATTERN, vowel) === typed);
}

/**
 * Levenshtein distance, adjusted for how people mistype. Swapping two letters, pressing an adjacent key or
 * dropping a paired vowel counts as one. Any other edit of a short word counts as two: it usually makes another word.
 */
export function countTypos(typed: string, intended: string): number {
  const editCount = distance(typed, intended);
  if (editCount === 1 && lacksPairedVowel(typed, intended)) return 1;
  if (typed.length !== intended.length)
    return typed.length < MAX_SHORT_WORD_LENGTH ? editCount + 1 : editCount;
  if (editCount === 0 || editCount > 2) return editCount;

  const index = typed.split('').findIndex((letter, letterIndex) => letter !== intended[letterIndex]);
  if (editCount === 2) {
    const swapped =
      typed.slice(0, index) + typed.charAt(index + 1) + typed.charAt(index) + typed.slice(index + 2);
    return swapped === intended ? 1 : 2;
  }
  return typed.length > MAX_SHORT_WORD_LENGTH || areKeysAdjacent(typed.charAt(index), intended.charAt(index))
    ? 1
    : 2;
}
