// Runs the real plate model on a sample of labelled photos, to detect a broken runtime, preprocessing step or
// class table. `npm run bench plates` measures accuracy.
import assert from 'node:assert/strict';
import { analyzeImageFile } from '../ai/plates/analyze-file';
import { readLabelledPhotos } from '../ai/plates/labelled-photos';
import { loadClassifier } from '../ai/plates/model/classifier';

const MAX_SAMPLE_SIZE = 10;
const SAMPLES = [
  { label: 'guacamole', expectedFoodId: 'guacamole', minMatchCount: 5 },
  { label: 'pineapple', expectedFoodId: 'pineapple', minMatchCount: 1 },
  { label: 'pet', expectedFoodId: undefined, minMatchCount: 10 },
];

const [photoDirectory] = process.argv.slice(2);
if (photoDirectory === undefined) {
  console.error('Usage: npm run check:plate-model -- PHOTO_DIRECTORY');
  process.exit(2);
}

const photos = await readLabelledPhotos(photoDirectory);
const classifyPixels = await loadClassifier();
for (const { label, expectedFoodId, minMatchCount } of SAMPLES) {
  const sample = photos.filter((photo) => photo.label === label).slice(0, MAX_SAMPLE_SIZE);
  let matchCount = 0;
  for (const { path } of sample) {
    const [first] = await analyzeImageFile(classifyPixels, path);
    if (first?.item.foodId === expectedFoodId) matchCount += 1;
  }
  console.log(`label=${label}: ${matchCount} of ${sample.length} photos gave the expected result`);
  assert.ok(matchCount >= minMatchCount, `label=${label} is below minMatchCount=${minMatchCount}`);
}
