import { uniqBy } from 'es-toolkit/array';
import type { FoodGroup, FoodTag } from '../../foods/food';
import type { Locale } from '../../i18n/locale';
import type { Diet } from '../../profile/records';
import { buildAvoidance, type Avoidance } from './avoidances';
import { isFoodCue, isKind, type Cue, type FoodCue } from './cues';
import { listEatenFoods } from './eaten-foods';
import { splitIntoWords } from './food-cues';
import { listPrecautions } from './precautions';
import type { Stances } from './stance';

/** The restrictions that a routine states. */
export interface StatedRestrictions {
  diet: Diet;
  avoidances: Avoidance[];
  /** What is left out because the text may refuse it. */
  precautions: Avoidance[];
  /** True also for an allergy to something that the table lacks. */
  hasAllergy: boolean;
  /** Exceptions, as in "vegetarian but I eat fish" and "no dairy except yogurt". They never lift an allergy. */
  allowedTags: FoodTag[];
  allowedFoodIds: string[];
}

/** Nearly every recipe has these, and "no tomo agua" or "sin sal" is not about recipes. */
const UBIQUITOUS_FOOD_IDS = ['water', 'salt', 'cooking-oil'];

/** "Tacos are fine" or "that milk is fine" doesn't say which kind, so only these groups can be exceptions. */
const EXCEPTION_GROUPS: readonly FoodGroup[] = [
  'meat',
  'seafood',
  'egg',
  'yogurt',
  'cheese',
  'nuts',
  'fruit',
  'vegetable',
];

function readDietFlags(cues: readonly Cue[]): Diet {
  const flags = cues.flatMap((cue) => {
    if (cue.kind === 'diet') return cue.flags;
    return isFoodCue(cue) && /gluten.free|sin gluten/.test(cue.text) ? ['gluten'] : [];
  });
  return Object.fromEntries(flags.map((flag) => [flag, true]));
}

export function collectRestrictions(
  text: string,
  cues: readonly Cue[],
  stances: Stances,
  locale: Locale,
): StatedRestrictions {
  const foodCues = cues
    .filter(isFoodCue)
    .filter(({ mention }) => !UBIQUITOUS_FOOD_IDS.includes(mention?.food.id ?? ''));
  const allowedCues = foodCues.filter((cue) => stances.get(cue) === 'allows');
  const eatenCues = [...allowedCues, ...foodCues.filter((cue) => !stances.has(cue))];
  const eatenFoods = listEatenFoods(eatenCues, locale);

  const isEatenElsewhere = ({ mention }: FoodCue): boolean =>
    eatenFoods.some((food) => food === mention?.food);

  function listAvoidances(stance: 'allergic' | 'avoids' | 'omits'): Avoidance[] {
    const isAllergy = stance === 'allergic';
    const stanceCues = foodCues.filter(
      (cue) => stances.get(cue) === stance && !(stance === 'omits' && isEatenElsewhere(cue)),
    );
    // A list without commas can read as one dish ("fresa chocolate"), so each word also counts by itself.
    return uniqBy(stanceCues, (cue) => cue.text)
      .flatMap((cue) =>
        isAllergy || cue.mention?.isApproximate ? [cue, ...splitIntoWords(cue, locale)] : cue,
      )
      .flatMap((cue) => buildAvoidance(cue, isAllergy, eatenFoods) ?? []);
  }

  // "Tacos sin cebolla" must not rule out the tacos.
  const exemptFoodIds = eatenFoods.map(({ id }) => id);
  const omissions = listAvoidances('omits').map((omission) => ({ ...omission, exemptFoodIds }));
  const avoidances = uniqBy(
    [...listAvoidances('allergic'), ...listAvoidances('avoids'), ...omissions],
    ({ label }) => label.en,
  );
  return {
    diet: readDietFlags(cues),
    avoidances,
    precautions: listPrecautions(
      { text, cues, foodCues, eatenCues, eatenFoods, stances, locale },
      avoidances,
    ),
    hasAllergy:
      [...stances.values()].includes('allergic') ||
      cues.some((cue) => isKind(cue, 'allergy', 'allergicReaction')),
    allowedTags: allowedCues.flatMap(({ category }) => category?.tags ?? []),
    allowedFoodIds: allowedCues.flatMap(({ mention }) =>
      mention && EXCEPTION_GROUPS.includes(mention.food.group) ? mention.food.id : [],
    ),
  };
}
