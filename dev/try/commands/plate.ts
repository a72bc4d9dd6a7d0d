import { localeSchema } from '@triada/domain/i18n/locale';
import { once } from 'es-toolkit';
import { z } from 'zod';
import { analyzeImageFile } from '../../ai/plates/analyze-file';
import { loadClassifier } from '../../ai/plates/model/classifier';
import { formatOutputItem, type OutputItem } from '../command';

const rowSchema = z.object({ locale: localeSchema, path: z.string() });
const getClassifier = once(loadClassifier);

export async function processRow(
  row: unknown,
): Promise<{ items: (OutputItem & { alternatives: string[] })[] }> {
  const { locale, path } = rowSchema.parse(row);
  const plateItems = await analyzeImageFile(await getClassifier(), path);
  return {
    items: plateItems.map(({ item, alternatives }) => ({
      ...formatOutputItem(item, locale),
      alternatives: alternatives.map((alternative) => alternative.name[locale]),
    })),
  };
}
