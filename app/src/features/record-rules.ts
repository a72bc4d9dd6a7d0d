import type { RecordRule } from '../sync/record-rule';
import { markPhysicalDays } from './habits/physical-rule';
import { awardLogMedals } from './medals/medal-rule';
import { mergeDuplicateImports } from './health/duplicates-rule';

// prettier-ignore
export const RECORD_RULES: RecordRule[] = [
  awardLogMedals,
  markPhysicalDays,
  mergeDuplicateImports,
];
