import { sortBy } from 'es-toolkit/array';
import MiniSearch from 'minisearch';
import { foldText } from '../input/fold-text';
import { EXERCISE_CATALOG } from './exercise-catalog';
import { MUSCLE_GROUPS, type CustomExercise, type Exercise, type MuscleGroup } from './records';

const STOP_WORDS = new Set(['a', 'al', 'con', 'de', 'del', 'el', 'en', 'la', 'para', 'the', 'with']);
const MIN_FUZZY_TERM_LENGTH = 5;

export const CATALOG_EXERCISES: Exercise[] = MUSCLE_GROUPS.flatMap((muscleGroup) =>
  EXERCISE_CATALOG[muscleGroup].map(([exerciseId, en, es]) => ({
    exerciseId,
    name: { es, en },
    muscleGroup,
  })),
);

const aliasesByExerciseId = new Map(
  Object.values(EXERCISE_CATALOG)
    .flat()
    .map(([exerciseId, , , aliases]) => [exerciseId, aliases]),
);

export function convertCustomExercise({ id, name, muscleGroup }: CustomExercise & { id: string }): Exercise {
  return { exerciseId: id, name: { es: name, en: name }, muscleGroup };
}

/** Splits folded text into words. Compounds are split too, so that "pullup" matches "Pull-up". */
function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/\b(chin|pull|push|sit|skull|step)(up|down|crusher)/g, '$1 $2')
    .split(/[\s,.()/'’-]+/)
    .filter((word) => word !== '');
}

/** Keeps a query that is only a stop word, because it may be the start of a longer word ("de" for "deadlift"). */
function splitQuery(query: string): string[] {
  const words = splitWords(query);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

/** Gives the singular and the plural the same stem, in both languages. */
function stemWord(word: string): string {
  return word.length > 2 ? word.replace(/e?s?$/, '') : word;
}

function getNameKey(text: string): string {
  return splitQuery(text).map(stemWord).join(' ');
}

/**
 * Indexes `exercises` by their names in both languages and by muscle. The returned function lists an exact
 * name first, and other matches in their given order. A blank query matches everything.
 */
export function createExerciseSearch(
  exercises: readonly Exercise[],
  getMuscleName: (muscleGroup: MuscleGroup) => string,
): (query: string) => readonly Exercise[] {
  const searchIndex = new MiniSearch({
    fields: ['es', 'en', 'aliases', 'muscle'],
    tokenize: splitWords,
    processTerm: stemWord,
    searchOptions: { combineWith: 'AND', prefix: true, tokenize: splitQuery },
  });
  searchIndex.addAll(
    exercises.map(({ exerciseId, name, muscleGroup }, index) => ({
      ...name,
      id: index,
      aliases: aliasesByExerciseId.get(exerciseId),
      muscle: getMuscleName(muscleGroup),
    })),
  );

  return (query) => {
    if (query.trim() === '') return exercises;
    const exactResults = searchIndex.search(query);
    const results =
      exactResults.length > 0
        ? exactResults
        : searchIndex.search(query, { fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 0.25 });
    const matchedIndexes = new Set(results.map(({ id }) => Number(id)));
    const matches = exercises.filter((_, index) => matchedIndexes.has(index));
    const queryKey = getNameKey(query);
    return sortBy(matches, [({ name }) => (Object.values(name).map(getNameKey).includes(queryKey) ? 0 : 1)]);
  };
}
