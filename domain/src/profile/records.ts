import { z } from 'zod';
import { localeSchema } from '../i18n/locale';
import { createTextSchema } from '../input/text';
import { defineRecord } from '../sync/record-definition';
import { instantSchema, timeSchema, timeZoneSchema } from '../time/calendar';
import { countrySchema, usStateSchema } from './country';
import { unitSystemSchema } from './units';

export const PROFILE_ID = 'profile';
export const DIET_ID = 'diet';

export const MAX_NAME_LENGTH = 60;
export const MAX_ROUTINE_LENGTH = 1000;
export const MAX_MONEY_GOAL_LENGTH = 200;
export const HEIGHT_LIMITS_CM = { min: 100, max: 250 };
export const MIN_BIRTH_YEAR = 1900;
export const MIN_AGE_YEARS = 18;

export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);

export const profileSchema = z.strictObject({
  name: nameSchema,
  locale: localeSchema,
  country: countrySchema,
  usState: usStateSchema.optional(),
  timeZone: timeZoneSchema,
  units: unitSystemSchema,
  sex: z.enum(['female', 'male']),
  birthYear: z.int().min(MIN_BIRTH_YEAR),
  heightCm: z.number().min(HEIGHT_LIMITS_CM.min).max(HEIGHT_LIMITS_CM.max),
  goal: z.enum(['lose', 'maintain', 'gain']),
  activityLevel: z.literal([1, 2, 3, 4]),
  wakeTime: timeSchema,
  routineText: createTextSchema(0, MAX_ROUTINE_LENGTH),
  moneyGoal: createTextSchema(0, MAX_MONEY_GOAL_LENGTH),
});
export type Profile = z.infer<typeof profileSchema>;

export function getMaxBirthYear(now: Date): number {
  return now.getUTCFullYear() - MIN_AGE_YEARS;
}

export const profileRecord = defineRecord({
  schema: profileSchema,
  getId: () => PROFILE_ID,
  isAllowed: (profile, now) => profile.birthYear <= getMaxBirthYear(now),
});

// prettier-ignore
export const ALLERGIES = ['milk', 'egg', 'fish', 'shellfish', 'peanut', 'treeNut', 'wheat', 'soy', 'sesame'] as const;
export const INTOLERANCES = ['lactose', 'gluten'] as const;
export const DIET_STYLES = ['vegetarian', 'vegan', 'pescatarian', 'noPork', 'noRedMeat'] as const;
export const MATERNAL_STATES = ['pregnant', 'breastfeeding'] as const;

const DIET_FLAGS = [...ALLERGIES, ...INTOLERANCES, ...DIET_STYLES, ...MATERNAL_STATES] as const;
export type DietFlag = (typeof DIET_FLAGS)[number];

const dietShape = Object.fromEntries(DIET_FLAGS.map((flag) => [flag, z.boolean()]));

/** One field per flag, so that flags set on different devices merge. */
export const dietSchema = z.strictObject(dietShape as Record<DietFlag, z.ZodBoolean>).partial();
export type Diet = z.infer<typeof dietSchema>;

export const dietRecord = defineRecord({ schema: dietSchema, getId: () => DIET_ID });

export const CONSENT_KINDS = ['adult', 'healthData', 'disclaimer'] as const;

/** Increment when the wording of a consent changes, in either language. */
export const CONSENT_TEXT_VERSION = 1;

const consentSchema = z.strictObject({
  kind: z.enum(CONSENT_KINDS),
  textVersion: z.int().min(1),
  locale: localeSchema,
  acceptedAt: instantSchema,
});

export function getConsentId({ kind, textVersion }: z.infer<typeof consentSchema>): string {
  return `${kind}:${textVersion}`;
}

export const consentRecord = defineRecord({ schema: consentSchema, getId: getConsentId, isWriteOnce: true });
