import { difference, uniq, uniqBy } from 'es-toolkit/array';
import type { Food, FoodGroup, FoodTag } from '../../foods/food';
import type { Locale } from '../../i18n/locale';
import type { FoodCue } from './cues';
import { splitIntoWords } from './food-cues';

export const MEAT_TAGS: readonly FoodTag[] = ['pork', 'beef', 'poultry'];
const MEAT_GROUPS: readonly FoodGroup[] = ['meat', 'curedMeat', 'stew'];

/** Returns the foods of `eatenCues`, and the meats in their names: the chicken of "caldo de pollo". */
export function listEatenFoods(eatenCues: readonly FoodCue[], locale: Locale): Food[] {
  const exactCues = uniqBy(eatenCues, ({ text }) => text).filter(({ mention }) => !mention?.isApproximate);
  const meatCues = exactCues
    .filter(({ mention }) => mention && mention.food.tags.length > listAcceptedTags(mention.food).length)
    .flatMap((cue) => splitIntoWords(cue, locale))
    .filter(({ mention }) => mention && MEAT_GROUPS.includes(mention.food.group));
  return uniq([...exactCues, ...meatCues].flatMap(({ mention }) => mention?.food ?? []));
}

/** Returns the tags that eating `food` shows the user to accept. The lard or broth of a dish shows nothing. */
export function listAcceptedTags({ group, tags }: Food): FoodTag[] {
  return MEAT_GROUPS.includes(group) ? tags : difference(tags, MEAT_TAGS);
}
