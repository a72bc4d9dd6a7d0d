import { roundToDecimals } from '@triada/domain/input/numbers';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import type { HistoryDay } from './history-day';

const WEIGHT_INTERVAL_DAYS = 3;
const CIRCUMFERENCE_INTERVAL_DAYS = 12;

export function buildProgressChanges(day: HistoryDay): Change[] {
  const { persona, date, dayIndex, progress, random, getInstantAt } = day;
  if (dayIndex % WEIGHT_INTERVAL_DAYS !== 0) return [];

  const trendKg = persona.startWeightKg + (persona.endWeightKg - persona.startWeightKg) * progress;
  const weightKg = roundToDecimals(trendKg + random.nextInteger(-4, 4) / 10, 1);
  const circumferences = dayIndex % CIRCUMFERENCE_INTERVAL_DAYS === 0 && {
    waistCm: roundToDecimals(10 + weightKg, 1),
    hipCm: roundToDecimals(62 + weightKg * 0.5, 1),
    chestCm: roundToDecimals(60 + weightKg * 0.5, 1),
    armCm: roundToDecimals(13 + weightKg * 0.25, 1),
  };
  return [
    buildCreate('bodyEntry', random.nextUuid(), {
      date,
      measuredAt: getInstantAt('07:00'),
      weightKg,
      ...circumferences,
    }),
  ];
}
