import type { FoodGroup } from './food';

const ONION_DISHES = `salsa, pico de gallo, guacamole, soup, broth, stew, chili, curry, meatloaf, meatballs, burger, ceviche,
  mexican rice, fried rice, bolognese, lasagna, stir fry, encebollado, tuna salad, potato salad, gumbo, jambalaya,
  marinara, tuna sandwich, chicken salad, falafel, dal, paella, menudo, burrito, gyro, pho, stuffing, home fries`;
const CHILI_DISHES = `salsa roja, salsa verde, hot sauce, pico de gallo, guacamole, ceviche, enchiladas, menudo, chili, mole, curry,
  tamal de pollo, tamal de puerco, tamal de res, tamal de rajas, chicharron prensado`;
const LIME_DISHES = 'ceviche, guacamole, lemonade, pico de gallo, hummus, tabbouleh';

/**
 * A food from a USDA row has no recipe. For each food id, this lists the names of dishes that usually contain
 * that food without naming it.
 */
export const DISHES_BY_INGREDIENT: Record<string, string> = {
  avocado: 'guacamole, california roll, cobb, sushi, vegetable roll, coctel de camaron',
  'bell-pepper': 'fajitas, stir fry, supreme pizza, ratatouille, jambalaya, gumbo, sweet and sour, kung pao',
  broccoli: 'stir fry',
  cabbage: 'coleslaw, sauerkraut, kimchi, egg roll, spring roll, chop suey, dumplings, gyoza, lo mein',
  carrot: 'coleslaw, stew, minestrone, pot pie, stir fry, fried rice, green salad, chicken noodle soup',
  celery:
    'tuna salad, tuna sandwich, chicken salad, potato salad, stuffing, minestrone, stew, gumbo, chicken noodle soup',
  chickpeas: 'hummus, falafel',
  chocolate: 'cocoa, brownie, mocha, fudge, mole, champurrado, tiramisu, chocoflan',
  cilantro: 'pico de gallo, guacamole, salsa verde, ceviche, pho, coctel de camaron',
  coconut: 'cocada, curry, pina colada, granola',
  coffee: 'latte, espresso, cappuccino, mocha, frappe, tiramisu',
  corn: 'tostada, tamal, hominy, popcorn, totopos, nachos, grits, polenta, cornbread, atole, arepa, pupusa, taco, tortilla soup',
  cucumber: 'pickles, tzatziki, greek salad, gazpacho, california roll, sushi, green salad',
  garlic: `${ONION_DISHES}, hummus, pesto, alfredo, scampi, caesar, pizza, tzatziki`,
  grapes: 'raisins, wine',
  jalapeno: CHILI_DISHES,
  lemon: LIME_DISHES,
  lentils: 'dal',
  lettuce: 'green salad, caesar salad, greek salad, cobb, taco salad, blt, club, wrap',
  lime: LIME_DISHES,
  mayonnaise: `tuna salad, chicken salad, egg salad, potato salad, macaroni salad, coleslaw, club, blt, tartar sauce,
    tuna sandwich, tuna melt, deviled eggs, ranch`,
  mushrooms:
    'stroganoff, cacciatore, vegetable lasagna, supreme pizza, veggie pizza, green bean casserole, chop suey, stir fry',
  mustard: 'egg salad, potato salad, deviled eggs, vinaigrette, cuban sandwich',
  oatmeal: 'granola, oats',
  oats: 'granola, oatmeal',
  olives: 'greek salad, supreme pizza, veggie pizza',
  onion: ONION_DISHES,
  peas: 'fried rice, pot pie, paella, samosa, shepherds pie',
  pineapple: 'hawaiian pizza, sweet and sour, tepache',
  'pinto-beans': 'chili con carne, chicken chili, burrito, minestrone, taco salad, loaded nachos',
  potato: 'fries, hash browns, gnocchi, stew, shepherds pie, pierogi, chowder, samosa',
  'serrano-pepper': CHILI_DISHES,
  shrimp: 'seafood, paella, gumbo, jambalaya, summer roll',
  spinach: 'palak paneer, vegetable lasagna, mixed greens',
  strawberries: 'berries',
  tomatillo: 'salsa verde',
  tomato: `salsa roja, pico de gallo, marinara, ketchup, pizza, lasagna, bolognese, ziti, ravioli, gazpacho, minestrone, chili con carne,
    mexican rice, sopa de fideo, tortilla soup, blt, club, bruschetta, ceviche, coctel de camaron, green salad, greek salad, cobb,
    guacamole, enchilada sauce, meatballs, chicken parmesan, ratatouille, stew, curry, sloppy joe, barbecue, chicken chili,
    cacciatore, tabbouleh`,
  'white-rice':
    'sushi, nigiri, california roll, risotto, paella, jambalaya, biryani, bibimbap, horchata, burrito bowl',
};

/** Names of mixtures that may contain any food of a group. */
export const MIXTURES_BY_GROUP: Partial<Record<FoodGroup, string>> = {
  fruit: 'fruta, smoothie, parfait, flavored greek yogurt',
  vegetable: 'verduras',
  nuts: 'mixed nuts, mixed seeds, trail mix, granola, nut bar',
};
