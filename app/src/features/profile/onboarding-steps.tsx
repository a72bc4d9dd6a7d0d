import { DISPLAY_UNITS } from '@triada/domain/profile/units';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Ruler from 'lucide-react-native/icons/ruler';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UserRound from 'lucide-react-native/icons/user-round';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import type { ComponentType, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { IconSource } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import { WeightField } from '../progress/weight-field';
import { AboutFields } from './fields/about-fields';
import { BodyFields } from './fields/body-fields';
import { DietFields } from './fields/diet-fields';
import { MoneyGoalFields } from './fields/money-goal-fields';
import { RoutineFields } from './fields/routine-fields';
import type { OnboardingFormValues } from './profile-form';

interface OnboardingStep {
  section: 'about' | 'body' | 'routine' | 'diet' | 'money';
  icon: IconSource;
  tone: Tone;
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
  {
    section: 'about',
    icon: UserRound,
    tone: 'mind',
    Fields: AboutFields,
    fieldNames: ['name', 'country', 'usState', 'units'],
  },
  {
    section: 'body',
    icon: Ruler,
    tone: 'body',
    Fields: BodyFieldsWithWeight,
    fieldNames: ['sex', 'birthYear', 'heightCm', 'weightKg', 'goal'],
  },
  {
    section: 'routine',
    icon: Sunrise,
    tone: 'streak',
    Fields: RoutineFields,
    fieldNames: ['wakeTime', 'routineText', 'activityLevel'],
  },
  { section: 'diet', icon: WheatOff, tone: 'body', Fields: DietFields, fieldNames: ['diet'] },
  { section: 'money', icon: PiggyBank, tone: 'money', Fields: MoneyGoalFields, fieldNames: ['moneyGoal'] },
];
