import { findFood } from '../../foods/foods';
import type { LoggableFood } from '../loggable-food';
import type { Amount } from './amounts';
import type { Term } from './terms';

const MAX_DRY_OATS_GRAMS = 100;

/** Another form of a food, which the same words name where `isMeant` holds. */
interface FoodForm {
  foodId: string;
  isMeant: (amount: Amount, words: readonly Term[]) => boolean;
}

const FORMS_BY_FOOD_ID = new Map<string, FoodForm>(
  Object.entries({
    // Oats are weighed or spooned dry, unless more words say otherwise, as in "avena cocida".
    oatmeal: {
      foodId: 'oats',
      isMeant: ({ quantity = 1, unit }, words) =>
        words.length === 1 && (unit === 'tbsp' || (unit === 'g' && quantity <= MAX_DRY_OATS_GRAMS)),
    },
    'french-fries': { foodId: 'potato-chips', isMeant: ({ unit }) => unit === 'bag' },
  } satisfies Record<string, FoodForm>),
);

/** Returns the form of `food` that `amount` implies: dry oats for "40 g de avena". */
export function resolveFoodForm(food: LoggableFood, amount: Amount, words: readonly Term[]): LoggableFood {
  const form = FORMS_BY_FOOD_ID.get(food.id);
  return form?.isMeant(amount, words) ? (findFood(form.foodId) ?? food) : food;
}
