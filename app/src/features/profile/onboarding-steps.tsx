import { DISPLAY_UNITS } from '@triada/domain/profile/units';
import type { ComponentType, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { WeightField } from '../progress/weight-field';
import { AboutFields } from './fields/about-fields';
import { BodyFields } from './fields/body-fields';
import { DietFields } from './fields/diet-fields';
import { MoneyGoalFields } from './fields/money-goal-fields';
import { RoutineFields } from './fields/routine-fields';
import type { OnboardingFormValues } from './profile-form';

interface OnboardingStep {
  section: 'about' | 'body' | 'routine' | 'diet' | 'money';
  Fields: ComponentType;
  /** The fields that must be valid to leave the step. */
  fieldNames: (keyof OnboardingFormValues)[];
}

function BodyFieldsWithWeight(): ReactNode {
  const { control, getValues } = useFormContext<OnboardingFormValues>();
  const unit = DISPLAY_UNITS[getValues('units')].weight;
  return <BodyFields weightField={<WeightField control={control} name="weightKg" unit={unit} />} />;
}

export const ONBOARDING_STEPS: [OnboardingStep, ...OnboardingStep[]] = [
  { section: 'about', Fields: AboutFields, fieldNames: ['name', 'country', 'usState', 'units'] },
  {
    section: 'body',
    Fields: BodyFieldsWithWeight,
    fieldNames: ['sex', 'birthYear', 'heightCm', 'weightKg', 'goal'],
  },
  { section: 'routine', Fields: RoutineFields, fieldNames: ['wakeTime', 'routineText', 'activityLevel'] },
  { section: 'diet', Fields: DietFields, fieldNames: ['diet'] },
  { section: 'money', Fields: MoneyGoalFields, fieldNames: ['moneyGoal'] },
];
