import type { FoodSection } from '../food-section';

export const BREADS: FoodSection[] = [
  {
    group: 'tortilla',
    rows: `
corn-tortilla | Tortilla de maíz; tortilla | Corn tortilla | 1 BLD | 3 piece=30 small=18 large=44 | - | fndds 52215100 218 5.7 44.64 2.85
flour-tortilla | Tortilla de harina | Flour tortilla | 1 BLD | 2 piece=35 small=33 large=71 | wheat gluten soy pork redMeat | fndds 52215200 306 8.2 49.38 7.99
whole-wheat-tortilla | Tortilla integral; tortilla de harina integral | Whole wheat tortilla | 2 BLD | 2 piece=35 large=71 | wheat gluten soy | fndds 52215260 310 9.76 45.89 9.76
tostada-shell | Tostada; tostada de maíz | Tostada shell | 1 BLD MX | 3 piece=12.3 | - | sr28 18952 474 6.15 64.43 23.38
handmade-tortilla | Tortilla hecha a mano; tortilla azul | Handmade tortilla | 3 BLD MX | 2 piece=40 | - | recipe corn-tortilla=100
cactus-tortilla | Tortilla de nopal | Cactus tortilla | 3 BLD MX | 3 piece=22 | - | recipe corn-tortilla=70 cactus-paddles=30
hard-taco-shell | Tortilla dura para taco | Hard taco shell; taco shell | 3 BLD US | 2 piece=13 | - | fndds 52215300 476 6.41 63.49 21.79
wrap-tortilla | Tortilla de harina vegetal; tortilla para wrap | Wrap tortilla | 3 LD US | 1 piece=71 | wheat gluten soy | fndds 52215200 306 8.2 49.38 7.99
`,
  },
  {
    group: 'bread',
    rows: `
white-bread | Pan blanco; pan; pan de caja; pan de molde | White bread; bread | 1 BD | 2 slice=28 | milk wheat gluten soy | fndds 51101000 267 9.43 49.2 3.59
whole-wheat-bread | Pan integral | Whole wheat bread; wheat bread; whole grain bread | 1 BD | 2 slice=28 | wheat gluten soy | fndds 51300110 254 12.3 43.1 3.55
toast | Pan tostado | Toast; white toast | 1 BD | 2 slice=25 | milk wheat gluten soy | fndds 51101010 293 10.36 54.07 3.94
bolillo-roll | Bolillo; birote; pan de sal | Bolillo roll | 1 BD MX | 1 piece=65 | wheat gluten | fndds 51158100 318 10.65 55.77 5.8
bagel | Bagel | Bagel; cinnamon raisin bagel; everything bagel | 1 B US | 1 piece=105 small=69 large=131 | wheat gluten sesame | fndds 51180010 264 10.56 52.38 1.32
whole-wheat-toast | Pan tostado integral; pan integral tostado | Whole wheat toast; wheat toast; whole grain toast | 2 BD | 2 slice=25 | wheat gluten soy | fndds 51300120 279 13.52 47.36 3.9
multigrain-bread | Pan multigrano | Multigrain bread | 2 BLD | 2 slice=36 | wheat gluten soy sesame honey | fndds 51601020 265 13.36 43.34 4.23
sourdough-bread | Pan de masa madre | Sourdough bread; sourdough | 2 BLD | 1 slice=50 | wheat gluten | fndds 51133010 272 10.75 51.88 2.42
sourdough-toast | Pan tostado de masa madre | Sourdough toast | 2 BD | 1 slice=45 | wheat gluten | fndds 51133020 299 11.81 57.01 2.66
rye-bread | Pan de centeno | Rye bread; rye; rye toast | 2 BLD | 1 slice=32 | wheat gluten | fndds 51401010 259 8.5 48.3 3.3
sprouted-bread | Pan de granos germinados | Sprouted bread | 3 BLD | 1 slice=26 | wheat gluten soy | fndds 51300300 188 13.16 33.88 0
gluten-free-bread | Pan sin gluten | Gluten-free bread | 2 BLD | 2 slice=28 | egg | fndds 51808000 248 4.31 45.78 5.24
gluten-free-toast | Pan tostado sin gluten | Gluten-free toast | 2 BD | 2 slice=25 | egg | fndds 51808010 273 4.74 50.31 5.76
baguette | Baguette; pan de barra | Baguette; French bread | 2 BLD | 1 slice=50 | wheat gluten | fndds 51107010 272 10.75 51.88 2.42
ciabatta | Chapata | Ciabatta; Italian bread | 3 BLD | 1 piece=90 slice=31 | wheat gluten | fndds ~51109010 259 9.49 48.11 2.73
telera-roll | Telera | Telera roll | 2 BLD MX | 1 piece=75 | wheat gluten | fndds ~51158100 318 10.65 55.77 5.8
pita-bread | Pan pita; pan árabe | Pita bread; pita | 2 BLD | 1 piece=57 | wheat gluten | fndds 51109100 275 9.1 55.7 1.2
naan | Pan naan | Naan | 3 BLD | 1 piece=90 | milk lactose egg wheat gluten | fndds 51108100 311 11.09 50.23 7.28
roti | Chapati | Roti | 3 BLD US | 1 piece=40 | milk lactose wheat gluten | fndds 51300175 299 7.85 46.13 9.2
focaccia | Focaccia | Focaccia | 3 BLD | 1 piece=114 | wheat gluten | fndds 51108010 249 8.77 35.82 7.89
garlic-bread | Pan de ajo | Garlic bread | 2 LD | 1 slice=40 | milk lactose wheat gluten soy | fndds 51121015 349 8.34 41.64 16.58
raisin-bread | Pan con pasas | Raisin bread | 3 B | 1 slice=28 | milk lactose egg wheat gluten soy | fndds 51129010 270 8.82 52.21 3.26
brioche | Brioche | Brioche; challah | 3 BLD | 1 slice=40 | milk lactose egg wheat gluten | fndds 51167000 427 8.96 36.31 27.46
dinner-roll | Bollo; pan de mesa | Dinner roll; roll; bread roll | 2 BLD | 1 piece=43 | milk lactose egg wheat gluten soy | fndds 51150000 279 9.77 50.12 3.91
hamburger-bun | Pan de hamburguesa | Hamburger bun; bun; wheat bun; whole wheat bun; brioche bun | 2 BLD | 1 piece=52 | milk wheat gluten soy sesame | fndds 51154100 267 9.43 49.2 3.59
hot-dog-bun | Pan de hot dog; medianoche | Hot dog bun | 2 BLD | 1 piece=45 | milk wheat gluten soy sesame | fndds 51154010 267 9.43 49.2 3.59
english-muffin | Muffin inglés | English muffin | 2 B US | 1 piece=58 | milk wheat gluten soy | fndds 51186010 227 8.87 44.17 1.69
whole-wheat-bagel | Bagel integral | Whole wheat bagel | 3 B US | 1 piece=105 | wheat gluten sesame | fndds 51301750 250 10.2 48.89 1.53
biscuit | Bísquet | Biscuit | 2 B | 1 piece=45 | milk lactose egg wheat gluten soy | fndds 52101000 370 7.08 42.82 18.92
cornbread | Pan de maíz | Cornbread | 2 BLD US | 1 piece=65 | milk lactose egg wheat gluten | fndds 52202060 287 6.55 42.87 9.8
hush-puppies | Bolitas de maíz fritas | Hush puppies | 3 BLD US | 3 piece=22 | milk lactose egg wheat gluten | fndds 52209010 296 6.16 40.21 13.25
breadsticks | Palitos de pan | Breadsticks | 3 BLD | 2 piece=43 | milk lactose wheat gluten soy | fndds 51184200 342 12.18 44.39 12.85
bruschetta | Bruschetta | Bruschetta | 3 BLD | 2 piece=45 | milk lactose wheat gluten | fndds 51136000 171 4.29 21.32 7.61
saltine-crackers | Galletas saladas; saladitas | Saltine crackers; crackers; saltines | 1 BLDS | 5 piece=3 packet=15 | wheat gluten soy | fndds 54325000 418 9.46 74.05 8.64
wheat-crackers | Galletas integrales; galletas habaneras | Wheat crackers | 2 LDS | 5 piece=5 | wheat gluten soy | fndds 54338000 441 8.94 70.14 15.26
rice-cake | Galleta de arroz inflado; galletas de arroz | Rice cake | 2 BS | 2 piece=9 | - | fndds 54318500 392 7.1 81.1 4.3
`,
  },
];
