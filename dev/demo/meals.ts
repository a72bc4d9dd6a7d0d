import { randomUUID } from 'node:crypto';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import type { HistoryDay } from './history-day';

// USDA Standard Reference 28: 100 g of 01123, and 158 g of 20045.
const MEALS = [
  { time: '07:30', items: [{ name: { es: '2 huevos', en: '2 eggs' }, kcal: 143 }] },
  { time: '14:00', items: [{ name: { es: '1 taza de arroz', en: '1 cup of rice' }, kcal: 205 }] },
];

export function buildMealChanges({ date }: HistoryDay): Change[] {
  return MEALS.map((meal) =>
    buildCreate('mealLog', randomUUID(), { ...meal, date, loggedOn: date, source: 'manual' }),
  );
}
