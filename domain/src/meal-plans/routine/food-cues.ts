import { sortBy } from 'es-toolkit/array';
import type { Locale } from '../../i18n/locale';
import { findFoodMentions } from '../../meals/parser/mentions';
import type { TextSpan } from '../../meals/parser/tokenize';
import { findCueIndex } from './cue-ranges';
import { isFoodCue, isKind, type Cue, type FoodCue } from './cues';

/** The space before the article of "ceno sopa el huevo me cae mal", which is not "sopa de huevo". */
const NEW_SUBJECT_PATTERN = /(?<!\b(?:a|de|en|con|y)) (?=(?:el|la|los|las) )/g;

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
  return isKind(cue, 'food', 'unknownWord', 'and', 'with', 'without');
}

/** Overwrites the other cues with commas, so that the food parser can't take "alergia" for a misspelled "alegría". */
function maskCues(text: string, cues: readonly Cue[]): string {
  const characters = text.replace(NEW_SUBJECT_PATTERN, ',').split('');
  for (const [index, cue] of cues.entries()) {
    const isSpanishVerb =
      cue.kind === 'unknownWord' &&
      (cue.text === 'soy' || (text.endsWith(' me ', cue.start) && cue.text.endsWith('ron')));
    if (isSpanishVerb || !canBeInFoodName(cue, cues[index - 1])) characters.fill(',', cue.start, cue.end);
  }
  return characters.join('');
}

/** Adds the foods of the table that `text` names to its `cues`. */
export function addFoodCues(text: string, cues: readonly Cue[], locale: Locale): Cue[] {
  const foodCues = new Map<number, FoodCue>();
  for (const mention of findFoodMentions(maskCues(text, cues), locale)) {
    const { start, end } = mention;
    const coveredCues = findOverlappingCues(cues, mention);
    // Only a whole name may absorb a word such as "free" or "sin".
    const hidesCue = coveredCues.some((cue) => isKind(cue, 'complaint', 'without', 'meal'));
    if (coveredCues.length === 0 || (mention.isApproximate && hidesCue)) continue;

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
  return sortBy([...remainingCues, ...additions], ['start']);
}
