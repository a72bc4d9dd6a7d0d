import type { FoodSection } from '../food-section';

export const NUTS: FoodSection[] = [
  {
    group: 'nuts',
    rows: `
almonds | Almendras | Almonds | 1 BS | 1 handful=28 cup=141 tbsp=8.8 piece=1.2 | treeNut | fndds 42101000 626 21.45 20.03 51.09
peanuts | Cacahuates; maní | Peanuts | 1 BS | 1 handful=28 cup=146 tbsp=9.1 piece=1 | peanut | fndds 42111200 587 24.35 21.26 49.66
walnuts | Nueces; nuez; nuez de Castilla | Walnuts | 1 BS | 1 handful=28 cup=117 tbsp=7.3 piece=4 | treeNut | sr28 12155 654 15.23 13.71 65.21
peanut-butter | Crema de cacahuate; mantequilla de cacahuate; mantequilla de maní | Peanut butter; PB | 1 BS | 2 tbsp=16 tsp=5.3 | peanut | fndds 42202000 598 22.21 22.31 51.36
`,
  },
];
