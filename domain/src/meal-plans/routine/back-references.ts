import { dropWhile, takeRightWhile } from 'es-toolkit/array';
import { isFillerCue, isKind, type Cue, type FoodCue } from './cues';
import { findPrecedingFoods } from './scopes';

/** Beyond this distance, a refusal is about another subject. */
const MAX_GAP_CUE_COUNT = 8;

/** Returns the foods that the refusal at `index` refers back to: the salmon of "tried salmon once, never again". */
export function findAntecedentFoods(cues: readonly Cue[], index: number): FoodCue[] {
  const gap = takeRightWhile(
    cues.slice(Math.max(0, index - MAX_GAP_CUE_COUNT), index),
    (cue) =>
      isFillerCue(cue) || isKind(cue, 'comma', 'contrast', 'and', 'negator', 'complaint', 'sentenceEnd'),
  );
  // In "eggs. Pollen gives me hives", the second sentence has its own subject.
  const hasOwnSubject = dropWhile(gap, (cue) => cue.kind !== 'sentenceEnd').some(
    (cue) => cue.kind === 'word',
  );
  return hasOwnSubject ? [] : findPrecedingFoods(cues, index - gap.length);
}
