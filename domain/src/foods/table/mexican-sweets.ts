import type { FoodSection } from '../food-section';

export const MEXICAN_SWEETS: FoodSection[] = [
  {
    group: 'sweetBread',
    rows: `
pan-dulce | Pan dulce; pan de dulce; pieza de pan dulce | Mexican sweet bread | 1 BDS MX | 1 piece=65 | milk lactose egg wheat gluten soy pork redMeat | fndds 51160200 371 9.07 56.36 12.2
concha | Concha; conchita; concha de vainilla; concha de chocolate | Concha | 2 BDS MX | 1 piece=70 | milk lactose egg wheat gluten soy pork redMeat | fndds 51161270 374 8.73 56.35 12.82
oreja | Oreja; orejita | Palmier | 2 BDS MX | 1 piece=60 | - | recipe hojaldre=50 sugar=10
hojaldre | Hojaldre | Puff pastry | 3 BDS MX | 1 piece=50 | milk lactose egg wheat gluten soy | fndds 53452400 558 7.4 45.7 38.5
banderilla | Banderilla; campechana | Glazed puff pastry stick | 2 BDS MX | 1 piece=55 | - | recipe hojaldre=45 sugar=10
barquillo | Barquillo; cono de crema | Cream horn | 3 BDS MX | 1 piece=84 | - | recipe hojaldre=45 custard=35 sugar=4
beso | Beso; yoyo | Beso pastry | 3 BDS MX | 1 piece=88 | - | recipe pan-de-yema=65 jam=12 butter=5 sugar=6
pan-de-yema | Pan de yema; pan de huevo; semita | Egg yolk bread | 3 BDS MX | 1 piece=70 | milk lactose egg wheat gluten soy sesame pork redMeat | fndds ~51161250 367 9.42 56.38 11.58
pan-de-muerto | Pan de muerto | Day of the Dead bread | 2 BDS MX | 1 piece=80 slice=60 | sesame | recipe brioche=72 sugar=8
rosca-de-reyes | Rosca de Reyes; rosca | Three Kings bread | 2 BDS MX | 1 slice=82 | treeNut pork redMeat | recipe brioche=68 ate-de-guayaba=8 sugar=6
puerquito | Puerquito; cochinito de piloncillo; marranito | Gingerbread pig | 2 BDS MX | 1 piece=65 | milk lactose egg wheat gluten soy pork redMeat | fndds ~53230000 430 5.6 73.8 12.8
mantecada | Mantecada; quequito; panquecito | Mexican muffin | 2 BDS MX | 1 piece=55 | milk lactose egg treeNut wheat gluten soy | sr28 18956 467 6.81 53.16 25.24
garibaldi | Garibaldi | Garibaldi | 3 BDS MX | 1 piece=71 | - | recipe mantecada=55 jam=8 sugar=8
polvoron | Polvorón | Polvorón | 2 BDS MX | 1 piece=45 | milk lactose egg treeNut wheat gluten soy pork redMeat | fndds ~53239000 514 5.37 63.78 26.22
empanada-de-fruta | Empanada de fruta; empanada de piña; empanada de calabaza; empanada dulce | Fruit empanada | 2 BDS MX | 1 piece=75 | milk lactose egg wheat gluten soy pork redMeat | fndds 53453150 260 2.67 36.96 11.51
churro | Churro | Churro | 2 BDS | 2 piece=30 | milk lactose egg wheat gluten soy | fndds 53520200 419 6.05 48.87 22.21
churro-relleno | Churro relleno | Filled churro | 3 BDS MX | 1 piece=68 | - | recipe churro=50 dulce-de-leche=18
bunuelo | Buñuelo | Buñuelo | 3 BDS MX | 1 piece=45 | milk lactose egg wheat gluten pork redMeat | sr28 36416 462 8.02 48.57 26.24
pan-de-elote | Pan de elote; panqué de elote | Sweet corn cake | 2 BDS MX | 1 slice=105 piece=105 | - | recipe corn=45 condensed-milk=25 egg=18 butter=10 wheat-flour=7
mono | Moño | Bow tie pastry | 3 BDS MX | 1 piece=71 | - | recipe pan-de-yema=60 sugar=7 butter=4
trenza | Trenza; pan de pasas glaseado | Braided sweet bread | 3 BDS MX | 1 piece=70 | milk lactose egg wheat gluten soy pork redMeat | fndds ~51161280 368 8.29 58.57 11.39
gordita-de-nata | Gordita de nata | Cream griddle cake | 3 BDS MX | 1 piece=50 | - | recipe wheat-flour=24 heavy-cream=12 sugar=8 egg=6
mollete-dulce | Mollete dulce | Sweet mollete | 3 BDS MX | 2 piece=46 | - | recipe bolillo-roll=33 butter=7 sugar=6
`,
  },
  {
    group: 'dessert',
    rows: `
arroz-con-leche | Arroz con leche | Rice pudding | 2 DS | 0.5 cup=253 | milk lactose egg | sr28 36404 146 3.2 24.92 3.69
capirotada | Capirotada | Capirotada | 3 S MX | 1 serving=145 cup=200 | treeNut pork redMeat | recipe bolillo-roll=45 brown-sugar=25 raisins=10 peanuts=10 cotija-cheese=10 water=40 butter=5
fresas-con-crema | Fresas con crema | Strawberries and cream | 2 S MX | 1 glass=210 cup=210 | - | recipe strawberries=130 sour-cream=55 condensed-milk=25
platanos-fritos | Plátanos fritos; plátano macho frito | Fried plantains | 2 S MX | 1 serving=110 cup=169 | - | sr28 09447 236 1.42 40.77 7.51
camote-enmielado | Camote enmielado; camote en dulce | Candied sweet potato | 3 S MX | 1 serving=145 | - | recipe sweet-potato=120 brown-sugar=25
calabaza-en-tacha | Calabaza en tacha; dulce de calabaza | Candied pumpkin | 3 S MX | 1 serving=175 | - | recipe pumpkin=140 brown-sugar=35
gelatina-de-leche | Gelatina de leche | Milk gelatin | 2 S MX | 1 piece=117 cup=240 | - | recipe whole-milk=100 sugar=14 unflavored-gelatin=3
gelatina-de-mosaico | Gelatina de mosaico | Mosaic gelatin | 3 S MX | 1 slice=128 piece=128 cup=240 | - | recipe gelatin=80 evaporated-milk=25 condensed-milk=22 unflavored-gelatin=1
chocoflan | Chocoflán; pastel imposible | Chocoflán | 3 S MX | 1 slice=128 | treeNut | recipe flan=65 chocolate-cake=55 dulce-de-leche=8
chongos-zamoranos | Chongos zamoranos | Chongos zamoranos | 3 S MX | 1 serving=120 | egg | recipe ricotta=60 whole-milk=30 sugar=30
crepas-de-cajeta | Crepas de cajeta | Cajeta crepes | 3 S MX | 1 serving=118 | - | recipe crepe=70 dulce-de-leche=40 pecans=8
marquesita | Marquesita | Marquesita | 3 S MX | 1 piece=82 | - | recipe crepe=45 gouda=22 chocolate-hazelnut-spread=15
ensalada-de-manzana | Ensalada de manzana | Creamy apple salad | 3 S MX | 1 cup=174 | - | recipe apple=90 sour-cream=30 condensed-milk=15 canned-pineapple=25 pecans=8 raisins=6
mazapan | Mazapán | Peanut marzipan | 2 S MX | 1 piece=28 | - | recipe peanuts=16 sugar=12
palanqueta | Palanqueta | Peanut brittle | 2 S MX | 1 piece=40 | milk lactose peanut honey | fndds 91733000 486 7.57 71.24 18.98
alegria | Alegría; barra de amaranto | Amaranth bar | 2 S MX | 1 piece=34 | peanut treeNut | recipe puffed-amaranth=20 honey=8 brown-sugar=6
ate-de-guayaba | Ate de guayaba; ate de membrillo | Guava paste | 3 S MX | 1 slice=30 | - | fndds 91407100 292 0.1 72.56 0.27
cocada | Cocada | Coconut macaroon; macaroon | 3 S MX | 1 piece=40 | milk lactose egg treeNut wheat gluten | fndds ~53225000 460 3.02 61.22 22.55
dulce-de-tamarindo | Dulce de tamarindo | Tamarind candy | 2 S MX | 1 piece=20 | - | sr28 19921 368 0 91.96 0
gloria | Gloria; jamoncillo | Milk fudge | 3 S MX | 1 piece=22 | - | recipe dulce-de-leche=18 pecans=4
oblea-con-cajeta | Oblea con cajeta; oblea | Cajeta wafer | 3 S MX | 1 piece=17 | - | recipe dulce-de-leche=14 wheat-flour=3
boli | Boli; congelada | Freezer pop | 3 S MX | 1 piece=100 | - | fndds 91612000 79 0 19.23 0.24
mangonada | Mangonada; chamoyada | Mangonada | 3 S MX | 1 glass=265 | - | recipe mango=130 sorbet=110 chamoy=25
`,
  },
  {
    group: 'snack',
    rows: `
esquites | Esquites; elote en vaso | Esquites; street corn cup | 2 S MX | 1 glass=197 cup=197 | poultry | recipe corn=130 mayonnaise=14 cotija-cheese=10 lime-juice=8 water=35
elote-preparado | Elote preparado; elote con mayonesa | Mexican street corn; street corn | 2 S MX | 1 piece=137 | - | recipe corn=110 mayonnaise=14 cotija-cheese=12 chili-powder=1
chicharron | Chicharrón; chicharrón de cerdo | Pork rinds | 2 S | 1 serving=30 cup=30 handful=15 | pork redMeat | fndds 22709010 544 61.3 0 31.3
chicharron-de-harina | Chicharrón de harina; duros; duritos | Wheat puffs | 2 S MX | 1 bag=28 | - | recipe wheat-flour=20 cooking-oil=8
chicharron-preparado | Chicharrón preparado | Loaded wheat puff | 3 S MX | 1 piece=160 | - | recipe chicharron-de-harina=30 cabbage=35 tomato=25 sour-cream=20 avocado=20 cueritos=30
cueritos | Cueritos | Pickled pork skin | 3 S MX | 1 serving=50 | pork redMeat | fndds ~22707020 140 11.63 0.01 10.02
cacahuates-japoneses | Cacahuates japoneses | Japanese-style peanuts | 2 S MX | 1 handful=30 bag=55 | - | recipe peanuts=60 wheat-flour=28 sugar=8 soy-sauce=4
cacahuates-enchilados | Cacahuates enchilados | Chili peanuts | 2 S MX | 1 handful=30 bag=55 | - | recipe peanuts=96 chili-powder=3 salt=1
totopos-preparados | Totopos preparados | Loaded chips | 3 S MX | 1 bag=225 | - | recipe tortilla-chips=60 cucumber=50 jicama=40 cueritos=30 cacahuates-japoneses=25 chamoy=20
jicama-y-pepino-con-chile | Jícama y pepino con chile | Jicama and cucumber with chili | 2 S MX | 1 cup=130 glass=171 | - | recipe jicama=80 cucumber=80 lime-juice=10 chili-powder=1
mango-con-chile | Mango con chile | Mango with chili | 2 S MX | 1 cup=169 glass=169 piece=169 | - | recipe mango=160 lime-juice=8 chili-powder=1
mango-enchilado | Mango enchilado | Chili dried mango | 3 S MX | 1 handful=32 | - | recipe dried-mango=28 sugar=3 chili-powder=1
`,
  },
  {
    group: 'condiment',
    rows: `
chamoy | Chamoy | Chamoy | 3 S MX | 1 tbsp=15 | - | recipe jam=30 water=55 lime-juice=10 chili-powder=3 salt=2
`,
  },
];
