import type { FoodSection } from '../food-section';

export const MEATS: FoodSection[] = [
  {
    group: 'meat',
    rows: `
chicken-breast | Pechuga de pollo; pollo; pechuga; pollo a la plancha; pechuga asada; pechuga a la plancha | Chicken breast; chicken; grilled chicken; grilled chicken breast | 1 LD | 1 serving=120 piece=120 fillet=120 cup=135 | poultry | fndds 24123301 176 29.62 0 5.45
shredded-chicken | Pollo deshebrado; pollo cocido; pollo hervido | Shredded chicken; boiled chicken | 1 LD | 1 serving=100 cup=135 | poultry | fndds 24123120 149 27.96 0 3.26
steak | Bistec de res; bistec; carne; res; carne de res; bisteck | Steak; beef; meat; beef steak | 1 LD | 1 serving=120 piece=100 fillet=150 cup=135 | beef redMeat | fndds 21101000 229 27 0 12.88
ground-beef | Carne molida; carne molida de res; molida | Ground beef; hamburger meat | 1 LD | 1 serving=120 cup=125 | beef redMeat | fndds 21500100 261 25.55 0 16.82
pork-chop | Chuleta de cerdo; chuleta; chuleta de puerco | Pork chop | 1 LD | 1 piece=120 serving=120 | pork redMeat | fndds 22101010 195 26.97 0.01 9.17
pork | Carne de cerdo; cerdo; puerco; carne de puerco | Pork | 1 LD | 1 serving=120 cup=135 | pork redMeat | fndds 22000100 192 27.14 0 8.67
turkey | Pavo; guajolote; pavo al horno | Turkey; roast turkey | 2 LD | 1 serving=120 slice=60 cup=135 | poultry | fndds 24201000 139 28.81 0 2.06
`,
  },
  {
    group: 'curedMeat',
    rows: `
ham | Jamón; jamón de cerdo; jamón de pierna | Ham; deli ham | 1 BD | 2 slice=28 | pork redMeat | fndds 25230210 101 16.7 0.27 3.73
turkey-ham | Jamón de pavo | Turkey ham | 1 BD | 2 slice=28 | poultry | fndds 25230800 106 14.81 2.2 3.77
bacon | Tocino | Bacon | 1 B | 2 slice=16 | pork redMeat | fndds 22600200 484 37.41 1.9 35.8
chorizo | Chorizo; longaniza | Chorizo | 2 BD | 1 serving=50 piece=35 cup=140 | pork redMeat | fndds 25220710 341 19.3 2.63 28.1
`,
  },
];
