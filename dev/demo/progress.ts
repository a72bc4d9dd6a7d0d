import { randomUUID } from 'node:crypto';
import { roundToDecimals } from '@triada/domain/input/numbers';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import type { HistoryDay } from './history-day';

export function buildProgressChanges({
  persona,
  date,
  dayIndex,
  progress,
  random,
  getInstantAt,
}: HistoryDay): Change[] {
  if (dayIndex % 3 !== 0) return [];
  const trendKg = persona.startWeightKg + (persona.endWeightKg - persona.startWeightKg) * progress;
  const weightKg = roundToDecimals(trendKg + random.nextInteger(-4, 4) / 10, 1);
  return [buildCreate('bodyEntry', randomUUID(), { date, measuredAt: getInstantAt('07:00'), weightKg })];
}
