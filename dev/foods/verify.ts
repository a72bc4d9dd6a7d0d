import { getFoods } from '@triada/domain/foods/foods';
import { findMismatches, readUsdaRows } from './usda-rows';

const directory = process.argv[2];
if (directory === undefined) {
  console.error('Usage: npm run verify-foods -- DIRECTORY (with fndds_foods.csv and sr28_foods.csv)');
  process.exit(2);
}

const citingFoods = getFoods().filter(({ source }) => source.kind !== 'recipe');
const mismatches = findMismatches(citingFoods, await readUsdaRows(directory));

for (const mismatch of mismatches) console.error(mismatch);
console.log(
  `${citingFoods.length - mismatches.length} of ${citingFoods.length} cited foods match their USDA rows.`,
);
process.exitCode = mismatches.length === 0 ? 0 : 1;
