import { readFile } from 'node:fs/promises';
import { resolvePlateItems, type PlateItem } from '@triada/domain/plates/plate-items';
import { encodePhoto } from '@triada/server/features/photos/encode-photo';
import { detectFoods } from './detect-foods';
import type { ClassifyPixels } from './model/model-contract';

/** Analyzes an image file with the steps of the server's route, but no database. */
export async function analyzeImageFile(classifyPixels: ClassifyPixels, path: string): Promise<PlateItem[]> {
  const jpeg = await encodePhoto(await readFile(path), 'full');
  return resolvePlateItems(await detectFoods(classifyPixels, jpeg));
}
