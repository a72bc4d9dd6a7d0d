import type { FoodSection } from '../food-section';

export const MAINS: FoodSection[] = [
  {
    group: 'stew',
    rows: `
beef-stew | Estofado de res; estofado | Beef stew; stew | 2 LD | 1 cup=255 ladle=128 plate=300 | wheat gluten beef redMeat | fndds 27311410 107 8.76 6.29 5.07
chicken-stew | Estofado de pollo | Chicken stew | 2 LD | 1 cup=255 ladle=128 plate=300 | wheat gluten poultry | fndds 27341520 84 9.24 6.29 2.34
pork-stew | Estofado de cerdo | Pork stew | 3 LD | 1 cup=255 ladle=128 plate=300 | wheat gluten pork redMeat | fndds 27221150 109 8.35 6.29 5.42
lamb-stew | Estofado de cordero | Lamb stew | 3 LD | 1 cup=255 ladle=128 plate=300 | wheat gluten redMeat | fndds 27330210 117 8.19 6.29 6.39
chili | Chili con carne | Chili; beef chili | 2 LD US | 1 cup=255 bowl=382 ladle=128 | wheat gluten beef redMeat | fndds 27111406 118 9.8 10.25 4.33
chicken-chili | Chili de pollo | Chicken chili; turkey chili | 2 LD US | 1 cup=255 bowl=382 ladle=128 | wheat gluten poultry | fndds 27141500 99 10.2 10.25 2.08
meatloaf | Pastel de carne | Meatloaf; meat loaf | 2 LD | 1 slice=108 serving=150 | milk lactose egg wheat gluten beef redMeat | fndds 27214100 199 17.48 7.2 10.72
meatballs | Albóndigas en salsa italiana | Meatballs | 2 LD US | 4 piece=43 cup=235 | milk lactose egg wheat gluten beef pork redMeat | fndds 27160100 186 18.02 0.15 12.02
swedish-meatballs | Albóndigas suecas | Swedish meatballs | 3 LD US | 1 cup=246 ladle=123 plate=300 | milk lactose egg wheat gluten beef pork redMeat | fndds 27113300 170 12.48 6.29 10.3
salisbury-steak | Filete Salisbury | Salisbury steak | 3 LD US | 1 serving=180 | milk lactose egg wheat gluten soy beef redMeat | fndds 27112010 149 6.98 6.78 10.47
country-fried-steak | Bistec empanizado estilo sureño | Country fried steak; chicken fried steak | 3 LD US | 1 serving=170 | milk lactose egg wheat gluten soy beef redMeat | fndds 21104110 306 19.9 7.94 21.05
beef-stroganoff | Res Stroganoff | Beef stroganoff | 3 LD | 1 cup=256 ladle=128 plate=300 | milk lactose wheat gluten beef redMeat | fndds 27113100 150 10.06 6.21 9.33
beef-and-broccoli | Res con brócoli | Beef and broccoli | 2 LD | 1 cup=217 ladle=108 plate=300 | shellfish wheat gluten soy sesame beef redMeat | fndds 27415110 160 10.43 5.09 10.63
beef-stir-fry | Res salteada con verduras | Beef stir fry | 2 LD | 1 cup=162 ladle=81 plate=300 | shellfish wheat gluten soy sesame beef redMeat | fndds 27416400 102 10.73 4.44 4.81
chicken-stir-fry | Pollo salteado | Chicken stir fry; stir fry | 2 LD | 1 plate=290 cup=200 | - | recipe chicken-breast=120 stir-fry-vegetables=150 soy-sauce=12 cooking-oil=8
pepper-steak | Res con pimientos | Pepper steak | 3 LD | 1 cup=217 ladle=108 plate=300 | wheat gluten soy beef redMeat | fndds 27416150 145 11.88 4.34 9.12
beef-curry | Curry de res | Beef curry | 3 LD | 1 cup=240 ladle=120 plate=300 | milk lactose wheat gluten beef redMeat | fndds 27116100 113 7.57 6.53 6.57
chicken-curry | Pollo al curry; curry | Chicken curry; chicken tikka masala; butter chicken | 2 LD | 1 cup=240 ladle=120 plate=300 | milk lactose treeNut wheat gluten poultry | fndds 27146150 107 6.48 6.54 6.48
fish-curry | Curry de pescado | Fish curry | 3 LD | 1 cup=240 ladle=120 plate=300 | milk lactose fish wheat gluten | fndds 27150320 93 4.94 6.65 5.42
vegetable-curry | Curry de verduras | Vegetable curry | 3 LD | 1 cup=240 ladle=120 plate=300 | milk lactose treeNut wheat gluten | fndds 75440600 86 1.6 8.81 5.27
palak-paneer | Palak paneer | Palak paneer; saag paneer | 3 LD US | 1 cup=200 ladle=100 plate=300 | milk lactose treeNut | fndds 72125310 101 5.42 4.28 7.02
teriyaki-chicken | Pollo teriyaki | Teriyaki chicken; chicken teriyaki | 2 LD | 1 cup=244 ladle=122 plate=300 | wheat gluten soy sesame poultry | fndds 27145000 163 25.73 1.62 5.96
orange-chicken | Pollo a la naranja | Orange chicken | 2 LD | 1 cup=252 ladle=126 plate=300 | egg wheat gluten soy sesame poultry | fndds 27146350 262 14.46 22.46 12.68
general-tsos-chicken | Pollo General Tso | General Tso's chicken | 3 LD US | 1 cup=146 ladle=73 plate=300 | egg wheat gluten soy sesame poultry | fndds 27445150 295 12.9 23.99 16.36
sesame-chicken | Pollo con ajonjolí | Sesame chicken | 3 LD | 1 cup=252 ladle=126 plate=300 | egg wheat gluten soy sesame poultry honey | fndds 27146360 293 14.33 26.88 14.25
kung-pao-chicken | Pollo kung pao | Kung pao chicken | 3 LD | 1 cup=162 ladle=81 plate=300 | peanut treeNut wheat gluten soy sesame poultry | fndds 27445220 129 9.76 6.87 6.98
sweet-and-sour-chicken | Pollo agridulce | Sweet and sour chicken | 2 LD | 1 cup=252 ladle=126 plate=300 | egg wheat gluten soy poultry | fndds 27146100 250 10.1 23.86 12.65
sweet-and-sour-pork | Cerdo agridulce | Sweet and sour pork | 3 LD | 1 cup=226 ladle=113 plate=300 | egg wheat gluten soy pork redMeat | fndds 27120060 260 8.88 25.5 13.6
chop-suey | Chop suey | Chop suey | 3 LD | 1 cup=220 ladle=110 plate=300 | shellfish wheat gluten soy sesame poultry | fndds 27446100 83 9.78 3.84 3.23
barbecue-chicken | Pollo BBQ | Barbecue chicken; BBQ chicken | 2 LD | 1 serving=150 cup=240 | poultry | fndds 27146011 167 19 12.23 4.64
chicken-parmesan | Pollo a la parmesana | Chicken parmesan; chicken parm | 2 LD | 1 piece=182 | milk lactose egg wheat gluten poultry | fndds 27146300 174 16.25 8.3 8.34
chicken-cordon-bleu | Pechuga cordon bleu; pechuga rellena | Chicken cordon bleu | 3 LD | 1 piece=229 | milk lactose egg wheat gluten pork redMeat poultry | fndds 27146250 210 22.64 9.29 9.17
chicken-cacciatore | Pollo a la cazadora | Chicken cacciatore | 3 LD | 1 cup=244 ladle=122 plate=300 | wheat gluten poultry alcohol | fndds 27141000 174 13.19 6.92 10.62
creamy-chicken | Pollo a la crema; pollo en crema | Creamy chicken | 2 LD | 1 cup=241 ladle=120 plate=300 | milk lactose wheat gluten poultry | fndds 27143000 157 19.82 2.75 7.48
chicken-in-mushroom-sauce | Pollo en salsa de champiñones | Chicken in mushroom sauce; chicken marsala | 3 LD | 1 cup=256 ladle=128 plate=300 | milk lactose wheat gluten soy poultry alcohol | fndds 27144000 136 19.29 1.84 5.7
turkey-with-gravy | Pavo con gravy | Turkey with gravy | 3 LD US | 1 cup=244 ladle=122 plate=300 | milk lactose wheat gluten soy poultry | fndds 27142200 125 20.46 1.58 3.46
chicken-kebab | Brocheta de pollo | Chicken kebab; chicken skewer | 3 LD | 1 piece=154 | - | recipe chicken-breast=100 bell-pepper=30 onion=20 cooking-oil=4
beef-kebab | Brocheta de res; brocheta | Beef kebab; kebab | 3 LD | 1 piece=154 | - | recipe sirloin-steak=100 bell-pepper=30 onion=20 cooking-oil=4
pulled-pork | Cerdo deshebrado BBQ | Pulled pork | 2 LD US | 1 serving=140 cup=240 | pork redMeat | fndds 27120030 226 17.57 12.23 11.3
baby-back-ribs | Costillas BBQ | Baby back ribs; BBQ ribs | 2 LD | 1 serving=205 piece=45 | - | recipe pork-ribs=170 barbecue-sauce=35
sausage-and-peppers | Salchicha con pimientos | Sausage and peppers | 3 LD US | 1 cup=154 ladle=77 plate=300 | pork redMeat | fndds 27420470 247 13.99 3.26 19.87
corned-beef-hash | Picadillo de res curada | Corned beef hash | 3 B US | 1 cup=220 ladle=110 plate=300 | beef redMeat | fndds 27211400 164 8.73 9.27 10.24
stuffed-pepper | Pimiento relleno | Stuffed pepper; stuffed bell pepper | 3 LD | 1 piece=298 | milk lactose egg wheat gluten beef redMeat | fndds 58162110 178 7.83 9.93 11.66
cabbage-rolls | Rollos de col | Cabbage rolls | 3 LD | 2 piece=103 | egg beef redMeat | fndds 27315250 114 8.3 8.83 5.06
eggplant-parmesan | Berenjena a la parmesana | Eggplant parmesan | 3 LD | 1 cup=198 ladle=99 plate=300 | milk lactose egg wheat gluten | fndds 75412060 155 7.02 8.96 10.5
chicken-salad | Ensalada de pollo | Chicken salad | 2 LD | 0.75 cup=226 tbsp=14.1 | egg soy poultry | fndds 27446200 235 13.92 2.88 18.76
tuna-salad | Ensalada de atún; atún con mayonesa | Tuna salad | 2 LD | 0.75 cup=238 tbsp=14.9 | egg fish soy | fndds 27450060 194 10.07 2.89 15.84
shrimp-salad | Ensalada de camarón | Shrimp salad | 3 LD | 0.75 cup=182 | egg shellfish soy | fndds 27450070 196 10.68 1.27 16.2
crab-salad | Ensalada de surimi | Crab salad | 3 LD | 0.75 cup=208 | egg fish shellfish wheat gluten soy | fndds 27450130 197 4.07 8.66 16.28
shrimp-scampi | Camarones a la mantequilla | Shrimp scampi | 3 LD | 1 cup=250 ladle=125 plate=300 | milk lactose shellfish wheat gluten alcohol | fndds 27150230 192 15.41 2.27 12.98
crab-cakes | Tortitas de jaiba | Crab cakes | 3 LD | 2 piece=85 | milk lactose egg fish shellfish wheat gluten soy | fndds 27250040 214 14.4 4.48 14.97
salmon-patties | Tortitas de salmón | Salmon patties | 3 LD | 2 piece=85 | milk lactose egg fish wheat gluten soy | fndds 27250070 285 16.07 4.46 22.1
tuna-patties | Tortitas de atún; croquetas de atún | Tuna patties | 2 LD | 2 piece=60 | milk lactose egg fish wheat gluten soy | fndds 27250160 206 15.33 2.65 14.92
chicken-croquettes | Tortitas de pollo; croquetas de pollo | Chicken croquettes | 2 LD | 2 piece=60 | milk lactose egg wheat gluten poultry | fndds 27246300 262 20.83 2.59 18.75
beef-tartare | Carne tártara | Beef tartare; steak tartare | 3 LD | 1 serving=120 | egg fish beef redMeat raw | fndds 27116400 216 17.45 0.34 15.6
beef-carpaccio | Carpaccio de res | Beef carpaccio; carpaccio | 3 LD | 1 plate=103 | - | recipe raw-ground-beef=70 olive-oil=8 parmesan=10 arugula=15
tuna-tartare | Tártara de atún | Tuna tartare | 3 LD | 1 serving=152 | - | recipe raw-tuna=100 avocado=40 soy-sauce=8 sesame-oil=4
`,
  },
  {
    group: 'dish',
    rows: `
hamburger | Hamburguesa | Hamburger; burger | 1 LD | 1 piece=145 | milk egg wheat gluten soy sesame beef redMeat | fndds 27510521 288 17.51 20.68 14.38
cheeseburger | Hamburguesa con queso | Cheeseburger | 2 LD | 1 piece=165 | milk lactose egg wheat gluten soy sesame beef redMeat | fndds 27510155 296 17.87 18.71 16.15
double-cheeseburger | Hamburguesa doble | Double cheeseburger; double burger | 2 LD | 1 piece=270 | milk lactose egg wheat gluten soy sesame beef redMeat | fndds 27510257 300 19.64 11.79 18.84
bacon-cheeseburger | Hamburguesa con tocino | Bacon cheeseburger; bacon burger | 2 LD | 1 piece=206 | - | recipe cheeseburger=190 bacon=16
slider | Minihamburguesa | Slider | 3 LD US | 2 piece=80 | milk lactose egg wheat gluten soy sesame beef redMeat | fndds 27510191 297 18.09 17.9 16.41
turkey-burger | Hamburguesa de pavo | Turkey burger | 2 LD | 1 piece=145 | milk egg wheat gluten soy sesame poultry | fndds 27545100 234 20.03 20.68 7.69
fried-chicken-sandwich | Hamburguesa de pollo | Fried chicken sandwich; chicken burger; crispy chicken sandwich | 2 LD | 1 piece=140 | milk lactose egg wheat gluten soy sesame poultry | fndds 27540175 269 12.45 28.11 11.67
veggie-burger | Hamburguesa vegetariana | Veggie burger | 2 LD | 1 piece=160 | milk lactose egg wheat gluten soy sesame | fndds 41901010 224 12.96 30.82 5.2
vegan-burger | Hamburguesa vegana; hamburguesa de frijol | Vegan burger; black bean burger | 3 LD | 1 piece=215 | - | recipe bolillo-roll=60 black-beans=90 oats=15 onion=10 cooking-oil=5 lettuce=10 tomato=25
hot-dog | Hot dog; jocho; perro caliente | Hot dog; hotdog | 2 LD | 1 piece=102 | milk wheat gluten soy sesame beef pork redMeat poultry | fndds 27564000 296 10.85 23.73 17.37
chili-dog | Hot dog con chili | Chili dog | 3 LD US | 1 piece=166 | milk lactose wheat gluten soy sesame beef pork redMeat poultry | fndds 27564440 223 9.94 18.75 11.98
corn-dog | Banderilla de salchicha | Corn dog | 3 LD | 1 piece=88 | milk lactose egg wheat gluten soy beef pork redMeat poultry | fndds 27560300 250 8.57 26.96 12.02
sandwich | Sándwich; emparedado; sándwich de jamón de pavo | Sandwich | 1 BLD | 1 piece=163 | - | recipe whole-wheat-bread=56 turkey-ham=40 panela-cheese=25 tomato=25 lettuce=10 mayonnaise=7
ham-sandwich | Sándwich de jamón | Ham sandwich | 2 BLD | 1 piece=115 | milk egg wheat gluten soy pork redMeat | fndds 27520210 187 12.94 25.58 3.66
ham-and-cheese-sandwich | Sándwich de jamón y queso | Ham and cheese sandwich; ham and swiss sandwich; ham and swiss; ham and cheddar sandwich | 2 BLD | 1 piece=135 | milk lactose egg wheat gluten soy pork redMeat | fndds 27520220 213 14.08 22.43 7.46
turkey-sandwich | Sándwich de pavo | Turkey sandwich | 2 BLD | 1 piece=115 | milk egg wheat gluten soy poultry | fndds 27540010 189 12.03 26.51 3.68
turkey-and-cheese-sandwich | Sándwich de pavo y queso | Turkey and cheese sandwich; turkey and swiss sandwich; turkey and swiss; turkey and cheddar sandwich; turkey and provolone sandwich | 2 LD | 1 piece=135 | milk lactose egg wheat gluten soy poultry | fndds 27540020 215 13.31 23.22 7.47
chicken-sandwich | Sándwich de pollo | Chicken sandwich; grilled chicken sandwich | 2 LD | 1 piece=140 | milk egg wheat gluten soy sesame poultry | fndds 27540195 216 21.82 19.69 4.84
chicken-salad-sandwich | Sándwich de ensalada de pollo | Chicken salad sandwich | 2 LD | 1 piece=180 | milk egg wheat gluten soy poultry | fndds 27540120 246 12.42 18.32 13.7
tuna-sandwich | Sándwich de atún | Tuna sandwich; tuna salad sandwich | 2 LD | 1 piece=180 | milk egg fish wheat gluten soy | fndds 27550720 218 9.86 18.33 11.76
tuna-melt | Sándwich de atún con queso | Tuna melt | 3 LD US | 1 piece=200 | milk lactose egg fish wheat gluten soy | fndds 27550730 233 10.96 16.94 13.5
fish-sandwich | Sándwich de pescado | Fish sandwich | 3 LD | 1 piece=130 | milk lactose egg fish wheat gluten soy sesame | fndds 27550400 236 14.48 25.74 8.16
egg-salad-sandwich | Sándwich de ensalada de huevo | Egg salad sandwich | 3 LD US | 1 piece=180 | milk egg wheat gluten soy | fndds 32203010 260 9.98 17.07 16.62
grilled-cheese-sandwich | Sándwich de queso a la plancha | Grilled cheese sandwich; grilled cheese | 2 LD | 1 piece=116 | milk lactose wheat gluten soy | fndds 14640100 343 11.03 28.09 20.78
cheese-sandwich | Sándwich de queso | Cheese sandwich | 2 LD | 1 piece=102 | milk lactose egg wheat gluten soy | fndds 14640000 297 12.46 31.89 13.29
panela-sandwich | Sándwich de panela | Panela sandwich | 2 BD MX | 1 piece=156 | - | recipe whole-wheat-bread=56 panela-cheese=50 avocado=25 tomato=25
club-sandwich | Club sándwich | Club sandwich | 2 LD | 1 piece=250 | milk lactose egg wheat gluten soy pork redMeat poultry | fndds 27540124 241 15.81 20.62 10.35
blt | Sándwich de tocino | BLT; BLT sandwich | 2 LD US | 1 piece=105 | milk egg wheat gluten soy pork redMeat | fndds 27520610 231 10.89 29.71 7.54
roast-beef-sandwich | Sándwich de rosbif | Roast beef sandwich | 2 LD US | 1 piece=115 | milk egg wheat gluten soy beef redMeat | fndds 27513010 194 13.87 25.76 3.64
cheesesteak | Sándwich de bistec con queso | Cheesesteak; Philly cheesesteak | 2 LD US | 1 piece=290 | milk lactose wheat gluten soy sesame beef redMeat | fndds 27514030 270 18.39 21.48 12.03
reuben-sandwich | Sándwich Reuben | Reuben sandwich; Reuben | 3 LD US | 1 piece=215 | milk lactose egg wheat gluten soy beef redMeat | fndds 27510950 282 10.01 16.42 19.43
italian-sub | Baguette de carnes frías | Italian sub; sub; hoagie; sub sandwich | 2 LD | 1 piece=230 | milk lactose egg wheat gluten soy sesame beef pork redMeat | fndds 27560610 309 15.7 18.9 18.78
meatball-sub | Baguette de albóndigas | Meatball sub | 3 LD US | 1 piece=180 | milk lactose egg wheat gluten soy sesame beef pork redMeat | fndds 27510700 207 11.3 21.31 8.23
cuban-sandwich | Sándwich cubano | Cuban sandwich | 3 LD US | 1 piece=190 | milk lactose wheat gluten soy pork redMeat | fndds 27520410 228 15.86 16.3 10.69
pulled-pork-sandwich | Sándwich de cerdo BBQ | Pulled pork sandwich | 2 LD US | 1 piece=180 | milk wheat gluten soy sesame pork redMeat | fndds 27520510 243 14.97 24.86 8.83
sloppy-joe | Sloppy joe | Sloppy joe | 3 LD US | 1 piece=185 | milk wheat gluten soy sesame beef redMeat | fndds 27510100 185 11.32 19.95 6.42
bologna-sandwich | Sándwich de mortadela | Bologna sandwich | 3 LD | 1 piece=115 | milk egg wheat gluten soy beef pork redMeat poultry | fndds 27560130 274 9.87 28.49 13.33
veggie-sandwich | Sándwich de verduras | Veggie sandwich | 3 LD | 1 piece=165 | milk egg wheat gluten soy | fndds 58200210 120 3.94 21.53 2.11
peanut-butter-and-jelly-sandwich | Sándwich de crema de cacahuate y mermelada | Peanut butter and jelly sandwich; PB&J; PBJ; peanut butter and jelly | 2 BLS US | 1 piece=112 | milk peanut wheat gluten soy | fndds 42302010 361 11.42 45.22 16.6
peanut-butter-sandwich | Sándwich de crema de cacahuate | Peanut butter sandwich | 2 BLS | 1 piece=92 | milk peanut wheat gluten soy | fndds 42301010 382 13.88 39.85 20.21
lobster-roll | Sándwich de langosta | Lobster roll | 3 LD US | 1 piece=173 | - | recipe hot-dog-bun=50 lobster=100 mayonnaise=18 butter=5
croque-madame | Croque madame | Croque madame | 3 BL | 1 piece=198 | - | recipe white-bread=60 ham=45 gruyere=35 fried-egg=50 butter=8
gyro | Gyro | Gyro; shawarma | 3 LD | 1 piece=200 | milk lactose wheat gluten sesame beef redMeat | fndds 27516010 184 11.24 18.78 6.76
falafel-wrap | Pita de falafel | Falafel wrap | 3 LD | 1 piece=215 | milk lactose wheat gluten sesame | fndds 41901030 265 6.22 27.04 14.76
chicken-wrap | Wrap de pollo; wrap | Chicken wrap; buffalo chicken wrap | 2 LD | 1 piece=225 | - | recipe wrap-tortilla=70 chicken-breast=85 lettuce=25 tomato=30 ranch-dressing=15
chicken-caesar-wrap | Wrap César de pollo | Chicken Caesar wrap; Caesar wrap | 3 LD | 1 piece=211 | - | recipe wrap-tortilla=70 chicken-breast=85 romaine-lettuce=30 caesar-dressing=20 parmesan=6
turkey-wrap | Wrap de pavo | Turkey wrap | 2 LD | 1 piece=135 | milk lactose egg wheat gluten soy poultry | fndds 27540070 232 12.77 23.3 9.4
tuna-wrap | Wrap de atún | Tuna wrap | 3 LD | 1 piece=200 | egg fish wheat gluten soy | fndds 27550755 244 10.59 16.99 14.82
veggie-wrap | Wrap de verduras | Veggie wrap | 3 LD | 1 piece=165 | milk lactose egg wheat gluten soy sesame | fndds 58200250 160 5.42 19.71 6.55
cheese-pizza | Pizza de queso; pizza; pizza margarita | Cheese pizza; margherita pizza | 1 LD | 2 slice=86 | milk lactose wheat gluten soy | fndds 58106225 266 11.39 33.33 9.69
pepperoni-pizza | Pizza de pepperoni | Pepperoni pizza | 2 LD | 2 slice=88 | milk lactose wheat gluten soy beef pork redMeat | fndds 58106555 282 11.74 31.98 11.91
hawaiian-pizza | Pizza hawaiana | Hawaiian pizza | 2 LD | 2 slice=106 | milk lactose wheat gluten soy pork redMeat | fndds 58106755 234 10.98 28.21 8.59
sausage-pizza | Pizza de carnes | Sausage pizza; meat pizza | 2 LD | 2 slice=98 | milk lactose wheat gluten soy beef pork redMeat | fndds 58106625 280 11.5 30.62 12.35
supreme-pizza | Pizza suprema; pizza mexicana | Supreme pizza | 2 LD | 2 slice=102 | milk lactose wheat gluten soy beef pork redMeat | fndds 58106725 248 11.5 28.38 9.83
veggie-pizza | Pizza vegetariana | Veggie pizza | 2 LD | 2 slice=97 | milk lactose wheat gluten soy | fndds 58106325 242 10.31 30.71 8.69
calzone | Calzone | Calzone; stromboli | 3 LD | 1 piece=280 | milk lactose egg wheat gluten soy beef pork redMeat | fndds 58108010 343 14.84 31.31 17.69
pizza-pocket | Empanada de pizza | Pizza pocket | 3 LD US | 1 piece=130 | milk lactose egg wheat gluten soy beef pork redMeat | fndds 58126150 260 10.26 27.9 11.92
chicken-pot-pie | Pay de pollo | Chicken pot pie; pot pie | 2 LD US | 1 piece=250 cup=200 | milk lactose egg wheat gluten soy poultry | fndds 27347100 255 9.24 23.95 13.54
quiche | Quiche | Quiche | 3 BL | 1 slice=192 | milk lactose egg fish wheat gluten pork redMeat poultry | fndds 58125110 387 15.5 12.12 30.63
spinach-quiche | Quiche de espinacas | Spinach quiche | 3 BL | 1 slice=143 | milk lactose egg wheat gluten pork redMeat | fndds 58125120 299 10.29 11.68 23.51
fish-and-chips | Pescado con papas fritas | Fish and chips | 2 LD US | 1 plate=340 | - | recipe fried-fish=170 french-fries=150 tartar-sauce=20
shrimp-and-grits | Camarones con sémola | Shrimp and grits | 3 LD US | 1 bowl=380 | - | recipe shrimp=110 grits=240 cheddar-cheese=20 bacon=10
egg-sandwich | Sándwich de huevo | Egg sandwich; breakfast sandwich; egg and cheese sandwich | 2 BD | 1 piece=135 | milk lactose egg wheat gluten soy | fndds 34001110 248 11.99 22.85 12.04
sausage-egg-muffin | Muffin de huevo y salchicha | Sausage egg muffin | 2 B US | 1 piece=180 | milk lactose egg wheat gluten soy pork redMeat | fndds 34001310 264 12.89 16.04 16.52
ham-egg-muffin | Muffin de huevo y jamón | Ham egg muffin; egg muffin | 3 B US | 1 piece=145 | milk lactose egg wheat gluten soy pork redMeat | fndds 34001330 222 12.17 19.32 10.74
bacon-egg-and-cheese-biscuit | Bísquet de huevo con tocino | Bacon egg and cheese biscuit; bacon egg and cheese | 2 B US | 1 piece=160 | milk lactose egg wheat gluten soy pork redMeat | fndds 34001540 315 12.98 19.63 20.42
sausage-egg-and-cheese-biscuit | Bísquet de huevo con salchicha | Sausage egg and cheese biscuit; sausage egg and cheese | 3 B US | 1 piece=190 | milk lactose egg wheat gluten soy pork redMeat | fndds 34001520 316 12.01 17.04 22.14
sausage-biscuit | Bísquet con salchicha | Sausage biscuit | 3 B US | 1 piece=110 | milk lactose egg wheat gluten soy pork redMeat | fndds 34002130 372 10.66 27.21 24.47
croissant-sandwich | Cuernito de jamón y huevo | Croissant sandwich | 3 B | 1 piece=155 | milk lactose egg wheat gluten soy pork redMeat | fndds 34001430 284 12.29 18.81 17.76
bagel-sandwich | Bagel con huevo | Bagel sandwich; egg and cheese bagel | 3 B US | 1 piece=185 | milk lactose egg wheat gluten soy sesame | fndds 34001600 251 11.97 31.81 8.43
biscuits-and-gravy | Bísquets con gravy | Biscuits and gravy | 2 B US | 1 serving=220 | milk lactose egg wheat gluten soy pork redMeat | fndds 58128000 224 6.2 16.98 14.68
eggs-benedict | Huevos benedictinos | Eggs Benedict | 3 B | 2 piece=155 | milk lactose egg wheat gluten soy pork redMeat raw | fndds 32101500 288 13.81 8.48 22.1
breakfast-burrito | Burrito de desayuno | Breakfast burrito | 2 B US | 1 piece=190 | milk lactose egg wheat gluten soy pork redMeat | fndds 34003120 257 11.27 18.88 14.96
breakfast-taco | Taco de desayuno | Breakfast taco | 2 B US | 2 piece=108 | - | recipe flour-tortilla=35 scrambled-eggs=55 bacon=8 shredded-cheese=10
avocado-toast | Pan tostado con aguacate | Avocado toast | 2 BD | 1 slice=110 piece=110 | - | recipe sourdough-toast=45 avocado=65
acai-bowl | Bowl de açaí | Acai bowl; smoothie bowl | 3 B | 1 bowl=315 | - | recipe acai-juice=150 banana=80 strawberries=50 granola=35
spaghetti-bolognese | Espagueti a la boloñesa; pasta a la boloñesa | Spaghetti bolognese; spaghetti with meat sauce; pasta with meat sauce | 2 LD | 1.5 cup=250 plate=350 | milk lactose wheat gluten beef pork redMeat | fndds 58146322 125 5.86 19.15 2.58
spaghetti-and-meatballs | Espagueti con albóndigas | Spaghetti and meatballs; spaghetti with meatballs | 2 LD | 1 plate=400 cup=250 | - | recipe pasta=200 meatballs=130 marinara-sauce=70
spaghetti-carbonara | Espagueti a la carbonara | Spaghetti carbonara; carbonara | 2 LD | 1 plate=305 cup=200 | - | recipe pasta=220 bacon=25 egg=40 parmesan=20
chicken-alfredo | Pasta Alfredo con pollo | Chicken Alfredo | 2 LD | 1.5 cup=250 plate=350 | milk lactose egg wheat gluten poultry | fndds 58146422 157 6.32 16.69 7.03
chicken-pasta | Pasta con pollo | Chicken pasta | 2 LD | 1 plate=355 cup=220 | - | recipe pasta=180 chicken-breast=90 marinara-sauce=80 olive-oil=5
shrimp-pasta | Pasta con camarones | Shrimp pasta; seafood pasta | 3 LD | 1.5 cup=250 plate=350 | milk lactose egg fish shellfish wheat gluten | fndds 58146442 152 5.86 16.96 6.48
tuna-pasta | Pasta con atún | Tuna pasta | 2 LD | 1.5 cup=204 plate=350 | egg fish wheat gluten soy | fndds 58148130 200 6.69 20.88 9.9
lasagna | Lasaña | Lasagna | 2 LD | 1 piece=206 cup=250 | milk lactose egg wheat gluten beef pork redMeat | fndds 58130011 139 7.45 16.17 4.97
vegetable-lasagna | Lasaña de verduras | Vegetable lasagna | 3 LD | 1 piece=227 cup=250 | milk lactose egg wheat gluten | fndds 58130320 188 11.2 14.52 9.38
ravioli | Ravioles; ravioles de queso | Ravioli; cheese ravioli | 2 LD | 1.5 cup=250 plate=350 | milk lactose egg wheat gluten | fndds 58131520 98 3.98 15.22 2.3
meat-ravioli | Ravioles de carne | Meat ravioli | 3 LD | 1.5 cup=250 plate=350 | milk lactose egg wheat gluten beef pork redMeat | fndds 58131320 148 8.74 14.46 6.25
tortellini | Tortellini | Tortellini | 3 LD | 1.5 cup=250 plate=350 | milk lactose egg wheat gluten | fndds 58134620 149 6.18 23 3.65
baked-ziti | Pasta al horno | Baked ziti; baked pasta | 3 LD | 1.5 cup=250 plate=350 | milk lactose egg wheat gluten beef pork redMeat | fndds 58146120 147 7.61 13.34 7.1
tuna-casserole | Cazuela de atún | Tuna casserole; tuna noodle casserole | 3 LD US | 1.5 cup=224 plate=350 | milk lactose egg fish wheat gluten soy | fndds 27250610 168 10.12 15.41 7.3
chicken-casserole | Cazuela de pollo con arroz | Chicken casserole; casserole | 3 LD US | 1.5 cup=248 plate=350 | milk lactose wheat gluten soy poultry | fndds 27243400 135 5.67 15.43 5.48
cheeseburger-macaroni | Macarrones con carne | Cheeseburger macaroni | 3 LD US | 1.5 cup=246 plate=350 | milk lactose wheat gluten soy beef redMeat | fndds 27212050 137 9.12 12.26 5.42
chicken-and-dumplings | Pollo con bolitas de masa | Chicken and dumplings | 3 LD US | 1.5 cup=244 plate=350 | milk lactose egg wheat gluten poultry | fndds 27246100 144 15.69 8.04 5.55
shepherds-pie | Pastel de papa con carne | Shepherd's pie | 3 LD | 1.5 cup=200 plate=350 | milk lactose wheat gluten beef redMeat | fndds 27311510 123 7.64 8.72 6.3
latin-chicken-rice | Arroz guisado con pollo | Latin chicken rice | 3 LD | 1.5 cup=141 plate=350 | poultry | sr28 36401 174 12.02 20.03 5.06
paella | Paella | Paella | 2 LD | 1.5 cup=240 plate=350 | fish shellfish pork redMeat poultry | fndds 27360090 169 9.53 15.77 7.17
jambalaya | Jambalaya | Jambalaya | 3 LD US | 1.5 cup=244 plate=350 | shellfish pork redMeat poultry | fndds 27363100 161 13.76 8.65 7.97
gumbo | Gumbo | Gumbo | 3 LD US | 1.5 cup=244 plate=350 | fish shellfish wheat gluten pork redMeat poultry | fndds 27363000 89 8.16 6.55 3.43
chicken-biryani | Biryani de pollo | Chicken biryani; biryani | 3 LD US | 1.5 cup=196 plate=350 | milk lactose treeNut poultry | fndds 27243100 104 7.15 13.55 2.38
chicken-fried-rice | Arroz frito con pollo | Chicken fried rice | 2 LD | 1.5 cup=198 plate=350 | egg shellfish wheat gluten soy sesame poultry | fndds 58150320 173 7.28 27.62 3.66
shrimp-fried-rice | Arroz frito con camarón | Shrimp fried rice | 3 LD | 1.5 cup=198 plate=350 | egg shellfish wheat gluten soy sesame | fndds 58150510 166 6.68 27.85 2.97
lo-mein | Fideos chinos con pollo | Lo mein; chow mein | 2 LD | 1.5 cup=200 plate=350 | egg shellfish wheat gluten soy sesame poultry | fndds 58136160 130 9.15 16.15 3.15
pad-thai | Pad thai | Pad thai | 2 LD | 1.5 cup=200 plate=350 | egg fish shellfish peanut wheat gluten soy poultry | fndds 58137230 154 8.13 14.36 7.5
bibimbap | Bibimbap | Bibimbap | 3 LD | 1 bowl=450 cup=162 | egg fish wheat gluten soy sesame beef redMeat | fndds 58150100 76 5.5 8.11 2.44
ramen | Ramen | Ramen | 2 LD | 1 bowl=600 cup=245 | egg fish wheat gluten soy sesame pork redMeat poultry | fndds 58407056 127 7.13 13.95 4.57
pho | Pho | Pho | 3 LD | 1 bowl=600 cup=245 | fish wheat gluten soy beef redMeat | fndds 28310330 77 5.81 5.6 3.33
poke-bowl | Poke | Poke bowl | 2 LD | 1 bowl=398 | - | recipe white-rice=170 raw-tuna=100 avocado=40 edamame=30 cucumber=40 soy-sauce=15 sesame-seeds=3
quinoa-bowl | Bowl de quinoa | Quinoa bowl; grain bowl; buddha bowl | 2 LD | 1 bowl=390 cup=180 | - | recipe quinoa=160 chickpeas=80 roasted-vegetables=110 avocado=40
chicken-burrito-bowl | Bowl de burrito con pollo | Chicken burrito bowl; burrito bowl | 2 LD US | 1 bowl=450 cup=120 | milk lactose poultry | fndds 58102780 145 13.03 10.58 5.44
steak-burrito-bowl | Bowl de burrito con res | Steak burrito bowl | 2 LD US | 1 bowl=450 cup=120 | milk lactose beef pork redMeat | fndds 58102740 171 12.49 10.58 8.48
taco-salad | Ensalada de taco | Taco salad | 2 LD US | 1 bowl=350 cup=122 | milk lactose wheat gluten beef pork redMeat | fndds 58101930 179 7.45 16.49 9.32
chicken-caesar-salad | Ensalada César con pollo | Chicken Caesar salad | 2 LD | 1 plate=280 bowl=280 cup=110 | - | recipe caesar-salad=180 chicken-breast=100
grilled-chicken-salad | Ensalada con pollo; ensalada con pollo asado | Grilled chicken salad | 2 LD | 1 plate=300 bowl=300 cup=110 | - | recipe green-salad=170 chicken-breast=110 vinaigrette=20
cobb-salad | Ensalada Cobb; ensalada del chef | Cobb salad; chef salad | 2 LD US | 1 plate=350 cup=105 | milk lactose egg pork redMeat poultry | fndds 75148010 93 11.32 2.65 4.33
sushi | Sushi; rollo de sushi | Sushi; sushi roll | 2 LD | 8 piece=30 | milk lactose egg fish shellfish wheat gluten soy sesame raw | fndds 58151100 94 2.92 18.39 0.67
california-roll | Rollo California | California roll | 2 LD | 8 piece=30 | milk lactose egg fish shellfish wheat gluten soy sesame | fndds 58151180 94 2.92 18.39 0.67
salmon-roll | Rollo de salmón | Salmon roll | 3 LD | 8 piece=30 | milk lactose fish wheat gluten soy sesame raw | fndds 58151200 103 6.88 15.3 1.28
tuna-roll | Rollo de atún | Tuna roll; spicy tuna roll | 3 LD | 8 piece=30 | egg fish wheat gluten soy sesame raw | fndds 58151220 97 7.4 15.3 0.26
shrimp-roll | Rollo de camarón | Shrimp roll | 3 LD | 8 piece=30 | milk lactose egg shellfish wheat gluten soy sesame | fndds 58151210 100 7.01 15.67 0.55
vegetable-roll | Rollo de verduras; rollo de pepino | Vegetable roll; cucumber roll; avocado roll | 3 LD | 8 piece=22 | wheat gluten soy sesame | fndds 58151230 93 1.8 17.65 1.47
nigiri | Nigiri | Nigiri | 3 LD | 4 piece=35 | fish wheat gluten soy raw | fndds 58151420 107 8.92 13.39 1.74
rice-ball | Onigiri | Rice ball | 3 LD | 2 piece=112 | - | recipe sticky-rice=90 tuna-salad=20 seaweed=2
dumplings | Dumplings | Dumplings; dim sum | 2 LD | 5 piece=25 | egg shellfish wheat gluten soy sesame pork redMeat | fndds 58112510 113 6.9 11.07 4.6
gyoza | Gyozas | Gyoza; potstickers; wontons | 3 LD | 5 piece=25 | egg shellfish wheat gluten soy sesame pork redMeat | fndds 58111110 192 8.76 14.05 11.13
bao-bun | Bao | Bao bun; steamed bun | 3 LD | 2 piece=100 | milk lactose shellfish wheat gluten soy sesame pork redMeat | fndds 58123110 273 11.17 39.78 7.58
chicken-and-waffles | Pollo frito con waffles | Chicken and waffles | 3 BL US | 1 plate=275 | - | recipe fried-chicken=150 waffle=125
pierogi | Pierogi | Pierogi | 3 LD US | 4 piece=40 | milk lactose egg wheat gluten | fndds 58121610 195 5.26 29.64 6.14
pupusa | Pupusa | Pupusa | 3 LD US | 2 piece=100 | milk lactose pork redMeat | fndds 58105100 256 11.72 22.39 13.25
arepa | Arepa | Arepa | 3 LD | 1 piece=98 | milk lactose | sr28 36415 219 5.48 37.14 5.38
frozen-dinner | Comida congelada | Frozen dinner; frozen meal; TV dinner | 3 LD US | 1 packet=300 | milk lactose egg wheat gluten soy beef pork redMeat poultry | fndds 28101000 146 6.82 10.94 8.4
crunchy-beef-taco | Taco crujiente de res | Crunchy beef taco; hard shell taco; ground beef taco | 2 LD US | 2 piece=105 | milk lactose wheat gluten soy beef redMeat | fndds 58102010 249 15.47 15.3 13.94
soft-beef-taco | Taco de harina con res | Soft beef taco; soft taco | 2 LD US | 2 piece=105 | milk lactose wheat gluten soy beef pork redMeat | fndds 58102110 257 16.71 18.87 12.27
`,
  },
];
