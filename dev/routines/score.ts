import { parseArgs } from 'node:util';
import { sumBy } from 'es-toolkit';
import type { PlanOutput } from '../try/commands/plan';
import { BUNDLED_ROUTINES_URL, readLabelledRoutines, scoreRoutine } from './score-routines';

const TARGETS = { minFoundFraction: 0.9, minWakeFraction: 0.95, maxKcalError: 0.05 };

function formatPlan({ targetKcal, days }: PlanOutput): string {
  return days
    .flatMap(({ totalKcal, meals }) => [
      `  ${totalKcal} of ${targetKcal} kcal`,
      ...meals.map(
        ({ time, items }) =>
          `    ${time} ${items.map(({ food, qty, unit }) => `${food} (${qty} ${unit})`).join(', ')}`,
      ),
    ])
    .join('\n');
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { print: { type: 'boolean' } },
});
const routines = readLabelledRoutines(positionals[0] ?? BUNDLED_ROUTINES_URL);
const scores = routines.map((routine, index) => {
  const score = scoreRoutine(routine, index);
  if (values.print) console.log(`${routine.id}: ${routine.text}\n${formatPlan(score.plan)}`);
  if (!score.isWakeTimeRight)
    console.log(`${routine.id}: wake time ${score.plan.wakeTime}, expected ${routine.wake ?? ''}`);
  if (score.missingFoods.length > 0) console.log(`${routine.id}: missing ${score.missingFoods.join(', ')}`);
  if (score.forbiddenFoods.length > 0)
    console.log(`${routine.id}: FORBIDDEN ${score.forbiddenFoods.join(', ')}`);
  return score;
});

const namedCount = sumBy(routines, ({ eats }) => eats.length);
const foundCount = namedCount - sumBy(scores, ({ missingFoods }) => missingFoods.length);
const forbiddenCount = sumBy(scores, ({ forbiddenFoods }) => forbiddenFoods.length);
const rightWakeCount = scores.filter(({ isWakeTimeRight }) => isWakeTimeRight).length;
const maxKcalError = Math.max(...scores.map((score) => score.maxKcalError));

console.log(`Forbidden foods: ${forbiddenCount}
Named foods in the week: ${foundCount} of ${namedCount}
Right wake times: ${rightWakeCount} of ${routines.length}
Largest difference between a day and its target: ${(maxKcalError * 100).toFixed(1)}%`);

const areTargetsMet =
  forbiddenCount === 0 &&
  foundCount >= namedCount * TARGETS.minFoundFraction &&
  rightWakeCount >= routines.length * TARGETS.minWakeFraction &&
  maxKcalError <= TARGETS.maxKcalError;
process.exitCode = areTargetsMet ? 0 : 1;
