import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { findCueIndex, getCuesBefore, getCuesFrom } from './cue-ranges';
import { isFoodCue, isKind, type Cue } from './cues';
import { isScheduleCue, splitSentences } from './sentences';
import type { Stances } from './stance';
import { isUnknownWord, isWarning, NEGATIVE_KINDS } from './word-classes';

/** These show that a clause is about eating, although it names no food. */
const EATING_PATTERN =
  /\b(?:no (?:como|comemos|consumo|pruebo)|(?:puedo|debo|de) comer|proba\w+|(?:nada|todo lo|cosas) (?:que|con)|eat(?:ing|en)?|touch\w*|(?:any|no|every)thing (?:that|with|from))\b/;

const EXCLUSIVE_PATTERN = /\b(?:solo|solamente|unicamente|nomas|nada mas|only|exclusively)\b/;

function isUnresolvedClause(text: string, cues: readonly Cue[], index: number): boolean {
  const isInClause = (cue: Cue): boolean =>
    !isKind(cue, 'sentenceEnd', 'comma', 'food') && !isScheduleCue(cue);
  const startIndex = index - takeRightWhile(getCuesBefore(cues, index), isInClause).length;
  const endIndex = index + takeWhile(getCuesFrom(cues, index), isInClause).length;
  const isAboutEating =
    isKind(cues[index], 'allergy', 'allergicReaction', 'aversion', 'complaint') ||
    EATING_PATTERN.test(text.slice(cues[startIndex - 1]?.end, cues[endIndex]?.start));
  return (
    isAboutEating &&
    !isKind(cues[index + 1], 'meal') &&
    cues.slice(startIndex, endIndex).some((cue) => isUnknownWord(cue) && !isWarning(cue))
  );
}

/** Returns the cues that refuse something in unknown words, and no food or diet: "no como bichos raros". */
export function findUnresolvedRefusals(text: string, cues: readonly Cue[], stances: Stances): Cue[] {
  const isRestricted = (cue: Cue): boolean =>
    cue.kind === 'diet' || (isFoodCue(cue) && ['avoids', 'allergic'].includes(stances.get(cue) ?? ''));
  return splitSentences(text, cues)
    .filter(
      (sentence) => !sentence.cues.some(isRestricted) && !(sentence.isAside && sentence.cues.some(isFoodCue)),
    )
    .flatMap((sentence) => sentence.cues.filter((cue) => isKind(cue, ...NEGATIVE_KINDS)))
    .filter((cue) => isUnresolvedClause(text, cues, findCueIndex(cues, cue.start)));
}

/** Returns the unknown words that stand where a refused food would: the "atum" of "no como atum ni res". */
export function findRefusedWords(cues: readonly Cue[]): Cue[] {
  const isListCue = (cue: Cue): boolean => isKind(cue, 'food', 'word', 'and', 'or', 'comma', 'eating');
  return cues.filter((cue, index) => {
    if (
      !isUnknownWord(cue) ||
      isWarning(cue) ||
      isKind(cues[index - 1], 'word') ||
      isKind(cues[index + 1], 'word')
    )
      return false;
    const listBefore = takeRightWhile(getCuesBefore(cues, index), isListCue);
    const listAfter = takeWhile(getCuesFrom(cues, index + 1), (nextCue) =>
      isKind(nextCue, 'food', 'and', 'or'),
    );
    return (
      isKind(cues[index - listBefore.length - 1], 'allergy', 'aversion', 'negator', 'except') ||
      isKind(cues[index + 1 + listAfter.length], 'allergy', 'allergicReaction', 'aversion', 'complaint')
    );
  });
}

/** True if a sentence limits the animals that the user eats: "I only eat chicken and fish". */
export function limitsAnimals(text: string, cues: readonly Cue[]): boolean {
  const isAnimal = (cue: Cue): boolean =>
    isFoodCue(cue) && ['meat', 'seafood'].includes(cue.mention?.food.group ?? '');
  return splitSentences(text, cues).some(
    (sentence) =>
      EXCLUSIVE_PATTERN.test(sentence.text) &&
      sentence.cues.some(isAnimal) &&
      !sentence.cues.some((cue) => isScheduleCue(cue) || isWarning(cue)),
  );
}

/** True if a clause has an unknown word and no food, so that it may name a diet: "we follow ahimsa". */
export function hasUnknownStatement(cues: readonly Cue[]): boolean {
  const clauses: Cue[][] = [[]];
  for (const cue of cues) {
    if (isKind(cue, 'sentenceEnd', 'comma') || isScheduleCue(cue)) clauses.push([]);
    else clauses.at(-1)?.push(cue);
  }
  return clauses.some((clause) => !clause.some(isFoodCue) && clause.some(isUnknownWord));
}
