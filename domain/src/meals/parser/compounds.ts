import type { FoodGroup } from '../../foods/food';
import type { LoggableFood } from '../loggable-food';
import { isBreadOfDish } from './dish-ingredients';
import { composeFilledDish } from './filled-dishes';
import { splitWordList } from './lexicon';
import { matchName, type MatchContext } from './match-name';
import type { Segment } from './segments';
import { buildTerm, hasRole, joinKeys, type Term } from './terms';
import { mergeSpans, tokenizeText } from './tokenize';
import { stemWord } from './word-forms';

/** English nouns for which a food before them is a flavor, as in "peach yogurt", and the groups of such foods. */
const FLAVORED_NOUNS: [nouns: string, flavorGroups: FoodGroup[]][] = [
  [
    `yogurt juice tea latte soda water shake milkshake cake cheesecake pie muffin cookie donut bar bread bagel
    pancake waffle cream pudding jam jelly syrup oil chips scone cupcake croissant brownie danish crepe cobbler`,
    ['fruit', 'nuts', 'vegetable', 'condiment', 'dessert', 'ingredient'],
  ],
  [
    `soup broth stew curry chili casserole sauce pizza burger sausage jerky meatball enchilada tamale dumpling
    mein ramen pho lasagna ravioli risotto quiche gumbo gyro calzone slider empanada`,
    ['meat', 'seafood', 'curedMeat', 'plantProtein', 'legume', 'vegetable', 'cheese', 'starch', 'condiment'],
  ],
];

const PROTEIN_GROUPS: readonly FoodGroup[] = ['meat', 'seafood'];

/** "Ensalada de camarón" and "tortilla de huevo" have the energy of both foods. */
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

/** Returns the closest food to a flavor that the table lacks: fruit yogurt for "yogur de guayaba". */
function findFlavoredFood(
  head: Segment,
  flavor: LoggableFood,
  context: MatchContext,
): LoggableFood | undefined {
  const fruitTerms = tokenizeText('fruta fruit').map(buildTerm);
  const match =
    flavor.group === 'fruit' ? matchName([...head.words, ...fruitTerms], context, false) : undefined;
  return match?.isComplete ? match.food : head.food;
}

/** Resolves "X de Y". */
function resolveSpanishCompound(
  head: Segment,
  detail: LoggableFood,
  context: MatchContext,
): LoggableFood | undefined {
  const filledDish = composeFilledDish(getNounsKey(head), detail);
  if (filledDish || !head.food) return filledDish;

  const { group } = head.food;
  // In "pechuga de pato", the animal matters more than the cut.
  if (PROTEIN_GROUPS.includes(group) && PROTEIN_GROUPS.includes(detail.group)) return detail;
  if (head.isApproximate && group === detail.group) return detail;
  return TOPPED_GROUPS.includes(group) ? undefined : findFlavoredFood(head, detail, context);
}

/** Resolves "Y X". In a longer run of foods, such as "banana yogurt coffee", a flavor is likelier a list item. */
function resolveEnglishCompound(
  head: Segment,
  detail: LoggableFood,
  context: MatchContext,
  isOnlyPair: boolean,
): LoggableFood | undefined {
  const filledDish = composeFilledDish(getNounsKey(head), detail);
  return (
    filledDish ??
    (isOnlyPair && isFlavorOf(head, detail) ? findFlavoredFood(head, detail, context) : undefined)
  );
}

function findLink(first: Segment, second: Segment, terms: readonly Term[]): Term | undefined {
  const gapStart = mergeSpans(first.words).end;
  const gapEnd = mergeSpans(second.words).start;
  return terms.find((term) => hasRole(term, 'of', 'link') && term.start >= gapStart && term.end <= gapEnd);
}

/** Merges adjacent foods that name one dish which the table lacks, so that it doesn't count twice. */
export function mergeCompounds(
  segments: readonly Segment[],
  terms: readonly Term[],
  context: MatchContext,
): Segment[] {
  function resolveCompound(first: Segment, second: Segment): LoggableFood | undefined {
    const link = findLink(first, second, terms);
    if (!link)
      return first.food && resolveEnglishCompound(second, first.food, context, segments.length === 2);
    if (!second.food) return undefined;
    if (hasRole(link, 'of') || link.text === 'al') return resolveSpanishCompound(first, second.food, context);
    return isBreadOfDish(first.food, second.food) ? first.food : undefined;
  }

  const result: Segment[] = [];
  for (const segment of segments) {
    const previous = result.at(-1);
    const food = previous && resolveCompound(previous, segment);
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
