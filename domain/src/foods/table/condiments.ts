import type { FoodSection } from '../food-section';

export const CONDIMENTS: FoodSection[] = [
  {
    group: 'condiment',
    rows: `
onion | Cebolla | Onion | 1 BLD | 2 tbsp=10 cup=160 piece=5 slice=15 | - | fndds 75117020 38 0.86 8.46 0.08
red-salsa | Salsa roja; salsa | Red salsa | 1 BLD | 2 tbsp=14.6 cup=234 tsp=4.9 | - | fndds 74402200 34 1.44 6.74 0.19
green-salsa | Salsa verde | Green salsa | 1 BLD | 2 tbsp=15 cup=246 tsp=5 | - | fndds 74402350 38 1.13 6.36 0.89
sugar | Azúcar | Sugar | 1 BS | 2 tsp=4.2 tbsp=12.5 packet=3.5 | - | fndds 91101010 401 0 99.6 0.32
honey | Miel; miel de abeja | Honey | 1 BS | 1 tbsp=20 tsp=6.7 | honey | fndds 91302010 304 0.3 82.4 0
`,
  },
  {
    group: 'fat',
    rows: `
avocado | Aguacate; palta | Avocado | 1 BLD | 0.5 piece=150 slice=15 cup=150 tbsp=9.4 | - | fndds 63105010 160 2 8.53 14.66
olive-oil | Aceite de oliva | Olive oil | 1 BLD | 1 tsp=4.7 tbsp=14 | - | fndds 82104000 900 0 0 100
cooking-oil | Aceite; aceite vegetal; aceite de canola | Cooking oil; oil; vegetable oil; canola oil | 1 BLD | 1 tsp=4.7 tbsp=14 | - | fndds 82105500 900 0 0 100
butter | Mantequilla | Butter | 1 BLD | 1 tsp=4.7 tbsp=14 | milk lactose | fndds 81101000 743 0.85 0.06 82.2
sour-cream | Crema; crema ácida | Sour cream | 1 BLD | 1 tbsp=15 tsp=5 cup=240 | milk lactose | fndds 12310100 196 3.07 5.56 17.99
mayonnaise | Mayonesa | Mayonnaise; mayo | 1 BLD | 1 tbsp=13.8 tsp=4.6 | egg soy | fndds 83107000 680 0.96 0.57 74.85
`,
  },
];
