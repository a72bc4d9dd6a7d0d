import type { FoodSection } from '../food-section';

export const VEGETABLES: FoodSection[] = [
  {
    group: 'starch',
    rows: `
potato | Papa cocida; papa; patata | Potato; boiled potato | 1 LD | 1 piece=167 cup=156 small=125 large=300 | - | sr28 11367 86 1.71 20.01 0.1
baked-potato | Papa al horno; papa asada | Baked potato | 1 LD | 1 piece=173 small=138 large=299 | - | sr28 11674 93 2.5 21.15 0.13
sweet-potato | Camote; batata | Sweet potato; yam | 1 LD | 1 piece=150 cup=250 small=80 large=235 | - | fndds 73403010 82 1.64 17.98 0.39
corn | Elote; maíz; elote cocido; granos de elote | Corn; corn on the cob; sweet corn | 1 LD | 1 piece=105 cup=165 | - | fndds 75216111 86 3.26 18.64 1.35
`,
  },
  {
    group: 'vegetable',
    rows: `
vegetables | Verduras; verdura; vegetales; verduras al vapor; verduras cocidas | Vegetables; veggies; steamed vegetables | 1 LD | 1 cup=155 | - | fndds 75330080 28 1.76 5.59 0.34
green-salad | Ensalada verde; ensalada; ensalada mixta | Green salad; salad; side salad; garden salad | 1 LD | 2 cup=73 bowl=110 plate=150 | - | fndds 75143000 24 1.07 4.58 0.2
broccoli | Brócoli | Broccoli | 1 LD | 1 cup=155 | - | fndds 72201211 41 2.67 6.51 0.35
cactus-paddles | Nopales; nopal; nopalitos; nopal asado | Cactus paddles; cactus | 1 BLD MX | 1 cup=150 piece=70 | - | fndds 75213110 16 1.32 3.32 0.09
zucchini | Calabacita; calabacín; calabaza | Zucchini; summer squash; squash | 1 LD | 1 cup=180 piece=120 | - | fndds 75233011 21 1.3 4.1 0.35
carrot | Zanahoria | Carrot; baby carrots | 1 LDS | 1 piece=60 cup=120 | - | fndds 73101010 44 0.87 9.68 0.24
tomato | Jitomate; tomate; tomate rojo | Tomato | 1 BLD | 1 piece=8 cup=180 slice=20 | - | fndds 74101000 20 0.82 4.04 0.31
cucumber | Pepino | Cucumber | 1 LDS | 1 cup=120 piece=200 slice=10 | - | fndds 75111000 16 0.62 2.95 0.18
lettuce | Lechuga | Lettuce | 1 LD | 1 cup=35 | - | fndds 75113000 20 0.92 3.69 0.1
spinach | Espinacas | Spinach | 1 BLD | 2 cup=25 handful=30 | - | fndds 72125100 27 2.85 2.41 0.62
green-beans | Ejotes | Green beans; string beans | 1 LD | 1 cup=140 | - | fndds 75205021 42 2.05 7.7 0.29
`,
  },
];
