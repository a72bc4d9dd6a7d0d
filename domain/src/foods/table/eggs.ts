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
`,
  },
];
