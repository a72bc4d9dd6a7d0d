import type { Localized } from '@triada/domain/i18n/locale';
import { WEEKDAYS, type MealName } from '@triada/domain/meal-plans/plan-shape';
import { sumDayKcal } from '@triada/domain/meal-plans/records';
import { readRoutine } from '@triada/domain/meal-plans/routine/read-routine';
import { dietSchema, profileSchema } from '@triada/domain/profile/records';
import { weightKgSchema } from '@triada/domain/progress/records';
import { timeSchema } from '@triada/domain/time/calendar';
import { z } from 'zod';
import { createLocalPlan } from '../../ai/planner/create-local-plan';
import { formatOutputItem, type OutputItem } from '../command';

const MEAL_LABELS: Record<MealName, Localized> = {
  breakfast: { es: 'Desayuno', en: 'Breakfast' },
  lunch: { es: 'Comida', en: 'Lunch' },
  dinner: { es: 'Cena', en: 'Dinner' },
  snack: { es: 'Colación', en: 'Snack' },
};

const rowSchema = z.object({
  ...profileSchema.omit({ name: true, timeZone: true, units: true, moneyGoal: true }).shape,
  weightKg: weightKgSchema,
  wakeTime: timeSchema.default('07:00'),
  diet: dietSchema.default({}),
});

export interface PlanOutput {
  targetKcal: number;
  wakeTime: string;
  days: { totalKcal: number; meals: { time: string; name: string; items: OutputItem[] }[] }[];
}

export function processRow(row: unknown): PlanOutput {
  const inputs = { ...rowSchema.parse(row), currentYear: new Date().getUTCFullYear() };
  const { plan, rules } = createLocalPlan(inputs);
  return {
    targetKcal: rules.target.kcal,
    wakeTime: readRoutine(inputs).wakeTime,
    days: WEEKDAYS.map((weekday) => ({
      totalKcal: sumDayKcal(plan[weekday]),
      meals: plan[weekday].map(({ time, name, items }) => ({
        time,
        name: MEAL_LABELS[name][inputs.locale],
        items: items.map((item) => formatOutputItem(item, inputs.locale)),
      })),
    })),
  };
}
