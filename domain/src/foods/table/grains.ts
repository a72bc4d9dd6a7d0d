import type { FoodSection } from '../food-section';

export const GRAINS: FoodSection[] = [
  {
    group: 'starch',
    rows: `
white-rice | Arroz blanco; arroz; arroz al vapor; arroz cocido | White rice; rice; steamed rice | 1 LD | 1 cup=158 ladle=79 tbsp=9.9 | - | fndds 56205008 129 2.67 27.99 0.28
brown-rice | Arroz integral | Brown rice | 1 LD | 1 cup=195 ladle=98 tbsp=12.2 | - | fndds 56205018 123 2.43 25.76 1.11
mexican-rice | Arroz rojo; arroz a la mexicana; sopa de arroz | Mexican rice; Spanish rice; red rice | 1 LD MX | 1 cup=160 ladle=80 tbsp=15 | poultry | fndds 58163410 115 2.87 19.65 2.6
pasta | Pasta; espagueti; macarrones | Pasta; spaghetti; penne; macaroni | 1 LD | 1 cup=140 ladle=70 tbsp=8.8 | wheat gluten | fndds 56130000 157 5.76 30.68 0.92
quinoa | Quinoa; quinua | Quinoa | 2 LD | 1 cup=185 ladle=92 tbsp=11.6 | - | sr28 20137 120 4.4 21.3 1.92
`,
  },
  {
    group: 'cereal',
    rows: `
oatmeal | Avena; avena cocida; avena con agua | Oatmeal; porridge; cooked oats | 1 BD | 1 cup=240 bowl=360 ladle=120 tbsp=15 | gluten | fndds 56203056 64 2.21 11.36 1.09
oats | Hojuelas de avena; avena cruda; avena en hojuelas | Oats; rolled oats; dry oats | 1 B | 0.5 cup=80 tbsp=5 | gluten | fndds 57602100 379 13.15 67.7 6.52
cereal | Cereal; cereal de caja | Cereal; breakfast cereal | 1 BD | 1 cup=35 bowl=52 | wheat gluten | fndds 57100100 379 7.74 77.71 4.01
pancakes | Hot cakes; hotcakes; panqueques | Pancakes; flapjacks | 1 B | 2 piece=50 small=20 large=90 | milk lactose egg wheat gluten soy | fndds 55101000 282 7.41 35.32 12.07
granola | Granola | Granola; muesli | 1 BS | 0.25 cup=110 tbsp=6.9 handful=30 | peanut treeNut wheat gluten soy sesame honey | fndds 57227000 420 9.82 67.35 13.01
`,
  },
];
