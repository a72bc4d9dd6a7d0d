import { takeWhile } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { isBackReference } from './back-references';
import { getCuesFrom } from './cue-ranges';
import { compileWords, isKind, matchesAny, type Cue } from './cues';
import { FIRST_PERSON_WORDS, SHARED_RESTRICTION_WORDS } from './words/cue-words';

const BABY_PATTERN = /\b(?:bebe|baby)$/;
/** "Eats chicken" states no restriction that the user could share, but "eats gluten free" does. */
const EATING_VERB_PATTERN =
  /^ (?:eats?|loves?|likes?|comen?) (?:(?!free|sin\b|no\b)\w+,? ){1,6}(?:but|pero) /;

const getPatterns = once(() => ({
  firstPerson: compileWords(FIRST_PERSON_WORDS),
  sharedRestriction: compileWords(SHARED_RESTRICTION_WORDS),
}));

/** Removes what the text says about other people, such as "my son is allergic to peanuts". */
export function removeOtherPeople(text: string, cues: readonly Cue[]): Cue[] {
  const isBreastfeeding = cues.some((cue) => cue.kind === 'diet' && cue.flags.includes('breastfeeding'));
  const removedCues = new Set<Cue>();
  for (const [index, subject] of cues.entries()) {
    if (subject.kind !== 'otherPerson' || removedCues.has(subject)) continue;
    // A breastfed baby's restrictions apply to the user's diet.
    if (isBreastfeeding && BABY_PATTERN.test(subject.text)) continue;
    const { firstPerson, sharedRestriction } = getPatterns();
    const laterCues = getCuesFrom(cues, index + 1);
    const sentenceEnd =
      laterCues.find((cue) => cue.kind === 'sentenceEnd')?.start ?? cues[index + 1 + laterCues.length]?.start;
    const predicate = text.slice(subject.end, sentenceEnd);
    if (!EATING_VERB_PATTERN.test(predicate) && matchesAny(predicate, sharedRestriction)) continue;

    const clause = takeWhile(laterCues, (cue, offset) => {
      // The verb after a negator tells whose negation it is.
      const end = cue.kind === 'negator' ? laterCues[offset + 1]?.end : cue.end;
      const start = (laterCues[offset - 1] ?? subject).end;
      return (
        !isKind(cue, 'sentenceEnd', 'comma', 'contrast') && !matchesAny(text.slice(start, end), firstPerson)
      );
    });
    // "My wife eats salmon but I won't go near it"
    const isRefusedByUser =
      clause.every((cue) => isKind(cue, 'food', 'eating', 'unknownWord', 'and')) &&
      isKind(laterCues[clause.length], 'comma', 'contrast') &&
      isBackReference(text, cues, index + clause.length + 2);
    if (!isRefusedByUser) for (const cue of clause) removedCues.add(cue);
  }
  return cues.filter((cue) => !removedCues.has(cue));
}
