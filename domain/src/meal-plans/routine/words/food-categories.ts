import type { FoodGroup, FoodTag } from '../../../foods/food';
import type { Localized } from '../../../i18n/locale';

/** A word that, when avoided, stands for more than one food of the table. */
export interface FoodCategory {
  /** In the notation of `CUE_WORDS`. */
  words: string;
  /** Names of diets that avoid the category. */
  dietWords?: string;
  /** People rarely use the word except to avoid it, so it counts as avoided unless they say that they eat it. */
  isUsuallyAvoided?: boolean;
  label: Localized;
  tags?: FoodTag[];
  /** Apply unless the user eats such a food: "no como carne" may or may not include chicken. */
  presumedTags?: FoodTag[];
  allergyTags?: FoodTag[];
  groups?: FoodGroup[];
  /** Comma-separated. A food with one of these in its name belongs to the category. */
  names?: string;
  /** Foods that are avoided as if each were named, with the dishes that contain them. */
  foodIds?: string[];
  /** If true, a dish may still have such a food as an ingredient. */
  isAllowedAsIngredient?: boolean;
}

// prettier-ignore
export const FOOD_CATEGORIES: FoodCategory[] = [
  { words: 'lacteos?, dairy, caseina?', dietWords: '(?<!\\b(?:el|del|al|mexico) )df, aplv, cmp[ai]', label: { es: 'Lácteos', en: 'Dairy' }, tags: ['milk'], isUsuallyAvoided: true },
  { words: 'lact[oa][sz][ae]', label: { es: 'Lactosa', en: 'Lactose' }, tags: ['lactose'], isUsuallyAvoided: true },
  { words: 'leches?(?: de vaca)?, (?:cows? )?milk, proteina de (?:la )?leche(?: de vaca)?, milk protein', label: { es: 'Leche', en: 'Milk' },
    names: 'leche, milk, latte, milkshake, cappuccino', presumedTags: ['lactose'], allergyTags: ['milk'] },
  { words: '(?:leches|bebidas|esas|las) vegetales, (?:plant|nut) milks?', label: { es: 'Leches vegetales', en: 'Plant milks' },
    names: 'soy milk, almond milk, oat milk, rice milk, coconut milk' },
  { words: '(?:qu|k)e[sz]os?, cheeses?', label: { es: 'Queso', en: 'Cheese' }, groups: ['cheese'], allergyTags: ['milk'],
    names: `queso, cheese, cheeseburger, cheddar, mozzarella, parmesan, quesadilla, pizza, lasagna, alfredo, nachos, ravioli,
      tortellini, ziti, calzone, quiche, greek salad, cobb, caesar, pesto, risotto, taco salad, burrito bowl, enchiladas de res,
      tuna melt, cheesesteak, paneer, pupusa, tamal de rajas, chimichanga, cordon bleu, reuben, breakfast burrito, egg sandwich` },
  { words: '(?:hue|we|gue)[vb](?:it)?os?, blanquillos?, eggs?', label: { es: 'Huevo', en: 'Egg' }, tags: ['egg'] },
  { words: 'pescados?, pez, peces, escamas, aletas, fish, fishy, fins, gills', label: { es: 'Pescado', en: 'Fish' }, tags: ['fish'] },
  { words: 'mari[sz]cos?, crustaceos?, moluscos?, shell? ?fish, crustaceans?', label: { es: 'Mariscos', en: 'Shellfish' }, tags: ['shellfish'] },
  { words: 'sea ?food, (?:del|en el) mar, (?:que|q) naden?, (?:salga|venga|viva) (?:del|en el) agua, (?:from|of|in) the (?:sea|ocean|water), swims, swam', label: { es: 'Comida del mar', en: 'Seafood' }, tags: ['shellfish'], presumedTags: ['fish'] },
  { words: 'caca[hg]?[uw][ae]tes?, mani, peanuts?', label: { es: 'Cacahuate', en: 'Peanut' }, tags: ['peanut'] },
  { words: 'tree ?nuts?', label: { es: 'Nueces', en: 'Tree nuts' }, tags: ['treeNut'], isUsuallyAvoided: true },
  { words: 'nue[zs], nue[cs]es, frutos secos, nuts?', label: { es: 'Nueces', en: 'Nuts' }, tags: ['treeNut'], presumedTags: ['peanut'] },
  { words: 'semillas, seeds', label: { es: 'Semillas', en: 'Seeds' }, tags: ['sesame'], names: 'seeds, chia, flaxseed' },
  { words: 'trigo, harinas?(?: de trigo| blancas?| refinadas?)?, wheat, flour', label: { es: 'Trigo', en: 'Wheat' }, tags: ['wheat'] },
  { words: 'glut[ea]n', label: { es: 'Gluten', en: 'Gluten' }, tags: ['gluten'], isUsuallyAvoided: true },
  // In Spanish, "soy" is a verb.
  { words: `so[yj]a, soy(?! [a-z]), (?<=\\b(?:to|and|or|avoid|eat|have|do|of|with) )soy,
      soy(?= (?:allerg(?:y|ies)|intoleran(?:t|ce)|free|and|or|is|makes|gives|products|milk|sauce|dairy|gluten|eggs?|nuts|wheat|sesame|peanuts|shellfish|fish)\\b)`,
    label: { es: 'Soya', en: 'Soy' }, tags: ['soy'] },
  { words: 'ajonjoli, sesamo, sesame', label: { es: 'Ajonjolí', en: 'Sesame' }, tags: ['sesame'] },
  { words: '(?:carne de )?(?:puerco|[cs]erdo|cochino|marrano|chancho), pork, pigs?, swine, hog, oinks?', label: { es: 'Cerdo', en: 'Pork' }, tags: ['pork'] },
  { words: '(?:carne de )?(?:res|vaca), beef, cows?', dietWords: 'hindu', label: { es: 'Res', en: 'Beef' }, tags: ['beef'] },
  { words: 'carnes? rojas?, red meats?', dietWords: 'alpha[ -]gal', label: { es: 'Carne roja', en: 'Red meat' }, tags: ['redMeat'] },
  { words: 'carnes?, meats?, animal(?:e|ito)?s, flesh, (?<=(?:with|had|has) )(?:a (?:face|mother|pulse)|eyes), (?<=(?:tenga|tenido|con) )(?:ojos|cara)', label: { es: 'Carne', en: 'Meat' }, tags: ['redMeat'], presumedTags: ['poultry', 'fish', 'shellfish'] },
  { words: 'origen animal, animal products', label: { es: 'Productos animales', en: 'Animal products' },
    tags: ['redMeat', 'poultry', 'fish', 'shellfish', 'gelatin', 'milk', 'egg', 'honey'] },
  { words: 'po(?:ll|y)o, chicken', label: { es: 'Pollo', en: 'Chicken' }, names: 'pollo, chicken, wings', presumedTags: ['poultry'], allergyTags: ['poultry'] },
  { words: 'aves, plumas, poultry, birds, feathers', label: { es: 'Aves', en: 'Poultry' }, tags: ['poultry'] },
  { words: 'embutidos?, carnes (?:frias|procesadas), cold cuts, (?:deli|lunch|processed|cured) ?meats?', label: { es: 'Embutidos', en: 'Processed meat' },
    groups: ['curedMeat'], names: `ham, bacon, sausage, hot dog, corn dog, chili dog, pepperoni, bologna, turkey sandwich, turkey wrap, club,
      italian sub, blt, reuben, cuban sandwich, cobb, hawaiian pizza, supreme pizza, cordon bleu, benedict, jambalaya` },
  { words: '[vb]i[sz]?c?eras, menudencias, organ meats?, offal', label: { es: 'Vísceras', en: 'Organ meat' }, tags: ['liver'],
    names: 'tripe, menudo, tongue, gizzards, moronga' },
  { words: '(?:pescados? |mariscos? |carnes? )?crud[oa]s?, raw (?:fish|meat|seafood)', label: { es: 'Carnes y mariscos crudos', en: 'Raw meat and seafood' }, tags: ['raw'] },
  { words: 'alcohol, booze', label: { es: 'Alcohol', en: 'Alcohol' }, tags: ['alcohol'] },
  { words: 'refrescos?, gaseosas?, chescos?, cocas?, sodas?, soft drinks?, coke, pepsi', label: { es: 'Refrescos', en: 'Soda' }, foodIds: ['cola'], names: 'ginger ale, root beer' },
  { words: 'cafeina, caffeine', label: { es: 'Cafeína', en: 'Caffeine' }, names: 'coffee, latte, espresso, cappuccino, mocha, frappe, tea, cola, energy drink' },
  { words: 'azucar(?:es)?, dulces, postres?, sugars?, sweets, desserts?', label: { es: 'Azúcar y postres', en: 'Sugar and sweets' },
    groups: ['dessert', 'sweetBread'], names: 'sugar, syrup, jam, cola, fruit soda, lemonade, nectar, milkshake, sweet tea, horchata' },
  { words: 'carbohidratos, carbos?, carbs?, starches, grains', dietWords: 'keto, cetogenica, low[ -]carb(?! (?:tortilla|bread|wrap))', label: { es: 'Harinas y almidones', en: 'Starches' },
    groups: ['starch', 'tortilla', 'bread', 'cereal', 'sweetBread', 'dessert', 'dish'] },
  { words: 'picantes?, picos[oa]s?, chiles?, irritantes, spicy, hot peppers', label: { es: 'Picante', en: 'Spicy food' },
    foodIds: ['jalapeno', 'serrano-pepper'], names: 'habanero, chipotle, chile seco, poblano, buffalo, kimchi, sriracha, kung pao' },
  { words: 'frit[oa]s?, fritangas?, fried, greasy', label: { es: 'Frituras', en: 'Fried food' },
    names: `frito, fried, fries, breaded, milanesa, flautas, chicharron, nuggets, tenders, chips, tempura, chilaquiles, chile relleno,
      falafel, chimichanga, donut, churro, hash browns, tots, corn dog, croquettes, orange chicken, egg roll, fish sticks` },
  { words: 'citricos?, citrus', label: { es: 'Cítricos', en: 'Citrus' }, foodIds: ['orange', 'tangerine', 'clementine', 'grapefruit', 'lime', 'lemon', 'kumquat'] },
  { words: 'frutos rojos, moras, berries', label: { es: 'Frutos rojos', en: 'Berries' }, names: 'berries, strawberries, blueberries, raspberries, blackberries, cranberries, mixed fruit, fruit salad' },
  { words: 'stone fruits?, frutas? (?:de|con) hueso', label: { es: 'Frutas de hueso', en: 'Stone fruit' }, names: 'peach, nectarine, plum, prunes, apricot, cherries, mixed fruit, fruit salad' },
  { words: 'melon(?:es|s)?', label: { es: 'Melón', en: 'Melon' }, names: 'melon, cantaloupe, honeydew, watermelon, mixed fruit, fruit salad' },
  { words: 'frutas? tropical(?:es)?, tropical fruits?', label: { es: 'Frutas tropicales', en: 'Tropical fruit' },
    foodIds: ['mango', 'papaya', 'pineapple', 'guava', 'kiwi', 'passion-fruit', 'mamey-sapote'] },
  { words: 'solanaceas, night ?shades?', label: { es: 'Solanáceas', en: 'Nightshades' }, isUsuallyAvoided: true,
    foodIds: ['tomato', 'tomatillo', 'potato', 'eggplant', 'bell-pepper', 'poblano-pepper', 'jalapeno', 'serrano-pepper'] },
  { words: 'cruciferas, cruciferous(?: veg\\w*)?, brassicas?', label: { es: 'Crucíferas', en: 'Cruciferous vegetables' },
    foodIds: ['broccoli', 'cauliflower', 'cabbage', 'brussels-sprouts', 'kale', 'bok-choy', 'collard-greens'] },
  { words: '(?:verduras de )?hojas? verdes?, (?:dark )?leafy greens', label: { es: 'Hojas verdes', en: 'Leafy greens' },
    foodIds: ['spinach', 'kale', 'swiss-chard', 'collard-greens', 'turnip-greens', 'amaranth-greens', 'purslane', 'arugula', 'lettuce'] },
  { words: 'alliums?', label: { es: 'Ajo y cebolla', en: 'Garlic and onion' }, foodIds: ['onion', 'garlic', 'leek'], isUsuallyAvoided: true },
  { words: 'calabazas?, squash', label: { es: 'Calabaza', en: 'Squash' }, foodIds: ['zucchini'], names: 'squash, calabaza' },
  { words: 'leguminosas, legumbres, legumes', label: { es: 'Leguminosas', en: 'Legumes' }, groups: ['legume'], names: 'frijol, lentil, chickpea, falafel, chili con carne, chicken chili, minestrone, split pea' },
  { words: 'frutas?, fruits?', label: { es: 'Fruta', en: 'Fruit' }, groups: ['fruit'] },
  { words: 'verduras?, vegetales, vegetables, veggies', label: { es: 'Verduras', en: 'Vegetables' }, groups: ['vegetable'], names: 'verduras', isAllowedAsIngredient: true },
];
