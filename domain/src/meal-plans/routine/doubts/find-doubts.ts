import { isFoodCue, type Cue, type FoodCue } from '../cues';
import { findMarkers } from '../meal-markers';
import { isTopic } from '../scopes';
import { splitSentences, type Sentence } from '../sentences';
import type { Stances } from '../stance';
import type { Doubt } from './doubt';
import { isNextToMarker } from './food-contexts';
import { readMentionDoubts, type Mention } from './mention-doubts';
import { readHeadingDoubts, readNextSentenceDoubt } from './neighbor-doubts';

const PREPOSITION_PATTERN = /^ (?:en|del?|entre|desde|in|at|on|from|between|during) /;

/**
 * Finds the foods that are not known to be eaten. Refusals have endless wordings and descriptions of meals have few,
 * so a food counts as eaten only if the words around it are known, or it is next to a meal and nothing warns of it.
 */
export function findDoubts(text: string, cues: readonly Cue[], stances: Stances): Doubt[] {
  const markers = new Map([...findMarkers(cues)].map(([index, marker]) => [cues[index], marker]));

  function getSetting(sentence: Sentence, index: number, food: FoodCue): Mention['setting'] {
    if (sentence.isAside || isTopic(text, cues, food)) return 'remark';
    return isNextToMarker(sentence, index, markers) ? 'meal' : 'list';
  }

  function buildMention(sentence: Sentence, index: number, food: FoodCue): Mention {
    return {
      sentence,
      food,
      index,
      setting: getSetting(sentence, index, food),
      followsColon: text.endsWith(': ', food.start),
      precedesPreposition: PREPOSITION_PATTERN.test(text.slice(food.end)),
    };
  }

  const sentences = splitSentences(text, cues);
  const sentenceDoubts = sentences
    .flatMap((sentence, sentenceIndex) => [
      readNextSentenceDoubt(sentence, sentences[sentenceIndex + 1]),
      ...sentence.cues.flatMap((cue, index) =>
        isFoodCue(cue) ? readMentionDoubts(buildMention(sentence, index, cue), stances) : [],
      ),
    ])
    .filter((doubt) => doubt !== undefined);
  return [...readHeadingDoubts(sentences), ...sentenceDoubts];
}
