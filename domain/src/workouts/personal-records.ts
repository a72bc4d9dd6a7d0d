import { maxBy } from 'es-toolkit/array';
import type { ExerciseSet } from './records';

/** Ignores the rounding difference of a load that was retyped in the other unit. */
const MIN_IMPROVEMENT_RATIO = 1.002;

/** In priority order. */
const RECORD_KINDS = ['load', 'oneRepMax', 'reps'] as const;
type RecordKind = (typeof RECORD_KINDS)[number];

export interface PersonalRecord {
  kind: RecordKind;
  set: ExerciseSet;
}

const SCORE_FUNCTIONS: Record<RecordKind, (set: ExerciseSet) => number> = {
  load: ({ loadKg = 0 }) => loadKg,
  // Epley's estimate of the heaviest single repetition.
  oneRepMax: ({ loadKg = 0, reps }) => (reps === 1 ? loadKg : loadKg * (1 + reps / 30)),
  reps: ({ loadKg = 0, reps }) => (loadKg === 0 ? reps : 0),
};

/** Lists the best of `sets` for each kind of record that applies to them. */
export function listPersonalRecords(sets: readonly ExerciseSet[]): PersonalRecord[] {
  return RECORD_KINDS.flatMap((kind) => {
    const set = maxBy(sets, SCORE_FUNCTIONS[kind]);
    return set && SCORE_FUNCTIONS[kind](set) > 0 ? [{ kind, set }] : [];
  });
}

/** Finds the highest-priority record of `earlierSets` that `sets` break. A first attempt breaks none. */
export function findNewRecord(
  sets: readonly ExerciseSet[],
  earlierSets: readonly ExerciseSet[],
): PersonalRecord | undefined {
  const earlierRecords = listPersonalRecords(earlierSets);
  return listPersonalRecords(sets).find(({ kind, set }) => {
    const earlierRecord = earlierRecords.find((record) => record.kind === kind);
    const getScore = SCORE_FUNCTIONS[kind];
    return (
      earlierRecord !== undefined && getScore(set) / getScore(earlierRecord.set) >= MIN_IMPROVEMENT_RATIO
    );
  });
}

/** The sum of reps × load. */
export function getVolumeKg(sets: readonly ExerciseSet[]): number {
  return sets.reduce((totalKg, { reps, loadKg = 0 }) => totalKg + reps * loadKg, 0);
}
