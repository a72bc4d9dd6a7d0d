import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { findCueIndex, getCuesBefore, getCuesFrom } from './cue-ranges';
import { compileWords, isFillerCue, isFoodCue, isKind, matchesAny, type Cue, type FoodCue } from './cues';
import { findFollowingFoods, findPrecedingFoods, isTopic } from './scopes';
import { ALLERGY_SYMPTOM_WORDS, APPROVAL_WORDS, DISAPPROVAL_WORDS } from './words/remark-words';

/** The food does something to the user. The first-person "me baño" and the "my" of "at my desk" don't count. */
const EFFECT_PATTERNS = [
  // "Me tumba"
  /^ (?:\w+ )?(?:se )?me \w{2,}[ae]n?\b/,
  // "Messes me up"
  /^ (?!(?:el|l[oa]s?|mis?|ya?|que|en|del?|al?|se) )(?:\w+ ){1,3}(?<!\b(?:at|by|for|from|in|of|on|to|and|y) )m[ey]\b(?! \w+o\b)/,
];
const COPULA_PATTERN = /^ ?(?:=|(?:is|are|es|son) )/;
/** "La sopa de mi mamá" describes the food, and says nothing about it. */
const DESCRIPTION_PATTERN = /^ (?:del?|en|al?|para|por|que|y) /;
/** These link a remark to the foods after it: "my mouth swells from kiwi". */
const CAUSE_PATTERN =
  /\b(?:con|por|del?|al?|from|with|by|to|about|after|(?:si|cuando|if|when|whenever|time|vez que)(?: \w+){1,2})(?: (?:el|l[oa]s?|comer|tomar|eating|drinking))* $/;
const ADVERSATIVE_WORDS = ['pero', 'aunque', 'but', 'though', 'although'];

const getPatterns = once(() => ({
  allergySymptom: compileWords(ALLERGY_SYMPTOM_WORDS),
  approval: compileWords(APPROVAL_WORDS),
  disapproval: compileWords(DISAPPROVAL_WORDS),
}));

interface Refusal {
  foods: FoodCue[];
  stance: 'allergic' | 'avoids';
}

function findWordStance(remark: string): Refusal['stance'] | undefined {
  const { allergySymptom, disapproval } = getPatterns();
  if (matchesAny(remark, allergySymptom)) return 'allergic';
  return matchesAny(remark, disapproval) ? 'avoids' : undefined;
}

function readTrailingRemark(text: string, cues: readonly Cue[], food: FoodCue): Refusal | undefined {
  const index = findCueIndex(cues, food.start);
  const remarkCues = takeWhile(
    getCuesFrom(cues, index + 1),
    (cue) => isFillerCue(cue) || isKind(cue, 'negator', 'and'),
  );
  const nextCue = cues[index + 1 + remarkCues.length];
  const remark = text.slice(food.end, nextCue?.start);
  if (!remarkCues.some((cue) => cue.kind === 'unknownWord')) return undefined;

  const isFoodTopic = isTopic(text, cues, food);
  const isAboutNextFood =
    isKind(nextCue, 'food', 'with', 'eating', 'permission', 'sequence') &&
    CAUSE_PATTERN.test(isFoodCue(nextCue) ? remark : `${remark}${nextCue?.text ?? ''} `);
  if (isAboutNextFood && !isFoodTopic) return undefined;

  const foods = findPrecedingFoods(cues, index + 1);
  const stance = findWordStance(remark);
  if (stance) return { foods, stance };

  const startsClause =
    index === 0 ||
    text.endsWith('me and ', food.start) ||
    isKind(cues[index - 1], 'sentenceEnd', 'comma', 'contrast');
  const isNegated = remarkCues.slice(0, -1).some((cue) => cue.kind === 'negator');
  if (isNegated && (isFoodTopic || (startsClause && !isFoodCue(nextCue)))) return { foods, stance: 'avoids' };

  const isSubject =
    matchesAny(remark, EFFECT_PATTERNS) ||
    COPULA_PATTERN.test(remark) ||
    (isFoodTopic && !DESCRIPTION_PATTERN.test(remark));
  return isSubject && !matchesAny(remark, getPatterns().approval) ? { foods, stance: 'avoids' } : undefined;
}

/** Reads the clause after "but" in "I love shrimp but it puts me in the hospital". */
function readContrastingRemark(text: string, cues: readonly Cue[], food: FoodCue): Refusal | undefined {
  const index = findCueIndex(cues, food.start);
  const contrastIndex = index + (isKind(cues[index + 1], 'comma') ? 2 : 1);
  if (!ADVERSATIVE_WORDS.includes(cues[contrastIndex]?.text ?? '')) return undefined;

  const remarkCues = takeWhile(
    getCuesFrom(cues, contrastIndex + 1),
    (cue) => isFillerCue(cue) || cue.kind === 'sequence',
  );
  const nextCue = cues[contrastIndex + 1 + remarkCues.length];
  if (isKind(nextCue, 'food', 'with', 'eating', 'permission')) return undefined;
  const stance = findWordStance(text.slice(food.end, nextCue?.start));
  return stance && { foods: findPrecedingFoods(cues, index + 1), stance };
}

function readLeadingRemark(text: string, cues: readonly Cue[], food: FoodCue): Refusal | undefined {
  const index = findCueIndex(cues, food.start);
  const remarkCues = takeRightWhile(
    getCuesBefore(cues, index),
    (cue) =>
      isKind(cue, 'unknownWord', 'with', 'eating', 'permission', 'allergicReaction', 'complaint') ||
      ['up', 'after'].includes(cue.text),
  );
  const remark = text.slice(cues[index - remarkCues.length - 1]?.end, food.start);
  if (!CAUSE_PATTERN.test(remark)) return undefined;

  const { foods } = findFollowingFoods(cues, index);
  if (remarkCues.some((cue) => cue.kind === 'allergicReaction')) return { foods, stance: 'allergic' };
  const hasComplaint = remarkCues.some((cue) => cue.kind === 'complaint');
  const stance = findWordStance(remark) ?? (hasComplaint ? 'avoids' : undefined);
  return stance && { foods, stance };
}

/**
 * Reads the words around `food` that no cue explains. People list what they eat and remark on what they don't, so
 * a remark about the food counts as a refusal unless it approves.
 */
export function readRemark(text: string, cues: readonly Cue[], food: FoodCue): Refusal | undefined {
  return (
    readLeadingRemark(text, cues, food) ??
    readTrailingRemark(text, cues, food) ??
    readContrastingRemark(text, cues, food)
  );
}
