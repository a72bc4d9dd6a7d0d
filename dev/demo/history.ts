import {
  CONSENT_KINDS,
  CONSENT_TEXT_VERSION,
  DIET_ID,
  getConsentId,
  PROFILE_ID,
} from '@triada/domain/profile/records';
import { buildCreate } from '@triada/domain/sync/changes';
import type { Change } from '@triada/domain/sync/protocol';
import { addDays, getInstant, getLocalDate, listDates } from '@triada/domain/time/calendar';
import { SeededRandom } from '../random';
import type { HistoryDay } from './history-day';
import { buildMealPlanChange } from './meal-plan';
import { buildMealChanges } from './meals';
import type { Persona } from './personas';
import { buildProgrammeChanges } from './programme';
import { buildProgressChanges } from './progress';
import { buildWorkoutChanges } from './workouts';

const DAY_BUILDERS = [buildMealChanges, buildWorkoutChanges, buildProgressChanges, buildProgrammeChanges];

export function buildOnboardingChanges({ profile, diet }: Persona, acceptedAt: string): Change[] {
  const consents = CONSENT_KINDS.map((kind) => ({
    kind,
    textVersion: CONSENT_TEXT_VERSION,
    locale: profile.locale,
    acceptedAt,
  }));
  return [
    ...consents.map((consent) => buildCreate('consent', getConsentId(consent), consent)),
    buildCreate('profile', PROFILE_ID, profile),
    buildCreate('diet', DIET_ID, diet),
  ];
}

/** Builds a persona's records from onboarding through yesterday, leaving today to be done. */
export function buildHistory(persona: Persona): Change[] {
  const { timeZone } = persona.profile;
  const random = new SeededRandom(persona.historyDayCount);
  const today = getLocalDate(new Date(), timeZone);
  const firstDate = addDays(today, -persona.historyDayCount);
  const lastMissedDate = addDays(today, -persona.currentStreak - 1);
  const activeDates = listDates({ from: firstDate, to: addDays(today, -1) }).filter(
    (date) => date > lastMissedDate || (date < lastMissedDate && random.nextBoolean(0.9)),
  );

  const days = activeDates.map((date, dayIndex): HistoryDay => ({
    persona,
    date,
    dayIndex,
    progress: dayIndex / Math.max(activeDates.length - 1, 1),
    random,
    getInstantAt: (time) => getInstant({ date, time }, timeZone).toISOString(),
  }));
  return [
    ...buildOnboardingChanges(persona, `${firstDate}T12:00:00Z`),
    buildMealPlanChange(persona),
    ...days.flatMap((day) => DAY_BUILDERS.flatMap((buildChanges) => buildChanges(day))),
  ];
}
