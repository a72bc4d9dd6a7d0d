import type { FoodSection } from '../food-section';

export const LEGUMES: FoodSection[] = [
  {
    group: 'legume',
    rows: `
pinto-beans | Frijoles de la olla; frijoles; frijol; frijoles de olla; frijoles pintos; frijoles bayos | Pinto beans; beans | 1 BLD | 0.5 cup=171 ladle=86 tbsp=10.6 | - | sr28 16043 143 9.01 26.22 0.65
black-beans | Frijoles negros | Black beans | 1 BLD | 0.5 cup=172 ladle=86 tbsp=10.8 | - | sr28 16015 132 8.86 23.71 0.54
refried-beans | Frijoles refritos; refritos | Refried beans | 1 BLD | 0.5 cup=260 ladle=130 tbsp=16.2 | pork redMeat | fndds 41205010 90 4.98 13.55 2.01
lentils | Lentejas | Lentils | 1 LD | 1 cup=198 ladle=99 tbsp=12.3 | - | sr28 16070 116 9.02 20.13 0.38
chickpeas | Garbanzos | Chickpeas; garbanzo beans | 1 LD | 0.5 cup=164 ladle=82 tbsp=10.2 | - | sr28 16057 164 8.86 27.42 2.59
white-beans | Alubias; frijoles blancos | White beans; navy beans; cannellini beans | 2 LD | 0.5 cup=179 ladle=90 tbsp=11.2 | - | sr28 16050 139 9.73 25.09 0.35
kidney-beans | Frijoles rojos | Kidney beans; red beans | 2 LD | 0.5 cup=177 ladle=88 tbsp=11 | - | sr28 16028 127 8.67 22.8 0.5
mayocoba-beans | Frijoles peruanos; frijol mayocoba | Mayocoba beans | 2 BLD MX | 0.5 cup=185 ladle=92 tbsp=11.6 | - | fndds 41106510 192 8.51 23.49 7.51
pink-beans | Frijoles flor de mayo | Pink beans | 3 BLD MX | 0.5 cup=185 ladle=92 tbsp=11.6 | - | fndds 41103070 197 8.42 25.94 6.96
vegetarian-refried-beans | Frijoles refritos con aceite; frijoles machacados; frijoles molidos | Vegetarian refried beans | 2 BLD | 0.5 cup=250 ladle=125 tbsp=16 | - | recipe pinto-beans=100 cooking-oil=6 water=20
fava-beans | Habas | Fava beans | 2 LD | 0.5 cup=170 ladle=85 tbsp=10.6 | - | sr28 16053 110 7.6 19.65 0.4
lima-beans | Frijoles lima | Lima beans; butter beans | 3 LD US | 0.5 cup=188 ladle=94 tbsp=11.7 | - | sr28 16072 115 7.8 20.88 0.38
black-eyed-peas | Frijoles carita | Black-eyed peas | 3 LD US | 0.5 cup=171 ladle=86 tbsp=10.7 | - | sr28 16063 116 7.73 20.76 0.53
split-peas | Chícharos secos; alverjón | Split peas | 3 LD | 0.5 cup=196 ladle=98 tbsp=12.2 | - | sr28 16086 118 8.34 21.1 0.39
baked-beans | Frijoles dulces | Baked beans | 2 LD US | 0.5 cup=260 ladle=130 tbsp=16.2 | pork redMeat | fndds 41201010 105 4.52 21.57 0.89
soybeans | Frijol de soya; soya | Soybeans | 3 LD | 0.5 cup=185 ladle=92 tbsp=11.6 | soy | fndds 41107010 218 16.92 7.77 14.84
edamame | Edamames | Edamame | 2 LDS | 0.5 cup=160 | soy | fndds 41420020 140 11.54 8.63 7.58
hummus | Hummus; humus | Hummus | 2 LDS | 4 tbsp=15 cup=246 | sesame | fndds 41205070 243 7.35 14.9 17.1
dal | Dal | Dal; dhal | 3 LD US | 1 cup=240 ladle=120 | milk lactose | fndds 41305050 145 8.6 19.17 4.31
black-bean-salad | Ensalada de frijol | Black bean salad; bean salad | 3 LD | 1 cup=231 | - | fndds 41203030 94 3.08 12.61 3.85
`,
  },
  {
    group: 'plantProtein',
    rows: `
tofu | Tofu | Tofu; firm tofu | 2 BLD | 1 serving=120 cup=248 | soy | sr28 16427 76 8.08 1.87 4.78
fried-tofu | Tofu frito | Fried tofu | 3 LD | 1 serving=100 | soy | fndds 41421010 270 18.82 8.86 20.18
tempeh | Tempeh | Tempeh | 3 LD | 1 serving=100 | gluten soy | sr28 16174 195 19.91 7.62 11.38
soy-crumbles | Carne de soya; soya guisada; soya texturizada | Soy crumbles; TVP | 2 LD | 1 serving=150 cup=150 | - | recipe dry-textured-soy=35 water=70 tomato=30 onion=10 cooking-oil=5
seitan | Seitán | Seitan | 3 LD | 1 serving=100 | - | recipe wheat-gluten=35 water=60 soy-sauce=5
veggie-patty | Medallón vegetal; carne vegetal | Veggie patty; plant-based meat | 2 LD | 1 piece=100 | milk lactose egg wheat gluten soy | fndds 41811890 177 15.7 14.27 6.3
meatless-strips | Pollo vegetal | Meatless strips | 3 LD | 1 serving=100 cup=168 | egg wheat gluten soy | fndds 41810600 224 23.64 3.64 12.73
veggie-dog | Salchicha vegetal | Veggie dog | 3 LD | 1 piece=70 | egg wheat gluten soy | fndds 41811400 233 19.61 7.7 13.73
falafel | Falafel | Falafel | 3 LD | 4 piece=17 | wheat gluten sesame | fndds 41209000 514 8.28 28.96 41.19
chickpea-salad | Ensalada de garbanzo | Chickpea salad | 2 LD | 1 bowl=283 cup=180 | - | recipe chickpeas=130 cucumber=60 tomato=60 onion=15 olive-oil=8 lime-juice=10
tofu-stir-fry | Tofu salteado; tofu con verduras | Tofu stir fry | 2 LD | 1 plate=320 cup=210 | - | recipe tofu=150 stir-fry-vegetables=150 soy-sauce=12 cooking-oil=8
lentil-curry | Curry de lentejas | Lentil curry | 3 LD | 1 cup=240 ladle=120 | milk lactose | fndds 41311030 111 3.68 12.33 5.65
chickpea-curry | Curry de garbanzo | Chickpea curry; chana masala | 3 LD | 1 cup=240 ladle=120 | - | recipe chickpeas=150 tomato=70 onion=25 canned-coconut-milk=40 cooking-oil=5
vegetarian-chili | Chili vegetariano | Vegetarian chili; bean chili | 2 LD US | 1 cup=255 bowl=382 | wheat gluten soy | fndds 41221020 119 6.28 18.89 2.42
`,
  },
];
