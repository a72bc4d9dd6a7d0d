import type { Food } from '../../foods/food';
import { findFood } from '../../foods/foods';
import type { Locale } from '../../i18n/locale';
import type { Portion } from '../quantities';
import { analyzeText } from './analyze-text';
import { getTableIndex } from './food-index';
import { splitPhrases } from './phrases';
import { resolvePortion } from './portions';
import { splitSegments } from './segments';
import type { TypoTolerance } from './spelling';
import { mergeSpans, type TextSpan } from './tokenize';

/** Most words of a free text are not foods, so only long ones are corrected. */
const FREE_TEXT_TYPO_TOLERANCE: TypoTolerance = [6, 11];

/** The span covers the words that name the food, without its amount. */
export interface FoodMention extends TextSpan {
  food: Food;
  /** True if the words are only part of the food's name, as "cochinita" is. */
  isApproximate: boolean;
  /** True if a word was corrected to one that is spelled and pronounced differently. */
  isGuess: boolean;
  /** Set if the text states an amount. */
  portion?: Portion;
}

/** Finds the foods of the table in a free text, in order. Negated foods are included. */
export function findFoodMentions(
  text: string,
  locale: Locale,
  tolerance = FREE_TEXT_TYPO_TOLERANCE,
): FoodMention[] {
  const context = { index: getTableIndex(), locale, isFreeText: true };
  return splitPhrases(analyzeText(text, context, tolerance)).flatMap((phrase) => {
    const segments = splitSegments(phrase.terms, context);
    const measuredSegment = segments.at(phrase.isAmountTrailing ? -1 : 0);

    return segments.flatMap((segment): FoodMention[] => {
      const food = segment.food && findFood(segment.food.id);
      if (!food) return [];
      const hasAmount = segment === measuredSegment && phrase.amount.quantity !== undefined;
      const portion = hasAmount ? resolvePortion(food, phrase.amount) : undefined;
      const isGuess = segment.words.some((word) => word.isGuess);
      return [{ ...mergeSpans(segment.words), food, isApproximate: segment.isApproximate, isGuess, portion }];
    });
  });
}
