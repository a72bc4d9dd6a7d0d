import type { FoodSection } from '../food-section';

export const SEAFOOD: FoodSection[] = [
  {
    group: 'seafood',
    rows: `
grilled-fish | Pescado a la plancha; pescado; filete de pescado; tilapia; pescado asado | Grilled fish; fish; white fish; fish fillet | 1 LD | 1 fillet=90 serving=120 | fish | fndds 26158013 142 25.46 0 4.42
salmon | Salmón; salmón al horno | Salmon; baked salmon | 1 LD | 1 fillet=140 serving=120 | fish | fndds 26137120 274 25.4 0.01 18.4
tuna | Atún; atún en agua; atún de lata | Tuna; canned tuna; tuna fish | 1 LD | 1 can=115 cup=135 | fish | fndds 26155110 85 19 0.08 0.94
shrimp | Camarones; camarón cocido | Shrimp; prawns | 1 LD | 1 serving=120 piece=10 cup=135 | shellfish | fndds 26319130 90 17.19 1.15 1.28
`,
  },
];
