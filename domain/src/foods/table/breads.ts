import type { FoodSection } from '../food-section';

export const BREADS: FoodSection[] = [
  {
    group: 'tortilla',
    rows: `
corn-tortilla | Tortilla de maíz; tortilla | Corn tortilla | 1 BLD | 3 piece=30 small=18 large=44 | - | fndds 52215100 218 5.7 44.64 2.85
flour-tortilla | Tortilla de harina | Flour tortilla | 1 BLD | 2 piece=35 small=33 large=71 | wheat gluten soy pork redMeat | fndds 52215200 306 8.2 49.38 7.99
`,
  },
  {
    group: 'bread',
    rows: `
white-bread | Pan blanco; pan; pan de caja; pan de molde | White bread; bread | 1 BD | 2 slice=28 | milk wheat gluten soy | fndds 51101000 267 9.43 49.2 3.59
whole-wheat-bread | Pan integral | Whole wheat bread; wheat bread; whole grain bread | 1 BD | 2 slice=36 | wheat gluten soy | fndds 51300110 254 12.3 43.1 3.55
toast | Pan tostado | Toast; white toast | 1 BD | 2 slice=25 | milk wheat gluten soy | fndds 51101010 293 10.36 54.07 3.94
bolillo-roll | Bolillo; birote; pan de sal | Bolillo roll | 1 BD MX | 1 piece=65 | wheat gluten | fndds 51158100 318 10.65 55.77 5.8
bagel | Bagel | Bagel | 1 B US | 1 piece=105 small=69 large=131 | wheat gluten sesame | fndds 51180010 264 10.56 52.38 1.32
`,
  },
];
