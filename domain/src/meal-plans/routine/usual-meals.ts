import { dropWhile, takeRightWhile, takeWhile, uniq } from 'es-toolkit/array';
import type { Food, FoodGroup } from '../../foods/food';
import { formatDayMinutes } from '../day-minutes';
import type { MealName } from '../plan-shape';
import { getCuesBefore, getCuesFrom } from './cue-ranges';
import { isFoodCue, isKind, type Cue } from './cues';
import { resolveMealTime, type Marker } from './meal-markers';
import type { Stances } from './stance';

/** Foods that the user eats together. */
export interface UsualMeal {
  /** Undefined if the text doesn't say. */
  name?: MealName;
  foods: Food[];
  /** Set for "a veces" or "los domingos". `dayIndex` counts from Monday. */
  occasion?: { dayIndex?: number };
}

interface EatenFood {
  food: Food;
  cueIndex: number;
  marker?: Marker;
}

/** Part of a name, such as "bar" or "vida", is more often an ordinary word than one of these. */
const EXACT_ONLY_GROUPS: readonly FoodGroup[] = ['dessert', 'condiment', 'ingredient', 'alcohol', 'fat'];

function getEatenFood(cue: Cue, stances: Stances): Food | undefined {
  if (!isFoodCue(cue) || !cue.mention || (stances.get(cue) ?? 'allows') !== 'allows') return undefined;
  const { food, isApproximate } = cue.mention;
  return isApproximate && (food.rank > 2 || EXACT_ONLY_GROUPS.includes(food.group)) ? undefined : food;
}

/** Returns the foods that the marker at `index` follows, or none if it introduces the next foods instead. */
function findMarkedFoods(
  cues: readonly Cue[],
  index: number,
  marker: Marker,
  sentence: readonly EatenFood[],
): EatenFood[] {
  const last = sentence.at(-1);
  if (!last || marker.position === 'verb') return [];
  if (
    !cues.slice(last.cueIndex + 1, index).every((cue) => isKind(cue, 'word', 'without', 'food', 'activity'))
  )
    return [];

  const nextCue = getCuesFrom(cues, index + 1).find(
    (cue) => !isKind(cue, 'eating', 'word', 'time', 'contrast'),
  );
  if (isFoodCue(nextCue) && (marker.position === 'before' || last.marker)) return [];

  const clauseStart =
    index -
    takeRightWhile(getCuesBefore(cues, index), (cue) => !isKind(cue, 'comma', 'sequence', 'meal')).length;
  // Earlier clauses belong to it in "chicken, rice and beans for dinner", but not in "oatmeal, a salad for lunch".
  const suitsMeal = (food: Food): boolean =>
    marker.meal === 'breakfast' || food.meals.includes(marker.meal === 'snack' ? 'snack' : 'lunch');
  const entries = takeRightWhile(
    sentence,
    (entry) => entry.cueIndex >= clauseStart || (!entry.marker && suitsMeal(entry.food)),
  );
  return dropWhile(
    entries,
    ({ cueIndex }) => cueIndex < clauseStart && isKind(cues[cueIndex - 1], 'with', 'and'),
  );
}

function assignMarkers(
  cues: readonly Cue[],
  stances: Stances,
  markers: ReadonlyMap<number, Marker>,
): EatenFood[] {
  const eatenFoods: EatenFood[] = [];
  let sentence: EatenFood[] = [];
  let leadingMarker: Marker | undefined;

  for (const [cueIndex, cue] of cues.entries()) {
    const food = getEatenFood(cue, stances);
    const marker = markers.get(cueIndex);
    if (food) {
      const entry = { food, cueIndex, marker: leadingMarker };
      eatenFoods.push(entry);
      sentence.push(entry);
    } else if (marker) {
      const markedFoods = findMarkedFoods(cues, cueIndex, marker, sentence);
      // "Ceno pan a las 9"
      if (markedFoods.length === sentence.length && markedFoods.length > 0)
        marker.meal ??= leadingMarker?.meal;
      for (const entry of markedFoods) entry.marker = marker;
      leadingMarker = markedFoods.length === 0 ? marker : undefined;
      sentence = [];
    } else if (isKind(cue, 'wake', 'sleep') || (cue.kind === 'sentenceEnd' && sentence.length > 0)) {
      leadingMarker = undefined;
      sentence = [];
    }
  }
  return eatenFoods;
}

function findOccasion(cues: readonly Cue[], index: number): UsualMeal['occasion'] {
  const isInPhrase = (cue: Cue): boolean => isKind(cue, 'food', 'with', 'word', 'eating', 'meal', 'time');
  const before =
    cues[
      index -
        1 -
        takeRightWhile(getCuesBefore(cues, index), (cue) => isInPhrase(cue) || isKind(cue, 'and', 'or'))
          .length
    ];
  if (before?.kind === 'occasional') return before;

  const afterIndex = index + takeWhile(getCuesFrom(cues, index), isInPhrase).length;
  const after = cues[afterIndex];
  const introducesFood = takeWhile(getCuesFrom(cues, afterIndex + 1), isInPhrase).some(isFoodCue);
  return after?.kind === 'occasional' && !introducesFood ? after : undefined;
}

export interface MealHabits {
  usualMeals: UsualMeal[];
  /** `HH:mm`, for the meals whose time the text states. */
  mealTimes: Partial<Record<MealName, string>>;
}

/** Names the markers that have only a time, and returns the time of each meal. */
function resolveMarkers(markers: readonly Marker[], wakeMinutes: number): MealHabits['mealTimes'] {
  const mealTimes: MealHabits['mealTimes'] = {};
  const namedMeals = new Set(markers.map(({ meal }) => meal));
  let isPastLunch = false;
  for (const [index, marker] of markers.entries()) {
    if (markers[index - 1]?.meal === 'lunch') isPastLunch = true;
    if (!marker.clockTime) continue;
    const resolved = resolveMealTime(
      marker.clockTime,
      wakeMinutes,
      marker.meal ?? (isPastLunch && marker === markers.at(-1) ? 'dinner' : undefined),
    );
    if (!resolved) continue;
    marker.meal ??= namedMeals.has(resolved.meal) ? 'snack' : resolved.meal;
    namedMeals.add(marker.meal);
    if (marker.meal === resolved.meal) mealTimes[resolved.meal] ??= formatDayMinutes(resolved.minutes);
  }
  return mealTimes;
}

export function readMealHabits(
  cues: readonly Cue[],
  stances: Stances,
  markers: ReadonlyMap<number, Marker>,
  wakeMinutes: number,
): MealHabits {
  const eatenFoods = assignMarkers(cues, stances, markers);
  const usedMarkers = new Set(eatenFoods.map(({ marker }) => marker));
  const mealMarkers = cues
    .flatMap((_cue, index) => markers.get(index) ?? [])
    .filter((marker) => marker.meal !== undefined || usedMarkers.has(marker));
  const mealTimes = resolveMarkers(mealMarkers, wakeMinutes);

  const usualMeals: UsualMeal[] = [];
  for (const [index, { food, cueIndex, marker }] of eatenFoods.entries()) {
    const previous = eatenFoods[index - 1];
    const current = usualMeals.at(-1);
    const occasion = findOccasion(cues, cueIndex);
    const isSeparated = cues
      .slice(previous?.cueIndex, cueIndex)
      .some((cue) => isKind(cue, 'or', 'sentenceEnd') || (!marker && isKind(cue, 'comma', 'sequence')));
    if (current && previous?.marker === marker && current.occasion === occasion && !isSeparated)
      current.foods = uniq([...current.foods, food]);
    else usualMeals.push({ name: marker?.meal, foods: [food], occasion });
  }
  return { usualMeals, mealTimes };
}
