import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { getCuesBefore, getCuesFrom } from '../cue-ranges';
import { isFoodCue, isKind, type Cue, type CueKind } from '../cues';
import type { Marker } from '../meal-markers';
import { isScheduleCue, type Sentence } from '../sentences';
import { isRefused, type Stances } from '../stance';
import { isUnknownWord, NEGATIVE_KINDS } from '../word-classes';

// Each function takes a sentence, and the index of a food among its cues. Words between two foods belong
// to both unless something separates them.

const CONJUNCTION_KINDS: CueKind[] = ['and', 'or', 'contrast'];
/** These may end the refusal of the food before them. */
const POSTPOSED_KINDS: CueKind[] = ['allergy', 'allergicReaction', 'complaint'];

/** Returns the cues before the last one of `kinds`, or undefined if there is none. */
function takeBeforeLast(cues: readonly Cue[], ...kinds: CueKind[]): Cue[] | undefined {
  const tailLength = takeRightWhile(cues, (cue) => !isKind(cue, ...kinds)).length;
  return tailLength === cues.length ? undefined : cues.slice(0, -tailLength - 1);
}

/** True for "ceno" and "me levanto". A remark may go on after "en la noche" or "at 7". */
function startsNewEvent(cue: Cue): boolean {
  return cue.kind === 'meal' ? cue.position === 'verb' : cue.kind !== 'time' && isScheduleCue(cue);
}

/** Returns the cues before the food that may be about it. In an aside, the first food has all of them. */
export function getLeadingCues({ cues, isAside }: Sentence, index: number, stances: Stances): Cue[] {
  const earlierCues = getCuesBefore(cues, index);
  if (isAside && !earlierCues.some((cue) => isKind(cue, 'food', 'diet', 'eating', 'permission')))
    return earlierCues;

  const gap = takeRightWhile(earlierCues, (cue) => !isKind(cue, 'food', 'comma') && !isScheduleCue(cue));
  const previousCue = cues[index - gap.length - 1];
  if (!isFoodCue(previousCue)) return gap;
  const boundaryKinds = isRefused(previousCue, stances)
    ? [...CONJUNCTION_KINDS, ...POSTPOSED_KINDS]
    : CONJUNCTION_KINDS;
  return takeRightWhile(gap, (cue) => !isKind(cue, ...boundaryKinds));
}

/** Returns the cues after the food that may be about it. */
export function getTrailingCues({ cues, isAside }: Sentence, index: number, stances: Stances): Cue[] {
  const gap = takeWhile(
    getCuesFrom(cues, index + 1),
    (cue) => !isKind(cue, 'food', 'diet') && !startsNewEvent(cue),
  );
  const nextCue = cues[index + 1 + gap.length];
  if (!isKind(nextCue, 'food', 'diet')) return gap;

  const cuesBeforeComma = takeBeforeLast(gap, 'comma');
  if (cuesBeforeComma) return cuesBeforeComma;
  const isApproved = getCuesBefore(cues, index + 2).some((cue) => isKind(cue, 'eating', 'permission'));
  if (isAside && !isApproved && !isKind(gap[0], 'without')) return gap;

  // The clause of the next food starts at its refusal, or at the conjunction before that.
  const ownCues =
    isFoodCue(nextCue) && isRefused(nextCue, stances)
      ? takeWhile(gap, (cue) => !isKind(cue, ...NEGATIVE_KINDS))
      : gap;
  return takeBeforeLast(ownCues, ...CONJUNCTION_KINDS) ?? ownCues;
}

/** True for both foods of "ceno pan con queso" and of "toast with jam at 7". */
export function isNextToMarker(
  { cues }: Sentence,
  index: number,
  markers: ReadonlyMap<Cue | undefined, Marker>,
): boolean {
  const isInDish = (cue: Cue): boolean => !markers.has(cue) && !isKind(cue, 'comma', 'and', 'or');
  const isOneDish = (gap: Cue[]): boolean =>
    gap.filter(isFoodCue).length <= gap.filter((cue) => cue.kind === 'with').length &&
    gap.filter(isUnknownWord).length <= 1;

  const gapBefore = takeRightWhile(getCuesBefore(cues, index), isInDish);
  const gapAfter = takeWhile(getCuesFrom(cues, index + 1), isInDish);
  const markerBefore = markers.get(cues[index - gapBefore.length - 1]);
  const markerAfter = markers.get(cues[index + gapAfter.length + 1]);
  return (
    (markerBefore !== undefined && markerBefore.position !== 'after' && isOneDish(gapBefore)) ||
    (markerAfter?.position === 'after' && isOneDish(gapAfter))
  );
}
