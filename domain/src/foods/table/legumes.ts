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
`,
  },
  {
    group: 'plantProtein',
    rows: `
tofu | Tofu | Tofu; firm tofu | 2 BLD | 1 serving=120 cup=248 | soy | sr28 16427 76 8.08 1.87 4.78
`,
  },
];
