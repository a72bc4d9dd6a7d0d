import type { FoodSection } from '../food-section';

export const DRINKS: FoodSection[] = [
  {
    group: 'drink',
    rows: `
coffee | Café; café negro; café americano; americano | Coffee; black coffee | 1 BDS | 1 cup=240 glass=240 | - | fndds 92101000 1 0.12 0 0.02
coffee-with-milk | Café con leche; café lechero | Coffee with milk | 1 BDS | 1 cup=248 glass=248 | milk lactose | fndds 92101850 40 1.67 5.63 1.13
tea | Té; té negro | Tea; black tea | 1 BDS | 1 cup=240 glass=240 | - | fndds 92302000 1 0 0.3 0
water | Agua; agua natural; agua simple | Water | 1 BLDS | 1 glass=240 cup=240 bottle=500 | - | fndds 94000100 0 0 0 0
orange-juice | Jugo de naranja; jugo | Orange juice; juice; OJ | 1 B | 1 glass=248 cup=248 | - | fndds 61210000 47 0.77 10.17 0.34
cola | Refresco de cola; refresco | Cola; soda; soft drink | 1 LD | 1 can=372 glass=248 cup=248 bottle=620 | - | fndds 92410310 42 0 10.36 0.25
decaf-coffee | Café descafeinado | Decaf coffee; decaf | 2 BDS | 1 cup=240 glass=240 | - | fndds 92111010 0 0.1 0 0
instant-coffee | Café soluble; café instantáneo | Instant coffee | 2 BDS | 1 cup=240 glass=240 | - | fndds 92103000 3 0.1 0.63 0
espresso | Espresso; café expreso | Espresso | 2 BS | 1 shot=30 cup=60 | - | fndds 92101610 9 0.12 1.67 0.18
latte | Latte; café latte | Latte | 2 BS | 1 glass=360 cup=240 | milk lactose | fndds 92101900 43 2.81 4.35 1.61
flavored-latte | Latte de sabor; latte de vainilla | Flavored latte; vanilla latte; caramel macchiato | 2 BS | 1 glass=360 cup=248 | milk lactose | fndds 92101904 55 2.72 7.49 1.57
oat-milk-latte | Latte con leche de avena | Oat milk latte; oat latte | 2 BS | 1 glass=360 cup=240 | - | recipe espresso=60 oat-milk=300
almond-milk-latte | Latte con leche de almendra | Almond milk latte | 3 BS | 1 glass=360 cup=240 | - | recipe espresso=60 almond-milk=300
cappuccino | Capuchino | Cappuccino | 2 BS | 1 cup=240 glass=360 | milk lactose | fndds 92161000 27 1.71 2.75 0.99
mocha | Moka; café moka | Mocha | 2 BS | 1 glass=360 cup=248 | milk lactose soy | fndds 92101950 64 2.56 10.22 1.47
iced-coffee | Café frío; café helado | Iced coffee; cold brew | 2 BS | 1 glass=360 cup=240 | - | fndds 92102400 1 0.09 0 0.02
iced-latte | Latte frío | Iced latte | 2 BS | 1 glass=360 cup=240 | milk lactose | fndds 92102500 27 1.75 2.81 1.01
frappe | Frappé; café frappé | Frappe; blended coffee | 2 BS | 1 glass=360 cup=248 | milk lactose | fndds 92101920 68 1.56 13.4 0.93
green-tea | Té verde | Green tea; matcha | 2 BDS | 1 cup=240 glass=240 | - | fndds 92303010 1 0.22 0 0
chamomile-tea | Té de manzanilla; manzanilla | Chamomile tea | 2 BDS | 1 cup=240 glass=240 | - | fndds 92306700 1 0 0.2 0
herbal-tea | Té de hierbas; té de canela; té de hierbabuena; té de limón; infusión | Herbal tea; mint tea | 2 BDS | 1 cup=240 glass=240 | - | fndds 92306000 1 0 0.2 0
ginger-tea | Té de jengibre | Ginger tea | 3 BS | 1 cup=240 glass=240 | - | fndds 92306850 1 0.02 0.18 0.01
chai-latte | Té chai; té con leche | Chai latte; chai; milk tea | 2 BS | 1 cup=240 glass=240 | milk lactose | fndds 92306800 51 1.58 8.95 1.05
iced-tea | Té helado sin azúcar | Iced tea; unsweetened tea | 2 LDS | 1 glass=360 cup=240 | - | fndds 92308020 1 0 0.3 0
sweet-tea | Té helado | Sweet tea | 2 LDS | 1 glass=360 cup=248 | - | fndds 92308000 32 0 7.94 0.02
bubble-tea | Té de tapioca | Bubble tea; boba | 3 BS | 1 glass=480 cup=240 | milk lactose | fndds 92306910 55 0.39 10.35 1.39
kombucha | Kombucha | Kombucha | 3 BS | 1 glass=248 bottle=470 | - | fndds 92306920 16 0.1 3.98 0.01
hot-chocolate | Chocolate caliente; chocolate con leche caliente | Hot chocolate; hot cocoa | 2 BDS | 1 cup=248 glass=248 | milk lactose soy | fndds 11512005 72 1.82 13.9 1.04
sparkling-water | Agua mineral; agua con gas | Sparkling water; seltzer; club soda | 2 BLDS | 1 glass=240 can=360 bottle=600 | - | fndds 92410210 0 0 0 0
flavored-water | Agua saborizada | Flavored water | 3 BS | 1 bottle=500 glass=240 | - | fndds 94100200 1 0 0.13 0
tonic-water | Agua tónica; agua quina | Tonic water | 3 BS | 1 can=360 glass=240 | - | fndds 92410110 34 0 8.8 0
coconut-water | Agua de coco | Coconut water | 2 BS | 1 glass=240 cup=240 | - | fndds 42403010 18 0.22 4.24 0
diet-soda | Refresco light; refresco sin azúcar; refresco de dieta; refresco zero | Diet soda; diet cola | 2 LD | 1 can=360 glass=240 bottle=600 | - | fndds 92410320 2 0.11 0.29 0.03
fruit-soda | Refresco de sabor; refresco de limón; refresco de naranja; refresco de manzana | Fruit soda; lemon-lime soda; orange soda | 2 LD | 1 can=372 glass=248 bottle=620 | - | fndds 92410510 40 0.05 10.14 0.02
ginger-ale | Refresco de jengibre | Ginger ale | 3 LD | 1 can=372 glass=248 | - | fndds 92410610 34 0 8.76 0
root-beer | Refresco de raíz | Root beer | 3 LD US | 1 can=372 glass=248 | - | fndds 92410710 41 0 10.6 0
lemonade | Limonada; agua de limón | Lemonade | 2 LDS | 1 glass=248 cup=248 | - | fndds 92510955 46 0 12.08 0
fruit-punch | Bebida de frutas | Fruit punch; juice box; fruit drink | 2 BS | 1 glass=248 cup=248 | - | fndds 92530610 46 0.13 11.35 0.11
powdered-drink | Agua de sobre | Powdered drink | 3 BS | 1 glass=248 cup=248 | - | fndds 92541010 25 0 6.55 0.07
sports-drink | Bebida deportiva | Sports drink | 2 S | 1 bottle=600 glass=248 | - | fndds 95321000 26 0 6.43 0
electrolyte-drink | Suero; electrolitos | Electrolyte drink; electrolytes | 2 S | 1 bottle=625 glass=248 | - | fndds 95330100 10 0 2.45 0
energy-drink | Bebida energética | Energy drink | 2 S | 1 can=372 | - | fndds 95311000 43 0.46 10.23 0
sugar-free-energy-drink | Bebida energética sin azúcar | Sugar-free energy drink | 3 S | 1 can=360 | - | fndds 95313200 4 0.25 0.7 0.08
nonalcoholic-beer | Cerveza sin alcohol | Nonalcoholic beer | 3 LD | 1 can=360 | gluten | fndds 92803000 37 0.21 8.05 0.12
apple-juice | Jugo de manzana | Apple juice | 2 BS | 1 glass=248 cup=248 | - | fndds 64104010 48 0.09 11.34 0.25
grape-juice | Jugo de uva | Grape juice | 2 BS | 1 glass=248 cup=248 | - | fndds 64116020 66 0.18 15.73 0.28
pineapple-juice | Jugo de piña | Pineapple juice | 2 BS | 1 glass=248 cup=248 | - | fndds 64124020 53 0.36 12.87 0.12
grapefruit-juice | Jugo de toronja | Grapefruit juice | 2 BS | 1 glass=248 cup=248 | - | fndds 61201010 39 0.5 9.2 0.1
tangerine-juice | Jugo de mandarina | Tangerine juice | 3 BS | 1 glass=248 cup=248 | - | fndds 61213220 43 0.5 10.1 0.2
cranberry-juice | Jugo de arándano | Cranberry juice | 2 BS | 1 glass=248 cup=248 | - | fndds 64100200 46 0.12 11.16 0.18
pomegranate-juice | Jugo de granada | Pomegranate juice | 3 BS | 1 glass=248 cup=248 | - | fndds 64126000 54 0.15 13.13 0.29
prune-juice | Jugo de ciruela | Prune juice | 3 BS | 1 glass=248 cup=248 | - | fndds 64132010 71 0.61 17.45 0.03
carrot-juice | Jugo de zanahoria | Carrot juice | 2 BS | 1 glass=240 cup=240 | - | fndds 73105010 40 0.95 9.28 0.15
beet-juice | Jugo de betabel | Beet juice | 3 BS | 1 glass=248 cup=248 | - | fndds 73105000 25 0.72 5.91 0.06
tomato-juice | Jugo de tomate | Tomato juice | 3 BS | 1 glass=248 cup=248 | - | fndds 74301100 23 0.86 4.32 0.29
vegetable-juice | Jugo de verduras | Vegetable juice | 3 BS | 1 glass=248 cup=248 | - | fndds 74303000 22 0.93 3.87 0.31
celery-juice | Jugo de apio | Celery juice | 3 BS | 1 glass=236 cup=236 | - | fndds 75132100 17 0.49 3.32 0.16
mango-nectar | Néctar de mango; jugo de mango | Mango nectar; mango juice | 2 BS | 1 glass=248 cup=248 | - | fndds 64204010 51 0.11 13.12 0.06
peach-nectar | Néctar de durazno; jugo de durazno | Peach nectar | 3 BS | 1 glass=248 cup=248 | - | fndds 64205010 49 0.1 11.61 0.57
guava-nectar | Néctar de guayaba | Guava nectar | 3 BS | 1 glass=248 cup=248 | - | fndds 64203020 48 0.3 13.3 0.07
smoothie | Smoothie; batido de frutas; batido | Smoothie; fruit smoothie; strawberry banana smoothie | 2 BS | 1 glass=216 cup=216 | milk lactose | fndds 11553110 66 2.32 11.98 1.1
dairy-free-smoothie | Smoothie sin lácteos | Dairy-free smoothie | 2 BS | 1 glass=216 cup=216 | - | fndds 64134015 54 0.61 12.67 0.35
green-smoothie | Smoothie verde; licuado verde | Green smoothie | 2 BS | 1 glass=216 cup=216 | - | fndds 78101125 63 1.09 13.78 0.37
protein-smoothie | Smoothie con proteína | Protein smoothie | 2 BS | 1 glass=216 cup=216 | milk lactose soy | fndds 11553120 79 7.35 10.04 1.24
milkshake | Malteada; malteada de vainilla; malteada de fresa | Milkshake; vanilla shake | 2 S | 1 glass=340 cup=224 | milk lactose | fndds 11542200 148 3.37 19.59 6.52
chocolate-milkshake | Malteada de chocolate | Chocolate milkshake; chocolate shake | 2 S | 1 glass=340 cup=224 | milk lactose soy | fndds 11542100 150 3.7 20.36 6.66
eggnog | Ponche de huevo | Eggnog | 3 S US | 1 glass=256 cup=256 | milk lactose egg | fndds 11531000 88 4.55 8.05 4.19
acai-juice | Jugo de açaí; açaí | Acai juice | 3 BS | 1 glass=248 cup=248 | - | fndds 95342000 62 0.83 12.83 0.83
`,
  },
  {
    group: 'supplement',
    rows: `
whey-protein | Proteína en polvo; proteína; proteína de suero | Whey protein; whey; protein powder | 1 BS | 1 scoop=30 tbsp=8 | milk lactose soy | fndds 95230000 352 78.13 6.25 1.56
protein-shake | Batido de proteína; licuado de proteína; malteada de proteína | Protein shake; whey shake; shake | 1 BS | 1 glass=330 cup=240 bottle=330 scoop=330 | - | recipe whey-protein=30 water=300
plant-protein-powder | Proteína vegetal; proteína de soya; proteína vegana | Plant protein powder; soy protein; vegan protein | 2 BS | 1 scoop=30 tbsp=8 | soy | fndds 95230010 388 55.56 28.89 5.56
protein-drink | Bebida de proteína | Protein drink; ready-to-drink protein shake | 2 BS | 1 bottle=330 cup=256 | milk lactose soy | fndds 95120010 61 6.59 0.85 3.38
meal-replacement-shake | Suplemento bebible | Meal replacement shake | 3 BS | 1 bottle=240 cup=248 | milk lactose soy | fndds 95120000 105 3.8 16.88 2.53
protein-bar | Barra de proteína | Protein bar | 2 S | 1 piece=60 | milk lactose peanut treeNut wheat gluten soy | fndds 53720610 412 30.34 38.4 15.17
collagen | Colágeno | Collagen; collagen peptides | 3 BS | 1 scoop=10 | fish beef redMeat gelatin | sr28 ~19177 335 85.6 0 0.1
`,
  },
  {
    group: 'alcohol',
    rows: `
beer | Cerveza; chela; caguama; cerveza clara; cerveza oscura | Beer | 2 - | 1 can=360 bottle=360 glass=360 cup=240 | gluten alcohol | fndds 93101000 43 0.46 3.55 0
light-beer | Cerveza light | Light beer | 2 - | 1 can=360 bottle=360 glass=360 cup=240 | gluten alcohol | fndds 93102000 29 0.24 1.64 0
craft-beer | Cerveza artesanal | Craft beer; IPA | 3 - | 1 can=360 bottle=360 glass=360 cup=240 | wheat gluten alcohol | fndds 93102300 58 0.9 0.27 0
michelada | Michelada; chelada | Michelada | 2 - | 1 glass=400 cup=240 | fish shellfish gluten soy alcohol | fndds 93301113 33 0.66 4.05 0.15
hard-seltzer | Agua mineral con alcohol | Hard seltzer | 3 - | 1 can=360 | gluten alcohol | fndds 93106600 24 0.07 0.55 0
hard-cider | Sidra | Hard cider | 3 - | 1 glass=240 can=360 | alcohol | fndds 93106500 56 0 5.92 0
red-wine | Vino tinto; vino | Red wine; wine | 2 - | 1 glass=150 bottle=750 cup=240 | alcohol | fndds 93401010 85 0.07 2.61 0
white-wine | Vino blanco | White wine | 2 - | 1 glass=150 bottle=750 cup=240 | alcohol | fndds 93401020 82 0.07 2.6 0
rose-wine | Vino rosado | Rosé wine | 3 - | 1 glass=150 cup=240 | alcohol | fndds 93401030 83 0.36 3.8 0
sparkling-wine | Vino espumoso; champaña | Sparkling wine; champagne; prosecco | 3 - | 1 glass=120 cup=240 | alcohol | fndds 93401005 75 0.07 2.31 0
sangria | Sangría; clericot | Sangria | 3 - | 1 glass=240 | alcohol | fndds 93404550 85 0.04 7.23 0.02
tequila | Tequila; mezcal | Tequila | 2 - | 1 shot=42 | alcohol | fndds 93505100 231 0 0 0
whiskey | Whisky | Whiskey; bourbon; scotch | 2 - | 1 shot=42 | alcohol | fndds 93502000 231 0 0 0
rum | Ron | Rum | 2 - | 1 shot=42 | alcohol | fndds 93504000 231 0 0 0
vodka | Vodka | Vodka; vodka soda | 2 - | 1 shot=42 | alcohol | fndds 93505000 231 0 0 0
gin | Ginebra | Gin | 3 - | 1 shot=42 | alcohol | fndds 93503000 231 0 0 0
brandy | Brandy | Brandy | 3 - | 1 shot=42 | alcohol | fndds 93501000 231 0 0 0
liqueur | Licor | Liqueur | 3 - | 1 shot=42 | treeNut alcohol | fndds 93201000 279 0 33.2 0.11
margarita | Margarita | Margarita | 2 - | 1 glass=225 cup=240 | alcohol | fndds 93301100 122 0.08 16.06 0.08
mojito | Mojito | Mojito | 3 - | 1 glass=225 cup=240 | alcohol | fndds 93301125 61 0.09 2.45 0.03
pina-colada | Piña colada | Piña colada | 3 - | 1 glass=225 cup=240 | milk lactose alcohol | fndds 93301200 151 0.36 19.48 2.14
rum-and-cola | Cuba libre; cuba | Rum and cola | 3 - | 1 glass=225 cup=240 | alcohol | fndds 93301190 89 0 7.8 0.19
gin-and-tonic | Gin tonic | Gin and tonic | 3 - | 1 glass=225 cup=240 | alcohol | fndds 93301060 84 0 6.57 0
martini | Martini | Martini | 3 - | 1 glass=90 cup=240 | alcohol | fndds 93301110 201 0.07 0.15 0
mimosa | Mimosa | Mimosa | 3 - | 1 glass=150 cup=240 | alcohol | fndds 93301115 64 0.43 6.49 0.18
bloody-mary | Bloody Mary | Bloody Mary | 3 - | 1 glass=225 cup=240 | fish gluten alcohol | fndds 93301030 73 0.67 3.8 0.23
cocktail | Coctel con alcohol; trago | Cocktail; mixed drink | 3 - | 1 glass=225 cup=240 | alcohol | fndds 93301000 89 0 7.8 0.19
paloma-cocktail | Paloma con tequila; cantarito | Paloma cocktail | 3 - MX | 1 glass=252 | - | recipe tequila=42 fruit-soda=200 lime-juice=10
rompope | Rompope | Rompope | 3 - MX | 1 shot=45 | treeNut | recipe eggnog=70 sugar=12 rum=18
`,
  },
];
