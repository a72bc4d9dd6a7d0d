import { readFileSync } from 'node:fs';
import { localeSchema } from '@triada/domain/i18n/locale';
import { foldText } from '@triada/domain/input/fold-text';
import { escapeRegExp, uniq } from 'es-toolkit';
import { z } from 'zod';
import { processRow, type PlanOutput } from '../try/commands/plan';

/** Model-written and model-labelled. */
export const BUNDLED_ROUTINES_URL = new URL('routines.jsonl', import.meta.url);

const labelledRoutineSchema = z.object({
  id: z.string(),
  locale: localeSchema,
  text: z.string(),
  wake: z.string().nullish(),
  /** For each food that the user eats, the stems of which one must start a word of a planned food's name. */
  eats: z.array(z.array(z.string())),
  /** Whole words that no planned food's name may have. */
  never: z.array(z.string()),
});
export type LabelledRoutine = z.infer<typeof labelledRoutineSchema>;

/** Routines take these in turn. Their targets run from the floor to about 3,400 kcal. */
const BODIES = [
  { sex: 'female', birthYear: 1975, heightCm: 158, weightKg: 74, goal: 'lose', activityLevel: 2 },
  { sex: 'male', birthYear: 1990, heightCm: 178, weightKg: 88, goal: 'lose', activityLevel: 2 },
  { sex: 'female', birthYear: 1958, heightCm: 150, weightKg: 58, goal: 'lose', activityLevel: 1 },
  { sex: 'female', birthYear: 1996, heightCm: 165, weightKg: 62, goal: 'maintain', activityLevel: 3 },
  { sex: 'male', birthYear: 2002, heightCm: 182, weightKg: 76, goal: 'gain', activityLevel: 4 },
];

export interface RoutineScore {
  plan: PlanOutput;
  isWakeTimeRight: boolean;
  missingFoods: string[];
  forbiddenFoods: string[];
  /** The largest difference between a day and the target, as a fraction of the target. */
  maxKcalError: number;
}

export function readLabelledRoutines(path: string | URL): LabelledRoutine[] {
  const lines = readFileSync(path, 'utf8')
    .split('\n')
    .map((line) => line.trim());
  return lines.filter((line) => line !== '').map((line) => labelledRoutineSchema.parse(JSON.parse(line)));
}

export function planRoutine(
  { locale, text }: Pick<LabelledRoutine, 'locale' | 'text'>,
  index: number,
): PlanOutput {
  return processRow({
    ...BODIES[index % BODIES.length],
    locale,
    country: locale === 'es' ? 'MX' : 'US',
    routineText: text,
  });
}

export function scoreRoutine(routine: LabelledRoutine, index: number): RoutineScore {
  const plan = planRoutine(routine, index);
  const names = uniq(
    plan.days.flatMap((day) => day.meals).flatMap((meal) => meal.items.map((item) => foldText(item.food))),
  );
  const findNames = (word: string, ending: string): string[] =>
    names.filter((name) => new RegExp(`\\b${escapeRegExp(foldText(word))}${ending}`).test(name));

  return {
    plan,
    isWakeTimeRight: (routine.wake ?? plan.wakeTime) === plan.wakeTime,
    missingFoods: routine.eats
      .filter((stems) => stems.every((stem) => findNames(stem, '').length === 0))
      .map((stems) => stems.join('/')),
    forbiddenFoods: uniq(routine.never.flatMap((word) => findNames(word, '\\b'))),
    maxKcalError: Math.max(...plan.days.map((day) => Math.abs(day.totalKcal / plan.targetKcal - 1))),
  };
}
