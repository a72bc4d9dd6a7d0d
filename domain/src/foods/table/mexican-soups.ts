import type { FoodSection } from '../food-section';

export const MEXICAN_SOUPS: FoodSection[] = [
  {
    group: 'soup',
    rows: `
sopa-de-fideo | Sopa de fideo; fideo; sopa de pasta; sopa aguada; sopa de letras | Fideo soup | 1 LD MX | 1 bowl=300 cup=245 ladle=122 plate=300 | egg wheat gluten poultry | fndds 58421020 95 2.54 13.73 3.29
sopa-de-tortilla | Sopa de tortilla; sopa azteca | Tortilla soup; chicken tortilla soup | 2 LD | 1 bowl=300 cup=245 ladle=122 plate=300 | milk lactose poultry | fndds 58421080 102 4.22 12.56 4.17
sopa-de-lima | Sopa de lima | Lime soup | 3 LD MX | 1 bowl=325 cup=240 ladle=120 plate=325 | - | recipe chicken-broth=220 shredded-chicken=50 tomato=30 tortilla-chips=15 lime-juice=10
sopa-de-habas | Sopa de habas | Fava bean soup | 2 LD MX | 1 bowl=324 cup=240 ladle=120 plate=324 | - | recipe fava-beans=130 tomato=35 onion=10 cactus-paddles=25 cooking-oil=4 water=120
sopa-de-hongos | Sopa de hongos; sopa de champiñones | Mushroom soup | 3 LD MX | 1 bowl=321 cup=240 ladle=120 plate=321 | - | recipe mushrooms=100 chicken-broth=200 onion=15 epazote=2 cooking-oil=4
sopa-de-nopales | Sopa de nopales | Cactus soup | 3 LD MX | 1 bowl=313 cup=240 ladle=120 plate=313 | - | recipe cactus-paddles=90 tomato=40 chicken-broth=180 cooking-oil=3
sopa-de-milpa | Sopa de milpa | Milpa soup | 3 LD MX | 1 bowl=328 cup=240 ladle=120 plate=328 | - | recipe zucchini=60 corn=40 squash-blossoms=25 mushrooms=25 poblano-pepper=15 chicken-broth=160 cooking-oil=3
sopa-tarasca | Sopa tarasca | Tarascan soup | 3 LD MX | 1 bowl=316 cup=240 ladle=120 plate=316 | - | recipe pinto-beans=110 tomato=40 chicken-broth=130 sour-cream=12 tortilla-chips=12 queso-fresco=12
crema-de-elote | Crema de elote; sopa de elote | Corn chowder; cream of corn soup | 2 LD MX | 1 bowl=291 cup=240 ladle=120 plate=291 | - | recipe corn=90 whole-milk=110 chicken-broth=80 butter=7 wheat-flour=4
crema-de-zanahoria | Crema de zanahoria | Carrot soup | 2 LD MX | 1 bowl=299 cup=240 ladle=120 plate=299 | - | recipe cooked-carrots=110 whole-milk=70 chicken-broth=100 sour-cream=15 butter=4
crema-poblana | Crema poblana | Poblano cream soup | 3 LD MX | 1 bowl=306 cup=240 ladle=120 plate=306 | - | recipe poblano-pepper=70 whole-milk=90 chicken-broth=100 sour-cream=22 corn=20 butter=4
consome-de-barbacoa | Consomé de barbacoa; consomé de borrego | Barbacoa broth | 3 BL MX | 1 bowl=310 cup=240 ladle=120 plate=310 | - | recipe beef-broth=240 lamb=25 chickpeas=25 white-rice=20
`,
  },
  {
    group: 'starch',
    rows: `
fideo-seco | Fideo seco | Dry fideo | 2 LD MX | 1 cup=200 plate=246 | - | recipe pasta=150 tomato=50 chipotle-in-adobo=5 cooking-oil=7 sour-cream=12 queso-fresco=12 chicken-broth=10
espagueti-verde | Espagueti verde | Green spaghetti | 3 LD MX | 1 cup=200 plate=240 | - | recipe pasta=160 poblano-pepper=35 sour-cream=35 chicken-broth=10
`,
  },
  {
    group: 'dish',
    rows: `
caldo-de-pollo | Caldo de pollo; sopa de pollo; caldo; caldo de gallina | Chicken soup | 1 LD | 1 bowl=480 cup=240 ladle=120 plate=480 | - | recipe chicken-broth=250 shredded-chicken=90 potato=40 cooked-carrots=35 zucchini=35 chayote=30
caldo-de-res | Caldo de res; cocido de res; puchero | Beef soup | 2 LD MX | 1 bowl=495 cup=240 ladle=120 plate=495 | - | recipe beef-broth=250 stew-beef=90 corn=35 potato=35 cooked-carrots=30 zucchini=30 cooked-cabbage=25
caldo-tlalpeno | Caldo tlalpeño; caldo xóchitl | Tlalpeño soup | 2 LD MX | 1 bowl=428 cup=240 ladle=120 plate=428 | - | recipe chicken-broth=250 shredded-chicken=80 chickpeas=35 cooked-carrots=30 avocado=25 chipotle-in-adobo=8
caldo-de-pescado | Caldo de pescado | Fish soup | 2 LD MX | 1 bowl=474 cup=240 ladle=120 plate=474 | shellfish poultry | recipe water=240 grilled-fish=110 tomato=50 potato=40 cooked-carrots=30 cooking-oil=4
caldo-de-camaron | Caldo de camarón | Shrimp soup | 2 LD MX | 1 bowl=468 cup=240 ladle=120 plate=468 | fish poultry | recipe water=250 shrimp=90 tomato=50 potato=40 cooked-carrots=30 dried-chili=4 cooking-oil=4
caldo-de-mariscos | Caldo de mariscos; sopa de mariscos; siete mares | Seafood soup | 3 LD MX | 1 bowl=475 cup=240 ladle=120 plate=475 | poultry | recipe water=240 shrimp=50 grilled-fish=50 octopus=30 crab=25 tomato=50 cooked-carrots=25 cooking-oil=5
mole-de-olla | Mole de olla | Mole de olla | 2 LD MX | 1 bowl=472 cup=240 ladle=120 plate=472 | - | recipe beef-broth=240 stew-beef=90 corn=40 zucchini=40 green-beans=25 chayote=30 dried-chili=7
pozole | Pozole; pozole rojo; pozole de puerco; pozole blanco | Pozole; posole | 2 LD MX | 1 bowl=472 cup=240 ladle=120 plate=472 | - | recipe hominy=150 pork-roast=85 chicken-broth=200 dried-chili=5 lettuce=20 radishes=12
pozole-de-pollo | Pozole de pollo | Chicken pozole | 2 LD MX | 1 bowl=472 cup=240 ladle=120 plate=472 | - | recipe hominy=150 shredded-chicken=85 chicken-broth=200 dried-chili=5 lettuce=20 radishes=12
pozole-verde | Pozole verde | Green pozole | 3 LD MX | 1 bowl=477 cup=240 ladle=120 plate=477 | pork redMeat | recipe hominy=150 shredded-chicken=85 chicken-broth=170 tomatillo=40 pumpkin-seeds=12 lettuce=20
menudo | Menudo; pancita; mondongo | Menudo | 2 BL MX | 1 bowl=450 cup=240 ladle=120 plate=450 | beef pork redMeat | sr28 36414 74 8.61 4.07 2.58
birria | Birria; birria de res | Birria | 2 BLD MX | 1 bowl=412 cup=240 ladle=120 plate=412 | sesame | recipe stew-beef=130 beef-broth=220 tomato=35 dried-chili=8 onion=15 lard=4
birria-de-chivo | Birria de chivo | Goat birria | 3 LD MX | 1 bowl=412 cup=240 ladle=120 plate=412 | sesame | recipe goat=130 beef-broth=220 tomato=35 dried-chili=8 onion=15 lard=4
frijol-con-puerco | Frijol con puerco | Pork and black beans | 3 LD MX | 1 bowl=410 cup=240 ladle=120 plate=410 | - | recipe black-beans=160 pork-roast=90 water=130 radishes=15 onion=15
`,
  },
];
