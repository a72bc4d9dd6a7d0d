import type { FoodSection } from '../food-section';

export const CONDIMENTS: FoodSection[] = [
  {
    group: 'condiment',
    rows: `
onion | Cebolla | Onion | 1 BLD | 2 tbsp=10 cup=160 piece=110 slice=15 | - | fndds 75117020 38 0.86 8.46 0.08
red-salsa | Salsa roja; salsa | Red salsa | 1 BLD | 2 tbsp=14.6 cup=234 tsp=4.9 | - | fndds 74402200 34 1.44 6.74 0.19
green-salsa | Salsa verde | Green salsa | 1 BLD | 2 tbsp=15 cup=246 tsp=5 | - | fndds 74402350 38 1.13 6.36 0.89
sugar | Azúcar | Sugar | 1 BS | 2 tsp=4.2 tbsp=12.5 packet=3.5 | - | fndds 91101010 401 0 99.6 0.32
honey | Miel; miel de abeja | Honey | 1 BS | 1 tbsp=20 tsp=6.7 | honey | fndds 91302010 304 0.3 82.4 0
pico-de-gallo | Pico de gallo; salsa mexicana | Pico de gallo | 2 BLD | 2 tbsp=15 cup=240 | - | fndds 74402110 17 0.71 3.7 0.14
hot-sauce | Salsa picante | Hot sauce | 2 LD | 1 tsp=5.3 tbsp=16 | - | fndds 75511010 12 1.29 0.8 0.76
sriracha | Sriracha | Sriracha | 3 LD | 1 tsp=5.3 tbsp=16 | - | fndds 74403000 74 1.03 16.58 0.66
enchilada-sauce | Salsa para enchiladas | Enchilada sauce | 3 LD | 4 tbsp=16 cup=256 | wheat gluten | fndds 74402250 30 0.62 4.87 0.91
mole-sauce | Salsa de mole; pasta de mole | Mole sauce | 3 LD MX | 4 tbsp=16 cup=256 ladle=128 | peanut treeNut wheat gluten soy sesame pork redMeat poultry | fndds 28522000 75 0.98 10.77 3.82
chili-oil-salsa | Salsa macha | Chili oil salsa | 3 LD MX | 1 tsp=5 tbsp=15 | - | recipe dried-chili=20 cooking-oil=55 peanuts=15 sesame-seeds=5 garlic=5
ketchup | Cátsup; salsa cátsup | Ketchup | 2 LD | 1 tbsp=17 tsp=5.7 cup=272 | - | fndds 74401010 109 1.08 27.1 0.32
mustard | Mostaza | Mustard | 2 LD | 1 tsp=5 tbsp=15 | - | fndds 75506010 69 4.25 5.3 3.38
barbecue-sauce | Salsa BBQ | Barbecue sauce; BBQ sauce | 2 LD | 2 tbsp=17 | - | fndds 74406010 172 0.82 40.77 0.63
buffalo-sauce | Salsa búfalo | Buffalo sauce | 3 LD | 1 tbsp=16 tsp=5.3 | milk lactose | fndds 74406060 11 1.21 0.75 0.71
soy-sauce | Salsa de soya | Soy sauce | 2 LD | 1 tbsp=16 tsp=5.3 | wheat gluten soy | fndds 41420300 53 8.14 4.93 0.57
teriyaki-sauce | Salsa teriyaki | Teriyaki sauce | 3 LD | 1 tbsp=16 tsp=5.3 | wheat gluten soy sesame alcohol | fndds 41420400 89 5.93 15.56 0.02
worcestershire-sauce | Salsa inglesa | Worcestershire sauce | 3 LD | 1 tsp=5.3 tbsp=16 | fish gluten soy | fndds 41420450 77 0 19.17 0
sweet-and-sour-sauce | Salsa agridulce | Sweet and sour sauce | 3 LD | 1 tbsp=16 tsp=5.3 | wheat gluten soy | fndds 91361010 154 0.27 38.22 0.02
marinara-sauce | Salsa de tomate; salsa para pasta | Marinara sauce; tomato sauce; pasta sauce; marinara; red sauce | 2 LD | 0.5 cup=260 tbsp=16.2 | - | fndds 74404010 51 1.41 8.05 1.48
alfredo-sauce | Salsa Alfredo | Alfredo sauce | 3 LD | 0.25 cup=260 tbsp=16.2 | milk lactose egg wheat gluten | fndds 14650160 150 2.12 1.77 15
pesto | Pesto | Pesto | 2 LD | 1 tbsp=16 tsp=5.3 | milk lactose treeNut | fndds 81302070 580 8.61 5.67 59.17
tartar-sauce | Salsa tártara | Tartar sauce | 3 LD | 1 tbsp=14 tsp=4.7 | egg soy | fndds 81302050 211 1 13.3 16.7
cocktail-sauce | Salsa coctelera | Cocktail sauce | 3 LD | 2 tbsp=17 | fish | fndds 74406500 128 1.36 28.22 1.05
hollandaise-sauce | Salsa holandesa | Hollandaise sauce | 3 LD | 1 tbsp=16 tsp=5.3 | milk lactose egg raw | fndds 81302010 546 5.4 1.03 57.98
gravy | Gravy | Gravy | 2 LD US | 0.25 cup=240 tbsp=15 | milk lactose wheat gluten soy beef redMeat poultry | fndds 28520010 53 3.75 4.81 2.36
cranberry-sauce | Salsa de arándano | Cranberry sauce | 3 LD US | 2 tbsp=17.5 cup=280 | - | fndds 63207110 159 0.9 40.4 0.15
tzatziki | Tzatziki | Tzatziki | 3 LD | 2 tbsp=15 | milk lactose | fndds 11440060 91 5.22 4.1 6
queso-dip | Queso para nachos; dip de queso | Queso dip; nacho cheese; cheese dip | 2 LD | 2 tbsp=15 | milk lactose soy | fndds 14620150 143 3.14 11.14 9.51
spinach-artichoke-dip | Dip de espinaca | Spinach artichoke dip; spinach dip | 3 LD | 2 tbsp=15 | milk lactose egg soy | fndds 14620115 329 4.21 5.07 32.76
salad-dressing | Aderezo | Salad dressing; dressing | 2 LD | 2 tbsp=15.6 | milk lactose egg soy | fndds 83100100 430 1.32 5.9 44.54
ranch-dressing | Aderezo ranch | Ranch dressing; ranch; ranch dip | 2 LD | 2 tbsp=15 | milk lactose egg soy | fndds 83113500 430 1.32 5.9 44.54
caesar-dressing | Aderezo César | Caesar dressing | 2 LD | 2 tbsp=14.7 | milk lactose egg fish soy | fndds 83102000 542 2.17 3.3 57.85
vinaigrette | Vinagreta; aderezo italiano | Vinaigrette; Italian dressing; balsamic vinaigrette | 2 LD | 2 tbsp=14.7 | soy | fndds 83106000 240 0.41 12.12 21.12
thousand-island-dressing | Aderezo mil islas | Thousand Island dressing | 3 LD | 2 tbsp=15.6 | egg soy | fndds 83114000 379 1.09 14.64 35.06
blue-cheese-dressing | Aderezo de queso azul | Blue cheese dressing | 3 LD | 2 tbsp=15.3 | milk lactose egg soy | fndds 83101000 484 1.37 4.77 51.1
honey-mustard | Mostaza con miel | Honey mustard | 3 LD | 2 tbsp=15.6 | egg soy honey | fndds 83105500 464 0.87 23.33 40.83
vinegar | Vinagre | Vinegar | 3 LD | 1 tbsp=15 tsp=5 | - | fndds 64401000 21 0 0.93 0
lime | Limón; limón verde | Lime | 2 BLDS | 1 piece=40 slice=8 | - | fndds 61116010 30 0.7 10.54 0.2
lemon | Limón amarillo | Lemon | 2 BLDS | 1 piece=65 slice=8 | - | fndds 61113010 29 1.1 9.32 0.3
lime-juice | Jugo de limón | Lime juice; lemon juice | 2 LD | 1 tbsp=15.5 tsp=5.2 cup=248 | - | fndds 61207010 25 0.42 8.42 0.07
jalapeno | Chile jalapeño; jalapeño; chile; chile verde | Jalapeño; chili pepper | 2 BLD | 1 piece=14 cup=90 | - | sr28 11979 29 0.91 6.5 0.37
serrano-pepper | Chile serrano | Serrano pepper | 2 BLD | 1 piece=6.1 | - | sr28 11977 32 1.74 6.7 0.44
habanero-pepper | Chile habanero; habanero | Habanero pepper | 3 LD | 1 piece=8 | - | sr28 ~11819 40 1.87 8.81 0.44
pickled-jalapenos | Chiles en vinagre; chiles en escabeche | Pickled jalapeños | 2 LD | 2 tbsp=8.5 piece=22 | - | sr28 11632 27 0.92 4.74 0.94
chipotle-in-adobo | Chipotle; chile chipotle | Chipotle in adobo | 2 LD | 1 piece=15 tbsp=15 | - | recipe dried-chili=20 tomato=50 vinegar=20 sugar=5 cooking-oil=5
cilantro | Cilantro | Cilantro; coriander | 2 LD | 1 tbsp=1 cup=16 | - | fndds 75109550 23 2.13 3.67 0.52
parsley | Perejil | Parsley | 3 LD | 1 tbsp=3.8 cup=60 | - | fndds 75119000 36 2.97 6.33 0.79
basil | Albahaca | Basil | 3 LD | 1 tbsp=3 cup=24 | - | fndds 75109400 23 3.15 2.65 0.64
garlic | Ajo | Garlic | 2 LD | 1 piece=3 tsp=5 | - | fndds 75111500 143 6.62 28.2 0.38
ginger | Jengibre | Ginger | 3 LD | 1 tsp=2 | - | sr28 11216 80 1.82 17.77 0.75
green-onions | Cebollitas; cebolla cambray | Green onions; scallions | 2 LD | 2 piece=15 tbsp=6.2 | - | fndds 75117010 32 1.83 7.34 0.19
grilled-onions | Cebolla asada | Grilled onions | 3 LD | 2 tbsp=13.1 cup=210 | - | fndds 75221011 47 1.29 10.96 0.12
pickles | Pepinillos | Pickles; dill pickle | 2 LD | 1 piece=80 slice=7 | - | fndds 75503010 14 0.48 1.99 0.43
relish | Pepinillo picado | Relish | 3 LD US | 1 tbsp=15 tsp=5 | - | fndds 75503020 130 0.37 35.06 0.47
capers | Alcaparras | Capers | 3 LD | 1 tbsp=8.6 | - | sr28 02054 23 2.36 4.89 0.86
croutons | Crutones | Croutons | 3 LD | 2 tbsp=2.5 cup=40 | milk lactose wheat gluten soy | fndds 51185000 465 10.8 63.5 18.3
salt | Sal | Salt | 2 LD | 0.25 tsp=6 | - | sr28 02047 0 0 0 0
cinnamon | Canela | Cinnamon | 2 BS | 0.5 tsp=2.6 | - | sr28 02010 247 3.99 80.59 1.24
chili-powder | Chile en polvo; chile piquín | Chili powder | 2 LDS | 0.5 tsp=2.7 | - | sr28 02009 282 13.46 49.7 14.28
brown-sugar | Azúcar morena; piloncillo; mascabado | Brown sugar | 2 BS | 2 tsp=4.6 tbsp=13.8 | - | fndds 91102010 380 0.12 98.09 0
stevia | Estevia | Stevia | 2 BS | 1 packet=1 | - | fndds 91108000 0 0 100 0
sweetener | Edulcorante; sustituto de azúcar; sucralosa | Sweetener; sugar substitute | 2 BS | 1 packet=1 | - | fndds 91107000 336 0 91.17 0
agave-syrup | Jarabe de agave; miel de agave | Agave syrup; agave | 2 BS | 1 tbsp=20 tsp=6.7 | - | fndds 91302020 310 0.09 76.37 0.45
maple-syrup | Jarabe de maple; miel de maple | Maple syrup | 2 BS | 2 tbsp=20 | - | sr28 19353 260 0.04 67.04 0.06
pancake-syrup | Jarabe para hot cakes | Pancake syrup; syrup | 2 BS | 2 tbsp=20 | - | fndds 91300100 265 0 69.6 0.1
chocolate-syrup | Jarabe de chocolate | Chocolate syrup | 3 BS | 1 tbsp=20 tsp=6.7 | - | fndds 91301080 269 0 67.21 0
jam | Mermelada; mermelada de fresa | Jam; strawberry jam; marmalade | 2 BS | 1 tbsp=20 tsp=6.7 | - | fndds 91402000 278 0.37 68.86 0.07
jelly | Jalea | Jelly | 2 BS | 1 tbsp=20 tsp=6.7 | - | fndds 91401000 266 0.15 69.95 0.02
chocolate-hazelnut-spread | Crema de avellana | Chocolate hazelnut spread; hazelnut spread | 2 BS | 1 tbsp=20 tsp=6.7 | milk lactose treeNut soy | fndds 91304090 539 5.41 62.36 29.73
dulce-de-leche | Cajeta; dulce de leche | Dulce de leche | 2 BS | 1 tbsp=18.8 tsp=6.2 | milk lactose | fndds 13252200 315 6.84 55.35 7.35
condensed-milk | Leche condensada | Condensed milk | 2 BS | 1 tbsp=19 tsp=6.3 | milk lactose | fndds 11220000 321 7.91 54.4 8.7
evaporated-milk | Leche evaporada | Evaporated milk | 2 BS | 2 tbsp=15.8 cup=252 | milk lactose | fndds 11211050 134 6.81 10.04 7.56
whipped-cream | Crema batida; chantilly | Whipped cream | 2 BS | 2 tbsp=2.5 cup=40 | milk lactose | fndds 12140000 346 1.9 9.49 33.45
coffee-creamer | Sustituto de crema | Coffee creamer; creamer | 2 BS | 1 tbsp=15 tsp=5 | milk soy | fndds 12210210 251 0.69 35.07 13.5
chocolate-drink-powder | Chocolate en polvo | Chocolate drink powder | 2 BS | 1 tbsp=10 tsp=3.3 | milk lactose soy | fndds 11830160 400 4.55 90.28 2.27
cocoa-powder | Cocoa; cacao | Cocoa powder | 3 BS | 1 tbsp=5 tsp=1.7 | - | fndds 11830150 228 19.6 57.9 13.7
chocolate-chips | Chispas de chocolate | Chocolate chips | 3 BS | 1 tbsp=14.1 cup=225 | milk lactose soy | fndds 91705200 480 4.2 63.9 30
wheat-bran | Salvado de trigo; salvado | Wheat bran | 3 BS | 1 tbsp=3.8 tsp=1.2 | wheat gluten | fndds 57601100 216 15.55 64.51 4.25
wheat-germ | Germen de trigo | Wheat germ | 3 BS | 1 tbsp=7.5 tsp=2.5 | wheat gluten | fndds 57412000 382 29.1 49.6 10.7
`,
  },
  {
    group: 'fat',
    rows: `
avocado | Aguacate; palta | Avocado | 1 BLD | 0.5 piece=150 slice=15 cup=150 tbsp=9.4 | - | fndds 63105010 160 2 8.53 14.66
olive-oil | Aceite de oliva | Olive oil | 1 BLD | 1 tsp=4.7 tbsp=14 | - | fndds 82104000 900 0 0 100
cooking-oil | Aceite; aceite vegetal; aceite de canola | Cooking oil; oil; vegetable oil; canola oil | 1 BLD | 1 tsp=4.7 tbsp=14 | - | fndds 82105500 900 0 0 100
butter | Mantequilla | Butter | 1 BLD | 1 tsp=4.7 tbsp=14 | milk lactose | fndds 81101000 743 0.85 0.06 82.2
sour-cream | Crema; crema ácida | Sour cream | 1 BLD | 1 tbsp=15 tsp=5 cup=240 | milk lactose | fndds 12310100 196 3.07 5.56 17.99
mayonnaise | Mayonesa | Mayonnaise; mayo | 1 BLD | 1 tbsp=13.8 tsp=4.6 | egg soy | fndds 83107000 680 0.96 0.57 74.85
margarine | Margarina | Margarine | 2 BLD | 1 tsp=4.7 tbsp=14 | milk lactose soy | fndds 81102000 579 0.17 0.82 65.04
ghee | Ghee; mantequilla clarificada | Ghee | 3 BLD | 1 tsp=4.7 tbsp=14 | milk | fndds 81204000 876 0.28 0 99.48
coconut-oil | Aceite de coco | Coconut oil | 2 BLD | 1 tsp=4.7 tbsp=14 | - | fndds 82101500 895 0 0.84 99.1
avocado-oil | Aceite de aguacate | Avocado oil | 2 BLD | 1 tsp=4.5 tbsp=14 | - | sr28 04581 884 0 0 100
corn-oil | Aceite de maíz | Corn oil | 3 BLD | 1 tsp=4.7 tbsp=14 | - | fndds 82102000 900 0 0 100
sesame-oil | Aceite de ajonjolí | Sesame oil | 3 BLD | 1 tsp=4.7 tbsp=14 | sesame | fndds 82107000 884 0 0 100
heavy-cream | Crema para batir; nata | Heavy cream | 3 BLD | 1 tbsp=15 cup=240 | milk lactose | fndds 12130100 343 2.02 3.8 35.56
table-cream | Media crema | Table cream | 2 BLD | 1 tbsp=15 cup=240 | milk lactose | fndds 12110100 195 2.96 3.66 19.1
half-and-half | Crema para café | Half and half; cream | 2 B | 2 tbsp=15 | milk lactose | fndds 12120100 131 3.13 4.3 11.5
light-mayonnaise | Mayonesa light | Light mayonnaise; light mayo | 2 BLD | 1 tbsp=15.6 tsp=5.2 | egg soy | fndds 83204000 238 0.37 9.23 22.22
vegan-mayonnaise | Mayonesa vegana | Vegan mayonnaise | 3 BLD | 1 tbsp=14.1 tsp=4.7 | soy | fndds 83108000 232 0.3 16 19.2
guacamole | Guacamole | Guacamole; guac | 1 BLD | 4 tbsp=15 cup=233 | - | fndds 63409015 145 1.87 8.09 13.09
olives | Aceitunas | Olives; green olives | 2 LDS | 5 piece=4 cup=135 | - | fndds 75510010 145 1.03 3.84 15.32
black-olives | Aceitunas negras | Black olives | 3 LDS | 5 piece=5 cup=135 | - | fndds 75510020 116 0.84 6.04 10.9
`,
  },
  {
    group: 'ingredient',
    rows: `
masa-harina | Harina de maíz; harina nixtamalizada | Masa harina; corn flour | 3 - | 1 cup=114 tbsp=7.1 | - | sr28 20017 363 8.46 76.59 3.69
corn-dough | Masa de maíz; masa | Corn dough | 3 - | 1 serving=50 cup=240 | - | recipe masa-harina=45 water=55
wheat-flour | Harina de trigo; harina | Wheat flour; flour | 3 - | 1 cup=125 tbsp=7.8 | wheat gluten | sr28 20081 364 10.33 76.31 0.98
cornstarch | Fécula de maíz | Cornstarch | 3 - | 1 tbsp=8 cup=128 | - | sr28 20027 381 0.26 91.27 0.05
wheat-gluten | Gluten de trigo | Wheat gluten | 3 - | 1 serving=30 | wheat gluten | sr28 48052 370 75.16 13.79 1.85
breadcrumbs | Pan molido | Breadcrumbs | 3 - | 1 tbsp=6.8 cup=108 | milk wheat gluten soy sesame | sr28 18079 395 13.35 71.98 5.3
lard | Manteca; manteca de cerdo | Lard | 3 - | 1 tbsp=12 tsp=4 | pork redMeat | fndds 81202000 902 0 0 100
shortening | Manteca vegetal | Shortening | 3 - | 1 tbsp=12 tsp=4 | soy | fndds 81203000 884 0 0 99.97
dry-textured-soy | Soya texturizada seca | Dry textured soy | 3 - | 0.25 cup=68 | soy | fndds 41440000 366 51.1 32.9 3.33
canned-coconut-milk | Leche de coco para cocinar | Canned coconut milk | 3 - | 0.25 cup=240 tbsp=15 | - | fndds 42401010 230 2.29 5.54 23.84
powdered-milk | Leche en polvo | Powdered milk | 3 - | 1 tbsp=8 cup=128 | milk lactose | fndds 11810000 362 36.16 51.98 0.77
dried-chili | Chile seco; chile ancho; chile guajillo | Dried chili; ancho chili | 3 - | 1 piece=17 | - | sr28 11978 281 11.86 51.42 8.2
epazote | Epazote | Epazote | 3 - | 1 tbsp=0.8 | - | sr28 11984 32 0.33 7.44 0.52
unflavored-gelatin | Grenetina | Unflavored gelatin | 3 - | 1 tbsp=7 | gelatin | sr28 19177 335 85.6 0 0.1
mexican-chocolate | Chocolate de mesa | Mexican chocolate | 3 - | 1 piece=20 | treeNut soy | sr28 19124 426 3.64 77.41 15.59
uncooked-rice | Arroz crudo | Uncooked rice; dry rice | 3 - | 0.25 cup=185 | - | sr28 20044 365 7.13 79.95 0.66
dry-pasta | Pasta cruda | Dry pasta | 3 - | 1 serving=56 | wheat gluten | sr28 20120 371 13.04 74.67 1.51
raw-chicken-breast | Pechuga de pollo cruda; pollo crudo | Raw chicken breast; raw chicken | 3 - | 1 serving=150 | poultry raw | sr28 05062 120 22.5 0 2.62
raw-ground-beef | Carne molida cruda | Raw ground beef | 3 - | 1 serving=120 | beef redMeat raw | fndds 21500000 213 18.44 0 14.88
`,
  },
];
