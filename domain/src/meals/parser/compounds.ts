import type { FoodGroup } from '../../foods/food';
import type { LoggableFood } from '../loggable-food';
import { composeFilledDish } from './filled-dishes';
import { splitWordList } from './lexicon';
import type { Segment } from './segments';
import { hasRole, joinKeys, type Term } from './terms';
import { stemWord } from './word-forms';

/** English nouns for which a food before them is a flavor, as in "peach yogurt", and the groups of such foods. */
const FLAVORED_NOUNS: [nouns: string, flavorGroups: FoodGroup[]][] = [
  [
    `yogurt juice tea latte soda water shake milkshake cake cheesecake pie muffin cookie donut bar bread bagel
    pancake waffle cream pudding jam jelly syrup oil chips`,
    ['fruit', 'nuts', 'vegetable', 'condiment', 'dessert', 'ingredient'],
  ],
  [
    'soup broth stew curry chili casserole sauce pizza burger sausage jerky meatball enchilada tamale dumpling',
    ['meat', 'seafood', 'curedMeat', 'plantProtein', 'legume', 'vegetable', 'cheese', 'starch', 'condiment'],
  ],
];

const PROTEIN_GROUPS: readonly FoodGroup[] = ['meat', 'seafood'];

/** "Ensalada de camarón" and "tostada de atún" have the energy of both foods. */
const TOPPED_GROUPS: readonly FoodGroup[] = ['vegetable', 'tortilla'];

function getNounsKey({ words }: Segment): string {
  return joinKeys(words.filter((word) => hasRole(word, 'content')));
}

function isFlavorOf(head: Segment, flavor: LoggableFood): boolean {
  const headKey = head.words.at(-1)?.key;
  return FLAVORED_NOUNS.some(
    ([nouns, groups]) =>
      groups.includes(flavor.group) && splitWordList(nouns).some((noun) => stemWord(noun) === headKey),
  );
}

/** Resolves "X de Y". */
function resolveSpanishCompound(
  head: Segment,
  headFood: LoggableFood,
  detail: LoggableFood,
): LoggableFood | undefined {
  const filledDish = composeFilledDish(getNounsKey(head), detail);
  if (filledDish) return filledDish;
  // In "pechuga de pato", the animal matters more than the cut.
  if (PROTEIN_GROUPS.includes(headFood.group) && PROTEIN_GROUPS.includes(detail.group)) return detail;
  if (head.isApproximate && headFood.group === detail.group) return detail;
  return TOPPED_GROUPS.includes(headFood.group) ? undefined : headFood;
}

function resolveCompound(
  first: Segment,
  second: Segment,
  terms: readonly Term[],
  isOnlyPair: boolean,
): LoggableFood | undefined {
  if (!first.food || !second.food) return undefined;
  const gapStart = first.words.at(-1)?.end ?? 0;
  const gapEnd = second.words[0]?.start ?? 0;
  const links = terms.filter(
    (term) => hasRole(term, 'of', 'link') && term.start >= gapStart && term.end <= gapEnd,
  );

  if (links.some((link) => hasRole(link, 'of') || link.text === 'al'))
    return resolveSpanishCompound(first, first.food, second.food);
  if (links.length > 0) return undefined;
  return (
    composeFilledDish(getNounsKey(second), first.food) ??
    (isOnlyPair && isFlavorOf(second, first.food) ? second.food : undefined)
  );
}

/** Merges adjacent foods that name one dish which the table lacks, so that it doesn't count twice. */
export function mergeCompounds(segments: readonly Segment[], terms: readonly Term[]): Segment[] {
  const result: Segment[] = [];
  for (const segment of segments) {
    const previous = result.at(-1);
    const food = previous && resolveCompound(previous, segment, terms, segments.length === 2);
    if (food)
      result.splice(-1, 1, {
        words: [...previous.words, ...segment.words],
        food,
        isApproximate: !food.isComposed,
      });
    else result.push(segment);
  }
  return result;
}
