import { dropWhile, takeRightWhile, takeWhile } from 'es-toolkit/array';
import { getCuesBefore, getCuesFrom } from '../cue-ranges';
import { isFoodCue, isKind, type Cue, type FoodCue } from '../cues';
import { findFollowingFoods, findPrecedingFoods } from '../scopes';
import type { Sentence } from '../sentences';
import { isRefused, type Stances } from '../stance';
import { isUnknownWord, isWarning } from '../word-classes';
import { ADVERSATIVE_WORDS, CIRCUMSTANCE_WORDS, HYPOTHETICAL_WORDS } from '../words/warning-words';
import { buildDoubt, isListCue, type Doubt } from './doubt';
import { getLeadingCues, getTrailingCues } from './food-contexts';

export interface Mention {
  sentence: Sentence;
  food: FoodCue;
  /** The food's index in `sentence.cues`. */
  index: number;
  /**
   * `meal` is next to a meal's name or time, `remark` is in an aside or is the topic of its clause ("el huevo…"), and
   * `list` is anywhere else in the description of the day.
   */
  setting: 'meal' | 'list' | 'remark';
  followsColon: boolean;
  /** True for the sandwich of "a sandwich in the bucket truck". */
  precedesPreposition: boolean;
}

/** The "taters" of "steak and taters" is probably a food that the table lacks. */
function startsWithListItem([conjunction, word]: readonly Cue[]): boolean {
  return (
    isKind(conjunction, 'and', 'or', 'with') &&
    word !== undefined &&
    isUnknownWord(word) &&
    conjunction?.end === word.start - 1
  );
}

function readLeadingDoubt(
  { sentence, index, setting, followsColon }: Mention,
  leadingCues: Cue[],
): Doubt | undefined {
  const listDoubt = buildDoubt(findFollowingFoods(sentence.cues, index).foods, leadingCues);
  if (leadingCues.some((cue) => isWarning(cue) || HYPOTHETICAL_WORDS.includes(cue.text))) return listDoubt;
  if (setting === 'remark') return leadingCues.some(isUnknownWord) ? listDoubt : undefined;

  const clause = takeRightWhile(leadingCues, (cue) => !isKind(cue, 'eating', 'and', 'or', 'activity'));
  const unknownWordCount = clause.filter(isUnknownWord).length;
  const isHeading = unknownWordCount > 0 && (followsColon || clause.length === index);
  if (unknownWordCount > 1 || isHeading) return listDoubt;
  if (unknownWordCount === 0 || setting === 'meal') return undefined;
  // One word is more often an adjective or a brand than a refusal of the whole list.
  return buildDoubt(
    takeWhile(getCuesFrom(sentence.cues, index), (cue) => isKind(cue, 'food', 'and', 'or')),
    clause,
  );
}

/** A list with one refused food is a list of refusals, unlike the one of "café sin azúcar y pan". */
function readRefusedListDoubt(
  { sentence, index, food }: Mention,
  leadingCues: Cue[],
  stances: Stances,
): Doubt | undefined {
  if (stances.get(food) === 'omits') return undefined;
  const { foods } = findFollowingFoods(sentence.cues, index);
  return buildDoubt(
    foods.filter((listedFood) => stances.get(listedFood) !== 'allows'),
    leadingCues,
  );
}

/** Without commas, a refused list may start before its last two foods: "calabacitas nopales y berenjena no". */
function readRunOnListDoubt(
  { sentence: { cues }, index, food }: Mention,
  stances: Stances,
): Doubt | undefined {
  const [item, conjunction, lastItem] = cues.slice(index + 1, index + 4);
  // An article between the foods starts another clause: "ceno pan la col y el apio no".
  const isAdjacent = item?.start === food.end + 1;
  const precedesRefusedPair =
    isAdjacent &&
    (isFoodCue(item) ? isRefused(item, stances) : isUnknownWord(item)) &&
    isKind(conjunction, 'and') &&
    isFoodCue(lastItem) &&
    isRefused(lastItem, stances);
  if (!precedesRefusedPair) return undefined;
  return buildDoubt(takeRightWhile(getCuesBefore(cues, index + 1), isFoodCue), []);
}

/** True for a cue that moves on from a food to the rest of the day, or to where and why it is eaten. */
function endsPredicate(cue: Cue): boolean {
  if (cue.kind === 'time') return cue.clockTime.isExplicit;
  return isKind(cue, 'sequence', 'sleep', 'activity', 'nightShift') || CIRCUMSTANCE_WORDS.includes(cue.text);
}

/** Returns how many unknown words may follow a food as its description, before they count as a remark about it. */
function getMaxDescriptionLength(
  { setting, precedesPreposition }: Mention,
  predicate: readonly Cue[],
): number {
  if (precedesPreposition && !isKind(predicate[0], 'meal')) return 2;
  return setting === 'meal' || startsWithListItem(predicate) ? 1 : 0;
}

function hasUnknownPredicate(mention: Mention, trailingCues: Cue[]): boolean {
  if (mention.setting === 'remark') return trailingCues.some(isUnknownWord);
  const objection = dropWhile(trailingCues, (cue) => !ADVERSATIVE_WORDS.includes(cue.text));
  if (objection.some(isUnknownWord)) return true;
  const predicate = takeWhile(trailingCues, (cue) => !endsPredicate(cue));
  return predicate.filter(isUnknownWord).length > getMaxDescriptionLength(mention, predicate);
}

function readTrailingDoubt(mention: Mention, trailingCues: Cue[]): Doubt | undefined {
  const { sentence, index } = mention;
  // "No ceno" and "skip lunch" are about a meal.
  const hasWarning = trailingCues.some(
    (cue, offset) => isWarning(cue) && !isKind(sentence.cues[index + offset + 2], 'meal'),
  );
  if (!hasWarning && !hasUnknownPredicate(mention, trailingCues)) return undefined;

  const list = sentence.isAside
    ? takeRightWhile(getCuesBefore(sentence.cues, index + 1), isListCue)
    : findPrecedingFoods(sentence.cues, index + 1);
  return buildDoubt(list, trailingCues);
}

/** Reads the words before and after a food, within its sentence. */
export function readMentionDoubts(mention: Mention, stances: Stances): (Doubt | undefined)[] {
  const { sentence, index, food } = mention;
  // The "except" of "no dairy except yogurt" has been read.
  const leadingCues = getLeadingCues(sentence, index, stances).filter(
    (cue) => cue.kind !== 'except' || !stances.has(food),
  );
  return [
    isRefused(food, stances)
      ? readRefusedListDoubt(mention, leadingCues, stances)
      : readLeadingDoubt(mention, leadingCues),
    readRunOnListDoubt(mention, stances),
    readTrailingDoubt(mention, getTrailingCues(sentence, index, stances)),
  ];
}
