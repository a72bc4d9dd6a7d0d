import type { FoodSection } from '../food-section';

export const MEXICAN_STEWS: FoodSection[] = [
  {
    group: 'meat',
    rows: `
carnitas | Carnitas | Carnitas | 2 LD MX | 1 serving=120 cup=135 | milk lactose pork redMeat | fndds 22002050 271 24.57 0 18.33
carne-al-pastor | Carne al pastor; pastor; al pastor; carne adobada | Al pastor pork | 2 LD MX | 1 serving=120 cup=135 | - | recipe pork-roast=100 dried-chili=4 pineapple=10 vinegar=4 lard=5
barbacoa | Barbacoa; barbacoa de borrego; mixiote | Barbacoa | 2 BL MX | 1 serving=120 cup=135 | beef redMeat | recipe lamb=100
suadero | Suadero | Suadero | 3 LD MX | 1 serving=120 cup=135 | - | recipe brisket=100 lard=4
cecina | Cecina; tasajo | Cecina | 2 LD MX | 1 serving=100 piece=100 | - | recipe round-steak=100 cooking-oil=3 salt=2
cecina-enchilada | Cecina enchilada; carne enchilada | Chili-rubbed pork | 3 LD MX | 1 serving=100 piece=100 | - | recipe pork-steak=100 dried-chili=4 vinegar=4
milanesa-de-pollo | Milanesa de pollo; milanesa; pechuga empanizada | Chicken milanesa | 2 LD MX | 1 piece=142 fillet=142 | - | recipe chicken-breast=100 breadcrumbs=18 egg=12 cooking-oil=12
milanesa-de-res | Milanesa de res; bistec empanizado | Beef milanesa | 2 LD MX | 1 piece=132 fillet=132 | - | recipe round-steak=90 breadcrumbs=18 egg=12 cooking-oil=12
milanesa-de-cerdo | Milanesa de cerdo; milanesa de puerco | Pork milanesa | 3 LD MX | 1 piece=132 fillet=132 | - | recipe pork-tenderloin=90 breadcrumbs=18 egg=12 cooking-oil=12
`,
  },
  {
    group: 'egg',
    rows: `
huevos-a-la-mexicana | Huevos a la mexicana | Mexican-style eggs | 2 BD MX | 2 piece=82 plate=165 | - | recipe egg=100 tomato=40 onion=15 serrano-pepper=4 cooking-oil=6
huevos-rancheros | Huevos rancheros | Huevos rancheros | 2 BD MX | 2 piece=118 plate=235 | - | recipe fried-egg=100 corn-tortilla=50 red-salsa=80 cooking-oil=5
huevos-divorciados | Huevos divorciados | Huevos divorciados | 3 BD MX | 2 piece=122 plate=245 | - | recipe fried-egg=100 corn-tortilla=50 red-salsa=45 green-salsa=45 cooking-oil=5
huevos-motulenos | Huevos motuleños | Huevos motuleños | 3 BD MX | 2 piece=160 plate=320 | - | recipe fried-egg=100 tostada-shell=25 refried-beans=50 ham=25 peas=15 queso-fresco=15 red-salsa=60 platanos-fritos=30
huevo-con-jamon | Huevo con jamón | Eggs with ham; ham and eggs | 2 BD MX | 2 piece=70 plate=140 | - | recipe egg=100 ham=35 cooking-oil=5
huevo-con-chorizo | Huevo con chorizo; chorizo con huevo | Eggs with chorizo; chorizo and eggs | 2 BD MX | 2 piece=68 plate=137 | - | recipe egg=100 chorizo=35 cooking-oil=2
huevo-con-salchicha | Huevo con salchicha | Eggs with frankfurter | 2 BD MX | 2 piece=72 plate=145 | - | recipe egg=100 frankfurter=40 cooking-oil=5
huevo-con-nopales | Huevo con nopales; nopales con huevo | Eggs with cactus | 2 BD MX | 2 piece=92 plate=185 | - | recipe egg=100 cactus-paddles=70 onion=10 cooking-oil=5
huevo-con-ejotes | Huevo con ejotes; ejotes con huevo | Eggs with green beans | 2 BD MX | 2 piece=82 plate=165 | - | recipe egg=100 green-beans=60 cooking-oil=5
huevo-con-papa | Huevo con papa; papas con huevo | Eggs with potato | 2 BD MX | 2 piece=89 plate=178 | - | recipe egg=100 potato=70 cooking-oil=8
huevo-con-espinacas | Huevo con espinacas | Eggs with spinach | 2 BD MX | 2 piece=72 plate=145 | - | recipe egg=100 spinach=40 cooking-oil=5
machaca-con-huevo | Machaca con huevo; huevo con machaca; machacado | Machaca with eggs | 2 BD MX | 2 piece=86 plate=172 | - | recipe egg=100 dried-beef=25 tomato=30 onion=10 cooking-oil=7
migas | Migas; migas con huevo | Migas | 2 BD MX | 2 piece=80 plate=160 | - | recipe egg=100 corn-tortilla=40 cooking-oil=10 onion=10
huevo-en-salsa | Huevo en salsa; huevos ahogados | Eggs in salsa | 2 BD MX | 2 piece=102 plate=205 | - | recipe egg=100 red-salsa=100 cooking-oil=5
`,
  },
  {
    group: 'stew',
    rows: `
tinga-de-pollo | Tinga de pollo; tinga | Chicken tinga | 2 LD MX | 1 serving=211 cup=220 ladle=110 plate=211 | - | recipe shredded-chicken=100 tomato=60 onion=35 chipotle-in-adobo=10 cooking-oil=6
tinga-de-res | Tinga de res | Beef tinga | 3 LD MX | 1 serving=210 cup=220 ladle=110 plate=210 | - | recipe shredded-beef=100 tomato=60 onion=35 chipotle-in-adobo=10 cooking-oil=5
picadillo | Picadillo; picadillo de res | Picadillo | 2 LD MX | 1 serving=228 cup=220 ladle=110 plate=228 | - | recipe ground-beef=90 potato=50 cooked-carrots=25 tomato=50 onion=10 cooking-oil=3
cochinita-pibil | Cochinita pibil; cochinita | Cochinita pibil | 2 LD MX | 1 serving=168 cup=220 ladle=110 plate=168 | - | recipe pork-roast=120 orange-juice=25 onion=15 dried-chili=2 lard=6
mole-con-pollo | Mole con pollo; mole; mole poblano; pollo con mole; pollo en mole; mole rojo; mole negro | Chicken mole | 2 LD MX | 1 serving=222 cup=220 ladle=110 plate=222 | - | recipe shredded-chicken=110 mole-sauce=110 sesame-seeds=2
mole-verde | Mole verde; pipián verde; pipián | Green mole | 2 LD MX | 1 serving=240 cup=220 ladle=110 plate=240 | peanut treeNut pork redMeat | recipe shredded-chicken=110 pumpkin-seeds=22 tomatillo=50 chicken-broth=50 sesame-seeds=4 cooking-oil=4
pollo-encacahuatado | Pollo encacahuatado | Chicken in peanut sauce | 3 LD MX | 1 serving=232 cup=220 ladle=110 plate=232 | sesame | recipe shredded-chicken=110 peanuts=25 tomato=50 chicken-broth=40 dried-chili=3 cooking-oil=4
pollo-en-salsa-verde | Pollo en salsa verde | Chicken in green salsa | 2 LD MX | 1 serving=225 cup=220 ladle=110 plate=225 | - | recipe shredded-chicken=110 green-salsa=110 cooking-oil=5
pollo-en-salsa-roja | Pollo en salsa roja; pollo entomatado; pollo guisado; guisado de pollo | Chicken in red salsa | 2 LD MX | 1 serving=220 cup=244 ladle=122 | poultry | fndds 27141050 120 11.98 2.48 7.06
pollo-a-la-mexicana | Pollo a la mexicana | Mexican-style chicken | 2 LD MX | 1 serving=201 cup=220 ladle=110 plate=201 | - | recipe chicken-breast=110 tomato=60 onion=20 serrano-pepper=5 cooking-oil=6
pollo-al-chipotle | Pollo al chipotle; pollo en chipotle | Chipotle cream chicken | 2 LD MX | 1 serving=196 cup=220 ladle=110 plate=196 | - | recipe chicken-breast=110 sour-cream=40 whole-milk=30 chipotle-in-adobo=12 cooking-oil=4
pollo-a-la-jardinera | Pollo a la jardinera | Chicken and vegetable guisado | 2 LD MX | 1 serving=285 cup=220 ladle=110 plate=285 | - | recipe shredded-chicken=110 potato=60 cooked-carrots=30 zucchini=40 tomato=40 cooking-oil=5
pollo-adobado | Pollo adobado; pollo en adobo; mixiote de pollo | Adobo chicken | 3 LD MX | 1 serving=188 cup=220 ladle=110 plate=188 | - | recipe chicken-thigh=130 dried-chili=8 tomato=40 vinegar=6 cooking-oil=4
pollo-pibil | Pollo pibil | Chicken pibil | 3 LD MX | 1 serving=177 cup=220 ladle=110 plate=177 | - | recipe shredded-chicken=120 orange-juice=30 onion=20 dried-chili=2 lard=5
fajitas-de-pollo | Fajitas de pollo; fajitas | Chicken fajitas | 2 LD MX | 1 serving=203 cup=220 ladle=110 plate=203 | - | recipe chicken-breast=110 bell-pepper=50 onion=35 cooking-oil=8
fajitas-de-res | Fajitas de res | Beef fajitas; steak fajitas | 2 LD MX | 1 serving=201 cup=220 ladle=110 plate=201 | - | recipe skirt-steak=110 bell-pepper=50 onion=35 cooking-oil=6
fajitas-de-camaron | Fajitas de camarón | Shrimp fajitas | 3 LD MX | 1 serving=203 cup=220 ladle=110 plate=203 | - | recipe shrimp=110 bell-pepper=50 onion=35 cooking-oil=8
alambre | Alambre; alambre de res | Alambre | 2 LD MX | 1 serving=217 cup=220 ladle=110 plate=217 | - | recipe steak=100 bacon=12 bell-pepper=40 onion=30 oaxaca-cheese=35
alambre-de-pollo | Alambre de pollo | Chicken alambre | 3 LD MX | 1 serving=217 cup=220 ladle=110 plate=217 | - | recipe chicken-breast=100 bacon=12 bell-pepper=40 onion=30 oaxaca-cheese=35
bistec-a-la-mexicana | Bistec a la mexicana; bistec ranchero; puntas de res | Mexican-style steak | 2 LD MX | 1 serving=200 cup=220 ladle=110 plate=200 | - | recipe steak=110 tomato=60 onion=20 serrano-pepper=5 cooking-oil=5
bistec-encebollado | Bistec encebollado | Steak and onions | 2 LD MX | 1 serving=176 cup=220 ladle=110 plate=176 | - | recipe steak=110 grilled-onions=60 cooking-oil=6
bistec-en-salsa-verde | Bistec en salsa verde; entomatado de res | Steak in green salsa | 2 LD MX | 1 serving=244 cup=220 ladle=110 plate=244 | - | recipe steak=100 green-salsa=100 potato=40 cooking-oil=4
guisado-de-res | Guisado de res; guisado; carne guisada; guiso | Beef guisado | 2 LD MX | 1 serving=250 cup=220 ladle=110 plate=250 | - | recipe stew-beef=100 potato=50 tomato=60 onion=15 cooking-oil=5 chicken-broth=20
carne-en-su-jugo | Carne en su jugo | Carne en su jugo | 3 LD MX | 1 bowl=352 cup=240 ladle=120 plate=352 | - | recipe steak=90 pinto-beans=70 bacon=12 tomatillo=50 beef-broth=130
salpicon | Salpicón; salpicón de res | Salpicón | 2 LD MX | 1 plate=234 cup=150 | - | recipe shredded-beef=90 lettuce=50 tomato=40 onion=15 avocado=25 olive-oil=6 vinegar=8
higado-encebollado | Hígado encebollado | Liver and onions | 3 LD MX | 1 serving=160 cup=202 | wheat gluten beef redMeat liver | fndds 27460750 129 16.68 6.97 3.6
lengua-en-salsa-verde | Lengua en salsa verde | Tongue in green salsa | 3 LD MX | 1 serving=210 cup=220 ladle=110 plate=210 | - | recipe beef-tongue=100 green-salsa=110
albondigas | Albóndigas; albóndigas en caldillo; caldo de albóndigas; albóndigas al chipotle | Mexican meatballs; meatball soup | 2 LD MX | 4 piece=78 plate=312 bowl=312 cup=240 ladle=120 | pork redMeat | recipe ground-beef=95 white-rice=20 egg=12 tomato=70 zucchini=30 chipotle-in-adobo=5 chicken-broth=80
cerdo-en-salsa-verde | Cerdo en salsa verde; puerco en salsa verde; carne de puerco en chile verde | Pork chile verde | 2 LD MX | 1 serving=224 cup=220 ladle=110 plate=224 | - | recipe pork-roast=110 green-salsa=110 cooking-oil=4
cerdo-con-verdolagas | Cerdo con verdolagas; puerco con verdolagas; costillas de puerco con verdolagas | Pork with purslane | 3 LD MX | 1 serving=274 cup=220 ladle=110 plate=274 | - | recipe pork-roast=100 purslane=80 green-salsa=90 cooking-oil=4
asado-de-puerco | Asado de puerco; chile colorado; asado de boda; cerdo en adobo | Pork in red chili | 2 LD MX | 1 serving=199 cup=220 ladle=110 plate=199 | - | recipe pork-roast=120 dried-chili=12 water=60 lard=7
costillas-en-salsa | Costillas en salsa; costillitas en salsa roja | Pork ribs in salsa | 2 LD MX | 1 serving=210 cup=220 ladle=110 plate=210 | - | recipe pork-ribs=110 red-salsa=100
chilorio | Chilorio | Chilorio | 3 LD MX | 1 serving=127 cup=220 ladle=110 plate=127 | - | recipe pork-roast=100 dried-chili=7 vinegar=8 lard=12
calabacitas-con-puerco | Calabacitas con puerco | Pork with zucchini | 3 LD MX | 1 serving=264 cup=220 ladle=110 plate=264 | - | recipe pork-roast=90 zucchini=100 corn=30 tomato=40 cooking-oil=4
chicharron-en-salsa-verde | Chicharrón en salsa verde; chicharrón en salsa | Pork rinds in green salsa | 2 LD MX | 1 serving=205 cup=220 ladle=110 plate=205 | - | recipe chicharron=35 green-salsa=140 water=30
chicharron-en-salsa-roja | Chicharrón en salsa roja | Pork rinds in red salsa | 3 LD MX | 1 serving=205 cup=220 ladle=110 plate=205 | - | recipe chicharron=35 red-salsa=140 water=30
chicharron-prensado | Chicharrón prensado | Pressed pork cracklings | 3 LD MX | 1 serving=50 | pork redMeat | fndds ~22704010 569 45.03 0 41.74
discada | Discada | Discada | 3 LD MX | 1 serving=200 cup=220 ladle=110 plate=200 | gluten alcohol | recipe steak=45 pork-roast=40 chorizo=20 bacon=10 frankfurter=20 bell-pepper=20 onion=20 tomato=25
papas-con-chorizo | Papas con chorizo; chorizo con papas | Potatoes with chorizo | 2 BLD MX | 1 serving=178 cup=220 ladle=110 plate=178 | - | recipe potato=130 chorizo=45 cooking-oil=3
salchichas-a-la-mexicana | Salchichas a la mexicana | Mexican-style frankfurters | 3 LD MX | 1 serving=174 cup=220 ladle=110 plate=174 | - | recipe frankfurter=90 tomato=60 onion=20 cooking-oil=4
rajas-con-crema | Rajas con crema; rajas; rajas con queso | Poblano strips in cream | 2 LD MX | 1 serving=219 cup=220 ladle=110 plate=219 | - | recipe poblano-pepper=110 sour-cream=40 corn=25 onion=25 queso-fresco=15 cooking-oil=4
chile-relleno | Chile relleno; chiles rellenos; chile relleno de queso | Chile relleno | 2 LD MX | 1 piece=245 | - | recipe poblano-pepper=80 queso-fresco=50 egg=35 wheat-flour=6 cooking-oil=14 red-salsa=60
chile-relleno-de-picadillo | Chile relleno de picadillo; chile relleno de carne | Beef chile relleno | 3 LD MX | 1 piece=275 | - | recipe poblano-pepper=80 picadillo=80 egg=35 wheat-flour=6 cooking-oil=14 red-salsa=60
chile-en-nogada | Chile en nogada | Chile en nogada | 3 LD MX | 1 piece=305 | egg wheat gluten alcohol | recipe poblano-pepper=90 ground-pork=45 ground-beef=40 apple=20 peach=20 raisins=8 walnuts=22 sour-cream=45 pomegranate=15
tortitas-de-papa | Tortitas de papa | Potato patties | 2 LD MX | 3 piece=70 | - | recipe potato=140 queso-fresco=30 egg=20 wheat-flour=8 cooking-oil=12
tortitas-de-coliflor | Tortitas de coliflor; coliflor capeada | Cauliflower fritters | 3 LD MX | 2 piece=141 | - | recipe cauliflower=130 queso-fresco=30 egg=40 wheat-flour=8 cooking-oil=14 red-salsa=60
tortitas-de-carne | Tortitas de carne | Shredded beef fritters | 3 LD MX | 2 piece=108 | - | recipe shredded-beef=80 egg=40 wheat-flour=5 cooking-oil=12 green-salsa=80
huauzontles-capeados | Huauzontles capeados; tortitas de huauzontle | Huauzontle fritters | 3 LD MX | 2 piece=132 | - | recipe lambsquarters=100 queso-fresco=35 egg=40 wheat-flour=8 cooking-oil=12 red-salsa=70
romeritos | Romeritos | Romeritos | 3 LD MX | 1 serving=242 cup=220 ladle=110 plate=242 | - | recipe amaranth-greens=90 mole-sauce=100 potato=40 dried-shrimp=12
calabacitas-con-queso | Calabacitas con queso; calabacitas rellenas | Zucchini with cheese | 2 LD MX | 1 serving=294 cup=220 ladle=110 plate=294 | - | recipe zucchini=170 queso-fresco=45 tomato=50 corn=25 cooking-oil=4
queso-en-salsa | Queso en salsa; panela en salsa | Cheese in salsa | 3 BLD MX | 1 serving=200 cup=220 ladle=110 plate=200 | - | recipe panela-cheese=100 green-salsa=100
queso-fundido | Queso fundido; choriqueso | Queso fundido | 3 LD MX | 1 serving=115 | - | recipe chihuahua-cheese=90 chorizo=25
pescado-a-la-veracruzana | Pescado a la veracruzana | Veracruz-style fish | 2 LD MX | 1 fillet=263 serving=263 | - | recipe grilled-fish=140 tomato=80 onion=20 olives=12 capers=4 olive-oil=7
pescado-al-mojo-de-ajo | Pescado al mojo de ajo | Garlic fish | 2 LD MX | 1 fillet=160 serving=160 | - | recipe grilled-fish=140 garlic=8 butter=8 cooking-oil=4
pescado-empapelado | Pescado empapelado | Fish in foil | 2 LD MX | 1 fillet=239 serving=239 | - | recipe grilled-fish=140 zucchini=40 tomato=40 onion=15 olive-oil=4
pescado-zarandeado | Pescado zarandeado; pescado a la talla | Zarandeado fish | 3 LD MX | 1 serving=201 | - | recipe grilled-fish=180 mayonnaise=12 dried-chili=4 soy-sauce=5
mojarra-frita | Mojarra frita; mojarra | Whole fried tilapia | 2 LD MX | 1 piece=201 | - | recipe grilled-fish=180 cooking-oil=16 wheat-flour=5
bacalao-a-la-vizcaina | Bacalao a la vizcaína | Biscayan cod | 3 LD MX | 1 serving=242 cup=220 ladle=110 plate=242 | - | recipe cod=100 tomato=70 potato=40 olives=12 almonds=6 olive-oil=14
camarones-a-la-diabla | Camarones a la diabla | Deviled shrimp | 2 LD MX | 1 serving=228 cup=220 ladle=110 plate=228 | - | recipe shrimp=130 tomato=60 chipotle-in-adobo=15 ketchup=15 butter=8
camarones-al-mojo-de-ajo | Camarones al mojo de ajo; camarones al ajillo | Garlic shrimp | 2 LD MX | 1 serving=153 cup=220 ladle=110 plate=153 | - | recipe shrimp=130 garlic=8 butter=10 cooking-oil=5
atun-a-la-mexicana | Atún a la mexicana | Mexican-style tuna | 2 LD MX | 1 serving=189 cup=220 ladle=110 plate=189 | - | recipe tuna=100 tomato=60 onion=20 serrano-pepper=5 cooking-oil=4
ceviche | Ceviche; ceviche de pescado | Ceviche; fish ceviche | 2 LD | 1 cup=250 plate=250 | fish shellfish raw | fndds 27151030 63 10.53 3.58 0.76
ceviche-de-camaron | Ceviche de camarón | Shrimp ceviche | 2 LD MX | 1 cup=245 plate=245 | raw | recipe shrimp=110 tomato=50 cucumber=40 onion=20 lime-juice=25
aguachile | Aguachile | Aguachile | 2 LD MX | 1 plate=258 cup=220 | wheat gluten soy raw | recipe shrimp=130 cucumber=60 onion=20 lime-juice=40 serrano-pepper=8
coctel-de-camaron | Coctel de camarón | Shrimp cocktail | 2 LD | 1 glass=300 cup=240 | fish | recipe shrimp=110 ketchup=45 tomato-juice=90 avocado=30 onion=15 lime-juice=10
vuelve-a-la-vida | Vuelve a la vida; coctel de mariscos; coctel campechano | Seafood cocktail | 3 LD MX | 1 glass=335 cup=240 | fish | recipe shrimp=60 octopus=45 oysters=50 ketchup=45 tomato-juice=90 avocado=30 onion=15
`,
  },
  {
    group: 'vegetable',
    rows: `
ensalada-de-nopales | Ensalada de nopales; nopales a la mexicana | Cactus salad | 2 LD MX | 1 cup=162 | - | recipe cactus-paddles=110 tomato=35 onion=12 cilantro=2 olive-oil=3
calabacitas-a-la-mexicana | Calabacitas a la mexicana; calabacitas con elote | Mexican-style zucchini | 2 LD MX | 1 cup=204 | - | recipe zucchini=130 tomato=35 corn=25 onion=10 cooking-oil=4
champinones-al-ajillo | Champiñones al ajillo | Garlic mushrooms | 3 LD MX | 1 cup=142 | - | recipe mushrooms=130 garlic=4 dried-chili=2 olive-oil=6
chayotes-con-crema | Chayotes con crema | Creamed chayote | 3 LD MX | 1 cup=175 | - | recipe chayote=140 sour-cream=20 queso-fresco=15
ejotes-a-la-mexicana | Ejotes a la mexicana | Mexican-style green beans | 3 LD MX | 1 cup=161 | - | recipe green-beans=110 tomato=35 onion=12 cooking-oil=4
`,
  },
  {
    group: 'legume',
    rows: `
frijoles-charros | Frijoles charros | Charro beans | 2 LD MX | 1 cup=240 ladle=120 bowl=360 | - | recipe pinto-beans=130 bacon=8 chorizo=12 frankfurter=15 tomato=20 water=60
frijoles-puercos | Frijoles puercos | Frijoles puercos | 3 LD MX | 0.5 cup=250 tbsp=16 | - | recipe refried-beans=150 chorizo=25 chihuahua-cheese=20
`,
  },
];
