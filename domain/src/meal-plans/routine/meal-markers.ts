import { getMinutesUntil, MINUTES_PER_HOUR } from '../day-minutes';
import { MAIN_MEAL_NAMES, type MealName } from '../plan-shape';
import { HALF_DAY_MINUTES, type ClockTime } from './clock-times';
import { isKind, type Cue } from './cues';
import type { MealMarker } from './words/meal-words';

/** A place in the text that says when foods are eaten, by a meal's name, a time or both. */
export interface Marker {
  position: MealMarker['position'];
  meal?: MealName;
  clockTime?: ClockTime;
}

/** Hours after waking. A time without a meal's name belongs to the first meal whose usual range has it. */
const MEAL_HOURS = {
  breakfast: { min: 0, usualMax: 4, max: 7 },
  lunch: { min: 2, usualMax: 10, max: 12 },
  dinner: { min: 4, usualMax: 19, max: 19 },
};

/** Returns the meal at `clockTime` and its minutes from midnight, or undefined if `meal` can't be at that time. */
export function resolveMealTime(
  clockTime: ClockTime,
  wakeMinutes: number,
  meal: MealName | undefined,
): { meal: MealName; minutes: number } | undefined {
  const readings = clockTime.isAmbiguous
    ? [clockTime.minutes, clockTime.minutes + HALF_DAY_MINUTES]
    : [clockTime.minutes];
  const offsets = readings
    .map((minutes) => getMinutesUntil(wakeMinutes, minutes))
    .sort((first, second) => first - second);
  if (meal === 'dinner') offsets.reverse();

  for (const offset of offsets) {
    const hours = offset / MINUTES_PER_HOUR;
    const match = MAIN_MEAL_NAMES.find((name) => {
      const { min, usualMax, max } = MEAL_HOURS[name];
      return meal === undefined ? hours < usualMax : name === meal && hours >= min && hours <= max;
    });
    if (match) return { meal: match, minutes: wakeMinutes + offset };
  }
  return undefined;
}

/** In "desayuno avena, como pollo", the verb "como" names the comida. */
function markMiddayVerb(cues: readonly Cue[]): Cue[] {
  let lastMeal: MealName | undefined;
  return cues.map((cue, index) => {
    if (cue.kind === 'meal') lastMeal = cue.meals.at(-1);
    const isMiddayVerb =
      cue.text === 'como' &&
      lastMeal === 'breakfast' &&
      !isKind(cues[index - 1], 'negator', 'meal', 'wake', 'sleep', 'activity') &&
      isKind(cues[index + 1], 'food', 'time');
    if (!isMiddayVerb) return cue;
    lastMeal = 'lunch';
    return { ...cue, kind: 'meal', position: 'verb', meals: ['lunch'] };
  });
}

/** Returns the markers by the index of their cue. A time beside a meal's name is part of that marker. */
export function findMarkers(originalCues: readonly Cue[]): Map<number, Marker> {
  const cues = markMiddayVerb(originalCues);
  const claimedMeals = cues.flatMap((cue) =>
    cue.kind === 'meal' && cue.meals.length === 1 ? cue.meals : [],
  );
  const markers = new Map<number, Marker>();
  for (const [index, cue] of cues.entries()) {
    if (cue.kind !== 'meal') continue;
    const meal = cue.meals.find((name) => !claimedMeals.includes(name)) ?? cue.meals.at(-1);
    markers.set(index, { position: cue.position, meal });
  }

  for (const [index, cue] of cues.entries()) {
    if (cue.kind !== 'time' || !cue.clockTime.isExplicit) continue;
    const previousIndex = isKind(cues[index - 1], 'eating', 'contrast') ? index - 2 : index - 1;
    const isOtherEvent = isKind(
      cues[previousIndex],
      'wake',
      'alarm',
      'sleep',
      'activity',
      'word',
      'workdays',
    );
    const isWakeTime =
      isKind(cues[index + 1], 'wake') ||
      (isKind(cues[index - 2], 'wake') && markers.get(index - 1)?.position !== 'verb');
    if (isOtherEvent || isWakeTime) continue;

    const namedMarker = [markers.get(previousIndex), markers.get(index + 1)].find(
      (marker) => marker && !marker.clockTime,
    );
    if (namedMarker) namedMarker.clockTime = cue.clockTime;
    else
      markers.set(index, {
        position: /^(at|around) /.test(cue.text) ? 'after' : 'before',
        clockTime: cue.clockTime,
      });
  }
  return markers;
}

/** Finds "no desayuno", "skip lunch" and "sin cenar". Returns the meals by the index of their marker. */
export function findSkippedMeals(
  cues: readonly Cue[],
  markers: ReadonlyMap<number, Marker>,
): Map<number, MealName> {
  const skippedMeals = new Map<number, MealName>();
  for (const [index, { meal, position }] of markers) {
    const negationIndex = isKind(cues[index - 1], 'eating') ? index - 2 : index - 1;
    const negation = cues[negationIndex];
    const isNegated =
      isKind(negation, 'negator', 'without') || /^(skip|me salto|me brinco)/.test(negation?.text ?? '');
    const hasObject = position === 'verb' && isKind(cues[index + 1], 'food');
    if (meal && isNegated && !hasObject && !isKind(cues[negationIndex - 1], 'occasional'))
      skippedMeals.set(index, meal);
  }
  return skippedMeals;
}
