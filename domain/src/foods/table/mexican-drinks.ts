import type { FoodSection } from '../food-section';

export const MEXICAN_DRINKS: FoodSection[] = [
  {
    group: 'drink',
    rows: `
agua-de-jamaica-sin-azucar | Agua de jamaica sin azúcar; té de jamaica | Hibiscus tea | 2 LDS MX | 1 glass=300 cup=240 | - | fndds 92306090 0 0 0 0
agua-de-jamaica | Agua de jamaica; jamaica | Hibiscus agua fresca | 2 LDS MX | 1 glass=300 cup=240 | - | recipe agua-de-jamaica-sin-azucar=280 sugar=20
agua-de-horchata | Agua de horchata; horchata | Horchata | 2 LDS | 1 glass=300 cup=248 | milk lactose treeNut | sr28 14638 54 0.48 11.52 0.71
agua-de-tamarindo | Agua de tamarindo | Tamarind agua fresca | 2 LDS MX | 1 glass=300 cup=248 | - | recipe water=265 tamarind=15 sugar=20
agua-fresca | Agua fresca; agua de sabor; agua de frutas | Agua fresca | 2 LDS MX | 1 glass=300 cup=240 | - | recipe water=220 fruit=62 sugar=18
agua-de-limon-con-chia | Agua de limón con chía; agua de chía | Lime and chia agua fresca | 2 LDS MX | 1 glass=301 cup=240 | - | recipe water=265 lime-juice=14 sugar=18 chia-seeds=4
agua-de-limon-sin-azucar | Agua de limón sin azúcar; limonada sin azúcar | Unsweetened lemonade; lemon water | 3 LDS | 1 glass=300 cup=240 | - | recipe water=285 lime-juice=15
agua-de-sandia | Agua de sandía | Watermelon agua fresca | 2 LDS MX | 1 glass=300 cup=240 | - | recipe water=175 watermelon=110 sugar=15
agua-de-melon | Agua de melón | Cantaloupe agua fresca | 2 LDS MX | 1 glass=300 cup=240 | - | recipe water=195 cantaloupe=90 sugar=15
agua-de-pina | Agua de piña | Pineapple agua fresca | 2 LDS MX | 1 glass=300 cup=240 | - | recipe water=210 pineapple=75 sugar=15
agua-de-mango | Agua de mango | Mango agua fresca | 2 LDS MX | 1 glass=300 cup=240 | - | recipe water=220 mango=65 sugar=15
agua-de-guayaba | Agua de guayaba | Guava agua fresca | 2 LDS MX | 1 glass=300 cup=240 | - | recipe water=230 guava=52 sugar=18
agua-de-fresa | Agua de fresa | Strawberry agua fresca | 3 LDS MX | 1 glass=300 cup=240 | - | recipe water=215 strawberries=67 sugar=18
agua-de-papaya | Agua de papaya | Papaya agua fresca | 3 LDS MX | 1 glass=300 cup=240 | - | recipe water=205 papaya=80 sugar=15
agua-de-pepino | Agua de pepino | Cucumber agua fresca | 2 LDS MX | 1 glass=300 cup=240 | - | recipe water=205 cucumber=70 lime-juice=9 sugar=16
agua-de-naranja | Agua de naranja; naranjada | Orangeade | 2 LDS MX | 1 glass=300 cup=240 | - | recipe water=185 orange-juice=100 sugar=15
agua-de-avena | Agua de avena | Oat agua fresca | 3 LDS MX | 1 glass=318 cup=240 | - | recipe water=265 oats=15 sugar=18 evaporated-milk=20
tepache | Tepache | Tepache | 3 LDS MX | 1 glass=300 cup=240 | alcohol | recipe water=250 pineapple-juice=28 brown-sugar=22
tejuino | Tejuino | Tejuino | 3 LDS MX | 1 glass=303 cup=240 | alcohol | recipe water=230 corn-dough=35 brown-sugar=28 lime-juice=10
ponche | Ponche; ponche de frutas | Mexican fruit punch | 3 LDS MX | 1 cup=242 glass=242 | - | recipe water=170 guava=22 apple=22 prunes=6 tamarind=4 brown-sugar=18
cafe-de-olla | Café de olla | Café de olla | 2 BDS MX | 1 cup=242 glass=300 | - | recipe coffee=230 brown-sugar=12 cinnamon=0.3
atole | Atole; atole de vainilla; atole de fresa | Atole | 2 BDS MX | 1 cup=248 glass=300 | milk lactose | fndds 92613010 86 1.69 16.28 1.54
champurrado | Champurrado; atole de chocolate | Champurrado | 2 BDS MX | 1 cup=248 glass=300 | milk lactose treeNut soy | fndds 92613510 103 1.8 20.3 1.78
atole-de-avena | Atole de avena | Oat atole | 2 BDS MX | 1 cup=248 glass=300 | milk lactose gluten | fndds 92611100 83 1.74 15.46 1.58
atole-blanco | Atole blanco; atole de masa | Plain atole | 3 BDS MX | 1 cup=245 glass=300 | - | recipe water=210 corn-dough=35
atole-de-arroz | Atole de arroz | Rice atole | 3 BDS MX | 1 cup=245 glass=300 | - | recipe whole-milk=170 water=30 white-rice=30 sugar=15
atole-de-guayaba | Atole de guayaba | Guava atole | 3 BDS MX | 1 cup=238 glass=300 | - | recipe whole-milk=170 guava=45 cornstarch=8 sugar=15
chocolate-de-agua | Chocolate de agua | Water-based hot chocolate | 3 BDS MX | 1 cup=245 glass=300 | - | recipe water=220 mexican-chocolate=25
licuado-de-platano | Licuado de plátano; licuado | Banana licuado; banana smoothie | 2 BDS MX | 1 glass=336 cup=245 | - | recipe whole-milk=240 banana=90 sugar=6
licuado-de-fresa | Licuado de fresa | Strawberry licuado; strawberry smoothie | 2 BDS MX | 1 glass=330 cup=245 | - | recipe whole-milk=240 strawberries=80 sugar=10
licuado-de-mamey | Licuado de mamey | Mamey licuado | 3 BDS MX | 1 glass=328 cup=245 | - | recipe whole-milk=240 mamey-sapote=80 sugar=8
licuado-de-papaya | Licuado de papaya | Papaya licuado | 3 BDS MX | 1 glass=338 cup=245 | - | recipe whole-milk=240 papaya=90 sugar=8
licuado-de-avena | Licuado de avena; licuado de plátano con avena | Oat licuado | 2 BDS MX | 1 glass=320 cup=245 | - | recipe whole-milk=240 oats=20 banana=60
licuado-de-chocolate | Licuado de chocolate | Chocolate licuado | 2 BDS MX | 1 glass=308 cup=245 | - | recipe whole-milk=240 chocolate-drink-powder=18 banana=50
jugo-verde | Jugo verde | Green juice | 2 B | 1 glass=300 cup=245 | - | recipe orange-juice=150 cactus-paddles=35 pineapple=50 celery=25 spinach=15 water=25
`,
  },
];
