import { uniq } from 'es-toolkit/array';
import type { Diet, Profile } from '../../profile/records';
import { formatDayMinutes, parseDayMinutes } from '../day-minutes';
import type { MealName } from '../plan-shape';
import { isKind, normalizeRoutine, scanCues } from './cues';
import { addFoodCues } from './food-cues';
import { findMarkers, findSkippedMeals } from './meal-markers';
import { assignStances, NEGATIVE_KINDS } from './stances';
import { collectRestrictions, readDietFlags, type StatedRestrictions } from './stated-restrictions';
import { removeOtherPeople } from './subjects';
import { readMealHabits, type MealHabits } from './usual-meals';
import { findWakeMinutes, hasNightShift } from './wake-time';

export interface Routine extends MealHabits {
  /** From the text, or else the profile's. */
  wakeTime: string;
  isNightShift: boolean;
  skippedMeals: MealName[];
}

/** Reads when and what the user eats. */
export function readRoutine(profile: Pick<Profile, 'routineText' | 'locale' | 'wakeTime'>): Routine {
  const text = normalizeRoutine(profile.routineText);
  const cues = removeOtherPeople(text, addFoodCues(text, scanCues(text), profile.locale));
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

/** Reads what the user doesn't eat. A text that negates nothing is read without indexing the food table. */
export function readRestrictions({
  routineText,
  locale,
}: Pick<Profile, 'routineText' | 'locale'>): StatedRestrictions {
  const text = normalizeRoutine(routineText);
  const wordCues = scanCues(text);
  const needsFoods = wordCues.some((cue) => isKind(cue, ...NEGATIVE_KINDS));
  const cues = removeOtherPeople(text, needsFoods ? addFoodCues(text, wordCues, locale) : wordCues);
  return collectRestrictions(cues, assignStances(text, cues), locale);
}

/** Returns `diet` with pregnancy and breastfeeding set if `routineText` states them. Needs no food table. */
export function addStatedMaternalFlags(diet: Diet, routineText: string): Diet {
  const text = normalizeRoutine(routineText);
  const { pregnant, breastfeeding } = readDietFlags(removeOtherPeople(text, scanCues(text)));
  return { ...diet, ...(pregnant && { pregnant }), ...(breastfeeding && { breastfeeding }) };
}
