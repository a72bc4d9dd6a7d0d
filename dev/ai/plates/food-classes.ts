interface FoodClass {
  /** The ImageNet classes whose probabilities add up to the food's. */
  classIndices: number[];
  foodId: string;
  /** Foods that look alike and that the model has no class for. They are offered only as alternatives. */
  similarFoodIds: string[];
}

function defineFoodClass(classIndices: number[], foodId: string, similarFoodIds: string[]): FoodClass {
  return { classIndices, foodId, similarFoodIds };
}

/** Every food that the model can recognize. */
// prettier-ignore
export const FOOD_CLASSES = [
  defineFoodClass([924], 'guacamole', ['green-salsa', 'avocado', 'ceviche']),
  defineFoodClass([925], 'chicken-broth', ['caldo-de-pollo', 'cream-of-vegetable-soup', 'tomato-soup', 'sopa-de-fideo']),
  defineFoodClass([926], 'caldo-de-res', ['pozole', 'caldo-de-pollo', 'ramen', 'pho']),
  defineFoodClass([927], 'strawberry-shortcake', ['cake', 'fresas-con-crema', 'yogurt-parfait']),
  defineFoodClass([928], 'vanilla-ice-cream', ['chocolate-ice-cream', 'ice-cream-cone', 'frozen-yogurt']),
  defineFoodClass([929], 'fruit-ice-pop', ['ice-cream-bar', 'boli']),
  defineFoodClass([930], 'baguette', ['bolillo-roll', 'white-bread', 'pan-dulce']),
  defineFoodClass([931], 'bagel', ['donut', 'pan-dulce', 'bagel-sandwich']),
  defineFoodClass([932], 'soft-pretzel', ['pretzels', 'churro', 'pan-dulce']),
  defineFoodClass([933], 'cheeseburger', ['hamburger', 'fried-chicken-sandwich', 'torta-de-jamon']),
  defineFoodClass([934], 'hot-dog', ['chili-dog', 'italian-sub', 'frankfurter']),
  defineFoodClass([935], 'mashed-potatoes', ['white-rice', 'scrambled-eggs', 'potato-salad']),
  defineFoodClass([936], 'cabbage', ['lettuce', 'green-salad']),
  defineFoodClass([937], 'broccoli', ['mixed-vegetables', 'beef-and-broccoli']),
  defineFoodClass([938], 'cauliflower', ['mixed-vegetables']),
  defineFoodClass([939], 'zucchini', ['calabacitas-a-la-mexicana', 'chayote']),
  defineFoodClass([940], 'spaghetti-squash', ['cantaloupe', 'mango']),
  defineFoodClass([942], 'butternut-squash', ['papaya', 'sweet-potato', 'pumpkin']),
  defineFoodClass([943], 'cucumber', ['cucumber-salad', 'pickles']),
  defineFoodClass([944], 'artichoke', []),
  defineFoodClass([945], 'bell-pepper', ['poblano-pepper', 'tomato']),
  defineFoodClass([947], 'mushrooms', ['raw-mushrooms']),
  defineFoodClass([948], 'apple', ['green-apple', 'pear', 'guava']),
  defineFoodClass([949], 'strawberries', ['berries', 'fruit-salad', 'fresas-con-crema']),
  defineFoodClass([950], 'orange', ['tangerine', 'grapefruit']),
  defineFoodClass([951], 'lemon', ['lime']),
  defineFoodClass([952], 'fig', ['plum', 'prickly-pear']),
  defineFoodClass([953], 'pineapple', []),
  defineFoodClass([954], 'banana', ['plantain', 'baby-banana']),
  defineFoodClass([955], 'jackfruit', []),
  defineFoodClass([956], 'cherimoya', ['soursop']),
  defineFoodClass([957], 'pomegranate', ['nectarine']),
  defineFoodClass([959], 'spaghetti-carbonara', ['spaghetti-bolognese', 'fettuccine-alfredo', 'pasta', 'lo-mein']),
  defineFoodClass([962], 'meatloaf', ['steak', 'pork-ribs', 'meatballs']),
  defineFoodClass([963], 'cheese-pizza', ['pepperoni-pizza', 'supreme-pizza', 'hawaiian-pizza']),
  defineFoodClass([964], 'chicken-pot-pie', ['apple-pie', 'quiche', 'lasagna']),
  defineFoodClass([965], 'burrito', ['taco-de-bistec', 'quesadilla', 'enchiladas-rojas', 'chicken-wrap']),
  defineFoodClass([966], 'red-wine', ['agua-de-jamaica', 'grape-juice']),
  defineFoodClass([967], 'coffee', ['coffee-with-milk', 'espresso', 'hot-chocolate']),
  defineFoodClass([969], 'eggnog', ['whole-milk', 'agua-de-horchata', 'licuado-de-platano', 'atole']),
  defineFoodClass([987, 998], 'corn', ['elote-preparado', 'esquites']),
];
