import type { FoodSection } from '../food-section';

export const EGGS: FoodSection[] = [
  {
    group: 'egg',
    rows: `
egg | Huevo; blanquillo; huevo entero | Egg; whole egg | 1 BD | 2 large=50 piece=50 small=38 | egg | sr28 01123 143 12.56 0.72 9.51
scrambled-eggs | Huevo revuelto; huevos revueltos | Scrambled eggs | 1 BD | 2 piece=55 cup=135 | egg | fndds 32130010 192 11.56 0.9 15.81
fried-egg | Huevo estrellado; huevo frito | Fried egg; eggs over easy; sunny side up eggs | 1 BD | 2 piece=55 | egg | fndds 31105030 192 11.56 0.9 15.81
boiled-egg | Huevo cocido; huevo duro; huevo hervido; huevo tibio | Boiled egg; hard boiled egg; soft boiled egg | 1 BDS | 2 piece=50 cup=136 | egg | sr28 01129 155 12.58 1.12 10.61
egg-white | Clara de huevo; claras | Egg white | 1 BD | 3 piece=33 cup=243 | egg | sr28 01124 52 10.9 0.73 0.17
poached-egg | Huevo pochado; huevo escalfado | Poached egg | 3 BD | 2 piece=50 cup=135 | egg | fndds 31103010 143 12.4 0.96 9.96
omelet | Omelette; omelet | Omelet; frittata | 2 BD | 1 serving=120 piece=120 | egg | fndds 32130070 143 12.36 0.96 9.93
cheese-omelet | Omelette de queso | Cheese omelet | 2 BD | 1 serving=140 piece=140 | milk lactose egg | fndds 32130170 171 13.41 1.49 12.34
ham-and-cheese-omelet | Omelette de jamón y queso | Ham and cheese omelet; Denver omelet | 2 BD | 1 serving=160 piece=160 | milk lactose egg pork redMeat | fndds 32130370 177 14 1.5 12.78
veggie-omelet | Omelette de verduras; omelette de espinacas; omelette de champiñones | Veggie omelet; spinach omelet; mushroom omelet | 2 BD | 1 piece=175 | - | recipe egg=100 spinach=25 mushrooms=35 onion=10 cooking-oil=5
egg-white-omelet | Omelette de claras | Egg white omelet | 2 BD | 1 serving=150 piece=150 | egg | fndds 32400300 92 9.13 2.49 5.09
egg-yolk | Yema de huevo; yema | Egg yolk | 3 BD | 1 piece=17 | egg | fndds 31111010 327 16.15 1.02 28.71
deviled-eggs | Huevos rellenos | Deviled eggs | 3 S US | 2 piece=30 | egg soy | fndds 32102000 198 11.52 1.07 15.9
quail-egg | Huevo de codorniz | Quail egg | 3 BD | 5 piece=9 | egg | fndds 31203000 158 13.01 0.41 11.06
egg-salad | Ensalada de huevo | Egg salad | 2 LD US | 0.5 cup=222 tbsp=13.9 | egg soy | fndds 32103000 257 10.26 1.01 23.14
egg-casserole | Cazuela de huevo | Egg casserole; breakfast casserole; egg bites | 3 BD US | 1 cup=164 | milk lactose egg wheat gluten pork redMeat | fndds 32105190 175 11.43 10.22 9.75
`,
  },
];
