import type { FoodSection } from '../food-section';
import { BREADS } from './breads';
import { CONDIMENTS } from './condiments';
import { DAIRY } from './dairy';
import { DESSERTS } from './desserts';
import { DRINKS } from './drinks';
import { EGGS } from './eggs';
import { FRUITS } from './fruits';
import { GRAINS } from './grains';
import { LEGUMES } from './legumes';
import { MAINS } from './mains';
import { MEATS } from './meats';
import { MEXICAN_DISHES } from './mexican-dishes';
import { MEXICAN_DRINKS } from './mexican-drinks';
import { MEXICAN_SOUPS } from './mexican-soups';
import { MEXICAN_STEWS } from './mexican-stews';
import { MEXICAN_SWEETS } from './mexican-sweets';
import { MEXICAN_TACOS } from './mexican-tacos';
import { NUTS } from './nuts';
import { SEAFOOD } from './seafood';
import { SNACKS } from './snacks';
import { SOUPS } from './soups';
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
  ...SOUPS,
  ...MAINS,
  ...SNACKS,
  ...DESSERTS,
  ...MEXICAN_STEWS,
  ...MEXICAN_SOUPS,
  ...MEXICAN_TACOS,
  ...MEXICAN_DISHES,
  ...MEXICAN_SWEETS,
  ...MEXICAN_DRINKS,
];
