import type { FoodSection } from '../food-section';

export const VEGETABLES: FoodSection[] = [
  {
    group: 'starch',
    rows: `
potato | Papa cocida; papa; patata | Potato; boiled potato | 1 LD | 1 piece=167 cup=156 small=125 large=300 | - | sr28 11367 86 1.71 20.01 0.1
baked-potato | Papa al horno; papa asada | Baked potato | 1 LD | 1 piece=173 small=138 large=299 | - | sr28 11674 93 2.5 21.15 0.13
sweet-potato | Camote; batata | Sweet potato; yam | 1 LD | 1 piece=150 cup=250 small=80 large=235 | - | fndds 73403010 82 1.64 17.98 0.39
corn | Elote; maíz; elote cocido; granos de elote | Corn; corn on the cob; sweet corn | 1 LD | 1 piece=105 cup=165 | - | fndds 75216111 86 3.26 18.64 1.35
mashed-potatoes | Puré de papa; puré | Mashed potatoes | 2 LD | 1 cup=250 tbsp=15.6 | milk lactose | fndds 71501010 114 2.15 17.6 4.07
french-fries | Papas a la francesa; papas fritas | French fries; fries; small fry; medium fry; large fry | 2 LD | 1 serving=115 cup=60 piece=5 | soy | fndds 71400990 225 2.5 23.23 14.07
roasted-potatoes | Papas rostizadas; papas cambray; papas gajo | Roasted potatoes; potato wedges | 2 LD | 1 cup=160 tbsp=10 | - | fndds 71104030 126 1.87 20.45 4.25
home-fries | Papas doradas; papas salteadas | Home fries; breakfast potatoes | 2 BLD | 1 cup=200 tbsp=12.5 | - | fndds 71403020 197 1.92 18.4 13.03
hash-browns | Papa hash brown; papa rallada | Hash browns | 2 B US | 1 cup=160 piece=55 | soy | fndds 71404000 217 2.62 28.23 11.48
potato-tots | Bolitas de papa | Potato tots; tots | 3 LD US | 10 piece=8 cup=130 | soy | fndds 71505000 237 1.9 24.4 15.46
scalloped-potatoes | Papas gratinadas | Scalloped potatoes; potatoes au gratin | 3 LD | 1 cup=250 tbsp=15.6 | milk lactose wheat gluten | fndds 71305015 168 7.13 13.51 9.63
potato-salad | Ensalada de papa | Potato salad | 2 LD | 0.5 cup=275 tbsp=17.2 | egg soy | fndds 71601010 157 1.96 16.18 9.4
ensalada-rusa | Ensalada rusa | Russian salad | 3 LD MX | 1 serving=160 cup=200 | - | recipe potato=70 cooked-carrots=40 peas=30 mayonnaise=20
loaded-baked-potato | Papa rellena | Loaded baked potato | 3 LD | 1 piece=315 | milk lactose pork redMeat | fndds 71508020 153 4.09 17.43 7.69
potato-skins | Cáscaras de papa | Potato skins | 3 LD US | 3 piece=45 | milk lactose pork redMeat | fndds 71411000 215 7.64 15.52 13.68
cheese-fries | Papas con queso | Cheese fries | 3 LD | 1 serving=170 cup=92 | milk lactose soy | fndds 71402500 260 3.33 29.76 14.22
poutine | Poutine | Poutine | 3 LD US | 1 plate=330 | - | recipe french-fries=200 mozzarella=50 gravy=80
sweet-potato-fries | Camote frito | Sweet potato fries | 3 LD | 1 serving=115 cup=60 piece=5 | soy | fndds 73410340 156 1.49 16.35 9.42
mashed-sweet-potato | Puré de camote | Mashed sweet potato; sweet potato casserole | 3 LD | 0.5 cup=250 | milk lactose egg treeNut | fndds 73409000 99 1.89 17.22 2.56
plantain | Plátano macho | Plantain | 2 LD | 0.5 piece=235 cup=200 slice=25 | - | fndds 71900100 122 1.3 31.8 0.35
cassava | Yuca | Cassava | 3 LD | 1 cup=160 tbsp=10 | - | fndds 71930120 191 1.42 39.62 3.03
hominy | Maíz pozolero; cacahuazintle | Hominy | 3 LD | 1 cup=170 tbsp=10.6 | - | fndds 75217520 88 1.45 13.8 2.91
canned-corn | Elote de lata | Canned corn | 3 LD | 0.5 cup=165 tbsp=10.3 | - | fndds 75216113 67 2.29 14.34 1.22
creamed-corn | Elote cremoso | Creamed corn | 3 LD US | 0.5 cup=250 | milk lactose | fndds 75216153 72 1.74 18.13 0.42
`,
  },
  {
    group: 'vegetable',
    rows: `
vegetables | Verduras; verdura; vegetales; verduras al vapor; verduras cocidas | Vegetables; veggies; steamed vegetables | 1 LD | 1 cup=155 | - | fndds 75330080 28 1.76 5.59 0.34
green-salad | Ensalada verde; ensalada; ensalada mixta; ensalada de lechuga | Green salad; salad; side salad; garden salad | 1 LD | 2 cup=73 bowl=110 plate=150 | - | fndds 75143000 24 1.07 4.58 0.2
broccoli | Brócoli | Broccoli | 1 LD | 1 cup=155 | - | fndds 72201211 41 2.67 6.51 0.35
cactus-paddles | Nopales; nopal; nopalitos; nopal asado | Cactus paddles; cactus | 1 BLD MX | 1 cup=150 piece=70 | - | fndds 75213110 16 1.32 3.32 0.09
zucchini | Calabacita; calabacín; calabaza | Zucchini; summer squash; squash | 1 LD | 1 cup=180 piece=120 | - | fndds 75233011 21 1.3 4.1 0.35
carrot | Zanahoria | Carrot | 1 LDS | 1 piece=60 cup=120 | - | fndds 73101010 44 0.87 9.68 0.24
baby-carrots | Zanahorias baby; bastones de zanahoria | Baby carrots; carrot sticks | 3 LDS | 8 piece=10 large=15 serving=85 | - | sr28 11960 35 0.64 8.24 0.13
tomato | Jitomate; tomate; tomate rojo | Tomato | 1 BLD | 1 piece=123 cup=180 slice=20 | - | fndds 74101000 20 0.82 4.04 0.31
cucumber | Pepino | Cucumber | 1 LDS | 1 cup=120 piece=200 slice=10 | - | fndds 75111000 16 0.62 2.95 0.18
lettuce | Lechuga | Lettuce | 1 LD | 1 cup=35 | - | fndds 75113000 20 0.92 3.69 0.1
spinach | Espinacas | Spinach | 1 BLD | 2 cup=25 handful=30 | - | fndds 72125100 27 2.85 2.41 0.62
green-beans | Ejotes | Green beans; string beans | 1 LD | 1 cup=140 | - | fndds 75205021 42 2.05 7.7 0.29
chayote | Chayote | Chayote | 2 LD MX | 1 cup=160 piece=200 | - | sr28 11150 24 0.62 5.09 0.48
cauliflower | Coliflor | Cauliflower | 2 LD | 1 cup=155 | - | fndds 75214011 26 1.99 5.16 0.29
cauliflower-rice | Arroz de coliflor | Cauliflower rice | 3 LD | 1 cup=155 | - | fndds 75214011 26 1.99 5.16 0.29
asparagus | Espárragos | Asparagus | 2 LD | 6 piece=15 cup=180 | - | fndds 75202011 21 2.36 4.16 0.13
mushrooms | Champiñones; hongos; setas | Mushrooms | 2 BLD | 0.5 cup=155 piece=13 | - | fndds 75219011 39 3.61 5.15 0.43
raw-mushrooms | Champiñones crudos | Raw mushrooms | 3 LD | 1 cup=70 piece=18 | - | fndds 75115000 31 2.9 4.13 0.35
cabbage | Col; repollo | Cabbage | 2 LD | 1 cup=90 | - | fndds 75103000 31 0.96 6.38 0.23
cooked-cabbage | Col cocida | Cooked cabbage | 3 LD | 1 cup=150 | - | fndds 75211020 32 1 6.63 0.24
red-cabbage | Col morada | Red cabbage | 3 LD | 1 cup=90 | - | fndds 75105000 34 1.24 6.79 0.21
bok-choy | Col china | Bok choy | 3 LD | 1 cup=170 | - | fndds 75210010 14 1.56 2.26 0.21
brussels-sprouts | Coles de Bruselas | Brussels sprouts | 2 LD | 1 cup=155 piece=20 | - | fndds 75209011 45 3.51 9.3 0.31
kale | Col rizada | Kale | 2 LD | 1 cup=25 | - | fndds 72119190 43 2.92 4.42 1.49
collard-greens | Berza | Collard greens; collards | 3 LD US | 1 cup=130 | - | fndds 72107211 34 3.24 5.81 0.65
turnip-greens | Hojas de nabo | Turnip greens | 3 LD US | 1 cup=145 | - | fndds 72128211 20 1.14 4.35 0.23
cooked-spinach | Espinacas cocidas | Cooked spinach | 2 LD | 0.5 cup=180 | - | fndds 72125211 33 3.41 3.1 0.7
swiss-chard | Acelgas | Swiss chard; chard | 2 LD | 1 cup=150 | - | fndds 72104220 44 1.88 3.9 2.95
amaranth-greens | Quelites; quintoniles | Amaranth greens | 2 LD MX | 1 cup=132 | - | sr28 11004 21 2.11 4.11 0.18
purslane | Verdolagas | Purslane | 2 LD MX | 1 cup=115 | - | sr28 11428 18 1.49 3.55 0.19
lambsquarters | Quelite cenizo; huauzontle | Lambsquarters | 3 LD MX | 1 cup=185 | - | fndds 72120220 54 3.11 4.85 3.22
squash-blossoms | Flor de calabaza | Squash blossoms | 3 LD MX | 0.5 cup=134 | - | sr28 11417 15 1.09 3.3 0.08
watercress | Berros | Watercress | 3 LD | 1 cup=34 | - | fndds 72130100 11 2.3 1.29 0.1
arugula | Arúgula | Arugula | 2 LD | 1 cup=20 | - | fndds 75113080 25 2.58 3.65 0.66
romaine-lettuce | Lechuga romana; lechuga orejona | Romaine lettuce; romaine | 2 LD | 1 cup=35 | - | fndds 72116000 21 0.98 4.06 0.07
mixed-greens | Mezcla de lechugas; hojas verdes | Mixed greens; greens; spring mix | 2 LD | 2 cup=35 | - | fndds 75114000 21 1.31 3.43 0.21
celery | Apio | Celery | 2 LDS | 2 piece=40 cup=120 | - | fndds 75109000 17 0.49 3.32 0.16
jicama | Jícama | Jicama | 2 LDS | 1 cup=130 slice=6 | - | fndds 75111800 38 0.72 8.82 0.09
radishes | Rábanos | Radishes | 2 LD | 4 piece=5 cup=115 | - | fndds 75125000 16 0.68 3.4 0.1
beets | Betabel; remolacha | Beets; beetroot | 2 LD | 0.5 cup=170 piece=50 | - | fndds 75208011 45 1.67 9.93 0.18
cooked-carrots | Zanahoria cocida | Cooked carrots | 2 LD | 0.5 cup=155 | - | fndds 73102211 50 0.98 10.67 0.36
raw-broccoli | Brócoli crudo | Raw broccoli | 3 LD | 1 cup=90 | - | fndds 72201100 39 2.57 6.27 0.34
bell-pepper | Pimiento; pimiento morrón; pimiento rojo; chile morrón | Bell pepper; peppers; red pepper | 2 LD | 1 piece=120 cup=150 | - | fndds 75122200 31 0.9 6.65 0.13
green-pepper | Pimiento verde | Green pepper | 2 LD | 1 piece=120 cup=150 | - | fndds 75122100 23 0.72 4.78 0.11
poblano-pepper | Chile poblano; poblano; rajas de poblano | Poblano pepper | 2 LD MX | 1 piece=80 cup=149 | - | sr28 ~11333 20 0.86 4.64 0.17
eggplant | Berenjena | Eggplant; aubergine | 2 LD | 1 cup=95 | - | fndds 75217010 27 1.05 6.3 0.19
peas | Chícharos; guisantes | Peas; green peas | 2 LD | 0.5 cup=160 tbsp=10 | - | fndds 75224021 84 5.63 15.01 0.42
snow-peas | Chícharo chino | Snow peas; snap peas | 3 LD | 1 cup=160 | - | fndds 75231011 44 2.91 7.84 0.21
peas-and-carrots | Chícharos con zanahoria | Peas and carrots | 3 LD | 0.5 cup=160 | - | fndds 73111211 67 3.3 12.84 0.39
mixed-vegetables | Verduras mixtas; verduras congeladas | Mixed vegetables; frozen vegetables | 2 LD | 1 cup=180 | - | fndds 75311012 65 2.85 13.05 0.15
stir-fry-vegetables | Verduras orientales | Stir fry vegetables | 2 LD | 1 cup=127 | - | fndds 75340010 50 2.07 9.93 0.3
roasted-vegetables | Verduras asadas; verduras salteadas; verduras a la plancha | Roasted vegetables; grilled vegetables; roasted veggies; sauteed vegetables | 2 LD | 1 cup=166 | - | recipe zucchini=60 bell-pepper=40 carrot=40 onion=20 olive-oil=6
raw-vegetables | Verduras crudas | Raw vegetables; veggie sticks; crudites | 2 LDS | 1 cup=120 | - | fndds 75100250 30 1.19 5.83 0.26
peppers-and-onions | Pimientos con cebolla | Peppers and onions; fajita vegetables | 3 LD | 0.5 cup=140 | - | fndds 75306998 37 1.06 8.38 0.12
pumpkin | Calabaza de Castilla | Pumpkin | 3 LD | 1 cup=230 | - | fndds 73201020 52 1.05 6.77 2.84
butternut-squash | Calabaza mantequilla | Butternut squash; winter squash; acorn squash | 3 LD | 1 cup=225 | - | fndds 73303010 37 0.89 8.82 0.35
spaghetti-squash | Calabaza espagueti | Spaghetti squash | 3 LD US | 1 cup=155 | - | fndds 75233220 49 0.65 6.26 2.8
artichoke | Alcachofa | Artichoke | 3 LD | 1 piece=120 cup=150 | - | fndds 75100750 53 2.89 11.95 0.34
leek | Poro; puerro | Leek | 3 LD | 0.5 cup=170 piece=85 | - | fndds 75218400 88 1.57 14.74 3.05
turnip | Nabo | Turnip | 3 LD | 1 cup=160 | - | fndds 75234021 54 0.95 6.7 2.84
parsnip | Chirivía | Parsnip | 3 LD US | 1 cup=160 | - | fndds 75222020 92 1.29 16.47 2.84
okra | Okra | Okra | 3 LD US | 1 cup=160 | - | fndds 75220011 35 2.07 7.99 0.2
fried-okra | Okra frita | Fried okra | 3 LD US | 1 cup=90 | milk lactose egg wheat gluten | fndds 75414500 219 3.88 22.37 12.84
bean-sprouts | Germinado de soya | Bean sprouts | 3 LD | 1 cup=90 | soy | fndds 75101000 30 3.04 5.94 0.18
alfalfa-sprouts | Germinado de alfalfa; germinados | Alfalfa sprouts; sprouts | 3 LD | 1 cup=33 | - | fndds 75100500 23 3.99 2.1 0.69
hearts-of-palm | Palmitos | Hearts of palm | 3 LD | 0.5 cup=145 | - | fndds 75221160 134 2.62 24.8 2.74
fennel | Hinojo | Fennel | 3 LD | 1 cup=87 piece=235 | - | fndds 75109010 31 1.24 7.3 0.2
cherry-tomatoes | Jitomate cherry; tomates cherry | Cherry tomatoes; grape tomatoes | 2 LD | 1 cup=150 piece=17 | - | fndds 74101000 20 0.82 4.04 0.31
tomatillo | Tomate verde; tomatillo | Tomatillo | 3 LD MX | 2 piece=34 cup=132 | - | sr28 11954 32 0.96 5.84 1.02
sauerkraut | Chucrut | Sauerkraut | 3 LD | 0.5 cup=140 | - | fndds 75230000 40 0.9 4.16 2.53
kimchi | Kimchi | Kimchi | 3 LD | 0.5 cup=150 | fish shellfish | fndds 75502520 15 1.1 2.4 0.5
ratatouille | Ratatouille | Ratatouille | 3 LD | 1 cup=215 | - | fndds 75316050 67 1.09 5.77 4.73
creamed-spinach | Espinacas a la crema | Creamed spinach | 3 LD | 0.5 cup=200 | milk lactose wheat gluten | fndds 72125230 90 2.39 6.11 6.09
green-bean-casserole | Ejotes gratinados | Green bean casserole | 3 LD US | 1 cup=230 | milk lactose wheat gluten soy | fndds 75403020 56 1.96 7.05 2.21
stuffed-mushrooms | Champiñones rellenos | Stuffed mushrooms | 3 LD | 3 piece=25 | milk lactose egg wheat gluten pork redMeat | fndds 75414020 288 10.7 27.72 15
coleslaw | Ensalada de col | Coleslaw; slaw | 2 LD | 0.5 cup=220 | milk lactose egg soy | fndds 75141000 117 0.94 10.45 7.98
caesar-salad-without-dressing | Ensalada César sin aderezo | Caesar salad without dressing | 3 LD | 2 cup=79 | milk lactose wheat gluten soy | fndds 72116150 77 4 7.49 3.41
caesar-salad | Ensalada César | Caesar salad | 2 LD | 1 plate=180 bowl=180 cup=90 | - | recipe caesar-salad-without-dressing=150 caesar-dressing=30
greek-salad | Ensalada griega | Greek salad | 2 LD | 2 cup=105 bowl=158 | milk lactose | fndds 75146000 48 2.75 4.35 2.26
spinach-salad | Ensalada de espinacas | Spinach salad | 2 LD | 2 cup=74 bowl=111 | milk lactose egg wheat gluten pork redMeat | fndds 75147000 84 7.02 2.09 5.07
tomato-and-cucumber-salad | Ensalada de pepino y jitomate | Tomato and cucumber salad | 2 LD | 1 cup=159 | - | fndds 74506000 122 0.52 6.35 10.18
cucumber-salad | Ensalada de pepino | Cucumber salad | 3 LD | 1 cup=159 | - | fndds 75142600 34 0.5 6.79 0.13
carrot-salad | Ensalada de zanahoria | Carrot salad | 3 LD | 0.5 cup=175 | egg soy | fndds 73101110 212 1.25 17.62 15.74
avocado-salad | Ensalada con aguacate | Avocado salad | 3 LD | 2 cup=87 bowl=130 | - | fndds 75143100 54 1.29 5.5 3.39
broccoli-salad | Ensalada de brócoli | Broccoli salad | 3 LD US | 1 cup=154 | milk lactose egg soy pork redMeat | fndds 75140500 270 5.83 10.38 22.82
beet-salad | Ensalada de betabel | Beet salad | 3 LD | 1 plate=181 cup=150 | - | recipe beets=120 arugula=25 goat-cheese=20 walnuts=10 olive-oil=6
caprese-salad | Ensalada caprese | Caprese salad; caprese | 3 LD | 1 plate=211 | - | recipe tomato=130 mozzarella=70 basil=3 olive-oil=8
kale-salad | Ensalada de kale | Kale salad | 3 LD | 1 bowl=96 cup=50 | - | recipe kale=70 olive-oil=8 lime-juice=10 parmesan=8
seaweed-salad | Ensalada de algas | Seaweed salad | 3 LD | 1 serving=96 | - | recipe seaweed=80 sesame-oil=4 soy-sauce=6 sugar=4 sesame-seeds=2
seaweed | Algas | Seaweed | 3 LD | 0.5 cup=80 | - | fndds 75127500 41 3.51 7.94 0.49
`,
  },
];
