import type { FoodSection } from '../food-section';

export const SNACKS: FoodSection[] = [
  {
    group: 'snack',
    rows: `
potato-chips | Papitas; papas de bolsa; frituras de papa | Potato chips; chips | 2 S | 1 serving=28 cup=25 bag=45 handful=20 piece=2 | - | fndds 71200100 532 6.39 53.83 33.98
flavored-potato-chips | Papitas adobadas; papas de sabor | Flavored potato chips; barbecue chips | 2 S | 1 serving=28 cup=25 bag=45 handful=20 piece=2 | milk lactose wheat gluten soy | fndds 71200140 487 6.51 55.92 31.06
baked-potato-chips | Papitas horneadas | Baked potato chips | 3 S | 1 serving=28 cup=25 bag=45 handful=20 piece=2 | soy | fndds 71200400 469 5 71.4 18.2
tortilla-chips | Totopos | Tortilla chips | 2 S | 1 serving=28 piece=3 cup=30 handful=20 | - | fndds 54401075 472 7.1 67.78 20.68
nacho-cheese-chips | Totopos de queso | Nacho cheese chips | 2 S | 1 serving=28 cup=30 bag=45 handful=20 piece=3 | milk lactose wheat gluten soy | fndds 54401085 519 7.36 60.81 27.42
corn-chips | Frituras de maíz; frituras; churritos | Corn chips | 2 S | 1 serving=28 cup=45 bag=45 handful=20 | - | fndds 54401021 535 6.12 56.82 33.1
cheese-puffs | Frituras de queso | Cheese puffs | 2 S | 1 serving=28 cup=35 bag=45 handful=20 piece=2 | milk lactose soy | fndds 54401055 567 5.46 54.54 36.54
plantain-chips | Platanitos | Plantain chips | 3 S | 1 serving=28 cup=38 bag=45 handful=20 | - | fndds 71905410 531 2.28 63.84 29.59
sweet-potato-chips | Chips de camote | Sweet potato chips | 3 S | 1 serving=28 cup=25 bag=45 handful=20 | - | fndds 73410210 529 2.92 56.54 32.19
veggie-chips | Chips de verduras | Veggie chips; veggie straws | 3 S | 1 serving=28 cup=30 bag=45 handful=20 | - | fndds 71220000 495 4.72 59.2 26.56
pita-chips | Chips de pita | Pita chips | 3 S US | 1 serving=28 cup=60 bag=45 handful=20 piece=3 | wheat gluten | fndds 54402700 457 11.79 68.26 15.2
toasted-corn | Maíz tostado | Toasted corn | 3 S | 1 serving=28 cup=95 bag=45 handful=20 | - | fndds 54401011 446 8.5 71.86 15.64
snack-mix | Botana surtida; botana | Snack mix | 3 S | 1 serving=28 cup=60 bag=45 handful=20 | milk lactose peanut treeNut wheat gluten soy | fndds 54402200 504 6.87 63.11 25.79
popcorn | Palomitas; palomitas de maíz | Popcorn | 2 S | 3 cup=11 bag=85 handful=8 | - | fndds 54403045 498 8.96 57.87 27.99
air-popped-popcorn | Palomitas naturales | Air-popped popcorn | 2 S | 3 cup=8 handful=6 | - | fndds 54403010 385 12.89 77.47 4.52
microwave-popcorn | Palomitas de microondas; palomitas con mantequilla | Microwave popcorn; buttered popcorn | 2 S | 3 cup=14 bag=85 | milk lactose soy | fndds 54403056 518 9.13 54.99 30.57
movie-popcorn | Palomitas de cine | Movie popcorn | 3 S | 1 serving=110 cup=14 | milk lactose soy | fndds 54403005 656 4.96 31.65 58.78
caramel-corn | Palomitas acarameladas | Caramel corn; kettle corn | 3 S | 1 cup=35 | milk lactose soy | fndds 54403110 428 3.77 78.47 12.7
pretzels | Pretzels | Pretzels | 2 S | 1 serving=28 cup=40 bag=45 handful=20 | wheat gluten | fndds 54408016 384 10.04 80.39 2.93
soft-pretzel | Pretzel suave | Soft pretzel | 3 S | 1 piece=120 | milk lactose wheat gluten | fndds 54408400 345 8.01 69.38 4
cheese-crackers | Galletas de queso | Cheese crackers | 2 S US | 1 serving=28 cup=50 bag=45 handful=20 | milk lactose wheat gluten soy | fndds 54304000 489 10.93 59.42 22.74
butter-crackers | Galletas saladas de mantequilla | Butter crackers | 2 S | 5 piece=3 | milk lactose wheat gluten soy | fndds 54301010 510 6.64 61.3 26.43
peanut-butter-crackers | Galletas saladas con cacahuate | Peanut butter crackers | 3 S US | 6 piece=7 | milk lactose peanut wheat gluten soy | fndds 54328100 494 11.47 58.38 24.54
rice-crackers | Galletitas de arroz | Rice crackers | 3 S | 1 serving=28 cup=40 bag=45 handful=20 piece=3 | wheat gluten soy sesame | fndds 54319000 416 10 82.64 5
gluten-free-crackers | Galletas saladas sin gluten | Gluten-free crackers | 3 S | 1 serving=28 cup=50 bag=45 handful=20 piece=3 | soy sesame | fndds 54340100 453 11.25 66.3 15.84
granola-bar | Barra de granola; barra de cereal; barrita | Granola bar; cereal bar | 2 BS | 1 piece=43 | milk lactose peanut treeNut wheat gluten soy honey | fndds 53712100 471 10.1 64.4 19.8
chocolate-granola-bar | Barra de granola con chocolate | Chocolate granola bar | 3 S | 1 piece=35 | milk lactose peanut treeNut wheat gluten soy honey | fndds 53714200 480 7.52 64.96 20.42
nut-bar | Barra de nueces | Nut bar | 3 S | 1 piece=40 | milk lactose peanut treeNut wheat gluten soy honey | fndds 53713010 502 13.89 43.74 32.28
fruit-cereal-bar | Barrita de fruta | Fruit cereal bar | 3 S | 1 piece=37 | milk lactose egg wheat gluten soy | fndds 53714520 376 4.4 72.8 7.5
energy-bar | Barra energética | Energy bar | 2 S | 1 piece=55 | milk lactose peanut treeNut wheat gluten soy | fndds 53729000 386 22.36 55.22 9.94
seaweed-snack | Alga tostada | Seaweed snack; nori | 3 S | 1 packet=5 | sesame | fndds 75232000 298 31.84 52.39 4.01
mozzarella-sticks | Dedos de queso | Mozzarella sticks | 2 S | 4 piece=28 | milk lactose egg wheat gluten soy | fndds 14660200 325 14.75 25.14 18.33
onion-rings | Aros de cebolla | Onion rings | 2 S | 1 serving=115 piece=10 | milk lactose egg wheat gluten soy | fndds 75415022 352 4.19 39.94 19.82
jalapeno-poppers | Jalapeños rellenos | Jalapeño poppers | 3 S | 4 piece=25 | milk lactose egg wheat gluten pork redMeat | fndds 75410550 241 8.82 16.5 15.93
pizza-rolls | Rollitos de pizza | Pizza rolls | 3 S US | 6 piece=14 | milk lactose wheat gluten soy beef pork redMeat | fndds 58108050 345 9.19 53.39 10.5
egg-roll | Rollo primavera de carne | Egg roll | 2 S | 1 piece=64 | egg shellfish wheat gluten soy sesame beef pork redMeat | fndds 58110130 272 7.58 27.02 14.7
spring-roll | Rollo primavera | Spring roll | 2 S | 2 piece=64 | egg wheat gluten soy sesame | fndds 58110110 270 5.62 30.02 14.14
summer-roll | Rollo vietnamita | Summer roll; salad roll | 3 S | 2 piece=71 | fish shellfish peanut pork redMeat | fndds 58110200 112 5.65 17.23 2.65
samosa | Samosa | Samosa | 3 S | 2 piece=100 | milk lactose wheat gluten | fndds 58124500 310 5.14 33.16 17.47
vegetable-tempura | Tempura de verduras | Vegetable tempura; tempura | 3 S | 1 cup=63 | egg wheat gluten soy | fndds 75440200 239 3.81 20.45 15.81
takoyaki | Takoyaki | Takoyaki | 3 S | 6 piece=30 | - | recipe wheat-flour=30 egg=25 octopus=35 water=60 cooking-oil=8 mayonnaise=12 worcestershire-sauce=10
nachos | Nachos; nachos con queso | Nachos | 2 S | 1 serving=150 cup=135 | milk lactose soy | fndds 58104120 266 4.46 27.83 15.74
loaded-nachos | Nachos con carne | Loaded nachos | 2 S | 1 plate=300 cup=135 | milk lactose soy beef pork redMeat | fndds 58104135 220 9.28 18.26 12.45
`,
  },
  {
    group: 'dessert',
    rows: `
chocolate | Chocolate; chocolate con leche | Chocolate; milk chocolate | 2 S | 1 serving=40 piece=10 | milk lactose treeNut soy | fndds 91705010 535 7.65 59.4 29.66
chocolate-bar | Barra de chocolate | Chocolate bar | 3 S | 1 piece=45 large=90 | milk lactose treeNut soy | fndds 91705010 535 7.65 59.4 29.66
dark-chocolate | Chocolate amargo; chocolate oscuro | Dark chocolate | 2 S | 2 piece=10 serving=28 | milk lactose treeNut soy | fndds 91705300 550 5.09 59.97 32.2
white-chocolate | Chocolate blanco | White chocolate | 3 S | 1 serving=40 piece=10 | milk lactose soy | fndds 91705400 539 5.87 59.24 32.09
chocolate-with-nuts | Chocolate con almendras | Chocolate with nuts | 3 S | 1 serving=40 piece=10 | milk lactose peanut treeNut soy | fndds 91705015 545 10.99 51.77 33.66
candy-bar | Barra de chocolate rellena | Candy bar | 2 S | 1 piece=50 | milk lactose egg peanut treeNut wheat gluten soy | fndds 91705520 483 6.46 63.16 22.72
peanut-butter-cup | Chocolate relleno de cacahuate | Peanut butter cup | 2 S | 2 piece=21 | milk lactose peanut soy | fndds 91705530 487 7.82 64.13 24.72
candy-coated-chocolates | Lunetas; chocolates confitados | Candy-coated chocolates | 2 S | 1 packet=48 handful=28 | milk lactose peanut soy | fndds 91746100 492 4.33 71.19 21.13
chocolate-almonds | Almendras con chocolate | Chocolate almonds | 3 S | 1 handful=28 piece=4 | milk lactose treeNut soy | fndds 91701010 560 12.97 44.04 38.81
chocolate-peanuts | Cacahuates con chocolate | Chocolate peanuts | 3 S | 1 handful=28 | milk lactose peanut soy | fndds 91731000 556 14.33 44.14 37.66
chocolate-raisins | Pasitas con chocolate | Chocolate raisins | 3 S | 1 handful=28 | milk lactose soy | fndds 91705550 390 4.1 68.4 14.8
fudge | Fudge | Fudge | 3 S US | 1 piece=20 | milk lactose treeNut soy | fndds 91705440 396 1.72 79.42 7.93
candy | Dulces; golosinas | Candy; sweets | 2 S | 1 serving=28 piece=7 | milk lactose peanut treeNut wheat gluten soy gelatin | fndds 91700010 429 1.95 86.62 8.26
gummies | Gomitas | Gummies; gummy bears | 2 S | 1 serving=30 piece=3 | gelatin | fndds 91745010 396 0 98.9 0
hard-candy | Caramelo macizo; caramelo | Hard candy | 2 S | 2 piece=6 | - | fndds 91745025 394 0 98 0.2
lollipop | Paleta de caramelo | Lollipop | 2 S | 1 piece=12 | - | fndds 91745030 394 0 98 0.2
mints | Mentas | Mints | 3 S | 2 piece=2 | gelatin | fndds 91745000 394 0 98.3 0.1
marshmallows | Bombones; malvaviscos | Marshmallows | 2 S | 4 piece=7 | gelatin | fndds 91723000 318 1.8 81.3 0.2
caramels | Chiclosos | Caramels; toffee | 3 S | 3 piece=8 | milk lactose soy | fndds 91723030 384 3.1 82.36 5.7
licorice | Regaliz | Licorice | 3 S US | 1 serving=30 | wheat gluten gelatin | fndds 91721000 396 0 98.9 0
cotton-candy | Algodón de azúcar | Cotton candy | 3 S | 1 piece=30 | - | fndds 91745050 401 0 99.6 0.32
fruit-snacks | Gomitas de fruta | Fruit snacks | 3 S US | 1 packet=25 | gelatin | fndds 91746300 371 0.1 85.8 3
chewing-gum | Chicle | Chewing gum; gum | 2 S | 1 piece=3 | soy | fndds 91801000 360 0 96.7 0.3
`,
  },
];
