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
rotisserie-chicken | Pollo rostizado; pollo al horno | Rotisserie chicken; roast chicken; baked chicken | 2 LD | 1 serving=130 piece=110 cup=135 | poultry | fndds 24102060 196 25.07 0.1 10.65
charcoal-grilled-chicken | Pollo asado; pollo al carbón | Charcoal-grilled chicken | 2 LD | 1 serving=130 piece=110 cup=135 | poultry | fndds 24103055 217 24.19 0 12.57
chicken-drumstick | Pierna de pollo | Chicken drumstick; chicken leg; drumstick | 2 LD | 2 piece=60 | poultry | fndds 24142300 190 23.21 0 10.09
chicken-thigh | Muslo de pollo; muslo | Chicken thigh | 2 LD | 1 piece=80 serving=120 | poultry | fndds 24152230 231 23.12 0 14.62
skinless-chicken-thigh | Muslo de pollo sin piel | Skinless chicken thigh | 3 LD | 1 piece=70 serving=120 | poultry | fndds 24152231 178 24.61 0 8.1
chicken-leg-quarter | Pierna con muslo; pierna y muslo; pierna y muslo de pollo; pierna y muslo de pollo sin piel | Chicken leg quarter | 3 LD | 1 piece=140 | poultry | fndds 24132230 214 23.16 0 12.81
chicken-wings | Alitas de pollo; alitas; ala de pollo | Chicken wings; wings | 2 LD | 4 piece=35 | poultry | fndds 24162130 252 23.6 0 16.74
buffalo-wings | Alitas búfalo | Buffalo wings; hot wings | 2 LD | 6 piece=35 | milk lactose wheat gluten soy poultry | fndds 24168000 272 16.78 6.18 20.2
barbecue-wings | Alitas BBQ | Barbecue wings; BBQ wings; teriyaki wings | 3 LD | 6 piece=35 | milk lactose wheat gluten soy poultry | fndds 24168001 276 16.95 13.13 17.39
boneless-wings | Boneless | Boneless wings | 2 LD | 6 piece=35 | milk lactose egg wheat gluten soy poultry | fndds 24168030 282 12.36 20.03 16.87
fried-chicken | Pollo frito | Fried chicken; fried chicken breast; fried chicken thigh; fried chicken leg; fried chicken drumstick | 2 LD | 1 piece=110 serving=150 | milk lactose egg wheat gluten poultry | fndds 24107070 251 21.75 7.14 15.02
breaded-chicken | Pollo empanizado | Breaded chicken; chicken cutlet | 2 LD | 1 piece=120 serving=120 | milk lactose egg wheat gluten soy poultry | fndds 24198677 240 14.62 14.86 13.58
chicken-nuggets | Nuggets de pollo; nuggets | Chicken nuggets | 2 LD | 6 piece=16 | milk lactose egg wheat gluten soy poultry | fndds 24198729 307 15.92 14.93 20.36
chicken-tenders | Tiras de pollo; dedos de pollo | Chicken tenders; chicken strips; chicken fingers | 2 LD | 3 piece=50 | milk lactose egg wheat gluten soy poultry | fndds 24198739 271 19.22 17.25 13.95
ground-chicken | Pollo molido; molida de pollo | Ground chicken | 2 LD | 1 serving=120 cup=130 | poultry | fndds 24198720 201 27.14 0 10.31
canned-chicken | Pollo enlatado | Canned chicken | 3 LD | 1 serving=85 cup=205 | poultry | fndds 24198570 185 25.3 0.9 8.1
chicken-feet | Patas de pollo; patitas de pollo | Chicken feet | 3 LD MX | 3 piece=35 | poultry | fndds 24198500 215 19.4 0.2 14.6
chicken-liver | Hígado de pollo; higaditos | Chicken liver | 3 LD | 1 serving=90 piece=22 | poultry liver | fndds 25110450 189 20.02 6.48 8.69
gizzards | Mollejas | Gizzards | 3 LD | 1 serving=90 cup=145 | poultry | fndds 25170420 153 30.15 0 2.66
roast-turkey-breast | Pechuga de pavo al horno | Roast turkey breast | 2 LD | 1 serving=120 slice=60 cup=135 | poultry | fndds 24201120 139 28.81 0 2.06
ground-turkey | Pavo molido; molida de pavo | Ground turkey | 2 LD | 1 serving=120 cup=130 | poultry | fndds 24207000 211 26.87 0 11.5
turkey-leg | Pierna de pavo | Turkey leg | 3 LD | 1 serving=120 piece=205 | poultry | fndds 24202070 203 26.86 0 10.07
duck | Pato | Duck | 3 LD | 1 serving=120 cup=140 | poultry | fndds 24301010 336 18.91 0 28.23
peking-duck | Pato pekinés | Peking duck | 3 LD | 1 serving=120 cup=140 | wheat gluten soy sesame poultry honey | fndds 24302010 154 5.32 6.47 11.76
quail | Codorniz | Quail | 3 LD | 1 piece=75 | poultry | fndds 24403100 226 25 0 14.04
grilled-steak | Carne asada; bistec asado | Grilled steak; flank steak | 1 LD | 1 serving=150 piece=120 cup=135 | beef redMeat | fndds 21101160 243 29.13 0 14.09
skirt-steak | Arrachera | Skirt steak | 2 LD | 1 serving=150 piece=150 | beef redMeat | sr28 23215 253 28.9 0 15.3
ribeye-steak | Rib eye | Ribeye steak; ribeye | 2 LD | 1 serving=200 piece=250 | beef redMeat | fndds 21101180 289 23.5 0 21.64
sirloin-steak | Sirloin; aguayón | Sirloin steak | 2 LD | 1 serving=170 piece=200 | beef redMeat | fndds 21102160 262 26.23 0 16.65
strip-steak | Corte New York | Strip steak; New York strip | 3 LD | 1 serving=200 piece=250 | beef redMeat | fndds 21102190 262 26.23 0 16.65
t-bone-steak | T-bone | T-bone steak | 3 LD | 1 serving=200 piece=280 | beef redMeat | fndds 21103160 274 25.2 0 18.42
filet-mignon | Filete de res; filete miñón | Filet mignon; beef tenderloin | 2 LD | 1 serving=150 piece=150 fillet=150 | beef redMeat | fndds 21103180 196 30.46 0 8.25
chuck-steak | Diezmillo | Chuck steak | 3 LD | 1 serving=120 cup=135 | beef redMeat | fndds 21101140 225 25.97 0.21 13.43
round-steak | Pulpa de res | Round steak | 3 LD | 1 serving=120 cup=135 | beef redMeat | fndds 21102140 166 29.72 0 4.25
prime-rib | Prime rib | Prime rib | 3 LD US | 1 serving=200 slice=200 | beef redMeat | sr28 13826 351 22.77 0 28.11
beef-roast | Res al horno | Beef roast | 3 LD | 1 serving=120 slice=60 cup=135 | beef redMeat | fndds 21401000 206 29.08 0 9.72
shredded-beef | Carne deshebrada; deshebrada; falda de res | Shredded beef; pot roast | 2 LD | 1 serving=100 cup=135 | beef redMeat | fndds ~21407000 251 28.39 0 15.35
stew-beef | Chambarete; carne para caldo; retazo | Stew beef; beef shank | 3 LD | 1 serving=120 cup=135 | beef redMeat | fndds ~21410000 251 28.39 0 15.35
brisket | Pecho de res | Brisket | 2 LD US | 1 serving=120 slice=60 cup=135 | beef redMeat | fndds 21417100 231 29.41 0 12.04
beef-short-ribs | Costilla de res; agujas | Beef short ribs; beef ribs | 2 LD | 1 serving=120 piece=70 | beef redMeat | fndds 21304200 253 18.2 12.13 14.1
oxtail | Cola de res | Oxtail | 3 LD | 1 serving=120 cup=135 | beef redMeat | fndds 21301000 257 25.9 0 16.46
beef-cheek | Cabeza de res; cachete | Beef cheek | 3 LD MX | 1 serving=120 cup=135 | beef redMeat | fndds 21305000 257 25.9 0 16.46
beef-tongue | Lengua de res; lengua | Beef tongue | 3 LD | 1 serving=120 | beef redMeat | fndds 25160000 282 19.14 0 22.12
beef-liver | Hígado de res; hígado | Beef liver; liver | 3 LD | 1 serving=100 slice=85 | beef redMeat liver | fndds 25110140 174 26.31 5.12 4.64
tripe | Panza de res; tripa | Tripe | 3 LD | 1 serving=120 cup=140 | beef redMeat | fndds 25170110 89 12.6 0 3.85
lean-ground-beef | Carne molida magra | Lean ground beef; 90/10 ground beef; 93/7 ground beef | 2 LD | 1 serving=120 cup=125 | beef redMeat | sr28 23565 230 28.45 0 12.04
hamburger-patty | Carne para hamburguesa | Hamburger patty; beef patty; burger patty | 2 LD | 1 piece=85 | beef redMeat | fndds 21500310 272 25.45 0 18.18
pork-tenderloin | Lomo de cerdo; lomo; filete de cerdo | Pork tenderloin; pork loin | 2 LD | 1 serving=120 slice=30 cup=135 | pork redMeat | fndds 22210300 134 24.65 0.09 3.38
pork-roast | Pierna de cerdo; pierna al horno | Pork roast; roast pork | 2 LD | 1 serving=120 slice=60 cup=135 | pork redMeat | fndds 22400100 181 26.63 0 7.49
pork-steak | Bistec de cerdo; bistec de puerco | Pork steak | 2 LD | 1 serving=120 piece=100 | pork redMeat | fndds 22201110 264 25.15 0.01 17.36
breaded-pork-chop | Chuleta empanizada | Breaded pork chop | 3 LD | 1 piece=120 | milk lactose egg wheat gluten pork redMeat | fndds 22101310 229 25.06 7.16 10.58
ground-pork | Cerdo molido; molida de cerdo | Ground pork | 3 LD | 1 serving=120 cup=125 | pork redMeat | fndds 22002000 299 26.92 0 21.22
pork-ribs | Costillas de cerdo; costillas; costillitas | Pork ribs; ribs; spare ribs | 2 LD | 1 serving=140 piece=35 | pork redMeat | fndds 22701000 254 16.22 12.13 15.12
pork-belly | Panceta | Pork belly | 3 LD | 1 serving=85 | pork redMeat | fndds 22708020 404 26.58 0 32.24
pigs-feet | Manitas de cerdo; patas de puerco | Pig's feet; pork feet | 3 LD | 1 piece=85 | pork redMeat | fndds 22707010 236 21.77 0 15.92
pork-shank | Chamorro | Pork shank; ham hock | 3 LD | 1 serving=150 | pork redMeat | fndds 22708010 268 14.64 1.09 22.79
ham-steak | Chuleta ahumada; jamón al horno | Ham steak; baked ham | 2 LD | 1 serving=100 piece=100 slice=60 | pork redMeat | fndds 22311000 117 19.04 1.58 3.87
lamb | Borrego; cordero | Lamb; lamb shank | 3 LD | 1 serving=120 cup=135 | redMeat | fndds 23000100 292 24.32 0 20.77
lamb-chop | Chuleta de cordero | Lamb chop | 3 LD | 1 piece=90 | redMeat | fndds 23101000 264 27.36 0 16.27
goat | Cabrito; chivo | Goat | 3 LD MX | 1 serving=120 cup=135 | redMeat | fndds 23150100 142 26.88 0 3.01
veal | Ternera | Veal | 3 LD | 1 serving=120 cup=135 | beef redMeat | fndds 23201010 158 29.51 0.07 4.4
rabbit | Conejo | Rabbit | 3 LD | 1 serving=120 cup=135 | redMeat | fndds 23310000 204 30.14 0 8.34
venison | Venado | Venison; deer | 3 LD | 1 serving=120 cup=135 | redMeat | fndds 23321000 167 28.1 0 5.26
bison | Bisonte | Bison | 3 LD US | 1 serving=120 cup=135 | redMeat | fndds 23326100 178 25.25 0 8.55
`,
  },
  {
    group: 'curedMeat',
    rows: `
ham | Jamón; jamón de cerdo; jamón de pierna | Ham; deli ham | 1 BD | 2 slice=21 | pork redMeat | fndds 25230210 101 16.7 0.27 3.73
turkey-ham | Jamón de pavo | Turkey ham | 1 BD | 2 slice=21 | poultry | fndds 25230800 106 14.81 2.2 3.77
bacon | Tocino | Bacon | 1 B | 3 slice=8 | pork redMeat | fndds 22600200 484 37.41 1.9 35.8
chorizo | Chorizo; longaniza | Chorizo | 2 BD | 1 serving=50 piece=35 cup=140 | pork redMeat | fndds 25220710 341 19.3 2.63 28.1
deli-turkey | Pechuga de pavo | Deli turkey; turkey breast; sliced turkey | 2 BLD | 2 slice=21 | poultry | fndds 25230780 106 14.81 2.2 3.77
deli-chicken | Pechuga de pollo rebanada | Deli chicken | 3 BLD | 2 slice=28 | poultry | fndds 25230320 98 17.4 2.92 1.86
roast-beef | Rosbif | Roast beef | 2 BLD US | 2 slice=28 | beef redMeat | fndds 25231110 115 18.62 0.64 3.69
cold-cuts | Carnes frías; embutidos | Cold cuts; lunch meat; deli meat | 2 BLD | 2 slice=28 | beef pork redMeat poultry | fndds 25230110 101 16.7 0.27 3.73
frankfurter | Salchicha; salchicha de Viena | Frankfurter; wiener | 2 BLD | 2 piece=40 | milk soy beef pork redMeat poultry | fndds 25210280 277 9.72 5.02 24.18
turkey-frankfurter | Salchicha de pavo | Turkey frankfurter; turkey dog | 2 BLD | 2 piece=40 | soy poultry | fndds 25210410 223 12.23 3.81 17.29
beef-frankfurter | Salchicha de res | Beef frankfurter | 3 BLD | 1 piece=57 | soy beef redMeat | fndds 25210210 310 11.7 2.89 28
breakfast-sausage | Salchicha de desayuno | Breakfast sausage; sausage; sausage link; sausage patty | 2 B US | 2 piece=25 | pork redMeat | fndds 25221405 325 18.53 1.42 27.25
chicken-sausage | Salchicha de pollo | Chicken sausage; turkey sausage | 2 BLD | 1 piece=75 | poultry | fndds 25221830 193 19.65 1.09 12.24
italian-sausage | Salchicha italiana | Italian sausage | 2 LD US | 1 piece=75 | pork redMeat | fndds 25221350 317 18.2 2.15 26.2
smoked-sausage | Salchicha para asar; salchicha polaca | Smoked sausage; kielbasa | 2 LD | 1 piece=75 | milk beef pork redMeat | fndds 25221310 337 12.45 5.03 29.68
bratwurst | Salchicha alemana | Bratwurst; brat | 3 LD | 1 piece=75 | milk beef pork redMeat | fndds 25220350 333 13.72 2.85 29.18
blood-sausage | Moronga; morcilla | Blood sausage | 3 BLD | 1 serving=80 | gluten pork redMeat | fndds 25220210 379 14.6 1.29 34.5
bologna | Mortadela | Bologna | 2 BLD | 2 slice=28 | milk beef pork redMeat poultry | fndds 25220410 281 10.34 6.31 23.77
salami | Salami | Salami | 2 BLD | 4 slice=10 | milk beef pork redMeat | fndds 25221500 378 21.07 0.72 31.65
pepperoni | Pepperoni | Pepperoni | 2 BLD | 10 slice=2 | beef pork redMeat | fndds 25221250 504 19.25 1.18 46.28
pastrami | Pastrami | Pastrami | 3 BLD US | 2 slice=28 | beef redMeat | fndds 25221215 147 21.8 0.36 5.82
prosciutto | Jamón serrano | Prosciutto | 3 BLD | 2 slice=9.2 | pork redMeat raw | fndds 22311450 195 27.8 0.3 8.32
head-cheese | Queso de puerco | Head cheese | 3 BLD MX | 2 slice=28 | pork redMeat | fndds 25220910 157 13.83 0 10.9
canned-luncheon-meat | Carne enlatada | Canned luncheon meat | 3 BLD | 2 slice=56 | pork redMeat | fndds 25230530 315 13.4 4.6 26.6
turkey-bacon | Tocino de pavo | Turkey bacon | 2 B | 3 slice=8 | poultry | fndds 24208500 368 29.5 4.24 25.87
canadian-bacon | Lomo canadiense | Canadian bacon | 3 B | 2 slice=23 | pork redMeat | fndds 22501010 146 28.31 1.8 2.78
corned-beef | Res en salmuera | Corned beef | 3 BLD US | 1 serving=85 slice=30 | beef redMeat | fndds 21416000 251 18.17 0.47 18.98
dried-beef | Machaca; carne seca | Dried beef | 2 BLD MX | 1 serving=30 cup=60 | beef redMeat | sr28 ~13350 153 31.1 2.76 1.94
beef-jerky | Tiras de carne seca | Beef jerky; jerky | 2 S US | 1 serving=28 piece=6.7 | wheat gluten soy beef redMeat | fndds 21602100 410 33.2 11 25.6
`,
  },
];
