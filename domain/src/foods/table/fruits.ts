import type { FoodSection } from '../food-section';

export const FRUITS: FoodSection[] = [
  {
    group: 'fruit',
    rows: `
banana | Plátano; banano; guineo | Banana | 1 BDS | 1 piece=118 cup=225 small=101 large=136 slice=150 | - | sr28 09040 89 1.09 22.84 0.33
apple | Manzana | Apple | 1 BDS | 1 piece=182 cup=125 small=149 large=223 slice=109 | - | sr28 09003 52 0.26 13.81 0.17
orange | Naranja | Orange | 1 BDS | 1 piece=154 cup=180 slice=15 | - | fndds 61119010 50 0.92 11.78 0.14
papaya | Papaya | Papaya | 1 BDS | 1 cup=165 slice=100 | - | fndds 63133010 43 0.47 10.82 0.26
cantaloupe | Melón | Cantaloupe | 1 BDS | 1 cup=155 slice=70 | - | fndds 63109010 38 0.82 8.16 0.18
watermelon | Sandía | Watermelon | 1 BDS | 1 cup=155 slice=325 | - | fndds 63149010 30 0.61 7.55 0.15
pineapple | Piña | Pineapple | 1 BDS | 1 cup=165 slice=56 | - | fndds 63141010 60 0.46 14.09 0.21
strawberries | Fresas | Strawberries; strawberry | 1 BDS | 1 cup=150 piece=18 | - | fndds 63223020 36 0.64 7.96 0.22
mango | Mango | Mango | 1 BDS | 1 piece=210 cup=165 slice=25 | - | fndds 63129010 60 0.82 14.98 0.38
guava | Guayaba | Guava | 1 BDS | 2 piece=55 cup=165 | - | fndds 63125010 68 2.55 14.32 0.95
grapes | Uvas | Grapes | 1 BDS | 1 cup=150 piece=7 handful=50 | - | fndds 63123000 83 0.9 19.4 0.2
pear | Pera | Pear | 1 BDS | 1 piece=180 cup=125 slice=25 | - | fndds 63137010 59 0.37 15.18 0.15
blueberries | Arándanos azules; arándanos; mora azul | Blueberries; blueberry | 1 BDS | 0.5 cup=150 handful=40 | - | fndds 63203010 64 0.7 14.57 0.31
fruit | Fruta; fruta picada; fruta de temporada | Fruit; fresh fruit; mixed fruit | 1 BDS | 1 cup=150 piece=185 | - | fndds 63100100 68 0.68 16.24 0.21
`,
  },
];
