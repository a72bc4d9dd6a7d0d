import { isFoodCue, isKind, type Cue, type FoodCue } from '../cues';
import { isAllergySign } from '../word-classes';

/** Foods that the text names without showing that the user eats them. */
export interface Doubt {
  foods: FoodCue[];
  hasAllergySign: boolean;
}

/** Puts the foods of `list` in doubt because of the cues of `remark`. */
export function buildDoubt(list: readonly Cue[], remark: readonly Cue[]): Doubt {
  // The allergy of "pasta, allergic to something" is not to the pasta.
  const hasOwnObject = (cue: Cue, index: number): boolean =>
    cue.kind === 'allergy' && / (?:to|al?)$/.test(cue.text) && isKind(remark[index + 1], 'word');
  return {
    foods: list.filter(isFoodCue),
    hasAllergySign: remark.some((cue, index) => isAllergySign(cue) && !hasOwnObject(cue, index)),
  };
}

export function isListCue(cue: Cue): boolean {
  return isKind(cue, 'food', 'word', 'and', 'or', 'with', 'comma');
}
