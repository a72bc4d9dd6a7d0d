import { isFoodCue, isKind, type Cue } from './cues';
import { NEGATIVE_KINDS } from './word-classes';

const MIN_MAIN_LIST_LENGTH = 3;

export interface Sentence {
  /** With the final punctuation. */
  text: string;
  /** Without the final punctuation. */
  cues: Cue[];
  /** True if it names no meal or time, and is not the text's main list of foods. Most refusals are asides. */
  isAside: boolean;
}

/** True for a cue that starts another part of the day. */
export function isScheduleCue(cue: Cue): boolean {
  if (cue.kind === 'time') return cue.clockTime.isExplicit;
  return isKind(cue, 'meal', 'wake', 'alarm');
}

function countFoods(cues: readonly Cue[]): number {
  return cues.filter(isFoodCue).length;
}

function isAffirmative(cues: readonly Cue[]): boolean {
  return !cues.some((cue) => isKind(cue, ...NEGATIVE_KINDS));
}

/** True after final punctuation, and where a text without any moves on: "… wake at 6", "… for dinner peaches". */
function startsSentence(cues: readonly Cue[], index: number): boolean {
  const [previousCue, cue, nextCue] = [cues[index - 1], cues[index], cues[index + 1]];
  if (!previousCue || previousCue.kind === 'sentenceEnd') return true;
  if (previousCue.kind === 'meal' && previousCue.position === 'after')
    return isFoodCue(cue) && isFoodCue(cues[index - 2]);
  return isKind(cue, 'wake', 'alarm') && isKind(nextCue, 'time');
}

export function splitSentences(text: string, cues: readonly Cue[]): Sentence[] {
  const startIndexes = [...cues.keys()].filter((index) => startsSentence(cues, index));
  const sentences = startIndexes
    .map((startIndex, sentenceIndex) => {
      const endIndex = startIndexes[sentenceIndex + 1];
      return {
        text: text.slice(cues[startIndex - 1]?.end, endIndex && cues[endIndex - 1]?.end),
        cues: cues.slice(startIndex, endIndex).filter((cue) => cue.kind !== 'sentenceEnd'),
      };
    })
    .filter((sentence) => sentence.cues.length > 0);

  const affirmations = sentences.filter((sentence) => isAffirmative(sentence.cues));
  const affirmedFoodCount = countFoods(affirmations.flatMap((sentence) => sentence.cues));
  return sentences.map((sentence) => {
    const foodCount = countFoods(sentence.cues);
    const otherFoodCount = affirmedFoodCount - (isAffirmative(sentence.cues) ? foodCount : 0);
    const isMainList = foodCount >= MIN_MAIN_LIST_LENGTH && foodCount > 2 * otherFoodCount;
    return { ...sentence, isAside: !isMainList && !sentence.cues.some(isScheduleCue) };
  });
}
