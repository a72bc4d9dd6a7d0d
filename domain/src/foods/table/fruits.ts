import type { FoodSection } from '../food-section';

export const FRUITS: FoodSection[] = [
  {
    group: 'fruit',
    rows: `
banana | Plátano; banano; guineo | Banana | 1 BDS | 1 piece=118 cup=150 small=101 large=136 slice=6 | - | sr28 09040 89 1.09 22.84 0.33
apple | Manzana | Apple | 1 BDS | 1 piece=182 cup=125 small=149 large=223 slice=25 | - | sr28 09003 52 0.26 13.81 0.17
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
blueberries | Arándanos azules; arándanos; mora azul | Blueberries; blueberry | 1 BDS | 0.5 cup=150 handful=40 piece=1.4 | - | fndds 63203010 64 0.7 14.57 0.31
fruit | Fruta; fruta picada; fruta de temporada | Fruit; fresh fruit; mixed fruit | 1 BDS | 1 cup=150 piece=185 | - | fndds 63100100 68 0.68 16.24 0.21
tangerine | Mandarina | Tangerine; mandarin; satsuma | 2 BDS | 1 piece=109 cup=195 | - | fndds 61125010 53 0.81 13.34 0.31
clementine | Clementina | Clementine | 3 BDS | 2 piece=85 | - | fndds 61100600 53 0.81 13.34 0.31
grapefruit | Toronja; pomelo | Grapefruit | 2 BDS | 0.5 piece=308 cup=180 | - | fndds 61101010 42 0.77 10.66 0.14
peach | Durazno; melocotón | Peach | 2 BDS | 1 piece=150 cup=155 | - | fndds 63135010 46 0.91 10.1 0.27
nectarine | Nectarina | Nectarine | 2 BDS | 1 piece=140 cup=155 | - | fndds 63131010 43 1.06 9.18 0.28
plum | Ciruela | Plum | 2 BDS | 2 piece=75 cup=155 | - | fndds 63143010 46 0.7 11.42 0.28
apricot | Chabacano; albaricoque | Apricot | 3 BDS | 3 piece=35 cup=155 | - | fndds 63103010 48 1.4 11.12 0.39
kiwi | Kiwi | Kiwi | 2 BDS | 1 piece=75 cup=180 | - | fndds 63126500 64 1.06 14 0.44
honeydew | Melón verde | Honeydew | 2 BDS | 1 cup=155 slice=125 | - | fndds 63127010 36 0.54 9.09 0.14
cherries | Cerezas | Cherries; cherry | 2 BDS | 1 cup=150 piece=7 | - | fndds 63115010 71 1.04 16.16 0.19
raspberries | Frambuesas | Raspberries; raspberry | 2 BDS | 1 cup=150 handful=40 piece=2 | - | fndds 63219000 57 1.01 12.9 0.19
blackberries | Zarzamoras; moras | Blackberries; blackberry | 2 BDS | 1 cup=150 handful=40 piece=5 | - | fndds 63201010 43 1.39 9.61 0.49
berries | Frutos rojos | Berries; mixed berries | 2 BDS | 1 cup=150 handful=40 | - | fndds 63200100 44 0.66 9.94 0.25
pomegranate | Granada | Pomegranate | 2 BDS | 0.5 cup=175 piece=250 | - | fndds 63145010 83 1.67 18.7 1.17
fig | Higo | Fig | 2 BDS | 2 piece=50 | - | fndds 63119010 74 0.75 19.18 0.3
passion-fruit | Maracuyá; granada china | Passion fruit | 3 BDS | 2 piece=18 cup=236 | - | fndds 63134010 97 2.2 23.38 0.7
lychee | Lichi | Lychee; litchi | 3 BDS | 8 piece=10 cup=190 | - | fndds 63126510 66 0.83 16.53 0.44
dragon-fruit | Pitahaya; pitaya | Dragon fruit | 3 BDS | 1 piece=75 cup=180 | - | fndds 63116010 68 0.68 16.24 0.21
starfruit | Carambola | Starfruit | 3 BDS | 1 piece=90 cup=100 | - | fndds 63109700 31 1.04 6.73 0.33
persimmon | Pérsimo; caqui | Persimmon | 3 BDS | 1 piece=170 | - | fndds 63139010 70 0.58 18.59 0.19
asian-pear | Pera asiática | Asian pear | 3 BDS | 1 piece=275 cup=125 | - | fndds 63137050 42 0.5 10.65 0.23
kumquat | Naranja china | Kumquat | 3 BDS | 5 piece=19 | - | fndds 61110010 71 1.88 15.9 0.86
prickly-pear | Tuna de nopal; tuna verde; tuna roja | Prickly pear; cactus fruit | 2 BDS MX | 2 piece=103 cup=149 | - | sr28 09287 41 0.73 9.57 0.51
mamey-sapote | Mamey | Mamey sapote | 2 BDS MX | 0.5 cup=175 piece=558 | - | sr28 09314 124 1.45 32.1 0.46
sapodilla | Chicozapote; zapote | Sapodilla | 3 BDS MX | 1 piece=170 cup=241 | - | sr28 09313 83 0.44 19.96 1.1
soursop | Guanábana | Soursop | 3 BDS MX | 0.5 cup=225 | - | sr28 09315 66 1 16.84 0.3
cherimoya | Chirimoya | Cherimoya | 3 BDS MX | 0.5 piece=235 cup=160 | - | sr28 09062 75 1.57 17.71 0.68
nance | Nanche; nance | Nance | 3 BDS MX | 0.5 cup=112 | - | sr28 09449 73 0.66 16.97 1.16
quince | Membrillo | Quince | 3 BDS MX | 1 piece=92 | - | sr28 09296 57 0.4 15.3 0.1
jackfruit | Yaca | Jackfruit | 3 BDS | 1 cup=165 | - | sr28 09144 95 1.72 23.25 0.64
tamarind | Tamarindo | Tamarind | 3 S | 5 piece=2 cup=120 | - | sr28 09322 239 2.8 62.5 0.6
baby-banana | Plátano dominico | Baby banana | 3 BDS MX | 3 piece=40 | - | sr28 09040 89 1.09 22.84 0.33
green-apple | Manzana verde | Green apple | 2 BDS | 1 piece=167 cup=109 | - | sr28 09502 58 0.44 13.61 0.19
fruit-salad | Ensalada de frutas; coctel de frutas | Fruit salad; fruit cup | 2 BDS | 1 cup=150 bowl=225 | - | fndds 63311000 59 0.64 13.94 0.21
canned-fruit-cocktail | Fruta en conserva | Canned fruit cocktail | 3 BDS | 0.5 cup=245 | - | fndds 63311170 48 0.43 12.41 0.09
canned-peaches | Duraznos en almíbar | Canned peaches | 3 BDS | 0.5 cup=250 | - | fndds 63135140 54 0.4 13.59 0.08
canned-pineapple | Piña en almíbar | Canned pineapple | 3 BDS | 0.5 cup=250 slice=56 | - | fndds 63141140 62 0.4 15.6 0.11
applesauce | Puré de manzana | Applesauce | 2 BDS | 0.5 cup=245 container=113 | - | fndds 63101120 52 0.27 12.26 0.16
baked-apple | Manzana al horno | Baked apple | 3 BDS | 1 piece=210 cup=190 | milk lactose | fndds 63101310 113 0.32 22.7 3.08
`,
  },
  {
    group: 'snack',
    rows: `
raisins | Pasas; pasitas | Raisins | 2 S | 1 handful=30 cup=160 tbsp=10 piece=0.5 | - | fndds 62125100 299 3.3 79.32 0.25
dried-cranberries | Arándanos secos; arándanos deshidratados | Dried cranberries; cranberries | 2 S | 1 handful=30 cup=160 tbsp=10 piece=0.5 | - | fndds 62109100 308 0.17 82.8 1.09
prunes | Ciruela pasa | Prunes | 2 S | 4 piece=8 cup=160 | - | fndds 62122100 240 2.18 63.88 0.38
dates | Dátiles | Dates | 2 S | 3 piece=8 cup=160 | - | fndds 62110100 282 2.45 75.03 0.39
dried-apricots | Chabacanos secos; orejones | Dried apricots | 3 S | 1 handful=30 cup=160 tbsp=10 piece=8 | - | fndds 62104100 241 3.39 62.64 0.51
dried-mango | Mango deshidratado | Dried mango | 3 S | 1 handful=30 cup=160 tbsp=10 piece=8 | - | fndds 62114050 319 2.45 78.58 1.18
dried-figs | Higos secos | Dried figs | 3 S | 3 piece=8 | - | fndds 62113100 277 3.3 63.9 0.92
dried-apple | Manzana deshidratada | Dried apple | 3 S | 1 handful=30 cup=90 tbsp=5.6 | - | fndds 62101100 243 0.93 65.89 0.32
dried-fruit | Fruta deshidratada; fruta seca | Dried fruit | 2 S | 1 handful=30 cup=160 tbsp=10 | - | fndds 62101050 298 2.28 78.62 0.62
banana-chips | Plátano deshidratado | Banana chips | 3 S | 1 handful=30 cup=72 tbsp=4.5 | - | fndds 62107200 519 2.3 58.4 33.6
`,
  },
];
