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
cola | Refresco de cola; refresco; coca | Cola; soda; coke; soft drink | 1 LD | 1 can=372 glass=248 cup=248 bottle=620 | - | fndds 92410310 42 0 10.36 0.25
`,
  },
  {
    group: 'supplement',
    rows: `
whey-protein | Proteína en polvo; proteína; proteína de suero | Whey protein; whey; protein powder | 1 BS | 1 scoop=30 tbsp=13 | milk lactose soy | fndds 95230000 352 78.13 6.25 1.56
protein-shake | Batido de proteína; licuado de proteína; malteada de proteína | Protein shake; whey shake; shake | 1 BS | 1 glass=330 cup=240 bottle=330 scoop=330 | - | recipe whey-protein=30 water=300
`,
  },
];
