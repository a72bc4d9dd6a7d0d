import type { ProgrammeWeek } from '../lesson';
import { AWARENESS_WEEK } from './01-awareness';

export const MONEY_WEEKS: readonly ProgrammeWeek[] = [AWARENESS_WEEK];
