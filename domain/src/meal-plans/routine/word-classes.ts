import { once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { getLexicon, splitWordList } from '../../meals/parser/lexicon';
import { getPhoneticKey, listDiminutiveBases } from '../../meals/parser/word-forms';
import { isKind, type Cue, type CueKind } from './cues';
import { ROUTINE_WORDS } from './words/routine-words';
import { ALLERGY_SYMPTOM_WORDS, WARNING_WORDS } from './words/warning-words';

// prettier-ignore
export const NEGATIVE_KINDS: CueKind[] = ['allergy', 'aversion', 'allergicReaction', 'complaint', 'negator', 'without', 'except'];

const DESCRIPTIVE_ROLES = ['number', 'unit', 'modifier', 'smallAmount'];
/** Shorter words that look or sound alike are usually different words. */
const MIN_MISSPELLING_LENGTH = 5;
const MAX_MISSPELLING_LENGTH = 20;

function compileWordSet(words: string): RegExp {
  return new RegExp(`^(?:${words.split(/,\s+/).join('|')})$`);
}

const getVocabulary = once(() => {
  const routineWords = Object.values(ROUTINE_WORDS).flatMap(splitWordList);
  return {
    routineWords: new Set(routineWords),
    phoneticKeys: new Set(routineWords.map(getPhoneticKey)),
    symptomPattern: compileWordSet(ALLERGY_SYMPTOM_WORDS),
    warningPattern: compileWordSet(WARNING_WORDS),
  };
});

/** Lists the spellings of `word` with two adjacent letters swapped, other than its initial. */
function listTranspositions(word: string): string[] {
  return range(1, word.length - 1).map(
    (index) => word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** True for "thier". Other typos don't count, because they also make refusals of routine words: "terminé", "killing". */
function isMistypedRoutineWord(word: string): boolean {
  if (word.length < MIN_MISSPELLING_LENGTH || word.length > MAX_MISSPELLING_LENGTH) return false;
  return listTranspositions(word).some((spelling) => getVocabulary().routineWords.has(spelling));
}

function isRoutineWord(word: string): boolean {
  const { routineWords, phoneticKeys } = getVocabulary();
  if (word.length === 1 || isMistypedRoutineWord(word)) return true;
  if (word.length >= MIN_MISSPELLING_LENGTH && phoneticKeys.has(getPhoneticKey(word))) return true;

  const baseForms = [word, word.replace(/s$/, ''), word.replace(/as?$/, 'o'), ...listDiminutiveBases(word)];
  return baseForms.some(
    (form) =>
      routineWords.has(form) || DESCRIPTIVE_ROLES.includes(getLexicon().meaningsByWord.get(form)?.role ?? ''),
  );
}

export function isAllergySign(cue: Cue): boolean {
  if (cue.kind === 'word') return getVocabulary().symptomPattern.test(cue.text);
  return isKind(cue, 'allergy', 'allergicReaction');
}

/** True for a cue that suggests a restriction. */
export function isWarning(cue: Cue): boolean {
  if (cue.kind === 'word') return getVocabulary().warningPattern.test(cue.text);
  return isKind(cue, 'otherPerson', ...NEGATIVE_KINDS);
}

/** True for a word that may mean anything, a refusal included. */
export function isUnknownWord(cue: Cue): boolean {
  return cue.kind === 'word' && !cue.isRoutinePhrase && !isRoutineWord(cue.text);
}
