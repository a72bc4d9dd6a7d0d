import type { FoodSection } from '../food-section';

export const GRAINS: FoodSection[] = [
  {
    group: 'starch',
    rows: `
white-rice | Arroz blanco; arroz; arroz al vapor; arroz cocido | White rice; rice; steamed rice; basmati rice; jasmine rice | 1 LD | 1 cup=158 ladle=79 tbsp=9.9 | - | fndds 56205008 129 2.67 27.99 0.28
brown-rice | Arroz integral | Brown rice | 1 LD | 1 cup=195 ladle=98 tbsp=12.2 | - | fndds 56205018 123 2.43 25.76 1.11
mexican-rice | Arroz rojo; arroz a la mexicana; sopa de arroz | Mexican rice; Spanish rice; red rice | 1 LD MX | 1 cup=160 ladle=80 tbsp=15 | poultry | fndds 58163410 115 2.87 19.65 2.6
pasta | Pasta; espagueti; macarrones | Pasta; spaghetti; penne; macaroni | 1 LD | 1 cup=140 ladle=70 tbsp=8.8 | wheat gluten | fndds 56130000 157 5.76 30.68 0.92
quinoa | Quinoa; quinua | Quinoa | 2 LD | 1 cup=185 ladle=92 tbsp=11.6 | - | sr28 20137 120 4.4 21.3 1.92
fried-rice | Arroz frito; yakimeshi | Fried rice | 2 LD | 1 cup=198 ladle=99 tbsp=12.4 | egg shellfish wheat gluten soy sesame pork redMeat poultry | fndds 58150310 174 3.84 32.5 3.19
vegetable-fried-rice | Arroz frito con verduras | Vegetable fried rice | 3 LD | 1 cup=166 ladle=83 tbsp=10.4 | egg wheat gluten soy sesame | fndds 58150110 174 3.84 32.5 3.19
rice-with-vegetables | Arroz con verduras; arroz a la jardinera | Rice with vegetables | 2 LD | 1 cup=160 ladle=80 tbsp=10 | - | fndds 58160500 111 2.75 23.76 0.3
green-rice | Arroz verde; arroz poblano | Green rice | 3 LD MX | 1 cup=160 ladle=80 tbsp=15 | - | recipe white-rice=150 poblano-pepper=25 cilantro=4 cooking-oil=5 chicken-broth=10
yellow-rice | Arroz amarillo | Yellow rice | 3 LD | 1 cup=158 ladle=79 tbsp=9.9 | poultry | fndds 56205150 88 1.8 19.1 0.45
rice-pilaf | Arroz pilaf | Rice pilaf | 3 LD US | 1 cup=206 ladle=103 tbsp=12.9 | milk lactose wheat gluten poultry | fndds 58162310 137 3.29 24.08 3.03
wild-rice | Arroz salvaje | Wild rice | 3 LD US | 1 cup=164 ladle=82 tbsp=10.2 | - | fndds 56205210 100 3.97 21.21 0.34
sticky-rice | Arroz para sushi; gohan | Sticky rice; sushi rice | 3 LD | 1 cup=174 ladle=87 tbsp=10.9 | - | fndds 56205190 96 2.01 20.97 0.19
risotto | Risotto | Risotto | 3 LD | 1 cup=204 ladle=102 tbsp=12.8 | milk lactose poultry alcohol | fndds ~58164510 152 5.26 20.4 5.22
whole-wheat-pasta | Pasta integral | Whole wheat pasta | 2 LD | 1 cup=140 ladle=70 tbsp=8.8 | wheat gluten | fndds 56132990 148 5.95 29.89 1.7
gluten-free-pasta | Pasta sin gluten | Gluten-free pasta | 3 LD | 1 cup=140 ladle=70 tbsp=8.8 | - | fndds 56140100 179 3.2 38.05 1
noodles | Tallarines; fideos de huevo | Noodles; egg noodles | 2 LD | 1 cup=160 ladle=80 tbsp=10 | egg wheat gluten | fndds 56112000 137 4.51 25.01 2.06
rice-noodles | Fideos de arroz | Rice noodles | 3 LD | 1 cup=175 ladle=88 tbsp=10.9 | - | fndds 56117090 107 1.78 23.87 0.2
pasta-with-tomato-sauce | Espagueti rojo; pasta con salsa de tomate | Pasta with tomato sauce; spaghetti marinara | 2 LD | 1 cup=250 ladle=125 tbsp=15.6 | milk lactose wheat gluten | fndds 58146222 106 3.69 19.88 1.2
fettuccine-alfredo | Pasta Alfredo; espagueti blanco; espagueti a la crema | Fettuccine Alfredo | 2 LD | 1 cup=250 ladle=125 tbsp=15.6 | milk lactose egg wheat gluten | fndds 58146382 154 4.03 16.85 7.7
pesto-pasta | Pasta al pesto | Pesto pasta | 2 LD | 1 cup=160 plate=230 | - | recipe pasta=200 pesto=30
mac-and-cheese | Macarrones con queso | Mac and cheese; macaroni and cheese; mac n cheese | 2 LD | 1 cup=230 ladle=115 tbsp=14.4 | milk lactose wheat gluten | fndds 58145110 223 8.68 23.08 10.5
macaroni-salad | Ensalada de coditos; sopa fría; coditos | Macaroni salad | 2 LD | 1 cup=204 ladle=102 tbsp=12.8 | egg wheat gluten soy | fndds 58148110 221 4.46 24.65 11.52
pasta-salad | Ensalada de pasta | Pasta salad | 2 LD | 1 cup=204 ladle=102 tbsp=12.8 | milk lactose wheat gluten soy | fndds 58148114 133 3.7 20.9 3.72
gnocchi | Ñoquis | Gnocchi | 3 LD | 1 cup=188 ladle=94 tbsp=11.8 | milk lactose egg wheat gluten | fndds 58122220 135 2.44 17.2 6.33
couscous | Cuscús | Couscous | 3 LD | 1 cup=160 ladle=80 tbsp=10 | wheat gluten | fndds 56207160 111 3.77 23.11 0.16
bulgur | Bulgur | Bulgur | 3 LD | 1 cup=140 ladle=70 tbsp=8.8 | wheat gluten | fndds 56207110 83 3.06 18.48 0.24
barley | Cebada | Barley | 3 LD | 1 cup=170 ladle=85 tbsp=10.6 | gluten | fndds 56200410 139 2.2 27.23 2.74
millet | Mijo | Millet | 3 LD | 1 cup=170 ladle=85 tbsp=10.6 | - | fndds 56202000 118 3.5 23.57 1
buckwheat | Alforfón | Buckwheat | 3 LD | 1 cup=170 ladle=85 tbsp=10.6 | - | fndds 56200510 118 3.24 18.99 3.97
tabbouleh | Tabule | Tabbouleh | 3 LD | 1 cup=160 ladle=80 tbsp=10 | wheat gluten | fndds 58175110 127 1.64 9.65 9.66
polenta | Polenta | Polenta | 3 LD | 1 cup=240 ladle=120 tbsp=15 | - | fndds 56201516 58 1.12 12.47 0.28
stuffing | Relleno de pan | Stuffing | 3 LD US | 0.5 cup=200 | milk lactose egg wheat gluten soy poultry | fndds 51182010 177 3.14 21.71 8.51
`,
  },
  {
    group: 'cereal',
    rows: `
oatmeal | Avena; avena cocida; avena con agua | Oatmeal; porridge; cooked oats | 1 BD | 1 cup=240 bowl=360 ladle=120 tbsp=15 | gluten | fndds 56203056 64 2.21 11.36 1.09
oats | Hojuelas de avena; avena cruda; avena en hojuelas | Oats; rolled oats; dry oats; steel cut oats | 1 B | 0.5 cup=80 tbsp=5 | gluten | fndds 57602100 379 13.15 67.7 6.52
cereal | Cereal; cereal de caja | Cereal; breakfast cereal | 1 BD | 1 cup=35 bowl=52 | wheat gluten | fndds 57100100 379 7.74 77.71 4.01
pancakes | Hot cakes; hotcakes; panqueques | Pancakes; flapjacks | 1 B | 2 piece=50 small=20 large=90 | milk lactose egg wheat gluten soy | fndds 55101000 282 7.41 35.32 12.07
granola | Granola | Granola; muesli | 1 BS | 0.25 cup=110 tbsp=6.9 handful=30 | peanut treeNut wheat gluten soy sesame honey | fndds 57227000 420 9.82 67.35 13.01
oatmeal-with-milk | Avena con leche | Oatmeal with milk | 2 BD | 1 cup=240 bowl=360 | milk lactose gluten | fndds 56203066 116 5.56 16.23 3.25
instant-oatmeal | Avena instantánea | Instant oatmeal; apple cinnamon oatmeal | 2 B | 1 cup=240 packet=190 | gluten | fndds 56203130 102 2.44 20.23 1.25
overnight-oats | Avena remojada; avena nocturna | Overnight oats | 2 B | 1 cup=241 | - | recipe oats=45 whole-milk=120 greek-yogurt=60 chia-seeds=8 honey=8
corn-flakes | Hojuelas de maíz | Corn flakes; cornflakes | 2 BD | 1 cup=30 bowl=45 | gluten | fndds 57134000 365 6.4 79.52 1.6
sweetened-corn-flakes | Hojuelas azucaradas; cereal azucarado | Sweetened corn flakes; sugary cereal | 2 BD | 1 cup=40 bowl=60 | gluten | fndds 57348000 375 4.77 84.68 1.27
oat-ring-cereal | Aros de avena | Oat ring cereal; toasted oat cereal | 2 B | 1 cup=30 bowl=45 | wheat gluten | fndds 57123000 374 12.42 67.92 6.17
honey-oat-cereal | Aros de avena con miel | Honey oat cereal | 3 B | 1 cup=40 bowl=60 | treeNut wheat gluten honey | fndds 57241000 385 8.62 75.99 5.37
fruit-ring-cereal | Aros de cereal de frutas | Fruit ring cereal | 3 B | 1 cup=30 bowl=45 | wheat gluten | fndds 57221700 383 5.14 82.24 3.23
chocolate-cereal | Cereal de chocolate | Chocolate cereal | 2 B | 1 cup=40 bowl=60 | gluten soy | fndds 57126000 380 5.35 81.85 4.24
crisp-rice-cereal | Arroz inflado | Crisp rice cereal | 3 B | 1 cup=25 bowl=38 | gluten | fndds 57151000 358 6.96 79.81 1.21
bran-flakes | Cereal de salvado; cereal de fibra; cereal integral | Bran flakes; bran cereal | 2 B | 1 cup=50 bowl=75 | wheat gluten | fndds 57207000 361 9.65 75.03 2.42
raisin-bran | Cereal de salvado con pasas | Raisin bran | 3 B | 1 cup=60 bowl=90 | wheat gluten | fndds 57329000 353 8.13 78.74 1.18
cinnamon-cereal | Cereal de canela | Cinnamon cereal | 3 B | 1 cup=40 bowl=60 | wheat gluten soy | fndds 57125000 414 5.88 75.23 9.92
shredded-wheat | Cereal de trigo | Shredded wheat | 3 B | 1 cup=45 bowl=68 | wheat gluten | fndds 57417000 358 11.88 73.85 1.68
farina | Crema de trigo | Farina; wheat porridge | 3 B | 1 cup=240 bowl=360 | milk lactose wheat gluten | fndds 56206990 65 1.44 10.39 1.8
grits | Sémola de maíz | Grits | 2 B US | 1 cup=240 bowl=360 | milk lactose | fndds 56200990 71 1.19 12.2 1.84
whole-grain-pancakes | Hot cakes integrales | Whole grain pancakes | 3 B | 2 piece=50 | milk lactose egg wheat gluten soy | fndds 55105200 273 7.86 32.9 12.29
blueberry-pancakes | Hot cakes con fruta | Blueberry pancakes | 3 B | 2 piece=50 | milk lactose egg wheat gluten soy | fndds 55103000 232 5.86 30.63 9.54
oat-pancakes | Hot cakes de avena | Oat pancakes; banana pancakes | 2 B | 3 piece=51 | - | recipe oats=40 egg=50 banana=60 cooking-oil=3
waffle | Waffle; wafle | Waffle | 2 B | 1 piece=75 small=40 large=125 | milk lactose egg wheat gluten soy | fndds 55201000 373 8.7 41.5 18.82
toaster-waffle | Waffle congelado | Toaster waffle; frozen waffle | 3 B | 2 piece=35 | milk lactose egg wheat gluten soy | fndds 55200020 309 7.42 48.39 9.49
french-toast | Pan francés; torrejas | French toast | 2 B | 2 slice=65 piece=65 | milk lactose egg wheat gluten soy | fndds 55301000 273 10.36 32.34 11.38
crepe | Crepa | Crepe | 2 B | 2 piece=65 | milk lactose egg wheat gluten | fndds 55401000 224 8.85 22.02 11.29
`,
  },
];
