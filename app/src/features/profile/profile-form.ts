import { dietSchema, getMaxBirthYear, profileSchema } from '@triada/domain/profile/records';
import { weightKgSchema } from '@triada/domain/progress/records';
import type { z } from 'zod';

const profileFieldsSchema = profileSchema.omit({ locale: true, timeZone: true }).extend({
  birthYear: profileSchema.shape.birthYear.refine((year) => year <= getMaxBirthYear(new Date())),
  diet: dietSchema,
});

function hasRequiredState({ country, usState }: z.infer<typeof profileFieldsSchema>): boolean {
  return country !== 'US' || usState !== undefined;
}

// `when` runs the check while other fields are invalid, as those of later onboarding steps are.
const STATE_CHECK_OPTIONS = { path: ['usState'], when: (): boolean => true };

export const profileFormSchema = profileFieldsSchema.refine(hasRequiredState, STATE_CHECK_OPTIONS);
export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export const onboardingFormSchema = profileFieldsSchema
  .extend({ weightKg: weightKgSchema })
  .refine(hasRequiredState, STATE_CHECK_OPTIONS);
export type OnboardingFormValues = z.infer<typeof onboardingFormSchema>;
