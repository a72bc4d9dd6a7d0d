import type { FoodSection } from '../food-section';

export const SOUPS: FoodSection[] = [
  {
    group: 'soup',
    rows: `
vegetable-soup | Sopa de verduras; sopa | Vegetable soup; soup | 1 LD | 1 bowl=368 cup=245 ladle=122 | poultry | fndds 75649110 27 0.84 5.08 0.45
vegetarian-vegetable-soup | Caldo de verduras | Vegetarian vegetable soup | 2 LD | 1 bowl=393 cup=240 ladle=120 | - | recipe vegetable-broth=220 cooked-carrots=40 zucchini=40 potato=35 chayote=25 tomato=30 cooking-oil=3
chicken-broth | Consomé; consomé de pollo | Chicken broth; broth; bone broth | 2 LD | 1 cup=249 bowl=374 ladle=124 | poultry | sr28 06194 6 0.64 0.44 0.21
beef-broth | Consomé de res | Beef broth | 3 LD | 1 cup=240 bowl=360 ladle=120 | beef redMeat | sr28 06008 7 1.14 0.04 0.22
vegetable-broth | Consomé de verduras | Vegetable broth | 3 LD | 1 cup=221 bowl=332 ladle=110 | - | sr28 06700 5 0.24 0.93 0.07
lentil-soup | Sopa de lentejas; caldo de lentejas | Lentil soup | 2 LD | 1 bowl=364 cup=245 ladle=120 | - | recipe lentils=150 tomato=40 carrot=25 onion=15 cooking-oil=4 water=130
chicken-noodle-soup | Sopa de pollo con fideos | Chicken noodle soup | 2 LD | 1 bowl=368 cup=245 ladle=122 | egg wheat gluten poultry | fndds 58403040 53 3.84 6.21 1.4
rice-soup | Sopa aguada de arroz | Rice soup; chicken and rice soup | 3 LD | 1 bowl=368 cup=245 ladle=122 | poultry | fndds 58400200 51 3.54 6.78 1.15
bean-soup | Sopa de frijol | Bean soup; black bean soup | 2 LD | 1 bowl=382 cup=255 ladle=128 | pork redMeat poultry | fndds 41601010 67 3.76 11.62 0.76
split-pea-soup | Sopa de chícharo | Split pea soup | 3 LD | 1 bowl=382 cup=255 ladle=128 | pork redMeat poultry | fndds 41602050 61 3.55 10.59 0.7
tomato-soup | Sopa de jitomate; sopa de tomate | Tomato soup | 2 LD | 1 bowl=368 cup=245 ladle=122 | milk lactose wheat gluten poultry | fndds 74601000 19 0.65 3.64 0.41
minestrone | Minestrone | Minestrone | 2 LD | 1 bowl=368 cup=245 ladle=122 | milk lactose wheat gluten poultry | fndds 75651000 40 1.71 7.3 0.5
cream-of-mushroom-soup | Crema de champiñones | Cream of mushroom soup | 2 LD | 1 bowl=382 cup=255 ladle=128 | milk lactose wheat gluten soy poultry | fndds 75607060 74 2.1 5.7 4.76
cream-of-chicken-soup | Crema de pollo | Cream of chicken soup | 3 LD | 1 bowl=382 cup=255 ladle=128 | milk lactose wheat gluten soy poultry | fndds 28345110 91 4 6.79 5.42
cream-of-vegetable-soup | Crema de verduras | Cream of vegetable soup | 2 LD | 1 bowl=382 cup=255 ladle=128 | milk lactose wheat gluten poultry | fndds 75611010 78 1.41 7.83 4.72
broccoli-cheddar-soup | Crema de brócoli | Broccoli cheddar soup; broccoli soup | 2 LD | 1 bowl=382 cup=255 ladle=128 | milk lactose wheat gluten poultry | fndds 72302100 82 4.26 6.08 4.54
squash-soup | Crema de calabaza | Squash soup; pumpkin soup | 2 LD | 1 bowl=368 cup=245 ladle=122 | milk lactose wheat gluten poultry | fndds 73502000 72 1.1 6.86 4.7
potato-soup | Sopa de papa; crema de papa | Potato soup | 2 LD | 1 bowl=382 cup=255 ladle=128 | milk lactose wheat gluten poultry | fndds 71801000 90 1.51 10.53 4.71
french-onion-soup | Sopa de cebolla | French onion soup | 3 LD | 1 bowl=368 cup=245 ladle=122 | milk lactose wheat gluten beef redMeat poultry alcohol | fndds 75608100 108 5.45 11.84 4.47
clam-chowder | Crema de almeja | Clam chowder; chowder | 2 LD US | 1 bowl=382 cup=255 ladle=128 | milk lactose fish shellfish wheat gluten pork redMeat | fndds 28355110 93 3.12 9.25 4.8
lobster-bisque | Crema de langosta | Lobster bisque; bisque | 3 LD | 1 bowl=382 cup=255 ladle=128 | milk lactose fish shellfish wheat gluten alcohol | fndds 28355250 75 2.28 5.9 4.81
miso-soup | Sopa miso | Miso soup | 2 LD | 1 cup=245 bowl=368 | fish gluten soy | fndds 41601070 24 2.21 2.3 0.85
hot-and-sour-soup | Sopa agripicante | Hot and sour soup | 3 LD | 1 bowl=368 cup=245 ladle=122 | egg wheat gluten soy sesame pork redMeat poultry | fndds 28340750 39 2.58 4.35 1.21
egg-drop-soup | Sopa de huevo | Egg drop soup | 3 LD | 1 bowl=368 cup=245 ladle=122 | egg wheat gluten soy sesame poultry | fndds 32300100 27 1.16 4.29 0.61
wonton-soup | Sopa wonton | Wonton soup | 3 LD | 1 bowl=368 cup=245 ladle=122 | egg shellfish wheat gluten soy sesame pork redMeat poultry | fndds 58408010 33 2.39 2.95 1.31
instant-ramen | Sopa instantánea | Instant ramen; instant noodles | 2 LD | 1 container=370 cup=245 bowl=368 | milk lactose egg shellfish wheat gluten soy beef redMeat poultry | fndds 58407030 66 1.53 9.04 2.64
gazpacho | Gazpacho | Gazpacho | 3 LD | 1 bowl=368 cup=245 ladle=122 | wheat gluten | fndds 75604600 26 0.81 4.49 0.63
barley-soup | Sopa de cebada | Barley soup | 3 LD | 1 bowl=368 cup=245 ladle=122 | gluten beef redMeat poultry | fndds 58401010 58 3.34 6.66 2.07
italian-wedding-soup | Sopa italiana de albóndigas | Italian wedding soup | 3 LD US | 1 bowl=368 cup=245 ladle=122 | milk lactose egg wheat gluten beef pork redMeat poultry | fndds 28315160 66 3.57 7.38 2.4
matzo-ball-soup | Sopa de bolas de matzá | Matzo ball soup | 3 LD US | 1 bowl=368 cup=245 ladle=122 | egg wheat gluten poultry | fndds 58404500 73 3.09 10.68 1.96
`,
  },
];
