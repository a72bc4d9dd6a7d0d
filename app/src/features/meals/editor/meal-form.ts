import type { MealItem } from '@triada/domain/meals/records';
import type { PlateItem } from '@triada/domain/plates/plate-items';
import { dateSchema, timeSchema } from '@triada/domain/time/calendar';
import { z } from 'zod';

/** Items are validated as they are built. Parsing them again would reject fields from a newer release. */
const itemSchema = z.custom<MealItem>();

export const mealFormSchema = z.object({
  text: z.string(),
  /** Edits to the items that were read from `text`. */
  overrides: z.array(z.object({ entryKey: z.string(), item: itemSchema })),
  /** Items that don't come from `text`. */
  addedItems: z.array(itemSchema),
  /** Absent until the user chooses one, so that a draft takes the date and time at which it is saved. */
  date: dateSchema.optional(),
  time: timeSchema.optional(),
  photoId: z.string().nullish(),
  /** What the analysis found in the photo. Empty if the user chose manual entry instead. */
  plateItems: z.custom<PlateItem[]>().nullish(),
});
export type MealFormValues = z.infer<typeof mealFormSchema>;

export const EMPTY_MEAL_FORM: MealFormValues = { text: '', overrides: [], addedItems: [] };
