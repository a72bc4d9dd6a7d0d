import type { ProgrammeWeek } from '../lesson';
import { AWARENESS_WEEK } from './01-awareness';
import { PLANNING_WEEK } from './02-planning';
import { SAVING_WEEK } from './03-saving';
import { EMERGENCIES_WEEK } from './04-emergencies';
import { SHOPPING_WEEK } from './05-shopping';
import { DEBT_WEEK } from './06-debt';
import { CREDIT_WEEK } from './07-credit';
import { BANKING_WEEK } from './08-banking';
import { SCAMS_WEEK } from './09-scams';
import { INCOME_WEEK } from './10-income';
import { FAMILY_WEEK } from './11-family';
import { FUTURE_WEEK } from './12-future';
import { ROUTINE_WEEK } from './13-routine';

export const MONEY_WEEKS: readonly ProgrammeWeek[] = [
  AWARENESS_WEEK,
  PLANNING_WEEK,
  SAVING_WEEK,
  EMERGENCIES_WEEK,
  SHOPPING_WEEK,
  DEBT_WEEK,
  CREDIT_WEEK,
  BANKING_WEEK,
  SCAMS_WEEK,
  INCOME_WEEK,
  FAMILY_WEEK,
  FUTURE_WEEK,
  ROUTINE_WEEK,
];
