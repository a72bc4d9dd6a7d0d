import { takeWhile } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { getCuesFrom } from './cue-ranges';
import { compileWords, isFoodCue, isKind, matchesAny, type Cue } from './cues';
import { isWarning } from './word-classes';
import { FIRST_PERSON_WORDS, SHARED_RESTRICTION_WORDS } from './words/cue-words';

const BABY_PATTERN = /\b(?:bebe|baby)$/;

const getPatterns = once(() => ({
  firstPerson: compileWords(FIRST_PERSON_WORDS),
  sharedRestriction: compileWords(SHARED_RESTRICTION_WORDS),
}));

/** True for the reply "yo sí como" or "I love it". */
function isEatenByUser(reply: readonly Cue[]): boolean {
  return isKind(reply[0], 'eating', 'permission') && !isFoodCue(reply[1]) && !reply.some(isWarning);
}

/** True for the reply "yo no" or "I'm not" to another person's allergy. */
function deniesAllergy(clause: readonly Cue[], [negator, nextCue]: readonly Cue[]): boolean {
  return (
    clause.some((cue) => cue.kind === 'allergy') &&
    /^not?$/.test(negator?.text ?? '') &&
    !isKind(nextCue, 'eating', 'food', 'word')
  );
}

/**
 * Removes what the text says about other people, such as the allergy of "my son is allergic to peanuts". The person
 * and the food stay, which makes the food unclear, unless the user adds that they eat it.
 */
export function removeOtherPeople(text: string, cues: readonly Cue[]): Cue[] {
  const isBreastfeeding = cues.some((cue) => cue.kind === 'diet' && cue.flags.includes('breastfeeding'));
  const removedCues = new Set<Cue>();
  for (const [index, subject] of cues.entries()) {
    if (subject.kind !== 'otherPerson' || removedCues.has(subject)) continue;
    // A breastfed baby's restrictions apply to the user's diet.
    if (isBreastfeeding && BABY_PATTERN.test(subject.text)) continue;
    const { firstPerson, sharedRestriction } = getPatterns();
    const laterCues = takeWhile(getCuesFrom(cues, index + 1), (cue) => cue.kind !== 'sentenceEnd');
    if (matchesAny(text.slice(subject.end, cues[index + 1 + laterCues.length]?.start), sharedRestriction))
      continue;

    const clause = takeWhile(laterCues, (cue, offset) => {
      // The verb after a negator tells whose negation it is.
      const end = cue.kind === 'negator' ? laterCues[offset + 1]?.end : cue.end;
      const start = (laterCues[offset - 1] ?? subject).end;
      return !isKind(cue, 'comma', 'contrast') && !matchesAny(text.slice(start, end), firstPerson);
    });
    for (const cue of clause) if (!isKind(cue, 'food', 'and', 'or')) removedCues.add(cue);
    const reply = laterCues.slice(clause.length).filter((cue) => !isKind(cue, 'comma', 'contrast'));
    if (deniesAllergy(clause, reply))
      for (const cue of [subject, ...clause, ...reply.slice(0, 1)]) removedCues.add(cue);
    if (!clause.some(isFoodCue) || isEatenByUser(reply)) removedCues.add(subject);
  }
  return cues.filter((cue) => !removedCues.has(cue));
}
