import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { isFillerCue, isKind, type Cue, type FoodCue } from './cues';
import { findPrecedingFoods } from './scopes';

/** Beyond this distance, a refusal is about another subject. */
const MAX_GAP_CUE_COUNT = 8;

/** Includes the Spanish enclitic pronoun of "probarlo". */
const PRONOUN_PATTERN = /\b(?:it|them|they|(?:the|that) stuff|eso|\w+[aei]rl[oa]s?)\b/;
/** "But I don't eat it every day" limits a food, and doesn't refuse it. */
const QUANTITY_PATTERN = /\b(?:every|daily|always|often|much|enough|fill|diario|siempre|seguido|mucho)\b/;

/** True if the refusal at `index` has a pronoun or nothing as its object: "but I won't go near it", "pero ya no". */
export function isBackReference(text: string, cues: readonly Cue[], index: number): boolean {
  if (!isKind(cues[index], 'negator', 'aversion', 'allergy', 'complaint', 'allergicReaction')) return false;
  const predicateCues = takeWhile(
    cues.slice(index + 1, index + 1 + MAX_GAP_CUE_COUNT),
    (cue) => isFillerCue(cue) || cue.kind === 'eating',
  );
  const nextCue = cues[index + 1 + predicateCues.length];
  const clause = text.slice(cues[index - 1]?.end, nextCue?.start);
  if (isKind(nextCue, 'food', 'with', 'meal', 'time') || QUANTITY_PATTERN.test(clause)) return false;

  const endsClause = !nextCue || isKind(nextCue, 'sentenceEnd', 'comma', 'contrast');
  return PRONOUN_PATTERN.test(clause) || (predicateCues.length === 0 && endsClause);
}

/** Returns the foods that the refusal at `index` refers back to: the salmon of "tried salmon once, never again". */
export function findAntecedentFoods(cues: readonly Cue[], index: number): FoodCue[] {
  const gap = takeRightWhile(
    cues.slice(Math.max(0, index - MAX_GAP_CUE_COUNT), index),
    (cue) =>
      isFillerCue(cue) || isKind(cue, 'comma', 'contrast', 'and', 'negator', 'complaint', 'sentenceEnd'),
  );
  // In "eggs. Pollen gives me hives", the second sentence has its own subject.
  const hasOwnSubject = gap.some(
    (cue, gapIndex) => cue.kind === 'sentenceEnd' && isKind(gap[gapIndex + 1], 'unknownWord'),
  );
  return hasOwnSubject ? [] : findPrecedingFoods(cues, index - gap.length);
}
