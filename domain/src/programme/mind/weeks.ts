import type { ProgrammeWeek } from '../lesson';
import { FOCUS_WEEK } from './01-focus';
import { HABITS_WEEK } from './02-habits';
import { SLEEP_WEEK } from './03-sleep';
import { STRESS_WEEK } from './04-stress';
import { SELF_TALK_WEEK } from './05-self-talk';
import { EATING_WEEK } from './06-eating';
import { SETBACKS_WEEK } from './07-setbacks';
import { BELIEFS_WEEK } from './08-beliefs';
import { EMOTIONS_WEEK } from './09-emotions';
import { BOUNDARIES_WEEK } from './10-boundaries';
import { ACTION_WEEK } from './11-action';
import { SUPPORT_WEEK } from './12-support';
import { VALUES_WEEK } from './13-values';

export const MIND_WEEKS: readonly ProgrammeWeek[] = [
  FOCUS_WEEK,
  HABITS_WEEK,
  SLEEP_WEEK,
  STRESS_WEEK,
  SELF_TALK_WEEK,
  EATING_WEEK,
  SETBACKS_WEEK,
  BELIEFS_WEEK,
  EMOTIONS_WEEK,
  BOUNDARIES_WEEK,
  ACTION_WEEK,
  SUPPORT_WEEK,
  VALUES_WEEK,
];
