import type { FoodSection } from '../food-section';

export const MEXICAN_TACOS: FoodSection[] = [
  {
    group: 'dish',
    rows: `
taco-de-bistec | Taco de bistec; taco; taco de carne; taco de res | Steak taco; beef taco; street taco | 1 LD | 3 piece=82 | - | recipe corn-tortilla=28 steak=38 onion=5 cilantro=1 red-salsa=8 cooking-oil=2
taco-al-pastor | Taco al pastor; taco de pastor; taco de trompo; taco de adobada | Al pastor taco | 2 LD | 3 piece=80 | - | recipe corn-tortilla=28 carne-al-pastor=40 pineapple=6 onion=5 cilantro=1
taco-de-carne-asada | Taco de carne asada; taco de asada | Carne asada taco | 2 LD | 3 piece=83 | - | recipe corn-tortilla=28 grilled-steak=40 onion=5 guacamole=10
taco-de-arrachera | Taco de arrachera | Skirt steak taco | 2 LD MX | 3 piece=86 | - | recipe corn-tortilla=28 skirt-steak=45 onion=5 red-salsa=8
taco-de-carnitas | Taco de carnitas; taco de puerco | Carnitas taco; pork taco | 2 LD | 3 piece=86 | - | recipe corn-tortilla=28 carnitas=45 onion=5 green-salsa=8
taco-de-suadero | Taco de suadero | Suadero taco | 2 LD MX | 3 piece=79 | - | recipe corn-tortilla=28 suadero=38 onion=5 green-salsa=8
taco-de-barbacoa | Taco de barbacoa | Barbacoa taco | 2 BL MX | 3 piece=88 | - | recipe corn-tortilla=30 barbacoa=45 onion=5 red-salsa=8
taco-de-birria | Taco de birria | Birria taco | 2 LD MX | 3 piece=78 | sesame | recipe corn-tortilla=28 stew-beef=40 dried-chili=2 onion=5 lard=3
quesabirria | Quesabirria | Quesabirria | 2 LD MX | 2 piece=101 | sesame | recipe corn-tortilla=30 stew-beef=40 oaxaca-cheese=25 dried-chili=2 lard=4
taco-de-cabeza | Taco de cabeza; taco de cachete | Beef cheek taco | 2 LD MX | 3 piece=81 | - | recipe corn-tortilla=28 beef-cheek=40 onion=5 green-salsa=8
taco-de-lengua | Taco de lengua | Tongue taco | 3 LD MX | 3 piece=81 | - | recipe corn-tortilla=28 beef-tongue=40 onion=5 green-salsa=8
taco-de-tripa | Taco de tripa | Tripe taco | 3 LD MX | 3 piece=85 | - | recipe corn-tortilla=28 tripe=38 lard=6 onion=5 red-salsa=8
taco-de-chorizo | Taco de chorizo; taco de longaniza | Chorizo taco | 2 LD MX | 3 piece=76 | - | recipe corn-tortilla=28 chorizo=35 onion=5 green-salsa=8
taco-campechano | Taco campechano | Campechano taco | 2 LD MX | 3 piece=76 | - | recipe corn-tortilla=28 steak=22 chorizo=18 chicharron=3 onion=5
taco-de-cecina | Taco de cecina | Cecina taco | 3 LD MX | 3 piece=78 | - | recipe corn-tortilla=28 cecina=38 cactus-paddles=12
taco-de-pollo | Taco de pollo | Chicken taco | 2 LD | 3 piece=82 | - | recipe corn-tortilla=28 chicken-breast=40 onion=5 green-salsa=8 cooking-oil=1
taco-de-tinga | Taco de tinga | Tinga taco | 2 LD MX | 3 piece=80 | - | recipe corn-tortilla=30 tinga-de-pollo=50
taco-de-cochinita | Taco de cochinita; taco de cochinita pibil | Cochinita taco | 2 LD MX | 3 piece=79 | - | recipe corn-tortilla=28 cochinita-pibil=45 onion=6
taco-de-guisado | Taco de guisado | Guisado taco | 2 BLD MX | 3 piece=100 | pork redMeat | recipe corn-tortilla=30 guisado-de-res=50 mexican-rice=20
taco-de-picadillo | Taco de picadillo; taco de carne molida | Picadillo taco | 2 LD MX | 3 piece=80 | - | recipe corn-tortilla=30 picadillo=50
taco-de-chicharron | Taco de chicharrón | Pork rind taco | 2 LD MX | 3 piece=80 | - | recipe corn-tortilla=30 chicharron-en-salsa-verde=50
taco-de-frijol | Taco de frijol | Bean taco | 2 BLD MX | 3 piece=75 | - | recipe corn-tortilla=30 vegetarian-refried-beans=45
taco-de-huevo | Taco de huevo | Egg taco | 2 BD MX | 3 piece=83 | - | recipe corn-tortilla=30 scrambled-eggs=45 red-salsa=8
taco-de-nopales | Taco de nopales | Cactus taco | 2 LD MX | 3 piece=80 | - | recipe corn-tortilla=30 ensalada-de-nopales=50
taco-de-papa | Taco de papa | Potato taco | 2 LD MX | 3 piece=87 | - | recipe corn-tortilla=30 potato=45 cooking-oil=4 green-salsa=8
taco-de-rajas | Taco de rajas | Poblano taco | 3 LD MX | 3 piece=80 | - | recipe corn-tortilla=30 rajas-con-crema=50
taco-de-champinones | Taco de champiñones; taco de hongos | Mushroom taco; veggie taco | 3 LD MX | 3 piece=80 | - | recipe corn-tortilla=30 champinones-al-ajillo=50
taco-de-aguacate | Taco de aguacate | Avocado taco | 3 LD MX | 2 piece=65 | - | recipe corn-tortilla=30 avocado=35
taco-de-pescado | Taco de pescado; taco de pescado estilo Baja | Fish taco; Baja fish taco | 2 LD | 2 piece=119 | - | recipe corn-tortilla=30 fried-fish=55 cabbage=15 mayonnaise=7 pico-de-gallo=12
taco-de-camaron | Taco de camarón | Shrimp taco | 2 LD | 2 piece=112 | wheat gluten | recipe corn-tortilla=30 shrimp=45 cabbage=15 mayonnaise=7 pico-de-gallo=12 cooking-oil=3
taco-gobernador | Taco gobernador | Gobernador taco | 3 LD MX | 2 piece=106 | - | recipe corn-tortilla=30 shrimp=40 oaxaca-cheese=22 poblano-pepper=10 butter=4
taco-de-atun | Taco de atún | Tuna taco | 3 LD MX | 3 piece=80 | - | recipe corn-tortilla=30 atun-a-la-mexicana=50
taco-de-canasta | Taco de canasta; taco sudado; taco al vapor | Basket taco | 2 LD MX | 4 piece=52 | - | recipe corn-tortilla=22 potato=12 refried-beans=10 chicharron-prensado=4 cooking-oil=4
taco-arabe | Taco árabe | Arab-style taco | 3 LD MX | 2 piece=123 | - | recipe pita-bread=45 pork-roast=60 onion=10 chipotle-in-adobo=8
tacos-dorados-de-pollo | Tacos dorados de pollo; tacos dorados; flautas; flautas de pollo | Chicken flautas; rolled tacos; chicken taquitos | 2 LD MX | 4 piece=71 | - | recipe corn-tortilla=25 shredded-chicken=22 cooking-oil=5 lettuce=8 sour-cream=6 queso-fresco=5
flautas-de-res | Flautas de res; tacos dorados de res | Beef flautas; beef taquitos | 2 LD MX | 4 piece=71 | - | recipe corn-tortilla=25 shredded-beef=22 cooking-oil=5 lettuce=8 sour-cream=6 queso-fresco=5
tacos-dorados-de-papa | Tacos dorados de papa; flautas de papa | Potato flautas | 2 LD MX | 4 piece=77 | - | recipe corn-tortilla=25 potato=28 cooking-oil=5 lettuce=8 sour-cream=6 queso-fresco=5
gringa | Gringa | Gringa | 2 LD MX | 1 piece=145 | - | recipe flour-tortilla=45 carne-al-pastor=55 oaxaca-cheese=35 pineapple=10
mulita | Mulita | Mulita | 3 LD MX | 1 piece=143 | - | recipe corn-tortilla=56 grilled-steak=45 oaxaca-cheese=30 guacamole=12
volcan | Volcán; vampiro | Volcán taco | 3 LD MX | 2 piece=83 | - | recipe tostada-shell=15 steak=35 oaxaca-cheese=25 red-salsa=8
quesadilla | Quesadilla; quesadilla de queso; quesadilla de maíz; queca | Quesadilla; cheese quesadilla | 1 BLD | 2 piece=60 | - | recipe corn-tortilla=30 oaxaca-cheese=30
quesadilla-de-harina | Quesadilla de harina | Flour quesadilla | 2 BLD | 2 piece=70 | - | recipe flour-tortilla=35 chihuahua-cheese=35
quesadilla-de-pollo | Quesadilla de pollo | Chicken quesadilla; chicken and cheese quesadilla | 2 LD | 2 piece=110 | - | recipe flour-tortilla=40 chihuahua-cheese=30 chicken-breast=40
quesadilla-de-bistec | Quesadilla de bistec; quesadilla de carne | Steak quesadilla | 2 LD | 2 piece=110 | - | recipe flour-tortilla=40 chihuahua-cheese=30 steak=40
quesadilla-de-champinones | Quesadilla de champiñones; quesadilla de hongos | Mushroom quesadilla | 2 BLD MX | 2 piece=100 | - | recipe corn-tortilla=40 oaxaca-cheese=25 mushrooms=35
quesadilla-de-flor-de-calabaza | Quesadilla de flor de calabaza | Squash blossom quesadilla | 2 BLD MX | 2 piece=95 | - | recipe corn-tortilla=40 oaxaca-cheese=25 squash-blossoms=30
quesadilla-de-huitlacoche | Quesadilla de huitlacoche | Huitlacoche quesadilla | 3 BLD MX | 2 piece=102 | - | recipe corn-tortilla=40 oaxaca-cheese=25 mushrooms=25 corn=10 cooking-oil=2
quesadilla-de-tinga | Quesadilla de tinga | Tinga quesadilla | 2 BLD MX | 2 piece=100 | - | recipe corn-tortilla=40 oaxaca-cheese=20 tinga-de-pollo=40
quesadilla-frita | Quesadilla frita | Fried quesadilla | 2 BLD MX | 2 piece=113 | pork redMeat | recipe corn-dough=65 oaxaca-cheese=30 cooking-oil=10 sour-cream=8
sincronizada | Sincronizada | Sincronizada | 2 BLD MX | 1 piece=135 | - | recipe flour-tortilla=70 ham=30 monterey-jack-cheese=35
pescadilla | Pescadilla | Pescadilla | 3 LD MX | 3 piece=71 | highMercury | recipe corn-tortilla=30 atun-a-la-mexicana=35 cooking-oil=6
burrito | Burrito; burrito de carne; burrito de res; burrito de deshebrada | Burrito; beef burrito | 2 BLD | 1 piece=180 | - | recipe flour-tortilla=60 shredded-beef=60 refried-beans=45 red-salsa=15
burrito-de-frijol | Burrito de frijol; burrito de frijol con queso | Bean burrito; bean and cheese burrito | 2 BLD | 1 piece=170 | - | recipe flour-tortilla=60 refried-beans=90 chihuahua-cheese=20
burrito-de-pollo | Burrito de pollo | Chicken burrito | 2 LD | 1 piece=330 | milk lactose wheat gluten soy pork redMeat poultry | fndds 58102540 209 11.1 26.05 6.45
burrito-de-asada-con-arroz | Burrito de asada con arroz; burrito de asada | Steak burrito; carne asada burrito | 2 LD US | 1 piece=330 | milk lactose wheat gluten soy beef pork redMeat poultry | fndds 58102340 225 10.78 26.05 8.29
burrito-vegetariano | Burrito vegetariano | Veggie burrito | 2 LD US | 1 piece=330 | milk lactose wheat gluten soy | fndds 58102620 202 6.89 32.2 4.87
burrito-de-machaca | Burrito de machaca | Machaca burrito | 2 BLD MX | 1 piece=145 | - | recipe flour-tortilla=55 machaca-con-huevo=90
burrito-de-huevo | Burrito de huevo | Egg burrito | 2 BD MX | 1 piece=160 | - | recipe flour-tortilla=55 scrambled-eggs=80 refried-beans=25
chimichanga | Chimichanga | Chimichanga | 3 LD | 1 piece=190 | milk lactose wheat gluten soy beef pork redMeat | fndds 58104500 324 12.08 25.76 18.8
torta-de-jamon | Torta de jamón; torta | Ham torta | 2 BLD MX | 1 piece=223 | - | recipe telera-roll=75 ham=45 queso-fresco=25 refried-beans=25 avocado=25 tomato=20 mayonnaise=8
torta-de-milanesa | Torta de milanesa | Milanesa torta | 2 BLD MX | 1 piece=248 | poultry | recipe telera-roll=75 milanesa-de-res=95 refried-beans=25 avocado=25 tomato=20 mayonnaise=8
torta-de-pierna | Torta de pierna | Roast pork torta | 2 BLD MX | 1 piece=233 | - | recipe telera-roll=75 pork-roast=80 refried-beans=25 avocado=25 tomato=20 mayonnaise=8
torta-de-pollo | Torta de pollo | Chicken torta | 2 BLD MX | 1 piece=203 | - | recipe telera-roll=75 shredded-chicken=75 avocado=25 tomato=20 mayonnaise=8
torta-de-huevo | Torta de huevo | Egg torta | 2 BD MX | 1 piece=190 | - | recipe telera-roll=75 scrambled-eggs=90 refried-beans=25
torta-de-queso | Torta de queso; torta de panela | Cheese torta | 2 BLD MX | 1 piece=180 | - | recipe telera-roll=75 panela-cheese=60 avocado=25 tomato=20
torta-de-frijoles | Torta de frijoles | Bean torta | 2 BLD MX | 1 piece=155 | - | recipe bolillo-roll=65 refried-beans=70 queso-fresco=20
torta-de-atun | Torta de atún | Tuna torta | 3 BLD MX | 1 piece=200 | - | recipe telera-roll=75 tuna-salad=85 tomato=20 avocado=20
torta-de-cochinita | Torta de cochinita; torta de cochinita pibil | Cochinita torta | 2 BLD MX | 1 piece=185 | - | recipe bolillo-roll=75 cochinita-pibil=95 onion=15
torta-de-pastor | Torta de pastor; torta al pastor | Al pastor torta | 2 BLD MX | 1 piece=187 | - | recipe telera-roll=75 carne-al-pastor=90 pineapple=12 onion=10
torta-de-carnitas | Torta de carnitas | Carnitas torta | 3 BLD MX | 1 piece=185 | - | recipe telera-roll=75 carnitas=90 green-salsa=20
torta-de-bistec | Torta de bistec; torta de asada; pepito | Steak torta | 2 BLD MX | 1 piece=210 | - | recipe telera-roll=75 steak=85 refried-beans=25 avocado=25
torta-cubana | Torta cubana | Cubana torta | 3 BLD MX | 1 piece=372 | - | recipe telera-roll=90 milanesa-de-res=60 ham=30 frankfurter=35 pork-roast=40 scrambled-eggs=45 oaxaca-cheese=35 avocado=25 mayonnaise=12
torta-ahogada | Torta ahogada | Torta ahogada | 2 BLD MX | 1 piece=355 | - | recipe bolillo-roll=95 carnitas=90 refried-beans=25 red-salsa=130 onion=15
torta-de-tamal | Torta de tamal; guajolota | Tamale torta | 2 B MX | 1 piece=195 | - | recipe bolillo-roll=65 tamal-de-pollo=130
pambazo | Pambazo | Pambazo | 2 BLD MX | 1 piece=253 | - | recipe telera-roll=75 papas-con-chorizo=95 red-salsa=30 lettuce=15 sour-cream=15 queso-fresco=15 cooking-oil=8
cemita | Cemita; cemita poblana | Cemita | 3 BLD MX | 1 piece=280 | beef redMeat | recipe telera-roll=90 sesame-seeds=3 milanesa-de-cerdo=90 oaxaca-cheese=45 avocado=40 chipotle-in-adobo=12
molletes | Molletes | Molletes | 2 BD MX | 2 piece=110 | - | recipe bolillo-roll=33 refried-beans=35 monterey-jack-cheese=22 pico-de-gallo=20
molletes-con-chorizo | Molletes con chorizo | Chorizo molletes | 3 BD MX | 2 piece=105 | - | recipe bolillo-roll=33 refried-beans=35 monterey-jack-cheese=22 chorizo=15
cuernito-de-jamon-y-queso | Cuernito de jamón y queso | Ham and cheese croissant | 2 BD | 1 piece=117 | - | recipe croissant=60 ham=35 monterey-jack-cheese=22
`,
  },
];
