import type { ProgrammeWeek } from '../lesson';
import { FOCUS_WEEK } from './01-focus';

export const MIND_WEEKS: readonly ProgrammeWeek[] = [FOCUS_WEEK];
