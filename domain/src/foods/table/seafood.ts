import type { FoodSection } from '../food-section';

export const SEAFOOD: FoodSection[] = [
  {
    group: 'seafood',
    rows: `
grilled-fish | Pescado a la plancha; pescado; filete de pescado; tilapia; pescado asado | Grilled fish; fish; white fish; fish fillet | 1 LD | 1 fillet=130 serving=120 | fish | fndds 26158013 142 25.46 0 4.42
salmon | Salmón; salmón al horno | Salmon; baked salmon | 1 LD | 1 fillet=140 serving=120 | fish | fndds 26137120 274 25.4 0.01 18.4
tuna | Atún; atún en agua; atún de lata | Tuna; canned tuna; tuna fish | 1 LD | 1 can=115 cup=135 packet=74 | fish | fndds 26155110 85 19 0.08 0.94
shrimp | Camarones; camarón cocido | Shrimp; prawns | 1 LD | 1 serving=120 piece=10 cup=135 | shellfish | fndds 26319130 90 17.19 1.15 1.28
fried-fish | Pescado frito; pescado empanizado; pescado capeado; filete de pescado empanizado; filete de pescado frito; filete empanizado | Fried fish; breaded fish; fried fish fillet | 2 LD | 1 fillet=90 serving=120 | milk lactose egg fish wheat gluten | fndds 26100140 269 16.05 11.72 17.23
steamed-fish | Pescado al vapor | Steamed fish | 2 LD | 1 fillet=90 serving=120 | fish | fndds 26100160 171 23.41 0 8.11
baked-fish | Pescado al horno | Baked fish | 2 LD | 1 fillet=90 serving=120 | fish | fndds 26100120 208 23 0.01 12.39
grilled-salmon | Salmón a la plancha; salmón asado | Grilled salmon | 2 LD | 1 fillet=140 serving=120 | fish | fndds 26137123 259 25.92 0 16.48
smoked-salmon | Salmón ahumado | Smoked salmon; lox | 2 BLD | 1 serving=56 slice=20 | fish raw | fndds 26137190 117 18.28 0 4.32
canned-salmon | Salmón enlatado | Canned salmon | 3 LD | 1 serving=85 cup=135 | fish | fndds 26137180 136 24.62 0 4.21
sashimi | Sashimi; salmón crudo | Sashimi; raw salmon | 3 LD | 6 piece=20 serving=120 | fish raw | fndds 26137100 188 20.44 0 11.16
tuna-steak | Filete de atún; medallón de atún; atún sellado | Tuna steak; ahi tuna | 2 LD | 1 fillet=140 serving=120 | fish | fndds 26153120 176 30.31 0.01 5.14
raw-tuna | Atún crudo | Raw tuna | 3 LD | 1 serving=100 | fish raw | fndds 26153100 109 24.4 0 0.49
tuna-in-oil | Atún en aceite | Tuna in oil | 2 LD | 1 can=115 cup=146 | fish soy | sr28 15119 198 29.13 0 8.21
sardines | Sardinas | Sardines | 2 LD | 1 serving=85 piece=12 can=75 | fish | fndds 26139180 208 24.62 0 11.45
cod | Bacalao | Cod | 2 LD | 1 fillet=140 serving=120 | fish | fndds 26109120 126 18.98 0.01 5.04
red-snapper | Huachinango; pargo | Red snapper; snapper | 2 LD | 1 fillet=90 serving=120 | fish | fndds 26133110 185 22.78 7.79 6.26
sea-bass | Robalo; lubina | Sea bass; bass | 2 LD | 1 fillet=90 serving=120 | fish | fndds 26141120 161 22.9 0.01 7.02
trout | Trucha | Trout | 2 LD | 1 fillet=90 serving=120 | fish | fndds 26151120 216 24.78 0.01 12.21
catfish | Bagre; basa | Catfish; swai | 2 LD | 1 fillet=90 serving=120 | fish | fndds 26107120 189 18.93 0.01 11.91
fried-catfish | Bagre frito | Fried catfish | 3 LD US | 1 fillet=90 serving=120 | milk lactose egg fish wheat gluten | fndds 26107140 255 13.49 11.72 16.68
flounder | Lenguado | Flounder; sole | 3 LD | 1 fillet=90 serving=120 | fish | fndds 26115120 128 15.42 0.01 6.93
haddock | Eglefino | Haddock | 3 LD US | 1 fillet=140 serving=120 | fish | fndds 26117120 126 20.26 0.01 5.1
halibut | Fletán | Halibut | 3 LD US | 1 fillet=140 serving=120 | fish | fndds 26118010 175 20.73 7.79 6.24
whiting | Merluza | Whiting; hake | 3 LD | 1 fillet=90 serving=120 | fish | fndds 26157120 153 22.75 0.01 6.16
mackerel | Sierra; macarela | Mackerel | 3 LD | 1 fillet=140 serving=120 | fish highMercury | fndds 26121120 237 24.94 0.01 14.33
pompano | Pámpano | Pompano | 3 LD | 1 fillet=90 serving=120 | fish | fndds 26131120 244 22.96 0.01 16.3
mahi-mahi | Pez dorado | Mahi mahi | 3 LD | 1 fillet=159 serving=120 | fish | sr28 15194 109 23.72 0 0.9
swordfish | Pez espada | Swordfish | 3 LD | 1 fillet=140 serving=120 | fish highMercury | fndds 26149110 231 21.89 7.79 11.82
shark | Cazón | Shark | 3 LD MX | 1 fillet=140 serving=120 | fish highMercury | fndds 26143110 216 23.27 7.79 9.58
smoked-fish | Pescado ahumado; marlín ahumado | Smoked fish | 3 LD | 1 serving=85 cup=135 | fish highMercury | fndds 26100190 116 25.23 0 0.96
anchovies | Anchoas | Anchovies | 3 LD | 5 piece=4 | fish | fndds 26101110 210 28.89 0 9.71
fish-sticks | Dedos de pescado; barritas de pescado | Fish sticks | 3 LD | 4 piece=20 | milk lactose egg fish wheat gluten soy | fndds 26100270 277 11.01 21.66 16.23
grilled-shrimp | Camarones a la plancha; camarones asados | Grilled shrimp | 2 LD | 1 serving=120 piece=10 cup=135 | shellfish | fndds 26319123 110 17.26 1.16 3.55
fried-shrimp | Camarones empanizados | Fried shrimp; breaded shrimp | 2 LD | 1 serving=120 piece=10 cup=135 | milk lactose egg shellfish wheat gluten | fndds 26319140 218 12.26 12.41 12.94
dried-shrimp | Camarón seco | Dried shrimp | 3 LD MX | 1 serving=15 | shellfish | fndds 26319170 250 51.05 0 3.4
octopus | Pulpo | Octopus | 2 LD | 1 serving=120 cup=135 | shellfish | fndds 26205110 226 13.25 13.39 12.96
squid | Calamar | Squid | 3 LD | 1 serving=120 cup=135 | shellfish | fndds 26213120 155 19.36 3.83 6.25
fried-calamari | Calamares fritos | Fried calamari; calamari | 3 LD | 1 serving=120 cup=135 | milk lactose egg shellfish wheat gluten | fndds 26213140 234 13.76 14.06 13.22
crab | Jaiba; cangrejo | Crab; crab legs | 3 LD | 1 serving=100 cup=135 | shellfish | fndds 26305160 83 17.88 0 0.74
imitation-crab | Surimi | Imitation crab | 2 LD | 1 serving=85 cup=135 | egg fish shellfish wheat gluten soy | fndds 27250520 95 7.62 15 0.46
lobster | Langosta | Lobster | 3 LD | 1 serving=140 cup=135 | shellfish | fndds 26311110 97 20.91 0 0.95
crawfish | Acociles; langostinos | Crawfish | 3 LD | 1 serving=100 cup=135 | shellfish | fndds 26309160 97 20.22 0 1.2
mussels | Mejillones | Mussels | 3 LD | 1 serving=120 piece=15 cup=135 | shellfish | fndds 26313110 109 15.06 4.67 2.84
clams | Almejas | Clams | 3 LD | 1 serving=100 piece=15 cup=135 | shellfish | fndds 26303160 109 18.57 4.52 1.22
oysters | Ostiones; ostras | Oysters | 3 LD | 6 piece=15 | shellfish raw | fndds 26315100 51 5.71 2.72 1.71
scallops | Callo de hacha; vieiras | Scallops | 3 LD | 1 serving=120 piece=15 | shellfish | fndds 26317121 108 15.3 4.04 2.89
seafood | Mariscos | Seafood; shellfish | 2 LD | 1 serving=120 cup=135 | shellfish | fndds 26300000 146 15.46 4.9 6.67
escargots | Caracoles | Escargots; snails | 3 LD | 6 piece=5 | milk lactose shellfish | fndds 26321110 158 19.99 2.48 6.91
`,
  },
];
