import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { findAntecedentFoods } from './back-references';
import { findCueIndex, getCuesBefore, getCuesFrom } from './cue-ranges';
import { isFoodCue, isKind, type Cue, type FoodCue } from './cues';
import { findDoubts } from './doubts/find-doubts';
import { findFollowingFoods, findPrecedingFoods, isTopic } from './scopes';
import { STANCES, type Stance, type Stances } from './stance';
import { NEGATIVE_KINDS } from './word-classes';

/** English nouns and adjectives that follow their food: "peanut allergy", "lactose intolerant". */
const POSTPOSED_PATTERN = /^(al+erg(y|ies)|intoleran(t|ce)|sensitiv\w+|aversions?)$/;
/** "Igual el queso" and "cheese too" repeat what was said of the previous food. */
const LEADING_ECHO_PATTERN =
  /\b(?:igual|tambien|lo mismo|same|ditto|so (?:do|does|is|are))(?: (?:con|que|goes|with|for|el|l[oa]s?))* $/;
const TRAILING_ECHO_PATTERN = /^ (?:igual|tambien|peor|too|as well)(?: ?[,.;\n]|$)/;

interface Statement {
  foods: FoodCue[];
  stance: Stance;
}

interface Position {
  text: string;
  cues: readonly Cue[];
  index: number;
}

/** Finds the foods of a cue that may stand on either side of them. */
function findSubjectFoods({ text, cues, index }: Position): FoodCue[] {
  const cue = cues[index];
  const precedingFoods = findPrecedingFoods(cues, index);
  const isReaction = isKind(cue, 'complaint', 'allergicReaction');
  const isPostposed = isReaction
    ? !/^(no )?me |^react|(from|after)$/.test(cue?.text ?? '')
    : POSTPOSED_PATTERN.test(cue?.text ?? '') && !text.startsWith(' to ', cue?.end);
  const { foods: followingFoods, isLimitedToMeal } = findFollowingFoods(cues, index + 1);
  if (isPostposed && isFoodCue(cues[index - 1])) {
    // Without punctuation, the noun may also head a list: "dinner cod allergies soy sesame".
    const headsList = !isReaction && isFoodCue(cues[index + 1]) && !isLimitedToMeal;
    return headsList ? [...precedingFoods, ...followingFoods] : precedingFoods;
  }

  const hasObject =
    followingFoods.length > 0 &&
    !isKind(cues[index + 1], 'and') &&
    (!isReaction || !isKind(cues[index + 1], 'word'));
  if (hasObject)
    return isTopic(text, cues, precedingFoods[0]) ? [...precedingFoods, ...followingFoods] : followingFoods;

  // "Odio madrugar" and "alérgica a la penicilina" are about something else.
  const hasOtherObject = !isReaction && isKind(cues[index + 1], 'word', 'meal', 'activity', 'wake');
  if (hasOtherObject && !isTopic(text, cues, precedingFoods[0])) return [];
  // "Shrimp (allergic)", "me encanta el queso pero me cae mal", "camarón no, porque soy alérgica"
  return findAntecedentFoods(cues, index);
}

/** True for "café sin azúcar" and "burger no onions", and not for the run-on list of "pizza no tuna papaya". */
function isOmission(cues: readonly Cue[], index: number): boolean {
  if (!isFoodCue(cues[index - 1]) || !isFoodCue(cues[index + 1])) return false;
  return isKind(cues[index], 'without') || (cues[index]?.text === 'no' && !isFoodCue(cues[index + 2]));
}

function readNegation({ text, cues, index }: Position): Statement {
  const nextCue = cues[index + 1];
  if (isOmission(cues, index)) {
    // "Café sin azúcar y pan"
    const foods = takeWhile(
      getCuesFrom(cues, index + 1),
      (cue, offset) => cue.kind === (offset % 2 === 0 ? 'food' : 'or'),
    );
    return { foods: foods.filter(isFoodCue), stance: 'omits' };
  }

  const hasVerb =
    isKind(nextCue, 'eating') ||
    (nextCue?.kind === 'meal' && nextCue.position === 'verb' && isFoodCue(cues[index + 2]));
  const objectIndex = index + (hasVerb ? 2 : 1);
  const { foods, isLimitedToMeal } = findFollowingFoods(cues, objectIndex);
  const precedingFoods = isFoodCue(cues[index - 1]) ? findPrecedingFoods(cues, index) : [];
  const firstPart = takeWhile(getCuesFrom(cues, objectIndex), (cue) => !isKind(cue, 'comma', 'and'));
  if (foods[0] && (hasVerb || firstPart.includes(foods[0])) && !isKind(cues[objectIndex], 'and'))
    return { foods, stance: isLimitedToMeal ? 'omits' : 'avoids' };

  // "Pescado no como", "el queso tampoco"
  const hasOtherObject = isKind(cues[objectIndex], 'word', 'meal', 'activity', 'sleep', 'time');
  return {
    foods: hasOtherObject && !isTopic(text, cues, precedingFoods[0]) ? [] : precedingFoods,
    stance: 'avoids',
  };
}

/** "Except" reverses what its sentence has said so far. */
function readException({ cues, index }: Position, stances: Stances): Statement {
  const { foods } = findFollowingFoods(cues, index + 1);
  // "El pescado no me gusta, y el hígado menos"
  if (foods.length === 0) return { foods: findPrecedingFoods(cues, index), stance: 'avoids' };

  const sentence = takeWhile(getCuesBefore(cues, index).reverse(), (cue) => cue.kind !== 'sentenceEnd');
  const antecedent = sentence.find((cue) => isKind(cue, 'food', 'diet', 'eating'));
  const isRestriction = isFoodCue(antecedent) ? stances.has(antecedent) : antecedent?.kind === 'diet';
  return { foods, stance: isRestriction ? 'allows' : 'avoids' };
}

function readStatement(position: Position, stances: Stances): Statement {
  const cue = position.cues[position.index];
  if (isKind(cue, 'negator', 'without')) return readNegation(position);
  if (isKind(cue, 'except')) return readException(position, stances);
  return {
    foods: findSubjectFoods(position),
    stance: isKind(cue, 'allergy', 'allergicReaction') ? 'allergic' : 'avoids',
  };
}

/** Finds the foods of "el pescado sí lo como", "peanuts are OK" or "sí como pollo". */
function findPermittedFoods({ cues, index }: Position, stances: Stances): FoodCue[] {
  // In "si como fresas me enroncho", "si" means "if".
  const clause = takeWhile(getCuesFrom(cues, index + 1), (cue) => isKind(cue, 'food', 'and', 'or', 'word'));
  if (isKind(cues[index + 1 + clause.length], 'complaint', 'allergicReaction')) return [];

  const canPrecede = !/^(is|are|ok|fine)|^si$|^si l/.test(cues[index]?.text ?? '');
  if (canPrecede && isFoodCue(clause[0]))
    return clause.filter(isFoodCue).filter((food) => !stances.has(food));

  const foods = findPrecedingFoods(cues, index);
  const linkCue = foods[0] && cues[findCueIndex(cues, foods[0].start) - 1];
  if (!linkCue || isKind(linkCue, 'comma', 'sentenceEnd', 'contrast')) return foods;
  // Inside a negated list, only its last food can be meant, and an allergy is too serious to guess.
  return foods.slice(-1).filter((food) => {
    const previousCue = cues[findCueIndex(cues, food.start) - 1];
    return (
      !isKind(previousCue, ...NEGATIVE_KINDS) &&
      !(stances.get(food) === 'allergic' && isKind(previousCue, 'and', 'or'))
    );
  });
}

function isAvoidedByDefault({ isDietName = false, category }: FoodCue, earlierCues: readonly Cue[]): boolean {
  if (!category?.isUsuallyAvoided) return isDietName;
  const list = takeRightWhile(earlierCues, (cue) => isKind(cue, 'food', 'and', 'or', 'comma', 'word'));
  const verb = earlierCues.at(-list.length - 1);
  // "I have" also introduces a condition: "I have a dairy thing".
  return !isKind(verb, 'eating', 'permission') || verb?.text === 'i have';
}

function readEcho({ text, cues, index }: Position, food: FoodCue, stances: Stances): Statement | undefined {
  const previousFood = getCuesBefore(cues, index).reverse().find(isFoodCue);
  const stance = previousFood && stances.get(previousFood);
  const isEcho =
    LEADING_ECHO_PATTERN.test(text.slice(previousFood?.end, food.start)) ||
    (TRAILING_ECHO_PATTERN.test(text.slice(food.end)) && !isKind(cues[index - 1], 'eating', 'meal'));
  return stance && isEcho ? { foods: findFollowingFoods(cues, index).foods, stance } : undefined;
}

export function assignStances(text: string, cues: readonly Cue[]): Stances {
  const stances = new Map<FoodCue, Stance>();

  function applyStatement({ foods, stance }: Statement): void {
    for (const food of foods)
      if (STANCES.indexOf(stance) >= STANCES.indexOf(stances.get(food) ?? 'allows'))
        stances.set(food, stance);
  }

  for (const [index, cue] of cues.entries()) {
    if (isFoodCue(cue) && isAvoidedByDefault(cue, getCuesBefore(cues, index)))
      applyStatement({ foods: [cue], stance: 'avoids' });
    if (isKind(cue, ...NEGATIVE_KINDS)) applyStatement(readStatement({ text, cues, index }, stances));
  }
  for (const [index, cue] of cues.entries()) {
    if (cue.kind !== 'permission') continue;
    for (const food of findPermittedFoods({ text, cues, index }, stances)) stances.set(food, 'allows');
  }
  // After the permissions, because the "si como" of "si como nuez termino en urgencias" looks like one.
  for (const { foods, hasAllergySign } of findDoubts(text, cues, stances))
    applyStatement({ foods, stance: hasAllergySign ? 'allergic' : 'unclear' });
  for (const [index, cue] of cues.entries()) {
    const statement = isFoodCue(cue) && readEcho({ text, cues, index }, cue, stances);
    if (statement) applyStatement(statement);
  }
  return stances;
}
