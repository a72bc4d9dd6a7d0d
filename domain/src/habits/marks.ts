import { buildPatch } from '../sync/changes';
import type { Change } from '../sync/protocol';
import type { HabitModule } from './records';

/** Builds the change that marks `module` as finished on `date`. It has no effect if the mark exists. */
export function buildMark(module: HabitModule, { date, instant }: { date: string; instant: string }): Change {
  return buildPatch('dayMarks', date, { date, [module]: instant });
}
