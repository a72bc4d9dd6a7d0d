import { uniq } from 'es-toolkit/array';
import type { Profile } from '../../profile/records';
import { formatDayMinutes, parseDayMinutes } from '../day-minutes';
import type { MealName } from '../plan-shape';
import { normalizeRoutine, scanCues, type Cue } from './cues';
import { addFoodCues } from './food-cues';
import { findMarkers, findSkippedMeals } from './meal-markers';
import { assignStances } from './assign-stances';
import { collectRestrictions, type StatedRestrictions } from './stated-restrictions';
import { removeOtherPeople } from './subjects';
import { readMealHabits, type MealHabits } from './usual-meals';
import { findWakeMinutes, hasNightShift } from './wake-time';

export interface Routine extends MealHabits {
  /** From the text, or else the profile's. */
  wakeTime: string;
  isNightShift: boolean;
  skippedMeals: MealName[];
}

function listCues(text: string, locale: Profile['locale']): Cue[] {
  // An empty text needs no food index.
  return text === '' ? [] : removeOtherPeople(text, addFoodCues(text, scanCues(text), locale));
}

/** Reads when and what the user eats. */
export function readRoutine(profile: Pick<Profile, 'routineText' | 'locale' | 'wakeTime'>): Routine {
  const text = normalizeRoutine(profile.routineText);
  const cues = listCues(text, profile.locale);
  const isNightShift = hasNightShift(cues);
  const wakeMinutes = findWakeMinutes(cues, isNightShift) ?? parseDayMinutes(profile.wakeTime);
  const markers = findMarkers(cues);
  const skipMarkers = findSkippedMeals(cues, markers);
  for (const index of skipMarkers.keys()) markers.delete(index);

  return {
    wakeTime: formatDayMinutes(wakeMinutes),
    isNightShift,
    skippedMeals: uniq([...skipMarkers.values()]),
    ...readMealHabits(cues, assignStances(text, cues), markers, wakeMinutes),
  };
}

/** Reads what the user doesn't eat. */
export function readRestrictions(profile: Pick<Profile, 'routineText' | 'locale'>): StatedRestrictions {
  const text = normalizeRoutine(profile.routineText);
  const cues = listCues(text, profile.locale);
  return collectRestrictions(text, cues, assignStances(text, cues), profile.locale);
}
