import type { FoodSection } from '../food-section';

export const DESSERTS: FoodSection[] = [
  {
    group: 'dessert',
    rows: `
vanilla-ice-cream | Helado de vainilla; helado; nieve de vainilla | Vanilla ice cream; ice cream | 2 S | 2 scoop=66 cup=135 | milk lactose egg | fndds 13110100 207 3.5 23.6 11
chocolate-ice-cream | Helado de chocolate; nieve de chocolate | Chocolate ice cream | 2 S | 2 scoop=66 cup=135 | milk lactose egg soy | fndds 13110110 216 3.8 28.2 11
strawberry-ice-cream | Helado de fresa; nieve de fresa | Strawberry ice cream | 2 S | 2 scoop=66 cup=132 | milk lactose egg | sr28 19271 192 3.2 27.6 8.4
cookies-and-cream-ice-cream | Helado de galleta | Cookies and cream ice cream | 3 S | 2 scoop=66 cup=140 | milk lactose egg peanut treeNut wheat gluten soy | fndds 13110102 242 3.67 30.51 11.76
light-ice-cream | Helado light | Light ice cream | 3 S | 2 scoop=66 cup=135 | milk lactose egg | fndds 13130100 174 4.38 25.44 6.14
gelato | Gelato | Gelato | 3 S | 2 scoop=66 cup=175 | milk lactose egg treeNut | fndds 13110460 249 3.5 22.29 16.2
frozen-yogurt | Helado de yogur | Frozen yogurt; froyo | 2 S | 1 cup=175 | milk lactose egg | fndds 11459990 127 3 21.6 3.6
sorbet | Nieve; nieve de limón; sorbete | Sorbet | 2 S | 2 scoop=66 cup=200 | - | fndds 63430150 110 0.79 27.12 0.05
sherbet | Nieve de leche | Sherbet | 3 S | 2 scoop=66 cup=175 | milk lactose egg | fndds 13150000 144 1.1 30.4 2
ice-cream-cone | Cono de helado; barquillo de helado | Ice cream cone | 2 S | 1 piece=125 | milk lactose egg wheat gluten soy | fndds 13120740 229 3.75 28.47 11.13
ice-cream-bar | Paleta de helado; paleta de leche | Ice cream bar | 2 S | 1 piece=75 | milk lactose egg treeNut soy | fndds 13120100 331 4.1 24.5 24.1
ice-cream-sandwich | Sándwich de helado | Ice cream sandwich | 3 S | 1 piece=75 | milk lactose egg wheat gluten soy | fndds 13120500 264 4.28 35.88 11.8
sundae | Sundae | Sundae | 3 S | 1 serving=180 | milk lactose egg peanut treeNut soy | fndds 13121000 243 3.7 31.94 11.16
banana-split | Banana split | Banana split | 3 S | 1 serving=490 | milk lactose egg peanut treeNut soy | fndds 13121120 199 2.42 32.59 6.88
fruit-ice-pop | Paleta de hielo; paleta; paleta de agua; paleta de fruta | Fruit ice pop; ice pop | 2 S | 1 piece=80 | - | fndds 63420105 106 0.81 25.4 0.06
snow-cone | Raspado | Snow cone; shaved ice | 2 S | 1 glass=240 | - | fndds 91621000 128 0.4 32.6 0
gelatin | Gelatina; gelatina de agua | Gelatin | 2 DS | 0.5 cup=240 container=120 piece=120 | gelatin | fndds 91501010 60 1.22 14.19 0
sugar-free-gelatin | Gelatina light; gelatina sin azúcar | Sugar-free gelatin | 2 DS | 0.5 cup=240 container=120 piece=120 | gelatin | fndds 91511010 20 0.83 4.22 0
gelatin-with-fruit | Gelatina con fruta | Gelatin with fruit | 3 S | 0.5 cup=240 | gelatin | fndds 91501020 56 1.1 13.34 0.01
flan | Flan; flan napolitano | Flan | 2 S | 1 slice=110 piece=110 cup=260 | milk lactose egg | fndds 13210350 178 5.23 28.24 4.94
custard | Natilla; jericalla | Custard | 3 S | 0.5 cup=260 | milk lactose egg | fndds 13210300 97 5.08 10.97 3.64
creme-brulee | Crème brûlée | Creme brulee | 3 S | 1 serving=130 | milk lactose egg | fndds 13210370 113 4.06 17.85 2.83
chocolate-pudding | Pudín de chocolate | Chocolate pudding; pudding | 2 S | 0.5 cup=260 | milk lactose soy | fndds 13200110 142 2.09 23.01 4.6
vanilla-pudding | Pudín de vainilla | Vanilla pudding | 3 S | 0.5 cup=260 | milk lactose egg | fndds 13210280 130 1.45 22.6 3.78
banana-pudding | Pudín de plátano | Banana pudding | 3 S US | 0.5 cup=190 | milk lactose egg wheat gluten soy | fndds 13241000 160 2.57 28 4.26
tapioca-pudding | Tapioca | Tapioca pudding | 3 S | 0.5 cup=260 | milk lactose egg | fndds 13230500 130 1.95 21.69 3.88
chia-pudding | Pudín de chía | Chia pudding | 3 BS | 1 serving=185 cup=240 | - | recipe chia-seeds=25 almond-milk=150 maple-syrup=10
bread-pudding | Budín de pan; budín | Bread pudding | 3 S | 1 serving=130 cup=200 | milk lactose egg treeNut wheat gluten soy | fndds 13210110 156 5.6 23.53 4.86
chocolate-mousse | Mousse de chocolate; mousse | Chocolate mousse | 3 S | 0.5 cup=170 | milk lactose egg soy gelatin raw | fndds 13250000 212 4.2 16.23 15.12
tiramisu | Tiramisú | Tiramisu | 3 S | 1 slice=120 | milk lactose egg wheat gluten alcohol raw | fndds 13252600 353 5.65 29.44 23.86
panna-cotta | Panna cotta | Panna cotta | 3 S | 1 piece=126 | - | recipe heavy-cream=70 whole-milk=40 sugar=14 unflavored-gelatin=2
chocolate-covered-strawberries | Fresas con chocolate | Chocolate-covered strawberries | 3 S | 3 piece=25 | milk lactose soy | fndds 63401070 133 1.41 20.12 6.69
cake | Pastel; pastel de vainilla; pastel de cumpleaños | Cake; vanilla cake; birthday cake | 2 S | 1 slice=110 | milk lactose egg wheat gluten soy | fndds 53120270 359 2.4 54.95 14.33
chocolate-cake | Pastel de chocolate | Chocolate cake | 2 S | 1 slice=110 | milk lactose egg wheat gluten soy | fndds 53105270 345 3.29 52.25 15.2
tres-leches-cake | Pastel de tres leches | Tres leches cake | 2 S | 1 slice=110 | milk lactose egg wheat gluten soy | fndds 53118550 270 6.39 42 8.67
carrot-cake | Pastel de zanahoria | Carrot cake | 2 S | 1 slice=110 | milk lactose egg treeNut wheat gluten soy | fndds 53104260 374 2.49 51.8 17.52
red-velvet-cake | Pastel red velvet | Red velvet cake | 3 S | 1 slice=110 | milk lactose egg wheat gluten soy | fndds 53116520 355 2.79 54.36 14.58
lemon-cake | Pastel de limón | Lemon cake | 3 S | 1 slice=110 | milk lactose egg wheat gluten soy | fndds 53114100 339 2.42 51.9 13.53
black-forest-cake | Pastel selva negra | Black Forest cake | 3 S | 1 slice=110 | milk lactose egg wheat gluten soy alcohol | fndds 53102800 228 3.49 31.32 10.66
strawberry-shortcake | Pastel de fresas con crema | Strawberry shortcake | 3 S | 1 slice=110 | milk lactose egg wheat gluten soy | fndds 53123070 214 3.31 40.09 4.73
pineapple-upside-down-cake | Volteado de piña | Pineapple upside-down cake | 3 S | 1 slice=110 | milk lactose egg treeNut wheat gluten soy | fndds 53119000 273 2.38 39.11 12.18
angel-food-cake | Pastel de ángel | Angel food cake | 3 S US | 1 slice=55 | egg wheat gluten | fndds 53101100 257 6.1 58.7 0.3
ice-cream-cake | Pastel helado | Ice cream cake | 3 S | 1 slice=110 | milk lactose egg wheat gluten soy | fndds 53112100 283 2.95 39.28 12.67
jelly-roll | Niño envuelto; brazo de gitano | Jelly roll | 3 S | 1 slice=60 | milk lactose egg wheat gluten soy | fndds 53113000 285 3.14 64.54 1.52
cheesecake | Pay de queso; pastel de queso | Cheesecake | 2 S | 1 slice=110 | milk lactose egg wheat gluten soy | fndds 53104500 399 5.29 34.82 26.52
strawberry-cheesecake | Pay de queso con fruta | Strawberry cheesecake | 3 S | 1 slice=110 | milk lactose egg wheat gluten soy gelatin | fndds 53104550 387 4.8 38.23 23.88
cupcake | Cupcake | Cupcake | 2 S | 1 piece=65 | milk lactose egg wheat gluten soy | fndds 53100100 352 2.84 53.6 14.77
snack-cake | Pastelito de chocolate; pastelito | Snack cake | 2 S | 1 piece=50 | milk lactose egg wheat gluten soy beef redMeat gelatin | fndds 53108200 399 3.63 60.31 15.93
brownie | Brownie | Brownie | 2 S | 1 piece=50 | milk lactose egg treeNut wheat gluten soy | fndds 53204000 405 4.8 63.9 16.3
apple-pie | Pay de manzana; pay | Apple pie; pie | 2 S | 1 slice=150 | milk lactose egg wheat gluten soy pork redMeat | fndds 53301000 296 2.7 37.55 15.28
pumpkin-pie | Pay de calabaza | Pumpkin pie | 2 S US | 1 slice=150 | milk lactose egg wheat gluten soy pork redMeat | fndds 53347000 249 4.76 36.34 9.78
pecan-pie | Pay de nuez | Pecan pie | 3 S | 1 slice=150 | milk lactose egg treeNut wheat gluten soy pork redMeat | fndds 53385000 449 6.02 49.46 25.25
key-lime-pie | Pay de limón; carlota de limón | Key lime pie | 2 S | 1 slice=150 | milk lactose egg wheat gluten soy | fndds 53305800 322 5.78 42.16 14.92
lemon-meringue-pie | Pay de limón con merengue | Lemon meringue pie | 3 S | 1 slice=150 | milk lactose egg wheat gluten soy pork redMeat | fndds 53381000 294 4.53 43.69 11.34
cherry-pie | Pay de cereza | Cherry pie | 3 S US | 1 slice=150 | milk lactose egg wheat gluten soy pork redMeat | fndds 53305000 311 2.95 40.93 15.3
blueberry-pie | Pay de mora azul | Blueberry pie | 3 S US | 1 slice=150 | milk lactose egg wheat gluten soy pork redMeat | fndds 53304000 300 2.82 37.95 15.52
fruit-tart | Tarta de frutas; tartaleta | Fruit tart; tart | 3 S | 1 piece=125 | milk lactose egg treeNut wheat gluten soy gelatin | fndds 53300200 316 3 42.6 16.1
peach-cobbler | Cobbler de durazno | Peach cobbler; cobbler | 3 S US | 0.5 cup=250 | milk lactose egg wheat gluten soy | fndds 53410800 217 2.22 32.98 8.66
apple-crisp | Crumble de manzana | Apple crisp; apple crumble | 3 S US | 0.5 cup=250 | milk lactose treeNut wheat gluten soy | fndds 53415100 215 2.81 30.18 9.59
apple-strudel | Strudel de manzana | Apple strudel | 3 S | 1 piece=125 | milk lactose egg treeNut wheat gluten soy | fndds 53440000 281 1.96 37.18 14.08
baklava | Baklava | Baklava | 3 S | 1 piece=80 | milk lactose treeNut wheat gluten honey | fndds 53441110 440 6.58 37.55 29.34
cannoli | Cannoli | Cannoli | 3 S | 1 piece=85 | milk lactose egg treeNut wheat gluten soy pork redMeat | fndds 53452200 267 7.52 35.06 10.94
eclair | Choux; profiterol | Eclair; cream puff | 3 S | 1 piece=102 | milk lactose egg wheat gluten soy | fndds 53420000 280 4.2 11.05 24.39
chocolate-crepe | Crepa de chocolate; crepa dulce | Chocolate crepe | 3 S | 1 piece=80 | milk lactose egg treeNut wheat gluten soy | fndds 53430100 170 4.87 22.92 6.52
mooncake | Pastel de luna | Mooncake | 3 S | 1 piece=51 | egg peanut wheat gluten sesame pork redMeat | fndds 53452120 340 6.99 68.1 4.45
funnel-cake | Churro de feria | Funnel cake | 3 S US | 1 piece=90 | milk lactose egg wheat gluten soy | fndds 55801000 353 7.87 43.49 16.57
meringue | Merengue | Meringue | 3 S | 1 piece=20 | egg | fndds 32401000 324 7.17 75.34 0.04
macarons | Macarons | Macarons | 3 S | 2 piece=15 | - | recipe almonds=28 sugar=48 egg-white=16 butter=8
cookies | Galletas; galletas dulces | Cookies | 2 S | 3 piece=15 large=45 | milk lactose egg treeNut wheat gluten soy | fndds 53201000 492 5.1 65.36 24.72
chocolate-chip-cookies | Galletas con chispas de chocolate; galletas de chispas | Chocolate chip cookies | 2 S | 2 piece=20 large=45 | milk lactose egg treeNut wheat gluten soy | fndds 53206000 492 5.1 65.36 24.72
oatmeal-cookies | Galletas de avena | Oatmeal cookies; oatmeal raisin cookies | 2 S | 2 piece=30 | milk lactose egg treeNut wheat gluten soy | fndds 53233000 450 6.2 68.7 18.1
chocolate-sandwich-cookies | Galletas de chocolate rellenas; galletas de chocolate | Chocolate sandwich cookies | 2 S | 3 piece=11 | milk lactose wheat gluten soy | fndds 53209015 464 5.21 71 19.14
vanilla-sandwich-cookies | Galletas de vainilla rellenas | Vanilla sandwich cookies | 3 S | 3 piece=14 | milk lactose wheat gluten soy | fndds 53243000 483 4.5 72.1 20
peanut-butter-cookies | Galletas de cacahuate | Peanut butter cookies | 3 S | 2 piece=30 | milk lactose egg peanut wheat gluten soy | fndds 53234000 473 8.92 58.15 23.82
sugar-cookies | Galletas de azúcar | Sugar cookies | 3 S | 2 piece=30 | milk lactose egg wheat gluten soy | fndds 53241500 464 5.35 67.34 19.55
shortbread | Galletas de mantequilla | Shortbread | 3 S | 3 piece=11 | milk lactose egg wheat gluten soy | fndds 53239000 514 5.37 63.78 26.22
maria-cookies | Galletas Marías; Marías | Maria cookies | 2 BDS | 5 piece=7 | milk lactose egg wheat gluten soy | fndds 53241510 406 7.05 70.54 10.58
animal-crackers | Galletas de animalitos | Animal crackers | 3 S | 1 handful=28 piece=4 | milk lactose wheat gluten soy | fndds 53240000 446 6.9 74.1 13.8
wafer-cookies | Galletas de barquillo | Wafer cookies | 3 S | 3 piece=8 | milk lactose wheat gluten soy | fndds 53242000 502 3.84 70.64 23.24
gingersnaps | Galletas de jengibre | Gingersnaps; gingerbread cookies | 3 S | 3 piece=7 | milk lactose egg wheat gluten soy | fndds 53223000 416 5.6 76.9 9.8
fig-bars | Barritas de higo | Fig bars | 3 S | 2 piece=16 | milk lactose wheat gluten soy | fndds 53220030 348 3.7 70.9 7.3
biscotti | Biscotti | Biscotti | 3 S | 1 piece=32 | milk lactose egg treeNut wheat gluten | fndds 53203500 373 7.63 66.99 8.38
fortune-cookie | Galleta de la fortuna | Fortune cookie | 3 S | 1 piece=8 | egg wheat gluten soy | fndds 53222010 378 4.2 84 2.7
crispy-rice-treat | Barra de arroz inflado | Crispy rice treat | 3 S | 1 piece=38 | milk lactose gluten soy gelatin | fndds 53226500 417 3.4 80.5 9
graham-crackers | Galletas graham | Graham crackers | 3 S US | 2 piece=14 | wheat gluten soy honey | fndds 54102010 430 6.69 77.66 10.6
gluten-free-cookies | Galletas sin gluten | Gluten-free cookies | 3 S | 2 piece=30 | milk lactose egg treeNut soy | fndds 53261000 474 2.19 76.03 17.89
`,
  },
  {
    group: 'sweetBread',
    rows: `
donut | Dona; dona glaseada | Donut; doughnut; glazed donut | 2 BS | 1 piece=60 | milk lactose egg wheat gluten soy | fndds 53521110 421 6.14 47.93 22.7
chocolate-donut | Dona de chocolate | Chocolate donut | 2 BS | 1 piece=75 | milk lactose egg wheat gluten soy | fndds 53521130 416 5.13 50.98 21.68
sugar-donut | Dona de azúcar | Sugar donut; powdered donut | 2 BS | 1 piece=65 | milk lactose egg wheat gluten soy | fndds 53520130 431 4.9 51.12 23.01
jelly-donut | Dona rellena; berlinesa | Jelly donut | 3 BS | 1 piece=80 | milk lactose egg wheat gluten soy | fndds 53521140 390 4.94 52.33 18.16
donut-holes | Bolitas de dona | Donut holes | 3 BS US | 4 piece=15 | milk lactose egg wheat gluten soy | fndds 53520170 426 5.52 49.52 22.86
beignet | Beignet | Beignet | 3 BS US | 2 piece=45 | milk lactose egg wheat gluten soy | fndds 53520510 417 5.46 53.69 20.18
croissant | Cuernito; cuerno | Croissant | 2 BS | 1 piece=57 | milk lactose egg wheat gluten soy | fndds 51166000 406 8.2 45.8 21
chocolate-croissant | Chocolatín | Chocolate croissant | 3 BS | 1 piece=57 | milk lactose egg wheat gluten soy | fndds 51166200 421 7.4 49.4 22.79
cinnamon-roll | Rol de canela | Cinnamon roll | 2 BS | 1 piece=90 | milk lactose egg treeNut wheat gluten soy | fndds 51160110 452 4.45 48.6 26.61
muffin | Muffin | Muffin | 2 BS | 1 piece=130 small=66 | milk lactose egg treeNut wheat gluten soy | fndds 52301000 375 4.49 53 16.07
blueberry-muffin | Muffin de mora azul | Blueberry muffin | 2 BS | 1 piece=130 | milk lactose egg wheat gluten soy | fndds 52302010 375 4.49 53 16.07
chocolate-chip-muffin | Muffin de chocolate | Chocolate chip muffin; chocolate muffin | 3 BS | 1 piece=130 | milk lactose egg wheat gluten soy | fndds 52302500 402 5.77 55.4 19.04
bran-muffin | Muffin de salvado | Bran muffin | 3 BS | 1 piece=130 | milk lactose egg treeNut wheat gluten soy honey | fndds 52304010 208 6.26 38.67 5.01
banana-bread | Panqué de plátano; pan de plátano | Banana bread | 2 BS | 1 slice=60 | milk lactose egg treeNut wheat gluten soy | fndds 52405010 374 6.01 47.34 18.1
pound-cake | Panqué | Pound cake | 2 BS | 1 slice=55 | milk lactose egg treeNut wheat gluten soy | fndds 53116000 353 5 53.64 13.96
nut-bread | Panqué de nuez | Nut bread | 3 BS | 1 slice=49 | milk lactose egg treeNut wheat gluten soy | fndds 52403000 403 6.59 49.66 20.1
pumpkin-bread | Panqué de calabaza | Pumpkin bread | 3 BS US | 1 slice=60 | milk lactose egg treeNut wheat gluten soy | fndds 52404060 305 4.97 43.21 12.93
coffee-cake | Pastel de canela | Coffee cake | 3 BS US | 1 slice=58 | milk lactose egg treeNut wheat gluten soy | fndds 53610100 396 6.49 51.29 18.44
scone | Scone | Scone | 3 BS US | 1 piece=70 | milk lactose egg wheat gluten | fndds 52105100 382 6.67 48.07 18.35
danish-pastry | Pan danés | Danish pastry; danish; pastry | 2 BS | 1 piece=113 | milk lactose egg treeNut wheat gluten soy | fndds 53510100 371 5.4 47.8 18.5
toaster-pastry | Tarta para tostador | Toaster pastry | 2 BS US | 1 piece=54 | milk lactose wheat gluten soy gelatin | fndds 53530000 385 4.01 71.83 9.02
`,
  },
];
