import { randomUUID } from 'node:crypto';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import type { HistoryDay } from './history-day';

export function buildWorkoutChanges({ date, random, getInstantAt }: HistoryDay): Change[] {
  if (random.nextBoolean(0.4)) return [];
  return [
    buildCreate('workout', randomUUID(), {
      date,
      loggedOn: date,
      startedAt: getInstantAt('18:00'),
      activity: random.pickItem(['walking', 'walking', 'dance', 'cycling'] as const),
      minutes: random.nextInteger(4, 10) * 5,
    }),
  ];
}
