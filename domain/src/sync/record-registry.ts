import type { z } from 'zod';
import {
  alertStateRecord,
  businessSettingsRecord,
  customerRecord,
  paymentRecord,
  productRecord,
  saleRecord,
} from '../business/records';
import { dayMarksRecord } from '../habits/records';
import { mealPlanRecord } from '../meal-plans/records';
import { customFoodRecord, mealLogRecord } from '../meals/records';
import { medalAwardRecord } from '../medals/records';
import { consentRecord, dietRecord, profileRecord } from '../profile/records';
import {
  actionNoteRecord,
  journalEntryRecord,
  moneyEntryRecord,
  savingsTargetRecord,
} from '../programme/records';
import { bodyEntryRecord } from '../progress/records';
import { reminderSettingsRecord } from '../reminders/records';
import { customExerciseRecord, workoutRecord } from '../workouts/records';
import type { RecordDefinition } from './record-definition';

/** Every type of private record. The keys are stored, so they are never renamed. */
export const RECORD_REGISTRY = {
  actionNote: actionNoteRecord,
  alertState: alertStateRecord,
  bodyEntry: bodyEntryRecord,
  businessSettings: businessSettingsRecord,
  consent: consentRecord,
  customer: customerRecord,
  customExercise: customExerciseRecord,
  customFood: customFoodRecord,
  dayMarks: dayMarksRecord,
  diet: dietRecord,
  journalEntry: journalEntryRecord,
  mealLog: mealLogRecord,
  medalAward: medalAwardRecord,
  mealPlan: mealPlanRecord,
  moneyEntry: moneyEntryRecord,
  payment: paymentRecord,
  product: productRecord,
  profile: profileRecord,
  reminderSettings: reminderSettingsRecord,
  sale: saleRecord,
  savingsTarget: savingsTargetRecord,
  workout: workoutRecord,
};

export type RecordType = keyof typeof RECORD_REGISTRY;

export type RecordData<Type extends RecordType> = z.infer<(typeof RECORD_REGISTRY)[Type]['schema']>;

/** A record's fields together with its id. */
export type RecordOf<Type extends RecordType> = RecordData<Type> & { id: string };

const definitionsByType = new Map<string, RecordDefinition<unknown>>(Object.entries(RECORD_REGISTRY));

/** Returns undefined for a type that only a newer release defines. */
export function findRecordDefinition(type: string): RecordDefinition<unknown> | undefined {
  return definitionsByType.get(type);
}
