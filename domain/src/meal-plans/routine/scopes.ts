import { foldText } from '../../input/fold-text';
import { findCueIndex, getCuesBefore, getCuesFrom } from './cue-ranges';
import { isFoodCue, isKind, type Cue, type FoodCue } from './cues';

/** A longer run of plain words is another subject. */
const MAX_WORD_RUN_LENGTH = 3;

const EXCLUSIVE_ADVERBS = ['solo', 'solamente', 'nomas', 'nada mas', 'pura', 'puras'];
const DEFINITE_ARTICLE_PATTERN = /\b(el|al|la|los|las) $/;

/** True for the liver of "el hígado no me gusta ni el pescado", and not for the bread of "ceno pan no me gusta…". */
export function isTopic(text: string, cues: readonly Cue[], food: FoodCue | undefined): boolean {
  if (!food) return false;
  const previousCue = cues[findCueIndex(cues, food.start) - 1];
  return (
    DEFINITE_ARTICLE_PATTERN.test(text.slice(previousCue?.start, food.start)) &&
    !isKind(previousCue, 'eating', 'permission', 'with')
  );
}

function isListMember(cue: Cue): boolean {
  if (cue.kind === 'time') return !cue.clockTime.isExplicit;
  return isKind(cue, 'food', 'word', 'and', 'or', 'with', 'comma');
}

/** Returns the comma-separated parts of the list that starts at `startIndex`, and the index of the cue that ends it. */
function readList(cues: readonly Cue[], startIndex: number): { parts: Cue[][]; endIndex: number } {
  const parts: Cue[][] = [[]];
  let wordRunLength = 0;
  let endIndex = startIndex;
  for (const cue of getCuesFrom(cues, startIndex)) {
    wordRunLength = cue.kind === 'word' ? wordRunLength + 1 : 0;
    if (!isListMember(cue) || wordRunLength > MAX_WORD_RUN_LENGTH) break;
    if (cue.kind === 'comma') parts.push([]);
    else parts.at(-1)?.push(cue);
    endIndex += 1;
  }
  return { parts, endIndex };
}

/** True if the cue at `index` says when the foods before it are eaten: "for lunch", "at 7". */
function isTrailingMarker(cues: readonly Cue[], index: number): boolean {
  const cue = cues[index];
  if (!isFoodCue(cues[index - 1])) return false;
  if (cue?.kind === 'meal' && cue.position !== 'before') return cue.position === 'after';
  return (
    isKind(cue, 'meal', 'time') &&
    !isKind(cues[index + 1], 'food', 'eating', 'meal', 'time', 'wake', 'word', 'contrast')
  );
}

/** True for the "solo" of "tortilla solo de maíz", which limits a food to the variety that its name already means. */
function confirmsVariety(cues: readonly Cue[], index: number): boolean {
  const [food, adverb, variety] = [cues[index - 1], cues[index], cues[index + 1]];
  if (!isFoodCue(food) || !isFoodCue(variety) || !EXCLUSIVE_ADVERBS.includes(adverb?.text ?? ''))
    return false;
  return foldText(food.mention?.food.name.es ?? '').endsWith(` de ${variety.text}`);
}

export interface Scope {
  foods: FoodCue[];
  /** True for "no como tortillas en la noche". */
  isLimitedToMeal: boolean;
}

/**
 * Returns the foods of the list that starts at `startIndex`. The list ends where the description of a meal
 * begins, as in "no pork, eggs and toast for breakfast". Where that is unclear, the list goes on.
 */
export function findFollowingFoods(cues: readonly Cue[], startIndex: number): Scope {
  const { parts, endIndex } = readList(cues, startIndex);
  const [firstPart = [], ...otherParts] = parts;
  const endsInMeal = isTrailingMarker(cues, endIndex);

  if (otherParts.length === 0) {
    // Without punctuation, the meal begins where two foods meet: "hate mushrooms chicken and rice for dinner".
    const mealIndex = firstPart.findIndex((cue, index) => isFoodCue(cue) && isFoodCue(firstPart[index - 1]));
    const isSplit = endsInMeal && mealIndex !== -1;
    const foods = (isSplit ? firstPart.slice(0, mealIndex) : firstPart).filter(isFoodCue);
    return { foods, isLimitedToMeal: endsInMeal && !isSplit };
  }

  const isLastPartEaten = endsInMeal || (parts.at(-1)?.length === 1 && confirmsVariety(cues, endIndex));
  const mealPartIndex = parts.findIndex(
    (part, index) =>
      index > 0 &&
      ((isLastPartEaten && index === parts.length - 1) ||
        part.some(
          (cue, cueIndex) => cue.kind === 'time' || (cue.kind === 'with' && isFoodCue(part[cueIndex - 1])),
        )),
  );
  const closingPartIndex = parts.findIndex((part) => part.some((cue) => isKind(cue, 'and', 'or')));
  let partCount = mealPartIndex === -1 ? parts.length : mealPartIndex;
  if (mealPartIndex !== -1 && closingPartIndex !== -1) partCount = Math.min(partCount, closingPartIndex + 1);
  if (firstPart.length === 0) partCount = 0;
  return { foods: parts.slice(0, partCount).flat().filter(isFoodCue), isLimitedToMeal: false };
}

/** True if the food after `index` belongs to the cue at `index`, even in a text without punctuation. */
function introducesFood(cues: readonly Cue[], index: number): boolean {
  const cue = cues[index];
  if (cue?.kind === 'meal') return cue.position !== 'after';
  // A name of several words may be two foods that lack their period: "con ensalada betabel y camote no".
  if (cue?.kind === 'with') return !cues[index + 1]?.text.includes(' ');
  return isKind(cue, 'negator', 'allergy', 'aversion');
}

/**
 * Returns the foods of the list that ends before `endIndex`. If a verb introduces the list, its first food is
 * that verb's object: "ceno pan y el huevo me cae mal" gives only the egg.
 */
export function findPrecedingFoods(allCues: readonly Cue[], endIndex: number): FoodCue[] {
  const cues = getCuesBefore(allCues, endIndex);
  let lastIndex = cues.length - 1;
  while (isKind(cues[lastIndex], 'word') && cues.length - lastIndex <= MAX_WORD_RUN_LENGTH) lastIndex -= 1;
  if (!isFoodCue(cues[lastIndex])) return [];

  let firstIndex = lastIndex;
  const extendList = (...links: Cue['kind'][]): void => {
    while (isKind(cues[firstIndex - 1], ...links) && isFoodCue(cues[firstIndex - 2])) firstIndex -= 2;
  };
  const startsClause = (): boolean =>
    firstIndex === 0 || isKind(cues[firstIndex - 1], 'sentenceEnd', 'contrast', 'comma');

  extendList('and', 'or');
  if (firstIndex === lastIndex) return cues.slice(lastIndex).filter(isFoodCue);
  if (!startsClause()) {
    const isObject =
      introducesFood(cues, firstIndex - 1) ||
      (isKind(cues[firstIndex - 1], 'eating') && !isKind(allCues[endIndex], 'allergy'));
    return cues.slice(firstIndex + (isObject ? 1 : 0)).filter(isFoodCue);
  }

  const conjoinedIndex = firstIndex;
  extendList('comma');
  return cues.slice(startsClause() ? firstIndex : conjoinedIndex).filter(isFoodCue);
}
