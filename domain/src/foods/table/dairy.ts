import type { FoodSection } from '../food-section';

export const DAIRY: FoodSection[] = [
  {
    group: 'milk',
    rows: `
whole-milk | Leche entera; leche; leche de vaca | Whole milk; milk | 1 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk lactose | fndds 11111000 61 3.27 4.63 3.2
skim-milk | Leche descremada; leche light | Skim milk; nonfat milk; fat free milk | 1 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk lactose | fndds 11113000 34 3.43 4.92 0.08
lactose-free-milk | Leche deslactosada | Lactose-free milk | 1 BDS | 1 glass=244 cup=244 tbsp=15.2 | milk | fndds 11114330 50 3.36 4.9 1.9
soy-milk | Leche de soya; bebida de soya | Soy milk; soymilk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | soy | fndds 11320100 38 3.55 1.29 2.12
almond-milk | Leche de almendra; bebida de almendra | Almond milk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | treeNut | fndds 11350020 15 0.55 0.34 1.22
oat-milk | Leche de avena; bebida de avena | Oat milk; oatmilk | 2 BDS | 1 glass=244 cup=244 tbsp=15.2 | gluten | fndds 11360200 45 0.66 5.37 2.33
`,
  },
  {
    group: 'yogurt',
    rows: `
plain-yogurt | Yogur natural; yogur; yogurt; yoghurt | Plain yogurt | 1 BDS | 1 container=170 cup=245 tbsp=15.3 | milk lactose | fndds 11411200 63 5.25 7.04 1.55
greek-yogurt | Yogur griego; yogurt griego | Greek yogurt; nonfat Greek yogurt | 1 BDS | 1 container=170 cup=245 tbsp=15.3 | milk lactose | fndds 11411420 59 10.3 3.64 0.37
`,
  },
  {
    group: 'cheese',
    rows: `
queso-fresco | Queso fresco; queso; queso ranchero; queso blanco | Queso fresco; fresh cheese | 1 BLDS MX | 1 slice=30 cup=135 tbsp=8.4 | milk lactose | fndds 14133000 298 18.88 2.96 23.36
cheddar-cheese | Queso cheddar | Cheddar cheese; cheese; cheddar | 1 BLDS US | 1 slice=21 cup=113 tbsp=7.1 | milk lactose | fndds 14104100 409 23.3 2.44 34
cottage-cheese | Queso cottage; cottage | Cottage cheese | 1 BDS | 0.5 cup=226 tbsp=14.1 | milk lactose | fndds 14204010 82 11 4.31 2.3
`,
  },
];
