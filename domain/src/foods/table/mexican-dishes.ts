import type { FoodSection } from '../food-section';

export const MEXICAN_DISHES: FoodSection[] = [
  {
    group: 'dish',
    rows: `
chilaquiles-verdes | Chilaquiles verdes; chilaquiles | Chilaquiles; green chilaquiles | 1 B MX | 1 plate=250 cup=160 | poultry | recipe tortilla-chips=60 green-salsa=140 sour-cream=20 queso-fresco=20 onion=10
chilaquiles-rojos | Chilaquiles rojos | Red chilaquiles | 2 B MX | 1 plate=250 cup=160 | poultry | recipe tortilla-chips=60 red-salsa=140 sour-cream=20 queso-fresco=20 onion=10
chilaquiles-con-pollo | Chilaquiles con pollo; chilaquiles verdes con pollo | Chilaquiles with chicken | 2 BL MX | 1 plate=310 cup=160 | - | recipe chilaquiles-verdes=250 shredded-chicken=60
chilaquiles-con-huevo | Chilaquiles con huevo | Chilaquiles with egg | 2 B MX | 1 plate=305 cup=160 | - | recipe chilaquiles-verdes=250 fried-egg=55
enchiladas-verdes | Enchiladas verdes; enchiladas; enchiladas de pollo | Chicken enchiladas; green enchiladas | 2 BLD | 3 piece=122 | - | recipe corn-tortilla=30 shredded-chicken=28 green-salsa=45 sour-cream=8 queso-fresco=8 cooking-oil=3
enchiladas-rojas | Enchiladas rojas | Red enchiladas | 2 BLD MX | 3 piece=122 | - | recipe corn-tortilla=30 shredded-chicken=28 red-salsa=45 sour-cream=8 queso-fresco=8 cooking-oil=3
enchiladas-suizas | Enchiladas suizas | Enchiladas suizas | 2 BLD MX | 3 piece=133 | - | recipe corn-tortilla=30 shredded-chicken=28 green-salsa=40 sour-cream=15 monterey-jack-cheese=17 cooking-oil=3
enchiladas-de-queso | Enchiladas de queso | Cheese enchiladas | 2 BLD | 3 piece=107 | - | recipe corn-tortilla=30 queso-fresco=28 red-salsa=40 onion=5 cooking-oil=4
enchiladas-de-res | Enchiladas de res | Beef enchiladas | 2 LD US | 2 piece=150 | milk lactose wheat gluten beef redMeat poultry | fndds 58102810 191 9.76 14.64 10.54
enchiladas-potosinas | Enchiladas potosinas | Enchiladas potosinas | 3 BLD MX | 4 piece=62 | pork redMeat | recipe corn-dough=35 dried-chili=2 queso-fresco=15 cooking-oil=5 sour-cream=5
enchiladas-mineras | Enchiladas mineras; enchiladas placeras | Enchiladas mineras | 3 BLD MX | 3 piece=123 | poultry | recipe corn-tortilla=30 queso-fresco=18 red-salsa=30 potato=25 cooked-carrots=15 lard=5
enmoladas | Enmoladas; enchiladas de mole | Enmoladas | 2 BLD MX | 3 piece=117 | - | recipe corn-tortilla=30 shredded-chicken=28 mole-sauce=45 sour-cream=6 queso-fresco=6 cooking-oil=2
enfrijoladas | Enfrijoladas | Enfrijoladas | 2 BLD MX | 3 piece=105 | - | recipe corn-tortilla=30 black-beans=35 water=20 sour-cream=7 queso-fresco=10 cooking-oil=3
enfrijoladas-de-pollo | Enfrijoladas de pollo; enfrijoladas con pollo | Chicken enfrijoladas | 2 BLD MX | 3 piece=130 | - | recipe enfrijoladas=105 shredded-chicken=25
entomatadas | Entomatadas | Entomatadas | 2 BLD MX | 3 piece=110 | poultry | recipe corn-tortilla=30 tomato=50 queso-fresco=20 sour-cream=6 cooking-oil=4
papadzules | Papadzules | Papadzules | 3 BLD MX | 3 piece=112 | - | recipe corn-tortilla=30 boiled-egg=30 pumpkin-seeds=12 tomato=25 water=15
sope | Sope; pellizcada; picadita | Sope | 2 BLD MX | 2 piece=116 | - | recipe corn-dough=55 refried-beans=22 green-salsa=12 lettuce=8 sour-cream=7 queso-fresco=8 lard=4
sope-de-pollo | Sope de pollo | Chicken sope | 2 BLD MX | 2 piece=144 | - | recipe sope=116 shredded-chicken=28
sope-de-chorizo | Sope de chorizo | Chorizo sope | 3 BLD MX | 2 piece=138 | - | recipe sope=116 chorizo=22
memela | Memela | Memela | 3 BLD MX | 2 piece=116 | - | recipe corn-dough=65 vegetarian-refried-beans=20 red-salsa=15 queso-fresco=12 lard=4
huarache | Huarache | Huarache | 2 BLD MX | 1 piece=263 | - | recipe corn-dough=130 refried-beans=45 green-salsa=30 cactus-paddles=30 queso-fresco=20 lard=8
huarache-con-bistec | Huarache con bistec; huarache de bistec | Steak huarache | 3 BLD MX | 1 piece=330 | - | recipe huarache=260 steak=70
tlacoyo | Tlacoyo; tlacoyo de frijol | Tlacoyo | 2 BLD MX | 2 piece=155 | pork redMeat | recipe corn-dough=75 vegetarian-refried-beans=28 cactus-paddles=25 queso-fresco=12 green-salsa=15
tlacoyo-de-requeson | Tlacoyo de requesón | Ricotta tlacoyo | 3 BLD MX | 2 piece=143 | pork redMeat | recipe corn-dough=75 ricotta=28 cactus-paddles=25 green-salsa=15
tlacoyo-de-haba | Tlacoyo de haba | Fava tlacoyo | 3 BLD MX | 2 piece=155 | pork redMeat | recipe corn-dough=75 fava-beans=28 cactus-paddles=25 queso-fresco=12 green-salsa=15
gordita-de-chicharron | Gordita de chicharrón; gordita | Gordita | 2 BLD MX | 1 piece=134 | - | recipe corn-dough=85 chicharron-prensado=20 cooking-oil=7 queso-fresco=10 green-salsa=12
gordita-de-frijol | Gordita de frijol; gordita de frijol con queso | Bean gordita | 2 BLD MX | 2 piece=115 | - | recipe corn-dough=65 refried-beans=35 queso-fresco=15
gordita-de-guisado | Gordita de guisado; gordita de picadillo | Guisado gordita | 2 BLD MX | 2 piece=118 | - | recipe corn-dough=65 guisado-de-res=50 lard=3
gordita-de-queso | Gordita de queso | Cheese gordita | 3 BLD MX | 2 piece=98 | - | recipe corn-dough=65 oaxaca-cheese=30 lard=3
chalupa | Chalupa | Chalupa | 3 BLD MX | 4 piece=48 | - | recipe corn-tortilla=18 green-salsa=15 pork-roast=8 onion=3 lard=4
molote | Molote | Molote | 3 BLD MX | 3 piece=87 | wheat gluten | recipe corn-dough=45 papas-con-chorizo=25 cooking-oil=7 sour-cream=5 queso-fresco=5
garnacha | Garnacha | Garnacha | 3 BLD MX | 3 piece=79 | - | recipe corn-dough=35 shredded-beef=15 red-salsa=12 cabbage=8 lard=5 queso-fresco=4
panucho | Panucho | Panucho | 2 BLD MX | 3 piece=109 | - | recipe corn-tortilla=30 black-beans=20 pollo-pibil=35 onion=8 avocado=10 lard=6
salbute | Salbute | Salbute | 3 BLD MX | 3 piece=105 | wheat gluten pork redMeat | recipe corn-dough=42 turkey=28 lettuce=8 tomato=10 avocado=10 cooking-oil=7
tlayuda | Tlayuda | Tlayuda | 3 LD MX | 1 piece=395 | - | recipe corn-tortilla=110 refried-beans=80 oaxaca-cheese=70 cecina=60 cabbage=30 avocado=35 lard=10
tostada-de-pollo | Tostada de pollo | Chicken tostada | 2 LD MX | 2 piece=100 | - | recipe tostada-shell=13 refried-beans=22 shredded-chicken=35 lettuce=12 sour-cream=10 queso-fresco=8
tostada-de-tinga | Tostada de tinga | Tinga tostada | 2 LD MX | 2 piece=96 | - | recipe tostada-shell=13 tinga-de-pollo=55 lettuce=10 sour-cream=10 queso-fresco=8
tostada-de-frijol | Tostada de frijol | Bean tostada | 2 BLD MX | 2 piece=80 | - | recipe tostada-shell=13 refried-beans=45 lettuce=12 queso-fresco=10
tostada-de-ceviche | Tostada de ceviche | Ceviche tostada | 2 LD MX | 2 piece=100 | - | recipe tostada-shell=13 ceviche=75 avocado=12
tostada-de-atun | Tostada de atún | Tuna tostada | 2 LD MX | 2 piece=98 | - | recipe tostada-shell=13 tuna=45 pico-de-gallo=22 mayonnaise=6 avocado=12
tostada-de-camaron | Tostada de camarón | Shrimp tostada | 3 LD MX | 2 piece=100 | - | recipe tostada-shell=13 ceviche-de-camaron=75 avocado=12
tostada-de-pata | Tostada de pata | Pickled trotter tostada | 3 LD MX | 2 piece=83 | beef redMeat | recipe tostada-shell=13 pigs-feet=40 lettuce=12 sour-cream=10 queso-fresco=8
tostada-de-salpicon | Tostada de salpicón | Salpicón tostada | 3 LD MX | 2 piece=83 | - | recipe tostada-shell=13 salpicon=70
tamal-de-pollo | Tamal de pollo; tamal; tamales; tamal verde | Chicken tamale; tamale | 2 BD | 1 piece=130 | pork redMeat poultry | fndds 58103130 174 7.38 15.8 9.04
tamal-de-puerco | Tamal de puerco; tamal rojo; tamal de cerdo | Pork tamale | 2 BD | 1 piece=130 | pork redMeat poultry | sr28 36412 174 7.35 15.75 9.04
tamal-de-res | Tamal de res; tamal de carne | Beef tamale | 3 BD MX | 1 piece=130 | beef pork redMeat poultry | fndds 58103120 174 7.38 15.8 9.04
tamal-de-rajas | Tamal de rajas; tamal de queso | Cheese tamale | 2 BD MX | 1 piece=130 | milk lactose pork redMeat poultry | sr28 36056 216 8.99 17.97 11.99
tamal-de-dulce | Tamal de dulce | Sweet tamale | 2 BD MX | 1 piece=120 | milk lactose treeNut pork redMeat | fndds 53430700 259 2.22 35.61 12.57
tamal-de-elote | Tamal de elote; uchepo | Corn tamale | 2 BD MX | 1 piece=110 | milk lactose pork redMeat | sr28 36411 186 3.48 26.68 7.21
tamal-oaxaqueno | Tamal oaxaqueño; tamal de mole | Oaxacan tamale | 2 BD MX | 1 piece=164 | - | recipe corn-dough=95 lard=14 shredded-chicken=25 mole-sauce=30
tamal-de-frijol | Tamal de frijol | Bean tamale | 3 BD MX | 1 piece=122 | poultry | recipe corn-dough=80 lard=12 vegetarian-refried-beans=30
corunda | Corunda | Corunda | 3 BD MX | 2 piece=118 | - | recipe corn-dough=75 lard=11 sour-cream=12 red-salsa=20
pastel-azteca | Pastel azteca | Tortilla casserole | 3 LD MX | 1 slice=280 serving=280 | - | recipe corn-tortilla=60 shredded-chicken=60 red-salsa=80 poblano-pepper=25 sour-cream=25 monterey-jack-cheese=30
empanada-de-carne | Empanada de carne; empanada | Beef empanada | 2 BLD | 1 piece=90 | milk lactose egg wheat gluten beef pork redMeat | fndds 58116117 333 12.09 27.45 19.2
empanada-de-pollo | Empanada de pollo | Chicken empanada | 2 BLD MX | 1 piece=90 | milk lactose egg wheat gluten pork redMeat poultry | fndds 58116125 309 12.57 27.45 16.46
empanada-de-queso | Empanada de queso | Cheese empanada | 3 BLD MX | 1 piece=90 | milk lactose egg wheat gluten pork redMeat | fndds 58116115 265 5.75 31.5 13.16
empanada-de-atun | Empanada de atún | Tuna empanada | 3 BLD MX | 1 piece=90 | milk lactose egg fish shellfish wheat gluten pork redMeat | fndds ~58126275 207 9.39 24.57 7.91
`,
  },
];
