import { findFood } from '@triada/domain/foods/foods';
import type { DetectedFood } from '@triada/domain/plates/analyze-plate-method';
import { compact, orderBy, sumBy, uniqBy } from 'es-toolkit';
import sharp from 'sharp';
import { FOOD_CLASSES } from './food-classes';
import { INPUT_EDGE_PIXELS, type ClassifyPixels } from './model/model-contract';

/** High, because the model gives a dish that it has no class for to the closest class. */
const MIN_PHOTO_PROBABILITY = 0.7;
/** Higher, because part of a dish often resembles another food. */
const MIN_CROP_PROBABILITY = 0.9;
const MIN_ALTERNATIVE_PROBABILITY = 0.05;

/** The photo is resized to a square of this size, from which four overlapping crops are taken. */
const CROP_SOURCE_EDGE_PIXELS = 472;
const CROP_OFFSETS = [24, 188];

function readPixels(image: Buffer): Promise<Buffer> {
  return sharp(image).resize(INPUT_EDGE_PIXELS, INPUT_EDGE_PIXELS, { fit: 'fill' }).raw().toBuffer();
}

function readCropPixels(image: Buffer): Promise<Buffer[]> {
  const corners = CROP_OFFSETS.flatMap((left) => CROP_OFFSETS.map((top) => ({ left, top })));
  return Promise.all(
    corners.map((corner) =>
      sharp(image)
        .resize(CROP_SOURCE_EDGE_PIXELS, CROP_SOURCE_EDGE_PIXELS, { fit: 'fill' })
        .extract({ ...corner, width: INPUT_EDGE_PIXELS, height: INPUT_EDGE_PIXELS })
        .raw()
        .toBuffer(),
    ),
  );
}

/** Returns the likeliest food at its usual serving, or null if its probability is below `minProbability`. */
function selectFood(probabilities: Float32Array, minProbability: number): DetectedFood | null {
  const scoredClasses = FOOD_CLASSES.map((foodClass) => ({
    ...foodClass,
    probability: sumBy(foodClass.classIndices, (index) => probabilities[index] ?? 0),
  }));
  const [best, ...others] = orderBy(scoredClasses, ['probability'], ['desc']).filter(
    ({ probability }) => probability >= MIN_ALTERNATIVE_PROBABILITY,
  );
  const food = best && findFood(best.foodId);
  if (!food || best.probability < minProbability) return null;

  const { grams, kcal } = food.serving;
  const alternativeFoodIds = [...others.map(({ foodId }) => foodId), ...best.similarFoodIds];
  return { foodId: food.id, food: food.name.en, grams, kcal, alternativeFoodIds };
}

/** Classifies the whole of `jpeg`, then crops of it to find further foods. */
export async function detectFoods(classifyPixels: ClassifyPixels, jpeg: Buffer): Promise<DetectedFood[]> {
  const [photoPixels, crops] = await Promise.all([readPixels(jpeg), readCropPixels(jpeg)]);
  const foods = [selectFood(await classifyPixels(photoPixels), MIN_PHOTO_PROBABILITY)];
  for (const pixels of crops) foods.push(selectFood(await classifyPixels(pixels), MIN_CROP_PROBABILITY));
  return uniqBy(compact(foods), (food) => food.foodId);
}
