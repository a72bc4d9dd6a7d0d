import { localeSchema } from '@triada/domain/i18n/locale';
import { MAX_MEAL_TEXT_LENGTH, parseMeal } from '@triada/domain/meals/parser/parse-meal';
import { z } from 'zod';
import { formatOutputItem, type OutputItem } from '../command';

const rowSchema = z.object({ locale: localeSchema, text: z.string().max(MAX_MEAL_TEXT_LENGTH) });

/** `unrecognized` is present only if part of the text matched no food. */
export function processRow(row: unknown): { items: OutputItem[]; unrecognized?: string[] } {
  const { locale, text } = rowSchema.parse(row);
  const meal = parseMeal(text, locale);
  const items = meal.recognized.map(({ item }) => formatOutputItem(item, locale));
  const unrecognized = meal.unrecognized.map(({ start, end }) => text.slice(start, end));
  return unrecognized.length === 0 ? { items } : { items, unrecognized };
}
