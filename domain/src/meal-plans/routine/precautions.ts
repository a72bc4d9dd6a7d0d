import { difference, differenceBy, uniq, uniqBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import type { Food, FoodTag } from '../../foods/food';
import type { Locale } from '../../i18n/locale';
import { getTableIndex } from '../../meals/parser/food-index';
import { findFoodsNaming, getNameTerms } from '../../meals/parser/food-names';
import { findFoodMentions } from '../../meals/parser/mentions';
import type { TypoTolerance } from '../../meals/parser/spelling';
import { ALLERGIES } from '../../profile/records';
import { buildAvoidance, listOwnAllergens, type Avoidance } from './avoidances';
import { isFoodCue, type Cue, type FoodCue } from './cues';
import { listAcceptedTags, MEAT_TAGS } from './eaten-foods';
import { splitSentences } from './sentences';
import type { Stances } from './stance';
import {
  findRefusedWords,
  findUnresolvedRefusals,
  hasUnknownStatement,
  limitsAnimals,
} from './unresolved-restrictions';
import { isAllergySign, isUnknownWord, isWarning } from './word-classes';
import { FOOD_CATEGORIES } from './words/food-categories';

interface Reading {
  text: string;
  cues: readonly Cue[];
  foodCues: readonly FoodCue[];
  eatenCues: readonly FoodCue[];
  eatenFoods: readonly Food[];
  stances: Stances;
  locale: Locale;
}

/** A word in a refusal is probably a food, so shorter words are corrected than elsewhere. */
const REFUSAL_TYPO_TOLERANCE: TypoTolerance = [4, 8];
const MIN_CLIPPING_LENGTH = 6;
/** Fewer foods don't describe the main meals, so the lack of meat among them shows nothing. */
const MIN_MEATLESS_FOOD_COUNT = 3;
const ANIMAL_TAGS: readonly FoodTag[] = [...MEAT_TAGS, 'fish', 'shellfish'];

function avoidTag(tag: FoodTag): Avoidance[] {
  const category = FOOD_CATEGORIES.find(({ tags, names }) => tags?.length === 1 && tags[0] === tag && !names);
  return category ? [{ label: category.label, isAllergy: false, tags: [tag], foodIds: [] }] : [];
}

/** Returns the word of the table that `word` shortens, as "champis" does "champinones", or else `word`. */
function expandClipping(word: string): string {
  const prefix = word.replace(/s$/, '');
  const candidates =
    prefix.length < MIN_CLIPPING_LENGTH ? [] : getTableIndex().wordsByInitial.get(word.charAt(0));
  return candidates?.find(({ text }) => text.startsWith(prefix))?.text ?? word;
}

/** Excludes the foods that have `word` in their name, or else the food that it misspells. */
function avoidWord(word: Cue, { eatenFoods, locale }: Reading): Avoidance | undefined {
  const foodIds = uniq([word.text, expandClipping(word.text)])
    .flatMap(findFoodsNaming)
    .map(({ id }) => id);
  const name = upperFirst(word.text);
  if (foodIds.length > 0) return { label: { es: name, en: name }, isAllergy: false, tags: [], foodIds };

  const [mention] = findFoodMentions(word.text, locale, REFUSAL_TYPO_TOLERANCE);
  if (!mention || mention.isApproximate || eatenFoods.includes(mention.food)) return undefined;
  return buildAvoidance({ ...word, kind: 'food', mention }, false, eatenFoods);
}

/** True if the user names no meat or seafood, and says something that may be the unknown name of a diet. */
function suggestsMeatlessDiet({ cues, eatenCues, eatenFoods }: Reading): boolean {
  const eatenTags = eatenCues.flatMap(({ mention, category }) => mention?.food.tags ?? category?.tags ?? []);
  const dietFlags = cues.flatMap((cue) => (cue.kind === 'diet' ? cue.flags : []));
  return (
    eatenFoods.length >= MIN_MEATLESS_FOOD_COUNT &&
    !eatenTags.some((tag) => tag === 'redMeat' || ANIMAL_TAGS.includes(tag)) &&
    !dietFlags.some((flag) => ['vegan', 'vegetarian', 'pescatarian'].includes(flag)) &&
    hasUnknownStatement(cues)
  );
}

/** Returns the allergens and meats that a refusal in unknown words may extend to. */
function listSuspectedTags(reading: Reading, unclearCues: readonly FoodCue[]): FoodTag[] {
  const { text, cues, stances } = reading;
  const refusedCues = splitSentences(text, cues)
    .filter((sentence) => sentence.cues.some((cue) => isUnknownWord(cue) && !isWarning(cue)))
    .flatMap((sentence) => sentence.cues.filter(isFoodCue))
    .filter((cue) => stances.get(cue) === 'avoids');
  return uniq([
    ...[...unclearCues, ...refusedCues].flatMap(({ mention }) =>
      mention ? listOwnAllergens(mention.food) : [],
    ),
    ...findUnresolvedRefusals(text, cues, stances).flatMap((cue) =>
      isAllergySign(cue) ? ALLERGIES : ANIMAL_TAGS,
    ),
    ...(limitsAnimals(text, cues) || suggestsMeatlessDiet(reading) ? ANIMAL_TAGS : []),
  ]);
}

/** False for "tacos", which the table takes for steak tacos. */
function isNamedInFull({ text, mention }: FoodCue): boolean {
  const names = Object.values(mention?.food.name ?? {});
  return names.some((name) => getNameTerms(name).length <= getNameTerms(text).length);
}

/** An unclear remark about "verduras" is usually a wish to eat more, and a week without any would do harm. */
function isAllProduce({ category }: FoodCue): boolean {
  return category?.groups?.some((group) => group === 'fruit' || group === 'vegetable') ?? false;
}

function listFoodIds(cues: readonly FoodCue[]): string[] {
  return uniq(cues.flatMap(({ mention }) => mention?.food.id ?? []));
}

/** Lists what the text may refuse, besides the `avoidances` that it clearly does. */
export function listPrecautions(reading: Reading, avoidances: readonly Avoidance[]): Avoidance[] {
  const { cues, foodCues, eatenCues, eatenFoods, stances } = reading;
  const unclearCues = uniqBy(
    foodCues.filter((cue) => stances.get(cue) === 'unclear' && !isAllProduce(cue)),
    ({ text }) => text,
  );
  const unclearFoods = [
    ...unclearCues.flatMap((cue) => buildAvoidance(cue, false, eatenFoods) ?? []),
    ...uniqBy(findRefusedWords(cues), ({ text }) => text).flatMap((word) => avoidWord(word, reading) ?? []),
  ];
  const settledTags = [
    ...eatenFoods.flatMap(listAcceptedTags),
    ...[...avoidances, ...unclearFoods].flatMap(({ tags }) => tags),
  ];
  const suspectedTags = difference(listSuspectedTags(reading, unclearCues), settledTags);

  const exemptFoodIds = difference(listFoodIds(eatenCues.filter(isNamedInFull)), listFoodIds(unclearCues));
  const getLabel = ({ label }: Avoidance): string => label.en;
  const precautions = [...unclearFoods, ...suspectedTags.flatMap(avoidTag)].map((avoidance) => ({
    ...avoidance,
    exemptFoodIds,
  }));
  return differenceBy(uniqBy(precautions, getLabel), avoidances, getLabel);
}
