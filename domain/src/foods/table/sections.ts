import type { FoodSection } from '../food-section';
import { BREADS } from './breads';
import { CONDIMENTS } from './condiments';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { EGGS } from './eggs';
import { FRUITS } from './fruits';
import { GRAINS } from './grains';
import { LEGUMES } from './legumes';
import { MEATS } from './meats';
import { NUTS } from './nuts';
import { SEAFOOD } from './seafood';
import { VEGETABLES } from './vegetables';

export const FOOD_SECTIONS: FoodSection[] = [
  ...EGGS,
  ...MEATS,
  ...SEAFOOD,
  ...LEGUMES,
  ...GRAINS,
  ...VEGETABLES,
  ...BREADS,
  ...DAIRY,
  ...FRUITS,
  ...CONDIMENTS,
  ...NUTS,
  ...DRINKS,
];
