import { sortBy } from 'es-toolkit/array';
import type { Locale } from '../../i18n/locale';
import { findFoodMentions, type FoodMention } from '../../meals/parser/mentions';
import type { TextSpan } from '../../meals/parser/tokenize';
import { findCueIndex } from './cue-ranges';
import { isFoodCue, isKind, scanCues, type Cue, type FoodCue } from './cues';
import { isUnknownWord, isWarning } from './word-classes';

/** The space before the article of "ceno sopa el huevo me cae mal", which is not "sopa de huevo". */
const NEW_SUBJECT_PATTERN = /(?<!\b(?:a|de|en|con|y)) (?=(?:el|la|los|las) )/g;

/** The word after one of these is a verb, even if it also names a food: "no lo trago", "no me pasa". */
const CLITICS = ['lo', 'le', 'se', 'no me'];

function containsSpan(outer: TextSpan, inner: TextSpan): boolean {
  return outer.start <= inner.start && outer.end >= inner.end;
}

function findOverlappingCues(cues: readonly Cue[], { start, end }: TextSpan): Cue[] {
  const firstIndex = Math.max(0, findCueIndex(cues, start) - 1);
  return cues.slice(firstIndex, findCueIndex(cues, end)).filter((cue) => cue.end > start);
}

/** True for the words of "café con leche", "pan sin gluten", "breakfast taco" and "tres leches". */
function canBeInFoodName(cue: Cue, previousCue: Cue | undefined): boolean {
  if (cue.kind === 'time') return !cue.clockTime.isExplicit;
  if (cue.kind === 'meal') return cue.text === 'breakfast';
  // "Dairy free smoothie" may be a diet followed by a food, and the diet matters more.
  if (cue.text === 'free') return previousCue?.text !== 'dairy';
  if (cue.kind === 'word') return !isWarning(cue);
  if (cue.kind === 'without') return ['sin', 'without', 'w/o'].includes(cue.text);
  return isKind(cue, 'food', 'and', 'with');
}

/** Overwrites the other cues with commas, so that the food parser can't take "alergia" for a misspelled "alegría". */
function maskCues(text: string, cues: readonly Cue[]): string {
  const characters = text.replace(NEW_SUBJECT_PATTERN, ',').split('');
  for (const [index, cue] of cues.entries()) {
    const isSpanishVerb =
      cue.kind === 'word' &&
      (cue.text === 'soy' ||
        CLITICS.some((clitic) => text.endsWith(` ${clitic} `, cue.start)) ||
        (text.endsWith(' me ', cue.start) && cue.text.endsWith('ron')));
    if (isSpanishVerb || !canBeInFoodName(cue, cues[index - 1])) characters.fill(',', cue.start, cue.end);
  }
  return characters.join('');
}

/** Ends each mention at its first comma. The meal parser reads on, as in "apples, hard", over any masked cue. */
function findMentions(maskedText: string, locale: Locale): FoodMention[] {
  return findFoodMentions(maskedText, locale).map((mention) => {
    const [name = ''] = maskedText.slice(mention.start, mention.end).split(',');
    return { ...mention, end: mention.start + name.trimEnd().length };
  });
}

/** A guess that touches another food is more likely a remark about it: "vedados los nopales" names no "venado". */
function demoteGuess(cue: Cue, index: number, cues: readonly Cue[]): Cue {
  const isDemoted =
    isFoodCue(cue) && cue.mention?.isGuess && (isFoodCue(cues[index - 1]) || isFoodCue(cues[index + 1]));
  return isDemoted && !cue.text.includes(' ')
    ? { kind: 'word', text: cue.text, start: cue.start, end: cue.end }
    : cue;
}

/** Adds the foods of the table that `text` names to its `cues`. */
export function addFoodCues(text: string, cues: readonly Cue[], locale: Locale): Cue[] {
  const foodCues = new Map<number, FoodCue>();
  for (const mention of findMentions(maskCues(text, cues), locale)) {
    const { start, end } = mention;
    const coveredCues = findOverlappingCues(cues, mention);
    // Only a whole name may absorb a word such as "free" or "sin".
    const hidesCue = coveredCues.some((cue) => isKind(cue, 'complaint', 'without', 'meal'));
    // The "mix" of "they don't mix" is no trail mix.
    const isRoutineWord = coveredCues.every((cue) => cue.kind === 'word' && !isUnknownWord(cue));
    if (coveredCues.length === 0 || (mention.isApproximate && (hidesCue || isRoutineWord))) continue;

    const categoryCue = coveredCues.filter(isFoodCue).find((cue) => containsSpan(cue, mention));
    if (!categoryCue)
      foodCues.set(start, { kind: 'food', start, end, text: text.slice(start, end), mention });
    else if (containsSpan(mention, categoryCue) && !mention.isApproximate)
      foodCues.set(start, { ...categoryCue, mention });
  }

  const additions = [...foodCues.values()];
  const replacedCues = new Set(
    additions.flatMap((foodCue) =>
      findOverlappingCues(cues, foodCue).filter((cue) => containsSpan(foodCue, cue)),
    ),
  );
  const remainingCues = cues.filter((cue) => !replacedCues.has(cue));
  return sortBy([...remainingCues, ...additions], ['start']).map(demoteGuess);
}

/** Returns the foods that the words of a longer name are by themselves: the chicken of "caldo de pollo". */
export function splitIntoWords(cue: FoodCue, locale: Locale): FoodCue[] {
  const words = cue.text.split(' ');
  if (cue.category || words.length === 1) return [];
  return words
    .flatMap((word) => addFoodCues(word, scanCues(word), locale))
    .filter(isFoodCue)
    .filter(({ mention }) => !mention?.isApproximate);
}
