import { dropRightWhile, takeRightWhile } from 'es-toolkit/array';
import { isFoodCue, isKind, type Cue } from '../cues';
import { findPrecedingFoods } from '../scopes';
import { isScheduleCue, type Sentence } from '../sentences';
import { isUnknownWord, isWarning } from '../word-classes';
import { buildDoubt, isListCue, type Doubt } from './doubt';

/** Includes the Spanish enclitic pronoun of "probarlo". */
const PRONOUN_PATTERN = /\b(?:it|them|they|(?:the|that) stuff|eso|\w+[aei]rl[oa]s?)\b/;

function isUnexplained(cue: Cue): boolean {
  return isWarning(cue) || isUnknownWord(cue);
}

/** True for a sentence that names no food, diet or time, and so may be about the one beside it. */
function lacksSubject(sentence: Sentence): boolean {
  return sentence.cues.every((cue) => !isKind(cue, 'food', 'diet') && !isScheduleCue(cue));
}

function isBareList({ cues, isAside }: Sentence): boolean {
  return isAside && cues.some(isFoodCue) && cues.every(isListCue);
}

/** Reads "My nemesis? Cilantro", and each line of a list under a heading. */
export function readHeadingDoubts(sentences: readonly Sentence[]): Doubt[] {
  const hasOnlyBareLists = sentences.every(
    (sentence) => isBareList(sentence) || !sentence.cues.some(isFoodCue),
  );

  function isHeading(sentence: Sentence): boolean {
    // In "Soy apicultora. Avena. Pollo.", the lists are all the meals that the text has.
    const isIntroduction = hasOnlyBareLists && sentence.text.endsWith('.') && !sentence.cues.some(isWarning);
    return !isIntroduction && lacksSubject(sentence) && sentence.cues.some(isUnexplained);
  }

  const doubts: Doubt[] = [];
  let heading: Sentence | undefined;
  for (const sentence of sentences) {
    if (!isBareList(sentence)) heading = isHeading(sentence) ? sentence : undefined;
    else if (heading) doubts.push(buildDoubt(sentence.cues, heading.cues));
  }
  return doubts;
}

/** Reads "Mushrooms? Don't get me started" and "I had shrimp for dinner. It made me sick". */
export function readNextSentenceDoubt(
  { text, cues, isAside }: Sentence,
  next: Sentence | undefined,
): Doubt | undefined {
  const cuesToLastFood = dropRightWhile(cues, (cue) => !isFoodCue(cue));
  const lastList = isAside
    ? takeRightWhile(cuesToLastFood, isListCue)
    : findPrecedingFoods(cues, cuesToLastFood.length);
  if (text.includes('?') && !isKind(next?.cues[0], 'permission', 'eating'))
    return buildDoubt(lastList, next?.cues ?? []);

  const isRemark =
    next &&
    lacksSubject(next) &&
    next.cues.some(isUnexplained) &&
    (isAside || PRONOUN_PATTERN.test(next.text));
  return isRemark ? buildDoubt(lastList, next.cues) : undefined;
}
