import type { FoodSection } from '../food-section';

export const NUTS: FoodSection[] = [
  {
    group: 'nuts',
    rows: `
almonds | Almendras | Almonds | 1 BS | 1 handful=28 cup=141 tbsp=8.8 piece=1.2 | treeNut | fndds 42101000 626 21.45 20.03 51.09
peanuts | Cacahuates; maní | Peanuts | 1 BS | 1 handful=28 cup=146 tbsp=9.1 piece=1 | peanut | fndds 42111200 587 24.35 21.26 49.66
walnuts | Nueces; nuez; nuez de Castilla | Walnuts | 1 BS | 1 handful=28 cup=117 tbsp=7.3 piece=4 | treeNut | sr28 12155 654 15.23 13.71 65.21
peanut-butter | Crema de cacahuate; mantequilla de cacahuate; mantequilla de maní | Peanut butter; PB | 1 BS | 2 tbsp=16 tsp=5.3 | peanut | fndds 42202000 598 22.21 22.31 51.36
pecans | Nuez pecana | Pecans | 2 BS | 1 handful=28 cup=100 tbsp=6.2 piece=3 | treeNut | fndds 42112100 750 9.96 12.7 73.28
cashews | Nuez de la India; anacardos | Cashews | 2 BS | 1 handful=28 cup=130 tbsp=8.1 piece=1.6 | treeNut | fndds 42104110 584 14.85 31.71 47.96
pistachios | Pistaches; pistachos | Pistachios | 2 BS | 1 handful=28 cup=123 tbsp=8 piece=0.5 | treeNut | fndds 42114130 572 21.05 28.28 45.82
hazelnuts | Avellanas | Hazelnuts | 3 BS | 1 handful=28 cup=135 tbsp=8.4 piece=1.5 | treeNut | fndds 42107000 628 14.95 16.7 60.75
macadamia-nuts | Macadamias | Macadamia nuts | 3 BS | 1 handful=28 cup=132 tbsp=8.2 piece=2.5 | treeNut | fndds 42109100 716 7.79 12.83 76.08
brazil-nuts | Nuez de Brasil | Brazil nuts | 3 BS | 1 handful=28 cup=133 tbsp=8.3 piece=5 | treeNut | fndds 42102000 659 14.32 11.74 67.1
pine-nuts | Piñones | Pine nuts | 3 BS | 1 tbsp=8.4 handful=28 | treeNut | fndds 42113000 673 13.69 13.08 68.37
chestnuts | Castañas | Chestnuts | 3 BS | 1 handful=28 cup=143 tbsp=8.9 piece=8 | treeNut | fndds 42105000 245 3.17 52.96 2.2
mixed-nuts | Nueces mixtas; frutos secos | Mixed nuts; nuts | 2 BS | 1 handful=28 cup=142 tbsp=8.9 | peanut treeNut | fndds 42110000 610 19.59 20.9 53.82
trail-mix | Mezcla de nueces y fruta | Trail mix | 2 BS | 1 handful=35 cup=140 | milk lactose peanut treeNut soy | fndds 42500000 454 10.9 51.06 26.83
honey-roasted-peanuts | Cacahuates garapiñados | Honey roasted peanuts | 3 BS | 1 handful=28 cup=146 tbsp=9.1 | peanut honey | fndds 42111500 574 20.7 30.02 45.25
pumpkin-seeds | Pepitas; semillas de calabaza | Pumpkin seeds | 2 BS | 1 handful=28 cup=129 tbsp=8 | - | fndds 43101050 574 29.84 14.71 49.05
sunflower-seeds | Semillas de girasol | Sunflower seeds | 2 BS | 1 handful=28 cup=134 tbsp=8 | - | fndds 43102400 582 19.33 24.07 49.8
mixed-seeds | Semillas mixtas; semillas | Mixed seeds; seeds | 3 BS | 1 handful=28 cup=145 tbsp=9.1 | sesame | fndds 43107000 580 21.96 21.73 49.61
chia-seeds | Chía; semillas de chía | Chia seeds | 2 BS | 1 tbsp=10.5 tsp=3.5 | - | fndds 43108010 486 16.54 42.12 30.74
flaxseed | Linaza | Flaxseed; flax seeds; flax | 2 BS | 1 tbsp=10.5 tsp=3.5 | - | fndds 43104000 545 18.04 34.36 37.28
hemp-seeds | Semillas de hemp | Hemp seeds; hemp hearts | 3 BS | 1 tbsp=10 | - | sr28 12012 553 31.56 8.67 48.75
sesame-seeds | Ajonjolí; sésamo | Sesame seeds; sesame | 3 BS | 1 tbsp=8 tsp=2.7 | sesame | fndds 43103000 631 20.45 11.73 61.21
puffed-amaranth | Amaranto; amaranto inflado | Puffed amaranth | 2 BS MX | 2 tbsp=4 cup=40 | - | sr28 ~20001 371 13.56 65.25 7.02
coconut | Coco | Coconut | 2 S | 1 serving=45 cup=85 | - | fndds 42106000 354 3.33 15.23 33.49
shredded-coconut | Coco rallado | Shredded coconut | 3 BS | 2 tbsp=5.3 cup=85 | - | fndds 42106020 456 3.13 51.85 27.99
almond-butter | Crema de almendra; mantequilla de almendra | Almond butter | 2 BS | 2 tbsp=16 tsp=5.3 | treeNut | fndds 42200500 641 20.67 21.11 52.72
cashew-butter | Crema de nuez de la India | Cashew butter | 3 BS | 2 tbsp=16 tsp=5.3 | treeNut | fndds 42201000 609 12.12 30.3 53.03
sunflower-seed-butter | Crema de girasol | Sunflower seed butter | 3 BS | 2 tbsp=16 tsp=5.3 | - | sr28 12040 617 17.28 23.32 55.2
tahini | Tahini | Tahini | 3 BS | 1 tbsp=15 tsp=5 | sesame | fndds 43103300 697 19.71 14.18 62.4
`,
  },
];
