import { once } from 'es-toolkit/function';
import { compileWords, isKind, matchesAny, type Cue } from './cues';
import { FIRST_PERSON_WORDS, SHARED_RESTRICTION_WORDS } from './words/cue-words';

const getPatterns = once(() => ({
  firstPerson: compileWords(FIRST_PERSON_WORDS),
  sharedRestriction: compileWords(SHARED_RESTRICTION_WORDS),
}));

/** Removes what the text says about other people, such as "my son is allergic to peanuts". */
export function removeOtherPeople(text: string, cues: readonly Cue[]): Cue[] {
  const removedCues = new Set<Cue>();
  for (const [index, subject] of cues.entries()) {
    if (subject.kind !== 'otherPerson') continue;
    const { firstPerson, sharedRestriction } = getPatterns();
    const laterCues = cues.slice(index + 1);
    const sentenceEnd = laterCues.find((cue) => cue.kind === 'sentenceEnd')?.start;
    if (matchesAny(text.slice(subject.end, sentenceEnd), sharedRestriction)) continue;

    for (const [offset, cue] of laterCues.entries()) {
      // The verb after a negator tells whose negation it is.
      const end = cue.kind === 'negator' ? laterCues[offset + 1]?.end : cue.end;
      if (
        isKind(cue, 'sentenceEnd', 'comma', 'contrast') ||
        matchesAny(text.slice(subject.end, end), firstPerson)
      )
        break;
      removedCues.add(cue);
    }
  }
  return cues.filter((cue) => !removedCues.has(cue));
}
