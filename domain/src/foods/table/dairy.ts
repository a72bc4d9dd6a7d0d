import type { FoodSection } from '../food-section';

export const DAIRY: FoodSection[] = [
  {
    group: 'milk',
    rows: `
whole-milk | Leche entera; leche; leche de vaca | Whole milk; milk | 1 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk lactose | fndds 11111000 61 3.27 4.63 3.2
skim-milk | Leche descremada; leche light | Skim milk; nonfat milk; fat free milk | 1 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk lactose | fndds 11113000 34 3.43 4.92 0.08
lactose-free-milk | Leche deslactosada; leche sin lactosa | Lactose-free milk | 1 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk | fndds 11114330 50 3.36 4.9 1.9
soy-milk | Leche de soya; bebida de soya | Soy milk; soymilk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | soy | fndds 11320100 38 3.55 1.29 2.12
almond-milk | Leche de almendra; bebida de almendra | Almond milk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | treeNut | fndds 11350020 15 0.55 0.34 1.22
oat-milk | Leche de avena; bebida de avena | Oat milk; oatmilk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | gluten | fndds 11360200 45 0.66 5.37 2.33
reduced-fat-milk | Leche semidescremada | Reduced-fat milk; 2% milk; two percent milk; 2 percent milk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk lactose | fndds 11112110 50 3.36 4.9 1.9
low-fat-milk | Leche baja en grasa | Low-fat milk; 1% milk; one percent milk; 1 percent milk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk lactose | fndds 11112210 43 3.38 5.18 0.95
lactose-free-skim-milk | Leche deslactosada light | Lactose-free skim milk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk | fndds 11114320 34 3.43 4.92 0.08
chocolate-milk | Leche con chocolate; leche de chocolate | Chocolate milk | 2 BDS | 1 glass=248 cup=248 tbsp=15.5 | milk lactose soy | fndds 11511000 65 3.44 10.98 0.83
strawberry-milk | Leche de fresa | Strawberry milk | 3 BDS | 1 glass=248 cup=248 tbsp=15.5 | milk lactose | fndds 11519040 65 3.2 8.54 2.06
goat-milk | Leche de cabra | Goat milk | 3 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk lactose | fndds 11116000 69 3.56 4.45 4.14
buttermilk | Suero de mantequilla | Buttermilk | 3 BDS US | 1 glass=244 cup=244 tbsp=15.2 | milk lactose | fndds 11115300 43 3.46 4.81 1.08
coconut-milk | Leche de coco; bebida de coco | Coconut milk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | - | fndds 11370000 31 0.21 2.92 2.08
rice-milk | Leche de arroz; bebida de arroz | Rice milk | 3 BDS | 1 glass=244 cup=244 tbsp=15.2 | - | fndds 11360000 47 0.28 9.17 0.97
sweetened-soy-milk | Leche de soya endulzada | Sweetened soy milk | 3 BDS | 1 glass=244 cup=244 tbsp=15.2 | soy | fndds 11320000 53 3.41 5.22 2.05
sweetened-almond-milk | Leche de almendra endulzada | Sweetened almond milk | 3 BDS | 1 glass=244 cup=244 tbsp=15.2 | treeNut | fndds 11350000 30 0.53 4.31 1.18
`,
  },
  {
    group: 'yogurt',
    rows: `
plain-yogurt | Yogur natural; yogur; yogurt; yoghurt | Plain yogurt | 1 BDS | 1 container=170 cup=245 tbsp=15.3 | milk lactose | fndds 11411200 63 5.25 7.04 1.55
greek-yogurt | Yogur griego; yogurt griego | Greek yogurt; nonfat Greek yogurt | 1 BDS | 1 container=170 cup=245 tbsp=15.3 | milk lactose | fndds 11411420 59 10.3 3.64 0.37
fruit-yogurt | Yogur de fruta; yogur de fresa; yogurt de fresa; yogur de sabor | Fruit yogurt; strawberry yogurt | 2 BDS | 1 container=150 cup=245 tbsp=15.3 | milk lactose gelatin | fndds 11432000 93 4.57 15.69 1.34
vanilla-yogurt | Yogur de vainilla | Vanilla yogurt | 2 BDS | 1 container=150 cup=245 tbsp=15.3 | milk lactose gelatin | fndds 11434200 82 4.51 13.02 1.36
nonfat-yogurt | Yogur light; yogur descremado | Nonfat yogurt; light yogurt | 2 BDS | 1 container=150 cup=245 tbsp=15.3 | milk lactose | fndds 11411300 50 4.23 8.08 0.09
whole-milk-yogurt | Yogur entero | Whole milk yogurt | 3 BDS | 1 container=150 cup=245 tbsp=15.3 | milk lactose | fndds 11411100 78 3.82 5.57 4.48
whole-milk-greek-yogurt | Yogur griego entero | Whole milk Greek yogurt | 3 BDS | 1 container=150 cup=245 tbsp=15.3 | milk lactose | fndds 11411400 94 8.78 4.75 4.39
flavored-greek-yogurt | Yogur griego de sabor | Flavored Greek yogurt | 2 BDS | 1 container=150 cup=245 tbsp=15.3 | milk lactose | fndds 11434010 91 9.11 10.78 1.33
drinkable-yogurt | Yogur para beber; yogur bebible; yogurt bebible | Drinkable yogurt | 2 BDS | 1 bottle=220 glass=245 cup=245 | milk lactose | fndds 11436000 74 3.65 12.55 1.07
kefir | Kéfir; búlgaros | Kefir | 2 BDS | 1 glass=244 cup=244 | milk lactose | fndds 11115400 52 3.59 7.48 0.96
labneh | Jocoque | Labneh | 3 BDS MX | 2 tbsp=15.3 cup=245 | milk lactose | fndds ~11411400 94 8.78 4.75 4.39
yogurt-parfait | Parfait de yogur | Yogurt parfait; parfait | 2 BDS | 1 serving=150 cup=200 | milk lactose peanut treeNut wheat gluten soy honey | fndds 11446000 104 5.25 16.08 2.18
soy-yogurt | Yogur de soya | Soy yogurt | 3 BDS | 1 container=150 cup=245 tbsp=15.3 | soy | fndds 41420380 90 4.83 12.27 2.63
coconut-milk-yogurt | Yogur vegetal de coco | Coconut milk yogurt | 3 BDS | 1 container=150 cup=226 tbsp=14.1 | - | fndds 42401100 108 2.37 12.91 5.61
almond-milk-yogurt | Yogur vegetal de almendra | Almond milk yogurt | 3 BDS | 1 container=150 cup=226 tbsp=14.1 | treeNut | fndds 42401200 128 3.03 12.98 7.03
`,
  },
  {
    group: 'cheese',
    rows: `
queso-fresco | Queso fresco; queso; queso ranchero; queso blanco | Queso fresco; fresh cheese | 1 BLDS MX | 1 slice=30 cup=135 tbsp=8.4 | milk lactose | fndds 14133000 298 18.88 2.96 23.36
cheddar-cheese | Queso cheddar | Cheddar cheese; cheese; cheddar | 1 BLDS US | 1 slice=21 cup=113 tbsp=7.1 | milk lactose | fndds 14104100 409 23.3 2.44 34
cottage-cheese | Queso cottage; cottage | Cottage cheese | 1 BDS | 0.5 cup=226 tbsp=14.1 | milk lactose | fndds 14204010 82 11 4.31 2.3
panela-cheese | Queso panela; panela; queso canasto | Panela cheese | 1 BLDS MX | 1 slice=40 cup=130 | - | recipe queso-fresco=65 full-fat-cottage-cheese=35
oaxaca-cheese | Queso Oaxaca; quesillo; queso asadero; queso de hebra | Oaxaca cheese | 1 BLDS MX | 1 serving=30 cup=132 | milk lactose | sr28 ~01166 356 22.6 2.87 28.26
chihuahua-cheese | Queso Chihuahua; queso menonita | Chihuahua cheese | 2 BLDS MX | 1 serving=30 slice=20 cup=132 | milk lactose | sr28 01167 374 21.56 5.56 29.68
monterey-jack-cheese | Queso manchego; manchego | Monterey Jack cheese; pepper jack; jack cheese | 2 BLDS | 1 slice=21 serving=30 cup=113 | milk lactose | fndds 14106200 392 22.62 1.9 32.63
cotija-cheese | Queso cotija; cotija | Cotija cheese | 2 BLDS MX | 1 tbsp=6.2 cup=100 | milk lactose | fndds 14134000 351 23.84 2.72 27.24
anejo-cheese | Queso añejo | Añejo cheese | 3 BLDS MX | 1 tbsp=8.2 cup=132 | milk lactose | fndds 14131000 373 21.44 4.63 29.98
ricotta | Requesón | Ricotta; ricotta cheese | 2 BLDS | 0.25 cup=246 tbsp=15.4 | milk lactose | fndds 14201500 148 9.6 6 9.46
full-fat-cottage-cheese | Queso cottage entero | Full-fat cottage cheese | 3 BLDS | 0.5 cup=210 tbsp=13.1 | milk lactose | fndds 14201010 103 11.62 4.6 4.22
mozzarella | Queso mozzarella | Mozzarella; mozzarella cheese | 2 BLDS | 1 serving=30 slice=21 cup=113 tbsp=7.1 | milk lactose | fndds 14107030 296 23.7 4.44 20.4
string-cheese | Queso en barrita | String cheese; cheese stick | 2 S US | 1 piece=28 | milk lactose | fndds 14107030 296 23.7 4.44 20.4
american-cheese | Queso amarillo; queso americano | American cheese | 2 BLDS | 1 slice=21 | milk lactose soy | fndds 14410110 340 16.79 7.16 27.16
swiss-cheese | Queso suizo | Swiss cheese; swiss | 2 BLDS | 1 slice=21 serving=30 | milk lactose | fndds 14109010 393 27 1.44 31
provolone | Queso provolone | Provolone | 3 BLDS | 1 slice=21 serving=30 | milk lactose | fndds 14108400 357 23.45 2.45 28.13
gouda | Queso gouda; queso de bola | Gouda | 2 BLDS | 1 slice=21 serving=30 | milk lactose | fndds 14105010 356 24.94 2.22 27.44
colby-jack-cheese | Queso colby | Colby Jack cheese | 3 BLDS US | 1 serving=30 slice=21 cup=113 tbsp=7.1 | milk lactose | fndds 14104250 393 23.19 2.24 32.37
muenster-cheese | Queso muenster | Muenster cheese | 3 BLDS US | 1 serving=30 slice=21 cup=113 tbsp=7.1 | milk lactose | fndds 14107200 368 23.41 1.12 30.04
gruyere | Queso gruyere | Gruyere | 3 BLDS | 1 serving=30 slice=21 cup=108 tbsp=6.8 | milk lactose | fndds 14105200 413 29.81 0.36 32.34
parmesan | Queso parmesano; parmesano | Parmesan; parmesan cheese | 2 BLDS | 1 tbsp=6.2 cup=100 | milk lactose | fndds 14108010 412 29.87 8.36 28.75
feta | Queso feta | Feta; feta cheese | 2 BLDS | 1 serving=30 slice=21 cup=150 tbsp=9.4 | milk lactose | fndds 14104400 273 19.71 5.58 19.08
goat-cheese | Queso de cabra | Goat cheese | 2 BLDS | 1 serving=30 slice=21 cup=140 tbsp=8.8 | milk lactose | fndds 14104700 364 21.58 0.12 29.84
blue-cheese | Queso azul; roquefort | Blue cheese | 3 BLDS | 1 serving=30 slice=21 cup=135 tbsp=8.4 | milk lactose | fndds 14101010 353 21.4 2.34 28.74
brie | Queso brie | Brie; camembert | 3 BLDS | 1 serving=30 slice=21 | milk lactose | fndds 14103020 334 20.75 0.45 27.68
paneer | Paneer | Paneer | 3 BLDS US | 1 serving=60 | milk lactose | fndds 14110050 299 15.86 22.46 15.52
shredded-cheese | Queso rallado | Shredded cheese | 2 BLDS | 0.25 cup=113 tbsp=7.1 | milk lactose | fndds 14120010 362 21.92 2.4 29.34
cream-cheese | Queso crema | Cream cheese | 2 BLDS | 2 tbsp=15 serving=30 | milk lactose | fndds 14301010 343 5.79 4.56 33.49
light-cream-cheese | Queso crema light | Light cream cheese | 3 BLDS | 2 tbsp=15 serving=30 | milk lactose | fndds 14303010 264 9.09 5.59 22.66
cheese-plate | Tabla de quesos | Cheese plate; cheese board | 3 S | 1 plate=155 | - | recipe brie=30 cheddar-cheese=30 gouda=30 grapes=40 saltine-crackers=15 walnuts=10
vegan-cheese | Queso vegano | Vegan cheese; dairy-free cheese | 3 BLDS | 1 slice=20 serving=30 | treeNut soy | recipe water=55 coconut-oil=22 cornstarch=23
`,
  },
];
